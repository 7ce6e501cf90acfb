import { useRef } from 'react';

/** Props for a control that sounds as the finger lands, and also for a screen reader's plain click. */
export function useStrike(action) {
  const struck = useRef(false);
  return {
    // react-native-web otherwise waits 50 ms, to see whether the touch becomes a scroll.
    delayPressIn: 0,
    onPressIn() {
      struck.current = true;
      action();
    },
    onPress() {
      if (!struck.current) action();
      struck.current = false;
    },
  };
}
