import fc from 'fast-check';

import { anyChord, seeded } from '../../../../testing/engine/arbitraries.js';
import { chordSymbol, DEFAULT_CHORD, isChord, parseChord, symbolProblem } from '../../index.js';

const SPELLINGS = {
  C: ['c', ' C ', 'CM', 'Cmaj', 'C major', 'C/C', 'Ｃ'],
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
  Cadd9: ['C2', 'Cadd(9)', 'C(9)', 'C(add 9)', 'CMadd9'],
  'Cm(add9)': ['Cmadd9', 'Cmi add9', 'Cm2'],
  'Cm(maj7)': ['CmM7', 'CmMaj7', 'C-^7', 'CMI(MA7)', 'Cm/maj7', 'Cm#7'],
  C7alt: ['Calt.', 'Calt7', 'C7(alt)'],
  'C7(♯5,♭9,♯9)': ['C7#5b9#9'],
  Csus4: ['Csus', 'CSUS4'],
  C9sus4: ['C9sus', 'C7sus4(9)'],
  C6: ['Cadd13', 'CM6'],
  'C7(13)': ['C67', 'C7add13'],
  'C7(♭5,♭13)': ['C7(b5,#5)'],
  'C/B♭': ['C/Bb', 'c / bb', 'C/A#'],
  'C9/D': ['C9/d'],
  'B♭5': ['Bb5'],
  'C(♭5)': ['C-5', 'CMb5'],
  A7: ['Bbb7', '(A7)', '[A7]', 'A(7)'],
  Fmaj7: ['Fmaj.7', 'Fmaj(7)', 'F(maj7)', 'Fj7', 'F\u00admaj7', '\u202aFmaj7\u202c', 'F major 7th'],
  Fmaj9: ['Fmaj(9)', 'F7M(9)', 'FΔ(9)'],
  Bdim7: ['Bdim.7', 'B°(7)', 'Bº7', 'B˚7'],
  Fm11: ['Fmin.11', 'Fm 11'],
  Gsus4: ['G4', 'Gsus(4)'],
  C7sus4: ['C7/4', 'C7(4)', 'C4/7', 'C74'],
  C6sus4: ['C4(6)', 'C6sus'],
  Cmaj7sus4: ['CΔsus', 'CM7sus4'],
  Cmaj7sus2: ['CM7(sus2)'],
  'A7(♯5)': ['A7(5+)', 'A7/5+', 'A7(5#)'],
  'C7(♭9)': ['C7(9-)', 'C7/9-', 'C7[b9]'],
  'C13(♭9)': ['C7(9-/13)', 'C7(9-)(13)'],
  'Cm7♭5': ['Cm7(5-)', 'Cm7/5b'],
  'C7(no5)': ['C7omit5', 'C7(no 5th)'],
  'Cm(no5)': ['Cmi(no5)'],
  C5: ['C(no 3rd)', 'Cno3'],
  'Cmaj7(no3)': ['CΔ omit 3'],
  'C/E': ['ConE', 'C on E', 'C(onE)', 'C(/E)'],
  'B7/F♯': ['H7/F#', 'H7/Fis'],
  'F♯': ['Fis'],
  'E♭': ['Es', 'Mib'],
  G7: ['Sol7', 'SOL7'],
  Dm: ['Rem', 'Ré-', 'd-Moll'],
  'C♭maj7': ['Cbmaj7'],
  'E♯dim7': ['E#o7'],
  Cadd2: ['C(add 2)'],
  'Cm(add4)': ['Cmadd4', 'Cm4'],
  'C7(add4)': ['C7add4'],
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
  ['english', 'Do7 B a C7+', 'Ddim7 B A C7(♯5)'],
  ['german', 'B Bb H a fis7 h/D C/B Esus4 Essus4 As', 'B♭ B♭ B Am F♯m7 Bm/D C/B♭ Esus4 E♭sus4 A♭'],
  ['german', 'am a7 asus2 adim a5 A-Dur amaj7', 'Am Am7 Asus2 Adim A5 A Am(maj7)'],
  ['solfege', 'Do7 Dó/Mi Sib Fa#m Do7+ Dº7 Fadd9', 'C7 C/E B♭ F♯m Cmaj7 Ddim7 Fadd9'],
  ['brazilian', 'C7+ C7+(9) Am7+ Am(7+) C7+5 C+', 'Cmaj7 Cmaj9 Am(maj7) Am(maj7) C7(♯5) Caug'],
])('in %s notation, %s is %s', (notation, texts, symbols) => {
  const read = texts.split(' ').map((text) => chordSymbol(parseChord(text, { notation })));
  expect(read.join(' ')).toBe(symbols);
});

