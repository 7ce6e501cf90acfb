import fc from 'fast-check';

import { barPlaces, rebarredLengths } from '../index.js';

const stepsOf = (lengths) => lengths.map((durationBeats) => ({ durationBeats }));
const rebar = (lengths, from, to) => rebarredLengths(stepsOf(lengths), from, to);
const barsOf = (lengths, beats) => barPlaces(stepsOf(lengths), beats).map(({ bar }) => bar);
const holds = (lengths, check) =>
  fc.assert(fc.property(fc.array(lengths, { minLength: 1 }), check), { seed: 12 });

test('a step knows its bar and beat', () => {
  expect(barPlaces(stepsOf([2.5, 8, 1]), 4)).toEqual([
    { bar: 1, beat: 0 },
    { bar: 1, beat: 2.5 },
    { bar: 3, beat: 2.5 },
  ]);
});

test.each([
  ['4 4 8', '3 3 6'],
  ['2 2', '1.5 1.5'],
  ['3 1', '2 1'],
  ['2 1 1', '1.5 0.5 1'],
  ['3.5 4.5', '2.5 3.5'],
])('%s in 4/4 is %s in 3/4, and back', (...both) => {
  const [four, three] = both.map((text) => text.split(' ').map(Number));
  expect([rebar(four, 4, 3), rebar(three, 3, 4)]).toEqual([three, four]);
});

test('chords that land on one eighth are kept apart, inside their bar', () => {
  expect(rebar([2.5, 0.5, 0.5, 0.5, 4], 4, 3)).toEqual([1.5, 0.5, 0.5, 0.5, 3]);
});

test('eight chords to a bar take two bars, and the next still starts one', () => {
  expect(barsOf(rebar([...Array(8).fill(0.5), 4], 4, 3), 3)).toEqual([1, 1, 1, 1, 2, 2, 2, 2, 3]);
});

test('whole beats keep their bars, and return as they were', () => {
  holds(fc.integer({ min: 1, max: 16 }), (lengths) => {
    const waltz = rebar(lengths, 4, 3);
    expect(barsOf(waltz, 3)).toEqual(barsOf(lengths, 4));
    expect(rebar(waltz, 3, 4)).toEqual(lengths);
  });
});

test('every length stays on the half-beat grid, and above zero', () => {
  holds(fc.constantFrom(0.5, 0.5, 0.5, 1, 1.5, 2.5, 16), (lengths) => {
    const eighths = [...rebar(lengths, 4, 3), ...rebar(lengths, 3, 4)].map((beats) => beats * 2);
    expect(eighths.filter((count) => !Number.isInteger(count) || count < 1)).toEqual([]);
  });
});
