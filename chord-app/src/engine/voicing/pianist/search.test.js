import fc from 'fast-check';

import { seeded } from '../../../../testing/engine/arbitraries.js';
import { chord } from '../../../../testing/engine/notation.js';
import { askFor, contextAlone } from '../asks.js';
import { readOptions } from '../options.js';
import { bySemitone, scoreOf } from './habits.js';
import { likeliest } from './search.js';
import { searchesFor } from './searches.js';
import { SOLO_WEIGHTS } from './weights.js';

const weights = bySemitone(SOLO_WEIGHTS);
const options = readOptions({ family: 'solo' });

const anySearch = fc
  .tuple(
    fc.constantFrom('C', 'Cm7', 'C7b9', 'C/E', 'Cmaj9'),
    fc.nat(11),
    fc.integer({ min: 67, max: 84 })
  )
  .map(([symbol, root, topNote]) => {
    const ask = askFor(chord(symbol, { root }), topNote, contextAlone(options), options);
    return searchesFor(ask, weights).next().value;
  });

test('the search scores a voicing just as the fitting does', () => {
  fc.assert(
    fc.property(anySearch, (search) => {
      for (const { notes, score } of likeliest(search, 24)) {
        expect(score).toBeCloseTo(scoreOf(weights, notes, search.roles));
      }
    }),
    seeded(30)
  );
});

test('a search that stops early has found the likeliest ten of all', () => {
  const bestTen = (found) =>
    found
      .map(({ score }) => score)
      .sort((a, b) => b - a)
      .slice(0, 10);
  fc.assert(
    fc.property(anySearch, (search) => {
      expect(bestTen(likeliest(search, 24))).toEqual(bestTen(likeliest(search, Infinity)));
    }),
    seeded(30)
  );
});
