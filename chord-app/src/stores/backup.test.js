import fc from 'fast-check';

import { seeded } from '../../testing/engine/arbitraries';
import { asStored, BACKUP_2, pathsIn, VERSION_2, withValueAt } from '../../testing/fixtures';
import {
  createDisk,
  everything,
  launchStores,
  listOf,
  relaunch,
  written,
} from '../../testing/launchStores';
import { DEFAULT_CHORD } from '../engine';

const TEXT = JSON.stringify(BACKUP_2, null, 2);
const WALTZ = 'ワルツ ♯1 🎹: 4';
const NOTHING_NEW = [{ message: 'backup.nothingNew' }];
const added = (count) => [{ message: 'backup.added', values: { count } }];

// Each launch has its own copy of the fakes.
const sharing = () => require('../../testing/fakes/expoSharing');
const changed = (path, value) => JSON.stringify(withValueAt(BACKUP_2, path, value));

async function restore(app, content = TEXT) {
  require('../../testing/fakes/expoFileSystem').fakePicker.content = content;
  return app.restoreBackup(await app.pickBackup());
}

test('without Pro, a backup carries everything to a new phone, note for note', async () => {
  const old = await launchStores(createDisk(asStored(VERSION_2)), { pro: false });
  jest.setSystemTime(new Date(2027, 1, 3, 23));
  expect(await old.backUp()).toEqual([]);
  const text = sharing().sharedText();
  expect(sharing().fakeShareSheet.offers).toMatchObject([
    { fileName: 'chord-backup-2027-02-03.json', options: { mimeType: 'application/json' } },
  ]);
  expect(JSON.parse(text)).toEqual({
    ...BACKUP_2,
    createdAt: old.useSettingsStore.getState().backedUpAt,
  });
  const records = await Promise.all(['cadence', 'waltz'].map(old.openProgression));

  const disk = createDisk();
  expect(await restore(await launchStores(disk, { pro: false }), text)).toEqual(added(2));
  const app = await relaunch(disk);
  expect(await Promise.all(['cadence', 'waltz'].map(app.openProgression))).toEqual(records);
  expect(app.useSettingsStore.getState()).toMatchObject({ ...BACKUP_2.settings, backedUpAt: null });
});

test('a backup holds work that could not be saved, and says what it could not read', async () => {
  const disk = createDisk({ ...asStored(VERSION_2), 'steps:waltz': '{' });
  const app = await launchStores(disk);
  disk.fill();
  await app.duplicateProgression('cadence');
  expect(await app.backUp()).toEqual([
    { message: 'backup.leftOut', values: { count: 1 }, failed: true },
  ]);
  const names = JSON.parse(sharing().sharedText()).progressions.map(
    (each) => each.progression.name
  );
  expect(names.sort()).toEqual(['Cadence', 'Cadence 2']);
});

test('a backup that fails is reported and not dated', async () => {
  const app = await launchStores(createDisk());
  sharing().fakeShareSheet.isBroken = true;
  expect(await app.backUp()).toMatchObject([{ message: 'backup.notShared' }]);
  expect(app.useSettingsStore.getState().backedUpAt).toBeNull();
});

test.each([
  ['edited', (app) => app.addChart('cadence', 'A7'), ['Cadence 2: 4', 'Cadence: 5']],
  ['renamed', (app) => app.renameProgression('cadence', 'Tune'), ['Cadence: 4', 'Tune: 4']],
])(
  'a progression that was %s stays, and the backup’s comes as a copy, once',
  async (_, edit, both) => {
    const disk = createDisk(asStored(VERSION_2));
    const app = await launchStores(disk);
    expect(await restore(app)).toEqual(NOTHING_NEW);
    await app.openProgression('cadence');
    await edit(app);
    const mine = app.recordOf('cadence');
    expect(await Promise.all([restore(app), restore(app)])).toEqual([added(1), NOTHING_NEW]);
    const next = await relaunch(disk);
    expect(await restore(next)).toEqual(NOTHING_NEW);
    expect([listOf(next).sort(), await next.openProgression('cadence')]).toEqual([
      [...both, WALTZ],
      mine,
    ]);
  }
);

test('a damaged progression comes back beside its card', async () => {
  const app = await launchStores(createDisk({ ...asStored(VERSION_2), 'steps:cadence': '{' }));
  expect([await restore(app), await restore(app)]).toEqual([added(1), NOTHING_NEW]);
  expect(listOf(app).sort()).toEqual(['Cadence: 4', 'Cadence: damaged', WALTZ]);
});

