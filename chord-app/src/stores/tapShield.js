// A double tap is one action. When a tap changes what lies under the finger, that spot is shielded
// for a moment. Taps anywhere else, and taps that leave their control in place, are never held up.
import { create } from 'zustand';

export const SHIELD_RADIUS = 32;
const SHIELD_MS = 400;
// A change that comes later than this was not the tap's doing.
const CAUSE_MS = 1500;

/** `spot` is the shielded `{ x, y }` in the window, or null. */
export const useShieldStore = create(() => ({ spot: null }));

let lastTap = null;
let timer;

/** Keeps the shield up for another moment. */
export function holdShield() {
  clearTimeout(timer);
  timer = setTimeout(() => useShieldStore.setState({ spot: null }), SHIELD_MS);
}

/**
 * Shields the spot of the tap that is being answered. Screens, sheets and dialogs do it themselves.
 * Call it from a handler that moves things under the finger in some other way.
 */
export function shieldTap() {
  if (!lastTap || Date.now() - lastTap.atMs > CAUSE_MS) return;
  useShieldStore.setState({ spot: lastTap.spot });
  holdShield();
}

/** Notes a press. False for a second tap that a busy phone delivered before the shield was drawn. */
export function admitPress(event) {
  const { pageX: x, pageY: y } =
    event?.nativeEvent?.changedTouches?.[0] ?? event?.nativeEvent ?? {};
  const { spot } = useShieldStore.getState();
  // A press by keyboard or screen reader has no place.
  lastTap = x || y ? { spot: { x, y }, atMs: Date.now() } : null;
  if (!lastTap || !spot) return true;
  return Math.max(Math.abs(x - spot.x), Math.abs(y - spot.y)) > SHIELD_RADIUS;
}
