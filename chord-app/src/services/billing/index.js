/**
 * Billing, in its local or its store version. Both offer:
 *
 * - `publicKey`, which their entitlements are verified against;
 * - `getPrice()`, giving text that is ready to show;
 * - `buy()`, `restore(code)` and `resume()`, giving `{ entitlement, finish? }` with its signature
 *   checked. Call `finish` once it is saved. All three reject with a BillingError;
 * - `onLatePurchase(listener)`, which is passed a promise of the same for a purchase that no call
 *   was waiting for.
 *
 * The bundler drops the branch not taken, so no release holds the local version or its key.
 */
const Billing = __DEV__ ? require('./localBilling').default : require('./storeBilling').default;

export default Billing;
