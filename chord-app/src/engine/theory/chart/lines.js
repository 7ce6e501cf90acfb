import { isNote, isSectionName, labelAtStart } from './headings.js';
import { itemsOf } from './items.js';
import { chordsOf, isChordLike, judge, mayBeWord, withoutSungWords } from './lyrics.js';
import { isMusic } from './words.js';

/**
 * A line of a sheet.
 * @typedef {object} Line
 * @property {'blank'|'note'|'text'|'doubtful'|'chords'|'inline'} kind A note is a directive, a
 *   heading or tablature. An inline line has its chords in square brackets.
 * @property {Item[]} items
 * @property {number} number
 * @property {string} raw As it was typed; `text` is its plain form.
 * @property {string} [label] The name of the section that it starts.
 * @property {string} [lyric] What an inline line says around its chords.
 */

const BRACKETS = /\[([^[\]]{0,80})\]/;

/** Takes out what websites and other ways of writing bar lines put into a line. */
function tidy(line) {
  const bars = line
    // A longer rule says no more, and would be searched from each of its signs.
    .replace(/([^\w\s])\1{32,}/g, (rule) => rule.slice(0, 32))
    .replace(/\[\/?(?:ch|tab)\]/g, '')
    .replace(/\[(b(?:5|9|13))\]/g, '($1)')
    .replace(/𝄆/gu, '|:')
    .replace(/𝄇/gu, ':|')
    .replace(/[¦│‖║]/g, '|')
    .replace(/\[\|\]?|\|\]/g, '|');
  // The bracket of a first or second ending.
  return bars.includes('|') ? bars.replace(/\[([1-4][.,\d]*)(?:\]|(?=[\sA-H]))/g, ' $1 ') : bars;
}

/** The Items between square brackets, or null if they hold a remark. */
function bracketed(text) {
  const items = isSectionName(text) ? [] : itemsOf(text);
  const isCount = items.length === 1 && items[0].type === 'times';
  if (isMusic(items) && (isCount || items.some((item) => item.type !== 'aside'))) return items;
  return items.length === 1 && isChordLike(text) ? items : null;
}

function splitLabel(line) {
  const first = BRACKETS.exec(line);
  const rest = first?.index === 0 ? line.slice(first[0].length) : null;
  // "[A] | C | G |" names a section too.
  const isLetter = rest && /^[A-F]$/.test(first[1]) && !rest.includes('[') && isBareChords(rest);
  if (rest !== null && (isLetter || !bracketed(first[1]))) return [first[0], rest];
  const label = labelAtStart(line);
  return [label, line.slice(label.length)];
}

function isBareChords(text) {
  const items = itemsOf(text);
  return isMusic(items) && chordsOf(items).some((symbol) => !mayBeWord(symbol));
}

/** `parts` has the text around the brackets at its even places. */
function inlineLine(parts) {
  const around = parts.map((part, index) => (index % 2 ? '' : part));
  const isSung = around.some((part) => /[^\s\d|:.,%/\\()x×-]/i.test(part));
  const items = parts.flatMap((part, index) => {
    if (index % 2) return bracketed(part) ?? [{ type: 'aside', text: `[${part}]` }];
    const isLast = index === parts.length - 1;
    const counts = ({ type }) => !isSung || type === 'bar' || (type === 'times' && isLast);
    return itemsOf(part).filter(counts);
  });
  return { kind: 'inline', items, lyric: isSung ? around.join('') : '' };
}

function labelledLine(label, rest) {
  const parts = rest.split(BRACKETS);
  const holdsChord = (part, index) =>
    index % 2 && bracketed(part)?.some(({ type }) => ['chord', 'rest', 'word'].includes(type));
  if (parts.some(holdsChord)) return { ...inlineLine(parts), label };

  const items = itemsOf(rest.replace(/\[/g, '(').replace(/]/g, ')'));
  const kind = judge(items);
  return { kind, label, items: kind === 'chords' ? withoutSungWords(items) : items };
}

/** Reads one Line by itself. Whether a doubtful one holds chords is for the whole sheet to say. */
export function readLine(text) {
  const line = tidy(text).trim();
  if (line === '') return { kind: 'blank', items: [] };
  const hasInlineLyric = /\][a-z]/i.test(line);
  if (!hasInlineLyric && isNote(line)) return { kind: 'note', items: [] };

  const [label, rest] = splitLabel(line);
  const read = labelledLine(label, rest);
  // "Break my heart" and "She said: no" start no section.
  const isSung = read.lyric ? !label.endsWith(':') : read.kind === 'text' && !isMusic(read.items);
  const isLyric = isSung && /^[^[]/.test(label) && rest.trim() !== '';
  return isLyric ? labelledLine('', line) : read;
}
