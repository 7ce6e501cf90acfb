import { MAX_OCTAVE_SHIFT } from '../theory/chordSpec.js';
import { withChanges } from '../theory/editChord.js';
import { movedByOctaves } from './describe.js';
import { placeHome } from './home.js';
import { inRange } from './measures.js';

/** Changes some fields of a chord, and steps its octave towards 0 until it is on the keyboard. */
export function editChord(chord, changes) {
  const edited = withChanges(chord, changes);
  return { ...edited, octaveShift: placeHome(edited).octaveShift };
}

/** Moves a chord and its sounding Voicing by whole octaves, or gives null at the range's end. */
export function shiftOctave({ chord, voicing }, octaves) {
  const octaveShift = chord.octaveShift + octaves;
  const moved = movedByOctaves(voicing, octaves);
  if (Math.abs(octaveShift) > MAX_OCTAVE_SHIFT || !inRange(moved.notes)) return null;
  return { chord: { ...chord, octaveShift }, voicing: moved };
}
