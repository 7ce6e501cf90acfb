import { DEGREES, isTension, pitchClass } from '../../theory/degrees.js';
import { aboveBass } from '../shapes.js';

// What the families are built from. A part is a hand's notes, in semitones above the bass.

/** The third (or suspension) and the seventh (or sixth); null if the chord lacks either. */
export function guideTones({ third, seventh, sixth }) {
  return third && (seventh || sixth) ? [third, seventh ?? sixth] : null;
}

/** What the symbol names beyond its guide tones: an altered fifth and the tensions. */
export function colourTones({ tones, fifth, seventh, sixth }) {
  return tones.filter(
    (tone) =>
      isTension(tone) || (tone === fifth && tone !== DEGREES[5]) || (tone === sixth && seventh)
  );
}

export const isDominant = ({ has }) => has('b7') && (has(3) || has(4));

// The chord tones that rule out adding each tension.
const CONTRADICTED_BY = {
  b9: ['9', '2'],
  9: ['b9', '#9'],
  '#9': ['9', '2', '4'],
  11: ['#11', '3'],
  '#11': ['11', '4'],
  b13: ['13', '6'],
  13: ['b13', '#5'],
};

/** Of the tensions named by `ids`, those that would not contradict the symbol. */
export function addable(harmony, ids) {
  return ids.filter((id) => !CONTRADICTED_BY[id].some(harmony.has)).map((id) => DEGREES[id]);
}

export const withoutBass = (harmony, tones) =>
  tones.filter((tone) => tone.interval !== harmony.bass.interval);

/** The tones in close position from `lowest` up, starting within the octave over the bass. */
export function closeFrom(harmony, lowest, tones) {
  const start = aboveBass(harmony, lowest) || 12;
  const offsets = tones.map((tone) => start + pitchClass(tone.interval - lowest.interval));
  return [...new Set(offsets)].sort((a, b) => a - b);
}

/** Each close position of the tones. */
export const rotations = (harmony, tones) => tones.map((tone) => closeFrom(harmony, tone, tones));

/** Shapes with the `right` part in each of the `octaves` over the `left` part, bass included. */
export function stackParts(left, right, octaves, details) {
  const floor = left[left.length - 1];
  const lift = floor + (pitchClass(right[0] - floor) || 12) - right[0];
  return Array.from({ length: octaves }, (_, octave) => ({
    shape: [...left, ...right.map((offset) => offset + lift + 12 * octave)],
    split: left.length,
    ...details,
  }));
}
