import { notationOf } from '../symbol/readSymbol.js';

const REST = /^(?:n[./]?c\.?|tacet)$/i;
const HOLDS = /^[./\\-]+$/;
const TIMES = /^(?:[x×]\s?([1-9]\d?)|([1-9]\d?)\s?(?:[x×]|times))$/i;
const STRAY_SIGNS = /^[*!?~'"=_:()[\]↓↑]+$/;

// Where one word holds several things. The first comes before reading it whole, for E-B5.
const DASH_BEFORE_ROOT = /(-+)(?=[A-H])/;
const JOINTS = new RegExp(
  `(${[
    '-+(?=[a-zA-Z]|$)', // c-g-am, C---
    '\\.+', // C..G
    '/{2,}|/$', // C///
    "[*!~'↓↑]{1,8}$", // C*
    '\\([A-Hx×][^()]*\\)', // G(A7), G(x2)
  ].join('|')})`
);
// One dot after a word ends an abbreviation, as in Cdim., and any other dot at the end is a beat.
const ENDS_IN_BEATS = /\.\.$|(?:^|[^a-z])[a-z]{1,2}\.$|\d\.$/i;

export const isChord = (text) => notationOf(text, 'english') !== undefined;

/** Whether there are items, and no word among them. */
export const isMusic = (items) => items.length > 0 && !items.some((item) => item.type === 'word');

/** The Items of a word that is only a sign of the chart, or null. */
export function signsIn(text) {
  const times = TIMES.exec(text);
  if (times) return [{ type: 'times', text, count: Number(times[1] ?? times[2]) }];
  if (text === '%' || text === './.') return [{ type: 'again', text }];
  if (HOLDS.test(text)) return [...text].map((mark) => ({ type: 'hold', text: mark }));
  if (REST.test(text)) return [{ type: 'rest', text }];
  return STRAY_SIGNS.test(text) ? [{ type: 'aside', text }] : null;
}

function whole(text, readInside) {
  const inside = /^\(([^()]*)\)$/.exec(text)?.[1];
  if (inside === undefined)
    return signsIn(text) ?? [{ type: isChord(text) ? 'chord' : 'word', text }];
  const items = readInside(inside);
  return isMusic(items) ? items : [{ type: 'aside', text }];
}

/** The Items of a word's parts, if there are several and all of them are music. */
function split(text, joints, readInside) {
  const parts = text.split(joints).filter(Boolean);
  if (parts.length < 2) return null;
  // One dash between two chords only separates them.
  const isSeparator = (part, index) => part === '-' && index > 0 && index < parts.length - 1;
  const items = parts.flatMap((part, i) => (isSeparator(part, i) ? [] : whole(part, readInside)));
  return isMusic(items) ? items : null;
}

/** The Items of one word. `readInside` gives those of the text between its brackets. */
export function itemsOfWord(text, readInside) {
  const items = whole(text, readInside);
  const { type } = items[0];
  if (items.length > 1 || (type !== 'word' && type !== 'chord')) return items;
  const maySplit = type === 'word' || ENDS_IN_BEATS.test(text);
  return (
    split(text, DASH_BEFORE_ROOT, readInside) ??
    (maySplit ? split(text, JOINTS, readInside) : null) ??
    items
  );
}
