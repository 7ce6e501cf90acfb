import { createMemo } from '../memo.js';
import { ChordError, checkedKey, hasSlashBass } from './checkChord.js';
import { hasConflict, MAX_INVERSION } from './chordSpec.js';
import { DEGREES, degrees, FIFTHS, pitchClass, SEVENTHS, THIRDS, TRUE_THIRDS } from './degrees.js';
import { distinctTones, formsOf, stackOf } from './stack.js';

export { hasSlashBass };

/**
 * What a ChordSpec is made of. It is in degrees, so it is the same for every root.
 * @typedef {object} Harmony
 * @property {string} key Equal for equal harmonies.
 * @property {Degree[]} stack Every degree, ascending, octave doublings included.
 * @property {Degree[]} tones One degree for each pitch class.
 * @property {Degree[]} sounding The tones, and a bass from outside them.
 * @property {Degree} bass
 * @property {?number} inversion Null for a bass that no inversion gives.
 * @property {Degree} [third] The third, or else the 2 or 4 that suspends it.
 * @property {Degree} [fifth]
 * @property {Degree} [sixth]
 * @property {Degree} [seventh]
 * @property {boolean} isAlt Whether it is written as `alt`.
 * @property {function(string|number): boolean} has Whether the stack has the degree of this id.
 */

const remember = createMemo(1024);

// What to call a note outside the chord, by its interval above the root.
const OUTSIDE_DEGREES = degrees('R b9 9 b3 3 11 #11 5 b13 6 b7 7');

function analyse(chord) {
  if (hasConflict(chord)) {
    throw new ChordError('extensions and alterations', [...chord.extensions, ...chord.alterations]);
  }
  const stack = stackOf(chord);
  const tones = distinctTones(stack);
  if (tones.length < 2) throw new ChordError('omit', chord.omit);
  if (chord.inversion >= tones.length) throw new ChordError('inversion', chord.inversion);

  const among = (group) => tones.find((tone) => group.includes(tone));
  const at = (interval) => tones.find((tone) => tone.interval === interval);
  const slash = hasSlashBass(chord) ? pitchClass(chord.bass - chord.root) : null;
  const bass = slash === null ? tones[chord.inversion] : (at(slash) ?? OUTSIDE_DEGREES[slash]);
  const position = tones.indexOf(bass);
  const isAlt = formsOf(chord).includes('alt');
  return {
    key: `${stack.map((tone) => tone.id)}/${bass.id}${isAlt ? '/alt' : ''}`,
    stack,
    tones,
    bass,
    inversion: position >= 0 && position <= MAX_INVERSION ? position : null,
    sounding: position < 0 ? [bass, ...tones] : tones,
    third: among(TRUE_THIRDS) ?? among(THIRDS),
    fifth: among(FIFTHS),
    sixth: among([DEGREES[6]]),
    seventh: among(SEVENTHS),
    isAlt,
    has: (id) => stack.includes(DEGREES[id]),
  };
}

/** The Harmony of a ChordSpec. Throws an error that names the field if it is invalid. */
export const harmonyOf = (chord) => remember(checkedKey(chord), () => analyse(chord));

export function isChord(value) {
  try {
    return Boolean(harmonyOf(value));
  } catch (error) {
    if (error instanceof ChordError) return false;
    throw error;
  }
}

/** The degree that a note has in a chord. A note from outside it reads as a tension. */
export function degreeOf(chord, note) {
  const { sounding, seventh } = harmonyOf(chord);
  const interval = pitchClass(note - chord.root);
  const own = sounding.find((tone) => tone.interval === interval);
  if (own) return own;
  if (interval === 3) return DEGREES['#9'];
  return interval === 9 && seventh ? DEGREES[13] : OUTSIDE_DEGREES[interval];
}

export const bassOf = (chord) => pitchClass(chord.root + harmonyOf(chord).bass.interval);

/** How many positions a chord has, root position included: 3 for a triad, and at most 4. */
export const inversionCount = (chord) => Math.min(harmonyOf(chord).tones.length, MAX_INVERSION + 1);

/** The chord over a pitch class: as an inversion where one fits, and otherwise as a slash bass. */
export function overBass({ bass: previous, ...chord }, bass) {
  const slashed = { ...chord, inversion: 0, bass };
  const { inversion } = harmonyOf(slashed);
  return inversion === null ? slashed : { ...chord, inversion };
}
