import { createMemo } from '../../memo.js';
import { DEGREES, isTension, MAJOR_SCALE, pitchClass } from '../../theory/degrees.js';
import { harmonyOf } from '../../theory/harmony.js';
import { WEIGHTS } from '../costs.js';

// A key here is the seven notes of a major scale, named by its tonic. A minor key counts as its
// relative major, with a dominant on the third degree.

const PITCHES = Array.from({ length: 12 }, (_, pitch) => pitch);
// The degrees of the scale, from the likeliest root to the least likely: I V ii vi IV vii iii.
const LIKELY_ROOTS = [0, 7, 2, 9, 5, 11, 4];
const RELATIVE_MINOR = 9;

const remember = createMemo(512);

/** How badly a harmony fits a key in which its root is `degree` semitones over the tonic. */
function misfit({ tones, has }, degree) {
  // A diminished seventh passes between the chords of any key.
  if (has('bb7')) return 0;
  const isBorrowed = (tone) =>
    isTension(tone) ||
    (tone === DEGREES[3] && has('b7')) ||
    (degree === RELATIVE_MINOR && has('b3') && [DEGREES[6], DEGREES[7]].includes(tone));
  const cost = tones
    .filter((tone) => !MAJOR_SCALE.includes(pitchClass(degree + tone.interval)))
    .reduce(
      (sum, tone) => sum + (isBorrowed(tone) ? WEIGHTS.borrowedTone : 1),
      WEIGHTS.unlikelyRoot * Math.max(0, LIKELY_ROOTS.indexOf(degree))
    );
  return has(3) && has('b7') ? Math.min(cost, WEIGHTS.chromaticDominant) : cost;
}

/** The local key of each chord: the keys that fit best with the fewest changes. */
export function localKeys(chords) {
  let totals = PITCHES.map(() => 0);
  const history = chords.map((chord) => {
    const harmony = harmonyOf(chord);
    const misfits = remember(harmony, () => PITCHES.map((degree) => misfit(harmony, degree)));
    const afterChange = Math.min(...totals) + WEIGHTS.keyChange;
    totals = totals.map(
      (total, key) => Math.min(total, afterChange) + misfits[(chord.root + 12 - key) % 12]
    );
    return totals;
  });

  const keys = new Array(chords.length);
  for (let s = chords.length - 1; s >= 0; s--) {
    const least = Math.min(...history[s]);
    const stays = history[s][keys[s + 1]] <= least + WEIGHTS.keyChange;
    keys[s] = stays ? keys[s + 1] : history[s].indexOf(least);
  }
  return keys;
}
