import fc from 'fast-check';

import { anyChord, seeded } from '../../../../testing/engine/arbitraries.js';
import { checkFamily, isMuddy } from '../../../../testing/engine/invariants.js';
import { chord, steps, written } from '../../../../testing/engine/notation.js';
import {
  editChord,
  FAMILIES,
  familiesFor,
  leadVoices,
  listVoicings,
  VOICING_CHOICES,
} from '../../index.js';

const ROOTS = Array.from({ length: 12 }, (_, root) => root);

const find = (symbol, family, notes) =>
  listVoicings(chord(symbol), { family }).find((voicing) => voicing.notes.join(' ') === notes);

test.each([
  ['Cmaj7', 'twoHand', '36 52 55 59', { hands: { left: [36], right: [52, 55, 59] } }],
  ['C7', 'shell', '48 52 58', { omitted: ['5'] }],
  ['C7', 'shell', '48 58 64', { added: [] }],
  ['Dm7', 'rootless', '38 53 57 60 64', { form: 'A', added: [64] }],
  ['G7', 'rootless', '43 53 57 59 64', { form: 'B', added: [57, 64] }],
  ['Dm7', 'quartal', '50 55 60 65 69', { form: 'soWhat', rank: 1 }],
  ['C7', 'upperStructure', '48 52 58 62 66 69', { triad: 'D' }],
  ['Cmaj7', 'drop24', '48 55 64 71', { hands: { left: [48, 55], right: [64, 71] } }],
  ['Cadd9', 'compact', '60 62 64 67', { rank: 1 }],
])('%s in %s has %s', (symbol, family, notes, details) => {
  expect(find(symbol, family, notes)).toMatchObject(details);
});

test.each([
  ['C', 'shell upperStructure'],
  ['C5', 'shell quartal upperStructure drop24'],
  ['Csus4', 'shell upperStructure'],
  ['C6', 'upperStructure'],
  ['Cm7', ''],
  ['C7', ''],
  ['Cmaj7', ''],
  ['Dm7/G', ''],
])('on every root, %s suits all but: %s', (symbol, unsuited) => {
  for (const root of ROOTS) {
    const suited = familiesFor(editChord(chord(symbol), { root }));
    expect(FAMILIES.filter((family) => !suited.includes(family)).join(' ')).toBe(unsuited);
  }
});

test.each(FAMILIES.slice(1))('%s keeps every rule, for a sample of all chords', (family) => {
  fc.assert(
    fc.property(anyChord, fc.constantFrom(...VOICING_CHOICES.colour), (spec, colour) =>
      checkFamily(spec, family, { colour })
    ),
    seeded(150)
  );
});

test.each(FAMILIES.slice(1))('%s follows the octave control', (family) => {
  const best = (octaveShift) => listVoicings(chord('C7', { octaveShift }), { family })[0].notes;
  expect(best(1)).toEqual(best(0).map((note) => note + 12));
  expect(best(-1)).toEqual(best(0).map((note) => note - 12));
});

test.each(FAMILIES)('%s adds no tone that a symbol leaves out', (family) => {
  const cases = { 'C7(no5)': 7, 'C13(no5)': 7, 'Cm(no5)': 7, 'Cmaj7(no3)': 4, C6sus4: 4, C5: 4 };
  for (const [symbol, pitch] of Object.entries(cases)) {
    const [notes] = leadVoices(steps(symbol), { family, colour: 'rich' });
    expect([symbol, notes.filter((note) => note % 12 === pitch)]).toEqual([symbol, []]);
  }
});

test('twoHand puts the third, seventh and named tensions in the right hand', () => {
  for (const { hands } of listVoicings(chord('C13b9'), { family: 'twoHand' })) {
    expect(hands.left).toHaveLength(1);
    expect(hands.right.map((note) => note % 12)).toEqual(expect.arrayContaining([4, 10, 1, 9]));
  }
});

