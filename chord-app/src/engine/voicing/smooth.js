import { createMemo } from '../memo.js';
import { changeCostBetween } from './costs.js';

const ROUNDING = 1e-7;

const remember = createMemo(4096);

/** The change from one Pool to the next. Its `costs` are filled in as the search needs them. */
const changeOf = (from, to) =>
  remember(`${from.id} ${to.id}`, () => ({
    from: from.candidates,
    to: to.candidates,
    costOf: changeCostBetween(from, to),
    costs: new Float64Array(from.candidates.length * to.candidates.length).fill(-1),
  }));

/**
 * One step back from the end. Given the least cost from each candidate after a change to the end,
 * gives the same `totals` for the candidates before it, and the `next` that each goes on to.
 */
function stepBack({ from, to, costOf, costs }, after) {
  const width = to.length;
  const order = to.map((_, j) => j).sort((a, b) => after[a] - after[b]);
  const totals = new Array(from.length);
  const next = new Array(from.length);
  for (let i = 0; i < from.length; i++) {
    const { notes, cost } = from[i];
    let least = Infinity;
    for (let k = 0; k < width; k++) {
      const j = order[k];
      if (after[j] >= least) break;
      let change = costs[i * width + j];
      if (change < 0) {
        // The outer voices move at least this far, which rules out most pairs unweighed.
        const target = to[j].notes;
        const low = notes[0] - target[0];
        const high = notes[notes.length - 1] - target[target.length - 1];
        if (after[j] + (low < 0 ? -low : low) + (high < 0 ? -high : high) >= least) continue;
        change = costs[i * width + j] = costOf(notes, target);
      }
      if (change + after[j] < least) {
        least = change + after[j];
        next[i] = j;
      }
    }
    totals[i] = cost + least;
  }
  return { totals, next };
}

const differEvenly = (a, b) =>
  a.every((total, i) => Math.abs(total - b[i] - a[0] + b[0]) < ROUNDING);

/**
 * The `{ totals, next }` of every step, given the last step's totals. An ending soon stops
 * mattering to earlier steps, so once the totals run parallel to those of a `known` route, the
 * rest are that route's plus an `offset`.
 */
function routesTo(endings, changes, known) {
  const steps = known ? known.steps.slice() : [];
  steps[changes.length] = { totals: endings };
  for (let s = changes.length - 1; s >= 0; s--) {
    const { totals } = (steps[s] = stepBack(changes[s], steps[s + 1].totals));
    if (known && s > 0 && differEvenly(totals, known.steps[s].totals)) {
      return { steps, offset: totals[0] - known.steps[s].totals[0] };
    }
  }
  return { steps, offset: 0 };
}

const indexOfLeast = (values) => values.indexOf(Math.min(...values));

/** The index of each step's candidate, on the route from a start. */
function follow({ steps }, start) {
  let index = start;
  return steps.map((_, s) => (s > 0 ? (index = steps[s - 1].next[index]) : index));
}

/**
 * A loop must end by returning to the candidate that it started on, so each start is a search of
 * its own. Going round twice, without that demand, gives a lower bound for each start and a guess
 * at the best, which nearly always spares all the other searches.
 */
function bestLoop(closing, changes, open) {
  const { from, to, costOf } = closing;
  const once = open.steps[0].totals;
  const turn = stepBack(closing, once);
  const twice = routesTo(turn.totals, changes, open);
  const bounds = twice.steps[0].totals.map((total, start) => total + twice.offset - once[start]);
  const guess = turn.next[follow(twice, indexOfLeast(once))[changes.length]];

  let best = { cost: Infinity };
  for (const start of [guess, ...to.keys()]) {
    if (bounds[start] > best.cost - ROUNDING) continue;
    const endings = from.map(({ notes, cost }) => cost + costOf(notes, to[start].notes));
    const route = routesTo(endings, changes, open);
    const cost = route.steps[0].totals[start] + route.offset;
    if (cost < best.cost) best = { cost, route, start };
  }
  return follow(best.route, best.start);
}

/** The cheapest path through one candidate of each Pool; with `loop`, back to its start. */
export function smoothPath(pools, loop) {
  if (pools.length === 0) return [];
  const last = pools[pools.length - 1];
  const changes = pools.slice(1).map((pool, s) => changeOf(pools[s], pool));
  const open = routesTo(
    last.candidates.map(({ cost }) => cost),
    changes
  );
  const path =
    loop && pools.length > 1
      ? bestLoop(changeOf(last, pools[0]), changes, open)
      : follow(open, indexOfLeast(open.steps[0].totals));
  return path.map((index, s) => pools[s].candidates[index]);
}
