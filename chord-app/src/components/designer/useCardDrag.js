import { useCallback, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import FeedbackService from '../../services/FeedbackService';
import { moveStep } from '../../stores/stepEdits';

// The share of the view, at each side, in which a dragged card scrolls the list.
const EDGE = 0.15;

/**
 * The list scrolls only the way that it takes the finger to be moving, and it takes a slow or still
 * finger to be moving left. This pan tells it that the finger heads for the nearer edge.
 */
function panToNearerEdge(viewWidth) {
  const pan = Gesture.Pan();
  const listen = pan.onUpdate.bind(pan);
  pan.onUpdate = (handler) =>
    listen((event) => {
      'worklet';
      handler({ ...event, velocityX: event.x - viewWidth / 2 });
    });
  return pan;
}

/** The list's props for dragging a card, whether one is `lifted`, and how far: `viewsDragged`. */
export function useCardDrag(id, viewWidth, cellsInView) {
  const panGesture = useMemo(() => panToNearerEdge(viewWidth), [viewWidth]);
  const lifted = useSharedValue(false);
  const origin = useSharedValue(0);
  const [viewsDragged, setViewsDragged] = useState(0);

  const onDragStart = useCallback(
    ({ index }) => {
      'worklet';
      lifted.set(true);
      origin.set(index);
    },
    [lifted, origin]
  );
  const onIndexChange = useCallback(
    ({ index }) => {
      'worklet';
      scheduleOnRN(setViewsDragged, Math.ceil(Math.abs(index - origin.get()) / cellsInView));
    },
    [cellsInView, origin]
  );
  const onReorder = useCallback(
    ({ from, to }) => {
      setViewsDragged(0);
      if (moveStep(id, from, to)) FeedbackService.tap();
    },
    [id]
  );
  return {
    lifted,
    panGesture,
    viewsDragged,
    autoscrollThreshold: EDGE,
    onDragStart,
    onIndexChange,
    onReorder,
  };
}
