import { isBlackKey } from '../engine';

// Positions along a keyboard, in widths of a white key.

export const BLACK_KEY_SCALE = 0.6;
export const WHITE_KEY_COUNT = 36;

// For each pitch class, the centre of its key from the left edge of its octave.
const CENTRES = [0.5, 0.93, 1.5, 2.07, 2.5, 3.5, 3.9, 4.5, 5, 5.5, 6.1, 6.5];

const centreOf = (note) => Math.floor(note / 12) * 7 + CENTRES[note % 12];

/** A key's `left`, `width` and `centre` on a keyboard whose first key is the white `lowest`. */
export function keyBox(note, lowest) {
  const black = isBlackKey(note);
  const width = black ? BLACK_KEY_SCALE : 1;
  const centre = centreOf(note) - centreOf(lowest) + 0.5;
  return { black, width, centre, left: centre - width / 2 };
}

export const notesBetween = (low, high) =>
  Array.from({ length: high - low + 1 }, (_, index) => low + index);

/** The lowest and highest note of some Voicings. */
export const rangeOf = (voicings) => [
  Math.min(...voicings.map((voicing) => voicing.rangeLow)),
  Math.max(...voicings.map((voicing) => voicing.rangeHigh)),
];
