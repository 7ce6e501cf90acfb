/**
 * Storage on a Map, with Android's limit on one record. `beforeWrite` may throw to fail a write,
 * or return a promise to hold it up.
 */
export function createDisk(entries = {}) {
  const disk = {
    records: new Map(Object.entries(entries)),
    beforeWrite: () => {},
    getAllKeys: async () => [...disk.records.keys()],
    async getItem(key) {
      const text = disk.records.get(key) ?? null;
      if (text?.length > 2 ** 21) throw new Error('Row too big to fit into CursorWindow');
      return text;
    },
    async setItem(key, text) {
      await disk.beforeWrite(key);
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

/** Starts the stores afresh over a disk, as a launch with Pro does. Gives all their exports. */
export async function launchStores(disk) {
  jest.useFakeTimers();
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => ({
    __esModule: true,
    default: disk,
  }));
  const stores = {
    ...require('../src/stores/chordStore'),
    ...require('../src/stores/progressionsStore'),
    ...require('../src/stores/saveStore'),
    ...require('../src/stores/settingsStore'),
    ...require('../src/stores/stepEdits'),
    ...require('../src/stores/toastStore'),
    ...require('../src/stores/voicedSteps'),
  };
  require('../src/stores/entitlementStore').useEntitlementStore.setState({ status: 'pro' });
  await stores.loadSettings();
  await stores.loadProgressions();
  return stores;
}
