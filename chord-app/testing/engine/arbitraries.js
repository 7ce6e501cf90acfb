import fc from 'fast-check';

import { SPELLINGS, SPREADS } from '../../src/engine/index.js';
import { CHORD_TYPES, positionsOf } from './chordSpace.js';

/** Any valid ChordSpec. Half are inversions and half have a slash bass. */
export const anyChord = fc
  .record({
    type: fc.constantFrom(...CHORD_TYPES),
    root: fc.nat(11),
    spelling: fc.constantFrom(...SPELLINGS),
    spread: fc.constantFrom(...SPREADS),
    octaveShift: fc.constantFrom(0, 0, 0, -2, -1, 1, 2),
    slash: fc.boolean(),
    position: fc.nat(11),
  })
  .map(({ type, slash, position, ...fields }) => {
    const positions = positionsOf({ ...type, ...fields }).filter((c) => 'bass' in c === slash);
    return positions[position % positions.length];
  });

export const seeded = (numRuns) => ({ seed: 2027, numRuns });