test('an unknown notation is an error', () => {
  expect(() => parseChord('C', { notation: 'french' })).toThrow('notation');
});

test.each([
  ...['', ' ', 'N.C.', 'X7', null, 7].map((text) => [text, 'root']),
  ['C7x', 'part', 'x'],
  ['C77', 'part', '7'],
  ['Cm5', 'part', '5'],
  ['C/3', 'part', '/3'],
  ['C/X', 'part', '/X'],
  ['Sol7x', 'part', 'x'],
  ['C9b9', 'conflict', '9', '♭9'],
  ['C13b13', 'conflict', '13', '♭13'],
  ['C7(maj7)', 'conflict', '7', 'maj7'],
  ['Cm7sus4', 'conflict', 'm', 'sus'],
  ['Cmmaj', 'conflict', 'm', 'maj'],
  ['Cdim(no5)', 'conflict', '♭5', 'no5'],
  ['Dm7 G7', 'twoChords', 'Dm7', 'G7'],
  ['C E G', 'twoChords', 'C', 'E'],
  ['E-B5', 'twoChords', 'E', 'B5'],
  ['C H7', 'twoChords', 'C', 'H7'],
  ['AmF', 'twoChords', 'Am', 'F'],
  ['B b9', 'ambiguous'],
  ['C(+9)', 'ambiguous'],
  ['C5(no5)', 'tones'],
  [`C${' '.repeat(200)}7`, 'tooLong'],
])('refuses %j, and says why: %s', (text, reason, ...parts) => {
  expect([parseChord(text), symbolProblem(text)]).toEqual([null, { reason, parts }]);
});

// Here a bracket has a meaning: C(9) is not C9, B(♭9) is not B♭9, and C7+(9) is not C7+9.
const TELLING_BRACKET = /\([\s.()]*(?:9|1[\s.()]*[13])|^[\s.()]*[a-g][\s.()]*\([\s.()]*[#b♭♯]/i;

test('dots, spaces and brackets in a symbol give the same chord or none, never another', () => {
  const written = fc.constantFrom(...Object.values(SPELLINGS).flat());
  const marks = fc.array(fc.tuple(fc.nat(), fc.constantFrom(...'. ()')), { maxLength: 4 });
  fc.assert(
    fc.property(fc.oneof(written, anyChord.map(chordSymbol)), marks, (symbol, insertions) => {
      const text = insertions.reduce((marked, [place, mark]) => {
        const index = place % (marked.length + 1);
        return marked.slice(0, index) + mark + marked.slice(index);
      }, symbol);
      const read = parseChord(text);
      fc.pre(!TELLING_BRACKET.test(text));
      if (read) expect(read).toEqual(parseChord(symbol));
    }),
    seeded(5000)
  );
});

test('junk gives a reason or a chord that reads back, and never throws', () => {
  const pieces = 'C b # m M maj dim sus add no alt 2 3 4 5 6 7 9 11 13 ( ) , / + - o ø Δ E'.split(
    ' '
  );
  const nearSymbol = fc.array(fc.constantFrom(...pieces), { maxLength: 7 }).map((p) => p.join(''));
  fc.assert(
    fc.property(fc.oneof(nearSymbol, fc.string({ unit: 'binary' })), (text) => {
      const read = parseChord(`C${text}`);
      expect(read ? isChord(read) : Boolean(symbolProblem(`C${text}`))).toBe(true);
      if (read) expect(chordSymbol(parseChord(chordSymbol(read)))).toBe(chordSymbol(read));
    }),
    seeded(3000)
  );
});

test('changing a result does not change the next one', () => {
  parseChord('C9').extensions.push(13);
  expect(parseChord('C9').extensions).toEqual([9]);
});
