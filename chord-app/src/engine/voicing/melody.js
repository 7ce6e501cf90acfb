import { familyRows } from './familyRows.js';
import { ascending, movedRows, topOf } from './measures.js';
import { readOptions } from './options.js';
import { standardRows } from './standard.js';

const OCTAVES = [0, -1, 1, -2, 2, -3, 3];
// Where a melody usually lies: from the G under middle C to the C two octaves over it.
const MELODY_RANGE = [55, 84];

/** A melody note may call for any row of a family, in any register. */
function rowsAnywhere(chord, family, reach) {
  if (family !== 'standard') return familyRows(chord, family, reach, { anywhere: true });
  const rows = standardRows(chord, reach);
  return OCTAVES.flatMap((octaves) => movedRows(rows, octaves));
}

export const rowsUnder = (topNote, chord, family, reach) =>
  rowsAnywhere(chord, family, reach).filter((row) => topOf(row.notes) === topNote);

/** The melody notes that a chord's voicings can carry. Options: `family` and `reach`. */
export function topNoteChoices(chord, options) {
  const { family, reach } = readOptions(options);
  const tops = rowsAnywhere(chord, family, reach).map((row) => topOf(row.notes));
  return ascending(tops).filter((note) => note >= MELODY_RANGE[0] && note <= MELODY_RANGE[1]);
}
