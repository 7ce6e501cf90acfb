import { DEGREES, mostImportant } from '../../theory/degrees.js';
import { WEIGHTS } from '../costs.js';
import { FINGERS } from '../hands.js';
import { fixedFamily } from './fixedShapes.js';
import { closeFrom, rotations, stackParts, overBassOnly } from './parts.js';

const MIN_VOICES = 3;
// The left hand can hold two tones over the bass when the right is full.
const MAX_TONES = FINGERS + 2;

/** The tones to choose among for the right hand: those it needs, with or without those it may. */
function toneSets({ tones, bass }, needed) {
  // A third or seventh in the bass is not doubled.
  const mayDouble = (tone) => tone === DEGREES[5] || (tone === bass && tone === DEGREES.R);
  const spare = tones.filter((tone) => !needed.includes(tone) && mayDouble(tone));
  const extras = [[], ...spare.map((tone) => [tone]), ...(spare.length > 1 ? [spare] : [])];
  const fewest = Math.min(MIN_VOICES, needed.length + spare.length);
  const most = Math.min(FINGERS, Math.max(4, needed.length + 1));
  return extras
    .filter((extra) => needed.length < MIN_VOICES || !extra.includes(bass))
    .map((extra) => [...needed, ...extra])
    .filter((set) => set.length >= fewest && set.length <= most);
}

/** A close part, and for a triad or power chord its wider forms: octave on top, or open. */
function spacings(close, palette) {
  const [low, middle, high] = close;
  if (close.length < MIN_VOICES) return [{ part: [...close, low + 12], penalty: 0 }];
  if (palette.tones.length > 3) return [{ part: close, penalty: 0 }];
  return [
    { part: close, penalty: 0 },
    { part: [...close, low + 12], penalty: WEIGHTS.doubledVoice },
    { part: [low, high, middle + 12], penalty: WEIGHTS.openTriad },
  ];
}

function leftParts(palette, tones) {
  if (tones.length === 0) return [[0]];
  return tones.map((tone) => [0, ...closeFrom(palette, tone, tones)]);
}

function shapesOf(palette) {
  const { tones, third, seventh, sixth } = palette;
  const named = overBassOnly(palette, tones).filter(
    (t) => t !== DEGREES[5] || tones.length <= (seventh || sixth ? 3 : 4)
  );
  const needed = mostImportant(named, MAX_TONES);
  const inLeft = [seventh, third, sixth, DEGREES.R]
    .filter((tone) => needed.includes(tone))
    .slice(0, Math.max(0, needed.length - FINGERS));
  const inRight = needed.filter((tone) => !inLeft.includes(tone));

  return toneSets(palette, inRight).flatMap((set) => {
    // Doubling the bass of a seventh chord says less than sounding its fifth.
    const thin = tones.length > 3 && set.includes(palette.bass) ? WEIGHTS.doubledVoice : 0;
    return rotations(palette, set)
      .flatMap((close) => spacings(close, palette))
      .flatMap(({ part, penalty }) =>
        leftParts(palette, inLeft).flatMap((left) =>
          stackParts(left, part, 3, { penalty: penalty + thin })
        )
      );
  });
}

export const TWO_HAND = fixedFamily({
  shapesOf,
  register: { bass: [36, 52], chordFrom: 50, top: [57, 77], idealTop: 67 },
  cleanestOnly: true,
  layout: (notes, { hasBass }) => (hasBass ? { split: 1 } : {}),
});