test('settings that the user has chosen here stay', async () => {
  const app = await launchStores(createDisk());
  app.changeSettings({ pianoVolume: 0.1 });
  app.changeChord({ root: 2 });
  await restore(app);
  expect(app.useSettingsStore.getState()).toMatchObject({
    language: 'fr',
    pianoVolume: 0.1,
    lastChord: { root: 2 },
    lastVoicing: null,
  });
});

test('a file unlocks nothing, whatever it says', async () => {
  const lastVoicing = { notes: [48, 55, 64, 72], family: 'standard', rank: 1 };
  const settings = { status: 'pro', problem: 'newer', lastChord: DEFAULT_CHORD, lastVoicing };
  const app = await launchStores(createDisk(), { pro: false });
  await restore(app, JSON.stringify({ ...BACKUP_2, settings, entitlement: { status: 'pro' } }));
  await app.openProgression('cadence');
  expect(app.changeProgression('cadence', { tempo: 90 })).toBe(false);
  expect([app.currentChord().isPicked, app.useSettingsStore.getState().problem]).toEqual([
    false,
    null,
  ]);
});

test('a file that was saved again with a byte order mark and CRLF restores', async () => {
  const app = await launchStores(createDisk());
  expect(await restore(app, `\ufeff${TEXT.replaceAll('\n', '\r\n')}`)).toEqual(added(2));
});

test.each([
  ['empty', 'notBackup', ''],
  ['other JSON', 'notBackup', '{"version":2,"progressions":[]}'],
  ['binary', 'unreadable', Uint8Array.of(0x4d, 0x54, 0xff, 0xfe)],
  ['cut off', 'damaged', TEXT.slice(0, -2)],
  ['with a bad step', 'damaged', changed(['progressions', 1, 'steps', 0, 'chord', 'root'], 12)],
  ['with an id twice', 'damaged', changed(['progressions', 1], BACKUP_2.progressions[0])],
  ['with a bad id', 'damaged', changed(['progressions', 1, 'progression', 'id'], '__proto__')],
  ['newer', 'newer', changed(['version'], 3)],
  ['over 50 MB', 'tooLarge', new Uint8Array(50e6 + 1)],
])('a file that is %s is refused as %s, and changes nothing', async (_, problem, content) => {
  const disk = createDisk();
  const app = await launchStores(disk);
  const notices = await restore(app, content);
  await written();
  expect(notices).toMatchObject([{ message: `backup.refused.${problem}`, failed: true }]);
  expect([disk.records.size, listOf(app)]).toEqual([0, []]);
});

test('junk anywhere in a file is refused, or gives progressions that open', async () => {
  const app = await launchStores(createDisk());
  const anyPath = fc.constantFrom(...pathsIn(BACKUP_2).slice(1));
  await fc.assert(
    fc.asyncProperty(anyPath, fc.jsonValue(), async (path, junk) => {
      const [{ failed }] = await restore(app, changed(path, junk));
      const opened = await everything(app);
      if (failed) expect(opened).toEqual([]);
      await Promise.all(app.allSummaries().map(({ id }) => app.deleteProgression(id)));
    }),
    seeded(200)
  );
});

// A restore writes the settings, each progression, and the list.
describe.each([0, 1, 2, 3])('at write %i of a restore', (n) => {
  async function restoreWith(fault) {
    const disk = createDisk();
    const app = await launchStores(disk);
    let count = 0;
    disk.beforeWrite = () => fault(count++);
    const restoring = restore(app);
    await written();
    return { disk, app, restoring };
  }
  async function expectFinishedBySecondRestore(disk, savedCount) {
    const app = await relaunch(disk);
    expect(await everything(app)).toHaveLength(savedCount);
    await restore(app);
    expect(listOf(app).sort()).toEqual(['Cadence: 4', WALTZ]);
    expect(app.useSettingsStore.getState()).toMatchObject(BACKUP_2.settings);
  }

  test('a kill leaves only whole progressions', async () => {
    const { disk } = await restoreWith((count) => count >= n && new Promise(() => {}));
    await expectFinishedBySecondRestore(disk, Math.max(0, n - 1));
  });

  test('a failure is reported if it costs anything', async () => {
    const { disk, app, restoring } = await restoreWith(
      (count) => count === n && Promise.reject(new Error('full'))
    );
    const lostOne = n === 1 || n === 2;
    const noRoom = { message: 'backup.noRoom', values: { count: 1 }, failed: true };
    expect(await restoring).toEqual(lostOne ? [...added(1), noRoom] : added(2));
    expect([listOf(app).length, app.useSaveStore.getState().failed]).toEqual([
      lostOne ? 1 : 2,
      n === 0,
    ]);
    await expectFinishedBySecondRestore(disk, lostOne ? 1 : 2);
  });
});
