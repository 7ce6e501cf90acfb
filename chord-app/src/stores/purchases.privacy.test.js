import NetInfo from '@react-native-community/netinfo';
import { fakeShop } from 'expo-iap';
import { fakeKeychain } from 'expo-secure-store';
import { Platform } from 'react-native';

import { app, backend, launch as relaunch, startEachWithNewPhone } from '../../testing/purchasing';
import { codeOf } from '../services/billing/testing/fakeBackend';
import { BACKEND_URL, finish, returnToApp } from '../services/billing/testing/phone';

const ACCEPT = { Accept: 'application/json, text/plain, */*' };

const postOf = (purchaseCode) => ({
  method: 'POST',
  url: `${BACKEND_URL}/pro/verify`,
  headers: { ...ACCEPT, 'Content-Type': 'application/json' },
  withCredentials: false,
  body: JSON.stringify({ purchaseCode }),
});

async function launch() {
  backend.requests.length = 0;
  fakeShop.calls.length = 0;
  await relaunch();
}

async function buy() {
  await finish(app.openUpgrade());
  await finish(app.buyPro());
  return fakeShop.purchases[0];
}

startEachWithNewPhone();
beforeEach(async () => {
  globalThis.fetch = jest.fn();
  globalThis.WebSocket = jest.fn();
  await launch();
});

afterEach(() => {
  expect(fetch).not.toHaveBeenCalled();
  expect(WebSocket).not.toHaveBeenCalled();
});

test('a launch or a return contacts nobody, with Pro or without', async () => {
  await returnToApp();
  expect([backend.requests, fakeShop.calls]).toEqual([[], []]);
  await buy();
  await launch();
  await returnToApp();
  expect([backend.requests, fakeShop.calls]).toEqual([[], []]);
});

test("NetInfo's own polling is switched off before it is first asked", async () => {
  await finish(app.openUpgrade());
  const [[{ reachabilityShouldRun }]] = NetInfo.configure.mock.calls;
  expect(reachabilityShouldRun()).toBe(false);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.refresh.mock.invocationCallOrder[0]
  );
});

test('a purchase tells the store the product, and the backend the proof of payment', async () => {
  const purchase = await buy();
  const proof = { ios: purchase.purchaseToken, android: `G1.${purchase.purchaseToken}` };
  expect(backend.requests).toEqual([postOf(proof[Platform.OS])]);
  expect(fakeShop.calls.filter(([name]) => name !== 'initConnection')).toEqual([
    ['fetchProducts', { skus: ['pro'], type: 'in-app' }],
    ['getAvailablePurchases'],
    [
      'requestPurchase',
      { type: 'in-app', request: { apple: { sku: 'pro' }, google: { skus: ['pro'] } } },
    ],
    ['finishTransaction', { purchase, isConsumable: false }],
  ]);
});

test('from then on, only the purchase code is kept and sent', async () => {
  const purchase = await buy();
  await launch();
  await finish(app.openUpgrade());
  expect(backend.requests).toEqual([postOf(codeOf(purchase))]);
  expect([...fakeKeychain.items.values()].map((text) => Object.keys(JSON.parse(text)))).toEqual([
    ['status', 'purchaseCode', 'verifiedAt', 'signature'],
  ]);
});

test('asking the backend for the price sends nothing', async () => {
  fakeShop.service = 'down';
  await finish(app.openUpgrade());
  expect(backend.requests).toEqual([
    {
      method: 'GET',
      url: `${BACKEND_URL}/pro/price`,
      headers: ACCEPT,
      withCredentials: false,
      body: null,
    },
  ]);
});
