import { createMemo } from '../memo.js';
import { LOWEST_NOTE, mostImportant, pitchClass } from '../theory/degrees.js';
import { harmonyOf } from '../theory/harmony.js';
import { byCleanness } from './costs.js';
import { isPlayable } from './hands.js';
import { ascending, countFaults, inRange, spanOf, transpose } from './measures.js';
import { allShapes, DROPPED_VOICE, hasSpread, MAX_SPAN } from './shapes.js';

// Roots run from this G up to the F♯ above middle C.
const LOWEST_ROOT = 55;

const remember = createMemo(512);

/** The close stack, in semitones from the root: C/E is 4 7 12, and C/B♭ is -2 0 4 7. */
function closeStack({ stack, tones, bass, inversion }) {
  if (inversion === null) {
    const upper = stack.filter((tone) => tone.interval !== bass.interval);
    return [bass.interval - 12, ...upper.map((tone) => tone.semitones)];
  }
  const raised = tones.slice(0, inversion);
  const place = (tone) => (raised.includes(tone) ? tone.semitones + 12 : tone.semitones);
  return ascending(stack.map((tone) => (tone === bass ? tone.interval : place(tone))));
}

const opened = ([bass, second, ...rest]) => ascending([bass, second + 12, ...rest]);

function cleanest(shapes, harmony) {
  return shapes
    .map((shape) => ({ shape, faults: countFaults(shape, harmony) }))
    .sort(byCleanness)[0]?.shape;
}

function layOut(harmony, spread) {
  const close = closeStack(harmony);
  const closeShape = transpose(close, -close[0]);
  const drops = spread in DROPPED_VOICE;
  const stacked = spread === 'open' ? opened(closeShape) : closeShape;
  const stacks = !drops && spanOf(stacked) <= MAX_SPAN && isPlayable(stacked);
  const upper = harmony.sounding.filter((tone) => tone !== harmony.bass);

  // Tones go, least important first, only while two hands cannot hold the chord.
  for (let count = upper.length; ; count--) {
    const tones = [harmony.bass, ...mostImportant(upper, count)];
    const shapes = allShapes(harmony, tones).filter((shape) =>
      hasSpread(shape, spread, tones.length, closeShape[1])
    );
    const home = stacks ? stacked : cleanest(shapes.filter(isPlayable), harmony);
    if (home) return { home, shapes, bassFromRoot: close[0] - (drops ? 12 : 0) };
  }
}

/** A chord's `home` shape, all `shapes` of its spread, and where its bass lies from the root. */
export function layoutOf(chord) {
  const harmony = harmonyOf(chord);
  return remember(`${harmony.key} ${chord.spread}`, () => layOut(harmony, chord.spread));
}

/** The Builder's notes, and the octave shift nearest to the chord's at which they are in range. */
export function placeHome(chord) {
  const { home, bassFromRoot } = layoutOf(chord);
  const bass = LOWEST_ROOT + pitchClass(chord.root - LOWEST_ROOT) + bassFromRoot;
  // A slash bass that is dropped as well can fall off the keyboard.
  const unshifted = transpose(home, bass < LOWEST_NOTE ? bass + 12 : bass);
  let { octaveShift } = chord;
  while (octaveShift !== 0 && !inRange(transpose(unshifted, 12 * octaveShift))) {
    octaveShift -= Math.sign(octaveShift);
  }
  return { notes: transpose(unshifted, 12 * octaveShift), octaveShift };
}
