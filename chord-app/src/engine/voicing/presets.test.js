import { byHands, chord, steps, withMelody } from '../../../testing/engine/notation.js';
import {
  describeSteps,
  FAMILIES,
  leadVoices,
  listVoicings,
  presetOf,
  PRESETS,
  VOICING_CHOICES,
} from '../index.js';

const AS_PLAYED = {
  'Dm7 G7 Cmaj7': {
    pop: '38 50 | 60 65 69 / 43 55 | 62 65 71 / 48 55 | 60 64 67 71',
    solo: '50 57 | 60 65 69 / 43 55 | 62 65 71 / 48 55 | 64 67 71',
    jazz: '38 | 53 57 60 64 / 43 | 53 57 59 64 / 48 | 52 55 59 62',
    leftHand: '53 57 60 64 | / 53 57 59 64 | / 52 55 59 62 |',
  },
  'Dm7b5 G7 Cm7': {
    pop: '38 50 | 56 60 65 / 43 | 55 59 62 65 / 48 | 58 63 67',
    solo: '50 56 | 60 65 68 / 43 55 | 62 65 71 / 48 58 | 63 67 75',
    jazz: '38 | 60 62 65 68 / 43 | 59 63 65 68 / 48 | 58 62 63 67',
    leftHand: '53 56 60 62 | / 53 56 59 63 | / 51 55 58 62 |',
  },
  'G D/F# Em7 Cadd9': {
    pop: '43 | 55 59 62 67 / 42 | 54 57 62 / 40 52 | 59 62 67 / 48 55 | 62 64 67',
    solo: '43 50 | 59 62 67 71 / 42 54 | 57 62 69 / 40 52 | 59 62 67 71 / 48 55 | 62 64 67 72',
    jazz: '43 | 52 57 59 62 / 42 | 52 57 62 / 40 | 55 59 62 66 / 36 | 57 62 64 67',
    leftHand: '52 57 59 62 | / 52 57 62 | / 55 59 62 66 | / 57 62 64 67 |',
  },
  'Cm7@75 F7@69 Bbmaj7@74 Ebmaj7@67': {
    pop: '48 60 | 67 70 75 / 41 | 60 63 69 / 46 58 | 65 69 74 / 39 | 58 62 67',
    solo: '48 | 67 70 75 / 41 53 | 60 63 69 / 46 53 58 | 65 69 74 / 39 51 | 58 62 67',
    jazz: '48 58 | 63 67 75 / 41 | 57 62 63 67 69 / 46 57 | 60 62 65 74 / 51 | 58 62 65 67',
    leftHand: '58 63 67 | 75 / 57 62 63 67 | 69 / 57 60 62 65 | 74 / 58 62 65 | 67',
  },
  'Fmaj9@76 E7(#9,b13)@74 Am11@74 Gm9@72 C13@69': {
    pop: '41 53 | 67 69 72 76 / 52 56 60 | 67 74 / 45 57 | 60 67 71 74 / 43 | 58 62 65 69 72 / 48 | 58 62 64 69',
    solo: '41 53 | 67 69 72 76 / 52 56 60 | 67 74 / 45 57 | 60 67 71 74 / 43 | 58 62 65 69 72 / 48 | 58 62 64 69',
    jazz: '41 | 64 67 69 72 76 / 40 | 62 67 68 72 74 / 45 | 60 67 71 74 / 43 | 58 62 65 69 72 / 48 | 58 62 64 69',
    leftHand:
      '57 60 67 | 76 / 56 60 67 | 74 / 55 59 60 62 | 74 / 53 57 58 62 | 72 / 52 57 58 62 | 69',
  },
};

describe.each(Object.entries(AS_PLAYED))('%s', (chart, byPreset) => {
  test.each(Object.entries(byPreset))('in %s is %s', (preset, played) => {
    const led = describeSteps(withMelody(chart), PRESETS[preset]);
    expect(led.map(({ voicing }) => byHands(voicing)).join(' / ')).toBe(played);
  });
});

test.each([
  ['pop', 'Cadd9', '48 55 | 62 64 67'],
  ['pop', 'C', '36 48 | 55 60 64'],
  ['pop', 'G/B', '47 | 62 67 74'],
  ['solo', 'Am11', '45 52 59 | 60 67 74'],
  ['solo', 'Dm9', '50 60 | 65 69 76'],
  ['solo', 'Ebmaj7', '51 58 | 62 67 74'],
  ['jazz', 'Dm7', '38 | 53 57 60 64'],
  ['jazz', 'G7alt', '43 | 53 58 59 63'],
  ['jazz', 'G7b9', '43 | 53 56 59 64'],
])('%s offers %s as %s', (preset, symbol, played) => {
  const topNote = Number(played.slice(-2));
  const rows = listVoicings(chord(symbol), { ...PRESETS[preset], topNote });
  expect(rows.map(byHands)).toContain(played);
});

const CIRCLE = steps('Cmaj7 Fm7 Bb7 Ebmaj7 Abm7 Db7 Gbmaj7 Bm7 E7 Amaj7 Dm7 G7 C F/A Dm7/G');

test('leftHand stays in the left hand, from C3 to A4', () => {
  for (const { voicing } of describeSteps(CIRCLE, PRESETS.leftHand)) {
    expect([voicing.bass, voicing.hands.right]).toEqual([null, []]);
    expect(voicing.notes.filter((note) => note < 48 || note > 69)).toEqual([]);
  }
});

test.each(FAMILIES)('with no bass, %s leaves a slash bass to the bassist', (family) => {
  const [{ chord: named, voicing }] = describeSteps(steps('Cmaj7/F#'), { family, bass: false });
  expect([named, voicing.bass]).toEqual([chord('Cmaj7/F#'), null]);
  expect(voicing.notes[0] % 12).not.toBe(6);
  expect(voicing.omitted).not.toContain('♯11');
});

test.each(Object.keys(PRESETS))('each register of %s is higher than the last', (preset) => {
  const centres = VOICING_CHOICES.register.map((register) => {
    const notes = leadVoices(CIRCLE, { ...PRESETS[preset], register }).flat();
    return notes.reduce((sum, note) => sum + note) / notes.length;
  });
  const rises = centres.slice(1).map((centre, index) => centre - centres[index]);
  expect(rises.filter((rise) => rise < 0 || rise > 6)).toEqual([]);
  expect(centres[4] - centres[0]).toBeGreaterThan(8);
});

test('options are a preset in any register, and until another of them changes', () => {
  expect(presetOf({ ...PRESETS.jazz, colour: 'rich', register: 1 })).toBe('jazz');
  expect(presetOf({ ...PRESETS.jazz, bass: false })).toBe('leftHand');
  expect(presetOf({ ...PRESETS.solo, colour: 'rich' })).toBeNull();
});
