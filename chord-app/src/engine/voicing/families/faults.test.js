// What a pianist would not play, each kind on every root.
import { chord, steps } from '../../../../testing/engine/notation.js';
import {
  DEFAULT_VOICING,
  describeSteps,
  FAMILIES,
  inFamily,
  LEADINGS,
  leadVoices,
  listVoicings,
  noteDegrees,
  PRESETS,
  transposeSteps,
} from '../../index.js';

const KEYS = Array.from({ length: 12 }, (_, semitones) => semitones);
const inEveryKey = (chart) => KEYS.map((semitones) => transposeSteps(steps(chart), semitones));

/** The degrees of each row of a chord, from the bottom up, on every root. */
const degreesOf = (symbol, options) =>
  inEveryKey(symbol).flatMap(([step]) =>
    listVoicings(step.chord, options).map(({ notes }) => noteDegrees(step.chord, notes))
  );
const listed = (symbol, options) =>
  listVoicings(chord(symbol), options).map(({ notes }) => notes.join(' '));

describe.each(FAMILIES.slice(1))('in %s', (family) => {
  test.each(['G11', 'G7(11)', 'G13(11)', 'Gmaj11'])('%s has no third under its 11', (symbol) => {
    expect(degreesOf(symbol, { family }).flat()).not.toContain('3');
  });

  test('a ♭13 has no fifth under it', () => {
    expect(degreesOf('C7b13', { family }).flat()).not.toContain('5');
  });
});

test('G11 is F over G', () => {
  expect(listed('G11', { family: 'twoHand' })).toContain('43 53 57 60');
});

describe('upper structures', () => {
  const family = 'upperStructure';

  test.each([
    ['C9b13', '♭13', '♭9'],
    ['C13#9', '♯9', '♭9'],
    ['C7b9', '♭9', '♯9'],
    ['C7#11', '♯11', '11'],
  ])('of %s all sound its %s, and none has a %s', (symbol, written, rival) => {
    const rows = degreesOf(symbol, { family });
    expect(rows.length).toBeGreaterThan(KEYS.length);
    expect(rows.filter((row) => !row.includes(written) || row.includes(rival))).toEqual([]);
  });

  test.each(['C13', 'C7', 'Cmaj7'])('of %s rank unasked strong tensions last', (symbol) => {
    for (const [step] of inEveryKey(symbol)) {
      const isStrong = listVoicings(step.chord, { family }).map(({ added }) =>
        noteDegrees(step.chord, added).some((degree) => /[♭♯]/.test(degree))
      );
      expect(isStrong).toEqual([...isStrong].sort());
      expect(isStrong[0]).toBe(false);
    }
  });

  test('alter a dominant when the colour asks', () => {
    expect(listVoicings(chord('C7'), { family, colour: 'altered' })[0].triad).toBe('A♭');
  });

  test('give each chord of a minor ii–V–i its own triad', () => {
    const triadsOf = (song) =>
      describeSteps(song, { family, leading: 'smooth' }).map((step) => step.voicing.triad);
    expect(triadsOf(steps('Dm7b5 G7 Cm7'))).toEqual(['Fm', 'A♭m', 'Gm']);
    for (const song of inEveryKey('Dm7b5 G7 Cm7')) expect(new Set(triadsOf(song)).size).toBe(3);
  });
});

test.each(FAMILIES)('an inversion in %s keeps the root somewhere', (family) => {
  for (const song of inEveryKey('Dm7 G7 Cmaj7')) {
    const led = leadVoices(song, { family, leading: 'smooth', autoInversions: true });
    const roots = led.map((notes, s) => noteDegrees(song[s].chord, notes).includes('R'));
    expect(roots).toEqual([true, true, true]);
  }
});

test.each(['Am11', 'Gm9'])('%s has a So What voicing on every root', (symbol) => {
  for (const [step] of inEveryKey(symbol)) {
    const forms = listVoicings(step.chord, { family: 'quartal' }).map(({ form }) => form);
    expect(forms).toContain('soWhat');
  }
  expect(listed('Am11', { family: 'quartal' })).toContain('45 50 55 60 64');
});

test('rootless plays alt with four notes, but every ninth that is spelled out', () => {
  expect(listed('G7alt', PRESETS.leftHand)).toContain('53 58 59 63');
  const sizes = (symbol) => new Set(degreesOf(symbol, PRESETS.leftHand).map((row) => row.length));
  expect([sizes('G7alt'), sizes('G7(#5,b9,#9)')]).toEqual([new Set([4]), new Set([5])]);
});

test('a shell may be 1-7 or 1-3', () => {
  expect(listed('C7', { family: 'shell' })).toEqual(['48 52 58', '48 58 64', '48 58', '48 52']);
});

test.each(LEADINGS)('%s leading keeps both guide tones in a shell', (leading) => {
  for (const song of inEveryKey('Dm7 G7 Cmaj7')) {
    expect(leadVoices(song, { family: 'shell', leading }).map((notes) => notes.length)).toEqual([
      3, 3, 3,
    ]);
  }
});

describe.each(['twoHand', 'rootless'])('%s', (family) => {
  test.each(['G/B', 'G7/B', 'Gadd9/B', 'Gm/Bb'])('does not double the bass of %s', (symbol) => {
    const rows = degreesOf(symbol, { family });
    expect(rows.filter(([bass, ...upper]) => upper.includes(bass))).toEqual([]);
  });
});

test.each(['drop24', 'compact'])(
  '%s brings automatic inversions, and takes them away',
  (family) => {
    const chosen = inFamily({ ...DEFAULT_VOICING, leading: 'smooth' }, family);
    const inversions = describeSteps(steps('Dm7 G7 Cmaj7'), chosen).map((step) => step.inversion);
    expect(inversions).toEqual([0, 2, 0]);
    expect(inFamily(chosen, 'solo').autoInversions).toBe(false);
  }
);

test.each(['close', 'pop', 'solo', 'jazz'])("%s keeps the song's bass line", (preset) => {
  const led = leadVoices(steps('C G Am F'), PRESETS[preset]);
  expect(led.map(([bass]) => bass % 12)).toEqual([0, 7, 9, 5]);
});
