import { create } from 'zustand';

import Billing from '../services/billing';
import { noticeOf } from '../services/billing/BillingError';
import connection from '../services/billing/connection';
import { hasPro, rereadEntitlement, useEntitlementStore } from './entitlementStore';
import { askStore, buy, restore } from './purchases';

const AT_REST = { priceLoading: false, priceProblem: null, busy: false, notice: null };

/** What the Upgrade screen shows. `notice` answers the last Buy or Restore. */
export const useUpgradeStore = create(() => ({ ...AT_REST, price: null, visited: false }));

const { getState, setState } = useUpgradeStore;

// Counts closings of Upgrade, so that a slow reply leaves a later visit's spinner and notice alone.
let visit = 0;
const stops = [];

function forThisVisit() {
  const startedIn = visit;
  return (change) => startedIn === visit && setState(change);
}

async function loadPrice(show) {
  if (hasPro()) return;
  show({ priceLoading: true });
  try {
    await connection.check();
    show({ price: await Billing.getPrice(), priceLoading: false, priceProblem: null });
  } catch (error) {
    show({ priceLoading: false, priceProblem: noticeOf(error) });
  }
}

async function refresh(show) {
  if (!hasPro()) {
    await Promise.all([loadPrice(show), rereadEntitlement().then(askStore)]);
    return;
  }
  await restore(useEntitlementStore.getState().purchaseCode);
  if (hasPro()) return;
  show({ notice: 'refunded' });
  await loadPrice(show);
}

export async function openUpgrade() {
  const show = forThisVisit();
  show({ notice: null, visited: true });
  const catchUp = () => getState().busy || refresh(show);
  stops.push(
    connection.onReturnToApp(catchUp),
    connection.onReconnect(() => {
      if (getState().notice === 'offline') show({ notice: null });
      catchUp();
    })
  );
  await refresh(show);
}

/** Work in flight goes on, and a purchase still lands. Only its spinner and notice are dropped. */
export function closeUpgrade() {
  visit += 1;
  stops.splice(0).forEach((stop) => stop());
  setState(AT_REST);
}

async function runForUser(call) {
  if (getState().busy) return false;
  const show = forThisVisit();
  const success = hasPro() ? 'restored' : null;
  show({ busy: true, notice: null });
  const notice = await call();
  // An unfinished purchase has a notice of its own, which lasts as long as it does.
  show({ busy: false, notice: notice === 'unfinished' ? null : (notice ?? success) });
  if (notice !== 'offline' && !getState().price) loadPrice(show);
  return notice === null;
}

/** True once Pro is active. */
export const buyPro = async () => hasPro() || runForUser(buy);

/** True if the code, or with no code the phone's store account, gave Pro. */
export const restorePro = (codeText = '') => runForUser(() => restore(codeText));
