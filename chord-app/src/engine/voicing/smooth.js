import { createMemo } from '../memo.js';
import { changeCostBetween } from './costs.js';

/**
 * The least cost from each candidate of a step to the end, counted from the best of them. What
 * happens far ahead soon stops changing these, so equal outlooks are one object, and an edit works
 * out only the steps near it.
 *
 * @typedef {{ id: number, totals: number[] }} Outlook
 */

// Totals are kept to this fraction of a semitone, so that equal ones compare equal.
const GRAIN = 1024;
const NEGLIGIBLE = 0.01;

const changes = createMemo(1024);
const outlooks = createMemo(2048);
const stepsBack = createMemo(2048);
let outlookCount = 0;

const leastOf = (values) => Math.min(...values);

/** The Outlook of some totals, and the `least` of them. */
function outlookOf(totals) {
  const least = leastOf(totals);
  const grains = totals.map((total) => Math.round((total - least) * GRAIN));
  const create = () => ({ id: outlookCount++, totals: grains.map((grain) => grain / GRAIN) });
  return { outlook: outlooks(grains.join(), create), least };
}

/** The change from one Pool to the next. Its `costs` are filled in as the search needs them. */
const changeOf = (from, to) =>
  changes(`${from.id} ${to.id}`, () => ({
    costOf: changeCostBetween(from, to),
    costs: new Float64Array(from.candidates.length * to.candidates.length).fill(-1),
  }));

function weigh(fromPool, toPool, after) {
  const { costOf, costs } = changeOf(fromPool, toPool);
  const to = toPool.candidates;
  const width = to.length;
  const order = to.map((_, j) => j).sort((a, b) => after[a] - after[b]);
  const next = [];
  const totals = fromPool.candidates.map(({ notes, cost }, i) => {
    const bass = notes[0];
    const top = notes[notes.length - 1];
    let least = Infinity;
    for (let k = 0; k < width; k++) {
      const j = order[k];
      const rest = after[j];
      if (rest >= least) break;
      let change = costs[i * width + j];
      if (change < 0) {
        // The outer voices move at least this far, which rules out most pairs unweighed.
        const target = to[j].notes;
        const low = bass - target[0];
        const high = top - target[target.length - 1];
        if (rest + (low < 0 ? -low : low) + (high < 0 ? -high : high) >= least) continue;
        change = costs[i * width + j] = costOf(notes, target);
      }
      if (change + rest < least) {
        least = change + rest;
        next[i] = j;
      }
    }
    return cost + least;
  });
  return { ...outlookOf(totals), next };
}

/** From a step's Outlook to that of the step before, and the `next` that each candidate takes. */
const stepBack = (from, to, { id, totals }) =>
  stepsBack(`${from.id} ${to.id} ${id}`, () => weigh(from, to, totals));

/**
 * Works back from the last step's `endings`. Gives the least cost from each first candidate as
 * `totals`, and `follow(start)`, which gives the index of every step's candidate on that route.
 */
function routesTo(endings, pools) {
  let { outlook, least: offset } = outlookOf(endings);
  const nexts = new Array(pools.length - 1);
  for (let s = pools.length - 2; s >= 0; s--) {
    const step = stepBack(pools[s], pools[s + 1], outlook);
    outlook = step.outlook;
    offset += step.least;
    nexts[s] = step.next;
  }
  return {
    totals: outlook.totals.map((total) => total + offset),
    follow: (start) => pools.map((_, s) => (s > 0 ? (start = nexts[s - 1][start]) : start)),
  };
}

const cheapestRoute = ({ totals, follow }) => follow(totals.indexOf(leastOf(totals)));

/**
 * A loop must end by returning to the candidate that it started on, so each start is a search of
 * its own. Going round twice, without that demand, gives a lower bound for each start and a guess
 * at the best, which nearly always spares all the other searches.
 */
function cheapestLoop(pools, once) {
  const [first, last] = [pools[0], pools[pools.length - 1]];
  const { outlook: again } = outlookOf(once.totals);
  const turn = stepBack(last, first, again);
  const twice = routesTo(turn.outlook.totals, pools);
  const bounds = twice.totals.map((total, start) => total + turn.least - again.totals[start]);
  const guess = turn.next[cheapestRoute(twice).pop()];

  const { costOf } = changeOf(last, first);
  let best = { cost: Infinity };
  for (const start of [guess, ...bounds.keys()]) {
    if (bounds[start] > best.cost - NEGLIGIBLE) continue;
    const { notes: opening } = first.candidates[start];
    const endings = last.candidates.map(({ notes, cost }) => cost + costOf(notes, opening));
    const { totals, follow } = routesTo(endings, pools);
    if (totals[start] < best.cost) best = { cost: totals[start], route: follow(start) };
  }
  return best.route;
}

/** The cheapest path through one candidate of each Pool; with `loop`, back to its start. */
export function smoothPath(pools, loop) {
  if (pools.length === 0) return [];
  const endings = pools[pools.length - 1].candidates.map(({ cost }) => cost);
  const once = routesTo(endings, pools);
  const route = loop && pools.length > 1 ? cheapestLoop(pools, once) : cheapestRoute(once);
  return route.map((index, s) => pools[s].candidates[index]);
}
