import fc from 'fast-check';

import { seeded } from '../../testing/engine/arbitraries';
import { asStored, SAVED_SONGS, VERSION_1 } from '../../testing/fixtures';
import { createDisk, launchStores, written } from '../../testing/launchStores';
import { chordSymbol, midiFile } from '../engine';

const listed = (app) => app.useProgressionsStore.getState().summaries;
const problemOf = (app) => app.useProgressionsStore.getState().problem;

/** Every progression, opened: 'Cadence 100: Dm7 G7 Cmaj7'. */
async function everything(app) {
  const pieces = await Promise.all(listed(app).map(({ id }) => app.openPiece(id)));
  return pieces
    .map(
      ({ progression: { name, tempo }, steps }) =>
        `${name} ${tempo}: ${steps.map((step) => chordSymbol(step.chord)).join(' ')}`
    )
    .sort();
}

test('what version 1 stored opens whole', async () => {
  const app = await launchStores(createDisk(asStored(VERSION_1)));
  const { version, ...settings } = VERSION_1.settings;
  expect(app.useSettingsStore.getState()).toMatchObject({ ...settings, problem: null });
  expect(listed(app)).toMatchObject(VERSION_1.progressions.progressions);
  for (const id of ['cadence', 'waltz']) {
    const { progression, steps } = VERSION_1[`steps:${id}`];
    expect(await app.openPiece(id)).toMatchObject({
      progression,
      steps: steps.map(({ progressionId, position, ...step }) => step),
    });
  }
});

test('saving writes the format of the fixture', async () => {
  const disk = createDisk(SAVED_SONGS);
  const app = await launchStores(disk);
  jest.setSystemTime(new Date(VERSION_1['steps:waltz'].progression.updatedAt));
  app.savePiece(await app.openPiece('waltz'));
  await written();
  for (const key of ['progressions', 'steps:waltz']) {
    expect(JSON.parse(disk.records.get(key))).toMatchObject(VERSION_1[key]);
  }
});

const EDITS = [
  (app) => app.createProgression(),
  (app) => app.addChart('cadence', 'A7'),
  (app) => app.moveStep('cadence', 3, 0),
  (app) => app.renameProgression('cadence', 'Turnaround'),
  (app) => app.duplicateProgression('cadence'),
  (app) => app.deleteProgression('waltz'),
  (app) => app.changeProgression('cadence', { tempo: 90 }),
];
// Each edit writes its own record, and then the index.
const WRITES = Array.from({ length: 2 * EDITS.length }, (_, index) => index);

/** Makes each edit in turn, with `fault(n)` run before write n. Gives the state after each. */
async function editWith(fault) {
  const disk = createDisk(SAVED_SONGS);
  const app = await launchStores(disk);
  let count = 0;
  disk.beforeWrite = () => fault(count++);
  const states = [await everything(app)];
  const warned = [];
  for (const edit of EDITS) {
    await edit(app);
    await written();
    states.push(await everything(app));
    warned.push(app.useSaveStore.getState().failed);
  }
  return { app, disk, states, warned };
}

const afterRelaunch = async (disk) =>
  everything(await launchStores(createDisk(Object.fromEntries(disk.records))));

test.each(WRITES)('being killed before write %i loses no edit that was written', async (n) => {
  const { disk, states } = await editWith((count) => count >= n && new Promise(() => {}));
  expect(await afterRelaunch(disk)).toEqual(states[Math.ceil(n / 2)]);
});

test.each(WRITES)('a failure of write %i is shown, and made good by the next save', async (n) => {
  const { app, disk, states, warned } = await editWith((count) => {
    if (count === n) throw new Error('database or disk is full');
  });
  expect(warned.indexOf(true)).toBe(Math.floor(n / 2));
  await app.retrySave();
  expect(app.useSaveStore.getState().failed).toBe(false);
  expect(await afterRelaunch(disk)).toEqual(states.at(-1));
  expect(disk.records.has('steps:waltz')).toBe(false);
});

test('a slow write is never overtaken by a later one', async () => {
  const disk = createDisk(SAVED_SONGS);
  const app = await launchStores(disk);
  await app.openPiece('cadence');
  let delayMs = 500;
  disk.beforeWrite = () => new Promise((resolve) => setTimeout(resolve, (delayMs /= 2)));
  for (const tempo of [110, 120, 130]) {
    app.changeProgression('cadence', { tempo });
    await written();
  }
  await jest.advanceTimersByTimeAsync(1000);
  expect(await afterRelaunch(disk)).toContain('Cadence 130: Dm7 G7 Cmaj7');
});

