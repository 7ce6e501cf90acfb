import { nameOfCopy, readBeats, readName } from './typedText';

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

test.each(['\u200b', '\u200d \u2060', '\ufeff', '\u3164', '\u2800', '\ufe0f', '\u00ad', '\u202e'])(
  'the name %j shows as nothing, so it is refused',
  (text) => {
    expect(readName(text)).toBeNull();
  }
);

test('a name loses zero-width spaces, but an emoji keeps its joiners', () => {
  expect(['Blu\u200bes', '👩‍🎤'].map(readName)).toEqual(['Blues', '👩‍🎤']);
});

test.each([
  ['Route 66', [], 'Route 66 2'],
  ['Route 66', ['Route', 'Route 66 2'], 'Route 66 3'],
  ['Route 66 2', ['Route 66'], 'Route 66 3'],
  ['Take 5', ['Take 4', 'Take 6'], 'Take 7'],
  ['Song 2', [], 'Song 2 2'],
  ['Take 1', [], 'Take 2'],
  ['Blues', [], 'Blues 2'],
  ['Progression 7', [], 'Progression 8'],
])('a copy of %j beside %j is %j', (name, others, copy) => {
  expect(nameOfCopy(name, [name, ...others], 'Progression')).toBe(copy);
});
