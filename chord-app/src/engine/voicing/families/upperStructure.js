import { DEGREES, isTension, pitchClass } from '../../theory/degrees.js';
import { leastBy } from '../measures.js';
import {
  addable,
  colourTones,
  guideTones,
  isDominant,
  rotations,
  stackParts,
  withoutBass,
} from './parts.js';

const TRIADS = [
  { intervals: [0, 4, 7], quality: 'maj', penalty: 0 },
  { intervals: [0, 3, 7], quality: 'min', penalty: 4 },
];
const UNASKED_COST = 8;

/** The tensions that a chord can take: `mild` ones, and `strong` ones that change its colour. */
function tensionsFor(harmony) {
  const pick = (mild, strong) => ({
    mild: addable(harmony, mild),
    strong: addable(harmony, strong),
  });
  if (isDominant(harmony)) return pick(['9', '11', '#11', '13'], ['b9', '#9', 'b13']);
  if (harmony.has(3)) return pick(['9', '13'], ['#11']);
  return pick(['9', '11'], [harmony.has('b5') ? 'b13' : '13']);
}

/** The guide tones, one of which gives way to an altered fifth if the triad covers for it. */
function leftTones(harmony, triadTones) {
  const { fifth } = harmony;
  const guides = guideTones(harmony);
  if (fifth === DEGREES[5] || triadTones.includes(fifth)) return guides;
  const uncovered = guides.filter((tone) => !triadTones.includes(tone));
  return uncovered.length === 1 ? [...uncovered, fifth] : null;
}

/** Each triad that can be built from the chord's tones and tensions, and that holds a tension. */
function fittingTriads(harmony) {
  const { mild, strong } = tensionsFor(harmony);
  const pool = [...harmony.tones, ...mild, ...strong];
  const toneAt = (interval) => pool.find((tone) => tone.interval === pitchClass(interval));
  return [...new Set(pool.map((tone) => tone.interval))].flatMap((root) =>
    TRIADS.flatMap(({ intervals, quality, penalty }) => {
      const tones = intervals.map((interval) => toneAt(root + interval));
      if (!tones.every(Boolean) || !tones.some(isTension)) return [];
      const left = leftTones(harmony, tones);
      const unasked = tones.filter((tone) => strong.includes(tone) && !harmony.has(tone.id)).length;
      // A triad on the chord's own root is no upper structure: over C7, Cm only sounds wrong.
      if (!left || root === 0) return [];
      const plain = tones.filter((tone) => !isTension(tone)).length;
      const cost = penalty + UNASKED_COST * unasked + 2 * plain;
      return [{ tones, left, details: { triad: { root, quality }, penalty: cost } }];
    })
  );
}

function shapesOf(harmony) {
  if (!harmony.seventh || !harmony.third) return [];
  const missing = ({ tones, left }) =>
    colourTones(harmony).filter((tone) => ![...tones, ...left].includes(tone)).length;

  return leastBy(fittingTriads(harmony), missing).flatMap(({ tones, left, details }) =>
    rotations(harmony, withoutBass(harmony, left)).flatMap((under) =>
      rotations(harmony, tones).flatMap((triad) => stackParts([0, ...under], triad, 1, details))
    )
  );
}

export const UPPER_STRUCTURE = { shapesOf, bass: [41, 59], top: [62, 86], idealTop: 71 };
