import { DEGREES, pitchClass } from '../../theory/degrees.js';
import { isSpareNinth } from '../colour/palette.js';
import { WEIGHTS } from '../costs.js';
import { fixedFamily } from './fixedShapes.js';
import { colourTones, guideTones, overBassOnly, rotations, stackParts } from './parts.js';

const TRIADS = { maj: [0, 4, 7], min: [0, 3, 7], aug: [0, 4, 8] };
const MOST_UNDER_TRIAD = 3;

/** Each triad that the chord's tones and tensions can make, as `{ quality, tones }`. */
function triadsOf({ tones, optional, strong }) {
  const pool = [...tones, ...optional, ...strong];
  const toneAt = (interval) => pool.find((tone) => tone.interval === pitchClass(interval));
  // A triad on the chord's own root is no upper structure: over C7, Cm only sounds wrong.
  const roots = pool.filter((tone) => tone !== DEGREES.R);
  return roots
    .flatMap((root) =>
      Object.entries(TRIADS).map(([quality, intervals]) => ({
        quality,
        tones: intervals.map((interval) => toneAt(root.interval + interval)),
      }))
    )
    .filter(
      ({ quality, tones }) =>
        tones.every(Boolean) && !(quality === 'aug' && tones.includes(DEGREES.R))
    );
}

/** What the left hand holds over the bass: the guide tones, and written ones that the triad lacks. */
function tonesUnder(palette, triad) {
  const { harmony, alterations } = palette;
  const guides = guideTones(palette);
  const isAsked = (tone) => alterations.includes(tone) || harmony.tones.includes(tone);
  const asked = [DEGREES.R, ...colourTones(palette).filter(isAsked)];
  const left = overBassOnly(palette, asked).filter(
    (tone) => !triad.includes(tone) && !isSpareNinth(harmony, tone)
  );
  // A guide tone that the triad covers makes room for them.
  const kept = left.length > 0 ? guides.filter((tone) => !triad.includes(tone)) : guides;
  return { under: [...overBassOnly(palette, kept), ...left], leftOver: left.length };
}

/** An added tension and its own alteration never sound together. */
const isAtOdds = (tones) =>
  tones.some((tone) =>
    tones.some((other) => other.semitones - tone.semitones === 1 && other.letters === tone.letters)
  );

function shapesOf(palette) {
  if (!palette.seventh || !palette.third) return [];
  const colours = [...colourTones(palette), ...palette.optional, ...palette.strong];
  return triadsOf(palette).flatMap(({ quality, tones }) => {
    const { under, leftOver } = tonesUnder(palette, tones);
    const fits = tones.some((tone) => colours.includes(tone)) && under.length <= MOST_UNDER_TRIAD;
    if (!fits || isAtOdds([...tones, ...under])) return [];
    const penalty =
      (quality === 'maj' ? 0 : WEIGHTS.notMajorTriad) +
      WEIGHTS.strongTension * tones.filter((tone) => palette.strong.includes(tone)).length +
      WEIGHTS.toneUnderTriad * leftOver;
    return rotations(palette, under).flatMap((left) =>
      rotations(palette, tones).flatMap((triad) => stackParts([0, ...left], triad, 1, { penalty }))
    );
  });
}

/** The triad that three notes make, as `{ root, quality }`. */
function triadOf(notes) {
  for (const [quality, intervals] of Object.entries(TRIADS)) {
    const isRoot = (root) => intervals.every((i) => notes.some((n) => pitchClass(n - root) === i));
    const root = notes.find(isRoot);
    if (root) return { root: root % 12, quality };
  }
  return null;
}

/** The triad is on top, or just under the melody. */
function layout(notes, { topNote }) {
  const splits = notes[notes.length - 1] === topNote ? [3, 4] : [3];
  const layouts = splits.map((count) => {
    const split = Math.max(0, notes.length - count);
    return { split, triad: triadOf(notes.slice(split, split + 3)) };
  });
  return layouts.find(({ triad }) => triad) ?? {};
}

export const UPPER_STRUCTURE = fixedFamily({
  shapesOf,
  register: { bass: [41, 59], top: [62, 86], idealTop: 71 },
  colour: 'rich',
  layout,
});
