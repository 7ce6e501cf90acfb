// expo-secure-store, in memory. `fakeKeychain` lets a test look inside it and make it fail.

// The library no longer checks a size, but some iOS releases refuse values above this.
const MAX_VALUE_BYTES = 2048;

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const fakeKeychain = {
  items: new Map(),
  locked: false,
  full: false,
  /** Android's keystore can no longer decrypt what is stored. Writing anew mends that. */
  garbled: false,
  reset() {
    Object.assign(fakeKeychain, { items: new Map(), locked: false, full: false, garbled: false });
  },
};

const keychainError = (message) => Object.assign(new Error(message), { code: 'ERR_KEY_CHAIN' });

function checkAccess(key) {
  if (typeof key !== 'string' || !/^[\w.-]+$/.test(key)) {
    throw new Error('Invalid key provided to SecureStore.');
  }
  if (fakeKeychain.locked) throw keychainError('User interaction is not allowed.');
}

export async function getItemAsync(key) {
  checkAccess(key);
  if (fakeKeychain.garbled && fakeKeychain.items.has(key)) {
    throw Object.assign(new Error('Could not decrypt the value'), { code: 'ERR_DECRYPT' });
  }
  return fakeKeychain.items.get(key) ?? null;
}

export async function setItemAsync(key, value) {
  checkAccess(key);
  if (typeof value !== 'string') throw new Error('Invalid value provided to SecureStore.');
  if (fakeKeychain.full || Buffer.byteLength(value) > MAX_VALUE_BYTES) {
    throw keychainError('I/O error.');
  }
  fakeKeychain.garbled = false;
  fakeKeychain.items.set(key, value);
}

export async function deleteItemAsync(key) {
  checkAccess(key);
  fakeKeychain.items.delete(key);
}
