import { fakeShop } from 'expo-iap';
import { fakeKeychain } from 'expo-secure-store';

import {
  app,
  backend,
  CODE,
  DAY_MS,
  launch,
  launchWithPro,
  openUpgrade,
  startEachWithNewPhone,
  state,
  store,
} from '../../testing/purchasing';
import { codeOf, signed, strangersKey } from '../services/billing/testing/fakeBackend';
import {
  finish,
  killApp,
  returnToApp,
  setConnected,
  settle,
} from '../services/billing/testing/phone';

startEachWithNewPhone();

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
    ['nothing like a record', ['pro']],
  ])('a record with %s counts as free, and as damaged', async (_, record) => {
    store(record);
    expect(await launch()).toBe('free');
    expect(state()).toMatchObject({ purchaseCode: null, damaged: expect.any(Object) });
  });

  test('a refund counts as free, and is no damage', async () => {
    store(signed('free', CODE));
    expect([await launch(), state().damaged]).toEqual(['free', null]);
  });

  test('a cut-off record is damaged, and its code restores Pro', async () => {
    backend.soldElsewhere.add(CODE);
    fakeKeychain.items.set('entitlement', JSON.stringify(good).slice(0, 70));
    expect([await launch(), state().damaged]).toEqual(['free', { purchaseCode: CODE }]);
    await finish(app.restorePro(state().damaged.purchaseCode));
    expect([state().damaged, await launch()]).toEqual([null, 'pro']);
  });

  test('a record that cannot be decrypted is damaged, and opening Upgrade mends it', async () => {
    store(signed('pro', codeOf(fakeShop.pay())));
    fakeKeychain.garbled = true;
    expect([await launch(), state().damaged]).toEqual(['free', { purchaseCode: '' }]);
    await finish(app.openUpgrade());
    expect([state().damaged, await launch()]).toEqual([null, 'pro']);
  });

  test('a locked keychain means free for now, and Pro is back once it can be read', async () => {
    fakeKeychain.locked = true;
    await launchWithPro();
    expect(state()).toMatchObject({ status: 'free', damaged: null });
    fakeKeychain.locked = false;
    setConnected(false);
    await returnToApp();
    expect(state().status).toBe('pro');
  });

  test('a free user loads neither the curve nor axios nor expo-iap', async () => {
    killApp();
    const loaded = [];
    const heavy = ['@noble/ed25519', 'axios', 'expo-iap'];
    for (const name of heavy) jest.doMock(name, () => loaded.push(name));
    await require('./entitlementStore').loadEntitlement();
    require('./purchases').watchPurchases();
    await settle();
    for (const name of heavy) jest.dontMock(name);
    expect(loaded).toEqual([]);
  });
});

describe('with storage full', () => {
  beforeEach(async () => {
    await openUpgrade();
    fakeKeychain.full = true;
    await finish(app.buyPro());
  });

  test('Pro is active and marked as unsaved, and the purchase stays unfinished', async () => {
    await app.retryEntitlementSave();
    expect(state()).toMatchObject({ status: 'pro', unsaved: expect.any(Object) });
    expect(fakeShop.finished).toEqual([]);
  });

  test.each([
    ['Try again', () => app.retryEntitlementSave()],
    ['a return to the app', returnToApp],
  ])('%s saves it once there is room, with no connection', async (_, retry) => {
    fakeKeychain.full = false;
    setConnected(false);
    await retry();
    expect([state().unsaved, fakeShop.finished.length]).toEqual([null, 1]);
    expect(await launch()).toBe('pro');
  });

  test('the store gives it back if the app is killed first', async () => {
    fakeKeychain.full = false;
    await openUpgrade();
    expect(await launch()).toBe('pro');
  });
});

describe('a paying user', () => {
  beforeEach(launchWithPro);

  test.each([
    ['a time-out', 'silent', 'offline'],
    ['no route', 'unreachable', 'offline'],
    ['a 500', [500, ''], 'serverError'],
    ["a proxy's 503", [503, '<html>Down</html>'], 'serverError'],
    ["the store's 5xx", [503, { reason: 'store' }], 'storeError'],
    ['a 511', [511, ''], 'offline'],
    ['a 429', [429, ''], 'tooMany'],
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
    fakeShop.pay().purchaseState = 'pending';
    await finish(app.restorePro(''));
    expect([state().status, await launch()]).toEqual(['pro', 'pro']);
  });

  test('keeps Pro for years without a check', async () => {
    jest.setSystemTime(Date.now() + 3000 * DAY_MS);
    expect([await launch(), backend.requests]).toEqual(['pro', []]);
  });

  test('hears of a delayed payment made straight after a refund', async () => {
    backend.refunded.add(CODE);
    await finish(app.openUpgrade());
    fakeShop.sheet = 'defer';
    await finish(app.buyPro());
    fakeShop.announce(fakeShop.pay());
    await settle();
    expect(state().status).toBe('pro');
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

test("a refund is noticed on Upgrade, for a Sandbox purchase's code too", async () => {
  fakeShop.sandbox = true;
  await openUpgrade();
  await finish(app.buyPro());
  backend.refunded.add(state().purchaseCode);
  await openUpgrade();
  expect(state()).toMatchObject({ status: 'free', notice: 'refunded', price: '5,49 €' });
  await openUpgrade();
  expect(state()).toMatchObject({ status: 'free', unfinished: null, damaged: null });
});
