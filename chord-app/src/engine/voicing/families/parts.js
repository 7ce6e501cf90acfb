import { DEGREES, pitchClass } from '../../theory/degrees.js';
import { aboveBass } from '../shapes.js';

// What the families are built from. A part is a hand's notes, in semitones above the bass.

/** The third (or suspension) and the seventh (or sixth); null if the chord lacks either. */
export function guideTones({ third, seventh, sixth }) {
  return third && (seventh || sixth) ? [third, seventh ?? sixth] : null;
}

/** What a chord has beyond its root, its perfect fifth and its guide tones. */
export const colourTones = ({ tones, third, seventh, sixth }) =>
  tones.filter(
    (tone) => tone !== third && ![DEGREES.R, DEGREES[5], seventh ?? sixth].includes(tone)
  );

export const overBassOnly = (palette, tones) =>
  tones.filter((tone) => tone.interval !== palette.bass.interval);

/** The tones in close position from `lowest` up, starting within the octave over the bass. */
export function closeFrom(palette, lowest, tones) {
  const start = aboveBass(palette, lowest) || 12;
  const offsets = tones.map((tone) => start + pitchClass(tone.interval - lowest.interval));
  return [...new Set(offsets)].sort((a, b) => a - b);
}

/** Each close position of the tones. */
export const rotations = (palette, tones) => tones.map((tone) => closeFrom(palette, tone, tones));

/** Shapes with the `right` part in each of the `octaves` over the `left` part, bass included. */
export function stackParts(left, right, octaves, details) {
  const floor = left[left.length - 1];
  const lift = floor + (pitchClass(right[0] - floor) || 12) - right[0];
  return Array.from({ length: octaves }, (_, octave) => ({
    shape: [...left, ...right.map((offset) => offset + lift + 12 * octave)],
    ...details,
  }));
}
