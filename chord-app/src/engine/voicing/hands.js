import { spanOf, topOf } from './measures.js';

/** The widest stretch of one hand, in semitones. */
export const REACH_SEMITONES = { octave: 12, ninth: 14, tenth: 16 };
export const REACHES = Object.keys(REACH_SEMITONES);
export const DEFAULT_REACH = 'ninth';

export const FINGERS = 5;
// A chord centred on this A or above lies better under the right hand.
const RIGHT_HAND_FROM = 57;

// A split is how many of the lowest notes the left hand takes.
const leftSpan = (notes, split) => (split > 0 ? notes[split - 1] - notes[0] : 0);
const rightSpan = (notes, split) => (split < notes.length ? topOf(notes) - notes[split] : 0);

/** The wider hand's stretch under a split; infinite if a hand runs out of fingers. */
const stretchAt = (notes, split) =>
  split > FINGERS || notes.length - split > FINGERS
    ? Infinity
    : Math.max(leftSpan(notes, split), rightSpan(notes, split));

/** The least stretch with which two hands that do not cross can play the notes. */
export function leastStretch(notes) {
  let least = Infinity;
  for (let split = 0; split < notes.length; split++) {
    least = Math.min(least, stretchAt(notes, split));
  }
  return least;
}

export const isPlayable = (notes) => leastStretch(notes) <= REACH_SEMITONES[DEFAULT_REACH];

const handEffort = (span, count) => span ** 2 + 20 * Math.max(0, count - 3) ** 2;

const easyStretch = (notes) => Math.max(REACH_SEMITONES.octave, leastStretch(notes));

/** The split that strains both hands least. The left hand's strain counts `leftShare` times. */
export function twoHandSplit(notes, leftShare = 1) {
  const allowed = easyStretch(notes);
  let best = 1;
  let leastEffort = Infinity;
  for (let split = 1; split < notes.length; split++) {
    const effort =
      leftShare * handEffort(leftSpan(notes, split), split) +
      handEffort(rightSpan(notes, split), notes.length - split);
    if (stretchAt(notes, split) <= allowed && effort < leastEffort) {
      best = split;
      leastEffort = effort;
    }
  }
  return best;
}

/**
 * The `preferred` split, unless it stretches a hand for nothing. Otherwise up to four notes inside
 * an octave go to one hand, and any others to both.
 */
export function comfortableSplit(notes, preferred) {
  if (preferred !== undefined && stretchAt(notes, preferred) <= easyStretch(notes))
    return preferred;
  if (notes.length > 4 || spanOf(notes) >= 12) return twoHandSplit(notes);
  return notes[0] + spanOf(notes) / 2 < RIGHT_HAND_FROM ? notes.length : 0;
}

/** The rows within a reach of so many semitones or, if there are none, the least stretched. */
export function withinReach(rows, reach) {
  const limit = Math.max(reach, Math.min(...rows.map((row) => row.stretch)));
  return rows.filter((row) => row.stretch <= limit);
}