describe.each([
  ['damaged', '{"version":1,"prog'],
  ['damaged', '{"version":1}'],
  ['newer', '{"version":2,"songs":[]}'],
])('a %s record (%s)', (problem, text) => {
  test('of one progression is kept and reported, and the others open', async () => {
    const disk = createDisk({ ...SAVED_SONGS, 'steps:waltz': text });
    const app = await launchStores(disk);
    await app.renameProgression('waltz', 'Other');
    expect(app.useToastStore.getState().toast.message).toBe(`progressions.cannotOpen.${problem}`);
    await app.renameProgression('cadence', 'Other');
    await written();
    expect(listed(app).map(({ name }) => name)).toEqual(['Other', 'ワルツ ♯1 🎹']);
    expect(disk.records.get('steps:waltz')).toBe(text);
  });

  test('of the list is kept and reported, and every progression opens and saves', async () => {
    const disk = createDisk({ ...SAVED_SONGS, progressions: text });
    const app = await launchStores(disk);
    await app.renameProgression('cadence', 'Other');
    await written();
    expect([problemOf(app), disk.records.get('progressions')]).toEqual([problem, text]);
    expect(await afterRelaunch(disk)).toEqual([
      'Other 100: Dm7 G7 Cmaj7',
      expect.stringContaining('ワルツ'),
    ]);
  });

  test('of the settings is kept until the user replaces it', async () => {
    const disk = createDisk({ settings: text });
    const app = await launchStores(disk);
    app.changeChord({ root: 4 });
    await written();
    expect([app.useSettingsStore.getState().problem, disk.records.get('settings')]).toEqual([
      problem,
      text,
    ]);
    app.replaceUnreadableSettings();
    await written();
    expect(JSON.parse(disk.records.get('settings')).lastChord.root).toBe(4);
  });
});

const pathsIn = (value, path = []) => [
  path,
  ...Object.entries(value instanceof Object ? value : {}).flatMap(([key, inner]) =>
    pathsIn(inner, [...path, key])
  ),
];

test('junk anywhere in storage is refused or is fit to voice and export, and stays', async () => {
  const anyPath = fc.constantFrom(...pathsIn(VERSION_1).slice(1));
  const disk = createDisk();
  const app = await launchStores(disk);
  await fc.assert(
    fc.asyncProperty(
      anyPath,
      fc.oneof(fc.jsonValue(), fc.integer({ min: -3, max: 130 })),
      async (path, junk) => {
        const records = JSON.parse(JSON.stringify(VERSION_1));
        path.slice(0, -1).reduce((inner, key) => inner[key], records)[path.at(-1)] = junk;
        disk.records = new Map(Object.entries(asStored(records)));
        await app.loadSettings();
        await app.loadProgressions();
        expect(app.currentChord().voicing.notes.length).toBeGreaterThan(1);
        const pieces = (await Promise.all(listed(app).map(({ id }) => app.openPiece(id)))).filter(
          Boolean
        );
        expect(pieces.length).toBeGreaterThanOrEqual(1);
        for (const { progression, steps } of pieces) {
          expect(midiFile(progression, steps).length).toBeGreaterThan(14);
        }
        expect(Object.fromEntries(disk.records)).toEqual(asStored(records));
      }
    ),
    seeded(500)
  );
});

test('values out of range are refused, and a waltz has three beats', async () => {
  const app = await launchStores(createDisk(SAVED_SONGS));
  await app.openPiece('cadence');
  for (const changes of [{ tempo: 241 }, { swing: -1 }, { name: ' ' }, { name: 'x'.repeat(61) }]) {
    expect(app.changeProgression('cadence', changes)).toBe(false);
  }
  app.changeProgression('cadence', { style: 'waltz', name: '🎹'.repeat(60) });
  await app.duplicateProgression('cadence');
  expect(listed(app)[0]).toMatchObject({ name: `${'🎹'.repeat(58)} 2`, beatsPerBar: 3 });
  expect(app.pieceOf('cadence').steps.map((step) => step.durationBeats)).toEqual([4, 4, 4]);
});
