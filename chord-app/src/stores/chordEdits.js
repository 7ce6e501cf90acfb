import { NEEDS_PRO } from '../constants/gating';
import { editChord, shiftOctave } from '../engine';
import { passGate } from './gate';
import { showToast } from './toastStore';

// The rules for changing a chord, in the Builder and in a progression alike. Each edit gives its
// result, or null once it has told the user why not.

/** The gated fields of a ChordSpec, as `[feature, value]` pairs. */
export const gatedFields = (chord) => Object.entries(chord).filter(([field]) => field in NEEDS_PRO);

/** Whether an edit leaves the notes alone, so that a chosen voicing still fits the chord. */
export const keepsVoicing = (chord, changes) =>
  Object.entries(changes).every(
    ([field, value]) => field === 'spelling' || `${value}` === `${chord[field]}`
  );

export function tryEdit(chord, changes) {
  if (keepsVoicing(chord, changes)) return { ...chord, ...changes };
  const edited = editChord(chord, changes);
  const asked = [...gatedFields(changes), ...gatedFields(edited)];
  if (!asked.every(([field, value]) => passGate(field, value))) return null;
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

/** The changes that turn a chord into a typed one. Its octave and spread stay. */
export function changesFromSymbol({ root, spelling, quality, extensions, alterations, ...typed }) {
  const bass = 'bass' in typed ? { bass: typed.bass } : { inversion: typed.inversion };
  return { root, spelling, quality, extensions, alterations, ...bass };
}
