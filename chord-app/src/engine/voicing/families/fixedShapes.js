import { createMemo } from '../../memo.js';
import { DEGREES, HIGHEST_NOTE, isTension, LOWEST_NOTE, pitchClass } from '../../theory/degrees.js';
import { registerCost, shapeCost, WEIGHTS } from '../costs.js';
import { leastStretch, REACH_SEMITONES, withinReach } from '../hands.js';
import { countFaults, countMuddy, leastBy, outside, topOf, transpose } from '../measures.js';
import { rowsUnderMelody } from '../melody.js';
import { cheapestRows, distinctRows, shiftedRows, withoutBass } from '../rows.js';
import { aboveBass } from '../shapes.js';

/**
 * A family's register: ranges for the `bass` and the `top` note, an `idealTop`, and for some the
 * lowest note of the chord over the bass.
 *
 * @typedef {{ bass: number[], top: number[], idealTop: number, chordFrom?: number }} Register
 */

const MAX_BASS_GAP = 28;

/** The shapes that hold every altered tone, and the root if another tone is the bass. */
function measuredShapes(shapesOf, palette) {
  const offsetsOf = (tones) => tones.map((tone) => aboveBass(palette, tone));
  const essential = offsetsOf([DEGREES.R, ...palette.alterations]);
  const tensions = offsetsOf(palette.tones.filter(isTension));
  const shapes = shapesOf(palette).flatMap(({ shape, penalty = 0, ...details }) => {
    const isMissing = (offset) => !shape.some((each) => each % 12 === offset);
    if (shape[1] > MAX_BASS_GAP || essential.some(isMissing)) return [];
    const stretch = leastStretch(shape);
    const faults = countFaults(shape, palette);
    const ownCost = penalty + WEIGHTS.lostTension * tensions.filter(isMissing).length;
    const cost = ownCost + shapeCost(shape, faults, stretch);
    return { ...details, notes: shape, stretch, faults, ownCost, cost };
  });
  // A family that only a wide hand could play does not suit the chord.
  const suits = shapes.some(({ stretch }) => stretch <= REACH_SEMITONES.ninth);
  return suits ? distinctRows(cheapestRows(shapes, Infinity)) : [];
}

/** Each shape on each octave of the bass where it sounds clear, and how far it strays there. */
function placements(shapes, register, { chord, palette, shift, hasBass }) {
  const { bass: bassRange, top: topRange, idealTop, chordFrom = 0 } = register;
  const rows = [];
  const lowest = hasBass ? LOWEST_NOTE : LOWEST_NOTE - 12;
  const first = lowest + pitchClass(chord.root + palette.bass.interval);
  for (let bass = first; bass <= bassRange[1] + shift + 12; bass += 12) {
    for (const { notes: shape, stretch, faults, ownCost, cost, mudMargin = 0 } of shapes) {
      const top = bass + topOf(shape);
      if (top > HIGHEST_NOTE) continue;
      const notes = transpose(hasBass ? shape : withoutBass(shape), bass);
      const muddy = countMuddy(notes);
      if (muddy > 0 && (mudMargin === 0 || countMuddy(transpose(notes, mudMargin)) > 0)) continue;
      if (!hasBass && (notes.length < 2 || notes[0] < LOWEST_NOTE)) continue;
      const lowStray =
        (hasBass ? outside(bass - shift, bassRange) : 0) +
        Math.max(0, chordFrom + shift - notes[hasBass ? 1 : 0]);
      rows.push({
        notes,
        muddy,
        faults,
        stretch: hasBass ? stretch : leastStretch(notes),
        ownCost,
        lowStray,
        stray: lowStray + outside(top - shift, topRange),
        cost: cost + registerCost(top, idealTop + shift),
      });
    }
  }
  return rows;
}

/**
 * A Family that has a few shapes for each chord, and places them in its `register`, or with no
 * bass in its register `alone`. `shapesOf(palette)` gives `{ shape, penalty }`, and marks a shape
 * that is `forMelody` only. A family with shapes to spare keeps its `cleanestOnly`, and one
 * that leaves the right hand to the melody is `inLeftHand`.
 */
export function fixedFamily({
  shapesOf,
  register,
  alone = register,
  cleanestOnly,
  inLeftHand,
  ...family
}) {
  const remember = createMemo(512);
  const shapesFor = (palette) => remember(palette.key, () => measuredShapes(shapesOf, palette));
  const usual = (palette) => shapesFor(palette).filter((shape) => !shape.forMelody);
  const place = (shapes, ask) => placements(shapes, ask.hasBass ? register : alone, ask);
  return {
    ...family,
    suits: (palette) => shapesFor(palette).some((shape) => !shape.forMelody),
    rows(ask) {
      const reachable = withinReach(place(usual(ask.palette), ask), ask.reach);
      const inRegister = leastBy(reachable, (row) => row.stray);
      const rows = cleanestOnly ? leastBy(inRegister, (row) => row.faults) : inRegister;
      const ranked = cheapestRows(rows, Infinity);
      return shiftedRows(ask.hasBass ? ranked : distinctRows(ranked), ask.chord.octaveShift);
    },
    rowsUnder(ask, count) {
      // A shape in the right hand follows the melody. One in the left stays where it belongs.
      const isApart = inLeftHand || !ask.hasBass;
      const placed = place(shapesFor(ask.palette), ask).map((row) =>
        isApart
          ? { notes: row.notes, cost: row.cost, stray: row.stray, isApart }
          : { notes: row.notes, cost: row.ownCost, stray: row.lowStray }
      );
      return rowsUnderMelody(placed, ask, count);
    },
  };
}
