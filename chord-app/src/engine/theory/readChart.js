import { parseChord, plainText } from './readSymbol.js';

export const MAX_CHART_LENGTH = 10000;

const BAR_LINE = /[|¦│\r\n\u2028]/;
// Spaces and commas inside parentheses belong to the symbol.
const WORD = /(?:\([^()]{0,40}\)|[^\s,;、])+/g;
const DASH = /^[-–—−]+$/;
// In "C7 b9" the b is a flat; in "c7 b9" it may be a lower-case root.
const SPACED_FLAT = /^[A-G].* b(?:5|9|13)$/;

class ChartError extends Error {
  constructor(reason, text) {
    super(reason);
    this.problem = { reason, text };
  }
}

/** Splits text into symbols, keeping "C maj7" together and "C - 7" apart. */
function symbolsIn(text) {
  const symbols = [];
  let end = 0;
  for (const { 0: word, index } of text.matchAll(WORD)) {
    if (DASH.test(word)) continue;
    const joined = `${symbols[symbols.length - 1]} ${word}`;
    const adjoins = symbols.length > 0 && text.slice(end, index).trim() === '';
    if (adjoins && (SPACED_FLAT.test(joined) || !parseChord(word)) && parseChord(joined)) {
      symbols[symbols.length - 1] = joined;
    } else {
      symbols.push(word);
    }
    end = index + word.length;
  }
  return symbols;
}

function readBar(symbols, previous, beatsPerBar) {
  if (symbols.includes('%')) {
    if (symbols.length > 1 || !previous) throw new ChartError('repeat', symbols.join(' '));
    return previous;
  }
  const durationBeats = beatsPerBar / symbols.length;
  const steps = symbols.map((symbol) => {
    const chord = parseChord(symbol);
    if (!chord) throw new ChartError('unreadable', symbol);
    return { chord, durationBeats };
  });
  if (!Number.isInteger(durationBeats * 2)) throw new ChartError('uneven', symbols.join(' '));
  return steps;
}

function readBars(text, beatsPerBar) {
  if (text.length > MAX_CHART_LENGTH) throw new ChartError('tooLong', '');
  const chart = plainText(text);
  const bars = BAR_LINE.test(chart)
    ? chart.split(BAR_LINE).map(symbolsIn)
    : symbolsIn(chart).map((symbol) => [symbol]);
  const read = [];
  for (const symbols of bars) {
    if (symbols.length > 0) read.push(readBar(symbols, read[read.length - 1], beatsPerBar));
  }
  if (read.length === 0) throw new ChartError('empty', '');
  return read;
}

/**
 * Reads 'Dm7 G7 | Cmaj7' as `{ steps: [{ chord, durationBeats }] }`, or else gives
 * `{ problem: { reason, text } }`. The reasons: empty, tooLong, unreadable, uneven, repeat.
 */
export function parseChart(text, beatsPerBar = 4) {
  try {
    return { steps: readBars(text, beatsPerBar).flat() };
  } catch (error) {
    if (error instanceof ChartError) return { problem: error.problem };
    throw error;
  }
}
