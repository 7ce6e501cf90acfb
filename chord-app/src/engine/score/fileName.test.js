import { midiFileName } from './index.js';

test.each([
  ['F#m intro 100%', 'F#m intro 100%.mid'],
  ['a/b\\c:d*e?f"g<h>i|j', 'abcdefghij.mid'],
  ['  ..hidden. . ', 'hidden.mid'],
  ['line\nbreak\u202egpj', 'linebreakgpj.mid'],
  ['Cafe\u0301', 'Caf\u00e9.mid'],
  ['夜の曲 🎹', '夜の曲 🎹.mid'],
  ['half \ud83c', 'half.mid'],
  ['???', 'progression.mid'],
  ['CON', 'CON_.mid'],
  ['lpt1.old', 'lpt1_.old.mid'],
  ['Concerto', 'Concerto.mid'],
])('%j is saved as %j', (name, fileName) => {
  expect(midiFileName(name)).toBe(fileName);
});

test('a long name is cut between characters to fit 255 bytes', () => {
  expect(midiFileName('🎹'.repeat(70))).toBe(`${'🎹'.repeat(62)}.mid`);
  expect(midiFileName('a'.repeat(300))).toHaveLength(255);
});

test('a name that is not text is refused', () => {
  expect(() => midiFileName(null)).toThrow('name');
});
