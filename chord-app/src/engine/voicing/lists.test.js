import fc from 'fast-check';

import { anyChord, seeded } from '../../../testing/engine/arbitraries.js';
import { checkStandard, checkSymbol } from '../../../testing/engine/invariants.js';
import { chord } from '../../../testing/engine/notation.js';
import examples from '../../../testing/engine/voicingExamples.json';
import { chordSymbol, exploreVoicings, homeVoicing, listVoicings, noteNames } from '../index.js';

const notesOf = (voicings) => voicings.map((voicing) => voicing.notes);
const widestHand = ({ hands }) =>
  Math.max(...[hands.left, hands.right].map((notes) => (notes.at(-1) ?? 0) - (notes[0] ?? 0)));

test.each(examples)('worked example %#: $symbol', (example) => {
  const { notes } = homeVoicing(example.chord);
  expect({
    chord: example.chord,
    symbol: chordSymbol(example.chord),
    home: notes,
    names: noteNames(example.chord, notes),
    rows: notesOf(listVoicings(example.chord)),
  }).toEqual(example);
});

test('a sample of all chords keeps every rule', () => {
  fc.assert(
    fc.property(anyChord, (spec) => {
      checkSymbol(spec);
      checkStandard(spec);
    }),
    seeded(600)
  );
});

test('every free chord has 15 voicings', () => {
  for (const quality of ['maj', 'min', 'dim', 'aug', 'sus2', 'sus4']) {
    for (let root = 0; root < 12; root++) {
      expect(listVoicings(chord('C', { root, quality }))).toHaveLength(15);
    }
  }
});

test('changing a result does not change the next one', () => {
  listVoicings(chord('C'), { family: 'twoHand' })[0].notes.fill(0);
  expect(listVoicings(chord('C'), { family: 'twoHand' })[0].notes).toEqual([48, 60, 64, 67]);
});

test('an unknown option is named', () => {
  expect(() => listVoicings(chord('C'), { family: 'stride' })).toThrow('family');
  expect(() => listVoicings(chord('C'), { reach: 'twelfth' })).toThrow('reach');
});

describe('hands', () => {
  test.each([
    ['C', {}, [], [60, 64, 67]],
    ['C', { octaveShift: -1 }, [48, 52, 55], []],
    ['Cmaj7', { spread: 'drop2' }, [48, 55], [59, 64]],
    ['C13', {}, [60, 64, 67, 70], [74, 81]],
  ])('share %s %j comfortably', (symbol, changes, left, right) => {
    expect(homeVoicing(chord(symbol, changes)).hands).toEqual({ left, right });
  });

  test('an octave reach drops the stretches, and a tenth allows more', () => {
    const widest = (reach) =>
      Math.max(...listVoicings(chord('C'), { family: 'twoHand', reach }).map(widestHand));
    expect([widest('octave'), widest('ninth'), widest('tenth')]).toEqual([12, 12, 16]);
    const shapes = (reach) => notesOf(listVoicings(chord('Dm7'), { family: 'quartal', reach }));
    expect(shapes('ninth').length).toBeGreaterThan(shapes('octave').length);
  });

  test('no reach empties a list', () => {
    fc.assert(
      fc.property(anyChord, fc.constantFrom('standard', 'twoHand', 'quartal'), (spec, family) => {
        const isEmpty = (reach) => listVoicings(spec, { family, reach }).length === 0;
        expect([isEmpty('octave'), isEmpty('tenth')]).toEqual([isEmpty('ninth'), isEmpty('ninth')]);
      }),
      seeded(200)
    );
  });

  test('a chord too big for them drops its least important tone, and says which', () => {
    const crowded = chord('C6(b5,addb9,add#9,add11,addb13)/D');
    expect(listVoicings(crowded, { family: 'twoHand' })[0].omitted).toEqual(['11']);
  });
});

test.each([
  [chord('C7', { spread: 'drop2' }), 'standard'],
  [chord('C7'), 'drop24'],
])('the Explorer shows a drop voicing in every inversion: %#', (spec, family) => {
  const symbols = exploreVoicings(spec, { family }).map((row) => chordSymbol(row.chord));
  expect([...new Set(symbols)]).toEqual(['C7', 'C7/E', 'C7/G', 'C7/B♭']);
});
