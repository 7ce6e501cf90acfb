import { MAX_ROWS } from '../rows.js';
import { COMPACT } from './compact.js';
import { DROP_2_AND_4 } from './drop24.js';
import { POP, SOLO } from './fitted.js';
import { QUARTAL } from './quartal.js';
import { ROOTLESS } from './rootless.js';
import { SHELL } from './shell.js';
import { STANDARD } from './standard.js';
import { TWO_HAND } from './twoHand.js';
import { UPPER_STRUCTURE } from './upperStructure.js';

/**
 * A way of voicing chords.
 *
 * @typedef {object} Family
 * @property {function} suits Whether it can voice a Palette.
 * @property {function} rows Its Rows for an Ask with no melody, best first. It need not
 *   look for more than a given count.
 * @property {function} rowsUnder The same under the Ask's melody; none if it cannot carry that.
 * @property {function} [lastResort] What it would sooner play than solo's rows, if it cannot.
 * @property {function} [choices] Turns its rows into all that voice-leading may choose among.
 * @property {number} [smoothRows] How many rows are enough for smooth leading.
 * @property {function} [layout] How it plays some notes: the `split` between the hands, and their
 *   `form` or upper `triad`.
 * @property {string} [colour] Its own, if that is not plain.
 * @property {boolean} [ranksByOrder] Whether nearest leading may take any row, whatever it costs.
 * @property {boolean} [drifts] Whether its register is wherever the chords take it.
 * @property {boolean} [inverts] Whether it needs inversions to move smoothly.
 */

export const FAMILY_TABLE = {
  standard: STANDARD,
  pop: POP,
  solo: SOLO,
  twoHand: TWO_HAND,
  shell: SHELL,
  rootless: ROOTLESS,
  quartal: QUARTAL,
  upperStructure: UPPER_STRUCTURE,
  drop24: DROP_2_AND_4,
  compact: COMPACT,
};

export const FAMILIES = Object.keys(FAMILY_TABLE);

/** The family that voices a chord in a progression: the chosen one, if it suits. */
export const familyFor = (palette, chosen) =>
  FAMILY_TABLE[chosen].suits(palette) ? chosen : 'twoHand';

/** A family's own Rows for an Ask, which may be none under a melody. */
export const ownRows = (family, ask, count = MAX_ROWS) =>
  FAMILY_TABLE[family][ask.topNote === null ? 'rows' : 'rowsUnder'](ask, count);

/** Rows under a melody that a family's own cannot carry. In the end, solo builds under any. */
export function lastResort(family, ask) {
  const rows = FAMILY_TABLE[family].lastResort?.(ask) ?? [];
  return rows.length > 0 ? rows : ownRows('solo', ask);
}
