import NetInfo from '@react-native-community/netinfo';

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
};

export default connection;
