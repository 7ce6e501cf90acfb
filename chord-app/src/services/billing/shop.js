import {
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';

import BillingError from './BillingError';
import { TIMEOUT_MS } from './limits';
import { explain, explainSync, isAlreadyOwned, toBillingError } from './shopErrors';

const PRODUCT_ID = 'pro';
const ORDER = {
  type: 'in-app',
  request: { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID] } },
};

// Apple's token is the signed transaction, for which the backend gives a short code.
const CODE_PREFIXES = { apple: '', google: 'G1.' };

let listening = false;
let openOrder = null;
let lateListener = null;
// A result can come both by promise and by listener. This keeps it from being handled twice.
const handled = new Set();

const isPro = (purchase) => purchase?.productId === PRODUCT_ID;
const eventOf = (purchase) => [purchase.id, purchase.purchaseState].join();

/** For calls that show no sheet, and so have no reason to take long. */
function inTime(call) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BillingError('offline')), TIMEOUT_MS);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function toReceipt(purchase) {
  if (!purchase) throw new BillingError('nothingToRestore');
  handled.add(eventOf(purchase));
  if (purchase.purchaseState === 'pending') explain({ code: 'pending' });
  if (purchase.purchaseState !== 'purchased') throw new BillingError('storeError');
  return {
    code: CODE_PREFIXES[purchase.store] + purchase.purchaseToken,
    finish: () => finishTransaction({ purchase, isConsumable: false }),
  };
}

function receive(purchase) {
  if (!isPro(purchase)) return;
  if (openOrder) openOrder.resolve(purchase);
  else if (!handled.has(eventOf(purchase))) lateListener?.(toReceipt(purchase));
}

// Called before every use, since Android drops the connection whenever Play updates itself.
async function connect() {
  if (!listening) {
    purchaseUpdatedListener(receive);
    purchaseErrorListener((error) => openOrder?.reject(error));
    listening = true;
  }
  // iOS answers false where Screen Time or a device's manager forbids payments.
  if (!(await initConnection())) throw new BillingError('notAllowed');
}

async function findOwned() {
  const owned = (await inTime(connect().then(() => getAvailablePurchases()))).filter(isPro);
  return owned.find((purchase) => purchase.purchaseState === 'purchased') ?? owned[0];
}

async function placeOrder() {
  await inTime(connect());
  openOrder?.reject(new BillingError('storeError'));
  let order;
  const outcome = new Promise((resolve, reject) => {
    order = openOrder = { resolve, reject };
  });
  // An empty result means that the outcome comes by listener.
  requestPurchase(ORDER).then((result) => {
    const purchase = [result].flat().find(isPro);
    if (purchase) order.resolve(purchase);
  }, order.reject);
  try {
    const purchase = await outcome;
    handled.add(eventOf(purchase));
    return purchase;
  } finally {
    if (openOrder === order) openOrder = null;
  }
}

async function findOrSync() {
  const owned = await findOwned();
  if (owned) return owned;
  // On iOS this asks for the account's password, so it is the last resort.
  await restorePurchases().catch(explainSync);
  return findOwned();
}

const restoreIfOwned = (error) => (isAlreadyOwned(error) ? findOrSync() : Promise.reject(error));

/** The App Store or Google Play. Purchases come back as `{ code, finish }`. */
const shop = {
  /** What the user will pay, in their currency, or null where the store does not sell Pro. */
  async getPrice() {
    try {
      const query = { skus: [PRODUCT_ID], type: 'in-app' };
      const [product] = await inTime(connect().then(() => fetchProducts(query)));
      return product?.displayPrice ?? null;
    } catch (error) {
      return toBillingError(error).notice === 'offline' ? explain(error) : null;
    }
  },

  buy: () => placeOrder().catch(restoreIfOwned).then(toReceipt, explain),
  restore: () => findOrSync().then(toReceipt, explain),
  findPurchase: () => findOwned().then(toReceipt, explain),

  onLatePurchase(listener) {
    lateListener = listener;
  },
};

export default shop;
