import { chord } from '../../../testing/engine/notation.js';
import {
  chordSymbol,
  DEFAULT_CHORD,
  homeVoicing,
  keyName,
  noteDegrees,
  noteNames,
} from '../index.js';

const build = (quality, extensions = [], alterations = []) => ({
  ...DEFAULT_CHORD,
  quality,
  extensions,
  alterations,
});

test.each([
  ['Cadd9', 'maj', [9]],
  ['Cm(add9)', 'min', [9]],
  ['C6/9', '6', [9]],
  ['C9', '7', [9]],
  ['C7(11)', '7', [11]],
  ['C11', '7', [9, 11]],
  ['C7(13)', 'maj', [13]],
  ['C13(11)', '7', [9, 11, 13]],
  ['C7(♭9,♯9)', '7', [], ['#9', 'b9']],
  ['C13(♭9)', '7', [13], ['b9']],
  ['Cm(maj9)', 'mMaj7', [9]],
  ['Cm11♭5', 'm7b5', [9, 11]],
  ['Csus4(add9)', 'sus4', [9]],
  ['C13sus4', 'sus4', [9, 13]],
  ['C(♭5)', 'aug', [], ['b5']],
  ['Cm(♯5)', 'dim', [], ['#5']],
  ['Cdim7(9)', 'dim7', [9]],
  ['C7(13,add6)', '6', [13]],
  ['Cmaj7(♯11)', 'maj7', [], ['#11']],
  ['C9sus4', '7sus4', [9]],
  ['C5', '5', []],
  ['C7(no3)', '7no3', []],
])('writes %s', (symbol, quality, extensions, alterations = []) => {
  expect(chordSymbol(build(quality, extensions, alterations))).toBe(symbol);
});

test.each([
  ['Abm', 'A♭ C♭ E♭', [56, 59, 63]],
  ['Cm6', 'C E♭ G A', [60, 63, 67, 69]],
  ['Caug', 'C E G♯', [60, 64, 68]],
  ['C/G', 'G C E', [67, 72, 76]],
  ['D7-5', 'D F♯ A♭ C', [62, 66, 68, 72]],
  ['C/Bb', 'B♭ C E G', [58, 60, 64, 67]],
  ['G/Eb', 'E♭ G B D', [51, 55, 59, 62]],
  ['A/G#', 'G♯ A C♯ E', [56, 57, 61, 64]],
  ['C9sus4', 'C F G B♭ D', [60, 65, 67, 70, 74]],
  ['C7#11b13', 'C E G B♭ F♯ A♭', [60, 64, 67, 70, 78, 80]],
  ['Cadd2', 'C D E G', [60, 62, 64, 67]],
  ['Cadd2/E', 'E G C D', [64, 67, 72, 74]],
  ['Cm(add4)', 'C E♭ F G', [60, 63, 65, 67]],
  ['Cbmaj7', 'C♭ E♭ G♭ B♭', [59, 63, 66, 70]],
  ['E#dim7', 'E♯ G♯ B D', [65, 68, 71, 74]],
  ['G7alt', 'G B D♯ F A♭ A♯', [55, 59, 63, 65, 68, 70]],
  ['C7(no5)', 'C E B♭', [60, 64, 70]],
  ['C6sus4', 'C F G A', [60, 65, 67, 69]],
  ['Cmaj7sus2', 'C D G B', [60, 62, 67, 71]],
  ['G#aug', 'G♯ B♯ D♯♯(E)', [56, 60, 64]],
])('%s is %s', (symbol, names, notes) => {
  expect(homeVoicing(chord(symbol)).notes).toEqual(notes);
  expect(noteNames(chord(symbol), notes).join(' ')).toBe(names);
});

test('octave numbers follow the letter', () => {
  expect(noteNames(chord('Abm'), [56, 71], { octaves: true })).toEqual(['A♭3', 'C♭5']);
  expect(noteNames(chord('G#'), [60], { octaves: true })).toEqual(['B♯3']);
  expect([keyName(61, 'sharp'), keyName(61, 'flat')]).toEqual(['C♯4', 'D♭4']);
});

test('a slash bass never has a double accidental', () => {
  expect(chordSymbol(chord('Cdim7', { inversion: 3 }))).toBe('Cdim7/A');
});

test('degrees name the tones of the chord, and added ones as tensions', () => {
  expect(noteDegrees(chord('C7'), [48, 52, 58, 62, 66, 69]).join(' ')).toBe('R 3 ♭7 9 ♯11 13');
});

test('a note that is no MIDI number is refused', () => {
  expect(() => noteNames(chord('C'), [60, 'E'])).toThrow('notes');
});
