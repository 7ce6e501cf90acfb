import { useEffect, useRef } from 'react';

import { useChosenStore } from '../../stores/chosenStep';
import { usePlaybackStore } from '../../stores/playbackStore';
import { recordOf, useProgressionsStore } from '../../stores/progressionsStore';
import { useStableCallback } from '../../utils/useStableCallback';

function useChanges(store, listener) {
  const stable = useStableCallback(listener);
  useEffect(() => store.subscribe(stable), [store, stable]);
}

/**
 * Scrolls the timeline's `list` to the chosen step, the playhead and added chords. Gives the props
 * of the view around the list, and `showAdded` for when the list has grown.
 */
export function useFollow({ id, list, cellWidth, viewWidth, scrollX, editing }) {
  /** Puts a step `lead` points from the left edge, unless it shows with both its neighbours. */
  function show(stepId, lead = (viewWidth - cellWidth) / 2) {
    const steps = recordOf(id)?.steps ?? [];
    const index = steps.findIndex((step) => step.id === stepId);
    const left = Math.max(0, index - 1) * cellWidth - scrollX.get();
    const right = Math.min(steps.length, index + 2) * cellWidth - scrollX.get();
    if (index < 0 || (left >= 0 && right <= viewWidth)) return;
    list.current.scrollToOffset({ offset: Math.max(0, index * cellWidth - lead), animated: false });
  }
  useChanges(useChosenStore, ({ stepId }) => show(stepId));

  // The playhead must not pull the timeline from under a finger or an open editor.
  const held = useRef(false);
  useChanges(usePlaybackStore, ({ stepId }, before) => {
    if (stepId !== before.stepId && !held.current && !editing) show(stepId, cellWidth / 2);
  });

  const added = useRef(null);
  useChanges(useProgressionsStore, (...states) => {
    const [steps, before] = states.map(({ records }) => records[id]?.steps ?? []);
    if (steps === before) return;
    added.current = steps[before.length - 1] === before.at(-1) ? steps[before.length]?.id : null;
    // The sheet can move its step.
    if (editing) show(useChosenStore.getState().stepId);
  });
  const showAdded = useStableCallback(() => {
    show(added.current);
    added.current = null;
  });

  const release = () => (held.current = false);
  const touches = {
    onTouchStart: () => (held.current = true),
    onTouchEnd: release,
    onTouchCancel: release,
  };
  return { touches, showAdded };
}
