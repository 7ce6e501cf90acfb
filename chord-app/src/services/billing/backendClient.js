import axios from 'axios';
import * as v from 'valibot';

import BillingError from './BillingError';
import { TIMEOUT_MS } from './limits';

const REFUSALS = [403, 404];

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

const backendClient = {
  async getPrice() {
    try {
      return v.parse(PRICE, (await http.get('/pro/price')).data);
    } catch (cause) {
      throw new BillingError('offline', { cause });
    }
  },

  /** The reply as it came: nothing in it counts until its signature has been checked. */
  async verify(purchaseCode) {
    try {
      return (await http.post('/pro/verify', { purchaseCode })).data;
    } catch (cause) {
      const refused = REFUSALS.includes(cause.response?.status);
      throw new BillingError(refused ? 'unknownCode' : 'offline', { cause });
    }
  },
};

export default backendClient;
