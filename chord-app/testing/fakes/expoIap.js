// expo-iap over a pretend App Store or Google Play, as the Jest preset has it.
// `fakeShop` lets a test play the user at the payment sheet, and the store behind it.
import { Platform } from 'react-native';

const APPLE = Platform.OS === 'ios';
const PRODUCT = { id: 'pro', type: 'in-app', displayPrice: '5,49 €', platform: Platform.OS };

const storeError = (code) => Object.assign(new Error(code), { code });
const emit = (event, payload) => fakeShop.listeners[event].forEach((listener) => listener(payload));

// iOS passes on each transaction once in a connection, and never one that has been revoked.
function announce(purchase) {
  if (!fakeShop.connected) return;
  if (APPLE && (purchase.revocationDateIOS || fakeShop.announced.has(purchase.id))) return;
  fakeShop.announced.add(purchase.id);
  emit('updated', purchase);
}

function makePurchase(purchaseState) {
  const id = String(2000000100 + fakeShop.purchases.length);
  return {
    id,
    transactionId: id,
    productId: PRODUCT.id,
    store: APPLE ? 'apple' : 'google',
    purchaseState,
    ...(APPLE && { environmentIOS: fakeShop.sandbox ? 'Sandbox' : 'Production' }),
    // Apple's is a signed transaction with three certificates, far too large for secure storage.
    purchaseToken: APPLE ? `eyJ${'x'.repeat(4000)}.${id}.signature` : `${id}.AO-J1Oz_token`,
    transactionDate: 1735725600000,
    quantity: 1,
    isAutoRenewing: false,
  };
}

export const fakeShop = {
  reset() {
    Object.assign(fakeShop, {
      /** What happens at the sheet: 'pay', 'defer', 'wait', or one of the library's error codes. */
      sheet: 'pay',
      /** How results come back. The library uses either route, or both. */
      routes: ['listener', 'promise'],
      /** 'up', 'down' or 'silent'. */
      service: 'up',
      /** False for purchases that this phone learns of only by `restorePurchases`. */
      synced: true,
      /** Whether the user goes through with the sign-in that `restorePurchases` asks for on iOS. */
      signsIn: true,
      /** True in TestFlight and App Review. */
      sandbox: false,
      purchases: [],
      finished: [],
      calls: [],
    });
    fakeShop.disconnect();
  },

  /** What killing the app does. */
  disconnect() {
    Object.assign(fakeShop, {
      connected: false,
      announced: new Set(),
      listeners: { updated: new Set(), error: new Set() },
    });
  },

  /** Takes the money, or approves a pending payment, without telling the app. */
  pay() {
    fakeShop.purchases = fakeShop.purchases.filter((owned) => owned.purchaseState !== 'pending');
    const purchase = makePurchase('purchased');
    fakeShop.purchases.push(purchase);
    return purchase;
  },

  announce,
};

fakeShop.reset();

function record(name, argument) {
  fakeShop.calls.push(argument === undefined ? [name] : [name, argument]);
  if (name !== 'initConnection' && !fakeShop.connected) throw storeError('not-prepared');
}

const listenTo = (event) => (listener) => {
  fakeShop.listeners[event].add(listener);
  return { remove: () => fakeShop.listeners[event].delete(listener) };
};

export const purchaseUpdatedListener = listenTo('updated');
export const purchaseErrorListener = listenTo('error');

export async function initConnection(config) {
  record('initConnection', config);
  if (fakeShop.service === 'silent') await new Promise(() => {});
  // A device that may not pay gets false from iOS, and an error from Android.
  if (fakeShop.service === 'down' && !APPLE) throw storeError('init-connection');
  const isNew = !fakeShop.connected;
  fakeShop.connected = fakeShop.service === 'up';
  // StoreKit replays what was never finished. Play does not.
  const unfinished = fakeShop.purchases.filter(({ id }) => !fakeShop.finished.includes(id));
  if (APPLE && isNew && fakeShop.synced) setTimeout(() => unfinished.forEach(announce));
  return fakeShop.connected;
}

export async function fetchProducts(query) {
  record('fetchProducts', query);
  if (!query.skus?.length) throw storeError('empty-sku-list');
  return query.skus.includes(PRODUCT.id) ? [PRODUCT] : [];
}

const NO_RESULT = APPLE ? null : [];

function succeed(purchase) {
  if (fakeShop.routes.includes('listener')) announce(purchase);
  if (!fakeShop.routes.includes('promise')) return NO_RESULT;
  return APPLE ? purchase : [purchase];
}

function fail(code) {
  if (fakeShop.routes.includes('listener')) emit('error', { code, message: code });
  if (fakeShop.routes.includes('promise')) throw storeError(code);
  return NO_RESULT;
}

function defer() {
  if (APPLE) return fail('deferred-payment');
  fakeShop.purchases.push(makePurchase('pending'));
  return succeed(fakeShop.purchases.at(-1));
}

export async function requestPurchase(order) {
  record('requestPurchase', order);
  const sku = APPLE ? order.request.apple?.sku : order.request.google?.skus?.[0];
  if (!sku) throw storeError('empty-sku-list');
  if (sku !== PRODUCT.id) return fail('sku-not-found');
  // The App Store gives what is owned again for nothing, where Play refuses.
  const [owned] = fakeShop.purchases;
  if (owned) return APPLE ? succeed(owned) : fail('already-owned');
  if (fakeShop.sheet === 'wait') return NO_RESULT;
  if (fakeShop.sheet === 'defer') return defer();
  return fakeShop.sheet === 'pay' ? succeed(fakeShop.pay()) : fail(fakeShop.sheet);
}

export async function getAvailablePurchases(options) {
  record('getAvailablePurchases', options);
  return fakeShop.synced ? [...fakeShop.purchases] : [];
}

export async function restorePurchases() {
  record('restorePurchases');
  // The native module lets this error out unwrapped, so its code, user-cancelled, is lost.
  if (APPLE && !fakeShop.signsIn) throw storeError('ERR_UNEXPECTED');
  fakeShop.synced = true;
}

export async function finishTransaction(request) {
  record('finishTransaction', request);
  const { purchase, isConsumable } = request;
  if (!purchase.purchaseToken) throw storeError('developer-error');
  if (isConsumable) fakeShop.purchases = fakeShop.purchases.filter(({ id }) => id !== purchase.id);
  fakeShop.finished.push(purchase.id);
}
