import { harmonyOf, inversionCount } from '../theory/harmony.js';
import { askFor, contextAlone } from './asks.js';
import { toVoicing } from './describe.js';
import { editChord } from './edit.js';
import { FAMILIES, FAMILY_TABLE, lastResort, ownRows } from './families/index.js';
import { MELODY_RANGE } from './melody.js';
import { readOptions } from './options.js';
import { MAX_ROWS } from './rows.js';
import { DROPPED_VOICE } from './shapes.js';

function askAlone(chord, options) {
  const { topNote = null } = options ?? {};
  const { min, max } = MELODY_RANGE;
  if (topNote !== null && !(Number.isInteger(topNote) && topNote >= min && topNote <= max)) {
    throw new RangeError(`Invalid option: topNote must be a note from ${min} to ${max}`);
  }
  const read = readOptions(options);
  return { family: read.family, ask: askFor(chord, topNote, contextAlone(read), read) };
}

/**
 * A chord's Voicings, best first; none if the family does not suit it.
 * Options: `family`, `reach`, `colour`, `register`, `bass` and `topNote`.
 */
export function listVoicings(chord, options) {
  const { family, ask } = askAlone(chord, options);
  if (!FAMILY_TABLE[family].suits(ask.palette)) return [];
  const rows = ownRows(family, ask);
  return (rows.length > 0 ? rows : lastResort(family, ask))
    .slice(0, MAX_ROWS)
    .map(({ notes }, index) => toVoicing(notes, family, ask, index + 1));
}

/** The Voicing that the Builder shows. */
export function homeVoicing(chord) {
  const { family, ask } = askAlone(chord);
  const rows = ownRows(family, ask);
  const index = rows.findIndex((row) => row.isHome);
  return toVoicing(rows[index].notes, family, ask, index + 1);
}

/** The families that suit a chord. Options: `colour`. */
export const familiesFor = (chord, options) =>
  FAMILIES.filter((family) =>
    FAMILY_TABLE[family].suits(askAlone(chord, { ...options, family }).ask.palette)
  );

/**
 * What the Explorer shows, as `{ chord, voicing }`. A drop voicing has few shapes over one bass,
 * so the chord's other inversions follow its own.
 */
export function exploreVoicings(chord, options) {
  const { family, bass } = readOptions(options);
  const { inversion } = harmonyOf(chord);
  const drops = family === 'standard' ? chord.spread in DROPPED_VOICE : family === 'drop24';
  const count = drops && bass && inversion !== null ? inversionCount(chord) : 0;
  const others = Array.from({ length: count })
    .map((_, other) => editChord(chord, { inversion: other }))
    .filter((other) => other.inversion !== inversion);
  const share = MAX_ROWS / (others.length + 1);
  return [chord, ...others].flatMap((each) =>
    listVoicings(each, options)
      .slice(0, share)
      .map((voicing) => ({ chord: each, voicing }))
  );
}
