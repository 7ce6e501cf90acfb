import AsyncStorage from '@react-native-async-storage/async-storage';
import { safeParse } from 'valibot';

const FORMAT_VERSION = 1;

// What is still to be written, oldest first. Null removes the key.
const unsaved = new Map();
let writing = Promise.resolve(true);

async function writeUnsaved() {
  let allSaved = true;
  for (const [key, record] of [...unsaved]) {
    try {
      if (record === null) await AsyncStorage.removeItem(key);
      else await AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, ...record }));
      if (unsaved.get(key) === record) unsaved.delete(key);
    } catch {
      allSaved = false;
    }
  }
  return allSaved;
}

export default {
  keys: () => AsyncStorage.getAllKeys(),

  /** Gives `{ record }`, `{}` if there is none, or `{ problem: 'damaged' | 'newer' }`. */
  async read(key, schema) {
    let stored;
    try {
      const text = await AsyncStorage.getItem(key);
      if (text === null) return {};
      stored = JSON.parse(text);
    } catch {
      return { problem: 'damaged' };
    }
    if (stored?.version > FORMAT_VERSION) return { problem: 'newer' };
    const { success, output } = safeParse(schema, stored);
    return success && stored.version === FORMAT_VERSION
      ? { record: output }
      : { problem: 'damaged' };
  },

  /**
   * Writes `[key, record]` pairs in order, after every earlier write, and resolves to whether all
   * is now saved. A write that fails is tried again with the next, unless that one replaces it.
   */
  write(entries) {
    for (const [key, record] of entries) {
      unsaved.delete(key);
      unsaved.set(key, record);
    }
    writing = writing.then(writeUnsaved);
    return writing;
  },
};
