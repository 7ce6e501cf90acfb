import { asStored, SAVED_SONGS, VERSION_1, withValueAt } from '../../testing/fixtures';
import {
  createDisk,
  everything,
  lastToast,
  launchStores,
  listOf,
  migrated,
  relaunch,
  storedUnder,
  written,
} from '../../testing/launchStores';

const WALTZ = 'ワルツ ♯1 🎹';

async function launchMigrated() {
  const disk = createDisk(SAVED_SONGS);
  const app = await launchStores(disk);
  await migrated();
  await everything(app);
  return { disk, app };
}

const afterRelaunch = async (disk) => everything(await relaunch(disk));

const EDITS = [
  (app) => app.createProgression(),
  (app) => app.addChart('cadence', 'A7'),
  (app) => app.moveStep('cadence', 3, 0),
  (app) => app.undo('cadence'),
  (app) => app.renameProgression('cadence', 'Turnaround'),
  (app) => app.duplicateProgression('cadence'),
  (app) => app.deleteProgression('waltz'),
  (app) => app.changeProgression('cadence', { tempo: 90 }),
];
// Each edit writes its own record, and then the list.
const WRITES = Array.from({ length: 2 * EDITS.length }, (_, index) => index);

/** Makes each edit in turn, with `fault(n)` run before write n. Gives the state after each. */
async function editWith(fault) {
  const { disk, app } = await launchMigrated();
  let count = 0;
  disk.beforeWrite = () => fault(count++);
  const [states, lists, warned] = [[await everything(app)], [listOf(app).sort()], []];
  for (const edit of EDITS) {
    edit(app);
    await jest.advanceTimersByTimeAsync(1000);
    states.push(await everything(app));
    lists.push(listOf(app).sort());
    warned.push(app.useSaveStore.getState().failed);
  }
  return { app, disk, states, lists, warned };
}

test.each(WRITES)('being killed before write %i loses no edit that was written', async (n) => {
  const { disk, states, lists } = await editWith((count) => count >= n && new Promise(() => {}));
  const app = await relaunch(disk);
  expect(listOf(app).sort()).toEqual(lists[Math.ceil(n / 2)]);
  expect(await everything(app)).toEqual(states[Math.ceil(n / 2)]);
});

test.each(WRITES)('a failure of write %i is made good by the next save', async (n) => {
  const { app, disk, states } = await editWith((count) => {
    if (count === n) throw new Error('database or disk is full');
  });
  await app.retrySave();
  expect(app.useSaveStore.getState().failed).toBe(false);
  expect(await afterRelaunch(disk)).toEqual(states.at(-1));
});

test.each(WRITES)(
  'failures from write %i on are shown from the first edit that they cost',
  async (n) => {
    const { warned } = await editWith((count) => count >= n && Promise.reject(new Error('full')));
    expect(warned).toEqual(EDITS.map((_, edit) => edit >= Math.ceil(n / 2)));
  }
);

test('a slow write is never overtaken by a later one', async () => {
  const { disk, app } = await launchMigrated();
  let delayMs = 500;
  disk.beforeWrite = () => new Promise((resolve) => setTimeout(resolve, (delayMs /= 2)));
  for (const tempo of [110, 120, 130]) {
    app.changeProgression('cadence', { tempo });
    await written();
  }
  await jest.advanceTimersByTimeAsync(1000);
  expect(await afterRelaunch(disk)).toEqual(['Cadence 130: Dm7 G7 Cmaj7', expect.any(String)]);
});

