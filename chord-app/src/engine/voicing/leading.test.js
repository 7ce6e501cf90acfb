import fc from 'fast-check';

import { anyChord, seeded } from '../../../testing/engine/arbitraries.js';
import { chord, steps, written } from '../../../testing/engine/notation.js';
import {
  bassOf,
  chordSymbol,
  describeSteps,
  FAMILIES,
  LEADINGS,
  leadVoices,
  movement,
  PRESETS,
} from '../index.js';

const SMOOTH = { family: 'twoHand', leading: 'smooth' };
const symbolsOf = (described) => described.map((step) => chordSymbol(step.chord)).join(' ');

test('movement matches voices in order, splitting one where the counts differ', () => {
  expect(movement([60, 64, 67], [59, 62, 67])).toBe(3);
  expect(movement([60, 64, 67], [53, 60, 65, 69])).toBe(10);
  expect(movement([53, 60, 65, 69], [60, 64, 67])).toBe(10);
  expect(movement([60], [48, 64, 67])).toBe(23);
});

test('by default each step takes the voicing nearest to the last', () => {
  expect(written(leadVoices(steps('Dm7 G7 Cmaj7')))).toBe(
    '62 65 69 72 / 55 62 65 67 71 / 60 64 67 71'
  );
});

test('no steps give no voicings, and bad ones a named error', () => {
  expect(leadVoices([], { ...SMOOTH, loop: true })).toEqual([]);
  expect(() => leadVoices('C G')).toThrow('steps');
  expect(() => leadVoices(steps('C', { 0: { topNote: 'G' } }))).toThrow('topNote');
});

describe.each(LEADINGS)('%s leading', (leading) => {
  test('keeps a pin, and leads the rest around it', () => {
    const led = describeSteps(steps('C G C', { 1: { voicingNotes: [43, 47, 50] } }), { leading });
    expect(led.map((step) => step.pinned)).toEqual([false, true, false]);
    expect(written(led.slice(1).map((step) => step.voicing.notes))).toBe('43 47 50 / 48 52 55');
  });

  test.each([[[]], [[67, 64, 60]], [[24, 64]], [[64, 67, 72]], [[60, 60]], [[60, 64.5]], ['C']])(
    'ignores the bad pin %j',
    (voicingNotes) => {
      const [step] = describeSteps(steps('C', { 0: { voicingNotes } }), { leading });
      expect([step.pinned, step.voicing.bass % 12]).toEqual([false, 0]);
    }
  );

  test('chooses inversions, but keeps a written bass', () => {
    const options = { leading, autoInversions: true };
    expect(written(leadVoices(steps('C Am F G'), options))).toBe(
      '60 64 67 / 60 64 69 / 60 65 69 / 59 62 67'
    );
    expect(symbolsOf(describeSteps(steps('C Am F G'), options))).toBe('C Am/C F/C G/B');
    expect(symbolsOf(describeSteps(steps('C F/A Dm7/G'), options))).toMatch(/F\/A Dm7\/G$/);
  });

  test('flags a top note that a pin overrules, or that lies under every bass', () => {
    const changes = {
      0: { topNote: 72, voicingNotes: [48, 64, 67] },
      1: { topNote: 38 },
      2: { topNote: 73 },
    };
    const led = describeSteps(steps('C G C', changes), { leading });
    expect(led.map((step) => step.missedTopNote)).toEqual([true, true, false]);
  });

  test('leads across a rest as if it were not there', () => {
    const [first, second] = leadVoices(steps('Dm7 G7'), { leading });
    expect(leadVoices(steps('N.C. Dm7 N.C. G7'), { leading })).toEqual([[], first, [], second]);
  });
});

test('standard with nearest leading keeps the notes of release 1.0', () => {
  const changes = { 1: { topNote: 79 }, 3: { voicingNotes: [43, 53, 59] }, 5: { topNote: 64 } };
  const song = steps('Cmaj7 Am7 Dm9 G7 E7#9 Am/C F6 Bb13', changes);
  expect(written(leadVoices(song))).toBe(
    '60 64 67 71 / 57 60 64 69 79 / 50 64 65 69 72 / 43 53 59 / 52 56 59 62 67 / 48 57 64 / 53 57 60 62 / 46 56 60 62 67'
  );
  expect(written(leadVoices(song, { autoInversions: true, reach: 'octave' }))).toBe(
    '60 64 67 71 / 60 64 69 79 / 60 62 64 69 77 / 43 53 59 / 52 56 59 62 67 / 48 57 64 / 53 57 60 62 / 53 56 58 60 62 67'
  );
});

test('notes that were led before are described as they were, whatever the engine would choose', () => {
  const song = steps('Dm7 N.C. G7 Cmaj7');
  const described = describeSteps(song, PRESETS.jazz);
  expect(describeSteps(song, PRESETS.jazz, leadVoices(song, PRESETS.jazz))).toEqual(described);
  const kept = [[50, 60, 64, 65, 69], [], [43, 59], [48, 64]];
  expect(describeSteps(song, PRESETS.jazz, kept).map((s) => s.voicing?.notes ?? [])).toEqual(kept);
});

test('a step that the family does not suit falls back to twoHand', () => {
  const led = describeSteps(steps('G7 C'), { family: 'shell' });
  expect(led.map((step) => step.family)).toEqual(['shell', 'twoHand']);
});

test('steps report the semitones moved, and in a loop the first one does too', () => {
  const moved = (loop) => describeSteps(steps('C F'), { loop }).map((step) => step.moved);
  expect([moved(false), moved(true)]).toEqual([
    [null, 10],
    [10, 10],
  ]);
});

test('smooth leading holds a repeated chord still', () => {
  const [, first, second, third] = leadVoices(steps('F#7 C C C Ab7'), SMOOTH);
  expect([second, third]).toEqual([first, first]);
});

test('smooth leading keeps its top within a fourth of G4 through the circle of fifths', () => {
  const circle = 'C7 F7 Bb7 Eb7 Ab7 Db7 Gb7 B7 E7 A7 D7 G7 '.repeat(4);
  const tops = leadVoices(steps(circle), SMOOTH).map((notes) => notes.at(-1));
  expect(tops.filter((top) => Math.abs(top - 67) > 5)).toEqual([]);
});

test('the octave shift moves a step', () => {
  const [low, high] = [0, 1].map(
    (octaveShift) => leadVoices([{ chord: chord('C7', { octaveShift }) }], { family: 'shell' })[0]
  );
  expect(high).toEqual(low.map((note) => note + 12));
});

test('any steps under any options are voiced in range over their own bass', () => {
  const anyOptions = fc.record({
    family: fc.constantFrom(...FAMILIES),
    leading: fc.constantFrom(...LEADINGS),
    reach: fc.constantFrom('octave', 'ninth', 'tenth'),
    loop: fc.boolean(),
  });
  const anyStep = fc.record({
    chord: anyChord,
    topNote: fc.option(fc.integer({ min: 55, max: 90 })),
  });
  fc.assert(
    fc.property(fc.array(anyStep, { maxLength: 5 }), anyOptions, (some, options) => {
      const voicings = leadVoices(some, options);
      expect(voicings.map((notes) => notes[0] % 12)).toEqual(some.map((s) => bassOf(s.chord)));
      expect(voicings.flat().filter((note) => note < 36 || note > 96)).toEqual([]);
      expect(describeSteps(some, options).map((step) => step.voicing.notes)).toEqual(voicings);
    }),
    seeded(150)
  );
});
