import localBilling from '../src/services/billing/localBilling';
import vault from '../src/services/billing/vault';
import { loadEntitlement } from '../src/stores/entitlementStore';
import { fakeKeychain } from './fakes/expoSecureStore';

/** Stores a signed entitlement and loads it, as a launch does for someone who has paid. */
export async function grantPro() {
  const { entitlement } = await localBilling.restore('TEST-1234');
  await vault.saveEntitlement(entitlement);
  await loadEntitlement();
}

/** Empties secure storage and loads again, which leaves the free tier. */
export async function revokePro() {
  fakeKeychain.reset();
  await loadEntitlement();
}
