import { StyleSheet } from 'react-native';

import { DISABLED_OPACITY, TOUCH_TARGET } from '../constants/tokens';
import { admitPress } from '../stores/tapShield';
import PressTarget from './base/PressTarget';
import TapTarget from './base/TapTarget';

const isHandler = (name) => name.startsWith('on');

/** What every control is made of: large enough for a thumb, and dimmed when pressed or disabled. */
export default function Tappable({ style, disabled, onPress, ...props }) {
  const Target = Object.keys(props).some(isHandler) ? PressTarget : TapTarget;
  return (
    <Target
      role="button"
      disabled={disabled}
      onPress={(event) => admitPress(event) && onPress?.()}
      style={[styles.target, style, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
});
