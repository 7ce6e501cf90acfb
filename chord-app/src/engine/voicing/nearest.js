import { compareNotes, spanOf, topOf } from './measures.js';
import { movement } from './movement.js';

function breakTie(previous, a, b) {
  const leap = (notes) => Math.abs(topOf(notes) - topOf(previous));
  return leap(a) - leap(b) || spanOf(a) - spanOf(b) || compareNotes(a, b);
}

function nearestTo(previous, candidates) {
  let best = null;
  let least = Infinity;
  for (let i = 0; i < candidates.length; i++) {
    const { notes } = candidates[i];
    // The bass always moves to the bass, which rules most candidates out at once.
    if (Math.abs(notes[0] - previous[0]) > least) continue;
    const moved = movement(previous, notes);
    if (moved < least || (moved === least && breakTie(previous, notes, best.notes) < 0)) {
      best = candidates[i];
      least = moved;
    }
  }
  return best;
}

/** One candidate from each pool: the first pool's opener, and then always the least movement. */
export function nearestPath(pools) {
  let last = null;
  return pools.map((pool) => (last = last ? nearestTo(last.notes, pool.candidates) : pool.opener));
}
