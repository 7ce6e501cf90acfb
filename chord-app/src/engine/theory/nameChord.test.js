import { bassOf, chordSymbol, nameChord } from '../index.js';
import { harmonyOf } from './harmony.js';

test.each([
  [[60, 64, 67], 'C'],
  [[67, 52, 60, 72], 'C/E'],
  [[48, 55], 'C5'],
  [[54, 57, 61], 'F♯m'],
  [[49, 56, 65], 'D♭'],
  [[48, 52, 58], 'C7'],
  [[48, 52, 58, 63], 'C7(♯9)'],
  [[43, 53, 57, 59, 64], 'G13'],
  [[47, 57, 62, 65], 'Bm7♭5'],
  [[60, 62, 67], 'Csus2'],
  [[48, 62, 66, 69], 'D7/C'],
  [[43, 60, 65, 69], 'F/G'],
])('%j is %s', (notes, symbol) => {
  expect(chordSymbol(nameChord(notes)[0])).toBe(symbol);
});

test('the bass decides between two names, and the other follows', () => {
  expect(nameChord([60, 64, 67, 69]).map(chordSymbol)).toEqual(['C6', 'Am7/C']);
  expect(nameChord([57, 60, 64, 67]).map(chordSymbol).slice(0, 2)).toEqual(['Am7', 'C6/A']);
});

test('any three or more pitch classes get a name, which holds them all if there are up to six', () => {
  for (let set = 1; set < 4096; set += 2) {
    const notes = [...Array(12).keys()].filter((i) => set & (1 << i)).map((i) => 60 + i);
    if (notes.length < 3) continue;
    const [name] = nameChord(notes);
    expect(bassOf(name)).toBe(0);
    if (notes.length > 6) continue;
    const named = harmonyOf(name).sounding.map((tone) => 60 + ((name.root + tone.interval) % 12));
    expect(named).toEqual(expect.arrayContaining(notes));
  }
});

test('one pitch class has no name, and a note that is no number is refused', () => {
  expect([nameChord([]), nameChord([48, 60])]).toEqual([[], []]);
  expect(() => nameChord([60, 'E'])).toThrow('notes');
});