describe.each(['twoHand', 'shell', 'rootless'])('a smooth ii–V–I in %s', (family) => {
  test.each(['Dm7 G7 Cmaj7', 'Dm7b5 G7b9 Cm7'])(
    'lets both sevenths of %s fall, in every key',
    (chart) => {
      for (const key of ROOTS) {
        const chords = steps(chart).map((step) => ({
          ...step.chord,
          root: (step.chord.root + key) % 12,
        }));
        const led = leadVoices(
          chords.map((spec) => ({ chord: spec })),
          { family, leading: 'smooth' }
        );
        expect(led.filter(isMuddy)).toEqual([]);
        for (const i of [0, 1]) {
          const seventh = led[i].find((note) => (note - chords[i].root) % 12 === 10);
          expect(led[i + 1].filter((note) => [1, 2].includes(seventh - note))).not.toEqual([]);
          expect(Math.abs(led[i].at(-1) - led[i + 1].at(-1))).toBeLessThanOrEqual(4);
        }
      }
    }
  );
});

const AS_PLAYED = {
  'Dm7 G7 Cmaj7': {
    standard: '50 62 65 69 72 / 55 62 65 67 71 / 60 64 67 71',
    twoHand: '38 57 60 65 / 43 55 59 65 / 48 55 59 64',
    shell: '50 53 60 / 43 53 59 / 48 52 59',
    quartal: '50 55 60 65 69 / 43 53 59 64 69 / 48 52 57 62 67 71',
    upperStructure: '50 53 60 64 67 72 / 43 53 59 64 67 71 / 48 52 59 62 67 71',
    drop24: '50 57 65 72 / 55 62 71 77 / 48 55 64 71',
    compact: '50 53 57 60 / 55 59 62 65 / 60 64 67 71',
  },
  'Dm7b5 G7b9 Cm7': {
    standard: '50 62 65 68 72 / 55 62 65 68 71 / 60 63 67 70',
    twoHand: '38 60 65 68 / 43 59 65 68 / 48 58 63 67',
    shell: '50 53 56 60 / 43 53 56 59 / 48 51 58',
    quartal: '38 55 60 65 68 / 43 56 59 63 65 / 48 53 58 63 67',
    upperStructure: '50 53 60 65 68 72 / 43 53 59 63 68 71 / 48 51 58 62 67 70',
    drop24: '50 56 65 72 / 55 59 68 77 / 48 55 63 70',
    compact: '50 53 56 60 / 55 56 59 62 65 / 60 63 67 70',
  },
  'F7 Bb7 F7 C7': {
    standard: '53 60 63 65 69 / 58 62 65 68 / 53 60 63 65 69 / 48 60 64 67 70',
    twoHand: '41 63 65 69 / 46 62 65 68 / 41 63 65 69 / 36 64 67 70',
    shell: '41 51 57 / 46 50 56 / 41 51 57 / 48 52 58',
    quartal: '41 51 57 62 67 / 46 56 62 67 / 41 51 57 62 67 / 48 58 64 69',
    upperStructure: '41 51 57 62 65 69 / 46 50 56 62 67 70 / 41 51 57 62 65 69 / 48 52 58 62 67 70',
    drop24: '53 60 69 75 / 46 53 62 68 / 53 60 69 75 / 48 55 64 70',
    compact: '53 57 60 63 / 58 62 65 68 / 53 57 60 63 / 60 64 67 70',
  },
  'C G Am F': {
    standard: '60 64 67 72 / 55 62 67 71 / 57 64 69 72 / 53 65 69 72',
    twoHand: '48 60 64 67 / 43 59 62 67 / 45 60 64 69 / 41 60 65 69',
    drop24: '48 55 64 72 / 55 62 71 79 / 57 64 72 81 / 53 60 69 77',
    compact: '60 64 67 / 55 59 62 / 57 60 64 / 53 57 60',
  },
};

describe.each(Object.entries(AS_PLAYED))('%s, led smoothly', (chart, byFamily) => {
  test.each(Object.entries(byFamily))('in %s is %s', (family, notes) => {
    expect(written(leadVoices(steps(chart), { family, leading: 'smooth' }))).toBe(notes);
  });
});
