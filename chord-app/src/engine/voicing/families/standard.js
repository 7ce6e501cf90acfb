import { createMemo } from '../../memo.js';
import { HIGHEST_NOTE, isTension } from '../../theory/degrees.js';
import { harmonyOf } from '../../theory/harmony.js';
import { bySpan, registerCost, shapeCost } from '../costs.js';
import { leastStretch, withinReach } from '../hands.js';
import { layoutOf, placeHome } from '../home.js';
import {
  centreOf,
  countFaults,
  countLowClusters,
  countMuddy,
  leastBy,
  outside,
  sameNotes,
  spanOf,
  topOf,
  transpose,
} from '../measures.js';
import { rowsUnderMelody } from '../melody.js';
import {
  clearestRows,
  distinctRows,
  MAX_ROWS,
  movedRows,
  withNotes,
  withoutBass,
} from '../rows.js';

const IDEAL_TOP = 70;
// How far the middle of a voicing may lie from that of a chosen register.
const LEEWAY = [-2, 2];
const OCTAVES = [0, -1, 1, -2, 2, -3, 3];
const TRIAD = 3;

const remember = createMemo(512);

/** Home, and every shape that is at least as wide and as clean. */
function worthyShapes({ home, shapes }, harmony) {
  const measure = (shape) => {
    const faults = countFaults(shape, harmony);
    const stretch = leastStretch(shape);
    return { shape, span: spanOf(shape), faults, stretch, cost: shapeCost(shape, faults, stretch) };
  };
  const first = measure(home);
  const others = shapes
    .filter((shape) => spanOf(shape) >= first.span && !sameNotes(shape, home))
    .map(measure)
    .filter(({ faults }) => faults <= first.faults);
  return [first, ...others];
}

/** Every worthy shape on the bass of the home voicing, best first. */
function rowsAtHome(chord, reach) {
  const layout = layoutOf(chord);
  const [bass] = placeHome(chord).notes;
  const rows = remember(layout, () => worthyShapes(layout, harmonyOf(chord)))
    .filter(({ span }) => bass + span <= HIGHEST_NOTE)
    .map(({ shape, span, stretch, cost }) => {
      const notes = transpose(shape, bass);
      return {
        notes,
        span,
        stretch,
        cost,
        isHome: shape === layout.home,
        muddy: countMuddy(notes),
        lowClusters: countLowClusters(notes),
      };
    });
  return withinReach(rows, reach).sort(bySpan);
}

/** The best 24 rows, among which home always keeps a place. */
function withHome(rows) {
  const home = rows.findIndex((row) => row.isHome);
  return home < MAX_ROWS ? rows.slice(0, MAX_ROWS) : [...rows.slice(0, MAX_ROWS - 1), rows[home]];
}

/** The chord as it would be written with its added tensions. */
function coloured(chord, { added }) {
  const ids = added.filter(isTension).map((tone) => tone.id);
  if (ids.length === 0) return chord;
  return {
    ...chord,
    extensions: [...chord.extensions, ...ids.map(Number).filter(Boolean)],
    alterations: [...chord.alterations, ...ids.filter((id) => !Number(id))],
  };
}

function rowsFor({ chord, palette, reach, hasBass }) {
  const rows = rowsAtHome(coloured(chord, palette), reach);
  if (hasBass) return rows;
  const upper = rows.map((row) => withNotes(row, withoutBass(row.notes)));
  const thinness = ({ notes }) => Math.max(0, TRIAD - new Set(notes.map((n) => n % 12)).size);
  return distinctRows(leastBy(upper, thinness));
}

/** The rows in each octave, or in those where their top note `fits`. */
const inEveryOctave = (rows, fits = () => true) =>
  OCTAVES.flatMap((octaves) =>
    movedRows(
      rows.filter(({ notes }) => fits(topOf(notes) + 12 * octaves)),
      octaves
    )
  );

const offsetOf = ({ chord, shift }) => 12 * chord.octaveShift + shift;

function priced(rows, ask) {
  const idealTop = IDEAL_TOP + offsetOf(ask);
  return rows.map((row) => ({ ...row, cost: row.cost + registerCost(topOf(row.notes), idealTop) }));
}

function inRegister(rows, ask) {
  const stray = ({ notes }) => outside(centreOf(notes) - ask.centre - offsetOf(ask), LEEWAY);
  return leastBy(clearestRows(inEveryOctave(withHome(rows))), stray).sort(bySpan);
}

/** The spec's family: the chord's own tones, within two octaves of the Builder's bass. */
export const STANDARD = {
  suits: () => true,
  rows: (ask) => (ask.shift === 0 ? withHome(rowsFor(ask)) : inRegister(rowsFor(ask), ask)),
  rowsUnder: (ask) => clearestRows(inEveryOctave(rowsFor(ask), (top) => top === ask.topNote)),
  lastResort(ask) {
    const isJustUnder = (top) => top < ask.topNote && top >= ask.topNote - 12;
    return rowsUnderMelody(inEveryOctave(withHome(rowsFor(ask)), isJustUnder), ask, MAX_ROWS);
  },
  ranksByOrder: true,
  drifts: true,
  smoothRows: 12,
  // The octave below frees the bass, and keeps the register from drifting up.
  choices: (rows, ask) => priced(ask.shift === 0 ? [...rows, ...movedRows(rows, -1)] : rows, ask),
};
