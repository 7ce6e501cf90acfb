import axios from 'axios';
import * as v from 'valibot';

import BillingError from './BillingError';
import { TIMEOUT_MS } from './limits';

const REFUSALS = { 403: 'unknownCode', 404: 'unknownCode' };
const REASONS = { pending: 'codePending', store: 'storeError' };
// What a well-mannered captive portal answers.
const NETWORK_SIGN_IN = 511;

const PRICE = v.object({
  price: v.pipe(v.string(), v.regex(/^\d+(\.\d+)?$/)),
  currency: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)),
});

const http = axios.create({
  baseURL: process.env.EXPO_PUBLIC_BACKEND_URL,
  timeout: TIMEOUT_MS,
  // React Native would otherwise keep and return cookies, which could identify the device.
  withCredentials: false,
});

// With no answer, or one that the backend would not give, it is the connection that is missing.
function troubleOf({ status, data } = {}) {
  if (status === 429) return 'tooMany';
  if (status >= 500 && status !== NETWORK_SIGN_IN) return REASONS[data?.reason] ?? 'serverError';
  return 'offline';
}

const backendClient = {
  async getPrice() {
    try {
      return v.parse(PRICE, (await http.get('/pro/price')).data);
    } catch (cause) {
      throw new BillingError(troubleOf(cause.response), { cause });
    }
  },

  /** The reply as it came: nothing in it counts until its signature has been checked. */
  async verify(purchaseCode) {
    try {
      return (await http.post('/pro/verify', { purchaseCode })).data;
    } catch (cause) {
      const { response } = cause;
      throw new BillingError(REFUSALS[response?.status] ?? troubleOf(response), { cause });
    }
  },
};

export default backendClient;
