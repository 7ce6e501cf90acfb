import fc from 'fast-check';

import { seeded } from '../../../../testing/engine/arbitraries.js';
import { chordSymbol, isChord, parseChart } from '../../index.js';

/** A step's length is written only where it is not four beats. */
const read = (...args) =>
  parseChart(...args)
    .steps?.map(({ chord, durationBeats: n }) => chordSymbol(chord) + (n === 4 ? '' : `:${n}`))
    .join(' ');

test.each([
  'Dm7 G7 | Cmaj7',
  '| Dm7  G7 || Cmaj7 |',
  '|Dm7\tG7|\r\n|Cmaj7|\r\n',
  '\ufeffdm7, g7 |\n\nc maj7',
  'Dm7 - G7 | CΔ',
  'Dm7\u00a0–\u00a0G7｜Ｃｍａｊ７',
  'Dm7;G7|Cmaj7',
  '\u200eDm7 G\u00ad7 | Cmaj7',
])('shares each bar among its chords, and skips nothing: %j', (text) => {
  expect(read(text)).toBe('Dm7:2 G7:2 Cmaj7');
  expect(parseChart(text)).toMatchObject({ skipped: [], guessed: [], inferred: false });
});

test.each([
  ['C Am F G\nC G', 'C Am F G C G'],
  ['C, Am - F; G -> C', 'C Am F G C'],
  ['C-G-Am-F', 'C G Am F'],
  ['D-7-G7 E-B5 c-g', 'Dm7 G7 E B5 C G'],
  ['C- - F-7', 'Cm Fm7'],
  ['C G 2', 'C G'],
  ['C7(b9, #11), F', 'C7(♭9,♯11) F'],
  ['G7 b9 C (add 9) D sus 2 C on E', 'G7(♭9) Cadd9 Dsus2 C/E'],
  ['e b9', 'E B9'],
  ['C (F/A G/B) G(A7)', 'C F/A G/B G A7'],
  ['| C . . G | C / G / | C - - G |', 'C:3 G:1 C:2 G:2 C:3 G:1'],
  ['|C... | C..G | C/// | Cdim. G |', 'C C:3 G:1 C Cdim:2 G:2'],
  ['C / / / G / Am /', 'C G:2 Am:2'],
  ['| C | / | | . . G . || F |', 'C:14 G:2 F'],
  ['C | | | | | G', 'C:16 C G'],
  ['| C F G |', 'C:2 F:1 G:1'],
  ['C G | % | %', 'C:2 G:2 C:2 G:2 C:2 G:2'],
  ['C % G', 'C C G'],
  ['C N.C. | NC | / | G', 'C:2 N.C.:2 N.C.:8 G'],
])('reads %j', (text, steps) => {
  expect(read(text)).toBe(steps);
});

test('a bar of three beats', () => {
  expect(read('C G | F | C . G | C F G', 3)).toBe('C:1.5 G:1.5 F:3 C:2 G:1 C:1 F:1 G:1');
});

test('a bar that does not divide is filled, and named as a guess', () => {
  expect(read('C\n| D . . . A |')).toBe('C D:3 A:1');
  expect(parseChart('C\n| D . . . A |').guessed).toEqual([{ line: 2, text: 'D . . . A' }]);
});

test.each([
  ['F |: C | G :| F', 'F C G C G F'],
  ['C | G :|', 'C G C G'],
  ['|: C :| |: G :||: F :|', 'C C G G F F'],
  ['||: C :|| x3 F', 'C C C F'],
  ['|: C | F |1. G :|2. Am |', 'C F G C F Am'],
  ['|: C\n|[1 G :|\n[2 Am |]', 'C G C Am'],
  ['|: C |1,2. G :|3. Am |', 'C G C G C Am'],
  ['|: C |1. G :|2. F :|3. Am |', 'C G C F C Am'],
  ['|: C |: G :| F :|', 'C G G F C G G F'],
  ['F\nC G x2\nAm', 'F C G C G Am'],
  ['| C | G | (2x)', 'C G C G'],
  ['2x C G', 'C G C G'],
  ['Am (C G) x 2 F', 'Am C G C G F'],
  ['[Intro x2]\nC\nG\n\nF', 'C G C G F'],
  ['[Chorus x2]\nC\nBreak my heart\nG\nShe said: no', 'C G C G'],
  ['F\n\nC\nG\n(x2)', 'F C G C G'],
])('writes out %j', (text, steps) => {
  expect(read(text)).toBe(steps);
});

test.each([
  ['Do7 G7', 'english', 'english', 'Ddim7 G7'],
  ['Do7 Sol7', 'english', 'solfege', 'C7 G7'],
  ['Do Fa\nDo7', 'english', 'solfege', 'C F C7'],
  ['B a H7', 'english', 'german', 'B♭ Am B7'],
  ['B F\nEs As', 'english', 'german', 'B♭ F E♭ A♭'],
  ['B a', 'german', 'german', 'B♭ Am'],
  ['Do7 C', 'solfege', 'solfege', 'C7 C'],
  ['C7+ F9+', 'english', 'english', 'C7(♯5) F9(♯5)'],
  ['C7+ A7(5+)', 'english', 'brazilian', 'Cmaj7 A7(♯5)'],
  ['C7+ F7M', 'brazilian', 'brazilian', 'Cmaj7 Fmaj7'],
])('%j, asked for in %s, is read in %s', (text, asked, notation, steps) => {
  expect(read(text, 4, { notation: asked })).toBe(steps);
  const inferred = notation !== asked;
  expect(parseChart(text, 4, { notation: asked })).toMatchObject({ notation, inferred });
});

test.each(
  [
    ['C9b9', 'unreadable', 'C9b9', { reason: 'conflict', parts: ['9', '♭9'] }],
    ['C b9', 'unreadable', 'C b9', { reason: 'ambiguous', parts: [] }],
    ['Only words', 'unreadable', 'Only', { reason: 'root', parts: [] }],
    ['C D E F G A B C D |', 'uneven', 'C D E F G A B C D'],
    ['% | C', 'repeat', '%'],
    ['C | G %', 'repeat', 'G %'],
    [' | ', 'empty', ''],
    ['|: |: |: C :| x99 :| x99 :| x99', 'tooMany', ''],
    ['C '.repeat(5001), 'tooLong', ''],
  ].map(([chart, reason, text, cause]) => ({ chart, reason, text, cause }))
)('names what is wrong with chart %#', ({ chart, ...problem }) => {
  expect(parseChart(chart)).toEqual({ problem });
});

test('junk gives a problem or valid steps, and never throws', () => {
  const pieces = [...'C|%:.[](),-/x12 \n', 'Am7', 'b9', 'N.C.', 'La', 'H', 'Intro', 'x2'];
  const nearChart = fc.array(fc.constantFrom(...pieces), { size: '+1' }).map((all) => all.join(''));
  const isStep = ({ chord, durationBeats: beats }) =>
    (chord === null || isChord(chord)) && Number.isInteger(beats * 2) && beats > 0 && beats <= 16;
  fc.assert(
    fc.property(fc.oneof(nearChart, fc.string({ unit: 'binary' })), (text) => {
      const { steps, problem } = parseChart(text);
      expect(problem ? !steps : steps.length > 0 && steps.every(isStep)).toBe(true);
    }),
    seeded(2000)
  );
});
