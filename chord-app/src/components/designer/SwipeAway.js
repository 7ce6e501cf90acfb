import { useMemo } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SLOP = 12;
const DELETE_DISTANCE = 48;

/** Calls `onSwipe` when its card is swiped up. `lifted` is true while a card is dragged. */
export default function SwipeAway({ id, listPan, lifted, onSwipe, children }) {
  const y = useSharedValue(0);
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`swipe-${id}`)
        .activeOffsetY(-SLOP)
        .failOffsetX([-SLOP, SLOP])
        .simultaneousWithExternalGesture(listPan)
        .onBegin(() => lifted.set(false))
        .onUpdate(({ translationY }) => {
          if (!lifted.get()) y.set(Math.min(0, translationY));
        })
        .onEnd(({ translationY }, success) => {
          // A card lifted for reordering must not be deleted by drifting upwards.
          const isGone = success && !lifted.get() && translationY < -DELETE_DISTANCE;
          if (isGone) scheduleOnRN(onSwipe);
          // The next step's card takes this place at once.
          y.set(isGone ? 0 : withTiming(0));
        }),
    [id, lifted, listPan, onSwipe, y]
  );
  const style = useAnimatedStyle(() => ({
    opacity: 1 + y.get() / (3 * DELETE_DISTANCE),
    transform: [{ translateY: y.get() }],
  }));
  return (
    // On the web, the default touch action would stop the timeline from scrolling.
    <GestureDetector gesture={swipe} touchAction="pan-x">
      <Animated.View style={style}>{children}</Animated.View>
    </GestureDetector>
  );
}
