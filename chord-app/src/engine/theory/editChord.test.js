import { chord } from '../../../testing/engine/notation.js';
import { chordSymbol, DEFAULT_CHORD, editChord, plainTriad } from '../index.js';

test.each([
  ['Cbmaj7', { quality: 'min' }, 'C♭m'],
  ['Cbmaj7', { root: 11 }, 'Bmaj7'],
  ['Cbmaj7', { spelling: 'sharp' }, 'Bmaj7'],
  ['G7alt', { root: 0 }, 'C7alt'],
  ['G7alt', { alterations: ['#5', 'b9'] }, 'G7(♯5,♭9)'],
  ['G7alt', { quality: 'maj7' }, 'Gmaj7(♯5,♭9,♯9)'],
  ['Cadd2', { quality: 'min' }, 'Cm(add2)'],
  ['Cadd2', { quality: 'sus4' }, 'Csus4(add9)'],
  ['Cadd2/E', { extensions: [] }, 'C/E'],
  ['Cmaj7sus4', { extensions: [9] }, 'Cmaj9sus4'],
  ['Cmaj7sus4', { quality: 'maj7' }, 'Cmaj7'],
  ['C7(no5)', { alterations: ['b9'] }, 'C7(♭9,no5)'],
  ['C7(no5)', { alterations: ['b5'] }, 'C7(♭5)'],
])('%s with %j is %s', (symbol, changes, edited) => {
  expect(chordSymbol(editChord(chord(symbol), changes))).toBe(edited);
});

test('a written form that is gone does not come back', () => {
  expect(editChord(chord('Cadd2'), { extensions: [] })).toStrictEqual({ ...DEFAULT_CHORD });
});

test.each([
  ['Dm7b5/F', 'Ddim'],
  ['G7alt', 'G'],
  ['Cm(add4)', 'Cm'],
  ['Cmaj7sus4', 'Csus4'],
  ['C5', 'C'],
])('the triad under %s is %s', (symbol, triad) => {
  expect(chordSymbol(plainTriad(chord(symbol)))).toBe(triad);
});
