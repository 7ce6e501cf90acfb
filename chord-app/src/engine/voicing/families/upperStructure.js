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
// Tensions that pull towards a minor key. They rank lower where the symbol does not ask for them.
const DARK = ['b9', '#9', 'b13'];

function tensionsFor(harmony) {
  if (isDominant(harmony)) return addable(harmony, ['9', '11', '#11', '13', ...DARK]);
  if (harmony.has(3)) return addable(harmony, ['9', '#11', '13']);
  return addable(harmony, ['9', '11', harmony.has('b5') ? 'b13' : '13']);
}

/** Each triad that can be built from the chord's tones and tensions, and that holds a tension. */
function fittingTriads(harmony) {
  const pool = [...harmony.tones, ...tensionsFor(harmony)];
  const toneAt = (interval) => pool.find((tone) => tone.interval === pitchClass(interval));
  const { fifth } = harmony;
  return [...new Set(pool.map((tone) => tone.interval))]
    .flatMap((root) =>
      TRIADS.map((triad) => ({
        ...triad,
        root,
        tones: triad.intervals.map((i) => toneAt(root + i)),
      }))
    )
    .filter(({ tones }) => tones.every(Boolean) && tones.some(isTension))
    .filter(({ tones }) => fifth === DEGREES[5] || tones.includes(fifth));
}

function shapesOf(harmony) {
  if (!harmony.seventh || !harmony.third) return [];
  const named = colourTones(harmony);
  const missing = ({ tones }) => named.filter((tone) => !tones.includes(tone)).length;
  const lefts = rotations(harmony, withoutBass(harmony, guideTones(harmony)));

  return leastBy(fittingTriads(harmony), missing).flatMap(({ root, quality, tones, penalty }) => {
    const dark = tones.filter((tone) => DARK.includes(tone.id) && !named.includes(tone)).length;
    const plain = tones.filter((tone) => !isTension(tone)).length;
    const details = { triad: { root, quality }, penalty: penalty + 3 * dark + 2 * plain };
    return lefts.flatMap((left) =>
      rotations(harmony, tones).flatMap((right) => stackParts([0, ...left], right, 1, details))
    );
  });
}

export const UPPER_STRUCTURE = { shapesOf, bass: [41, 59], top: [62, 86], idealTop: 71 };
