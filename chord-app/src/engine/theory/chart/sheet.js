import { plainText } from '../symbol/plainText.js';
import { inferNotation } from './inferNotation.js';
import { readLine } from './lines.js';
import { chordsOf, isCapitalised, isCommonChord, mayBeWord, readsIn } from './lyrics.js';

const LINE_BREAK = /\r\n|[\r\n\v\f\u0085\u2028\u2029]/;
const TAB_STARTS = /^\{(?:sot|start_of_(?:tab|abc|ly))\b/i;
const TAB_ENDS = /^\{(?:eot|end_of_(?:tab|abc|ly))\b/i;
// In letters these are far likelier sung than played: Go, Ah, Ama.
const SUNG = /^[a-h](?:o|h|ma|bb|dom)$/i;

export const holdsChords = (line) => line.kind === 'chords' || line.kind === 'inline';
const symbolsOf = (lines) => lines.flatMap((line) => chordsOf(line.items));

function readLines(text) {
  let inTab = false;
  return text.split(LINE_BREAK).map((raw, index) => {
    const plain = plainText(raw).trim();
    inTab = inTab ? !TAB_ENDS.test(plain) : TAB_STARTS.test(plain);
    const line = inTab && plain ? { kind: 'note', items: [] } : readLine(plain);
    return { ...line, number: index + 1, text: plain, raw };
  });
}

/** Sung lines start with their only capital, or repeat a word: "La la la", "Go Go". */
function isLaidOutAsChords({ items, text }) {
  const symbols = chordsOf(items);
  const isEven = new Set(symbols.map(isCapitalised)).size === 1;
  const repeats = symbols.length > 1 && new Set(symbols).size === 1 && !/\s\s|\t/.test(text);
  return isEven && (!repeats || isCommonChord(symbols[0]));
}

/** Which doubtful lines hold chords: those that are written as the rest of the sheet's are. */
function chordsAmong(doubtful, lines, preferred) {
  const sure = symbolsOf(lines.filter(holdsChords));
  const hasLyrics = lines.some((line) => line.lyric || (line.kind === 'text' && line.items.length));
  const usesLetters = !sure.every(readsIn('solfege'));
  const fits = (line, notation) =>
    chordsOf(line.items).every(readsIn(notation)) &&
    (notation === 'solfege' ? !usesLetters : !chordsOf(line.items).some((text) => SUNG.test(text)));

  const likely = doubtful.filter(
    (line) => isLaidOutAsChords(line) || (fits(line, 'german') && !hasLyrics && sure.length === 0)
  );
  if (sure.length === 0 && !hasLyrics && doubtful.length === 1) return likely;
  // One word proves nothing among lyrics, but "Do Sol" and "Es As" do.
  const telling = likely.filter(
    (line) =>
      (chordsOf(line.items).length > 1 || (!hasLyrics && sure.length === 0)) &&
      (fits(line, 'solfege') || fits(line, 'german'))
  );
  const known = [...sure, ...symbolsOf(telling)];
  const notation = inferNotation(known, preferred);
  const usesCapitals = isCapitalised(known[0] ?? 'A');
  const hasItsCase = (line) =>
    isCapitalised(chordsOf(line.items)[0]) === usesCapitals ||
    (notation !== 'solfege' && (notation === 'german' || !hasLyrics));
  return (notation === 'german' ? doubtful : likely).filter(
    (line) => fits(line, notation) && hasItsCase(line)
  );
}

/** Reads a text into numbered Lines, none of them doubtful, and gives the `notation` they are in. */
export function readSheet(text, preferred) {
  const lines = readLines(text);
  const isLetter = (line) => /^\[[A-F]\]$/.test(line.text);
  const hasInline = lines.some((line) => line.kind === 'inline' && !isLetter(line));
  const hasBare = lines.some((line) => line.kind === 'chords');
  const hasInlineLyrics = lines.some((line) => line.lyric);

  for (const line of lines) {
    // Where the chords are bare, a lone [A] names a section. Where they are not, a lone A is sung.
    if (isLetter(line) && hasBare && !hasInline) {
      Object.assign(line, { kind: 'text', label: line.text, items: [] });
    } else if (hasInlineLyrics && line.kind === 'chords' && !line.label && mayBeWord(line.text)) {
      line.kind = 'text';
    }
  }
  const doubtful = lines.filter((line) => line.kind === 'doubtful');
  const accepted = new Set(chordsAmong(doubtful, lines, preferred));
  for (const line of doubtful) line.kind = accepted.has(line) ? 'chords' : 'text';
  return { lines, notation: inferNotation(symbolsOf(lines.filter(holdsChords)), preferred) };
}
