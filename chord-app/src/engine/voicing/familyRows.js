import { createMemo } from '../memo.js';
import { pitchClass } from '../theory/degrees.js';
import { bassOf, harmonyOf } from '../theory/harmony.js';
import { COMPACT } from './families/compact.js';
import { DROP_2_AND_4 } from './families/drop24.js';
import { QUARTAL } from './families/quartal.js';
import { ROOTLESS } from './families/rootless.js';
import { SHELL } from './families/shell.js';
import { TWO_HAND } from './families/twoHand.js';
import { UPPER_STRUCTURE } from './families/upperStructure.js';
import { leastStretch, REACH_SEMITONES, stretchAt, withinReach } from './hands.js';
import {
  compareNotes,
  countFaults,
  countMuddy,
  HIGHEST_NOTE,
  leastBy,
  movedRows,
  spanOf,
  topOf,
  transpose,
} from './measures.js';

/**
 * A family is `shapesOf(harmony)` and the register where it sounds right: ranges for the `bass`
 * and the `top` note, an `idealTop`, and for some the lowest note of the right hand. One with
 * shapes to spare keeps its `cleanestOnly`.
 */
export const FAMILY_RULES = {
  twoHand: TWO_HAND,
  shell: SHELL,
  rootless: ROOTLESS,
  quartal: QUARTAL,
  upperStructure: UPPER_STRUCTURE,
  drop24: DROP_2_AND_4,
  compact: COMPACT,
};

const FAULT_COST = 5;
const EASY_STRETCH = 11;
// Over a gap wider than this, the bass and the chord stop sounding like one thing.
const JOINED_GAP = 19;
const MAX_GAP = 28;

const remember = createMemo(512);

/** What a voicing costs wherever it lies: its faults, its stretch and a far-off bass. */
export const shapeCost = (shape, faults, stretch) =>
  FAULT_COST * faults +
  Math.max(0, stretch - EASY_STRETCH) +
  Math.max(0, shape[1] - shape[0] - JOINED_GAP) / 2;

function measuredShapes(family, harmony) {
  const seen = new Set();
  const isNew = (key) => !seen.has(key) && seen.add(key);
  const shapes = FAMILY_RULES[family]
    .shapesOf(harmony)
    .filter(({ shape }) => shape[1] <= MAX_GAP && isNew(`${shape}`))
    .map(({ shape, split, form, triad, penalty = 0 }) => {
      const stretch = split === undefined ? leastStretch(shape) : stretchAt(shape, split);
      const faults = countFaults(shape, harmony);
      const cost = penalty + shapeCost(shape, faults, stretch);
      return { shape, split, form, triad, stretch, faults, cost };
    });
  // A family that only a wide hand could play does not suit the chord.
  const suits = shapes.some(({ stretch }) => stretch <= REACH_SEMITONES.ninth);
  return suits ? shapes : [];
}

const outside = (note, [low, high]) => Math.max(0, low - note, note - high);

/** Each shape on each octave of the bass where it sounds clear, and how far it strays there. */
function placements(chord, family) {
  const harmony = harmonyOf(chord);
  const { bass: bassRange, top, rightFrom = 0, idealTop } = FAMILY_RULES[family];
  const shapes = remember(family + harmony.key, () => measuredShapes(family, harmony));
  const rows = [];
  const lowest = bassRange[0] + pitchClass(bassOf(chord) - bassRange[0]);
  for (let bass = lowest; bass <= bassRange[1] + 12; bass += 12) {
    for (const { shape, split, form, triad, stretch, faults, cost } of shapes) {
      if (bass + spanOf(shape) > HIGHEST_NOTE) continue;
      const notes = transpose(shape, bass);
      if (countMuddy(notes) > 0) continue;
      const stray =
        outside(bass, bassRange) +
        outside(topOf(notes), top) +
        Math.max(0, rightFrom - notes[split ?? 0]);
      const rankCost = cost + Math.abs(topOf(notes) - idealTop) / 2;
      rows.push({ notes, split, form, triad, stretch, faults, cost, rankCost, stray, muddy: 0 });
    }
  }
  return rows;
}

function atHome(rows, { cleanestOnly }) {
  const inRegister = leastBy(rows, (row) => row.stray);
  return cleanestOnly ? leastBy(inRegister, (row) => row.faults) : inRegister;
}

/** The rows moved by the octave shift, or by as much of it as leaves any row on the keyboard. */
function shifted(rows, octaveShift) {
  if (octaveShift === 0) return rows;
  const moved = movedRows(rows, octaveShift);
  return moved.length > 0 ? moved : shifted(rows, octaveShift - Math.sign(octaveShift));
}

/**
 * A family's rows for a chord, best first; none if it does not suit the chord. With `anywhere`,
 * rows outside the family's own register are kept too.
 */
export function familyRows(chord, family, reach, { anywhere = false } = {}) {
  const reachable = withinReach(placements(chord, family), reach);
  const rows = anywhere ? reachable : atHome(reachable, FAMILY_RULES[family]);
  rows.sort((a, b) => a.rankCost - b.rankCost || compareNotes(a.notes, b.notes));
  return shifted(rows, chord.octaveShift);
}
