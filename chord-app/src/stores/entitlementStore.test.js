import { generateKeyPairSync } from 'node:crypto';

import { fakeShop } from 'expo-iap';
import { fakeKeychain } from 'expo-secure-store';

import { MAX_CODE_LENGTH } from '../services/billing/limits';
import { codeOf, signed } from '../services/billing/testing/fakeBackend';
import {
  finish,
  killApp,
  setConnected,
  settle,
  setUpPhone,
} from '../services/billing/testing/phone';

const CODE = 'G1.bought-elsewhere';
const DAY_MS = 24 * 60 * 60 * 1000;
const strangersKey = generateKeyPairSync('ed25519').privateKey;

let app;
let backend;

const state = () => app.useEntitlementStore.getState();
const callsTo = (name) => fakeShop.calls.filter(([called]) => called === name);
const verifications = () => backend.requests.filter(({ method }) => method === 'POST');
const store = (record) => fakeKeychain.items.set('entitlement', JSON.stringify(record));

async function launch() {
  killApp();
  app = require('./entitlementStore');
  await app.loadEntitlement();
  const atFirstScreen = state().status;
  await settle();
  return atFirstScreen;
}

async function openUpgrade() {
  await launch();
  await finish(app.openUpgrade());
}

async function launchWithPro() {
  backend.soldElsewhere.add(CODE);
  store(signed('pro', CODE));
  await launch();
}

beforeEach(() => {
  backend = setUpPhone({ release: true });
});

describe('at launch', () => {
  test('a signed record gives Pro with no connection', async () => {
    setConnected(false);
    await launchWithPro();
    expect(state()).toMatchObject({ status: 'pro', purchaseCode: CODE });
  });

  const good = signed('pro', CODE);
  test.each([
    ['a changed status', { ...signed('free', CODE), status: 'pro' }],
    ['a changed code', { ...good, purchaseCode: 'G1.other' }],
    ['a changed date', { ...good, verifiedAt: '2026-01-01T10:00:00.000Z' }],
    ['a changed signature', { ...good, signature: signed('pro', 'G1.other').signature }],
    ['a signature that is no point on the curve', { ...good, signature: 'f'.repeat(128) }],
    ['no signature', { status: 'pro', purchaseCode: CODE }],
    ["someone else's signature", signed('pro', CODE, strangersKey)],
    ['a refund', signed('free', CODE)],
    ['nothing like a record', ['pro']],
  ])('a record with %s counts as free', async (_, record) => {
    store(record);
    expect(await launch()).toBe('free');
    expect(state().purchaseCode).toBeNull();
  });

  test('text that is not JSON counts as free', async () => {
    fakeKeychain.items.set('entitlement', '{"status":"pro"');
    expect(await launch()).toBe('free');
  });

  test('a locked keychain means free for now, and Pro is back once it can be read', async () => {
    fakeKeychain.locked = true;
    await launchWithPro();
    expect(state().status).toBe('free');
    fakeKeychain.locked = false;
    setConnected(false);
    await finish(app.openUpgrade());
    expect(state().status).toBe('pro');
  });

  test('a free user loads neither the curve nor axios nor expo-iap', async () => {
    killApp();
    const loaded = [];
    const heavy = ['@noble/ed25519', 'axios', 'expo-iap'];
    for (const name of heavy) jest.doMock(name, () => loaded.push(name));
    await require('./entitlementStore').loadEntitlement();
    await settle();
    for (const name of heavy) jest.dontMock(name);
    expect(loaded).toEqual([]);
  });
});

describe('the price', () => {
  test("is the store's own, after a spinner", async () => {
    await launch();
    const opening = app.openUpgrade();
    expect(state()).toMatchObject({ price: null, priceLoading: true });
    await finish(opening);
    expect(state()).toMatchObject({ price: '5,49 €', priceLoading: false, notice: null });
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
    expect(state()).toMatchObject({ price: null, priceLoading: false, notice: 'offline' });
    setConnected(false);
    await openUpgrade();
    expect(state()).toMatchObject({ price: null, priceLoading: false, notice: 'offline' });
  });

  test('stops loading when the store has been silent for 10 s', async () => {
    fakeShop.service = 'silent';
    await launch();
    app.openUpgrade();
    await jest.advanceTimersByTimeAsync(10000);
    expect(state()).toMatchObject({ priceLoading: false, notice: 'offline' });
  });
});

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
      expect(state()).toMatchObject({ status: 'pending', notice: 'pending', busy: false });
      expect([verifications(), fakeShop.finished]).toEqual([[], []]);
      await app.closeUpgrade();
      fakeShop.announce(fakeShop.pay());
      await settle();
      expect(state().status).toBe('pro');
      expect(fakeShop.finished).toHaveLength(1);
    });

    test.each([
      ['network-error', 'offline'],
      ['item-unavailable', 'storeError'],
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

  test('says so when the device has no store', async () => {
    fakeShop.service = 'down';
    expect(await finish(app.buyPro())).toBe(false);
    expect(state().notice).toBe('storeError');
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
    await app.closeUpgrade();
    await finish(app.openUpgrade());
    fakeShop.sheet = 'pay';
    expect(await finish(Promise.all([first, app.buyPro()]))).toEqual([false, true]);
    expect(state()).toMatchObject({ status: 'pro', notice: null, busy: false });
  });

  test('leaves the purchase unfinished until it has been saved', async () => {
    fakeShop.sheet = 'wait';
    const buying = app.buyPro();
    await settle();
    fakeKeychain.full = true;
    fakeShop.announce(fakeShop.pay());
    await finish(buying);
    expect(state()).toMatchObject({ status: 'pro', notice: 'notSaved' });
    expect(fakeShop.finished).toEqual([]);

    fakeKeychain.full = false;
    await launch();
    expect([state().status, fakeShop.finished.length]).toEqual(['pro', 1]);
  });
});

