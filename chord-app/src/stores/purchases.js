// Sees a purchase through, from the store's sheet to a saved entitlement, with Upgrade open or not.
// The calls that the user starts give a notice's name, or null when they brought Pro.
import { create } from 'zustand';

import Billing from '../services/billing';
import { noticeOf } from '../services/billing/BillingError';
import connection from '../services/billing/connection';
import { readCode } from '../services/billing/readCode';
import {
  acceptVerdict,
  hasPro,
  noteUnfinished,
  rereadEntitlement,
  retryEntitlementSave,
  useEntitlementStore,
} from './entitlementStore';

const MINUTE_MS = 60 * 1000;
// How long a purchase is believed in while the store lists none. iOS lists nothing that awaits
// approval, and says nothing if it is declined.
const PATIENCE_MS = { started: 0, paid: 10 * MINUTE_MS, pending: 3 * 24 * 60 * MINUTE_MS };
const RETRY_DELAYS_MS = [3000, 10000, 30000, 2 * MINUTE_MS, 10 * MINUTE_MS];
const NOTHING_CHARGED = ['cancelled', 'buyOnPhone', 'notAllowed', 'notSold'];

/** `asking` is the store's answer while it is awaited. */
export const usePurchasesStore = create(() => ({ asking: null }));

let openOrders = 0;
let retries = 0;
let retryTimer = null;

const unfinished = () => useEntitlementStore.getState().unfinished;
const whenOnline = (call) => () => connection.check().then(call);

function retryWhilePaid() {
  if (unfinished()?.status !== 'paid' || retryTimer || retries === RETRY_DELAYS_MS.length) return;
  retryTimer = setTimeout(() => {
    retryTimer = null;
    retries += 1;
    if (unfinished()) askOnce();
  }, RETRY_DELAYS_MS[retries]);
}

async function settle(call) {
  try {
    const verdict = await call();
    await acceptVerdict(verdict);
    if (verdict.entitlement.status === 'pro') return null;
    if (verdict.finish) await noteUnfinished(null);
    return 'refunded';
  } catch (error) {
    if (!error.unfinished || hasPro()) return noticeOf(error);
    await noteUnfinished(error.unfinished);
    retryWhilePaid();
    return 'unfinished';
  }
}

/** Notes that money may change hands, so that the next launch asks the store. */
const noteStarted = async () => unfinished() || noteUnfinished('started');

function settleLatePurchase(late) {
  const noting = noteStarted();
  return settle(() => late.finally(() => noting));
}

async function ask() {
  const before = unfinished();
  Billing.onLatePurchase(settleLatePurchase);
  const notice = await settle(whenOnline(Billing.resume));
  const isOverdue = before && Date.now() - before.sinceMs >= PATIENCE_MS[before.status];
  const isUntouched = before === unfinished() && openOrders === 0;
  if (notice === 'nothingToRestore' && isOverdue && isUntouched) await noteUnfinished(null);
  retryWhilePaid();
}

function askOnce() {
  const { getState, setState } = usePurchasesStore;
  if (!getState().asking) setState({ asking: ask().finally(() => setState({ asking: null })) });
  return getState().asking;
}

/** Asks the store, without a sheet or a sign-in, whether this account has paid for Pro. */
export async function askStore() {
  if (hasPro()) return;
  retries = 0;
  await askOnce();
}

async function followUp() {
  await retryEntitlementSave();
  await rereadEntitlement();
  if (unfinished() && openOrders === 0) await askStore();
}

/** Follows up what is unfinished or unsaved, now and at each return. Gives the way to stop. */
export function watchPurchases() {
  // The connection is watched only while a purchase waits on it.
  let stopWaiting = null;
  const waitWhile = (isWaiting) => {
    stopWaiting?.();
    stopWaiting = isWaiting ? connection.onReconnect(followUp) : null;
  };
  const stops = [
    connection.onReturnToApp(followUp),
    useEntitlementStore.subscribe((state) => waitWhile(state.unfinished)),
    () => waitWhile(false),
  ];
  waitWhile(unfinished());
  if (unfinished()) askStore();
  return () => stops.forEach((stop) => stop());
}

async function order() {
  const firstTry = !unfinished();
  Billing.onLatePurchase(settleLatePurchase);
  openOrders += 1;
  try {
    await noteStarted();
    return await Billing.buy();
  } catch (error) {
    if (firstTry && NOTHING_CHARGED.includes(error.notice)) await noteUnfinished(null);
    throw error;
  } finally {
    openOrders -= 1;
  }
}

export const buy = () => settle(whenOnline(order));

/** With an empty code it asks the phone's store account. */
export const restore = (codeText) =>
  settle(async () => {
    const code = readCode(codeText);
    await connection.check();
    return Billing.restore(code);
  });
