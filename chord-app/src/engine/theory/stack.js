import { QUALITIES, QUALITY_TONES, SUSPENSIONS } from './chordSpec.js';
import { DEGREES, degrees, FIFTHS, SEVENTHS, TRUE_THIRDS } from './degrees.js';

// Suspended and thirdless chords that no quality stands for.
const VARIANTS = [
  ...['6', 'maj7'].flatMap((quality) => SUSPENSIONS.map((sus) => ({ quality, sus }))),
  ...['6', 'maj7', 'dim7'].map((quality) => ({ quality, omit: [3] })),
];

// The extension that each written form brings down an octave, and the degree that it becomes.
const LOWERED = { add2: degrees('9 2'), add4: degrees('11 4') };

const ALTERED_DOMINANT = degrees('3 #5 b7 b9 #9');

function qualityTones({ quality, sus, omit }) {
  const tones = QUALITY_TONES.get(quality);
  const asked = (variant) => (variant.sus ? variant.sus === sus : omit?.includes(3));
  const variant = VARIANTS.find((each) => each.quality === quality && asked(each));
  if (!variant) return tones;
  const others = tones.filter((tone) => !TRUE_THIRDS.includes(tone));
  return variant.sus ? [...others, DEGREES[sus]] : others;
}

/** All that a chord can be built on: the `fields` of each quality and variant, and its `tones`. */
export const BASES = [...QUALITIES.map((quality) => ({ quality })), ...VARIANTS].map((fields) => ({
  fields,
  tones: qualityTones(fields),
}));

function plainStack(chord) {
  const { extensions, alterations, omit } = chord;
  const named = [...extensions, ...alterations].map((id) => DEGREES[id]);
  const altersFifth = named.some((tone) => FIFTHS.includes(tone));
  const replaced = altersFifth ? FIFTHS : omit?.includes(5) ? [DEGREES[5]] : [];
  const base = qualityTones(chord).filter((tone) => !replaced.includes(tone));
  const impliesSeventh = extensions.includes(13) && !base.some((tone) => SEVENTHS.includes(tone));
  return [...new Set([...base, ...named, ...(impliesSeventh ? [DEGREES.b7] : [])])];
}

/** Those of a chord's written forms that its tones bear out: add2 needs a 9 and a third. */
export function formsOf(chord) {
  if (!chord.written) return [];
  const stack = plainStack(chord);
  const has = (tone) => stack.includes(tone);
  return chord.written.filter((form) =>
    form === 'alt' ? ALTERED_DOMINANT.every(has) : has(LOWERED[form][0]) && TRUE_THIRDS.some(has)
  );
}

/** Every degree of a chord, ascending, octave doublings included: sus2 with 9 is R 2 5 9. */
export function stackOf(chord) {
  const lowered = new Map(formsOf(chord).flatMap((form) => (LOWERED[form] ? [LOWERED[form]] : [])));
  return plainStack(chord)
    .map((tone) => lowered.get(tone) ?? tone)
    .sort((a, b) => a.semitones - b.semitones);
}

/** One tone for each pitch class of a stack, named by its lower degree. */
export const distinctTones = (stack) =>
  stack.filter((tone) => stack.find((other) => other.interval === tone.interval) === tone);

/** The 2 and 4 that a Harmony has beside its third. */
export const addedTones = ({ stack, third }) =>
  stack.filter((tone) => tone !== third && (tone === DEGREES[2] || tone === DEGREES[4]));
