import { tokensOf } from '../symbol/tokens.js';
import { isChord, itemsOfWord, signsIn } from './words.js';

/**
 * One thing on a line of a chart. Each has its `type` and `text`.
 *
 *   chord   a symbol that some notation reads    rest    N.C.
 *   bar     a bar line, which `opens` or `closes` a repeat
 *   hold    a beat's dot, slash or dash          again   %
 *   times   x2, with its `count`                 from    where the group that it repeats starts
 *   ending  1. or 2., for so many `passes`
 *   word    anything else                        aside   a remark in brackets, or a stray sign
 *
 * @typedef {{ type: string, text: string }} Item
 */

const BAR_LINE = /:*\|+:*/;
// Spaces and commas inside brackets belong to the word.
const WORD = /(?:\([^()|]{0,40}\)|(?!:+\|)[^\s,;、|>→])+/;
const PIECE = new RegExp(`${BAR_LINE.source}|${WORD.source}|[,;、>→]`, 'g');

const SEPARATOR = /^[,;、>→]$/;
const SPACED_TIMES = /(^|\s)(?:[x×] (\d\d?)|(\d\d?) (?:[x×]|times))(?=[\s|]|$)/gi;
const ENDING = /^\(?[1-4](?:\.?[,+&-]\s?[1-4])*\.?\)?$/;
const ENDING_AND_CHORD = /^([1-4]\.)([A-H].*)$/;

/** Whether a word goes on the symbol before it: "C maj 7" and "G7 b9", but not "C G 2" or "e b9". */
function continues(symbol, word) {
  if (/^\(?[1-5]\)?$/.test(word)) return /(?:sus|add|no|omit)$/i.test(symbol);
  if (/^\d+$/.test(word)) return /[a-z]{3}$|\s/i.test(symbol);
  if (/^(?:b(?:5|9|13)|dom.*)$/.test(word)) return /^[A-G](?!o|a)/.test(symbol);
  if (SEPARATOR.test(word) || isChord(word) || signsIn(word)) return false;
  // It must mean something by itself, or the lyric "Am I" would be Ami.
  return word === 'on' || (word !== 'o' && tokensOf(word)[0]?.id !== '?');
}

/** How many of the words from `index` on make one symbol. */
function symbolLength(words, index) {
  let symbol = words[index];
  let length = 1;
  if (!isChord(symbol)) return length;
  for (let next = index + 1; next < words.length && next <= index + length + 1; next++) {
    const isBass = symbol.endsWith(' on');
    if (!isBass && !continues(symbol, words[next])) break;
    symbol += ` ${words[next]}`;
    // "C b9" is neither C and B9 nor surely one chord, so it is refused as one.
    if (isChord(symbol) || /^[A-G] b\d+$/.test(symbol)) length = next - index + 1;
  }
  return length;
}

/** Splits a stretch of a line into Items. */
export function itemsOf(line) {
  const words =
    line
      .replace(SPACED_TIMES, '$1x$2$3')
      .replace(/->/g, '>')
      .match(PIECE)
      ?.flatMap((word) => ENDING_AND_CHORD.exec(word)?.slice(1) ?? [word]) ?? [];
  const isBarred = line.includes('|');
  const items = [];
  let groupStart = null;
  for (let index = 0; index < words.length;) {
    const length = symbolLength(words, index);
    const text = words.slice(index, (index += length)).join(' ');
    const startsBar = items.length === 0 || ['bar', 'ending'].includes(items.at(-1).type);
    if (SEPARATOR.test(text)) continue;
    if (/^:*\|/.test(text)) {
      items.push({ type: 'bar', text, closes: text[0] === ':', opens: text.endsWith(':') });
    } else if (isBarred && startsBar && ENDING.test(text)) {
      items.push({ type: 'ending', text, passes: passesOf(text) });
    } else {
      const found = itemsOfWord(text, itemsOf);
      if (text[0] === '(' && found[0].type === 'chord') groupStart = items.length;
      else if (found[0].type !== 'times') groupStart = null;
      items.push(...found);
      if (groupStart !== null && items.at(-1).type === 'times') {
        items.splice(groupStart, 0, { type: 'from', text: '' });
        groupStart = null;
      }
    }
  }
  return items;
}

function passesOf(text) {
  const numbers = text.match(/\d/g).map(Number);
  return text.includes('-') ? Math.max(1, numbers.at(-1) - numbers[0] + 1) : numbers.length;
}
