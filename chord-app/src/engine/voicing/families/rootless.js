import { DEGREES, mostImportant, pitchClass } from '../../theory/degrees.js';
import { isSpareNinth } from '../colour/palette.js';
import { WEIGHTS } from '../costs.js';
import { FINGERS } from '../hands.js';
import { fixedFamily } from './fixedShapes.js';
import {
  closeFrom,
  colourTones,
  guideTones,
  overBassOnly,
  rotations,
  stackParts,
} from './parts.js';

const VOICES = 4;
const FEWEST_VOICES = 3;

/** The guide tones and the colour, with the root if it is not the bass. */
function neededVoices(palette, guides) {
  const { harmony } = palette;
  const colours = colourTones(palette).filter((tone) => !isSpareNinth(harmony, tone));
  const named = overBassOnly(palette, [DEGREES.R, ...guides, ...colours]);
  const written = named.filter((tone) => guides.includes(tone) || harmony.tones.includes(tone));
  // A root among the voices stands where the ninth would.
  const isCrowded = (tone) => tone === DEGREES[9] && named.includes(DEGREES.R);
  const added = named.filter((tone) => !written.includes(tone) && !isCrowded(tone));
  const room = Math.max(0, VOICES - written.length);
  return [...mostImportant(written, FINGERS), ...added.slice(0, room)];
}

/** The sets of voices: as the chord asks, and with an optional tension for the last of them. */
function voiceSets(palette, guides) {
  const { fifth, optional, added } = palette;
  const voices = neededVoices(palette, guides);
  const fill = (tone, count) =>
    tone && voices.length < count && !voices.includes(tone) && voices.push(tone);
  fill(fifth, VOICES);
  // Where the key allows no ninth, the root takes its voice.
  fill(DEGREES.R, optional.length > 0 ? VOICES : FEWEST_VOICES);
  const last = voices[voices.length - 1];
  const isSpare =
    last === DEGREES.R ? palette.bass === last : last === DEGREES[5] || added.includes(last);
  return [voices, ...(isSpare ? optional : []).map((tone) => [...voices.slice(0, -1), tone])];
}

/** A triad stands as it is, but a ninth or an octave takes the place of a third in the bass. */
function triadShapes(palette) {
  const { harmony, bass, third, tones } = palette;
  const voices = bass === third ? overBassOnly(palette, tones) : harmony.tones;
  return rotations(palette, voices).flatMap((part) =>
    stackParts([0], part.length < FEWEST_VOICES ? [...part, part[0] + 12] : part, 3)
  );
}

/** Form A has the third at the bottom, and form B the seventh. */
function shapesOf(palette) {
  const guides = guideTones(palette);
  if (!guides) return triadShapes(palette);
  const hasForms = !guides.includes(palette.bass);
  return voiceSets(palette, guides).flatMap((voices) =>
    voices.flatMap((lowest) => {
      const forMelody = hasForms && !guides.includes(lowest);
      const penalty =
        (voices.some((tone) => palette.optional.includes(tone)) ? WEIGHTS.optionalTension : 0) +
        (forMelody ? WEIGHTS.unusualForm : 0);
      return stackParts([0], closeFrom(palette, lowest, voices), 3, { penalty, forMelody });
    })
  );
}

function layout(notes, { chord, palette, hasBass, topNote }) {
  const lowest = pitchClass(notes[hasBass ? 1 : 0] - chord.root);
  const form = 'AB'[guideTones(palette)?.findIndex((tone) => tone.interval === lowest)];
  const melodyCount = notes[notes.length - 1] === topNote ? 1 : 0;
  return { form, split: hasBass ? 1 : notes.length - melodyCount };
}

export const ROOTLESS = fixedFamily({
  shapesOf,
  register: { bass: [36, 50], chordFrom: 50, top: [58, 74], idealTop: 65 },
  alone: { bass: [36, 50], chordFrom: 48, top: [57, 69], idealTop: 64 },
  colour: 'rich',
  layout,
});
