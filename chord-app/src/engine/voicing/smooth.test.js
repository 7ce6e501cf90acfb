import fc from 'fast-check';

import { seeded } from '../../../testing/engine/arbitraries.js';
import { chord } from '../../../testing/engine/notation.js';
import { leadVoices } from '../index.js';
import { contextsFor } from './asks.js';
import { changeCostBetween } from './costs.js';
import { readOptions } from './options.js';
import { poolsOf } from './pools.js';

/** The cost of the path that leading took, and of the cheapest, found with no short cuts. */
function costsOf(steps, given) {
  const options = readOptions(given);
  const chords = steps.map((step) => step.chord);
  const pools = poolsOf(steps, contextsFor(chords, options), options);
  const changes = pools.map((pool, s) => changeCostBetween(pool, pools[(s + 1) % pools.length]));
  const closing = (last, first) => (options.loop ? changes.at(-1)(last.notes, first.notes) : 0);
  const cheapestThrough = ([starts, ...rest]) =>
    Math.min(
      ...starts.flatMap((start) => {
        let ends = [{ row: start, total: start.cost }];
        rest.forEach((rows, s) => {
          const totalTo = (row) =>
            ends.map((end) => end.total + changes[s](end.row.notes, row.notes));
          ends = rows.map((row) => ({ row, total: row.cost + Math.min(...totalTo(row)) }));
        });
        return ends.map(({ row, total }) => total + closing(row, start));
      })
    );
  const taken = leadVoices(steps, given).map((notes, s) =>
    pools[s].candidates.filter((row) => `${row.notes}` === `${notes}`)
  );
  return [cheapestThrough(taken), cheapestThrough(pools.map((pool) => pool.candidates))];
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

describe.each([false, true])('with loop %s', (loop) => {
  test.each([
    ['standard', true],
    ['solo', false],
    ['twoHand', false],
    ['rootless', true],
    ['shell', false],
  ])(
    'no path beats smooth leading in %s, with automatic inversions %s',
    (family, autoInversions) => {
      const options = { family, loop, autoInversions, leading: 'smooth' };
      fc.assert(
        fc.property(fc.array(anyStep, { minLength: 2, maxLength: 7 }), (steps) => {
          const [taken, least] = costsOf(steps, options);
          expect(taken - least).toBeLessThan(0.02);
        }),
        seeded(12)
      );
    }
  );
});
