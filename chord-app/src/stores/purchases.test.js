import { fakeShop } from 'expo-iap';
import { fakeKeychain } from 'expo-secure-store';
import { Platform } from 'react-native';

import {
  app,
  callsTo,
  launch,
  openUpgrade,
  startEachWithNewPhone,
  state,
  verifications,
} from '../../testing/purchasing';
import { codeOf } from '../services/billing/testing/fakeBackend';
import { finish, setConnected, settle } from '../services/billing/testing/phone';

startEachWithNewPhone();

describe.each([[['promise']], [['listener']], [['listener', 'promise']]])(
  'buying, with results by %j',
  (routes) => {
    beforeEach(async () => {
      fakeShop.routes = routes;
      await openUpgrade();
    });

    test('gives Pro, verified and finished once, which outlasts a relaunch', async () => {
      expect(await finish(app.buyPro())).toBe(true);
      const [purchase] = fakeShop.purchases;
      fakeShop.announce(purchase);
      await settle();
      expect(state()).toMatchObject({ status: 'pro', purchaseCode: codeOf(purchase), busy: false });
      expect(verifications()).toHaveLength(1);
      expect(fakeShop.finished).toEqual([purchase.id]);
      expect([...fakeKeychain.items.keys()]).toEqual(['entitlement']);
      expect(await launch()).toBe('pro');
    });

    test('changes nothing when cancelled', async () => {
      fakeShop.sheet = 'user-cancelled';
      expect(await finish(app.buyPro())).toBe(false);
      expect(state()).toMatchObject({ status: 'free', notice: 'cancelled', busy: false });
      expect(fakeKeychain.items.size).toBe(0);
    });

    test('restores what is already owned', async () => {
      const purchase = fakeShop.pay();
      expect(await finish(app.buyPro())).toBe(true);
      expect(state().purchaseCode).toBe(codeOf(purchase));
    });

    test('is pending until the payment is approved, even after Upgrade has closed', async () => {
      fakeShop.sheet = 'defer';
      expect(await finish(app.buyPro())).toBe(false);
      expect(state()).toMatchObject({ status: 'pending', notice: null, busy: false });
      expect([verifications(), fakeShop.finished]).toEqual([[], []]);
      app.closeUpgrade();
      fakeShop.announce(fakeShop.pay());
      await settle();
      expect(state().status).toBe('pro');
      expect(fakeShop.finished).toHaveLength(1);
    });

    test.each([
      ['network-error', 'offline'],
      ['service-error', 'storeError'],
      ['item-unavailable', 'notSold'],
      ['billing-unavailable', 'notAllowed'],
    ])("reports the store's %s as %s", async (code, notice) => {
      fakeShop.sheet = code;
      expect(await finish(app.buyPro())).toBe(false);
      expect(state()).toMatchObject({ status: 'free', notice, busy: false });
    });
  }
);

describe('buying', () => {
  beforeEach(openUpgrade);

  test('happens once on a double tap, and not at all with Pro', async () => {
    expect(await finish(Promise.all([app.buyPro(), app.buyPro()]))).toEqual([true, false]);
    await finish(app.buyPro());
    expect(callsTo('requestPurchase')).toHaveLength(1);
  });

  test('is refused at once when offline', async () => {
    setConnected(false);
    expect(await app.buyPro()).toBe(false);
    expect(state()).toMatchObject({ status: 'free', notice: 'offline' });
    expect(callsTo('requestPurchase')).toEqual([]);
  });

  test('is tried when the connection is unknown', async () => {
    setConnected(null);
    expect(await finish(app.buyPro())).toBe(true);
  });

  test('says so when the device has no store, or may not pay', async () => {
    fakeShop.service = 'down';
    expect(await finish(app.buyPro())).toBe(false);
    expect(state().notice).toBe({ ios: 'notAllowed', android: 'storeError' }[Platform.OS]);
  });

  test('ignores a purchase of anything else', async () => {
    fakeShop.announce({ ...fakeShop.pay(), productId: 'tip' });
    await settle();
    expect([state().status, verifications()]).toEqual(['free', []]);
  });

  test('can be tried again after closing Upgrade on a store that never replied', async () => {
    fakeShop.sheet = 'wait';
    const first = app.buyPro();
    await settle();
    expect(state().busy).toBe(true);
    app.closeUpgrade();
    await finish(app.openUpgrade());
    fakeShop.sheet = 'pay';
    expect(await finish(Promise.all([first, app.buyPro()]))).toEqual([false, true]);
    expect(state()).toMatchObject({ status: 'pro', notice: null, busy: false });
  });
});
