import { chordSymbol } from '../src/engine';

const sizeOf = (records) =>
  [...records].reduce((sum, [key, text]) => sum + key.length + text.length, 0);

/**
 * Storage on a Map, with Android's limit on one record. `beforeWrite` may throw to fail a write,
 * or return a promise to hold it up. After `fill`, a write fails unless room has been made for it.
 */
export function createDisk(entries = {}) {
  const disk = {
    records: new Map(Object.entries(entries)),
    beforeWrite: () => {},
    capacity: Infinity,
    fill() {
      disk.capacity = sizeOf(disk.records);
    },
    getAllKeys: async () => [...disk.records.keys()],
    async getItem(key) {
      const text = disk.records.get(key) ?? null;
      if (text?.length > 2 ** 21) throw new Error('Row too big to fit into CursorWindow');
      return text;
    },
    async setItem(key, text) {
      await disk.beforeWrite(key);
      if (sizeOf(new Map(disk.records).set(key, text)) > disk.capacity) {
        throw new Error('database or disk is full');
      }
      disk.records.set(key, text);
    },
    async removeItem(key) {
      await disk.beforeWrite(key);
      disk.records.delete(key);
    },
  };
  return disk;
}

export const written = () => jest.advanceTimersByTimeAsync(0);

/** Starts the stores afresh over a disk, as a launch does. Gives all their exports, and `setPro`. */
export async function launchStores(disk, { pro = true } = {}) {
  jest.useFakeTimers();
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => ({
    __esModule: true,
    default: disk,
  }));
  const stores = {
    ...require('../src/stores/backup'),
    ...require('../src/stores/chordStore'),
    ...require('../src/stores/midiExport'),
    ...require('../src/stores/progressionState'),
    ...require('../src/stores/progressionSync'),
    ...require('../src/stores/progressionsStore'),
    ...require('../src/stores/saveStore'),
    ...require('../src/stores/settingsStore'),
    ...require('../src/stores/stepEdits'),
    ...require('../src/stores/toastStore'),
    ...require('../src/stores/undoStore'),
    ...require('../src/stores/voicedSteps'),
  };
  const { useEntitlementStore } = require('../src/stores/entitlementStore');
  stores.setPro = (has) => useEntitlementStore.setState({ status: has ? 'pro' : 'free' });
  stores.setPro(pro);
  await stores.loadSettings();
  await stores.loadProgressions();
  return stores;
}

/** What the next launch would find, on a copy of the disk. */
export const relaunch = (disk, options) =>
  launchStores(createDisk(Object.fromEntries(disk.records)), options);

/** Lets every progression in an older format be migrated. */
export const migrated = () => jest.advanceTimersByTimeAsync(10000);

export const storedUnder = (disk, key) => JSON.parse(disk.records.get(key));

export const lastToast = (app) => app.useToastStore.getState().toast?.message;

/** Every progression, opened: 'Cadence 100: Dm7 G7 Cmaj7'. */
export async function everything(app) {
  const records = await Promise.all(app.allSummaries().map(({ id }) => app.openProgression(id)));
  return records
    .map(({ progression: { name, tempo }, steps }) => {
      const symbols = steps.map(({ chord }) => (chord ? chordSymbol(chord) : 'N.C.'));
      return `${name} ${tempo}: ${symbols.join(' ')}`;
    })
    .sort();
}

/** The list as it shows, with nothing opened: 'Cadence: 3'. */
export const listOf = (app) =>
  app.allSummaries().map(({ name, stepCount, problem }) => `${name}: ${problem ?? stepCount}`);
