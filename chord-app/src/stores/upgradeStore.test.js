import { fakeShop } from 'expo-iap';
import { Platform } from 'react-native';

import {
  app,
  backend,
  callsTo,
  CODE,
  launch,
  openUpgrade,
  startEachWithNewPhone,
  state,
  verifications,
} from '../../testing/purchasing';
import { MAX_CODE_LENGTH } from '../services/billing/limits';
import { signed, strangersKey } from '../services/billing/testing/fakeBackend';
import { finish, returnToApp, setConnected, settle } from '../services/billing/testing/phone';

startEachWithNewPhone();

describe('the price', () => {
  test("is the store's own, after a spinner", async () => {
    await launch();
    const opening = app.openUpgrade();
    expect(state()).toMatchObject({ price: null, priceLoading: true });
    await finish(opening);
    expect(state()).toMatchObject({ price: '5,49 €', priceLoading: false, priceProblem: null });
  });

  test("is the backend's where no store answers", async () => {
    fakeShop.service = 'down';
    await openUpgrade();
    expect(state().price).toMatch(/4[.,]99/);
  });

  test('is missing, with a reason, when the reply is garbage or the phone is offline', async () => {
    fakeShop.service = 'down';
    backend.fault = [200, '<html>Sign in to the Wi-Fi</html>'];
    await openUpgrade();
    expect(state()).toMatchObject({ price: null, priceLoading: false, priceProblem: 'offline' });
    setConnected(false);
    await openUpgrade();
    expect(state()).toMatchObject({ price: null, priceLoading: false, priceProblem: 'offline' });
  });

  test('arrives when the connection does, which also ends "Connection needed"', async () => {
    setConnected(false);
    await openUpgrade();
    await app.buyPro();
    setConnected(true);
    await settle();
    expect(state()).toMatchObject({ price: '5,49 €', priceProblem: null, notice: null });
  });

  test('is asked for again on returning to the app, but only while Upgrade is open', async () => {
    fakeShop.service = 'down';
    backend.fault = [429, ''];
    await openUpgrade();
    expect(state().priceProblem).toBe('tooMany');
    backend.fault = null;
    await returnToApp();
    expect(state()).toMatchObject({ price: expect.stringMatching(/4.99/), priceProblem: null });
    app.closeUpgrade();
    await returnToApp();
    expect(backend.requests).toHaveLength(2);
  });

  test('stops loading when the store has been silent for 10 s', async () => {
    fakeShop.service = 'silent';
    await launch();
    app.openUpgrade();
    await jest.advanceTimersByTimeAsync(10000);
    expect(state()).toMatchObject({ priceLoading: false, priceProblem: 'offline' });
  });
});

describe('restoring', () => {
  beforeEach(async () => {
    backend.soldElsewhere.add(CODE);
    await openUpgrade();
  });

  test('takes a pasted code, with spaces and line breaks in and around it', async () => {
    expect(await finish(app.restorePro(' \nG1.bought-\r\nelse\u200bwhere\t '))).toBe(true);
    expect(state().purchaseCode).toBe(CODE);
  });

  test('keeps the longest code there can be within the size that secure storage takes', async () => {
    const longest = 'G1.'.padEnd(MAX_CODE_LENGTH, 'x');
    backend.soldElsewhere.add(longest);
    await finish(app.restorePro(longest));
    expect(await launch()).toBe('pro');
  });

  test('refuses an over-long code without sending it', async () => {
    expect(await app.restorePro('x'.repeat(1000000))).toBe(false);
    expect([state().notice, verifications()]).toEqual(['unknownCode', []]);
  });

  test('refuses a TEST code in a release', async () => {
    expect(await finish(app.restorePro('TEST-1234'))).toBe(false);
    expect(state()).toMatchObject({ status: 'free', notice: 'unknownCode' });
  });

  test('refuses an unsigned or wrongly signed yes', async () => {
    for (const reply of [{ status: 'pro' }, signed('pro', CODE, strangersKey)]) {
      backend.fault = [200, reply];
      expect(await finish(app.restorePro(CODE))).toBe(false);
      expect(state()).toMatchObject({ status: 'free', notice: 'offline' });
    }
  });

  test('shows a spinner for 10 s when the backend is slow', async () => {
    backend.fault = 'silent';
    app.restorePro(CODE);
    await jest.advanceTimersByTimeAsync(9999);
    expect(state()).toMatchObject({ busy: true, notice: null });
    await jest.advanceTimersByTimeAsync(1);
    expect(state()).toMatchObject({ status: 'free', busy: false, notice: 'offline' });
  });

  test("keeps a slow failure out of Upgrade's next visit", async () => {
    backend.fault = 'silent';
    app.restorePro(CODE);
    app.closeUpgrade();
    app.openUpgrade();
    await jest.advanceTimersByTimeAsync(10000);
    expect(state()).toMatchObject({ busy: false, notice: null });
  });

  test('without a code asks the store, and asks it to sync only if it must', async () => {
    fakeShop.pay();
    expect(await finish(app.restorePro(' '))).toBe(true);
    expect(callsTo('restorePurchases')).toHaveLength(0);
    fakeShop.synced = false;
    expect(await finish(app.restorePro(''))).toBe(true);
    expect(callsTo('restorePurchases')).toHaveLength(1);
  });

  test('names a sign-in that was cancelled, which only iOS asks for', async () => {
    fakeShop.signsIn = false;
    await finish(app.restorePro(''));
    expect(state().notice).toBe({ ios: 'notSignedIn', android: 'nothingToRestore' }[Platform.OS]);
  });

  test('says so to someone who has Pro already', async () => {
    await finish(app.restorePro(CODE));
    expect(state().notice).toBeNull();
    await finish(app.restorePro(CODE));
    expect(state().notice).toBe('restored');
  });

  test("names a code's pending payment, and holds nothing for it", async () => {
    backend.fault = [503, { reason: 'pending' }];
    await finish(app.restorePro(CODE));
    expect(state()).toMatchObject({ status: 'free', notice: 'codePending' });
  });

  test('without a code or a purchase says that there is nothing to restore', async () => {
    expect(await finish(app.restorePro(''))).toBe(false);
    expect(state().notice).toBe('nothingToRestore');
  });
});

describe('in development', () => {
  startEachWithNewPhone({ release: false });
  beforeEach(openUpgrade);

  test('Pro has a fixed price, and is bought with no store or server', async () => {
    expect(state().price).toMatch(/4[.,]99/);
    expect(await app.buyPro()).toBe(true);
    expect([await launch(), fakeShop.calls, backend.requests]).toEqual(['pro', [], []]);
  });

  test('only codes that start with TEST are accepted', async () => {
    expect([await app.restorePro('ABCD-1234'), state().notice]).toEqual([false, 'unknownCode']);
    expect([await app.restorePro('TEST-1'), state().purchaseCode]).toEqual([true, 'TEST-1']);
  });

  test('Buy and Restore still need a connection', async () => {
    setConnected(false);
    expect([await app.buyPro(), state().notice]).toEqual([false, 'offline']);
    expect([await app.restorePro('TEST-1'), state().notice]).toEqual([false, 'offline']);
  });

  test('the entitlement is worth nothing to a release', async () => {
    await app.buyPro();
    globalThis.__DEV__ = false;
    expect(await launch()).toBe('free');
  });
});
