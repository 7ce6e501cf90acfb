import { SAVED_SONGS } from '../../testing/fixtures';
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

let mockListener;
jest.mock('../services/storage/otherWindows', () => ({
  onKeyChanged: (listener) => (mockListener = listener),
}));

const ID = 'cadence';
const WALTZ = expect.stringContaining('ワルツ');

/** A window that learns of the other's writes only when it is told to `hear` of them. */
async function openWindow(disk) {
  const app = await launchStores(disk);
  require('./watchStorage').watchStorage();
  const listener = mockListener;
  await migrated();
  await app.openProgression(ID);
  const hear = (key) => {
    listener(key);
    return written();
  };
  return { ...app, hear };
}

let disk;
let one;
let other;
beforeEach(async () => {
  disk = createDisk(SAVED_SONGS);
  one = await openWindow(disk);
  other = await openWindow(disk);
});

const stored = async () => everything(await relaunch(disk));

test('a window follows an edit, and builds on it', async () => {
  other.changeProgression(ID, { tempo: 90 });
  await written();
  await one.hear('steps:cadence');
  one.addChart(ID, 'A7');
  await written();
  await other.hear('steps:cadence');
  expect(other.undo(ID)).toBe(false);
  other.changeProgression(ID, { metronome: true });
  await written();
  expect(await stored()).toEqual(['Cadence 90: Dm7 G7 Cmaj7 A7', WALTZ]);
});

test.each([
  ['each key', (id) => [`steps:${id}`, 'steps:cadence', 'steps:waltz', 'settings']],
  ['no key in particular', () => [null]],
])('a window that hears of %s follows new, deleted and renamed work', async (_, keys) => {
  const id = one.createProgression();
  one.deleteProgression(ID);
  one.changeSettings({ pianoVolume: 0.2 });
  await one.renameProgression('waltz', 'Valse');
  await written();
  for (const key of keys(id)) await other.hear(key);
  expect(listOf(other).sort()).toEqual(['Progression 1: 0', 'Valse: 4']);
  expect([other.recordOf(ID), other.useSettingsStore.getState().pianoVolume]).toEqual([
    undefined,
    0.2,
  ]);
});

test('the list that a window writes has what it has heard of', async () => {
  const id = one.createProgression();
  await one.deleteProgression('waltz');
  for (const key of [`steps:${id}`, 'steps:waltz']) await other.hear(key);
  other.addChart(ID, 'A7');
  await written();
  const names = storedUnder(disk, 'progressions').progressions.map(({ name }) => name);
  expect(names.sort()).toEqual(['Cadence', 'Progression 1']);
});

describe('a window that has heard nothing', () => {
  test('keeps its edit as a copy, and then shows the other’s', async () => {
    one.addChart(ID, 'A7');
    await written();
    other.changeProgression(ID, { tempo: 90 });
    await written();
    const both = ['Cadence 100: Dm7 G7 Cmaj7 A7', 'Cadence 2 90: Dm7 G7 Cmaj7', WALTZ];
    expect([lastToast(other), await everything(other)]).toEqual(['progressions.keptBoth', both]);
    expect(await stored()).toEqual(both);
  });

  test('brings back no deleted progression, name or setting by saving something else', async () => {
    one.deleteProgression('waltz');
    one.changeSettings({ language: 'de' });
    await one.renameProgression(ID, 'Tune');
    await written();
    other.createProgression();
    other.changeChord({ root: 4 });
    await written();
    const app = await relaunch(disk);
    expect(listOf(app).sort()).toEqual(['Progression 1: 0', 'Tune: 3']);
    expect(app.useSettingsStore.getState()).toMatchObject({
      language: 'de',
      lastChord: { root: 4 },
    });
  });

  test('leaves alone what a newer version has written', async () => {
    const newer = '{"version":3}';
    ['settings', 'steps:cadence'].forEach((key) => disk.records.set(key, newer));
    other.changeChord({ root: 4 });
    other.addChart(ID, 'A7');
    await written();
    expect([disk.records.get('settings'), disk.records.get('steps:cadence')]).toEqual([
      newer,
      newer,
    ]);
  });
});

test('work that waits for room outlasts the other window’s edit, and saves after its delete', async () => {
  disk.fill();
  other.addChart(ID, 'A7');
  await written();
  one.changeProgression(ID, { tempo: 90 });
  await written();
  await other.hear('steps:cadence');
  await one.deleteProgression('waltz');
  await other.hear('steps:waltz');
  expect(await stored()).toEqual(['Cadence 2 100: Dm7 G7 Cmaj7 A7', 'Cadence 90: Dm7 G7 Cmaj7']);
});

test('two windows that lead for a new reach make no copies', async () => {
  jest.setSystemTime(new Date('2027-02-01'));
  one.changeSettings({ reach: 'octave' });
  await written();
  await other.hear('settings');
  expect([other.recordOf(ID), listOf(other).length]).toEqual([one.recordOf(ID), 2]);
});
