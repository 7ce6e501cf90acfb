import { HIGHEST_NOTE, LOWEST_NOTE, pitchClass } from '../theory/degrees.js';

// The lowest note on which each interval, in semitones, still sounds clear. A fifth always does.
export const CLEAR_FROM = [0, 52, 51, 48, 46, 46, 46, 0, 43, 41, 41, 41];

export const topOf = (notes) => notes[notes.length - 1];
export const spanOf = (notes) => topOf(notes) - notes[0];
export const centreOf = (notes) => notes.reduce((sum, note) => sum + note) / notes.length;
export const inRange = (notes) => notes[0] >= LOWEST_NOTE && topOf(notes) <= HIGHEST_NOTE;
export const transpose = (notes, semitones) => notes.map((note) => note + semitones);
export const ascending = (notes) => [...new Set(notes)].sort((a, b) => a - b);
export const sameNotes = (a, b) => a.length === b.length && a.every((note, i) => note === b[i]);

/** Orders voicings by fewer notes, and then by higher notes from the bottom. */
export function compareNotes(a, b) {
  if (a.length !== b.length) return a.length - b.length;
  const index = a.findIndex((note, i) => note !== b[i]);
  return index < 0 ? 0 : b[index] - a[index];
}

/** How many semitones a note lies outside a range. */
export const outside = (note, [low, high]) => Math.max(0, low - note, note - high);

/** The items that have the least of a measure. */
export function leastBy(items, measure) {
  const measures = items.map(measure);
  const least = Math.min(...measures);
  return items.filter((_, index) => measures[index] === least);
}

/** Adjacent intervals, up to `widest` semitones, that lie too low to sound clear. */
export function countMuddy(notes, widest = 11) {
  let count = 0;
  for (let i = 1; i < notes.length; i++) {
    const gap = notes[i] - notes[i - 1];
    if (gap <= widest && notes[i - 1] < CLEAR_FROM[gap]) count++;
  }
  return count;
}

export const countLowClusters = (notes) => countMuddy(notes, 1);

/** The rough spots of a shape, which is its notes in semitones above the bass's pitch. */
export function countFaults(shape, harmony) {
  const sharpNine = harmony.has('#9') && harmony.has(3);
  const intervalOf = (note) => pitchClass(note + harmony.bass.interval);
  const last = shape.length - 1;
  let faults = Number(shape[1] - shape[0] <= 2) + Number(shape[last] - shape[last - 1] === 1);
  for (let i = 0; i < last; i++) {
    const interval = intervalOf(shape[i]);
    if (interval !== 0 && shape.includes(shape[i] + 13)) faults++;
    if (i + 3 <= last && shape[i + 3] - shape[i] <= 6) faults++;
    if (sharpNine && interval === 3 && shape.slice(i).some((n) => intervalOf(n) === 4)) faults++;
  }
  return faults;
}
