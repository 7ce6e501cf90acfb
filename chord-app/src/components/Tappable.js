import { Pressable, StyleSheet } from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY, TOUCH_TARGET } from '../constants/tokens';
import { admitPress } from '../stores/tapShield';
import { pressOnRelease } from '../utils/pressOnRelease';

/** What every control is made of: large enough for a thumb, and dimmed when pressed or disabled. */
export default function Tappable({ style, disabled, onPress, ...props }) {
  const press = (event) => admitPress(event) && onPress?.();
  const isPlainTap = !disabled && !props.onLongPress && !props.onPressIn;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...(isPlainTap && pressOnRelease(press))}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
