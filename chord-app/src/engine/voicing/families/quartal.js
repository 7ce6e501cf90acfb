import { pitchClass } from '../../theory/degrees.js';
import { aboveBass } from '../shapes.js';
import { addable, colourTones, guideTones, isDominant, stackParts } from './parts.js';

// The gaps of each stack, from the bottom: fourths, with one tritone at most, or a third on top.
const STACKS = [
  { gaps: [5, 5, 5, 4], form: 'soWhat', penalty: 0 },
  { gaps: [5, 5, 5, 5], penalty: 3 },
  { gaps: [5, 5, 5], penalty: 3 },
  { gaps: [5, 5], penalty: 5 },
  { gaps: [5, 5, 4], penalty: 6 },
  { gaps: [5, 5, 3], penalty: 8 },
  { gaps: [6, 5, 5, 5], penalty: 4 },
  { gaps: [6, 5, 5], penalty: 3 },
  { gaps: [6, 5], penalty: 5 },
  { gaps: [5, 6, 5, 5], penalty: 6 },
  { gaps: [5, 6, 5], penalty: 6 },
];

function tensionsFor(harmony) {
  const { has } = harmony;
  if (!guideTones(harmony)) return [];
  const takesThirteenth = !has('b5') && (isDominant(harmony) || !has('b7'));
  return addable(harmony, ['9', '11', ...(takesThirteenth ? ['13'] : [])]);
}

function shapesOf(harmony) {
  const { sounding, third, has } = harmony;
  const guides = guideTones(harmony) ?? (has(2) || has(4) ? [third] : null);
  if (!guides) return [];
  const offsetsOf = (tones) => tones.map((tone) => aboveBass(harmony, tone));
  const allowed = new Set(offsetsOf([...sounding, ...tensionsFor(harmony)]));
  const needed = offsetsOf([...guides, ...colourTones(harmony)]);

  return [...allowed].flatMap((start) =>
    STACKS.flatMap(({ gaps, form, penalty }) => {
      const part = gaps.reduce((notes, gap, i) => [...notes, notes[i] + gap], [start]);
      const offsets = [0, ...part.map(pitchClass)];
      if (!offsets.every((o) => allowed.has(o)) || !needed.every((o) => offsets.includes(o))) {
        return [];
      }
      if (start === 0) return [{ shape: part, form, penalty }];
      // The stack is often too wide for one hand, so the hands are left to share it.
      return stackParts([0], part, 2, { form, penalty: penalty + 2, split: undefined });
    })
  );
}

export const QUARTAL = { shapesOf, bass: [38, 57], top: [60, 79], idealTop: 69 };
