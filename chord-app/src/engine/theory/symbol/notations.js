import { LETTER_PITCHES, LETTERS, pitchClass } from '../degrees.js';

/** The ways that countries write chords. The first is the default. */
export const NOTATIONS = ['english', 'german', 'solfege', 'brazilian'];

export function notationIn(options) {
  const notation = options?.notation ?? NOTATIONS[0];
  if (NOTATIONS.includes(notation)) return notation;
  throw new RangeError(`Invalid option: notation must be one of ${NOTATIONS.join(', ')}`);
}

// Note names in lower case, each with its letter and its sharps, which are negative for flats.
const name = (text, letter, sharps = 0) => [text, { letter, sharps }];

const LETTER_NAMES = LETTERS.map((letter) => name(letter.toLowerCase(), letter));
const SOLFEGE_NAMES = ['do dó', 're ré', 'mi', 'fa fá', 'sol', 'la lá', 'si'].flatMap((texts, i) =>
  texts.split(' ').map((text) => name(text, LETTERS[i]))
);
const GERMAN_NAMES = [
  ...[...'cdefgah'].flatMap((text, i) => [
    name(text, LETTERS[i]),
    name(`${text}is`, LETTERS[i], 1),
    name(`${text}es`, LETTERS[i], -1),
  ]),
  name('es', 'E', -1),
  name('as', 'A', -1),
  name('b', 'B', -1),
  name('bes', 'B', -1),
];

const NAMES = {
  english: new Map(LETTER_NAMES),
  german: new Map(GERMAN_NAMES),
  solfege: new Map(SOLFEGE_NAMES),
  brazilian: new Map(LETTER_NAMES),
};
const LONGEST_NAME = 3;

// The first sign belongs to the note (B♭9). One that is second, or stands apart, belongs to the
// note only if it cannot alter the number after it (B♭♭7, but B♭♭9). A capital B must touch.
const LOOSE_SIGN = '[#b](?![\\s.()]*(?:5|9|1[\\s.()]*[13]))';
const SIGNS = new RegExp(
  `^([#bB]|[\\s.-]*(?:[Ss]harp|[Ff]lat)|[\\s.]+${LOOSE_SIGN})([\\s.]*${LOOSE_SIGN})?`
);

const sharpsOf = (sign) => (!sign ? 0 : /#|sharp/i.test(sign) ? 1 : -1);

/**
 * Each note that a text may start with, longest name first: its `letter`, `sharps` and `pitch`,
 * whether it `hasSign`, and the `rest` of the text. In German, 'Esus' starts with E♭ or with E.
 */
export function notesAtStart(text, notation) {
  const notes = [];
  for (let length = Math.min(LONGEST_NAME, text.length); length > 0; length--) {
    const named = NAMES[notation].get(text.slice(0, length).toLowerCase());
    if (!named) continue;
    // Fis takes no further sign. The German B does, and Bb is B♭ there too.
    const takesSigns = length === 1 || named.sharps === 0;
    const [signs, first, second] = (takesSigns && SIGNS.exec(text.slice(length))) || [''];
    const sharps = signs ? sharpsOf(first) + sharpsOf(second) : named.sharps;
    notes.push({
      letter: named.letter,
      sharps,
      pitch: pitchClass(LETTER_PITCHES[LETTERS.indexOf(named.letter)] + sharps),
      hasSign: signs !== '',
      rest: text.slice(length + signs.length),
    });
  }
  return notes;
}
