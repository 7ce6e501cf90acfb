import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import BillingError from './BillingError';

// Left to itself, NetInfo polls a Google host on iOS, and the page's own host on the web.
NetInfo.configure({ reachabilityShouldRun: () => false });

const connection = {
  /** Rejects at once when the device knows that it is offline. An unknown state may try. */
  async check() {
    // `fetch` would answer from a cache, which misses changes made while the app was suspended.
    const { isConnected } = await NetInfo.refresh();
    if (isConnected === false) throw new BillingError('offline');
  },

  /**
   * Calls `listener({ reconnected })` whenever it is worth trying again: the connection is back, or
   * the user is. Gives the way to stop.
   */
  onReturn(listener) {
    let wasOffline = false;
    const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
      const reconnected = wasOffline && isConnected;
      if (isConnected !== null) wasOffline = !isConnected;
      if (reconnected) listener({ reconnected });
    });
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener({ reconnected: false });
    });
    return () => {
      stopNetInfo();
      appState.remove();
    };
  },
};

export default connection;
