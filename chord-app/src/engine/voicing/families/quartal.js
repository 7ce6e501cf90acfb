import { DEGREES, pitchClass } from '../../theory/degrees.js';
import { WEIGHTS } from '../costs.js';
import { aboveBass } from '../shapes.js';
import { fixedFamily } from './fixedShapes.js';
import { colourTones, guideTones, stackParts } from './parts.js';

const SO_WHAT = [5, 5, 5, 4];
// The gaps of each stack, from the bottom: fourths, with one tritone at most, or a third on top.
const STACKS = [
  SO_WHAT,
  [5, 5, 5, 5],
  [5, 5, 5],
  [5, 5],
  [5, 5, 4],
  [5, 5, 3],
  [6, 5, 5, 5],
  [6, 5, 5],
  [6, 5],
  [5, 6, 5, 5],
  [5, 6, 5],
];

function stackCost(gaps) {
  if (gaps === SO_WHAT) return 0;
  const fourths = gaps.filter((gap) => gap >= 5).length;
  return (
    WEIGHTS.notSoWhat + WEIGHTS.shortStack * (Math.max(0, 3 - fourths) + gaps.length - fourths)
  );
}

/** Each stack that the chord's tones can make, on the bass or over it. */
function stacksOf(palette) {
  const { tones, optional, strong, third } = palette;
  const thirteenth = third === DEGREES.b3 ? strong.filter((tone) => tone === DEGREES[13]) : [];
  const offsetsOf = (some) => some.map((tone) => aboveBass(palette, tone));
  const allowed = new Set([0, ...offsetsOf([...tones, ...optional, ...thirteenth])]);
  const isStrong = (offset) => offsetsOf(thirteenth).includes(offset % 12);
  return [...allowed].flatMap((start) =>
    STACKS.flatMap((gaps) => {
      const part = gaps.reduce((notes, gap, i) => [...notes, notes[i] + gap], [start]);
      if (!part.every((offset) => allowed.has(pitchClass(offset)))) return [];
      const penalty = stackCost(gaps) + (part.some(isStrong) ? WEIGHTS.optionalTension : 0);
      // So What is played from A2, a semitone under where fourths are clear.
      if (start === 0) return [{ shape: part, penalty, mudMargin: Number(gaps === SO_WHAT) }];
      return stackParts([0], part, 2, { penalty });
    })
  );
}

/** The stacks that hold the guide tones. A written tone that a stack lacks may go on top of it. */
function shapesOf(palette) {
  const { third, harmony } = palette;
  const isSuspended = third === DEGREES[2] || third === DEGREES[4];
  const guides = guideTones(palette) ?? (isSuspended ? [third] : null);
  if (!guides) return [];
  const written = colourTones(palette).filter((tone) => harmony.tones.includes(tone));
  return stacksOf(palette).flatMap(({ shape, ...details }) => {
    const isMissing = (tone) => !shape.some((n) => n % 12 === aboveBass(palette, tone));
    const missing = written.filter(isMissing);
    if (guides.some(isMissing) || missing.length > 1) return [];
    const topped = missing.flatMap((tone) =>
      stackParts(shape, [aboveBass(palette, tone)], 1, details)
    );
    return [{ shape, ...details }, ...topped];
  });
}

function layout(notes) {
  const gaps = notes.slice(1).map((note, i) => note - notes[i]);
  return { form: `,${gaps},`.includes(`,${SO_WHAT},`) ? 'soWhat' : null };
}

export const QUARTAL = fixedFamily({
  shapesOf,
  register: { bass: [38, 57], top: [60, 79], idealTop: 69 },
  colour: 'rich',
  layout,
});
