import fc from 'fast-check';

import { seeded } from '../../../testing/engine/arbitraries.js';
import { chord } from '../../../testing/engine/notation.js';
import { leadVoices } from '../index.js';
import { poolOf } from './candidates.js';
import { changeCosts } from './changeCost.js';
import { readOptions } from './options.js';

/** The cost of every path through the steps' candidates, by the path's notes. */
function everyPathCost(steps, options) {
  const pools = steps.map((step, s) => poolOf(step, readOptions(options), s === 0));
  const after = (s) => (s + 1) % pools.length;
  const changes = pools.map((pool, s) => changeCosts(pool, pools[after(s)]));
  const paths = pools.reduce(
    (heads, pool) => heads.flatMap((head) => pool.candidates.map((_, i) => [...head, i])),
    [[]]
  );
  const stepCost = (path, s) =>
    pools[s].candidates[path[s]].cost +
    (options.loop || after(s) > 0
      ? changes[s][path[s] * pools[after(s)].candidates.length + path[after(s)]]
      : 0);
  return new Map(
    paths.map((path) => [
      path.map((index, s) => pools[s].candidates[index].notes).join('/'),
      path.reduce((sum, _, s) => sum + stepCost(path, s), 0),
    ])
  );
}

const anyStep = fc.oneof(
  { weight: 1, arbitrary: fc.constant({ chord: chord('C'), voicingNotes: [48, 67, 76] }) },
  {
    weight: 6,
    arbitrary: fc
      .tuple(fc.constantFrom('C', 'Cm7', 'C7', 'Cmaj9', 'C7b9', 'C/E'), fc.nat(11))
      .map(([symbol, root]) => ({ chord: chord(symbol, { root }) })),
  }
);

test.each([
  ['twoHand', 3, false],
  ['twoHand', 3, true],
  ['standard', 3, true],
  ['rootless', 4, false],
  ['rootless', 4, true],
  ['shell', 4, true],
])('no path beats smooth leading in %s, up to %i steps, loop %s', (family, maxLength, loop) => {
  const options = { family, loop, leading: 'smooth' };
  fc.assert(
    fc.property(fc.array(anyStep, { minLength: 2, maxLength }), (steps) => {
      const costs = everyPathCost(steps, options);
      const least = [...costs.values()].reduce((a, b) => Math.min(a, b));
      expect(costs.get(leadVoices(steps, options).join('/'))).toBe(least);
    }),
    seeded(25)
  );
});
