import { chord } from '../../../testing/engine/notation.js';
import { chordSymbol, editChord, homeVoicing, plainTriad, shiftOctave } from '../index.js';

const atHome = (spec) => ({ chord: spec, voicing: homeVoicing(spec) });

test.each([
  ['C7/Bb', { quality: 'maj' }, 'C/G'],
  ['C/Bb', { root: 2 }, 'D/C'],
  ['C/Bb', { inversion: 1 }, 'C/E'],
  ['C/E', { bass: 2 }, 'C/D'],
  ['C/D', { bass: 0 }, 'C'],
])('%s with %j becomes %s', (symbol, changes, result) => {
  expect(chordSymbol(editChord(chord(symbol), changes))).toBe(result);
});

test('an edit that overflows the keyboard steps the octave towards 0', () => {
  expect(editChord(chord('C', { octaveShift: -2 }), { root: 7 }).octaveShift).toBe(-1);
  expect(homeVoicing(chord('G', { octaveShift: -2 })).notes).toEqual([43, 47, 50]);
});

test('the octave control moves the whole voicing, or refuses', () => {
  const raised = shiftOctave(atHome(chord('F#/A#')), 1);
  expect([raised.chord.octaveShift, raised.voicing.notes]).toEqual([1, [82, 85, 90]]);
  expect(shiftOctave(raised, 1)).toBeNull();
  expect(shiftOctave(atHome(chord('G', { octaveShift: 2, spread: 'drop2' })), 1)).toBeNull();
});

test.each([
  ['Dm7b5/F', 'Ddim'],
  ['F#m11', 'F♯m'],
  ['G9sus4', 'Gsus4'],
  ['C7alt', 'C'],
  ['A5', 'A'],
])('the plain triad of %s is %s', (symbol, triad) => {
  expect(chordSymbol(plainTriad(chord(symbol)))).toBe(triad);
});
