import { createMemo } from '../memo.js';
import { byStillness } from './costs.js';
import { topOf } from './measures.js';
import { movement } from './movement.js';

const remember = createMemo(8192);

/** The index of the candidate that moves least from some notes. */
function nearestTo(previous, candidates) {
  const [bass] = previous;
  const top = topOf(previous);
  let best = -1;
  let least = Infinity;
  for (let i = 0; i < candidates.length; i++) {
    const { notes } = candidates[i];
    // The outer voices move at least this far, which rules most candidates out at once.
    if (Math.abs(notes[0] - bass) + Math.abs(notes[notes.length - 1] - top) > least) continue;
    const moved = movement(previous, notes);
    if (
      moved < least ||
      (moved === least && byStillness(previous, notes, candidates[best].notes) < 0)
    ) {
      best = i;
      least = moved;
    }
  }
  return best;
}

/** One candidate from each Pool: the first one's opener, and then always the least movement. */
export function nearestPath(pools) {
  let last = null;
  let from = '';
  return pools.map(({ id, candidates, opener }) => {
    const index = last && remember(`${from} ${id}`, () => nearestTo(last.notes, candidates));
    from = `${id} ${index}`;
    return (last = last ? candidates[index] : opener);
  });
}
