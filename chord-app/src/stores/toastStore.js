import { create } from 'zustand';

const TOAST_MS = 3000;

export const useToastStore = create(() => ({ toast: null }));

let timer;

export function hideToast() {
  clearTimeout(timer);
  useToastStore.setState({ toast: null });
}

/**
 * Shows one short message in place of the last. `message` and `action.label` are locale keys.
 * showToast('designer.deleted', { values, durationMs: 5000, action: { label, onPress } })
 */
export function showToast(message, { values, action, durationMs = TOAST_MS } = {}) {
  clearTimeout(timer);
  timer = setTimeout(hideToast, durationMs);
  useToastStore.setState({ toast: { message, values, action } });
}
