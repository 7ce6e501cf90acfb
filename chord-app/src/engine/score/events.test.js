import fc from 'fast-check';

import { STYLES, noteEvents, stepEvents, stepSpans } from './index.js';

const C = [60, 64, 67];
const stepsOf = (beats) => beats.map((durationBeats) => ({ durationBeats }));
const eventsOf = (style, beats, { swing = 0, notes = C } = {}) =>
  noteEvents(
    { tempo: 120, style, swing },
    stepsOf(beats),
    beats.map(() => notes)
  );

/** The notes struck at each tick. */
function strikes(...args) {
  const byTick = {};
  eventsOf(...args).forEach(({ note, startTick }) => (byTick[startTick] ??= []).push(note));
  return byTick;
}

describe('styles', () => {
  test('Block strikes everything once and holds it', () => {
    expect(eventsOf('block', [4])).toEqual(
      C.map((note) => ({ note, startTick: 0, endTick: 1920 }))
    );
  });

  test('Up cycles through spare eighths and restarts at each step', () => {
    expect(strikes('up', [2, 1.5])).toEqual({
      ...{ 0: [60], 240: [64], 480: [67], 720: [60] },
      ...{ 960: [60], 1200: [64], 1440: [67] },
    });
  });

  test('Down strikes all that remain on its last eighth', () => {
    expect(strikes('down', [1], { notes: [60, 64, 67, 71] })).toEqual({ 0: [71], 240: C });
  });

  test('Pop plays the bass on 1 and the upper notes on 2 and 4', () => {
    expect(strikes('pop', [5])).toEqual({ 0: [60], 480: [64, 67], 1440: [64, 67], 1920: [60] });
  });

  test('Pop keeps to the bar when steps do not', () => {
    expect(strikes('pop', [2.5, 0.5, 1])).toEqual({ 0: [60], 480: [64, 67], 1200: C, 1440: C });
  });

  test('Waltz plays the bass on 1 and the whole chord on 2 and 3', () => {
    expect(strikes('waltz', [4])).toEqual({ 0: [60], 480: C, 960: C, 1440: [60] });
  });

  test('a note rings until it is struck again', () => {
    const bass = eventsOf('up', [2]).filter(({ note }) => note === 60);
    expect(bass.map(({ endTick }) => endTick)).toEqual([720, 960]);
  });
});

describe('swing', () => {
  test.each([
    [33, 266],
    [50, 280],
    [75, 300],
  ])('of %i moves the off-beat to tick %i', (swing, tick) => {
    expect(strikes('up', [1.5], { swing })).toEqual({ 0: [60], [tick]: [64], 480: [67] });
  });

  test('moves a chord change on an off-beat, but never the end', () => {
    expect(eventsOf('block', [0.5, 1], { swing: 75, notes: [60] })).toEqual([
      { note: 60, startTick: 0, endTick: 300 },
      { note: 60, startTick: 300, endTick: 720 },
    ]);
  });
});

test('every shown note, and no other, is heard within its step, never twice at once', () => {
  const progressions = fc.record({
    tempo: fc.constant(120),
    style: fc.constantFrom(...STYLES),
    swing: fc.integer({ min: 0, max: 75 }),
  });
  const step = fc.record({
    durationBeats: fc.integer({ min: 1, max: 32 }).map((eighths) => eighths / 2),
    notes: fc
      .uniqueArray(fc.integer({ min: 36, max: 96 }), { minLength: 1, maxLength: 8 })
      .map((notes) => notes.sort((a, b) => a - b)),
  });
  const holds = (progression, steps) => {
    const voicings = steps.map(({ notes }) => notes);
    const events = noteEvents(progression, steps, voicings);
    stepSpans(progression, steps).forEach((span, index) => {
      const own = events.filter((e) => e.startTick >= span.startTick && e.startTick < span.endTick);
      expect(own).toEqual(stepEvents(progression, span, voicings[index]));
      expect(new Set(own.map(({ note }) => note))).toEqual(new Set(voicings[index]));
      const endOf = ({ note }, at) =>
        own.slice(at + 1).find((later) => later.note === note)?.startTick ?? span.endTick;
      expect(own.every((e, at) => e.endTick === endOf(e, at) && e.endTick > e.startTick)).toBe(
        true
      );
    });
  };
  fc.assert(fc.property(progressions, fc.array(step, { minLength: 1, maxLength: 5 }), holds), {
    seed: 480,
    numRuns: 300,
  });
});

test.each([
  ['tempo', { tempo: 39 }, [4], [C]],
  ['style', { style: 'toString' }, [4], [C]],
  ['swing', { swing: '50' }, [4], [C]],
  ['steps[1].durationBeats', {}, [4, 0.75], [C, C]],
  ['steps[0].durationBeats', {}, ['4'], [C]],
  ['voicings must', {}, [4, 4], [C]],
  ['voicings[0]', {}, [4], [[64, 60]]],
  ['voicings[0]', {}, [4], [null]],
])('a bad record is refused by name: %s', (field, changes, beats, voicings) => {
  const progression = { tempo: 120, style: 'block', swing: 0, ...changes };
  expect(() => noteEvents(progression, stepsOf(beats), voicings)).toThrow(field);
});

test.each(STYLES)('a rest is silent in %s', (style) => {
  const events = noteEvents({ tempo: 120, style, swing: 0 }, stepsOf([2, 2]), [[], C]);
  expect(Math.min(...events.map((event) => event.startTick))).toBe(960);
});

test.each([
  ['pop', 4, [480, 1440]],
  ['waltz', 3, [480, 960]],
  ['pop', 1, [0]],
])('with no bass, %s leaves the downbeat of %i beats to the bassist', (style, beats, ticks) => {
  const progression = { tempo: 120, style, swing: 0, voicing: { bass: false } };
  const events = noteEvents(progression, stepsOf([beats]), [C]);
  expect(events.map(({ startTick, note }) => [startTick, note])).toEqual(
    ticks.flatMap((tick) => C.map((note) => [tick, note]))
  );
});
