import { readStrictly } from '../symbol/readSymbol.js';

// Many symbols are words too: A, Am, Em, Go, Ah, La, Sol, Es. These tests tell the two apart.

const ONLY_LETTERS = /^[a-záéó]+$/i;
const ENGLISH_WORD = /^(?:[ae](?:m|h|ma|mi|min|bb|dom)?|[a-g]o)$/i;
const GERMAN_NON_WORD = /^(?:h|[cfg]is.*)$/i;
const CHORD_LIKE =
  /^\(?(?:[A-H]|[a-h][#b]?m?\d).*(?:\d|#|\/[A-H]|sus|maj|dim|aug)|^[a-h][#b]?m?\d|^[A-Z]#?m?(?:aj)?\d$/;

export const readsIn = (notation) => (text) => Boolean(readStrictly(text, notation).chord);

/** Whether a readable symbol could as well be sung. */
export function mayBeWord(text) {
  if (!ONLY_LETTERS.test(text)) return false;
  return readsIn('english')(text) ? ENGLISH_WORD.test(text) : !GERMAN_NON_WORD.test(text);
}

/** The four words that are common chords too, in either case. */
export const isCommonChord = (text) => /^[ae]m?$/i.test(text);
export const isCapitalised = (text) => /^[A-Z]/.test(text);

/** Whether a word that cannot be read was probably meant as a chord: Gx7, Cm7#13. */
export const isChordLike = (text) => text.length <= 30 && CHORD_LIKE.test(text);

const textsOf = (items, type) =>
  items.filter((item) => item.type === type).map((item) => item.text);
export const chordsOf = (items) => textsOf(items, 'chord');

/**
 * What a line with no chords in brackets is: 'chords', 'text', or 'doubtful' if its every word
 * may be either. Chords must outnumber the words among them.
 */
export function judge(items) {
  const chords = chordsOf(items);
  const words = textsOf(items, 'word');
  const bars = textsOf(items, 'bar').length;
  const others = words.filter((word) => !isChordLike(word)).length;
  const sure = chords.filter((text) => !mayBeWord(text)).length + textsOf(items, 'rest').length;
  const common = chords.filter((text) => isCommonChord(text) && isCapitalised(text)).length;

  if (others > 0) {
    const isTelling = sure > 0 || common > 2 || (common > 0 && bars > 1);
    return isTelling && sure + common + bars + words.length - others > others ? 'chords' : 'text';
  }
  if (bars > 0 || sure > 0) return 'chords';
  if (chords.length > 0) return common === chords.length ? 'chords' : 'doubtful';
  return textsOf(items, 'again').length > 0 ? 'chords' : 'text';
}

/** A line of chords, with the symbols that are sung there turned into words: "G la la la". */
export function withoutSungWords(items) {
  const hasWords = textsOf(items, 'word').some((word) => !isChordLike(word));
  const hasLetters = !chordsOf(items).every(readsIn('solfege'));
  const hasCapitals = chordsOf(items).some(isCapitalised);
  const isSung = (text) =>
    mayBeWord(text) &&
    !isCommonChord(text) &&
    !isCapitalised(text) &&
    (hasWords || (hasLetters && hasCapitals && readsIn('solfege')(text)));
  return items.map((item) =>
    item.type === 'chord' && isSung(item.text) ? { ...item, type: 'word' } : item
  );
}
