import { create } from 'zustand';

const TOAST_MS = 3000;
const LONG_TOAST_MS = 8000;

/** The latest `toast`, and an `earlier` one that stays for the sake of its action. */
export const useToastStore = create(() => ({ toast: null, earlier: null }));

const { getState, setState } = useToastStore;

/** Hides one toast, or all. */
export function hideToast(hidden) {
  const { toast, earlier } = getState();
  const staying = [];
  for (const each of [toast, earlier].filter(Boolean)) {
    if (hidden && each !== hidden) staying.push(each);
    else clearTimeout(each.timer);
  }
  setState({ toast: staying[0] ?? null, earlier: staying[1] ?? null });
}

/**
 * Shows a short message in place of the last. A toast with an action gives way only to another with
 * one. `message` and `action.label` are locale keys, and a `long` toast leaves time for a sentence.
 * showToast('designer.deleted', { values, durationMs: 5000, action: { label, onPress } })
 */
export function showToast(message, { values, action, long, durationMs } = {}) {
  const shown = Object.values(getState()).filter(Boolean);
  const earlier = action ? null : (shown.find((each) => each.action) ?? null);
  shown.filter((each) => each !== earlier).forEach(({ timer }) => clearTimeout(timer));
  const timer = setTimeout(() => hideToast(toast), durationMs ?? (long ? LONG_TOAST_MS : TOAST_MS));
  const toast = { message, values, action, timer };
  setState({ toast, earlier });
}
