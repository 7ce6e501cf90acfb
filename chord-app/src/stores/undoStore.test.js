import { SAVED_SONGS } from '../../testing/fixtures';
import { createDisk, launchStores, relaunch, written } from '../../testing/launchStores';
import { UNDO_DEPTH, UNDO_MS } from '../constants/limits';

const ID = 'cadence';
const G7 = 'cadence1';

let disk;
let app;
beforeEach(async () => {
  disk = createDisk(SAVED_SONGS);
  app = await launchStores(disk);
  await app.openProgression(ID);
});

const undated = (record = app.recordOf(ID)) => ({
  ...record,
  progression: { ...record.progression, updatedAt: null },
});
const tempo = () => app.recordOf(ID).progression.tempo;
const setTempo = (value) => app.changeProgression(ID, { tempo: value });

test('every kind of edit is undone and redone exactly, and saved', async () => {
  const states = [undated()];
  for (const edit of [
    () => app.addChart(ID, 'Am7 D7'),
    () => app.addCurrentChord(ID),
    () => app.moveStep(ID, 0, 2),
    () => app.shiftStep(ID, G7, 1),
    () => app.setTopNote(ID, G7, 74),
    () => app.changeStepChord(ID, G7, { root: 1 }),
    () => app.changeStep(ID, G7, { durationBeats: 1 }),
    () => app.choosePreset(ID, 'jazz'),
    () => app.changeProgression(ID, { style: 'waltz' }),
    () => app.renameProgression(ID, 'Other'),
    () => app.deleteStep(ID, G7),
  ]) {
    await edit();
    states.push(undated());
  }
  const walk = (go) => states.slice(1).map(() => go(ID) && undated());
  expect(walk(app.undo)).toEqual(states.slice(0, -1).reverse());
  expect(app.undo(ID)).toBe(false);
  expect(walk(app.redo)).toEqual(states.slice(1));
  expect(app.redo(ID)).toBe(false);
  app.undo(ID);
  await written();
  expect(undated(await (await relaunch(disk)).openProgression(ID))).toEqual(states.at(-2));
});

test('the last 200 edits can be undone', () => {
  for (let edit = 0; edit <= UNDO_DEPTH; edit++) setTempo(40 + edit);
  let depth = 0;
  while (app.undo(ID)) depth++;
  expect([depth, tempo()]).toEqual([200, 40]);
});

test('each drag is one edit, and one that changes nothing is none', () => {
  for (const values of [
    [101, 110, 120],
    [130, 140],
  ]) {
    const drag = {};
    values.forEach((value) => app.asPartOf(drag, () => setTempo(value)));
  }
  setTempo(141);
  setTempo(141);
  expect([1, 2, 3].map(() => app.undo(ID) && tempo())).toEqual([140, 120, 100]);
});

test('a new edit ends Redo, and each progression has its own history', async () => {
  setTempo(110);
  await app.renameProgression('waltz', 'Other');
  app.undo(ID);
  expect([tempo(), app.recordOf('waltz').progression.name]).toEqual([100, 'Other']);
  setTempo(120);
  expect(app.redo(ID)).toBe(false);
});

test('without Pro, nothing is undone or redone', () => {
  [110, 120].forEach(setTempo);
  app.undo(ID);
  app.setPro(false);
  expect([app.undo(ID), app.redo(ID), tempo()]).toEqual([false, false, 110]);
});

describe('the toast of a deleted card', () => {
  const showing = () =>
    Object.values(app.useToastStore.getState()).flatMap((each) => each?.message ?? []);

  test('stays for its five seconds beside other toasts', () => {
    app.deleteStep(ID, G7);
    app.showToast('chord.octaveMoved');
    app.showToast('chord.outOfRange');
    expect(showing()).toEqual(['chord.outOfRange', 'designer.deleted']);
    jest.advanceTimersByTime(UNDO_MS - 1);
    expect(showing()).toEqual(['designer.deleted']);
    jest.advanceTimersByTime(1);
    expect(showing()).toEqual([]);
  });

  test('goes once Undo has brought the card back', () => {
    app.deleteStep(ID, G7);
    app.undo(ID);
    expect(showing()).toEqual([]);
  });
});
