import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

/** Props for the keyboard's case: a piano's bass is on the left in every language. */
export const LEFT_TO_RIGHT = { style: { direction: 'ltr' } };

/**
 * Props that report each finger on a view to `{ land(id, point), lift(id, point), cancel(id) }`.
 * Raw touches reach a view whoever holds the responder, which has room for one finger only.
 */
export function useSurface(fingers, scrolledBy) {
  const origin = useRef(null);
  const pointOf = ({ pageX, pageY }) => ({
    x: pageX + scrolledBy() - origin.current.x,
    y: pageY - origin.current.y,
  });

  function land(touch) {
    // Android works out a later finger's location from the first's, which may since have lifted.
    if (fingers.areAllUp()) {
      const { pageX, pageY, locationX, locationY } = touch;
      origin.current = { x: pageX + scrolledBy() - locationX, y: pageY - locationY };
    }
    fingers.land(touch.identifier, pointOf(touch));
  }
  const lift = (touch) => fingers.lift(touch.identifier, origin.current && pointOf(touch));
  const cancel = (touch) => fingers.cancel(touch.identifier);

  return {
    onTouchStart: ({ nativeEvent }) => nativeEvent.changedTouches.forEach(land),
    onTouchEnd: ({ nativeEvent }) => nativeEvent.changedTouches.forEach(lift),
    onTouchCancel: ({ nativeEvent }) => nativeEvent.changedTouches.forEach(cancel),
    // Keeps the view in the native tree, and all touches' locations relative to it.
    collapsable: false,
  };
}

const ACTIONS = [{ name: 'activate' }];

/** One key as a screen reader meets it. VoiceOver sends the tap, and TalkBack the action. */
export function KeyTarget({ note, spoken, testID, place, onActivate }) {
  const activate = () => onActivate(note);
  return (
    <View
      accessible
      role="button"
      aria-label={spoken}
      testID={testID}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={activate}
      onAccessibilityTap={activate}
      style={[place, styles.target]}
    />
  );
}

// Unlike 'none', this lets touches through without hiding the key from TalkBack's exploring finger.
const styles = StyleSheet.create({ target: { pointerEvents: 'box-none' } });
