import { symbolProblem } from '../symbol/symbolProblem.js';
import { isChordLike, mayBeWord } from './lyrics.js';
import { holdsChords } from './sheet.js';

/** What of a Line gave no step. Endings mean nothing where no repeat closes. */
function skippedText(line, hasRepeats) {
  if (!holdsChords(line)) return line.text && line.raw.trim();
  const isLeft = ({ type }) =>
    type === 'word' || type === 'aside' || (type === 'ending' && !hasRepeats);
  const words = line.items.filter(isLeft).map((item) => item.text);
  return [line.label, line.lyric, ...words].join(' ').replace(/\s+/g, ' ').trim();
}

/** Among chords every word may have been meant as one. Among words, only what looks like one. */
function unreadWords(line) {
  const isUnread = ({ type, text }) =>
    type === 'word'
      ? isChordLike(text) || (holdsChords(line) && /^[A-H]/.test(text))
      : type === 'chord' && !holdsChords(line) && !mayBeWord(text);
  return line.items.filter(isUnread).map((item) => item.text);
}

/** All that the Lines hold besides their music, as `skipped`, and the `unread` chords within it. */
export function leftoversOf(lines, notation) {
  const hasRepeats = lines.some((line) => line.items.some((item) => item.closes));
  return {
    skipped: lines
      .map((line) => ({ line: line.number, text: skippedText(line, hasRepeats) }))
      .filter(({ text }) => text !== ''),
    unread: lines.flatMap((line) =>
      unreadWords(line).map((text) => ({
        line: line.number,
        text,
        cause: symbolProblem(text, { notation }),
      }))
    ),
  };
}
