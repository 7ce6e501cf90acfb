import { withMelody, written } from '../../../testing/engine/notation.js';
import { WEIGHTS } from './costs.js';

/** Smooth leading by a new engine, in which some weights are changed. */
function ledWith(weights, chart, options) {
  let led;
  jest.isolateModules(() => {
    Object.assign(require('./costs.js').WEIGHTS, weights);
    led = require('./leading.js').leadVoices(withMelody(chart), { leading: 'smooth', ...options });
  });
  return written(led);
}

const CASES = [
  ['fault', 'G/B@72', { family: 'standard' }, '47 62 67 72'],
  ['secondOnTop', 'C7@72', { family: 'standard' }, '48 58 64 67 72'],
  ['stretch', 'Csus4@72', { family: 'solo' }, '48 55 60 65 67 72'],
  ['farBass', 'Dm7', { family: 'solo' }, '50 57 60 65 69'],
  ['offCentre', 'Cm7 Bb7', { family: 'upperStructure' }, '48 51 58 62 67 70 / 46 50 56 62 67 70'],
  [
    'firstInversion',
    'C G',
    { family: 'twoHand', autoInversions: true },
    '48 60 64 67 / 50 59 62 67',
  ],
  [
    'otherInversion',
    'Em7 A7 Dmaj7',
    { family: 'quartal', autoInversions: true },
    '52 57 62 67 71 / 45 55 61 66 71 / 50 54 59 64 69 73',
  ],
  ['outOfRegister', 'C@72', { family: 'twoHand' }, '48 64 67 72'],
  ['melodyGap', 'Abmaj7@72', { family: 'rootless' }, '44 63 67 70 72'],
  ['doubledVoice', 'Dm7@67', { family: 'twoHand' }, '50 53 57 60 67'],
  ['openTriad', 'F@72', { family: 'twoHand' }, '41 60 65 69 72'],
  ['lostGuideTone', 'C7', { family: 'shell' }, '48 52 58'],
  ['lostTension', 'C7', { family: 'quartal' }, '48 58 64 69 74'],
  ['optionalTension', 'Cm7', { family: 'quartal' }, '48 53 58 63 67'],
  ['strongTension', 'C7', { family: 'upperStructure' }, '48 52 58 64 69 72'],
  ['unusualForm', 'C7@67', { family: 'rootless' }, '48 52 57 58 62 67'],
  ['notSoWhat', 'Em7', { family: 'quartal' }, '52 57 62 67 71'],
  [
    'shortStack',
    'Em7 A7 Dmaj7',
    { family: 'quartal' },
    '52 57 62 67 71 / 45 55 61 66 71 / 50 54 59 64 69 73',
  ],
  ['notMajorTriad', 'Cm7', { family: 'upperStructure' }, '48 51 58 62 65 70'],
  ['toneUnderTriad', 'C7#9@76', { family: 'upperStructure' }, '48 58 63 67 70 76'],
  ['untypical', 'C', { family: 'pop' }, '48 60 64 67'],
  ['untypicalUnderMelody', 'C@72', { family: 'pop' }, '48 64 67 72'],
  ['distasteful', 'C7@72', { family: 'pop' }, '48 58 64 67 72'],
  ['taste', 'C', { family: 'solo' }, '48 55 64 67 72'],
  ['doubledTendency', 'C7@72', { family: 'pop' }, '48 58 64 67 72'],
  ['cluster', 'C7@72', { family: 'pop' }, '48 58 64 67 72'],
  ['thinSound', 'G/B', { family: 'pop' }, '47 55 62 67'],
  ['topLeap', 'F#7 C', { family: 'twoHand' }, '42 54 58 64 / 48 55 60 64'],
  [
    'unresolvedSeventh',
    'Dm7 G7 Cmaj7',
    { family: 'quartal' },
    '50 55 60 65 69 / 43 53 59 64 69 / 48 52 57 62 67 71',
  ],
  [
    'restlessRepeat',
    'Ab7 C C C E7',
    { family: 'rootless', autoInversions: true },
    '44 54 58 60 65 / 43 55 60 64 / 43 55 60 64 / 43 55 60 64 / 44 53 60 62 64',
  ],
  [
    'secondRate',
    'C G Am F',
    { family: 'pop', leading: 'nearest' },
    '48 60 64 67 / 43 59 62 67 / 45 57 60 64 69 / 41 57 60 65 69',
  ],
  ['keyChange', 'Cmaj7 Em7', { family: 'rootless' }, '36 52 55 59 62 / 40 55 57 59 62'],
  [
    'borrowedTone',
    'Gm7 C7 Fmaj7 Em7 A7',
    { family: 'rootless' },
    '43 58 62 65 69 / 48 58 62 64 69 / 41 57 60 64 67 / 40 55 59 62 66 / 45 55 59 61 66',
  ],
  [
    'chromaticDominant',
    'Cmaj7 E7 A7 D7',
    { family: 'rootless' },
    '36 59 62 64 67 / 40 56 61 62 66 / 45 55 59 61 66 / 50 54 59 60 64',
  ],
  ['unlikelyRoot', 'Em7', { family: 'rootless' }, '40 55 59 62 66'],
];

test.each(CASES)('without %s, %s in %j is not %s', (weight, chart, options, notes) => {
  expect(ledWith({}, chart, options)).toBe(notes);
  expect(ledWith({ [weight]: 0 }, chart, options)).not.toBe(notes);
});

test('every weight has a case', () => {
  expect(CASES.map(([weight]) => weight)).toEqual(Object.keys(WEIGHTS));
});

test('a fraction of a weight counts', () => {
  const [, chart, options, notes] = CASES.find(([weight]) => weight === 'topLeap');
  expect([0.05, 0.95].map((topLeap) => ledWith({ topLeap }, chart, options) === notes)).toEqual([
    false,
    true,
  ]);
});
