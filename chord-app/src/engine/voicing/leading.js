import { pitchClass } from '../theory/degrees.js';
import { overBass } from '../theory/harmony.js';
import { askFor, contextsFor } from './asks.js';
import { toVoicing } from './describe.js';
import { FAMILY_TABLE, familyFor } from './families/index.js';
import { centreOf, topOf } from './measures.js';
import { movement } from './movement.js';
import { nearestPath } from './nearest.js';
import { readOptions } from './options.js';
import { familyOfPin, isPinned } from './pins.js';
import { poolsOf, topNoteOf } from './pools.js';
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

const isPlayed = (step) => step?.chord !== null;

/** The steps that are no rests, and their Contexts. */
function playedOf(steps, options) {
  if (!Array.isArray(steps)) throw new TypeError('Invalid steps: expected an array');
  const played = steps.filter(isPlayed).map((step) => step ?? {});
  const chords = played.map((step) => step.chord);
  return { played, contexts: contextsFor(chords, options) };
}

/** Where a progression lies with no register chosen, and no octave shifts. */
function ownCentre(song, options) {
  const centres = lead(song, { ...options, register: 0 }).map(
    (notes, s) => centreOf(notes) - 12 * song.played[s].chord.octaveShift
  );
  return Math.round(centreOf(centres));
}

function lead(song, options) {
  const { played, contexts } = song;
  const movesItsOwn =
    options.register !== 0 && FAMILY_TABLE[options.family].drifts && played.length > 0;
  const pools = poolsOf(
    played,
    contexts,
    movesItsOwn ? { ...options, centre: ownCentre(song, options) } : options
  );
  const path = options.leading === 'smooth' ? smoothPath(pools, options.loop) : nearestPath(pools);
  return path.map(({ notes }) => notes.slice());
}

/** One result for each step, from one for each played step. */
function withRests(steps, results, atRest) {
  let index = 0;
  return steps.map((step) => (isPlayed(step) ? results[index++] : atRest()));
}

/**
 * The MIDI notes of each ProgressionStep, in array order. A rest, whose chord is null, has none.
 * Options: `family`, `leading`, `autoInversions`, `colour`, `register`, `bass`, `reach` and `loop`.
 */
export function leadVoices(steps, options) {
  const read = readOptions(options);
  return withRests(steps, lead(playedOf(steps, read), read), () => []);
}

/**
 * What `leadVoices` chose, for the screens. Each step gives its `voicing`, its `chord` in the
 * `inversion` chosen, the `family` used, whether it is `pinned` or `missedTopNote`, and the
 * semitones `moved` to reach it (null for the first step, unless the progression loops).
 * Given `voicings` from an earlier `leadVoices`, it describes those and leads nothing.
 */
export function describeSteps(steps, options, voicings) {
  const read = readOptions(options);
  const { played, contexts } = playedOf(steps, read);
  const path = voicings?.filter((_, s) => isPlayed(steps[s])) ?? lead({ played, contexts }, read);
  const described = played.map((step, index) => {
    const notes = path[index];
    const chord = read.bass ? overBass(step.chord, pitchClass(notes[0])) : step.chord;
    const ask = askFor(step.chord, topNoteOf(step), contexts[index], read);
    const pinned = isPinned(step, read);
    const family = pinned ? familyOfPin(step, chord, read) : familyFor(ask.palette, read.family);
    const previous = path[index - 1] ?? (read.loop ? path[path.length - 1] : null);
    return {
      chord,
      voicing: toVoicing(notes, family, { ...ask, chord }),
      inversion: chord.inversion,
      family,
      pinned,
      missedTopNote: (step.topNote ?? topOf(notes)) !== topOf(notes),
      moved: previous && movement(previous, notes),
    };
  });
  return withRests(steps, described, () => REST);
}
