import { byCost } from './costs.js';
import { countMuddy, inRange, leastBy, transpose } from './measures.js';

/**
 * What a family is asked to voice.
 *
 * @typedef {object} Ask
 * @property {object} chord A ChordSpec.
 * @property {object} palette The chord's Palette.
 * @property {?number} topNote The melody.
 * @property {number} reach One hand's, in semitones.
 * @property {number} shift The register, in semitones from the family's own.
 * @property {number} centre The note that a family which drifts has its own register round.
 * @property {boolean} hasBass False if a bassist plays it.
 */

/**
 * One answer. The families may keep more fields in it.
 *
 * @typedef {object} Row
 * @property {number[]} notes
 * @property {number} cost
 * @property {number} muddy How many of its intervals lie too low.
 */

export const MAX_ROWS = 24;

export const withNotes = (row, notes) => ({ ...row, notes, muddy: countMuddy(notes) });

/** Rows moved by whole octaves, without those that then leave the keyboard. */
export const movedRows = (rows, octaves) =>
  rows
    .map((row) => withNotes(row, transpose(row.notes, 12 * octaves)))
    .filter(({ notes }) => inRange(notes));

/** The rows moved by an octave shift, or by as much of it as leaves any on the keyboard. */
export function shiftedRows(rows, octaveShift) {
  if (octaveShift === 0) return rows;
  const moved = movedRows(rows, octaveShift);
  return moved.length > 0 ? moved : shiftedRows(rows, octaveShift - Math.sign(octaveShift));
}

/** The first row of each set of notes. */
export function distinctRows(rows) {
  const seen = new Set();
  const isNew = (key) => !seen.has(key) && seen.add(key);
  return rows.filter(({ notes }) => isNew(`${notes}`));
}

export const clearestRows = (rows) => leastBy(rows, (row) => row.muddy);

export const cheapestRows = (rows, count = MAX_ROWS) => rows.slice().sort(byCost).slice(0, count);

/** The notes over the bass, and over its octave too if the left hand had only doubled it. */
export const withoutBass = (notes) =>
  notes.slice(notes[1] === notes[0] + 12 && notes.length > 4 ? 2 : 1);
