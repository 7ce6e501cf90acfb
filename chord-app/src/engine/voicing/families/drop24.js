import { DEGREES, mostImportant } from '../../theory/degrees.js';
import { ascending } from '../measures.js';
import { aboveBass } from '../shapes.js';
import { fixedFamily } from './fixedShapes.js';
import { overBassOnly } from './parts.js';

function shapesOf(palette) {
  const others = overBassOnly(palette, palette.tones);
  if (others.length < 2) return [];
  const upper = others.filter((tone) => others.length <= 3 || tone !== DEGREES[5]);
  const [third, second, top = 12, fifth] = ascending(
    mostImportant(upper, 4).map((tone) => aboveBass(palette, tone))
  );
  // The bass is the fourth voice from the top of a close chord. A triad doubles it to make four
  // voices, and a fifth voice sits just under it. Dropping two voices is raising the others.
  return [{ shape: ascending([0, second, third + 12, top + 12, ...(fifth ? [fifth] : [])]) }];
}

export const DROP_2_AND_4 = fixedFamily({
  shapesOf,
  register: { bass: [43, 57], top: [60, 81], idealTop: 71 },
  inverts: true,
});
