import { createMemo } from '../memo.js';
import { harmonyOf } from '../theory/harmony.js';
import { leastStretch, withinReach } from './hands.js';
import { layoutOf, placeHome } from './home.js';
import {
  compareNotes,
  countFaults,
  countLowClusters,
  countMuddy,
  HIGHEST_NOTE,
  sameNotes,
  spanOf,
  transpose,
} from './measures.js';

const remember = createMemo(512);

/** Home, and every shape that is at least as wide and as clean. */
function worthyShapes({ home, shapes }, harmony) {
  const measure = (shape) => ({
    shape,
    span: spanOf(shape),
    faults: countFaults(shape, harmony),
    stretch: leastStretch(shape),
  });
  const first = measure(home);
  const others = shapes
    .filter((shape) => spanOf(shape) >= first.span && !sameNotes(shape, home))
    .map(measure)
    .filter(({ faults }) => faults <= first.faults);
  return [first, ...others];
}

const byRank = (a, b) =>
  a.span - b.span ||
  a.lowClusters - b.lowClusters ||
  b.isHome - a.isHome ||
  a.muddy - b.muddy ||
  compareNotes(a.notes, b.notes);

/** The standard family's rows, best first: every worthy shape on the bass of the home voicing. */
export function standardRows(chord, reach) {
  const layout = layoutOf(chord);
  const [bass] = placeHome(chord).notes;
  const rows = remember(layout, () => worthyShapes(layout, harmonyOf(chord)))
    .filter(({ span }) => bass + span <= HIGHEST_NOTE)
    .map(({ shape, span, faults, stretch }) => {
      const notes = transpose(shape, bass);
      return {
        notes,
        span,
        faults,
        stretch,
        isHome: shape === layout.home,
        muddy: countMuddy(notes),
        lowClusters: countLowClusters(notes),
      };
    });
  return withinReach(rows, reach).sort(byRank);
}
