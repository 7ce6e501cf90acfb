import { pitchClass } from '../theory/degrees.js';
import { harmonyOf } from '../theory/harmony.js';
import { pitchName, shortName } from '../theory/spelling.js';
import { FAMILY_TABLE } from './families/index.js';
import { comfortableSplit } from './hands.js';
import { topOf, transpose } from './measures.js';

/**
 * @typedef {object} Voicing
 * @property {string} id A hash of its notes.
 * @property {number[]} notes Ascending.
 * @property {?number} bass Null if a bassist plays it.
 * @property {number} rangeLow
 * @property {number} rangeHigh
 * @property {?number} rank Its place in a list, from 1.
 * @property {{ left: number[], right: number[] }} hands
 * @property {number[]} added The notes that the symbol does not name.
 * @property {string[]} omitted The symbol's degrees that do not sound.
 * @property {?string} form A, B or soWhat.
 * @property {?string} triad An upper structure's symbol.
 */

const TRIAD_ENDINGS = { maj: '', min: 'm', aug: 'aug' };

/** An upper structure's own symbol: 'E♭', 'F♯m'. A major triad is better known by its flat name. */
function triadSymbol(chord, { root, quality }) {
  const isSharp = quality === 'min' && shortName(chord, root).includes('♯');
  return pitchName(root, isSharp ? 'sharp' : 'flat') + TRIAD_ENDINGS[quality];
}

/** The fields of a Voicing that say where it lies. */
const placeOf = (notes, split, hasBass) => ({
  // Two base-36 digits a note: a hash that cannot collide.
  id: notes.map((note) => note.toString(36)).join(''),
  notes: notes.slice(),
  bass: hasBass ? notes[0] : null,
  rangeLow: notes[0],
  rangeHigh: topOf(notes),
  hands: { left: notes.slice(0, split), right: notes.slice(split) },
});

/**
 * The Voicing of some notes for an Ask. Its hands and form follow from the notes and the family
 * alone, so they are the same in the Explorer, when pinned and when read back from storage.
 */
export function toVoicing(notes, family, ask, rank = null) {
  const { chord, hasBass } = ask;
  const { sounding, bass } = harmonyOf(chord);
  const { split, form = null, triad } = FAMILY_TABLE[family].layout?.(notes, ask) ?? {};
  const intervals = notes.map((note) => pitchClass(note - chord.root));
  const isOmitted = (tone) => !intervals.includes(tone.interval) && (hasBass || tone !== bass);
  return {
    ...placeOf(notes, comfortableSplit(notes, split), hasBass),
    rank,
    added: notes.filter((_, i) => !sounding.some((tone) => tone.interval === intervals[i])),
    omitted: sounding.filter(isOmitted).map((tone) => tone.label),
    form,
    triad: triad ? triadSymbol(chord, triad) : null,
  };
}

export const movedByOctaves = (voicing, octaves) => ({
  ...voicing,
  ...placeOf(
    transpose(voicing.notes, 12 * octaves),
    voicing.hands.left.length,
    voicing.bass !== null
  ),
  added: transpose(voicing.added, 12 * octaves),
});
