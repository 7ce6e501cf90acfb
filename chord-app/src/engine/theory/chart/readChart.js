import { DURATION_BEATS } from '../../limits.js';
import { notationIn } from '../symbol/notations.js';
import { parseChord } from '../symbol/readSymbol.js';
import { symbolProblem } from '../symbol/symbolProblem.js';
import { formOf } from './bars.js';
import { ChartError } from './ChartError.js';
import { leftoversOf } from './leftovers.js';
import { writeOut } from './repeats.js';
import { readSheet } from './sheet.js';

export const MAX_CHART_LENGTH = 10000;

/**
 * What a chart says. Lines count from 1.
 * @typedef {object} Chart
 * @property {{ chord: ?ChordSpec, durationBeats: number }[]} steps A rest's chord is null.
 * @property {{ line: number, text: string }[]} skipped Everything that gave no step.
 * @property {{ line: number, text: string, cause: ?SymbolProblem }[]} unread The skipped words that
 *   look like chords. One with no cause stands among other words.
 * @property {{ line: number, text: string }[]} guessed The bars that do not divide evenly.
 * @property {string} notation The one that it was read in.
 * @property {boolean} inferred Whether that is not the one that was asked for.
 */

/** A hold lengthens the last step, as far as a step can go. Before any chord it is a rest. */
function stepsOf(bars, notation) {
  const steps = [];
  let symbol = null;
  for (const { item, beats } of bars.flat()) {
    const last = steps.at(-1);
    if (item.type !== 'hold') symbol = item.type === 'chord' ? item.text : null;
    if (item.type === 'hold' && last && last.durationBeats + beats <= DURATION_BEATS.max) {
      last.durationBeats += beats;
    } else steps.push({ chord: parseChord(symbol, { notation }), durationBeats: beats });
  }
  return steps;
}

/** For a text with no chord: the word to blame, if there is any. */
function refusalOf(lines, unread, notation) {
  const items = lines.flatMap((line) => line.items);
  const word = unread.find((each) => each.cause) ?? items.find((item) => item.type === 'word');
  if (!word) return new ChartError('empty');
  return new ChartError('unreadable', word.text, symbolProblem(word.text, { notation }));
}

function read(text, beatsPerBar, preferred) {
  if (text.length > MAX_CHART_LENGTH) throw new ChartError('tooLong');
  const { lines, notation } = readSheet(text, preferred);
  const { form, guessed } = formOf(lines, beatsPerBar);
  const bars = writeOut(form);
  const { skipped, unread } = leftoversOf(lines, notation);
  const hasMusic = bars.some((bar) => bar.some(({ item }) => item.type !== 'hold'));
  if (!hasMusic) throw refusalOf(lines, unread, notation);
  const steps = stepsOf(bars, notation);
  return { steps, skipped, unread, guessed, notation, inferred: notation !== preferred };
}

/**
 * Reads 'Dm7 G7 | Cmaj7', or a whole song sheet, as a Chart. Otherwise it gives
 * `{ problem: { reason, text } }`, for one of these reasons: empty, tooLong, tooMany, uneven,
 * repeat, or unreadable, which has a `cause` too.
 */
export function parseChart(text, beatsPerBar = 4, options = {}) {
  if (typeof text !== 'string') throw new TypeError('Invalid chart: expected a string');
  if (!Number.isInteger(beatsPerBar) || beatsPerBar < 1 || beatsPerBar > DURATION_BEATS.max) {
    throw new RangeError(
      `Invalid beatsPerBar: expected a whole number up to ${DURATION_BEATS.max}`
    );
  }
  try {
    return read(text, beatsPerBar, notationIn(options));
  } catch (error) {
    if (error instanceof ChartError) return { problem: error.problem };
    throw error;
  }
}
