import { StyleSheet, View } from 'react-native';

import { holdShield, SHIELD_RADIUS, useShieldStore } from '../stores/tapShield';

// It stays up under a finger, or a browser would click on what lies beneath as the finger lifts.
function takeTouch() {
  holdShield();
  return true;
}

// A browser would take the focus from a field that the first tap opened.
const keepFocus = (event) => event.preventDefault();

/** An unseen patch that takes the second half of a double tap. Each window needs one, on top. */
export default function TapShield() {
  const spot = useShieldStore((state) => state.spot);
  if (!spot) return null;
  return (
    <View
      aria-hidden
      testID="tap-shield"
      collapsable={false}
      onStartShouldSetResponder={takeTouch}
      onMouseDown={keepFocus}
      style={[styles.shield, { left: spot.x - SHIELD_RADIUS, top: spot.y - SHIELD_RADIUS }]}
    />
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', zIndex: 1, width: 2 * SHIELD_RADIUS, height: 2 * SHIELD_RADIUS },
});