describe('with storage full', () => {
  let disk;
  let app;
  beforeEach(async () => {
    ({ disk, app } = await launchMigrated());
    disk.fill();
  });

  test('the next launch lists only what is stored', async () => {
    app.addChart('cadence', 'A7 D7');
    await app.renameProgression('cadence', 'Tune');
    await written();
    expect(app.useSaveStore.getState()).toEqual({ failed: true, unsavedIds: ['cadence'] });
    expect(listOf(await relaunch(disk))).toEqual(['Cadence: 3', `${WALTZ}: 4`]);
  });

  test('an edit saves into the room that a delete makes', async () => {
    app.addChart('cadence', 'A7');
    await app.deleteProgression('waltz');
    expect(app.useSaveStore.getState()).toEqual({ failed: false, unsavedIds: [] });
    expect(await afterRelaunch(disk)).toEqual(['Cadence 100: Dm7 G7 Cmaj7 A7']);
  });

  test('a copy saves into the room of its deleted original', async () => {
    const copyId = await app.duplicateProgression('cadence');
    await written();
    expect(app.useSaveStore.getState().unsavedIds).toEqual([copyId]);
    await app.deleteProgression('cadence');
    expect(await afterRelaunch(disk)).toContain('Cadence 2 100: Dm7 G7 Cmaj7');
  });

  test.each([
    ['Try again', () => app.retrySave()],
    ['a delete', () => app.deleteProgression('waltz')],
  ])('Pro that could not be saved is saved by %s too', async (_, retry) => {
    const { fakeKeychain } = require('../../testing/fakes/expoSecureStore');
    const { acceptVerdict, hasPro, loadEntitlement } = require('./entitlementStore');
    fakeKeychain.full = true;
    const verdict = require('../services/billing/localBilling').default.restore('TEST-1234');
    await acceptVerdict(await verdict);
    expect(fakeKeychain.items.size).toBe(0);
    fakeKeychain.full = false;
    await retry();
    await loadEntitlement();
    expect(hasPro()).toBe(true);
  });

  test('a progression that is deleted before it could be saved ends the warning', async () => {
    await app.deleteProgression(app.createProgression());
    expect([app.useSaveStore.getState().failed, disk.records.size]).toEqual([false, 3]);
  });
});

test('a list from format 1 that names what was never saved is corrected', async () => {
  const lying = withValueAt(VERSION_1, ['progressions', 'progressions', 0, 'stepCount'], 35);
  expect(listOf(await launchStores(createDisk(asStored(lying))))[0]).toBe('Cadence: 3');
});

describe.each([
  ['damaged', '{"version":1,"prog'],
  ['damaged', '{"version":2}'],
  ['newer', '{"version":3,"songs":[]}'],
])('a %s record (%s)', (problem, text) => {
  test('of one progression stays, under its name, until it is deleted', async () => {
    const disk = createDisk({ ...SAVED_SONGS, 'steps:waltz': text });
    const app = await launchStores(disk);
    await app.renameProgression('waltz', 'Other');
    expect(lastToast(app)).toBe(`progressions.cannotOpen.${problem}`);
    await app.renameProgression('cadence', 'Other');
    await migrated();
    expect(disk.records.get('steps:waltz')).toBe(text);
    const next = await launchStores(disk);
    expect(listOf(next).sort()).toEqual(['Other: 3', `${WALTZ}: ${problem}`]);
    await next.deleteProgression('waltz');
    expect(listOf(await relaunch(disk))).toEqual(['Other: 3']);
  });

  test('of the list costs no progression, and is rebuilt unless it is newer', async () => {
    const disk = createDisk({ ...SAVED_SONGS, progressions: text, 'steps:lost': text });
    const app = await launchStores(disk);
    expect(listOf(app)).toEqual(['Cadence: 3', `${WALTZ}: 4`, `undefined: ${problem}`]);
    if (problem === 'newer') expect(disk.records.get('progressions')).toBe(text);
    else
      expect(storedUnder(disk, 'progressions').progressions).toEqual(
        app.allSummaries().slice(0, 2)
      );
  });
});

test('a damaged step marks its card on opening, and a read that failed can be tried again', async () => {
  const records = withValueAt(VERSION_1, ['steps:waltz', 'steps', 1, 'chord'], 7);
  const disk = createDisk(asStored(records));
  jest.spyOn(disk, 'getAllKeys').mockRejectedValueOnce(new Error('database is locked'));
  const app = await launchStores(disk);
  jest.spyOn(disk, 'getItem').mockRejectedValueOnce(new Error('database is locked'));
  await Promise.all(['cadence', 'waltz'].map(app.openProgression));
  expect(listOf(app)).toEqual(['Cadence: damaged', `${WALTZ}: damaged`]);
  await app.openProgression('cadence');
  expect(listOf(app)[0]).toBe('Cadence: 3');
});
