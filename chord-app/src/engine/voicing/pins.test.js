import { byHands, chord } from '../../../testing/engine/notation.js';
import { describeSteps, FAMILIES, listVoicings, PRESETS, shiftOctave } from '../index.js';

const pinned = (symbol, voicingNotes, voicingFamily, options) =>
  describeSteps([{ chord: chord(symbol), voicingNotes, voicingFamily }], options)[0];

test.each(FAMILIES)('a row of %s keeps its hands and form when it is pinned', (family) => {
  for (const symbol of ['Dm7', 'G13', 'Ebmaj7/G']) {
    for (const row of listVoicings(chord(symbol), { family })) {
      expect(pinned(symbol, row.notes, family, PRESETS.pop).voicing).toEqual({
        ...row,
        rank: null,
      });
    }
  }
});

test('a pin that does not name its family is recognised by its notes, in any octave', () => {
  const { voicing, family } = pinned('Dm7', [50, 53, 57, 60, 64]);
  expect([byHands(voicing), voicing.form, family]).toEqual(['50 | 53 57 60 64', 'A', 'rootless']);
  expect(byHands(pinned('Dm7', [62, 65, 69, 72, 76]).voicing)).toBe('62 | 65 69 72 76');
});

test('the octave control keeps the hands and form', () => {
  const { voicing } = shiftOctave(pinned('Dm7', [50, 53, 57, 60, 64], 'rootless'), -1);
  expect([byHands(voicing), voicing.form, voicing.added]).toEqual(['38 | 41 45 48 52', 'A', [52]]);
});

test('a pin needs the right bass only where the piano plays one', () => {
  const notes = [53, 57, 60, 64];
  expect(pinned('Dm7', notes, 'rootless', PRESETS.jazz).pinned).toBe(false);
  expect(pinned('Dm7', notes, 'rootless', PRESETS.leftHand)).toMatchObject({
    pinned: true,
    chord: chord('Dm7'),
    voicing: { notes, bass: null, form: 'A', omitted: [] },
  });
});
