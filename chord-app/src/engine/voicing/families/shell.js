import { DEGREES } from '../../theory/degrees.js';
import { guideTones, rotations, stackParts, withoutBass } from './parts.js';

function shapesOf(harmony) {
  const guides = guideTones(harmony);
  if (!guides) return [];
  const upper = withoutBass(harmony, [DEGREES.R, ...guides]);
  return rotations(harmony, upper).flatMap((part) => stackParts([0], part, 1));
}

export const SHELL = { shapesOf, bass: [41, 59], top: [52, 72], idealTop: 60 };