describe('an unfinished purchase', () => {
  beforeEach(openUpgrade);

  async function payWithBackend(fault) {
    backend.fault = fault;
    app.buyPro();
    await settle();
    backend.fault = null;
    expect([state().status, fakeShop.purchases.length, fakeShop.finished]).toEqual(['free', 1, []]);
  }

  async function leavePending() {
    fakeShop.sheet = 'defer';
    await finish(app.buyPro());
  }

  test('is completed after the app was killed between payment and verification', async () => {
    await payWithBackend('silent');
    expect(await launch()).toBe('free');
    expect(state().status).toBe('pro');
    expect(fakeShop.finished).toHaveLength(1);
  });

  test('waits through launches without a connection', async () => {
    await payWithBackend('unreachable');
    setConnected(false);
    await launch();
    expect(state()).toMatchObject({ status: 'free', notice: null });
    setConnected(true);
    await launch();
    expect(state().status).toBe('pro');
  });

  test('is completed when Upgrade next opens', async () => {
    await payWithBackend([503, '']);
    await app.closeUpgrade();
    await finish(app.openUpgrade());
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
    await app.closeUpgrade();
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

  test('without a code or a purchase says that there is nothing to restore', async () => {
    expect(await finish(app.restorePro(''))).toBe(false);
    expect(state().notice).toBe('nothingToRestore');
  });
});

describe('a paying user', () => {
  beforeEach(launchWithPro);

  test.each([
    ['a time-out', 'silent', 'offline'],
    ['no route', 'unreachable', 'offline'],
    ['a 500', [500, ''], 'offline'],
    ['a 429', [429, ''], 'offline'],
    ['a 404', [404, ''], 'unknownCode'],
    ['a 403', [403, ''], 'unknownCode'],
    ['a captive portal', [200, '<html>Sign in</html>'], 'offline'],
    ['an empty reply', [200, null], 'offline'],
    ['an unsigned free', [200, { status: 'free', purchaseCode: CODE }], 'offline'],
    ['a wrongly signed free', [200, signed('free', CODE, strangersKey)], 'offline'],
    ["another code's refund", [200, signed('free', 'G1.other')], 'refunded'],
  ])('keeps Pro through %s', async (_, fault, notice) => {
    backend.fault = fault;
    app.openUpgrade();
    await jest.advanceTimersByTimeAsync(10000);
    expect(state()).toMatchObject({ status: 'pro', notice: null });
    const restoring = app.restorePro(CODE);
    await jest.advanceTimersByTimeAsync(10000);
    expect(await restoring).toBe(false);
    expect(state()).toMatchObject({ status: 'pro', purchaseCode: CODE, notice });
    expect(await launch()).toBe('pro');
  });

  test('keeps Pro through a mistyped code', async () => {
    await finish(app.restorePro('G1.mistyped'));
    expect(state()).toMatchObject({ status: 'pro', purchaseCode: CODE, notice: 'unknownCode' });
  });

  test('keeps Pro when the store reports a pending payment', async () => {
    await finish(app.openUpgrade());
    fakeShop.announce({ ...fakeShop.pay(), purchaseState: 'pending' });
    await settle();
    expect([state().status, await launch()]).toEqual(['pro', 'pro']);
  });

  test('keeps Pro for years without a check', async () => {
    jest.setSystemTime(Date.now() + 3000 * DAY_MS);
    expect([await launch(), backend.requests]).toEqual(['pro', []]);
  });

  test('loses Pro on opening Upgrade after a refund, and can buy it again', async () => {
    backend.refunded.add(CODE);
    await finish(app.openUpgrade());
    expect(state()).toMatchObject({ status: 'free', purchaseCode: null, notice: 'refunded' });
    await openUpgrade();
    expect(state().status).toBe('free');
    expect(await finish(app.buyPro())).toBe(true);
  });
});

test('a refund that the store announces takes away the Pro that was bought', async () => {
  await openUpgrade();
  await finish(app.buyPro());
  const [purchase] = fakeShop.purchases;
  backend.refunded.add(codeOf(purchase));
  fakeShop.announce({ ...purchase, revocationDateIOS: Date.now() });
  await settle();
  expect(state()).toMatchObject({ status: 'free', notice: 'refunded' });
  expect(await launch()).toBe('free');
});

describe('in development', () => {
  beforeEach(async () => {
    backend = setUpPhone({ release: false });
    await openUpgrade();
  });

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
