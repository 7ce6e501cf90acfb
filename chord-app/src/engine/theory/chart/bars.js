import { countsBeats, shareBar } from './beats.js';
import { ChartError } from './ChartError.js';
import { itemsOf } from './items.js';
import { holdsChords } from './sheet.js';

/**
 * The form of a song is a list of signs, each with its `type`:
 *
 *   bar      has a `bar`                   open, close   the ends of a repeat
 *   ending   for so many `passes`          times         repeats `count` times from the last `from`
 *   section  a label, with any `count`     break         a blank line
 *   stanza   repeats `count` times from the last section or break
 */

const SOUNDS = ['chord', 'rest', 'hold', 'again'];
const HOLD = { type: 'hold', text: '/' };

const sounds = (item) => SOUNDS.includes(item.type);
const isTimes = (item) => item.type === 'times';

/** The items of a line without bar lines, with those that it implies. */
function withBarLines(items, beatsPerBar) {
  const byBeat = countsBeats(items.filter(sounds), beatsPerBar);
  let beat = 0;
  return items.flatMap((item) => {
    if (!sounds(item)) return [item];
    if (!byBeat && item.type === 'hold') return [];
    return !byBeat || ++beat % beatsPerBar === 0 ? [item, { type: 'bar', text: '' }] : [item];
  });
}

/** What sounds between two bar lines, of which one is missing at a line's start or end. */
function soundsBetween(left, inside, right) {
  const sounding = inside.filter(sounds);
  // Marks before the first bar line are an indent.
  if (!left && right?.text && sounding.every((item) => item.type === 'hold')) return [];
  if (sounding.length > 0) return sounding;
  // An empty bar holds the last chord, but the gap in ":| |:" is no bar.
  const isGap = (left?.closes && !left.opens) || (right?.opens && !right.closes);
  return inside.length === 0 && left?.text && right?.text && !isGap ? [HOLD] : [];
}

/** Lays Lines out as the signs of a `form`, and lists the bars whose lengths are `guessed`. */
export function formOf(lines, beatsPerBar) {
  const form = [];
  const guessed = [];
  let lastBar = null;

  function addBar(items, line) {
    if (items.some((item) => item.type === 'again')) {
      const text = items.map((item) => item.text).join(' ');
      if (items.length > 1 || !lastBar) throw new ChartError('repeat', text);
    } else {
      const { bar, guess } = shareBar(items, beatsPerBar);
      if (guess) guessed.push({ line: line.number, text: guess });
      lastBar = bar;
    }
    form.push({ type: 'bar', bar: lastBar });
  }

  function addLine(line) {
    // "2x C G" says first what "C G x2" says last.
    const [first, ...others] = line.items;
    const ordered = first && isTimes(first) ? [...others, first] : line.items;
    const isBarred = ordered.some((item) => item.type === 'bar');
    form.push({ type: 'from' });
    let left = null;
    let inside = [];
    for (const item of [...(isBarred ? ordered : withBarLines(ordered, beatsPerBar)), null]) {
      if (item && item.type !== 'bar') {
        inside.push(item);
        continue;
      }
      const sounding = soundsBetween(left, inside, item);
      const firstSound = sounding.length > 0 ? inside.findIndex(sounds) : inside.length;
      const isSign = ({ type }) => ['ending', 'from', 'times'].includes(type);
      form.push(...inside.slice(0, Math.max(firstSound, 0)).filter(isSign));
      if (sounding.length > 0) addBar(sounding, line);
      form.push(...inside.slice(Math.max(firstSound, 0)).filter(isTimes));
      if (item?.closes) form.push({ type: 'close' });
      if (item?.opens) form.push({ type: 'open' });
      [left, inside] = [item, []];
    }
  }

  for (const line of lines) {
    if (line.kind === 'blank') form.push({ type: 'break' });
    if (line.label) {
      const count = itemsOf(line.label.replace(/[[\]():]/g, ' ')).find(isTimes)?.count;
      form.push({ type: 'section', count });
    }
    if (holdsChords(line)) addLine(line);
    else if (isLoneCount(line)) form.push({ type: 'stanza', count: line.items[0].count });
  }
  return { form, guessed };
}

const isLoneCount = ({ items }) => items.length === 1 && isTimes(items[0]);
