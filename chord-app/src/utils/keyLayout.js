import { HIGHEST_NOTE, isBlackKey, LOWEST_NOTE } from '../engine';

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

export const KEYBOARD_NOTES = notesBetween(LOWEST_NOTE, HIGHEST_NOTE);

/** The note under a point of the 61 keys, or null. `y` is a share of a white key's height. */
export function noteAt(x, y) {
  const isUnder = (note) => {
    const { black, left, width } = keyBox(note, LOWEST_NOTE);
    return x >= left && x < left + width && y >= 0 && y <= (black ? BLACK_KEY_SCALE : 1);
  };
  const under = KEYBOARD_NOTES.filter(isUnder);
  return under.find(isBlackKey) ?? under[0] ?? null;
}

/** The left and right edges of the keys from `low` to `high`. */
export function edgesOf([low, high], lowest = LOWEST_NOTE) {
  const last = keyBox(high, lowest);
  return [keyBox(low, lowest).left, last.left + last.width];
}

const MIDDLE_C = 60;

/** The lowest and highest note of some Voicings. Rests are null, and alone give middle C. */
export function rangeOf(voicings) {
  const notes = voicings.flatMap((voicing) => voicing?.notes ?? []);
  return notes.length > 0 ? [Math.min(...notes), Math.max(...notes)] : [MIDDLE_C, MIDDLE_C];
}

/** `[hand, [low, high]]` for each of a Voicing's hands that plays. */
export const handRanges = (hands = {}) =>
  Object.entries(hands)
    .filter(([, notes]) => notes.length > 0)
    .map(([hand, notes]) => [hand, [notes[0], notes.at(-1)]]);

// Few widths, so that the keys keep their size from one chord to the next.
const KEY_WIDTHS = [28, 22, 18, 14];

/** The widest keys with which a range fits a view. A tablet gets all 61. */
export function keyWidthFor(range, viewWidth) {
  const whole = viewWidth / WHITE_KEY_COUNT;
  if (whole >= KEY_WIDTHS[2]) return whole;
  const [left, right] = edgesOf(range);
  const fitting = KEY_WIDTHS.find((width) => (right - left) * width <= viewWidth);
  return Math.max(fitting ?? KEY_WIDTHS.at(-1), whole);
}

/** Where to scroll for the first of `ranges` that fits. If that is in view, `scrollX` will do. */
export function scrollToShow(ranges, { keyWidth, viewWidth, scrollX }) {
  const spans = ranges.map((range) => edgesOf(range).map((edge) => edge * keyWidth));
  const [left, right] = spans.find(([from, to]) => to - from <= viewWidth) ?? spans.at(-1);
  const room = Math.min(left - scrollX, scrollX + viewWidth - right);
  if (scrollX !== null && room >= keyWidth / 2) return scrollX;
  const furthest = keyWidth * WHITE_KEY_COUNT - viewWidth;
  return Math.max(0, Math.min(furthest, Math.round((left + right - viewWidth) / 2)));
}
