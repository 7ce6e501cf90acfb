import { DEFAULT_CHORD, MAX_OCTAVE_SHIFT } from '../theory/chordSpec.js';
import { pitchClass } from '../theory/degrees.js';
import { harmonyOf, hasSlashBass, inversionCount, overBass } from '../theory/harmony.js';
import { toVoicing } from './describe.js';
import { placeHome } from './home.js';
import { inRange, transpose } from './measures.js';

const TRIAD_QUALITIES = { 'b3 b5': 'dim', '3 #5': 'aug', b3: 'min', 2: 'sus2', 4: 'sus4' };

/** The slash bass after an edit: it moves with the root, and choosing an inversion clears it. */
function editedBass(chord, changes) {
  if ('bass' in changes) return changes.bass;
  if ('inversion' in changes || !hasSlashBass(chord)) return null;
  return pitchClass(chord.bass + (changes.root ?? chord.root) - chord.root);
}

/**
 * Changes some fields of a chord and keeps it valid: an inversion that no longer exists becomes
 * the highest that does, and the octave shift steps towards 0 until the chord is on the keyboard.
 */
export function editChord(chord, changes) {
  const { bass: previous, ...edited } = { ...chord, ...changes };
  const bass = editedBass(chord, changes) ?? null;
  const highest = inversionCount({ ...edited, inversion: 0 }) - 1;
  const valid =
    bass === null
      ? { ...edited, inversion: Math.min(edited.inversion, highest) }
      : overBass(edited, bass);
  return { ...valid, octaveShift: placeHome(valid).octaveShift };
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

/** The triad under a chord, in root position: Dm7♭5/F gives Ddim. */
export function plainTriad(chord) {
  const { third, fifth } = harmonyOf({ ...chord, alterations: [] });
  const quality = TRIAD_QUALITIES[`${third?.id} ${fifth.id}`] ?? TRIAD_QUALITIES[third?.id];
  return {
    ...DEFAULT_CHORD,
    root: chord.root,
    spelling: chord.spelling,
    quality: quality ?? 'maj',
  };
}
