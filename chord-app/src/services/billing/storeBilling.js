import { formatPrice } from './formatPrice';

// Loaded on first use, which keeps expo-iap and axios off the launch path.
const shop = () => require('./shop').default;
const backend = () => require('./backendClient').default;

async function redeem(purchasing) {
  const { code, finish } = await purchasing;
  return { entitlement: await backend().verify(code), finish };
}

/** Billing for releases: the phone's store takes the money, and the backend vouches for it. */
const storeBilling = {
  publicKey: process.env.EXPO_PUBLIC_ENTITLEMENT_KEY,
  getPrice: async () => (await shop().getPrice()) ?? formatPrice(await backend().getPrice()),
  buy: () => redeem(shop().buy()),
  restore: (code) => redeem(code ? { code } : shop().restore()),
  resume: () => redeem(shop().findPurchase()),
  onLatePurchase: (listener) => shop().onLatePurchase((late) => listener(redeem(late))),
};

export default storeBilling;
