import fc from 'fast-check';

import { anyChord, seeded } from '../../../testing/engine/arbitraries.js';
import { checkMelody } from '../../../testing/engine/invariants.js';
import { byHands, chord, withMelody } from '../../../testing/engine/notation.js';
import {
  describeSteps,
  FAMILIES,
  listVoicings,
  MELODY_RANGE,
  noteDegrees,
  PRESETS,
} from '../index.js';

const anyTopNote = fc.integer(MELODY_RANGE);

test.each(FAMILIES)('%s builds any chord under any melody note', (family) => {
  fc.assert(
    fc.property(anyChord, anyTopNote, (spec, topNote) => checkMelody(spec, family, topNote)),
    seeded(80)
  );
});

test.each(Object.keys(PRESETS))('%s leads a progression under any melody', (preset) => {
  fc.assert(
    fc.property(fc.array(fc.record({ chord: anyChord, topNote: anyTopNote })), (song) => {
      const tops = describeSteps(song, PRESETS[preset]).map((step) => step.voicing.rangeHigh);
      expect(tops).toEqual(song.map((step) => step.topNote));
    }),
    seeded(25)
  );
});

describe.each(['standard', 'pop', 'solo', 'twoHand', 'shell', 'rootless'])('in %s', (family) => {
  test.each([
    ['C7', 77, '11', '3'],
    ['C7', 80, '♭13', '5'],
    ['C9', 73, '♭9', '9'],
    ['C7b9', 74, '9', '♭9'],
    ['C7#5', 79, '5', '♯5'],
    ['Cmaj7', 82, '♭7', '7'],
    ['Cm7', 76, '3', '♭3'],
  ])('%s under %i names it %s, and its %s gives way', (symbol, topNote, name, yielding) => {
    const rows = listVoicings(chord(symbol), { family, topNote });
    expect(rows.length).toBeGreaterThan(0);
    for (const { notes, added } of rows) {
      expect(noteDegrees(chord(symbol), added)).toContain(name);
      expect(noteDegrees(chord(symbol), notes)).not.toContain(yielding);
    }
  });
});

test('a melody that is no clash takes nothing away', () => {
  for (const { notes } of listVoicings(chord('C7'), { family: 'solo', topNote: 75 })) {
    expect(noteDegrees(chord('C7'), notes)).toEqual(expect.arrayContaining(['3', '♭7', '♯9']));
  }
});

test('the right hand takes a melody that lies over a fixed shape', () => {
  const handsOf = (options) => byHands(describeSteps(withMelody('C7@81'), options)[0].voicing);
  expect(handsOf({ family: 'shell' })).toBe('48 52 58 | 81');
  expect(handsOf(PRESETS.leftHand)).toBe('52 58 62 | 81');
});

test.each([54, 97, 60.5, 'C5'])('a list under the top note %j is refused by name', (topNote) => {
  expect(() => listVoicings(chord('C'), { topNote })).toThrow('topNote');
});
