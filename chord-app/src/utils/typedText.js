import { DURATION_BEATS, MAX_NAME_LENGTH } from '../constants/limits';

// A name's length counts characters, so an emoji is one and is never cut in half.

/** A typed name as it is stored, or null if it is empty or too long. */
export function readName(text) {
  const name = text.replace(/\s+/g, ' ').trim();
  return name && [...name].length <= MAX_NAME_LENGTH ? name : null;
}

/** The first of "Blues 2", "Blues 3"… that is not `taken`, counting from `first`. */
export function numberedName(stem, taken, first) {
  for (let number = first; ; number++) {
    const suffix = ` ${number}`;
    const name =
      [...stem]
        .slice(0, MAX_NAME_LENGTH - suffix.length)
        .join('')
        .trimEnd() + suffix;
    if (!taken.includes(name)) return name;
  }
}

/** Typed text, cut short enough to quote in a message. */
export function excerpt(text) {
  const characters = [...text.trim()];
  return characters.length > 40 ? `${characters.slice(0, 40).join('')}…` : characters.join('');
}

/** A typed length ('1.5', '1,5') in beats, or null unless a step can have it. */
export function readBeats(text) {
  const number = text.normalize('NFKC').trim().replace(',', '.');
  const beats = /^\d*\.?\d*$/.test(number) ? Number(number) : NaN;
  const { min, max, step } = DURATION_BEATS;
  return beats >= min && beats <= max && beats % step === 0 ? beats : null;
}
