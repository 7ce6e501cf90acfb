import * as SecureStore from 'expo-secure-store';

// "This device only" keeps the item from reaching another phone through a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secureStorage = {
  read: (key) => SecureStore.getItemAsync(key, OPTIONS),
  write: (key, text) => SecureStore.setItemAsync(key, text, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

export default secureStorage;
