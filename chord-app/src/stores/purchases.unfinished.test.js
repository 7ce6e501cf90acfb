import { fakeShop } from 'expo-iap';
import { fakeKeychain } from 'expo-secure-store';

import {
  app,
  backend,
  callsTo,
  DAY_MS,
  launch,
  openUpgrade,
  startEachWithNewPhone,
  state,
  verifications,
} from '../../testing/purchasing';
import { codeOf } from '../services/billing/testing/fakeBackend';
import { finish, returnToApp, setConnected, settle } from '../services/billing/testing/phone';

startEachWithNewPhone();

describe('a payment that the backend has not confirmed', () => {
  beforeEach(openUpgrade);

  async function payWithBackend(fault) {
    backend.fault = fault;
    await finish(app.buyPro());
  }

  test.each([
    ['a 503', [503, { reason: 'store' }]],
    ['a 404', [404, '']],
    ['a 429', [429, '']],
    ['no route', 'unreachable'],
    ['a captive portal', [200, '<html>Sign in</html>']],
  ])('is held as paid through %s, and confirmed by itself', async (_, fault) => {
    await payWithBackend(fault);
    expect(state()).toMatchObject({
      status: 'pending',
      unfinished: { status: 'paid' },
      notice: null,
    });
    app.closeUpgrade();
    backend.fault = null;
    await jest.advanceTimersByTimeAsync(3000);
    expect([state().status, fakeShop.finished.length]).toEqual(['pro', 1]);
    expect([callsTo('requestPurchase').length, jest.getTimerCount()]).toEqual([1, 0]);
  });

  test('is retried five times, ever more slowly, and again when the user returns', async () => {
    await payWithBackend([503, '']);
    await jest.advanceTimersByTimeAsync(DAY_MS);
    expect([verifications().length, state().unfinished.status]).toEqual([6, 'paid']);
    backend.fault = null;
    await returnToApp();
    expect(state().status).toBe('pro');
  });

  test('waits through a launch without a connection, and is confirmed when it is back', async () => {
    await payWithBackend('unreachable');
    setConnected(false);
    expect([await launch(), state().unfinished.status]).toEqual(['pending', 'paid']);
    backend.fault = null;
    setConnected(true);
    await settle();
    expect(state().status).toBe('pro');
  });

  test('ends when the backend says that it was refunded', async () => {
    await payWithBackend([503, '']);
    backend.fault = null;
    backend.refunded.add(codeOf(fakeShop.purchases[0]));
    await returnToApp();
    expect([state().status, fakeKeychain.items.size]).toEqual(['free', 0]);
  });

  test('ends when the store no longer lists it, though not at once', async () => {
    await payWithBackend([503, '']);
    fakeShop.purchases = [];
    await returnToApp();
    expect(state().status).toBe('pending');
    await jest.advanceTimersByTimeAsync(DAY_MS);
    expect(state().status).toBe('free');
  });
});

describe('a payment made outside the app', () => {
  beforeEach(launch);

  test('such as a promo code is found on opening Upgrade, with no sign-in', async () => {
    fakeShop.pay();
    await returnToApp();
    expect([state().status, fakeShop.calls]).toEqual(['free', []]);
    await finish(app.openUpgrade());
    expect([state().status, callsTo('restorePurchases')]).toEqual(['pro', []]);
  });

  test('is found on returning to an open Upgrade', async () => {
    await finish(app.openUpgrade());
    fakeShop.pay();
    await returnToApp();
    expect(state().status).toBe('pro');
  });
});

describe('an unfinished purchase', () => {
  beforeEach(openUpgrade);

  async function leavePending() {
    fakeShop.sheet = 'defer';
    await finish(app.buyPro());
  }

  test('is completed after the app was killed between payment and verification', async () => {
    backend.fault = 'silent';
    app.buyPro();
    await settle();
    backend.fault = null;
    expect(await launch()).toBe('free');
    expect(state().status).toBe('pro');
    expect(fakeShop.finished).toHaveLength(1);
  });

  test('is completed on returning to the app after a slow payment has cleared', async () => {
    await leavePending();
    app.closeUpgrade();
    fakeShop.pay();
    await returnToApp();
    expect(state().status).toBe('pro');
  });

  test("is not forgotten on returning from the store's own sheet", async () => {
    fakeShop.sheet = 'wait';
    app.buyPro();
    await settle();
    await returnToApp();
    fakeShop.pay();
    await launch();
    expect(state().status).toBe('pro');
  });

  test('is remembered when the store announces it unasked', async () => {
    backend.fault = 'unreachable';
    fakeShop.announce(fakeShop.pay());
    await settle();
    backend.fault = null;
    await launch();
    expect(state().status).toBe('pro');
  });

  test('is forgotten if the app was killed before any payment', async () => {
    fakeShop.sheet = 'wait';
    app.buyPro();
    await settle();
    await launch();
    expect([state().status, fakeKeychain.items.size]).toEqual(['free', 0]);
  });

  test('stays pending across a launch, and gives Pro when approved while closed', async () => {
    await leavePending();
    expect([await launch(), state().status]).toEqual(['pending', 'pending']);
    fakeShop.pay();
    await launch();
    expect(state().status).toBe('pro');
  });

  test('gives Pro when approved after a relaunch, without Upgrade being opened', async () => {
    await leavePending();
    await launch();
    fakeShop.announce(fakeShop.pay());
    await settle();
    expect(state().status).toBe('pro');
  });

  test('stays pending when a second try is cancelled', async () => {
    await leavePending();
    fakeShop.sheet = 'user-cancelled';
    await finish(app.buyPro());
    expect(callsTo('requestPurchase')).toHaveLength(2);
    expect(await launch()).toBe('pending');
  });

  test('stops being pending when it was never approved', async () => {
    await leavePending();
    fakeShop.purchases = [];
    jest.setSystemTime(Date.now() + 4 * DAY_MS);
    await launch();
    expect([state().status, fakeKeychain.items.size]).toEqual(['free', 0]);
  });
});
