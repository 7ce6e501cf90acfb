jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

// The preset reports version 1000, for which libraries fall back on what this one has deprecated.
const [major, minor, patch] = require('react-native/package.json').version.split('.').map(Number);
require('react-native').Platform.constants.reactNativeVersion = { major, minor, patch };

// On a phone every mounted view has a tag. The test renderer gives none, which the sheet warns of.
const tags = new Map();
require('react-native/Libraries/ReactNative/RendererProxy').findNodeHandle = (view) => {
  if (view && !tags.has(view)) tags.set(view, tags.size + 1);
  return tags.get(view) ?? null;
};

// Native modules, replaced by fakes that keep the real ones' limits and errors.
jest.mock('expo-audio', () => require('./testing/fakes/expoAudio'));
jest.mock('expo-asset', () => require('./testing/fakes/expoAsset'));
jest.mock('expo-file-system', () => require('./testing/fakes/expoFileSystem'));
jest.mock('expo-sharing', () => require('./testing/fakes/expoSharing'));
jest.mock('expo-secure-store', () => require('./testing/fakes/expoSecureStore'));
jest.mock('expo-iap', () => require('./testing/fakes/expoIap'));
// A device without haptics rejects, and nothing may break on that.
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: jest.fn(() => Promise.reject(new Error('This device has no haptics'))),
}));
