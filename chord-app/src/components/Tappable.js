import { Pressable, StyleSheet } from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY, TOUCH_TARGET } from '../constants/tokens';
import { pressOnRelease } from '../utils/pressOnRelease';

/** What every control is made of: large enough for a thumb, and dimmed when pressed or disabled. */
export default function Tappable({ style, disabled, ...props }) {
  const isPlainTap = !disabled && !props.onLongPress && !props.onPressIn;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...(isPlainTap && pressOnRelease(props.onPress))}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
