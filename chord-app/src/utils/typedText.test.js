import { readBeats, readName } from './typedText';

test.each([
  ['1.5', 1.5],
  [' 1,5 ', 1.5],
  ['.5', 0.5],
  ['１６', 16],
  ['', null],
  ['0', null],
  ['1.25', null],
  ['16.5', null],
  ['1e1', null],
  ['two', null],
])('the length %j is %j beats', (text, beats) => {
  expect(readBeats(text)).toBe(beats);
});

test('a name is tidied, and refused if it is empty or over 60 characters', () => {
  expect(readName('  Blue\n in\tGreen ')).toBe('Blue in Green');
  expect(['', ' ', 'x'.repeat(61)].map(readName)).toEqual([null, null, null]);
});
