import { create } from 'zustand';

import { NEEDS_PRO } from '../constants/gating';
import { hasPro, selectPro, useEntitlementStore } from './entitlementStore';

/** Counts refusals. The navigator opens Upgrade on each new one. */
export const useGateStore = create(() => ({ refusals: 0 }));

export const askForUpgrade = () =>
  useGateStore.setState(({ refusals }) => ({ refusals: refusals + 1 }));

export { hasPro };
export const useIsPro = () => useEntitlementStore(selectPro);

/** For store actions: true if the user may go ahead; otherwise asks for the Upgrade screen. */
export function passGate(feature, value) {
  if (hasPro() || !NEEDS_PRO[feature](value)) return true;
  askForUpgrade();
  return false;
}

/** The same for `[feature, value]` pairs. It stops at the first refusal. */
export const passGates = (asked) => asked.every(([feature, value]) => passGate(feature, value));

/** For controls: gives `locked(feature, value)`, and redraws them when Pro comes or goes. */
export function useLocks() {
  const pro = useIsPro();
  return (feature, value) => !pro && NEEDS_PRO[feature](value);
}
