import {
  bassOf,
  chordForNotes,
  chordSymbol,
  FAMILIES,
  listVoicings,
  parseChord,
} from '../index.js';

const after = (symbol, before, notes, options) =>
  chordForNotes(notes, { chord: parseChord(symbol), before, ...options });

test.each([
  ['C', [60, 64, 67], [48, 60, 64, 67], 'C'],
  ['C', [60, 64, 67], [60, 67, 76], 'C'],
  ['C', [60, 64, 67], [64, 67, 72], 'C/E'],
  ['C7', [60, 64, 67, 70], [60, 64, 70], 'C7'],
  ['C6', [60, 64, 67, 69], [57, 60, 64, 67], 'C6/A'],
  ['Dm7', [38, 53, 57, 60, 64], [38, 53, 60, 64, 69], 'Dm7'],
  ['Dm7', [38, 53, 57, 60, 64], [53, 57, 60, 64], 'Dm7/F'],
  ['C/D', [50, 60, 64, 67], [48, 60, 64, 67], 'C'],
  ['C', [60, 64, 67], [60, 64, 67, 70], 'C7'],
  ['C', [60, 64, 67], [60, 67], 'C5'],
  ['C', [60, 64, 67], [57, 60, 64, 67], 'Am7'],
  ['C9', [60, 64, 67, 70, 74], [60, 64, 67, 70], 'C7'],
  ['Dm7', [62, 65, 69, 72], [65, 69, 72], 'F'],
  ['C♯', [61, 65, 68], [61, 65, 68, 71], 'C♯7'],
])('%s, from %j to %j, is %s', (symbol, before, notes, expected) => {
  expect(chordSymbol(after(symbol, before, notes).chord)).toBe(expected);
});

test('the kept symbol comes first, and the other names follow', () => {
  const { names } = after('C6', [60, 64, 67, 69], [57, 60, 64, 67]);
  expect(names.map(chordSymbol).slice(0, 2)).toEqual(['C6/A', 'Am7']);
});

test('a melody may be any note', () => {
  const edit = ['C', [48, 64, 67], [48, 64, 67, 74]];
  expect(chordSymbol(after(...edit, { hasMelody: true }).chord)).toBe('C');
  expect(chordSymbol(after(...edit).chord)).toBe('Cadd9');
});

test('with no bass, the lowest note is not the bass, and a new name is over the same one', () => {
  const name = (notes) => chordSymbol(after('Dm7', [53, 57, 60], notes, { hasBass: false }).chord);
  expect([name([48, 53, 57]), name([53, 56, 60])]).toEqual(['Dm7', 'Dm7♭5']);
});

test('an empty keyboard is named afresh, and one pitch class has no name', () => {
  expect(chordSymbol(after('C6', [], [57, 60, 64, 67]).chord)).toBe('Am7');
  expect(chordSymbol(chordForNotes([55, 59, 65]).chord)).toBe('G7');
  expect(after('C', [48, 60, 64], [48, 60])).toEqual({ chord: null, names: [] });
});

test.each(FAMILIES)('moving an inner note of a %s voicing never renames it', (family) => {
  const chord = parseChord('G7');
  const voicings = listVoicings(chord, { family });
  expect(voicings).not.toEqual([]);
  for (const { notes: before } of voicings) {
    const notes = [...new Set(before.with(1, before[1] + 12))].sort((a, b) => a - b);
    const named = chordForNotes(notes, { chord, before }).chord;
    expect([chordSymbol(named), bassOf(named)]).toEqual(['G7', 7]);
  }
});
