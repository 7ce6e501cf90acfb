import { DEGREES, pitchClass } from '../../theory/degrees.js';
import { harmonyOf } from '../../theory/harmony.js';
import { localKeys } from './localKeys.js';

/**
 * Where a chord stands. Intervals count from its root.
 *
 * @typedef {object} Context
 * @property {string} key Equal for equal contexts.
 * @property {?number} degree Its root's place in the local key; null if there is no key.
 * @property {?object} next The harmony that it leads to.
 * @property {?number} nextRoot That harmony's root.
 * @property {boolean} toMinorTonic
 * @property {boolean} isMinorTonic
 * @property {boolean} amongSevenths Whether one of the two chords to either side has a seventh.
 */

export const FOURTH = 5;

export const isDominant = ({ third, has }) =>
  has('b7') && (third === DEGREES[3] || third === DEGREES[4]);
const isMinor = ({ third }) => third === DEGREES.b3;

/** The context of a chord that stands alone, as in the Explorer. */
export const noContext = (amongSevenths) => ({
  key: `alone ${amongSevenths}`,
  degree: null,
  next: null,
  nextRoot: null,
  toMinorTonic: false,
  isMinorTonic: true,
  amongSevenths,
});

/** For each index, the nearest in a direction that `differs` from it, or -1. */
function neighbours(count, direction, loop, differs) {
  const found = new Array(count).fill(-1);
  // A loop goes round twice, so that the first answers get to see the last.
  for (let turn = (loop ? 2 : 1) * count - 2; turn >= 0; turn--) {
    const at = (step) => (direction > 0 ? step % count : count - 1 - (step % count));
    const [here, there] = [at(turn), at(turn + 1)];
    found[here] = differs(here, there) ? there : found[there];
  }
  return found;
}

/** The Context of each chord of a progression. A chord that repeats leads where its last does. */
export function contextsOf(chords, loop) {
  const harmonies = chords.map(harmonyOf);
  const keys = localKeys(chords);
  const rise = (from, to) => pitchClass(chords[to].root - chords[from].root);
  const differs = (a, b) => rise(a, b) !== 0 || isMinor(harmonies[a]) !== isMinor(harmonies[b]);
  const after = neighbours(chords.length, 1, loop, differs);
  const before = neighbours(chords.length, -1, loop, differs);
  const fallsAFifth = (s) => after[s] >= 0 && rise(s, after[s]) === FOURTH;
  const resolves = (s) => s >= 0 && isDominant(harmonies[s]) && fallsAFifth(s);
  const isMinorTonic = (s) =>
    isMinor(harmonies[s]) &&
    harmonies[s].fifth === DEGREES[5] &&
    resolves(before[s]) &&
    // A minor chord that goes on to its own dominant is a ii.
    !(fallsAFifth(s) && isDominant(harmonies[after[s]]));

  return chords.map(({ root }, s) => {
    const degree = pitchClass(root - keys[s]);
    const next = harmonies[after[s]] ?? null;
    const nextRoot = next && rise(s, after[s]);
    const toMinorTonic = resolves(s) && isMinorTonic(after[s]);
    const company = [before[before[s]], before[s], after[s], after[after[s]]];
    const amongSevenths = company.some((other) => harmonies[other]?.seventh);
    const flags = [toMinorTonic, isMinorTonic(s), amongSevenths];
    return {
      key: `${degree} ${nextRoot} ${next?.key} ${flags}`,
      degree,
      next,
      nextRoot,
      toMinorTonic,
      isMinorTonic: flags[1],
      amongSevenths,
    };
  });
}
