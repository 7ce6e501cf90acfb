import { fakeKeychain } from 'expo-secure-store';

import phoneStorage from './secureStorage.js';
import webStorage from './secureStorage.web';

beforeEach(() => {
  fakeKeychain.reset();
  const items = new Map();
  globalThis.localStorage = {
    getItem: (key) => items.get(key) ?? null,
    setItem(key, text) {
      if (fakeKeychain.full) throw new Error('QuotaExceededError');
      items.set(key, text);
    },
    removeItem: (key) => items.delete(key),
  };
});

describe.each([
  ['a phone', phoneStorage],
  ['the web', webStorage],
])('secure storage on %s', (_, storage) => {
  test('keeps text until it is removed', async () => {
    expect(await storage.read('key')).toBeNull();
    await storage.write('key', 'text');
    expect(await storage.read('key')).toBe('text');
    await storage.remove('key');
    expect(await storage.read('key')).toBeNull();
  });

  test('rejects, and does not throw, when it is full', async () => {
    fakeKeychain.full = true;
    await expect(storage.write('key', 'text')).rejects.toThrow();
  });
});
