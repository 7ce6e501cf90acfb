import fc from 'fast-check';

import { seeded } from '../../../testing/engine/arbitraries.js';
import { chordSymbol, DEFAULT_CHORD, isChord, parseChord } from '../index.js';

const SPELLINGS = {
  C: ['c', ' C ', 'CM', 'Cmaj', 'C major', 'C/C', 'Ｃ', 'B#'],
  Cm: ['Cmi', 'Cmin', 'C-', 'c minor', 'CMI', 'C−'],
  Cmaj7: ['CM7', 'CMA7', 'CΔ', 'C∆7', 'C△7', 'C^', 'C^7', 'C maj 7', 'C7M', 'CMAJ7', 'Cmaj⁷'],
  'B♭7': ['Bb7', 'bb7', 'BB7', 'B♭7', 'B b7', 'B flat 7', 'B♭\ufe0f7', 'Bbdom7'],
  'F♯m7♭5': ['F#m7b5', 'F♯ø', 'f#ø7', 'F#-7-5', 'F#mi7(b5)', 'F#h7', 'F sharp half-dim'],
  Cdim: ['C°', 'Co', 'Cº', 'Cdim.', 'CDIM', 'Cm(b5)'],
  Cdim7: ['C°7', 'Co7', 'C diminished 7'],
  Caug: ['C+', 'C+5', 'C(#5)', 'CAUG'],
  'C7(♯5)': ['C7+5', 'C7+', 'C+7', 'Caug7', 'C7aug', 'C7 ( #5 )'],
  'D7(♭5)': ['D7-5', 'D7b5', 'D7B5'],
  'C7(♭9,♯9)': ['C7b9#9', 'C7(#9, b9)', 'C7-9+9'],
  'C6/9': ['C69', 'C6add9', 'C6(9)', 'CM69'],
  Cadd9: ['C2', 'Cadd2', 'C(9)', 'C(add 9)', 'CMadd9'],
  'Cm(add9)': ['Cmadd9', 'Cmi add9', 'Cm2'],
  'Cm(maj7)': ['CmM7', 'CmMaj7', 'C-^7', 'CMI(MA7)', 'Cm/maj7', 'Cm#7'],
  'C7(♯5,♭9,♯9)': ['C7alt', 'Calt.'],
  Csus4: ['Csus', 'CSUS4'],
  C9sus4: ['C9sus', 'C7sus4(9)'],
  C6: ['Cadd13', 'CM6'],
  'C7(13)': ['C67', 'C7add13'],
  'C7(♭5,♭13)': ['C7(b5,#5)'],
  'C/B♭': ['C/Bb', 'c / bb', 'C/A#'],
  'C9/D': ['C9/d'],
  'B♭5': ['Bb5'],
  'C(♭5)': ['C b5', 'C-5', 'CMb5'],
  B: ['Cb'],
  A7: ['Bbb7'],
};

test.each(Object.entries(SPELLINGS))('reads every way of writing %s', (symbol, texts) => {
  for (const text of [symbol, ...texts]) {
    const read = parseChord(text);
    expect([text, read && chordSymbol(read)]).toEqual([text, symbol]);
  }
});

test('gives a whole ChordSpec, with an inversion where one fits the bass', () => {
  expect(parseChord('C7#9')).toEqual({ ...DEFAULT_CHORD, quality: '7', alterations: ['#9'] });
  expect(parseChord('C/E')).toEqual({ ...DEFAULT_CHORD, inversion: 1 });
  expect(parseChord('C/D')).toEqual({ ...DEFAULT_CHORD, bass: 2 });
  expect(parseChord('C#')).toMatchObject({ root: 1, spelling: 'sharp' });
});

test.each([
  ...['', ' ', 'H7', 'N.C.', 'C E G', 'A B', 'C7x', 'C8', 'C77', 'C4', 'Cm5', 'C/', 'C/H', 'C/3'],
  ...['C7(no5)', 'Cmaj7sus4', 'Cm7sus4', 'C9b9', 'C7(9+)', 'C13b13', 'C5add13', 'C/E/G', 'Cmmaj'],
  `C${' '.repeat(200)}7`,
  null,
  7,
])('refuses %j rather than read a part of it', (text) => {
  expect(parseChord(text)).toBeNull();
});

test('junk gives null or a valid chord, and never throws', () => {
  const pieces = 'C b # m M maj dim sus add no alt 2 3 4 5 6 7 9 11 13 ( ) , / + - o ø Δ E'.split(
    ' '
  );
  const nearSymbol = fc.array(fc.constantFrom(...pieces), { maxLength: 7 }).map((p) => p.join(''));
  fc.assert(
    fc.property(fc.oneof(nearSymbol, fc.string({ unit: 'binary' })), (text) => {
      const read = parseChord(`C${text}`);
      expect(read === null || isChord(read)).toBe(true);
    }),
    seeded(3000)
  );
});

test('changing a result does not change the next one', () => {
  parseChord('C9').extensions.push(13);
  expect(parseChord('C9').extensions).toEqual([9]);
});
