import { pitchClass } from '../theory/degrees.js';
import { topOf } from './measures.js';
import { movement } from './movement.js';

// A candidate's own cost is in the same units: a semitone of movement is worth four.
const SEMITONE = 4;
// For each semitone by which the top voice moves further than a whole step.
const TOP_LEAP = 3;
const UNRESOLVED_SEVENTH = 16;
const RESTLESS_REPEAT = 1000;

/** Whether the next chord has a note for this one's seventh to fall to by step. */
function seventhCanFall({ seventh }, next) {
  const isTarget = (note) => [1, 2].includes(pitchClass(seventh - note));
  return seventh >= 0 && next.candidates.some(({ notes }) => notes.some(isTarget));
}

/** Holding the seventh over, as a suspension, is as good as letting it fall. */
function resolves(seventh, notes) {
  for (let i = 0; i < notes.length; i++) if (notes[i] >= seventh - 2) return notes[i] <= seventh;
  return false;
}

/** The cost of every change between two pools: from candidate i to j at `i * to.length + j`. */
export function changeCosts(fromPool, toPool) {
  const repeats = fromPool.chordKey === toPool.chordKey;
  const falls = !repeats && seventhCanFall(fromPool, toPool);
  const targets = toPool.candidates.map(({ notes }) => notes);
  const tops = targets.map(topOf);
  const costs = new Uint16Array(fromPool.candidates.length * targets.length);
  let index = 0;
  for (const { notes } of fromPool.candidates) {
    const top = topOf(notes);
    const seventh = falls && notes.find((note) => note % 12 === fromPool.seventh);
    for (let j = 0; j < targets.length; j++) {
      const moved = movement(notes, targets[j]);
      const leap = top > tops[j] ? top - tops[j] : tops[j] - top;
      costs[index++] =
        SEMITONE * moved +
        (leap > 2 ? TOP_LEAP * (leap - 2) : 0) +
        (seventh && !resolves(seventh, targets[j]) ? UNRESOLVED_SEVENTH : 0) +
        (repeats && moved > 0 ? RESTLESS_REPEAT : 0);
    }
  }
  return costs;
}
