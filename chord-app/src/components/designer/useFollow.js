import { useEffect, useRef } from 'react';

import { useChosenStore } from '../../stores/chosenStep';
import { usePlaybackStore } from '../../stores/playbackStore';
import { useStableCallback } from '../../utils/useStableCallback';

/**
 * Scrolls the timeline's `list` to the chosen step, the playhead and added chords. Gives the props
 * of the view around the list, and `showAdded` for when the list has grown.
 */
export function useFollow({ list, stepIds, cellWidth, viewWidth, scrollX, editing }) {
  /** Puts a step `lead` points from the left edge, unless it shows with both its neighbours. */
  const show = useStableCallback((stepId, lead = (viewWidth - cellWidth) / 2) => {
    const index = stepIds.indexOf(stepId);
    const left = Math.max(0, index - 1) * cellWidth - scrollX.get();
    const right = Math.min(stepIds.length, index + 2) * cellWidth - scrollX.get();
    if (index < 0 || (left >= 0 && right <= viewWidth)) return;
    list.current.scrollToOffset({ offset: Math.max(0, index * cellWidth - lead), animated: false });
  });
  useEffect(() => useChosenStore.subscribe(({ stepId }) => show(stepId)), [show]);
  // The sheet can move its step.
  useEffect(() => {
    if (editing) show(useChosenStore.getState().stepId);
  }, [editing, show, stepIds]);

  // The playhead must not pull the timeline from under a finger or an open editor.
  const held = useRef(false);
  useEffect(
    () =>
      usePlaybackStore.subscribe(({ stepId }, before) => {
        if (stepId !== before.stepId && !held.current && !editing) show(stepId, cellWidth / 2);
      }),
    [cellWidth, editing, show]
  );

  const known = useRef(stepIds);
  const showAdded = useStableCallback(() => {
    const before = known.current;
    known.current = stepIds;
    if (stepIds[before.length - 1] === before.at(-1)) show(stepIds[before.length]);
  });
  const release = () => (held.current = false);
  const touches = {
    onTouchStart: () => (held.current = true),
    onTouchEnd: release,
    onTouchCancel: release,
  };
  return { touches, showAdded };
}
