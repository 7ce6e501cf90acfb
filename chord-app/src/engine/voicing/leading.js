import { pitchClass } from '../theory/degrees.js';
import { overBass } from '../theory/harmony.js';
import { poolOf } from './candidates.js';
import { toVoicing } from './describe.js';
import { topOf } from './measures.js';
import { movement } from './movement.js';
import { nearestPath } from './nearest.js';
import { readOptions } from './options.js';
import { smoothPath } from './smooth.js';

function resolve(steps, options) {
  if (!Array.isArray(steps)) throw new TypeError('Invalid steps: expected an array');
  const pools = steps.map((step, index) => poolOf(step ?? {}, options, index === 0));
  const path = options.leading === 'smooth' ? smoothPath(pools, options.loop) : nearestPath(pools);
  return { pools, path };
}

/**
 * The MIDI notes of each ProgressionStep, in array order.
 * Options: `family`, `reach`, `leading`, `loop` and `autoInversions`.
 */
export function leadVoices(steps, options) {
  return resolve(steps, readOptions(options)).path.map(({ notes }) => notes.slice());
}

/**
 * What `leadVoices` chose, for the screens. Each step gives its `voicing`, its `chord` in the
 * `inversion` chosen, the `family` used, whether it is `pinned` or `missedTopNote`, and the
 * semitones `moved` to reach it (null for the first step, unless the progression loops).
 */
export function describeSteps(steps, options) {
  const read = readOptions(options);
  const { pools, path } = resolve(steps, read);
  return path.map(({ notes, row }, index) => {
    const step = steps[index];
    const chord = overBass(step.chord, pitchClass(notes[0]));
    const previous = path[index - 1] ?? (read.loop ? path[path.length - 1] : null);
    return {
      chord,
      voicing: toVoicing(chord, row, null),
      inversion: chord.inversion,
      family: pools[index].family,
      pinned: pools[index].pinned,
      missedTopNote: (step.topNote ?? topOf(notes)) !== topOf(notes),
      moved: previous && movement(previous.notes, notes),
    };
  });
}

/** The options under which a stored Progression is voiced, for a hand of some reach. */
export const leadingOptions = ({ voicing, loop }, reach) => ({ ...voicing, loop, reach });
