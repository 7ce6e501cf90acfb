import fc from 'fast-check';

import { seeded } from '../../testing/engine/arbitraries';
import { SAVED_SONGS } from '../../testing/fixtures';
import { createDisk, launchStores, written } from '../../testing/launchStores';
import { DEFAULT_CHORD, exploreVoicings } from '../engine';

const ID = 'cadence';
const G7 = 'cadence1';

let disk;
let app;
beforeEach(async () => {
  disk = createDisk(SAVED_SONGS);
  app = await launchStores(disk);
  await app.openProgression(ID);
});

const steps = () => app.recordOf(ID).steps;
const pinOf = (stepId) => steps().find((step) => step.id === stepId).voicingNotes;

test('an octave edit moves the notes that sound, and pins them', () => {
  app.shiftStep(ID, G7, -1);
  expect(pinOf(G7)).toEqual([43, 50, 53, 55, 59]);
  expect(app.shiftStep(ID, G7, -1)).toBe(false);
  expect(app.useToastStore.getState().toast.message).toBe('chord.outOfRange');
});

test('length, spelling and order keep a pin', () => {
  app.shiftStep(ID, G7, 1);
  app.changeStep(ID, G7, { durationBeats: 2 });
  app.changeStepChord(ID, G7, { spelling: 'sharp' });
  app.changeStepChord(ID, G7, { quality: '7' });
  app.moveStep(ID, 1, 0);
  expect(pinOf(G7)).toEqual([67, 74, 77, 79, 83]);
});

test.each([
  { root: 0 },
  { quality: 'm7' },
  { inversion: 1 },
  { extensions: [9] },
  { spread: 'open' },
  { bass: 9 },
])('%j clears a pin', (changes) => {
  app.shiftStep(ID, G7, -1);
  app.changeStepChord(ID, G7, changes);
  expect(pinOf(G7)).toBeNull();
});

test('a chord from the Builder is pinned only if its octave or voicing was chosen', () => {
  app.addCurrentChord(ID);
  app.shiftChord(-1);
  app.addCurrentChord(ID);
  expect(
    steps()
      .slice(3)
      .map((step) => step.voicingNotes)
  ).toEqual([null, [48, 52, 55]]);
});

test('a voicing used in the Builder brings its family', () => {
  const [row] = exploreVoicings(DEFAULT_CHORD, { family: 'twoHand' });
  app.pickVoicing(row, 'twoHand');
  app.addCurrentChord(ID);
  expect(steps()[3]).toMatchObject({ voicingNotes: row.voicing.notes, voicingFamily: 'twoHand' });
});

test('the 513th step is refused, however it comes', () => {
  expect(app.addChart(ID, 'C '.repeat(510))).toEqual({ problem: { reason: 'tooMany', text: '' } });
  app.deleteStep(ID, G7);
  const undo = app.useToastStore.getState().toast.action.onPress;
  expect(app.addChart(ID, 'C '.repeat(510))).toEqual({ added: true });
  expect([app.addCurrentChord(ID), undo(), steps().length]).toEqual([false, false, 512]);
  expect(app.useToastStore.getState().toast.message).toBe('chart.tooMany');
});

test('after any run of edits, a relaunch finds exactly what was on screen', async () => {
  const at = (n) => steps()[n % steps().length].id;
  const EDITS = [
    () => app.addChart(ID, 'F#m7b5 B7alt | C/Bb N.C. Cbadd2'),
    (n) => app.transposeProgression(ID, (n % 5) - 2),
    (n) => steps().length > 1 && app.deleteStep(ID, at(n)),
    () => {
      const { toast } = app.useToastStore.getState();
      app.hideToast();
      toast?.action?.onPress();
    },
    (n) => app.moveStep(ID, n % steps().length, (n >> 4) % steps().length),
    (n) => app.shiftStep(ID, at(n), n % 2 ? 1 : -1),
    (n) => app.changeStepChord(ID, at(n), { root: n % 12, quality: ['5', 'm7', 'aug'][n % 3] }),
    (n) => app.setTopNote(ID, at(n), 60 + (n % 20)),
    (n) => app.changeStep(ID, at(n), { durationBeats: (n % 40) / 2 }),
    (n) =>
      app.changeProgression(ID, {
        voicing: {
          ...app.recordOf(ID).progression.voicing,
          family: n % 2 ? 'quartal' : 'standard',
          leading: 'smooth',
          autoInversions: n % 3 === 0,
        },
      }),
  ];
  const moves = fc.sample(fc.tuple(fc.constantFrom(...EDITS), fc.nat(1000)), seeded(300));
  for (const [index, [edit, n]] of moves.entries()) {
    edit(n);
    if (index % 50 !== 49) continue;
    const shown = app.recordOf(ID);
    const sounded = app.voicedSteps(shown);
    await written();
    app = await launchStores(disk);
    expect(await app.openProgression(ID)).toEqual(shown);
    expect(app.voicedSteps(app.recordOf(ID))).toEqual(sounded);
  }
});

test('a tone that conflicts with the chord changes nothing', () => {
  app.changeStepChord(ID, G7, { extensions: [9] });
  expect(app.changeStepChord(ID, G7, { alterations: ['b9'] })).toBe(false);
  expect(steps()[1].chord).toMatchObject({ extensions: [9], alterations: [] });
});

test('a pin keeps its family until the pin goes', () => {
  const family = () => steps()[1].voicingFamily;
  app.pinStep(ID, G7, {
    chord: steps()[1].chord,
    voicing: { notes: [43, 53, 59] },
    family: 'shell',
  });
  app.transposeProgression(ID, 2);
  expect([pinOf(G7), family()]).toEqual([[45, 55, 61], 'shell']);
  app.unpinStep(ID, G7);
  expect(family()).toBeNull();
});

test.each(['Intro: C G', 'C Gx7 G', 'Do Sol', '| C D E F G |'])('%j waits for a yes', (text) => {
  const { preview } = app.addChart(ID, text);
  expect(steps()).toHaveLength(3);
  expect(app.addChart(ID, text, { confirmed: true })).toEqual({ added: true });
  expect(steps().slice(3)).toMatchObject(preview.steps);
});

test('a chart is read in the notation of the settings', () => {
  app.changeSettings({ notation: 'german' });
  expect(app.addChart(ID, 'B a')).toEqual({ added: true });
  expect(steps().slice(3)).toMatchObject([{ chord: { root: 10 } }, { chord: { quality: 'min' } }]);
});
