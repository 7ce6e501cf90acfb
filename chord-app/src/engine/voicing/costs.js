import { pitchClass } from '../theory/degrees.js';
import { compareNotes, spanOf, topOf } from './measures.js';
import { movement } from './movement.js';

/** What the engine dislikes. Unless a line says otherwise, 1 is a semitone of movement. */
export const WEIGHTS = {
  // In any voicing
  fault: 2,
  secondOnTop: 1, // it blurs the line that the ear follows
  stretch: 0.25, // for each semitone of a hand past a seventh
  farBass: 0.125, // for each semitone from the bass to the chord past a twelfth
  offCentre: 0.05, // times the square of the top note's distance from its family's ideal
  firstInversion: 0.5,
  otherInversion: 1,
  // Under a melody
  outOfRegister: 0.75, // for each semitone by which a shape leaves its family's ranges
  melodyGap: 0.5, // for each semitone from the shape up to the melody past a fifth
  // In the families with fixed shapes
  doubledVoice: 0.75,
  openTriad: 1,
  lostGuideTone: 12,
  lostTension: 2,
  optionalTension: 3,
  strongTension: 20,
  unusualForm: 2,
  notSoWhat: 0.75,
  shortStack: 0.5, // for each fourth under three
  notMajorTriad: 1.5,
  toneUnderTriad: 2.5,
  // In the families that are fitted to pianists
  untypical: 220, // times the share of its notes that a pianist would be expected not to play
  untypicalUnderMelody: 400, // more, since the melody holds the chords together
  distasteful: 3, // for each step of distaste
  // In steps of distaste, each of which also takes 1 off the logarithm of a voicing's odds
  taste: 0.7, // times what the voicing would cost in any family
  doubledTendency: 6, // a seventh, a dominant's third, or a major third that is the bass
  cluster: 1.5, // three notes inside a major third, or five inside an octave
  thinSound: 4, // under four notes
  // From one chord to the next
  topLeap: 0.75, // for each semitone by which the top voice moves past a tone
  unresolvedSeventh: 4,
  restlessRepeat: 250,
  secondRate: 8, // nearest leading passes over a row that costs this much more than the best
  // In finding the local key, where 1 is a chord tone from outside it
  keyChange: 1.25,
  borrowedTone: 0.6, // a tension, a dominant's third, or a minor tonic's raised 6 or 7
  chromaticDominant: 1.2, // the most for a dominant, which can pass through any key
  unlikelyRoot: 0.02,
};

const EASY_STRETCH = 11;
const JOINED_GAP = 19;
const CLOSE_MELODY = 7;
const STEP = 2;
export const FULL_SOUND = 4;

const past = (value, limit) => (value > limit ? value - limit : 0);

/** What a voicing costs wherever it lies. */
export const shapeCost = (shape, faults, stretch) =>
  WEIGHTS.fault * faults +
  (topOf(shape) - shape[shape.length - 2] <= STEP ? WEIGHTS.secondOnTop : 0) +
  WEIGHTS.stretch * past(stretch, EASY_STRETCH) +
  WEIGHTS.farBass * past(shape[1] - shape[0], JOINED_GAP);

export const registerCost = (top, idealTop) => WEIGHTS.offCentre * (top - idealTop) ** 2;

export const melodyCost = (stray, gap) =>
  WEIGHTS.outOfRegister * stray + WEIGHTS.melodyGap * past(gap, CLOSE_MELODY);

/** How far a generated voicing breaks the rules of thumb. `usual` is its cost in any family. */
export const distaste = (notes, usual, doublings, clusters) =>
  WEIGHTS.taste * usual +
  WEIGHTS.doubledTendency * doublings +
  WEIGHTS.cluster * clusters +
  (notes.length < FULL_SOUND ? WEIGHTS.thinSound : 0);

export const fittedCost = (typicality, dislike, underMelody) =>
  (underMelody ? WEIGHTS.untypicalUnderMelody : WEIGHTS.untypical) * (1 - typicality) +
  WEIGHTS.distasteful * dislike;

export const inversionCost = (inversion) =>
  [0, WEIGHTS.firstInversion][inversion] ?? WEIGHTS.otherInversion;

/** Holding the seventh over, as a suspension, is as good as letting it fall. */
function resolves(seventh, notes) {
  for (let i = 0; i < notes.length; i++) if (notes[i] >= seventh - STEP) return notes[i] <= seventh;
  return false;
}

/** Gives `cost(from, to)`: what it costs to go from notes of one Pool to notes of the next. */
export function changeCostBetween(fromPool, toPool) {
  const { topLeap, unresolvedSeventh, restlessRepeat } = WEIGHTS;
  const repeats = fromPool.chordKey === toPool.chordKey;
  const { seventh } = fromPool;
  const canFall =
    !repeats &&
    seventh !== null &&
    [1, STEP].some((fall) => toPool.pitches.has(pitchClass(seventh - fall)));
  return (from, to) => {
    const moved = movement(from, to);
    const leap = from[from.length - 1] - to[to.length - 1];
    let cost = moved + topLeap * past(leap < 0 ? -leap : leap, STEP);
    if (repeats && moved > 0) cost += restlessRepeat;
    if (!canFall) return cost;
    for (let i = 0; i < from.length; i++) {
      if (from[i] % 12 === seventh) return resolves(from[i], to) ? cost : cost + unresolvedSeventh;
    }
    return cost;
  };
}

/** The rows that are good enough for a leading which looks at movement alone. */
export function firstRate(rows) {
  const least = Math.min(...rows.map(({ cost }) => cost));
  return rows.filter(({ cost }) => cost <= least + WEIGHTS.secondRate);
}

export const byCost = (a, b) => a.cost - b.cost || compareNotes(a.notes, b.notes);

// The standard family and nearest leading go by order and not by weight, as the spec does.

export const byCleanness = (a, b) =>
  a.faults - b.faults || spanOf(a.shape) - spanOf(b.shape) || compareNotes(a.shape, b.shape);

export const bySpan = (a, b) =>
  a.span - b.span ||
  a.lowClusters - b.lowClusters ||
  b.isHome - a.isHome ||
  a.muddy - b.muddy ||
  compareNotes(a.notes, b.notes);

/** Orders two voicings that are equally far from the `previous`. */
export function byStillness(previous, a, b) {
  const leap = (notes) => Math.abs(topOf(notes) - topOf(previous));
  return leap(a) - leap(b) || spanOf(a) - spanOf(b) || compareNotes(a, b);
}
