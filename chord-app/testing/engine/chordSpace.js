import { blockedTones, DEFAULT_CHORD, inversionCount, QUALITIES } from '../../src/engine/index.js';

const product = (...lists) =>
  lists.reduce((sets, list) => sets.flatMap((set) => list.map((one) => [...set, ...one])), [[]]);

const TONE_CHOICES = product(
  [[], ['b5'], ['#5']],
  [[], [9], ['b9'], ['#9'], ['b9', '#9']],
  [[], [11], ['#11']],
  [[], [13], ['b13']]
);

/** Every quality with every legal set of extensions and alterations, on C in root position. */
export const CHORD_TYPES = QUALITIES.flatMap((quality) =>
  TONE_CHOICES.map((tones) => ({
    ...DEFAULT_CHORD,
    quality,
    extensions: tones.filter(Number.isInteger),
    alterations: tones.filter((tone) => !Number.isInteger(tone)),
  }))
).filter((chord) => !blockedTones(chord).some((tone) => chord.alterations.includes(tone)));

/** A chord in each inversion, and over each of the twelve slash basses. */
export const positionsOf = (chord) => [
  ...Array.from({ length: inversionCount(chord) }, (_, inversion) => ({ ...chord, inversion })),
  ...Array.from({ length: 12 }, (_, bass) => ({ ...chord, bass })),
];
