import { DEGREES, pitchClass } from '../theory/degrees.js';
import { spanOf, topOf } from './measures.js';

// A shape is a voicing's notes in semitones above its bass, so it starts with 0.

export const MAX_SPAN = 24;
const MAX_UPPER_GAP = 12;

export const aboveBass = (harmony, tone) => pitchClass(tone.interval - harmony.bass.interval);

/** The ways to sound one tone over the bass: each is a set of offsets, one bit a semitone. */
function placingsOf(harmony, tone, toneCount) {
  const mayDouble =
    (tone === DEGREES.R && toneCount <= 4) || (tone === harmony.fifth && toneCount <= 3);
  if (tone === harmony.bass) return mayDouble ? [0, 1 << 12, 1 << 24] : [0];
  const low = 1 << aboveBass(harmony, tone);
  const high = low << 12;
  if (mayDouble) return [low, high, low | high];
  return tone === DEGREES[5] && toneCount > 5 ? [low, high, 0] : [low, high];
}

function shapeOf(bits) {
  const shape = [0];
  for (let offset = 1; offset <= MAX_SPAN; offset++) if (bits & (1 << offset)) shape.push(offset);
  return shape;
}

const hasNoHole = (shape) => shape.every((n, i) => i < 2 || n - shape[i - 1] <= MAX_UPPER_GAP);

/** Every way to lay the tones out within two octaves of the bass. */
export function allShapes(harmony, tones) {
  let layouts = [0];
  for (const tone of tones) {
    const placings = placingsOf(harmony, tone, tones.length);
    layouts = layouts.flatMap((bits) => placings.map((placing) => bits | placing));
  }
  return layouts.map(shapeOf).filter(hasNoHole);
}

/** Which voice from the top each drop spread lowers. */
export const DROPPED_VOICE = { drop2: 2, drop3: 3 };

/** Whether a shape has a spread. `closeGap` is the lowest gap of the chord's close stack. */
export function hasSpread(shape, spread, toneCount, closeGap) {
  if (spread === 'close') return true;
  if (spread === 'open') return spanOf(shape) > 12 && shape[1] > closeGap;
  const voicesAbove = shape.filter((offset) => offset > 12).length;
  if (shape.includes(12) || voicesAbove !== DROPPED_VOICE[spread] - 1) return false;
  return toneCount > 4 || topOf(shape) - Math.min(shape[1], 12) <= 12;
}
