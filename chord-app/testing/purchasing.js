import { fakeShop } from 'expo-iap';
import { fakeKeychain } from 'expo-secure-store';

import { signed } from '../src/services/billing/testing/fakeBackend';
import { finish, killApp, settle, setUpPhone } from '../src/services/billing/testing/phone';

export const CODE = 'G1.bought-elsewhere';
export const DAY_MS = 24 * 60 * 60 * 1000;

/** The exports of the three stores behind Pro, as the last launch loaded them. */
export const app = {};
/** The fake backend of the running test. */
export let backend;

/** Gives each test of a file, or of a `describe`, a phone with nothing on it. */
export function startEachWithNewPhone({ release = true } = {}) {
  beforeEach(() => {
    backend = setUpPhone({ release });
  });
}

export const state = () => ({
  ...app.useEntitlementStore.getState(),
  ...app.useUpgradeStore.getState(),
});
export const callsTo = (name) => fakeShop.calls.filter(([called]) => called === name);
export const verifications = () => backend.requests.filter(({ method }) => method === 'POST');
export const store = (record) => fakeKeychain.items.set('entitlement', JSON.stringify(record));

/** Kills the app and starts it again. Gives the status that the first screen saw. */
export async function launch() {
  killApp();
  Object.assign(app, {
    ...require('../src/stores/entitlementStore'),
    ...require('../src/stores/purchases'),
    ...require('../src/stores/upgradeStore'),
  });
  await app.loadEntitlement();
  const atFirstScreen = state().status;
  app.watchPurchases();
  await settle();
  return atFirstScreen;
}

export async function openUpgrade() {
  await launch();
  await finish(app.openUpgrade());
}

export async function launchWithPro() {
  backend.soldElsewhere.add(CODE);
  store(signed('pro', CODE));
  await launch();
}
