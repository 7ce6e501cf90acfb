import { NEEDS_PRO } from '../constants/gating';
import { editChord, hasConflict, isBlackKey, shiftOctave } from '../engine';
import { passGate, passGates } from './gate';
import { showToast } from './toastStore';

// The rules for changing a chord, in the Builder and in a progression alike. Each edit gives its
// result, or null if it is refused.

/** The gated fields of a ChordSpec, as `[feature, value]` pairs. */
export const gatedFields = (chord) => Object.entries(chord).filter(([field]) => field in NEEDS_PRO);

const SOUNDING_FIELDS =
  'root quality inversion extensions alterations spread bass sus omit written';
const soundOf = (chord) => JSON.stringify(chord, SOUNDING_FIELDS.split(' '));

const soundsAlike = (chord, edited) => soundOf(chord) === soundOf(edited);

/**
 * Whether a chosen voicing outlives an `edit` that gave `edited`. It must leave the tones alone, and
 * not ask for the chord's own layout, as choosing a spread or typing a symbol does.
 */
export const keepsVoicing = (chord, edited, edit) =>
  soundsAlike(chord, edited) && !edit?.spread && !edit?.written;

/**
 * Changes any fields but the octave, which has tryShift. A toggle gives a function from the chord
 * to its changes, since the chord that it shows may be a tap behind.
 */
export function tryEdit(chord, edit) {
  const changes = typeof edit === 'function' ? edit(chord) : edit;
  // A tap can land on a conflicting tone in the frame before its chip is disabled.
  if (hasConflict({ ...chord, ...changes })) return null;
  const edited = editChord(chord, changes);
  if (soundsAlike(chord, edited)) return { ...edited, octaveShift: chord.octaveShift };
  if (!passGates([...gatedFields(changes), ...gatedFields(edited)])) return null;
  if (edited.octaveShift !== chord.octaveShift) showToast('chord.octaveMoved');
  return edited;
}

/** Moves `{ chord, voicing }` by an octave, up (1) or down (-1). */
export function tryShift(sounding, direction) {
  if (!passGate('octaveShift', direction)) return null;
  const shifted = shiftOctave(sounding, direction);
  if (!shifted) showToast('chord.outOfRange');
  return shifted;
}

/**
 * The changes that turn a chord into a typed one. Its octave and spread stay, and so does its
 * spelling unless the new root is a black key.
 */
export function changesFromSymbol({ octaveShift, spread, inversion, spelling, ...typed }) {
  return {
    written: [],
    ...typed,
    ...(isBlackKey(typed.root) && { spelling }),
    ...(!('bass' in typed) && { inversion }),
  };
}
