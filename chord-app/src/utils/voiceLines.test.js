import fc from 'fast-check';

import { movement } from '../engine';
import { heightOf, noteHeads, voicePairs } from './voiceLines';

const SCALE = { low: 48, high: 72, height: 192 };
const voicing = fc
  .uniqueArray(fc.integer({ min: 36, max: 96 }), { minLength: 1, maxLength: 10 })
  .map((notes) => notes.sort((a, b) => a - b));

test('a voice splits where it moves least, and a rest joins nothing', () => {
  expect(voicePairs([60, 64, 67], [53, 60, 65, 69]).join(' ')).toBe('60,53 60,60 64,65 67,69');
  expect([voicePairs([], [60]), voicePairs([60], [])]).toEqual([[], []]);
});

test('the lines join every note, and add up to the movement that the engine counts', () => {
  const property = fc.property(voicing, voicing, (from, to) => {
    const pairs = voicePairs(from, to);
    expect([0, 1].map((end) => [...new Set(pairs.map((pair) => pair[end]))])).toEqual([from, to]);
    expect(pairs.reduce((sum, [a, b]) => sum + Math.abs(a - b), 0)).toBe(movement(from, to));
  });
  fc.assert(property, { seed: 12 });
});

test('pitch runs upwards, and close notes stand side by side', () => {
  expect([48, 60, 72].map((note) => heightOf(note, SCALE))).toEqual([180, 96, 12]);
  expect(noteHeads([48, 60, 62, 64, 72], SCALE).map(({ x }) => x)).toEqual([0, -12, 12, -12, 0]);
});
