import { DEGREES, mostImportant } from '../../theory/degrees.js';
import { FINGERS } from '../hands.js';
import { closeFrom, rotations, stackParts, withoutBass } from './parts.js';

const MIN_VOICES = 3;
// The left hand can hold two tones over the bass when the right is full.
const MAX_TONES = FINGERS + 2;

/** The tones to choose among for the right hand: those it needs, with or without those it may. */
function toneSets(harmony, needed) {
  const { tones, bass } = harmony;
  const spare = tones.filter((tone) => !needed.includes(tone) && [DEGREES[5], bass].includes(tone));
  const extras = [[], ...spare.map((tone) => [tone]), ...(spare.length > 1 ? [spare] : [])];
  const fewest = Math.min(MIN_VOICES, tones.length);
  const most = Math.min(FINGERS, Math.max(4, needed.length + 1));
  return extras
    .filter((extra) => needed.length < MIN_VOICES || !extra.includes(bass))
    .map((extra) => [...needed, ...extra])
    .filter((set) => set.length >= fewest && set.length <= most);
}

/** A close part, and for a triad or power chord its wider forms: octave on top, or open. */
function spacings(close, harmony) {
  const [low, middle, high] = close;
  if (close.length < MIN_VOICES) return [{ part: [...close, low + 12], penalty: 0 }];
  if (harmony.tones.length > 3) return [{ part: close, penalty: 0 }];
  return [
    { part: close, penalty: 0 },
    { part: [...close, low + 12], penalty: 3 },
    { part: [low, high, middle + 12], penalty: 4 },
  ];
}

function leftParts(harmony, tones) {
  if (tones.length === 0) return [[0]];
  return tones.map((tone) => [0, ...closeFrom(harmony, tone, tones)]);
}

function shapesOf(harmony) {
  const { tones, third, seventh, sixth } = harmony;
  const named = withoutBass(harmony, tones).filter((t) => t !== DEGREES[5] || tones.length <= 3);
  const needed = mostImportant(named, MAX_TONES);
  const inLeft = [seventh, third, sixth, DEGREES.R]
    .filter((tone) => needed.includes(tone))
    .slice(0, Math.max(0, needed.length - FINGERS));
  const inRight = needed.filter((tone) => !inLeft.includes(tone));

  return toneSets(harmony, inRight).flatMap((set) => {
    // Doubling the bass of a seventh chord says less than sounding its fifth.
    const thin = tones.length > 3 && set.includes(harmony.bass) ? 2 : 0;
    return rotations(harmony, set)
      .flatMap((close) => spacings(close, harmony))
      .flatMap(({ part, penalty }) =>
        leftParts(harmony, inLeft).flatMap((left) =>
          stackParts(left, part, 3, { penalty: penalty + thin })
        )
      );
  });
}

export const TWO_HAND = {
  shapesOf,
  bass: [36, 52],
  rightFrom: 50,
  top: [57, 77],
  idealTop: 67,
  cleanestOnly: true,
};
