import { harmonyOf, inversionCount } from '../theory/harmony.js';
import { toVoicing } from './describe.js';
import { editChord } from './edit.js';
import { familyRows } from './familyRows.js';
import { DEFAULT_REACH } from './hands.js';
import { FAMILIES, readOptions } from './options.js';
import { DROPPED_VOICE } from './shapes.js';
import { standardRows } from './standard.js';

const MAX_ROWS = 24;
const SUIT_EVERY_CHORD = ['standard', 'twoHand'];

/** The Explorer's rows: the best 24, among which home always keeps a place. */
export function rowsOf(chord, family, reach) {
  if (family !== 'standard') return familyRows(chord, family, reach).slice(0, MAX_ROWS);
  const rows = standardRows(chord, reach);
  const homeIndex = rows.findIndex((row) => row.isHome);
  if (homeIndex >= MAX_ROWS) rows[MAX_ROWS - 1] = rows[homeIndex];
  return rows.slice(0, MAX_ROWS);
}

/** A chord's Voicings, best first. Options: `family` and `reach`. */
export function listVoicings(chord, options) {
  const { family, reach } = readOptions(options);
  return rowsOf(chord, family, reach).map((row, index) => toVoicing(chord, row, index + 1));
}

/** The Voicing that the Builder shows. */
export function homeVoicing(chord) {
  const rows = rowsOf(chord, 'standard', DEFAULT_REACH);
  const index = rows.findIndex((row) => row.isHome);
  return toVoicing(chord, rows[index], index + 1);
}

export const suits = (chord, family, reach = DEFAULT_REACH) =>
  SUIT_EVERY_CHORD.includes(family) || rowsOf(chord, family, reach).length > 0;

export const familiesFor = (chord) => FAMILIES.filter((family) => suits(chord, family));

/**
 * What the Explorer shows, as `{ chord, voicing }`. A drop voicing has few shapes over one bass,
 * so the chord's other inversions follow its own.
 */
export function exploreVoicings(chord, options) {
  const { family } = readOptions(options);
  const { inversion } = harmonyOf(chord);
  const drops = family === 'standard' ? chord.spread in DROPPED_VOICE : family === 'drop24';
  const others = Array.from({ length: drops && inversion !== null ? inversionCount(chord) : 0 })
    .map((_, other) => editChord(chord, { inversion: other }))
    .filter((other) => other.inversion !== inversion);
  const share = MAX_ROWS / (others.length + 1);
  return [chord, ...others].flatMap((each) =>
    listVoicings(each, options)
      .slice(0, share)
      .map((voicing) => ({ chord: each, voicing }))
  );
}
