import { NOTATIONS } from '../symbol/notations.js';
import { readsIn } from './lyrics.js';

const SEVEN_PLUS = /7\+(?!\d)/;
// Every notation reads C7M, C7(5+) and C7/4. But whoever writes them means maj7 by 7+.
const BRAZILIAN_HABIT = /7M(?![aA7])|[(/](?:5|9|11|13)[-+](?!\d)|7\/4/;

/** The notation that most of the symbols need, among those that only one notation can read. */
export function inferNotation(symbols, preferred) {
  const needs = symbols
    .filter((symbol) => !readsIn(preferred)(symbol))
    .map((symbol) => NOTATIONS.filter((notation) => readsIn(notation)(symbol)))
    .filter((readers) => readers.length === 1)
    .flat();
  const votes = (notation) => needs.filter((needed) => needed === notation).length;
  const voted = NOTATIONS.reduce(
    (best, each) => (votes(each) > votes(best) ? each : best),
    preferred
  );
  const has = (pattern) => symbols.some((symbol) => pattern.test(symbol));
  return voted === 'english' && has(SEVEN_PLUS) && has(BRAZILIAN_HABIT) ? 'brazilian' : voted;
}
