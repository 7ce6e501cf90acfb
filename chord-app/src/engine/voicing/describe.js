import { pitchClass } from '../theory/degrees.js';
import { harmonyOf } from '../theory/harmony.js';
import { pitchName } from '../theory/spelling.js';
import { comfortableSplit } from './hands.js';
import { topOf } from './measures.js';

// C♯m, F♯m and G♯m. Every other black-key triad is better known by its flat name.
const SHARP_MINOR_ROOTS = [1, 6, 8];

/** An upper structure as a chord symbol of its own: 'E♭', 'F♯m'. */
function triadSymbol(chord, { root, quality }) {
  const pitch = pitchClass(chord.root + root);
  if (quality === 'maj') return pitchName(pitch, 'flat');
  return `${pitchName(pitch, SHARP_MINOR_ROOTS.includes(pitch) ? 'sharp' : 'flat')}m`;
}

/**
 * The Voicing record for a row. Beside the notes it has `hands`, the notes `added` to the symbol,
 * the degrees `omitted` from it, and its `form` (A, B, soWhat) or upper `triad`, if it has one.
 */
export function toVoicing(chord, row, rank) {
  const { sounding } = harmonyOf(chord);
  const notes = row.notes.slice();
  const intervals = notes.map((note) => pitchClass(note - chord.root));
  const split = row.split ?? comfortableSplit(notes);
  return {
    // Two base-36 digits a note: a hash that cannot collide.
    id: notes.map((note) => note.toString(36)).join(''),
    notes,
    bass: notes[0],
    rangeLow: notes[0],
    rangeHigh: topOf(notes),
    rank,
    hands: { left: notes.slice(0, split), right: notes.slice(split) },
    added: notes.filter((_, i) => !sounding.some((tone) => tone.interval === intervals[i])),
    omitted: sounding.filter((tone) => !intervals.includes(tone.interval)).map((t) => t.label),
    form: row.form ?? null,
    triad: row.triad ? triadSymbol(chord, row.triad) : null,
  };
}
