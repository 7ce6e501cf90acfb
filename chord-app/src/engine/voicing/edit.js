import { MAX_OCTAVE_SHIFT } from '../theory/chordSpec.js';
import { withChanges } from '../theory/editChord.js';
import { toVoicing } from './describe.js';
import { placeHome } from './home.js';
import { inRange, transpose } from './measures.js';

/** Changes some fields of a chord, and steps its octave towards 0 until it is on the keyboard. */
export function editChord(chord, changes) {
  const edited = withChanges(chord, changes);
  return { ...edited, octaveShift: placeHome(edited).octaveShift };
}

/** Moves a chord and its sounding Voicing by whole octaves, or gives null at the range's end. */
export function shiftOctave({ chord, voicing }, octaves) {
  const octaveShift = chord.octaveShift + octaves;
  const notes = transpose(voicing.notes, 12 * octaves);
  if (Math.abs(octaveShift) > MAX_OCTAVE_SHIFT || !inRange(notes)) return null;
  const moved = toVoicing(chord, { notes, split: voicing.hands.left.length }, voicing.rank);
  return {
    chord: { ...chord, octaveShift },
    voicing: { ...moved, form: voicing.form, triad: voicing.triad },
  };
}
