import { DEGREES } from '../../theory/degrees.js';
import { ascending } from '../measures.js';
import { aboveBass } from '../shapes.js';

function shapesOf(harmony) {
  const { sounding, bass } = harmony;
  const fold = (tones) => ({ shape: ascending(tones.map((tone) => aboveBass(harmony, tone))) });
  const lean = sounding.filter((tone) => tone !== DEGREES[5] || tone === bass);
  const hasSpareFifth = sounding.length > 4 && lean.length < sounding.length;
  return hasSpareFifth ? [fold(sounding), fold(lean)] : [fold(sounding)];
}

export const COMPACT = { shapesOf, bass: [50, 69], top: [57, 79], idealTop: 68 };
