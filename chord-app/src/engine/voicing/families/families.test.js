import fc from 'fast-check';

import { anyChord, seeded } from '../../../../testing/engine/arbitraries.js';
import { checkFamily, isMuddy } from '../../../../testing/engine/invariants.js';
import { chord, steps, written } from '../../../../testing/engine/notation.js';
import { editChord, FAMILIES, familiesFor, leadVoices, listVoicings } from '../../index.js';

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
  ['C7', 'upperStructure', '48 52 58 62 66 69', { triad: 'D', rank: 1 }],
  ['Cmaj7', 'drop24', '48 55 64 71', { hands: { left: [48, 55], right: [64, 71] } }],
  ['Cadd9', 'compact', '60 62 64 67', { rank: 1 }],
])('%s in %s has %s', (symbol, family, notes, details) => {
  expect(find(symbol, family, notes)).toMatchObject(details);
});

test.each([
  ['C', 'standard twoHand drop24 compact'],
  ['C5', 'standard twoHand compact'],
  ['Csus4', 'standard twoHand quartal drop24 compact'],
  ['C6', 'standard twoHand shell rootless quartal drop24 compact'],
  ['Cm7', FAMILIES.join(' ')],
  ['C7', FAMILIES.join(' ')],
  ['Cmaj7', FAMILIES.join(' ')],
  ['Dm7/G', FAMILIES.join(' ')],
])('on every root, %s suits %s', (symbol, families) => {
  for (const root of ROOTS) {
    expect(familiesFor(editChord(chord(symbol), { root })).join(' ')).toBe(families);
  }
});

test.each(FAMILIES.slice(1))('%s keeps every rule, for a sample of all chords', (family) => {
  fc.assert(
    fc.property(anyChord, (spec) => checkFamily(spec, family)),
    seeded(200)
  );
});

test.each(FAMILIES.slice(1))('%s follows the octave control', (family) => {
  const best = (octaveShift) => listVoicings(chord('C7', { octaveShift }), { family })[0].notes;
  expect(best(1)).toEqual(best(0).map((note) => note + 12));
  expect(best(-1)).toEqual(best(0).map((note) => note - 12));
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
    rootless: '38 53 57 60 64 / 43 53 57 59 64 / 48 52 55 59 62',
    quartal: '50 55 60 65 69 / 43 53 59 64 69 / 48 52 57 62 67 71',
    upperStructure: '50 53 60 67 72 76 / 55 59 65 67 71 76 / 48 52 59 67 71 74',
    drop24: '50 57 65 72 / 55 62 71 77 / 48 55 64 71',
    compact: '50 53 57 60 / 55 59 62 65 / 60 64 67 71',
  },
  'Dm7b5 G7b9 Cm7': {
    standard: '50 62 65 68 72 / 55 62 65 68 71 / 60 63 67 70',
    twoHand: '38 56 60 65 / 43 56 59 65 / 48 55 58 63',
    shell: '50 53 60 / 43 53 59 / 48 51 58',
    rootless: '38 53 55 56 60 / 43 53 56 59 62 / 48 51 55 58 62',
    quartal: '38 55 60 65 68 / 43 56 59 65 / 48 53 58 63',
    upperStructure: '50 56 60 65 70 74 / 55 59 65 68 71 76 / 48 51 58 65 70 74',
    drop24: '50 56 65 72 / 55 59 68 77 / 48 55 63 70',
    compact: '50 53 56 60 / 55 56 59 65 / 60 63 67 70',
  },
  'F7 Bb7 F7 C7 Bb7 F7': {
    standard:
      '53 60 63 65 69 / 58 62 65 68 / 53 60 63 65 69 / 60 64 67 70 / 58 62 65 68 70 / 53 63 65 69 72',
    twoHand: '41 57 63 65 / 46 56 62 65 / 41 57 63 65 / 48 58 64 67 / 46 58 62 68 / 41 60 63 69',
    shell: '41 51 57 / 46 50 56 / 41 51 57 / 48 52 58 / 46 50 56 / 41 51 57',
    rootless:
      '41 51 55 57 62 / 46 50 55 56 60 / 41 51 55 57 62 / 48 52 57 58 62 / 46 50 55 56 60 / 41 51 55 57 62',
    quartal:
      '41 51 57 62 67 / 46 56 62 67 / 41 51 57 62 67 / 48 58 64 69 / 46 56 62 67 / 41 51 57 62 67',
    upperStructure:
      '53 57 63 71 74 79 / 58 62 68 70 74 79 / 53 57 63 67 71 74 / 48 52 58 67 70 74 / 46 50 56 67 70 74 / 53 57 63 67 71 74',
    drop24: '53 60 69 75 / 46 53 62 68 / 53 60 69 75 / 48 55 64 70 / 46 53 62 68 / 53 60 69 75',
    compact: '53 57 60 63 / 58 62 65 68 / 53 57 60 63 / 60 64 67 70 / 58 62 65 68 / 53 57 60 63',
  },
  'C G Am F': {
    standard: '60 64 67 / 55 59 62 67 / 57 60 64 69 / 53 60 65 69',
    twoHand: '48 60 64 67 / 43 59 62 67 / 45 60 64 69 / 41 60 65 69',
    shell: '48 60 64 67 / 43 59 62 67 / 45 60 64 69 / 41 60 65 69',
    rootless: '48 60 64 67 / 43 59 62 67 / 45 60 64 69 / 41 60 65 69',
    quartal: '48 60 64 67 / 43 59 62 67 / 45 60 64 69 / 41 60 65 69',
    upperStructure: '48 60 64 67 / 43 59 62 67 / 45 60 64 69 / 41 60 65 69',
    drop24: '48 55 64 72 / 55 62 71 79 / 57 64 72 81 / 53 60 69 77',
    compact: '60 64 67 / 55 59 62 / 57 60 64 / 53 57 60',
  },
};

describe.each(Object.entries(AS_PLAYED))('%s, led smoothly', (chart, byFamily) => {
  test.each(Object.entries(byFamily))('in %s is %s', (family, notes) => {
    expect(written(leadVoices(steps(chart), { family, leading: 'smooth' }))).toBe(notes);
  });
});
