import { steps } from '../../../../testing/engine/notation.js';
import { describeSteps, FAMILIES, noteDegrees, PRESETS, transposeSteps } from '../../index.js';

const KEYS = Array.from({ length: 12 }, (_, semitones) => semitones);

/** The degrees that each step adds, in every key. */
const addedIn = (chart, options) =>
  KEYS.map((semitones) =>
    describeSteps(transposeSteps(steps(chart), semitones), options).map(({ chord, voicing }) =>
      chord ? [...new Set(noteDegrees(chord, voicing.added))] : []
    )
  );

// twoHand plays just the tensions that a chord wants most, so it shows them.
const RICH = { family: 'twoHand', colour: 'rich' };
const wantedIn = (chart, options) => [
  ...new Set(
    addedIn(chart, { ...RICH, ...options }).map((song) =>
      song.map((degrees) => degrees.sort().join(',') || '-').join(' ')
    )
  ),
];

test.each([
  ['a major ii–V–I', 'Dm7 G7 Cmaj7', '9 13,9 9'],
  ['a minor ii–V–i', 'Dm7b5 G7 Cm7', '- ♭13,♭9 9'],
  ['a dominant that is held, or has a rest after it', 'G7sus4 G7 N.C. Cm7', '♭13,♭9 ♭13,♭9 - 9'],
  ['a dominant of the ii chord', 'Cmaj7 A7 Dm7 G7', '9 9,♭13 9 13,9'],
  ['the iii chord', 'Cmaj7 Em7 Am7 Dm7 G7', '9 - 9 9 13,9'],
  ['the same chord as a ii', 'Em7 A7 Dmaj7', '9 13,9 9'],
  ['a tritone substitute', 'Dm7 Db7 Cmaj7', '9 13,9 9'],
  ['a dominant whose ninth is outside the key', 'Cmaj7 E7 Fmaj7 G7', '9 ♭13,♭9 9 13,9'],
  ['a borrowed chord', 'Cmaj7 Abmaj7 Cmaj7', '9 9 9'],
  ['a minor tonic triad', 'Am7b5 D7 Gm', '- ♭13,♭9 6,9'],
  ['triads among sevenths', 'C Am Dm7 G7', '6,9 9,♭7 9 13,9'],
  ['triads among triads', 'C Em F G', '9 - 9 9'],
  ['a major triad that leads to a minor one', 'Am Dm7 E Am', '9,♭7 9 - 9,♭7'],
])('%s: %s adds %s, in every key', (_, chart, added) => {
  expect(wantedIn(chart)).toEqual([added]);
});

test('in a loop the last chord leads to the first', () => {
  expect(wantedIn('Cm7 G7', { loop: true })).toEqual(['9 ♭13,♭9']);
});

test('altered alters each dominant, but a tritone substitute takes its ♯11', () => {
  expect(wantedIn('Dm7 G7 Cmaj7 Eb7 Dm7', { colour: 'altered' })).toEqual(['9 ♭13,♯9 9 9,♯11 9']);
});

describe.each(FAMILIES)('%s', (family) => {
  test('adds nothing when plain', () => {
    const added = addedIn('Dm7b5 G7 Cm Ab7 Dbmaj7', { family, colour: 'plain' });
    expect(added.flat(2)).toEqual([]);
  });

  test.each(['rich', 'altered'])("never adds the next minor chord's major third: %s", (colour) => {
    const chart = 'Dm7b5 G7 Cm7 Db7 Cm7 Bb7 Cm7 D7 Cm7';
    for (const song of addedIn(chart, { family, colour, leading: 'smooth' })) {
      const wrong = ['9', '13', null, '♯9', null, '♯11', null, '9'];
      expect(wrong.filter((degree, s) => song[s].includes(degree))).toEqual([]);
    }
  });
});

test('pop and solo are plain, and jazz and leftHand rich', () => {
  const adds = Object.entries(PRESETS).filter(([, preset]) => addedIn('G7', preset).flat(2).length);
  expect(adds.map(([name]) => name)).toEqual(['jazz', 'leftHand']);
});
