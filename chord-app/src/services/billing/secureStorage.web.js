// Browsers have no keychain. It is the signature, not the hiding place, that protects the record.
const secureStorage = {
  read: async (key) => localStorage.getItem(key),
  write: async (key, text) => localStorage.setItem(key, text),
  remove: async (key) => localStorage.removeItem(key),
};

export default secureStorage;
