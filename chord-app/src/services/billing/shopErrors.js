import BillingError from './BillingError';

// By expo-iap's error code. Any other is the store's own trouble.
const NOTICES = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
  'network-error': 'offline',
  'service-timeout': 'offline',
  'billing-unavailable': 'notAllowed',
  'iap-not-available': 'notAllowed',
  'user-error': 'notAllowed',
  'item-unavailable': 'notSold',
  'sku-not-found': 'notSold',
};

// expo-iap passes on a failed App Store sync without its code, as Expo's ERR_UNEXPECTED.
const SIGN_IN_FAILURES = ['ERR_UNEXPECTED', 'sync-error', 'user-cancelled'];

export const isAlreadyOwned = ({ code }) => ['already-owned', 'duplicate-purchase'].includes(code);

export function toBillingError(cause) {
  const notice = cause.notice ?? NOTICES[cause.code] ?? 'storeError';
  return new BillingError(notice, { cause, unfinished: notice === 'pending' ? notice : undefined });
}

export function explain(cause) {
  throw toBillingError(cause);
}

/** The same for `restorePurchases`, which on iOS asks the user to sign in. */
export function explainSync(cause) {
  throw SIGN_IN_FAILURES.includes(cause.code) ? new BillingError('notSignedIn', { cause }) : cause;
}
