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

  // The two moments at which it is worth trying again. Each gives the way to stop listening.

  onReconnect(listener) {
    let wasOffline = false;
    return NetInfo.addEventListener(({ isConnected }) => {
      const reconnected = wasOffline && isConnected;
      if (isConnected !== null) wasOffline = !isConnected;
      if (reconnected) listener();
    });
  },

  onReturnToApp(listener) {
    const changes = AppState.addEventListener('change', (now) => now === 'active' && listener());
    return () => changes.remove();
  },
};

export default connection;
