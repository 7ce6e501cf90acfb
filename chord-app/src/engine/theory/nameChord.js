import { blockedTones, DEFAULT_CHORD } from './chordSpec.js';
import { DEGREES, FIFTHS, pitchClass, SEVENTHS } from './degrees.js';
import { harmonyOf, overBass } from './harmony.js';
import { spelledIn } from './keys.js';
import { checkNotes } from './spelling.js';
import { BASES } from './stack.js';

// A name's cost is the sum of what is unusual in it. The cheapest is the likeliest.
const QUALITY_COSTS = {
  maj: 0,
  min: 0,
  7: 0.5,
  m7: 0.5,
  maj7: 0.5,
  m7b5: 1,
  dim: 1,
  dim7: 1,
  6: 1.5,
  m6: 1.5,
  sus4: 1.5,
  '7sus4': 1.5,
  aug: 1.5,
  5: 2,
  sus2: 2,
  mMaj7: 2,
  '7no3': 3.5,
  '7sus2': 3.5,
};
const VARIANT_COST = 3.5;
// Each tone's cost on a dominant seventh, and on any other chord.
const TONE_COSTS = {
  9: [0.5, 1],
  11: [3, 1.5],
  13: [1, 2],
  b5: [2, 3],
  '#5': [1.5, 3],
  b9: [1, 5],
  '#9': [1.5, 5],
  '#11': [1.5, 2.5],
  b13: [2, 4],
};
const BASS_COSTS = { root: 0, inversion: 1.5, tension: 4, dominant: 1.8, outside: 3.5 };
// F/G and Dm7/G, which is how most pianists write G9sus4: the bass is a 2nd or a 4th above the root.
const DOMINANT_BASSES = [2, 5];
const NO_FIFTH_COST = 1.1;
const NO_FIFTH_OVER_BASS_COST = 2;
const NO_ROOT_COST = 20;
const UNNAMED_NOTE_COST = 100;
// A name that costs this much more than the likeliest is not worth offering.
const FAR_FETCHED = 5;

// The tone that each interval above the root is, when a base does not have it.
const TENSIONS = { 1: 'b9', 2: 9, 3: '#9', 5: 11, 6: '#11', 8: 'b13', 9: 13 };
const ALTERED_FIFTHS = { 6: 'b5', 8: '#5' };

/** Builds on a base with the `intervals` that sound. Gives the chord's type and its cost, or null. */
function build({ fields, tones }, intervals) {
  const sounds = (tone) => intervals.includes(tone.interval);
  const missing = tones.filter((tone) => !sounds(tone) && tone !== DEGREES.R);
  if (missing.some((tone) => tone !== DEGREES[5])) return null;
  const hasSeventh = tones.some((tone) => SEVENTHS.includes(tone));
  const type = { ...fields, extensions: [], alterations: [] };
  let cost = QUALITY_COSTS[fields.quality] + (fields.sus || fields.omit ? VARIANT_COST : 0);
  let lacksFifth = missing.length > 0;

  for (const interval of intervals) {
    if (tones.some((tone) => tone.interval === interval)) continue;
    const id = (lacksFifth && ALTERED_FIFTHS[interval]) || TENSIONS[interval];
    // A 13 would bring a seventh that does not sound.
    if (!id || blockedTones(type).includes(id) || (id === 13 && !hasSeventh)) {
      cost += UNNAMED_NOTE_COST;
      continue;
    }
    type[Number.isInteger(id) ? 'extensions' : 'alterations'].push(id);
    cost += TONE_COSTS[id][fields.quality === '7' ? 0 : 1];
    if (FIFTHS.includes(DEGREES[id])) lacksFifth = false;
  }
  type.alterations.sort((a, b) => DEGREES[a].semitones - DEGREES[b].semitones);
  return { type, cost, lacksFifth };
}

function bassCost(bassInterval, { tones }, isOutside) {
  if (bassInterval === 0) return BASS_COSTS.root;
  if (isOutside) return BASS_COSTS[DOMINANT_BASSES.includes(bassInterval) ? 'dominant' : 'outside'];
  return BASS_COSTS[tones.some((tone) => tone.interval === bassInterval) ? 'inversion' : 'tension'];
}

/** Every name on one root: with the bass as a tone of the chord, and with the bass outside it. */
function namesOn(root, pitches, bass) {
  const all = pitches.map((pitch) => pitchClass(pitch - root)).sort((a, b) => a - b);
  const bassInterval = pitchClass(bass - root);
  const upper = all.filter((interval) => interval !== bassInterval);
  const choices = bassInterval === 0 || upper.length < 3 ? [all] : [all, upper];
  return choices.flatMap((intervals) =>
    BASES.flatMap((base) => {
      const built = build(base, intervals);
      if (!built) return [];
      const fifthCost = bassInterval === 0 ? NO_FIFTH_COST : NO_FIFTH_OVER_BASS_COST;
      const cost =
        built.cost +
        bassCost(bassInterval, base, intervals === upper) +
        (built.lacksFifth ? fifthCost : 0) +
        (all[0] === 0 ? 0 : NO_ROOT_COST);
      return [{ root, type: built.type, cost }];
    })
  );
}

const cheapestFirst = (names) => names.sort((a, b) => a.cost - b.cost);

/**
 * Names MIDI notes: ChordSpecs, likeliest first, with the lowest note as their bass.
 * [52, 55, 60] gives C/E first. A name may have a fifth that does not sound. Only where no chord
 * holds all the notes does it leave some out. One pitch class has no name.
 */
export function nameChord(notes) {
  checkNotes(notes);
  const pitches = [...new Set(notes.map(pitchClass))];
  if (pitches.length < 2) return [];
  const bass = pitchClass(notes.reduce((a, b) => Math.min(a, b)));
  const on = (roots) => roots.flatMap((root) => namesOn(root, pitches, bass));
  const fromBass = Array.from({ length: 12 }, (_, step) => pitchClass(bass + step));
  let names = cheapestFirst(on(fromBass.filter((root) => pitches.includes(root))));
  if (names.length === 0 || names[0].cost >= UNNAMED_NOTE_COST) names = cheapestFirst(on(fromBass));

  const chords = new Map();
  for (const name of names) {
    if (name.cost > names[0].cost + FAR_FETCHED) break;
    const chord = overBass({ ...DEFAULT_CHORD, root: name.root, ...name.type }, bass);
    // One name for each root: the others only call the same notes something rarer.
    if (chords.has(chord.root)) continue;
    const key = { tonic: chord.root, minor: harmonyOf(chord).has('b3') };
    chords.set(chord.root, spelledIn(key, chord));
  }
  return [...chords.values()];
}
