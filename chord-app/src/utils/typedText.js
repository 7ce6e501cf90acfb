import { DURATION_BEATS, MAX_NAME_LENGTH } from '../constants/limits';

// A name's length counts characters, so an emoji is one and is never cut in half.

/** Whether text shows as nothing: spaces, zero-width characters, fillers and stray accents. */
export const looksBlank = (text) =>
  !/[^\s\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u.test(text);

/** A typed name as it is stored, or null if it is blank or too long. */
export function readName(text) {
  const name = text
    .replace(/[\u200b\u2060]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  return !looksBlank(name) && [...name].length <= MAX_NAME_LENGTH ? name : null;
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

/**
 * A free name for a copy. A closing number counts on only in a series: if it is 1, follows a name
 * that is taken, or follows `seriesStem`. So "Route 66" gives "Route 66 2", and that "Route 66 3".
 */
export function nameOfCopy(name, taken, seriesStem) {
  const [, stem, digits] = name.match(/^(.+) ([1-9]\d{0,3})$/) ?? [];
  const number = Number(digits);
  const before = [`${stem} ${number - 1}`, number === 2 && stem];
  const isInSeries =
    number === 1 || stem === seriesStem || before.some((each) => taken.includes(each));
  return isInSeries ? numberedName(stem, taken, number + 1) : numberedName(name, taken, 2);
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
