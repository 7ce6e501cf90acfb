import { DEGREES, LOWEST_NOTE, mostImportant, pitchClass } from '../../theory/degrees.js';
import { degreeOf } from '../../theory/harmony.js';
import { givesWay } from '../colour/palette.js';
import { roleOf } from './habits.js';

// With no melody, the outer notes are tried this far, which covers nearly all that pianists play.
const FREE_TOPS = [59, 82];
const HIGHEST_FREE_BASS = 57;
const HIGHEST_BASS = 71;
const MIDDLE_C = 60;

function keysOf(pitch, lowest, highest) {
  const keys = [];
  for (let note = lowest + pitchClass(pitch - lowest); note <= highest; note += 12) keys.push(note);
  return keys;
}

/**
 * The Searches to try for a chord, until one finds something. The first needs every tone but a
 * perfect fifth. Under a low melody there may be no clear room for them all, so the others need
 * ever fewer; below middle C they take mud before they lose the third or seventh.
 */
export function* searchesFor({ chord, palette, topNote, reach, shift }, weights) {
  const pitchOf = (tone) => pitchClass(chord.root + tone.interval);
  const melody = topNote === null ? null : degreeOf(chord, topNote);
  const tones = palette.tones.filter((tone) => !melody || !givesWay(tone, melody, palette));
  const roles = new Array(12).fill(null);
  for (const tone of [melody, ...tones, palette.bass]) {
    if (tone) roles[pitchOf(tone)] = roleOf(palette, tone);
  }

  const [lowestTop, highestTop] = FREE_TOPS.map((note) => note + shift);
  const tops = melody ? [topNote] : tones.flatMap((t) => keysOf(pitchOf(t), lowestTop, highestTop));
  const highestBass = melody ? HIGHEST_BASS : HIGHEST_FREE_BASS + shift;
  const outerNotes = keysOf(pitchOf(palette.bass), LOWEST_NOTE, highestBass).flatMap((bass) =>
    tops.filter((top) => top > bass).map((top) => [bass, top])
  );
  const needing = (needs, allowsMud) => {
    const needed = needs.reduce((set, tone) => set | (1 << pitchOf(tone)), 0);
    return { weights, outerNotes, roles, needed, reach, shift, allowsMud };
  };

  const isSpare = (tone) => tone === DEGREES[5] && tones.length > 2;
  const inner = tones.filter(
    (tone) => !isSpare(tone) && tone !== palette.bass && tone.interval !== melody?.interval
  );
  const guides = inner.filter((tone) => tone === palette.third || tone === palette.seventh);
  for (let count = inner.length; count > 0; count--) {
    const needs = mostImportant(inner, count);
    yield needing(needs, false);
    if (melody && topNote < MIDDLE_C && count <= guides.length) yield needing(needs, true);
  }
  yield needing([], false);
}
