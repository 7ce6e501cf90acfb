import { SAVED_SONGS } from '../../testing/fixtures';
import { createDisk, launchStores } from '../../testing/launchStores';
import { chordSymbol, FAMILIES, leadingOptions, parseChord, PRESETS } from '../engine';
import { rowsFor } from './stepVoicing';

const ID = 'cadence';
const G7 = 'cadence1';
const INVERTING = { ...PRESETS.close, autoInversions: true };

let app;
beforeEach(async () => {
  app = await launchStores(createDisk(SAVED_SONGS));
  await app.openProgression(ID);
});

const step = () => app.recordOf(ID).steps[1];
const voiced = () => app.voicedSteps(app.recordOf(ID))[1];
const symbols = () => [step().chord, voiced().chord].map(chordSymbol);
const voiceAs = (voicing) => app.changeProgression(ID, { voicing });
const setNotes = (symbol, notes) => app.setStepNotes(ID, G7, { chord: parseChord(symbol), notes });

describe.each(Object.entries({ ...PRESETS, inverting: INVERTING }))('under %s', (_, voicing) => {
  test.each([null, 74])('each family’s rows pin as listed, with top note %s', (topNote) => {
    voiceAs(voicing);
    app.setTopNote(ID, G7, topNote);
    const written = step();
    const options = leadingOptions(app.recordOf(ID).progression, 'ninth');
    const rows = FAMILIES.flatMap((family) => rowsFor(written, family, options));
    for (const row of rows.filter((each, index) => index % 5 === 0)) {
      app.pinStep(ID, G7, row);
      expect(voiced()).toMatchObject({ pinned: true, missedTopNote: false, family: row.family });
      expect(voiced().voicing.notes).toEqual(row.voicing.notes);
    }
    expect(app.unpinStep(ID, G7) && step()).toEqual(written);
    expect(rows.some((row) => row.chord.inversion > 0)).toBe(voicing === INVERTING);
  });
});

test('a new lowest note is written down, unless inversions are automatic', () => {
  setNotes('G7/B', [59, 62, 65, 67]);
  expect([symbols(), voiced().pinned]).toEqual([['G7/B', 'G7/B'], true]);
  app.undo(ID);
  voiceAs(INVERTING);
  setNotes('G7/B', [59, 62, 65, 67]);
  expect([symbols(), voiced().pinned]).toEqual([['G7', 'G7/B'], true]);
  setNotes('G7/A', [57, 59, 62, 65, 67]);
  expect([symbols(), voiced().pinned]).toEqual([['G7/A', 'G7/A'], true]);
});

test('under automatic inversions, Root takes one tap and one undo', () => {
  voiceAs(INVERTING);
  app.typeStepChord(ID, G7, parseChord('G7'));
  expect([voiced().inversion > 0, voiced().pinned]).toEqual([true, false]);
  app.changeStepChord(ID, G7, { inversion: 1 });
  app.changeStepChord(ID, G7, { inversion: 0 });
  expect([symbols(), voiced().pinned]).toEqual([['G7', 'G7'], true]);
  app.undo(ID);
  expect(symbols()).toEqual(['G7/B', 'G7/B']);
});

test('a melody note follows the highest note that is set by hand, while that can be one', () => {
  app.setTopNote(ID, G7, 74);
  setNotes('G7', [55, 65, 71, 77]);
  expect(step().topNote).toBe(77);
  setNotes('G7', [43, 47, 53]);
  expect([step().topNote, voiced().missedTopNote]).toEqual([77, true]);
});

test('a melody note frees a pin, unless the pin ends on it', () => {
  setNotes('G7', [55, 65, 71]);
  app.setTopNote(ID, G7, 71);
  expect(voiced().pinned).toBe(true);
  app.setTopNote(ID, G7, 74);
  expect([voiced().pinned, voiced().voicing.notes.at(-1)]).toEqual([false, 74]);
});

test.each([
  ['another chord', () => app.changeStepChord(ID, G7, { quality: 'm7' })],
  ['the same chord, typed', () => app.typeStepChord(ID, G7, parseChord('G7'))],
  ['a melody note', () => app.setTopNote(ID, G7, 74)],
])('the octave goes with its pin, for %s', (_, edit) => {
  app.shiftStep(ID, G7, 1);
  edit();
  expect(step()).toMatchObject({ voicingNotes: null, chord: { octaveShift: 0 } });
});
