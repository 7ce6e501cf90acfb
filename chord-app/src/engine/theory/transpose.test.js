import { steps } from '../../../testing/engine/notation.js';
import { chordSymbol, tonicOf, transposeSteps } from '../index.js';

const symbols = (moved) => moved.map((step) => chordSymbol(step.chord)).join(' ');

test.each([
  ['Dm7 G7 Cmaj7', 4, 'F♯m7 B7 Emaj7'],
  ['Dm7 G7 Cmaj7', 1, 'E♭m7 A♭7 D♭maj7'],
  ['C G/B Am F/G N.C. C', -1, 'B F♯/A♯ G♯m E/F♯ N.C. B'],
  ['C C#dim7 Dm7 Db7 C', 7, 'G G♯dim7 Am7 A♭7 G'],
  ['C Ab Bb C', 2, 'D B♭ C D'],
  ['C7 F7 C7 G7', 3, 'E♭7 A♭7 E♭7 B♭7'],
  ['Am Dm E7 Am', 4, 'C♯m F♯m G♯7 C♯m'],
  ['Am F G Am', 6, 'E♭m C♭ D♭ E♭m'],
  ['C Bdim G7alt Cadd2', 6, 'F♯ E♯dim C♯7alt F♯add2'],
  ['Gb Cb Db7', 1, 'G C D7'],
  ['Gb Cb Db7', -12, 'G♭ C♭ D♭7'],
])('%s by %i is %s', (chart, semitones, moved) => {
  expect(symbols(transposeSteps(steps(chart), semitones))).toBe(moved);
});

test('twelve single steps come back to the same spelling', () => {
  const song = steps('F Dm7 Gm7 Gb7 Fmaj7 F#dim7 Bb Eb7 F');
  const moved = Array.from({ length: 12 }).reduce((each) => transposeSteps(each, 1), song);
  expect(symbols(moved)).toBe(symbols(song));
});

test('pins and top notes move along, by an octave too where the keyboard ends', () => {
  const song = steps('C C C C', {
    0: { id: 'a', voicingNotes: [48, 64, 67] },
    1: { voicingNotes: [36, 43, 52] },
    2: { topNote: 72 },
    3: { topNote: 36 },
  });
  expect(transposeSteps(song, -2)).toMatchObject([
    { id: 'a', voicingNotes: [46, 62, 65], durationBeats: 4 },
    { voicingNotes: [46, 53, 62] },
    { voicingNotes: null, topNote: 70 },
    { topNote: 46 },
  ]);
  expect(song[0].voicingNotes).toEqual([48, 64, 67]);
  const high = steps('C', { 0: { voicingNotes: [84, 88, 96] } });
  expect(transposeSteps(high, 1)[0].voicingNotes).toEqual([73, 77, 85]);
});

test('a pin too wide for any octave is freed', () => {
  const wide = steps('C', { 0: { voicingNotes: [36, 64, 96] } });
  expect(transposeSteps(wide, 1)[0].voicingNotes).toBeNull();
});

test('semitones must be whole', () => {
  expect(() => transposeSteps(steps('C'), 0.5)).toThrow('semitones');
});

test.each([
  ['Dm7 G7 Cmaj7', 'C'],
  ['Am F C G Am', 'Am'],
  ['Bm7b5 E7 Am', 'Am'],
  ['Gb Cb Db7', 'G♭'],
  ['A7 D7 A7 E7', 'A'],
])('%s is in %s', (chart, key) => {
  expect(chordSymbol(tonicOf(steps(chart)))).toBe(key);
});
