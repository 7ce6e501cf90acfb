import { DEGREES } from '../../theory/degrees.js';
import { distaste, fittedCost, registerCost, shapeCost } from '../costs.js';
import { FINGERS, leastStretch } from '../hands.js';
import { countFaults, countMuddy, topOf, transpose } from '../measures.js';

// An octave on a bass under this A is the left hand's, and no second voice.
const LOW_OCTAVE = 45;
const MAJOR_THIRD = 4;

/** Gives `typicality(notes)`: the share of notes in common with the found ones, by their odds. */
function typicalityAmong(found) {
  const oddsOfNote = new Float64Array(128);
  let total = 0;
  let noteCount = 0;
  for (const { notes, score } of found) {
    const odds = Math.exp(score);
    total += odds;
    noteCount += odds * notes.length;
    for (let i = 0; i < notes.length; i++) oddsOfNote[notes[i]] += odds;
  }
  return (notes) => {
    let shared = 0;
    for (let i = 0; i < notes.length; i++) shared += oddsOfNote[notes[i]];
    return (2 * shared) / (total * notes.length + noteCount);
  };
}

/** The tones that want to move by step, which two voices cannot both do. */
const tendencyTones = ({ bass, third, seventh }) => [
  ...(seventh ? [seventh] : []),
  ...(third === DEGREES[3] && (bass === third || seventh === DEGREES.b7) ? [third] : []),
];

/** Gives the distaste for some notes, by rules of thumb that the weights cannot see. */
function distasteFor({ chord, palette, topNote, shift }, idealTop) {
  // Pianists do double a melody, whatever its tone.
  const tendencies = tendencyTones(palette)
    .map((tone) => (chord.root + tone.interval) % 12)
    .filter((pitch) => topNote === null || pitch !== topNote % 12)
    .reduce((set, pitch) => set | (1 << pitch), 0);

  return (notes) => {
    const shape = transpose(notes, -notes[0]);
    let doublings = 0;
    let clusters = 0;
    let seen = 1 << (notes[0] % 12);
    for (let i = 1; i < notes.length; i++) {
      const tone = 1 << (notes[i] % 12);
      const isBassOctave = i === 1 && shape[i] === 12 && notes[0] < LOW_OCTAVE;
      if (seen & tone & tendencies && !isBassOctave) doublings++;
      if (i > 1 && notes[i] - notes[i - 2] <= MAJOR_THIRD) clusters++;
      if (i >= FINGERS && notes[i] - notes[i + 1 - FINGERS] <= 12) clusters++;
      seen |= tone;
    }
    const usual =
      shapeCost(shape, countFaults(shape, palette), leastStretch(notes)) +
      (topNote === null && idealTop ? registerCost(topOf(notes), idealTop + shift) : 0);
    return distaste(notes, usual, doublings, clusters);
  };
}

/**
 * The Rows for what a search `found`. The likeliest voicing is often an oddity, so the cheapest is
 * the one that shares most notes with the other likely ones.
 */
export function judge(found, ask, idealTop) {
  const distasteOf = distasteFor(ask, idealTop);
  const judged = found.map(({ notes, score }) => {
    const dislike = distasteOf(notes);
    return { notes, dislike, score: score - dislike };
  });
  const typicality = typicalityAmong(judged);
  const costs = judged.map(({ notes, dislike }) =>
    fittedCost(typicality(notes), dislike, ask.topNote !== null)
  );
  // Costs count from the best, so that one inversion's compare with another's.
  const least = Math.min(...costs);
  return judged.map(({ notes }, i) => ({
    notes,
    cost: costs[i] - least,
    muddy: countMuddy(notes),
  }));
}
