import { asStored, SAVED_SONGS, VERSION_2, withValueAt } from '../../testing/fixtures';
import { createDisk, launchStores, listOf, relaunch, written } from '../../testing/launchStores';
import { leadingOptions, leadVoices, midiFile, PRESETS } from '../engine';

const ID = 'cadence';

test('values out of range are refused, and a waltz has three beats', async () => {
  const app = await launchStores(createDisk(SAVED_SONGS));
  const { progression, steps } = await app.openProgression(ID);
  const names = [' ', '\u200b', 'x'.repeat(61)].map((name) => ({ name }));
  for (const changes of [{ tempo: 241 }, { swing: -1 }, { voicing: { register: 3 } }, ...names]) {
    expect(app.changeProgression(ID, changes)).toBe(false);
  }
  for (const bad of [steps[0], { ...steps[0], id: 'new', durationBeats: 0 }]) {
    expect(app.saveProgression({ progression, steps: [...steps, bad] })).toBe(false);
  }
  app.changeProgression(ID, { style: 'waltz', name: '🎹'.repeat(60) });
  await app.duplicateProgression(ID);
  expect(app.allSummaries()[0]).toMatchObject({ name: `${'🎹'.repeat(58)} 2`, beatsPerBar: 3 });
});

test('renaming to the same name changes nothing, not even the date', async () => {
  const disk = createDisk(SAVED_SONGS);
  const app = await launchStores(disk);
  const before = await app.openProgression(ID);
  await written();
  disk.beforeWrite = jest.fn();
  await app.renameProgression(ID, 'Cadence');
  await written();
  expect(app.recordOf(ID)).toBe(before);
  expect(disk.beforeWrite).not.toHaveBeenCalled();
});

test('a copy of "Route 66" is "Route 66 2", first in the list', async () => {
  const app = await launchStores(createDisk(SAVED_SONGS));
  jest.setSystemTime(new Date('2027-02-01'));
  await app.renameProgression('waltz', 'Route 66');
  await app.duplicateProgression('waltz');
  expect(listOf(app)).toEqual(['Route 66 2: 4', 'Route 66: 4', 'Cadence: 3']);
});

test('a preset is kept for the next new progression, but only with Pro', async () => {
  const disk = createDisk(SAVED_SONGS);
  let app = await launchStores(disk);
  await app.openProgression(ID);
  app.choosePreset(ID, 'jazz');
  app.setPro(false);
  expect(app.choosePreset(ID, 'close')).toBe(false);
  await written();
  app = await relaunch(disk);
  expect((await app.openProgression(ID)).progression.voicing).toEqual(PRESETS.jazz);
  expect(app.recordOf(app.createProgression()).progression.voicing).toEqual(PRESETS.jazz);
});

describe('notes that another engine led', () => {
  // No engine leads Dm7 like this.
  const ODD = [38, 65, 84, 93];
  const STORED = asStored(withValueAt(VERSION_2, ['steps:cadence', 'steps', 0, 'ledNotes'], ODD));
  const ledFor = (reach, { progression, steps }) =>
    leadVoices(steps, leadingOptions(progression, reach));
  const firstNotes = async (app, id = ID) =>
    app.voicedSteps(await app.openProgression(id))[0].voicing.notes;

  let disk;
  let app;
  beforeEach(async () => {
    disk = createDisk(STORED);
    app = await launchStores(disk);
    jest.setSystemTime(new Date('2027-02-01'));
  });

  test('are shown, exported and copied as they are', async () => {
    expect(await firstNotes(app)).toEqual(ODD);
    await app.exportProgression(ID);
    const { progression, steps, voicings } = app.recordOf(ID);
    const { fakeShareSheet } = require('../../testing/fakes/expoSharing');
    expect(fakeShareSheet.offers[0].bytes).toEqual(midiFile(progression, steps, { voicings }));
    expect(await firstNotes(app, await app.duplicateProgression(ID))).toEqual(ODD);
  });

  test('outlast a rename and a change of groove', async () => {
    await app.renameProgression(ID, 'Other');
    app.changeProgression(ID, {
      tempo: 70,
      swing: 30,
      style: 'up',
      metronome: true,
      countIn: true,
    });
    await written();
    expect(await firstNotes(await relaunch(disk))).toEqual(ODD);
  });

  test.each([
    ['a step', () => app.addChart(ID, 'A7')],
    ['the loop', () => app.changeProgression(ID, { loop: true })],
    ['the voicing', () => app.choosePreset(ID, 'close')],
    ['the reach', () => app.changeSettings({ reach: 'tenth' })],
  ])('give way to a change of %s, and come back with Undo', async (_, edit) => {
    const { voicings } = await app.openProgression(ID);
    edit();
    const { reach } = app.useSettingsStore.getState();
    expect(app.recordOf(ID).voicings).toEqual(ledFor(reach, app.recordOf(ID)));
    jest.advanceTimersByTime(1000);
    app.undo(ID);
    await written();
    expect((await (await relaunch(disk)).openProgression(ID)).voicings).toEqual(voicings);
  });

  test('follow a reach that was chosen while they were closed, and keep their date', async () => {
    app.changeSettings({ reach: 'tenth' });
    await written();
    const record = await (await relaunch(disk)).openProgression(ID);
    expect(record.voicings).toEqual(ledFor('tenth', record));
    expect(record.progression).toEqual(VERSION_2['steps:cadence'].progression);
    expect(await firstNotes(await relaunch(disk, { pro: false }))).toEqual(ODD);
  });

  test('outlast a reach that was only tried', async () => {
    ['tenth', 'octave'].forEach((reach) => app.changeSettings({ reach }));
    expect(await firstNotes(app)).toEqual(ODD);
  });

  test('outlast a loss of Pro, a reach chosen without it, and its return', async () => {
    app.setPro(false);
    app.changeSettings({ reach: 'ninth' });
    await written();
    expect(await firstNotes(app)).toEqual(ODD);
    expect(await firstNotes(await relaunch(disk))).toEqual(ODD);
  });

  test('outlast a loss of the settings', async () => {
    disk.records.delete('settings');
    expect(await firstNotes(await relaunch(disk))).toEqual(ODD);
  });
});

test('an edit leaves the other steps, and what is said of them, the same objects', async () => {
  const app = await launchStores(createDisk(SAVED_SONGS));
  const before = await app.openProgression(ID);
  const [first, second, third] = app.voicedSteps(before);
  const steps = JSON.parse(JSON.stringify(before.steps));
  steps[2].chord.root = 9;
  app.saveProgression({ ...before, steps });
  const after = app.recordOf(ID);
  expect(after.steps.map((step, i) => step === before.steps[i])).toEqual([true, true, false]);
  expect(app.voicedSteps(after).map((each) => [first, second, third].indexOf(each))).toEqual([
    0, 1, -1,
  ]);
});
