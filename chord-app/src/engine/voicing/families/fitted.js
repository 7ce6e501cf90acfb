import { createMemo } from '../../memo.js';
import { twoHandSplit } from '../hands.js';
import { stackedFifths } from '../pianist/fifths.js';
import { bySemitone } from '../pianist/habits.js';
import { likeliest } from '../pianist/search.js';
import { searchesFor } from '../pianist/searches.js';
import { judge } from '../pianist/taste.js';
import { POP_WEIGHTS, SOLO_WEIGHTS } from '../pianist/weights.js';
import { cheapestRows, distinctRows, shiftedRows, withNotes, withoutBass } from '../rows.js';
import { colourTones } from './parts.js';

// With no melody far more voicings are likely, so it takes more of them to see what is typical.
const FOUND_FREELY_PER_ROW = 2;
// Where either hand could take a middle note, pianists give it to the right.
const LEFT_HAND_SHARE = 1.5;

const remember = createMemo(2);

function find(ask, weights, count) {
  for (const search of searchesFor(ask, weights)) {
    const found = likeliest(search, count);
    if (found.length === 0) continue;
    const [{ score }] = found;
    const fifths = stackedFifths(search).map((notes) => ({ notes, score }));
    return fifths.length > 0 ? distinctRows([...fifths, ...found]) : found;
  }
  return [];
}

/** A Family that generates its voicings. `styleOf(palette)` gives the `{ fitted, idealTop }`. */
function fittedFamily(styleOf) {
  function rowsAmong(count, ask) {
    const { fitted, idealTop } = styleOf(ask.palette);
    const found = find(
      ask,
      remember(fitted, () => bySemitone(fitted)),
      count
    );
    const rows = cheapestRows(judge(found, ask, idealTop));
    return ask.hasBass
      ? rows
      : distinctRows(rows.map((row) => withNotes(row, withoutBass(row.notes))));
  }
  return {
    suits: () => true,
    rows: (ask, count) =>
      shiftedRows(rowsAmong(FOUND_FREELY_PER_ROW * count, ask), ask.chord.octaveShift),
    rowsUnder: (ask, count) => rowsAmong(count, ask),
    smoothRows: 12,
    layout: (notes, { hasBass }) =>
      hasBass ? { split: twoHandSplit(notes, LEFT_HAND_SHARE) } : {},
  };
}

// A soloist who has no melody still plays high enough to carry one.
export const SOLO = fittedFamily(() => ({ fitted: SOLO_WEIGHTS, idealTop: 72 }));

// The pop songs have no added tones to learn from, so pop plays those as solo does, but lower.
export const POP = fittedFamily((palette) =>
  colourTones(palette).some((tone) => tone !== palette.fifth)
    ? { fitted: SOLO_WEIGHTS, idealTop: 65 }
    : { fitted: POP_WEIGHTS }
);
