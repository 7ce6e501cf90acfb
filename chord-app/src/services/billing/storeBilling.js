import BillingError, { noticeOf } from './BillingError';
import { formatPrice } from './formatPrice';
import { readEntitlement } from './readEntitlement';

const publicKey = process.env.EXPO_PUBLIC_ENTITLEMENT_KEY;

// Loaded on first use, which keeps expo-iap and axios off the launch path.
const shop = () => require('./shop').default;
const backend = () => require('./backendClient').default;

async function verify(code) {
  const entitlement = readEntitlement(await backend().verify(code), publicKey);
  // Whatever answered, such as a captive portal, was not the backend.
  if (!entitlement) throw new BillingError('offline');
  return { entitlement };
}

async function redeem(purchasing) {
  const { code, finish } = await purchasing;
  try {
    return { ...(await verify(code)), finish };
  } catch (cause) {
    throw new BillingError(noticeOf(cause), { cause, unfinished: 'paid' });
  }
}

/** Billing for releases: the phone's store takes the money, and the backend vouches for it. */
const storeBilling = {
  publicKey,
  getPrice: async () => (await shop().getPrice()) ?? formatPrice(await backend().getPrice()),
  buy: () => redeem(shop().buy()),
  restore: (code) => (code ? verify(code) : redeem(shop().restore())),
  resume: () => redeem(shop().findPurchase()),
  onLatePurchase: (listener) => shop().onLatePurchase((late) => listener(redeem(late))),
};

export default storeBilling;
