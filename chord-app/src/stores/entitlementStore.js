import { create } from 'zustand';

import Billing from '../services/billing';
import BillingError from '../services/billing/BillingError';
import connection from '../services/billing/connection';
import { readCode } from '../services/billing/readCode';
import { readEntitlement } from '../services/billing/readEntitlement';
import vault from '../services/billing/vault';

// iOS lists nothing while a purchase awaits approval, and says nothing if it is declined.
const APPROVAL_WAIT_MS = 3 * 24 * 60 * 60 * 1000;

// Groups of notices, in which null stands for success.
const GAVE_PRO = [null, 'notSaved'];
const CONCLUSIVE = [...GAVE_PRO, 'refunded'];
const NOTHING_CHARGED = ['cancelled', 'buyOnPhone'];
const NOTHING_OWED = ['nothingToRestore', 'refunded'];

export const useEntitlementStore = create(() => ({
  status: 'free',
  purchaseCode: null,
  price: null,
  priceLoading: false,
  busy: false,
  notice: null,
}));

const { getState, setState } = useEntitlementStore;
const hasPro = () => getState().status === 'pro';
const noticeOf = (error) => error.notice ?? 'storeError';

// Counts closings of Upgrade, so that a slow reply leaves a later visit's spinner and notice alone.
let visit = 0;

function forThisVisit() {
  const startedIn = visit;
  return (change) => startedIn === visit && setState(change);
}

async function readVault() {
  const [entitlement, unfinished] = await Promise.all([
    vault.loadEntitlement(),
    vault.loadUnfinished(),
  ]);
  return entitlement?.status === 'pro'
    ? { status: 'pro', purchaseCode: entitlement.purchaseCode }
    : { status: unfinished?.status === 'pending' ? 'pending' : 'free', purchaseCode: null };
}

async function forgetUnfinished() {
  if (getState().status === 'pending') setState({ status: 'free' });
  await vault.clearUnfinished();
}

async function holdAsPending() {
  if (hasPro()) return;
  setState({ status: 'pending' });
  await vault.saveUnfinished('pending');
}

async function grant(entitlement) {
  setState({ status: 'pro', purchaseCode: entitlement.purchaseCode });
  if (!(await vault.saveEntitlement(entitlement))) throw new BillingError('notSaved');
  await vault.clearUnfinished();
}

// The one way to lose Pro: a signed `free` for the very code that gave it.
async function revoke(entitlement) {
  if (entitlement.purchaseCode !== getState().purchaseCode) return;
  setState({ status: 'free', purchaseCode: null });
  await vault.saveEntitlement(entitlement);
}

async function apply({ entitlement: reply, finish }) {
  const entitlement = readEntitlement(reply, Billing.publicKey);
  // Whatever answered, such as a captive portal, was not the backend.
  if (!entitlement) throw new BillingError('offline');
  await (entitlement.status === 'pro' ? grant(entitlement) : revoke(entitlement));
  // Nothing is lost if this fails: Apple delivers it again, and the backend has told Google.
  finish?.().catch(() => {});
  return entitlement.status === 'pro' ? null : 'refunded';
}

/** Runs a Billing call and applies its result. Gives the notice, or null when it brought Pro. */
async function settle(call) {
  try {
    return await apply(await call());
  } catch (error) {
    if (error.notice === 'pending') await holdAsPending();
    return noticeOf(error);
  }
}

const whenOnline = (call) => () => connection.check().then(call);

/** Notes that money may change hands, so that the next launch asks the store. True if it is news. */
async function noteStarted() {
  if (hasPro() || (await vault.loadUnfinished())) return false;
  await vault.saveUnfinished('started');
  return true;
}

async function settleLatePurchase(late) {
  const noting = noteStarted();
  const notice = await settle(() => late.finally(() => noting));
  if (CONCLUSIVE.includes(notice)) setState({ notice });
}

async function mayYetBeApproved() {
  const unfinished = await vault.loadUnfinished();
  return unfinished?.status === 'pending' && Date.now() - unfinished.sinceMs < APPROVAL_WAIT_MS;
}

async function resumePurchase() {
  if (hasPro() || !(await vault.loadUnfinished())) return;
  Billing.onLatePurchase(settleLatePurchase);
  const notice = await settle(whenOnline(Billing.resume));
  if (!NOTHING_OWED.includes(notice) || (await mayYetBeApproved()) || getState().busy) return;
  await forgetUnfinished();
}

async function purchase() {
  const firstTry = await noteStarted();
  try {
    return await Billing.buy();
  } catch (error) {
    if (firstTry && NOTHING_CHARGED.includes(error.notice)) await forgetUnfinished();
    throw error;
  }
}

async function runForUser(call) {
  if (getState().busy) return false;
  const show = forThisVisit();
  show({ busy: true, notice: null });
  const notice = await settle(call);
  show({ busy: false, notice });
  return GAVE_PRO.includes(notice);
}

async function loadPrice(show) {
  try {
    show({ price: await whenOnline(Billing.getPrice)(), priceLoading: false });
  } catch (error) {
    const { busy, notice } = getState();
    show({ priceLoading: false, notice: busy || hasPro() ? notice : (notice ?? noticeOf(error)) });
  }
}

async function reverify(show) {
  // A read that failed at launch, on a locked phone, gets another chance here.
  const stored = hasPro() ? getState() : await readVault();
  if (stored.status !== 'pro') return resumePurchase();
  setState({ status: 'pro', purchaseCode: stored.purchaseCode });
  const notice = await settle(whenOnline(() => Billing.restore(stored.purchaseCode)));
  if (notice === 'refunded' && !hasPro()) show({ notice });
}

/** Reads the stored entitlement, offline. An unfinished purchase is followed up afterwards. */
export async function loadEntitlement() {
  setState(await readVault());
  resumePurchase();
}

export async function openUpgrade() {
  const show = forThisVisit();
  show({ notice: null, priceLoading: true });
  Billing.onLatePurchase(settleLatePurchase);
  await Promise.all([loadPrice(show), reverify(show)]);
}

/** Work in flight goes on, and a purchase still lands. Only its spinner and notice are dropped. */
export async function closeUpgrade() {
  visit += 1;
  setState({ busy: false, priceLoading: false, notice: null });
}

/** True once Pro is active. */
export const buyPro = async () => hasPro() || runForUser(whenOnline(purchase));

/** True if the code, or with no code the phone's store account, gave Pro. */
export const restorePro = (codeText = '') =>
  runForUser(async () => {
    const code = readCode(codeText);
    await connection.check();
    return Billing.restore(code);
  });
