import { createMemo } from '../memo.js';
import { changeCosts } from './changeCost.js';

const remember = createMemo(2048);

const changesBetween = (from, to) => remember(`${from.id} ${to.id}`, () => changeCosts(from, to));

/**
 * Works back from the last pool. `totals[s][i]` is the least cost from candidate i of step s to
 * the end, where ending on the last pool's candidate i costs `endings[i]`.
 */
function costsToEnd(pools, changes, endings) {
  const last = pools.length - 1;
  const totals = new Array(pools.length);
  totals[last] = pools[last].candidates.map(({ cost }, i) => cost + endings[i]);
  for (let s = last - 1; s >= 0; s--) {
    const next = totals[s + 1];
    const costs = changes[s];
    const width = next.length;
    totals[s] = pools[s].candidates.map(({ cost }, i) => {
      let least = Infinity;
      for (let j = 0, at = i * width; j < width; j++, at++) {
        if (next[j] < least && costs[at] + next[j] < least) least = costs[at] + next[j];
      }
      return cost + least;
    });
  }
  return totals;
}

const indexOfLeast = (values) => values.indexOf(Math.min(...values));

function follow(pools, changes, totals, start) {
  let index = start;
  return pools.map((pool, s) => {
    if (s > 0) {
      const row = index * totals[s].length;
      index = indexOfLeast(totals[s].map((total, j) => changes[s - 1][row + j] + total));
    }
    return pool.candidates[index];
  });
}

/**
 * A loop must end by returning to the candidate that it started on, so each start is a search of
 * its own. The open-ended costs bound those from below, which spares most of the searches.
 */
function bestLoop(pools, changes, openTotals) {
  const first = pools[0];
  const last = pools[pools.length - 1];
  const closing = changesBetween(last, first);
  const starts = first.candidates.map((_, start) => {
    const endings = last.candidates.map((__, i) => closing[i * first.candidates.length + start]);
    return { start, endings, bound: openTotals[0][start] + Math.min(...endings) };
  });
  let best = { cost: Infinity };
  for (const { start, endings, bound } of starts.sort((a, b) => a.bound - b.bound)) {
    if (bound >= best.cost) break;
    const totals = costsToEnd(pools, changes, endings);
    if (totals[0][start] < best.cost) best = { cost: totals[0][start], totals, start };
  }
  return follow(pools, changes, best.totals, best.start);
}

/** The cheapest path through one candidate of each pool; with `loop`, back to its start. */
export function smoothPath(pools, loop) {
  if (pools.length === 0) return [];
  const changes = pools.slice(1).map((pool, s) => changesBetween(pools[s], pool));
  const freeEndings = pools[pools.length - 1].candidates.map(() => 0);
  const totals = costsToEnd(pools, changes, freeEndings);
  if (loop && pools.length > 1) return bestLoop(pools, changes, totals);
  return follow(pools, changes, totals, indexOfLeast(totals[0]));
}
