import { create } from 'zustand';

import { UNDO_DEPTH } from '../constants/limits';

/**
 * For each progression's id, the records that `undo` and `redo` lead to, the nearest last. They
 * last until the app is closed.
 */
export const useUndoStore = create(() => ({}));

const { getState, setState } = useUndoStore;

const NO_HISTORY = { undo: [], redo: [], gesture: null };
const OPPOSITE = { undo: 'redo', redo: 'undo' };

const historyOf = (id) => getState()[id] ?? NO_HISTORY;

let gesture = null;

/** Runs an edit as part of a gesture, such as a drag. Edits in a row with one `token` undo as one. */
export function asPartOf(token, edit) {
  gesture = token;
  try {
    return edit();
  } finally {
    gesture = null;
  }
}

/** Notes a progression as it was before an edit. */
export function remember(before) {
  const { id } = before.progression;
  const history = historyOf(id);
  if (gesture && gesture === history.gesture) return;
  setState({ [id]: { undo: [...history.undo, before].slice(-UNDO_DEPTH), redo: [], gesture } });
}

/** Trades the `present` record for the nearest in one direction, 'undo' or 'redo', if there is one. */
export function travel(direction, present) {
  const { id } = present.progression;
  const { [direction]: ahead, [OPPOSITE[direction]]: behind } = historyOf(id);
  if (ahead.length === 0) return null;
  setState({
    [id]: { [direction]: ahead.slice(0, -1), [OPPOSITE[direction]]: [...behind, present] },
  });
  return ahead.at(-1);
}

export const forgetHistory = (id) => setState({ [id]: NO_HISTORY });

export const useCanTravel = (id, direction) =>
  useUndoStore((histories) => histories[id]?.[direction].length > 0);
