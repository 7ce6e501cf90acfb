import { DEFAULT_CHORD } from './chordSpec.js';
import { isTension, MAJOR_SCALE, pitchClass } from './degrees.js';
import { harmonyOf } from './harmony.js';
import { isBlackKey } from './spelling.js';

/** @typedef {{ tonic: number, minor: boolean }} Key */

// With both sevenths, since the dominant of a minor key is mostly major.
const MINOR_SCALE = [0, 2, 3, 5, 7, 8, 10, 11];

// What speaks for a key, beside the share of the song's tones that are in its scale.
const TONIC_SHARE = 0.3;
const TONIC_FIRST = 0.08;
const TONIC_LAST = 0.06;
const CADENCE_SHARE = 0.2;
// The minor scale has a note more, and so fits more by chance.
const MINOR_HANDICAP = 0.02;

const isMinor = (chord) => harmonyOf(chord).has('b3');
const isDominant = (chord) => harmonyOf(chord).has('b7') && !isMinor(chord);

/** The likeliest Key of some chords, of which there is at least one. */
export function keyOf(chords) {
  const shares = new Array(12).fill(0);
  const asTonic = [new Array(12).fill(0), new Array(12).fill(0)];
  chords.forEach((chord, index) => {
    const { tones, has } = harmonyOf(chord);
    const core = tones.filter((tone) => !isTension(tone));
    for (const { interval } of core) {
      shares[pitchClass(chord.root + interval)] += 1 / core.length / chords.length;
    }
    if (has('b5')) return;
    const before = chords[index - 1];
    const resolves = before && isDominant(before) && pitchClass(before.root + 5) === chord.root;
    asTonic[Number(isMinor(chord))][chord.root] +=
      (TONIC_SHARE + (resolves && !isDominant(chord) ? CADENCE_SHARE : 0)) / chords.length +
      (index === 0 ? TONIC_FIRST : 0) +
      (index === chords.length - 1 ? TONIC_LAST : 0);
  });

  let best = { fit: -Infinity };
  // Counting from the first chord settles ties alike in every key.
  for (let step = 0; step < 12; step++) {
    const tonic = pitchClass(chords[0].root + step);
    for (const minor of [false, true]) {
      const scale = minor ? MINOR_SCALE : MAJOR_SCALE;
      const inScale = scale.reduce((sum, degree) => sum + shares[pitchClass(tonic + degree)], 0);
      const fit = inScale + asTonic[Number(minor)][tonic] - (minor ? MINOR_HANDICAP : 0);
      if (fit > best.fit) best = { fit, tonic, minor };
    }
  }
  return { tonic: best.tonic, minor: best.minor };
}

// Notes are placed on the line of fifths: F is -1, C is 0, G is 1 and F♯ is 6.
const placeFrom = (lowest, pitch) => lowest + pitchClass(7 * pitch - lowest);
const LETTERS_IN_FIFTHS = 'FCGDAEB';

/** A key's sharps, negative for flats. Of the keys with six, F♯ major and E♭ minor are the usual. */
const signatureOf = ({ tonic, minor }) => (minor ? placeFrom(-6, tonic + 3) : placeFrom(-5, tonic));

/** Outside the key, major chords take flats (♭VII), and diminished chords take sharps (♯i°). */
function flattestRoot(chord) {
  if (!isMinor(chord)) return -6;
  return harmonyOf(chord).has('b5') ? -1 : -4;
}

/** A chord with its root spelled as it is in a Key. */
export function spelledIn(key, { letter, ...chord }) {
  const signature = signatureOf(key);
  const place = placeFrom(signature + flattestRoot(chord), chord.root);
  if (isBlackKey(chord.root)) return { ...chord, spelling: place > 0 ? 'sharp' : 'flat' };
  // C♭ and E♯ are written only where the key signature has them.
  const isSigned = Math.abs(signature) === 6 && place === (signature > 0 ? 11 : -7);
  return {
    ...chord,
    spelling: signature > 0 ? 'sharp' : 'flat',
    ...(isSigned && { letter: LETTERS_IN_FIFTHS.at((place + 1) % 7) }),
  };
}

/** The tonic triad of some steps' likeliest key, spelled as they spell it. Null without a chord. */
export function tonicOf(steps) {
  const chords = steps.map((step) => step.chord).filter(Boolean);
  if (chords.length === 0) return null;
  const key = keyOf(chords);
  const triad = { ...DEFAULT_CHORD, root: key.tonic, quality: key.minor ? 'min' : 'maj' };
  const written = chords.find((chord) => chord.root === key.tonic);
  return written ? { ...triad, spelling: written.spelling } : spelledIn(key, triad);
}
