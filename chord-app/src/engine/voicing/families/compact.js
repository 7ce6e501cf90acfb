import { DEGREES } from '../../theory/degrees.js';
import { ascending } from '../measures.js';
import { aboveBass } from '../shapes.js';
import { fixedFamily } from './fixedShapes.js';

function shapesOf(palette) {
  const fold = (tones) => ascending([0, ...tones.map((tone) => aboveBass(palette, tone))]);
  const whole = fold(palette.tones);
  const lean = fold(palette.tones.filter((tone) => tone !== DEGREES[5]));
  return whole.length > 4 ? [{ shape: whole }, { shape: lean }] : [{ shape: whole }];
}

export const COMPACT = fixedFamily({
  shapesOf,
  register: { bass: [50, 69], top: [57, 79], idealTop: 68 },
  inverts: true,
});
