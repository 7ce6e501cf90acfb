import { pitchClass } from '../theory/degrees.js';
import { overBass } from '../theory/harmony.js';
import { poolOf } from './candidates.js';
import { toVoicing } from './describe.js';
import { topOf } from './measures.js';
import { movement } from './movement.js';
import { nearestPath } from './nearest.js';
import { readOptions } from './options.js';
import { smoothPath } from './smooth.js';

const REST = Object.freeze({
  chord: null,
  voicing: null,
  inversion: null,
  family: null,
  pinned: false,
  missedTopNote: false,
  moved: null,
});

const isRest = (step) => step?.chord === null;

function resolve(steps, options) {
  if (!Array.isArray(steps)) throw new TypeError('Invalid steps: expected an array');
  const played = steps.filter((step) => !isRest(step));
  const pools = played.map((step, index) => poolOf(step ?? {}, options, index === 0));
  const path = options.leading === 'smooth' ? smoothPath(pools, options.loop) : nearestPath(pools);
  return { pools, path };
}

/**
 * The MIDI notes of each ProgressionStep, in array order. A rest, whose chord is null, has none.
 * Options: `family`, `reach`, `leading`, `loop` and `autoInversions`.
 */
export function leadVoices(steps, options) {
  const { path } = resolve(steps, readOptions(options));
  let index = 0;
  return steps.map((step) => (isRest(step) ? [] : path[index++].notes.slice()));
}

/**
 * What `leadVoices` chose, for the screens. Each step gives its `voicing`, its `chord` in the
 * `inversion` chosen, the `family` used, whether it is `pinned` or `missedTopNote`, and the
 * semitones `moved` to reach it (null for the first step, unless the progression loops).
 * Given `voicings` from an earlier `leadVoices`, it describes those notes instead.
 */
export function describeSteps(steps, options, voicings) {
  const read = readOptions(options);
  const { pools, path: led } = resolve(steps, read);
  const path = voicings?.filter((notes) => notes.length > 0).map((notes) => ({ notes })) ?? led;
  let index = -1;
  return steps.map((step) => {
    if (isRest(step)) return REST;
    const { notes, row = { notes } } = path[++index];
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
