import fc from 'fast-check';

import { seeded } from '../../../testing/engine/arbitraries.js';
import { chordSymbol, isChord, parseChart } from '../index.js';

const read = (text, beatsPerBar) =>
  parseChart(text, beatsPerBar)
    .steps?.map((step) => `${chordSymbol(step.chord)}:${step.durationBeats}`)
    .join(' ');

test.each([
  'Dm7 G7 | Cmaj7',
  '| Dm7  G7 || Cmaj7 |',
  'Dm7\tG7\r\nCmaj7\r\n',
  '\ufeffdm7, g7\n\nc maj7',
  'Dm7 - G7 | CΔ',
  'Dm7\u00a0–\u00a0G7｜Ｃｍａｊ７',
  'Dm7;G7|Cmaj7',
])('shares each bar among its chords: %j', (text) => {
  expect(read(text)).toBe('Dm7:2 G7:2 Cmaj7:4');
});

test.each([
  ['C Am F G\n', 4, 'C:4 Am:4 F:4 G:4'],
  ['C G | F', 3, 'C:1.5 G:1.5 F:3'],
  ['C G | % | %', 4, 'C:2 G:2 C:2 G:2 C:2 G:2'],
  ['C % G', 4, 'C:4 C:4 G:4'],
  ['C7(b9, #11), F', 4, 'C7(♭9,♯11):4 F:4'],
  ['G7 b9 C (add 9)', 4, 'G7(♭9):4 Cadd9:4'],
  ['e b9', 4, 'E:4 B9:4'],
  ['C- - F-7', 4, 'Cm:4 Fm7:4'],
])('reads %j', (text, beatsPerBar, steps) => {
  expect(read(text, beatsPerBar)).toBe(steps);
});

test.each([
  ['Dm7 Gx7 | C', 'unreadable', 'Gx7'],
  ['C / G /', 'unreadable', '/'],
  ['|: C G :|', 'unreadable', ':'],
  ['C | Dm Em F', 'uneven', 'Dm Em F'],
  ['% | C', 'repeat', '%'],
  ['C | G %', 'repeat', 'G %'],
  [' | ', 'empty', ''],
  ['C '.repeat(5001), 'tooLong', ''],
])('names what is wrong with chart %#', (chart, reason, text) => {
  expect(parseChart(chart)).toEqual({ problem: { reason, text } });
});

test('junk gives a problem or valid steps, and never throws', () => {
  const pieces = ['C', 'Am7', 'b9', '|', '%', ' ', '\n', '(', ')', ',', '-', '/', 'x'];
  const nearChart = fc.array(fc.constantFrom(...pieces)).map((chosen) => chosen.join(''));
  fc.assert(
    fc.property(fc.oneof(nearChart, fc.string({ unit: 'binary' })), (text) => {
      const { steps, problem } = parseChart(text);
      const isStep = (step) => isChord(step.chord) && Number.isInteger(step.durationBeats * 2);
      expect(problem ? !steps : steps.length > 0 && steps.every(isStep)).toBe(true);
    }),
    seeded(2000)
  );
});
