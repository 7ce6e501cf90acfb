import { withSigns } from '../degrees.js';
import { notationIn, NOTATIONS } from './notations.js';
import { plainText } from './plainText.js';
import { notationOf, readStrictly } from './readSymbol.js';

/**
 * Why a symbol is refused.
 * @typedef {object} SymbolProblem
 * @property {'root'|'part'|'conflict'|'twoChords'|'ambiguous'|'tones'|'tooLong'} reason
 * @property {string[]} parts The part that failed, or the two that conflict, or the two chords.
 */

const BETWEEN_CHORDS = /[\s,;|-]+|(?=[A-H])/g;

/** The first two chords of a text such as 'Dm7 G7', 'C-G' or 'AmF'. */
function twoChordsIn(text, notation) {
  for (const { 0: gap, index } of text.matchAll(BETWEEN_CHORDS)) {
    const first = text.slice(0, index);
    const after = text.slice(index + gap.length);
    const second = [after, after.split(/[\s,;|-]/)[0]].find((each) => notationOf(each, notation));
    // In 'C9 b9' the second is a tone.
    const isChord = second && !/^b\d/.test(second);
    if (isChord && notationOf(first, notation)) return [first, second];
  }
  return null;
}

/** How little of the symbol a reading left unread. */
const progress = ({ reason, parts }) =>
  reason === 'root' ? -Infinity : reason === 'part' ? -parts[0].length : 0;

/** The SymbolProblem for which `parseChord` refuses a text, or null if it reads it. */
export function symbolProblem(text, options) {
  const notation = notationIn(options);
  if (typeof text !== 'string') return { reason: 'root', parts: [] };
  if (notationOf(text, notation)) return null;
  const { reason, parts } = [notation, ...NOTATIONS]
    .map((each) => readStrictly(text, each).problem)
    .reduce((best, problem) => (progress(problem) > progress(best) ? problem : best));
  const chords = reason === 'part' && twoChordsIn(plainText(text).trim(), notation);
  if (chords) return { reason: 'twoChords', parts: chords };
  return { reason, parts: reason === 'conflict' ? parts.map(withSigns) : parts.slice() };
}
