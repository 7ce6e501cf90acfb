import { chord } from '../../../testing/engine/notation.js';
import {
  blockedTones,
  chordSymbol,
  homeVoicing,
  isChord,
  leadVoices,
  listVoicings,
  noteNames,
} from '../index.js';

const USES = [
  chordSymbol,
  homeVoicing,
  listVoicings,
  (spec) => listVoicings(spec, { family: 'twoHand' }),
  (spec) => noteNames(spec, []),
  (spec) => leadVoices([{ chord: spec }]),
];

test.each([
  ['root', { root: 12 }],
  ['root', { root: '0' }],
  ['spelling', { spelling: undefined }],
  ['quality', { quality: 'constructor' }],
  ['inversion', { inversion: 3 }],
  ['inversion', { inversion: -1 }],
  ['extensions', { extensions: [7] }],
  ['extensions', { extensions: null }],
  ['alterations', { alterations: ['b5', '#5'] }],
  ['alterations', { extensions: [9], alterations: ['b9'] }],
  ['alterations', { extensions: [11], alterations: ['#11'] }],
  ['alterations', { extensions: [13], alterations: ['b13'] }],
  ['octaveShift', { octaveShift: 0.5 }],
  ['spread', { spread: 'wide' }],
  ['bass', { bass: 'E' }],
  ['sus', { sus: 3 }],
  ['omit', { omit: [1] }],
  ['omit', { quality: '5', omit: [5] }],
  ['written', { written: 'alt' }],
  ['letter', { letter: 'H' }],
])('every function names a bad %s: %j', (field, changes) => {
  const spec = chord('C', changes);
  expect(isChord(spec)).toBe(false);
  for (const use of USES) expect(() => use(spec)).toThrow(field);
});

test('conflicts are blocked in both directions, and ♭9 goes with ♯9', () => {
  expect(blockedTones(chord('C7#9'))).toEqual([9]);
  expect(blockedTones(chord('C9'))).toEqual(['b9', '#9']);
  expect(blockedTones(chord('C7b5'))).toEqual(['#5']);
});
