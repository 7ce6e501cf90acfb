import {
  ALTERATIONS,
  EXTENSIONS,
  MAX_INVERSION,
  MAX_OCTAVE_SHIFT,
  OMISSIONS,
  QUALITIES,
  SPELLINGS,
  SPREADS,
  SUSPENSIONS,
  WRITTEN_FORMS,
} from './chordSpec.js';
import { LETTERS, pitchClass } from './degrees.js';

export class ChordError extends RangeError {
  constructor(field, value) {
    super(`Invalid chord: ${field} cannot be ${JSON.stringify(value)}`);
  }
}

// Each check gives its value back, or throws.

function integer(field, value, min, max) {
  if (Number.isInteger(value) && value >= min && value <= max) return value;
  throw new ChordError(field, value);
}

function oneOf(field, value, choices) {
  if (choices.includes(value)) return value;
  throw new ChordError(field, value);
}

function listOf(field, values, choices) {
  if (!Array.isArray(values)) throw new ChordError(field, values);
  let text = '';
  for (let i = 0; i < values.length; i++) text += ` ${oneOf(field, values[i], choices)}`;
  return text;
}

export const hasSlashBass = (chord) => chord.bass !== undefined && chord.bass !== null;

/** Checks each field of a ChordSpec, and lists those that decide its harmony: C9/E is '7 9/1'. */
export function checkedKey(chord) {
  if (typeof chord !== 'object' || chord === null) throw new ChordError('the chord', chord);
  const { root, sus, omit, written, letter } = chord;
  integer('root', root, 0, 11);
  integer('octaveShift', chord.octaveShift, -MAX_OCTAVE_SHIFT, MAX_OCTAVE_SHIFT);
  oneOf('spelling', chord.spelling, SPELLINGS);
  oneOf('spread', chord.spread, SPREADS);
  if (letter !== undefined) oneOf('letter', letter, LETTERS);

  let key =
    oneOf('quality', chord.quality, QUALITIES) +
    listOf('extensions', chord.extensions, EXTENSIONS) +
    listOf('alterations', chord.alterations, ALTERATIONS);
  if (sus !== undefined) key += ` sus ${oneOf('sus', sus, SUSPENSIONS)}`;
  if (omit !== undefined) key += ` no${listOf('omit', omit, OMISSIONS)}`;
  if (written !== undefined) key += listOf('written', written, WRITTEN_FORMS);
  if (hasSlashBass(chord)) key += ` on ${pitchClass(integer('bass', chord.bass, 0, 11) - root)}`;
  return `${key}/${integer('inversion', chord.inversion, 0, MAX_INVERSION)}`;
}
