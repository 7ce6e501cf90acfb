/* global jest */
import NetInfo from '@react-native-community/netinfo';

import { createFakeBackend, PUBLIC_KEY } from './fakeBackend';

const iap = jest.requireMock('expo-iap');
const secureStore = jest.requireMock('expo-secure-store');

export const BACKEND_URL = 'https://pro.example.com';

/** Lets everything finish that is not waiting on a time-out. */
export const settle = () => jest.advanceTimersByTimeAsync(100);

/** Awaits a call under the fake clock. */
export const finish = (call) => settle().then(() => call);

const connectionListeners = new Set();
const appStateListeners = new Set();
let connection;

export function setConnected(isConnected) {
  connection = { isConnected };
  NetInfo.refresh.mockResolvedValue(connection);
  for (const listener of connectionListeners) listener(connection);
}

/** The user leaves the app and comes back to it. */
export async function returnToApp() {
  for (const state of ['background', 'active']) {
    for (const listener of appStateListeners) listener(state);
  }
  await settle();
}

function listenAfresh() {
  connectionListeners.clear();
  appStateListeners.clear();
  NetInfo.addEventListener.mockImplementation((listener) => {
    connectionListeners.add(listener);
    listener(connection);
    return () => connectionListeners.delete(listener);
  });
  require('react-native').AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

/** A phone with nothing on it, on a fake clock, whose next launch is of a release or not. */
export function setUpPhone({ release }) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.clearAllMocks();
  iap.fakeShop.reset();
  secureStore.fakeKeychain.reset();
  setConnected(true);
  const backend = createFakeBackend(iap.fakeShop);
  Object.assign(globalThis, { __DEV__: !release, XMLHttpRequest: backend.XMLHttpRequest });
  Object.assign(process.env, {
    EXPO_PUBLIC_BACKEND_URL: BACKEND_URL,
    EXPO_PUBLIC_ENTITLEMENT_KEY: PUBLIC_KEY,
  });
  return backend;
}

/** Kills the app. The next `require` loads it anew, while the keychain and the store live on. */
export function killApp() {
  // Clearing the timers also rewinds the clock.
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
  jest.resetModules();
  iap.fakeShop.disconnect();
  jest.doMock('expo-iap', () => iap);
  jest.doMock('expo-secure-store', () => secureStore);
  jest.doMock('@react-native-community/netinfo', () => NetInfo);
  listenAfresh();
}
