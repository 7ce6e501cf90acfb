import { create } from 'zustand';

import vault from '../services/billing/vault';

/**
 * What this device holds. Beside the spec's `status` and `purchaseCode`:
 *
 * - `unfinished`: `{ status, sinceMs }` while a purchase is `started`, `pending` at the store, or
 *   `paid` and waiting for the backend;
 * - `damaged`: `{ purchaseCode }`, with as much as is legible, if the stored record failed its check;
 * - `unsaved`: the `{ entitlement, finish }` that storage refused.
 */
export const useEntitlementStore = create(() => ({
  status: 'free',
  purchaseCode: null,
  unfinished: null,
  damaged: null,
  unsaved: null,
}));

const { getState, setState } = useEntitlementStore;

export const selectPro = ({ status }) => status === 'pro';
export const hasPro = () => selectPro(getState());

const withPro = ({ purchaseCode }) => ({
  status: 'pro',
  purchaseCode,
  unfinished: null,
  damaged: null,
});

const withoutPro = (unfinished) => ({
  status: unfinished && unfinished.status !== 'started' ? 'pending' : 'free',
  purchaseCode: null,
  unfinished,
});

/** Reads and checks the stored entitlement, offline. */
export async function loadEntitlement() {
  const [{ entitlement, damaged }, unfinished] = await Promise.all([
    vault.loadEntitlement(),
    vault.loadUnfinished(),
  ]);
  const held = entitlement?.status === 'pro' ? withPro(entitlement) : withoutPro(unfinished);
  setState({ damaged, unsaved: null, ...held });
}

/** Finds Pro that launch could not read on a locked phone, or that another window has stored. */
export async function rereadEntitlement() {
  if (hasPro() || getState().unsaved) return;
  const { entitlement } = await vault.loadEntitlement();
  if (entitlement?.status === 'pro') setState(withPro(entitlement));
}

/** Records how far a purchase has come, or with null that none is under way. */
export async function noteUnfinished(status) {
  if (hasPro() || status === (getState().unfinished?.status ?? null)) return;
  const unfinished = status && { status, sinceMs: Date.now() };
  setState(withoutPro(unfinished));
  await vault.saveUnfinished(unfinished);
}

async function save(verdict) {
  const saved = await vault.saveEntitlement(verdict.entitlement);
  setState({ unsaved: saved ? null : verdict });
  if (!saved) return;
  await vault.saveUnfinished(null);
  // Nothing is lost if this fails: Apple delivers it again, and the backend has told Google.
  verdict.finish?.().catch(() => {});
}

/** Takes a checked `{ entitlement, finish? }` from Billing. */
export async function acceptVerdict(verdict) {
  const { status, purchaseCode } = verdict.entitlement;
  if (status === 'pro') setState(withPro(verdict.entitlement));
  // The one way to lose Pro: a signed `free` for the very code that gave it.
  else if (purchaseCode === getState().purchaseCode) setState(withoutPro(null));
  else return;
  await save(verdict);
}

/** Writes an entitlement that storage refused before. Does nothing if none waits. */
export async function retryEntitlementSave() {
  const { unsaved } = getState();
  if (unsaved) await save(unsaved);
}
