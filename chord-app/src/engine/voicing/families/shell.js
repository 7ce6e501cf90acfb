import { DEGREES, isTension } from '../../theory/degrees.js';
import { WEIGHTS } from '../costs.js';
import { fixedFamily } from './fixedShapes.js';
import { guideTones, overBassOnly, rotations, stackParts } from './parts.js';

/** The root and both guide tones, or only one of those. Altered and added tensions join them. */
function shapesOf(palette) {
  const guides = guideTones(palette);
  if (!guides) return [];
  const tones = [...new Set([DEGREES.R, ...guides, ...palette.alterations, ...palette.added])];
  const core = overBassOnly(palette, tones).filter((t) => guides.includes(t) || !isTension(t));
  const colours = overBassOnly(palette, tones).filter((tone) => !core.includes(tone));
  const over = (tones, penalty) =>
    rotations(palette, tones).flatMap((part) => stackParts([0], part, 1, { penalty }));
  if (colours.length > 0) {
    const tops = rotations(palette, colours);
    const topped = over(core).flatMap(({ shape }) =>
      tops.flatMap((top) => stackParts(shape, top, 1))
    );
    return [...over([...core, ...colours]), ...topped];
  }
  return [...over(core), ...guides.flatMap((tone) => over([tone], WEIGHTS.lostGuideTone))];
}

function layout(notes, { hasBass, topNote }) {
  if (notes[notes.length - 1] === topNote) return { split: notes.length - 1 };
  return hasBass ? { split: notes.length === 2 ? 2 : 1 } : {};
}

export const SHELL = fixedFamily({
  shapesOf,
  register: { bass: [41, 59], top: [50, 74], idealTop: 60 },
  inLeftHand: true,
  layout,
});
