import { pitchClass } from '../theory/degrees.js';
import { degreeOf } from '../theory/harmony.js';
import { givesWay } from './colour/palette.js';
import { FULL_SOUND, melodyCost, shapeCost } from './costs.js';
import { leastStretch } from './hands.js';
import { countFaults, countMuddy, topOf } from './measures.js';
import { cheapestRows, distinctRows } from './rows.js';

/** The melody notes under which any chord can be voiced: G3 to C7. */
export const MELODY_RANGE = Object.freeze({ min: 55, max: 96 });

// Some rows turn out alike or rough, so the search goes on past the number wanted.
const SPARE = 2;

/**
 * Rows with the melody on top, from a family's shapes as they lie in any register. A shape may
 * end on the melody or lie under it, less the tones that give way, if two hands can play that.
 * The most promising are tried first, until there are enough for `count` rows.
 * Each of the `placed` has its `notes`, its `cost` and how far it would `stray` from its register,
 * and `isApart` if the melody is another hand's.
 */
export function rowsUnderMelody(placed, { chord, palette, topNote, reach, hasBass }, count) {
  const melody = degreeOf(chord, topNote);
  const yielding = [...palette.tones, ...palette.optional, ...palette.strong]
    .filter((tone) => givesWay(tone, melody, palette))
    .map((tone) => pitchClass(chord.root + tone.interval));
  const bass = pitchClass(chord.root + palette.bass.interval);
  const isBass = (index) => hasBass && index === 0;

  const rows = [];
  const placeCost = ({ cost, stray = 0, isApart }, under) =>
    cost + melodyCost(stray, isApart ? 0 : topNote - topOf(under));
  function offer(under, row) {
    const notes = [...under, topNote];
    const stretch = leastStretch(notes);
    const gap = topNote - topOf(under);
    if (under.length === 0 || gap === 1 || stretch > reach || countMuddy(notes) > 0) return;
    const shape = notes.map((note) => note - bass);
    const rough = shapeCost(shape, countFaults(shape, palette), stretch);
    rows.push({ notes, muddy: 0, cost: placeCost(row, under) + rough });
  }

  const promising = placed
    .filter(({ notes }) => topOf(notes) <= topNote)
    .map((row) => ({ row, hope: placeCost(row, row.notes) }))
    .sort((a, b) => a.hope - b.hope);
  for (const { row } of promising) {
    if (rows.length >= SPARE * count) break;
    const under = row.notes.filter(
      (note, i) => note < topNote && (isBass(i) || !yielding.includes(note % 12))
    );
    offer(under, row);
    // The melody may take a tone out of a full shape, as well as double it.
    const lean = under.filter((note, i) => isBass(i) || (topNote - note) % 12 !== 0);
    if (lean.length < under.length && under.length >= FULL_SOUND) offer(lean, row);
  }
  return distinctRows(cheapestRows(rows, Infinity));
}
