import { createMemo } from '../memo.js';
import {
  ALTERATIONS,
  distinctTones,
  EXTENSIONS,
  hasConflict,
  MAX_INVERSION,
  MAX_OCTAVE_SHIFT,
  QUALITIES,
  SPELLINGS,
  SPREADS,
  stackOf,
} from './chordSpec.js';
import { DEGREES, degrees, FIFTHS, pitchClass, SEVENTHS, THIRDS } from './degrees.js';

const remember = createMemo(1024);

// What to call a note outside the chord, by its interval above the root.
const OUTSIDE_DEGREES = degrees('R b9 9 b3 3 11 #11 5 b13 6 b7 7');

class ChordError extends RangeError {
  constructor(field, value) {
    super(`Invalid chord: ${field} cannot be ${JSON.stringify(value)}`);
  }
}

function checkInteger(chord, field, min, max) {
  const value = chord[field];
  if (!Number.isInteger(value) || value < min || value > max) throw new ChordError(field, value);
}

function indexIn(choices, field, value) {
  const index = choices.indexOf(value);
  if (index < 0) throw new ChordError(field, value);
  return index;
}

function bitsOf(choices, field, values) {
  if (!Array.isArray(values)) throw new ChordError(field, values);
  let bits = 0;
  for (let i = 0; i < values.length; i++) bits |= 1 << indexIn(choices, field, values[i]);
  return bits;
}

export const hasSlashBass = (chord) => chord.bass !== undefined && chord.bass !== null;

/** Checks each field, and packs those that decide the harmony into one number. */
function harmonyKey(chord) {
  if (typeof chord !== 'object' || chord === null) throw new ChordError('the chord', chord);
  checkInteger(chord, 'root', 0, 11);
  checkInteger(chord, 'inversion', 0, MAX_INVERSION);
  checkInteger(chord, 'octaveShift', -MAX_OCTAVE_SHIFT, MAX_OCTAVE_SHIFT);
  indexIn(SPELLINGS, 'spelling', chord.spelling);
  indexIn(SPREADS, 'spread', chord.spread);
  const slash = hasSlashBass(chord);
  if (slash) checkInteger(chord, 'bass', 0, 11);
  return (
    (indexIn(QUALITIES, 'quality', chord.quality) << 15) |
    (bitsOf(EXTENSIONS, 'extensions', chord.extensions) << 12) |
    (bitsOf(ALTERATIONS, 'alterations', chord.alterations) << 6) |
    (chord.inversion << 4) |
    (slash ? pitchClass(chord.bass - chord.root) : 12)
  );
}

function analyse(chord, key) {
  if (hasConflict(chord)) {
    throw new ChordError('extensions and alterations', [...chord.extensions, ...chord.alterations]);
  }
  const stack = stackOf(chord);
  const tones = distinctTones(stack);
  if (chord.inversion >= tones.length) throw new ChordError('inversion', chord.inversion);

  const among = (group) => tones.find((tone) => group.includes(tone));
  const at = (interval) => tones.find((tone) => tone.interval === interval);
  const slash = hasSlashBass(chord) ? pitchClass(chord.bass - chord.root) : null;
  const bass = slash === null ? tones[chord.inversion] : (at(slash) ?? OUTSIDE_DEGREES[slash]);
  const position = tones.indexOf(bass);
  return {
    key,
    stack,
    tones,
    bass,
    inversion: position >= 0 && position <= MAX_INVERSION ? position : null,
    sounding: position < 0 ? [bass, ...tones] : tones,
    third: among(THIRDS),
    fifth: among(FIFTHS),
    sixth: among([DEGREES[6]]),
    seventh: among(SEVENTHS),
    has: (id) => stack.includes(DEGREES[id]),
  };
}

/**
 * What a ChordSpec is made of, in degrees, so the same for every root. Throws if it is invalid.
 * `tones` has one degree for each pitch class and `sounding` adds a bass from outside them.
 * `inversion` is null for a bass that no inversion gives.
 */
export function harmonyOf(chord) {
  const key = harmonyKey(chord);
  return remember(key, () => analyse(chord, key));
}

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
