import { StyleSheet, unstable_createElement as createElement } from 'react-native';

import { COLORS, PRESSED_OPACITY } from '../../constants/tokens';
import { webProps } from './webProps';

// public/index.html dims whatever has this mark while it is pressed.
const MARK = { tap: '' };

/**
 * For a control that is only ever tapped: the browser's own button. A Pressable would run some forty
 * hooks for each control, and redraw it for hover, focus and press.
 */
export default function TapTarget({ style, disabled, onPress, ...props }) {
  // After the finger lifts, a browser plays out a mouse's hover and focus before it clicks.
  const onTouchEnd = (event) => {
    const { clientX, clientY } = event.nativeEvent.changedTouches[0];
    const isOver = event.currentTarget.contains(document.elementFromPoint(clientX, clientY));
    // A touch that has become a scroll can no longer be cancelled.
    if (disabled || !event.cancelable || !isOver) return;
    event.preventDefault();
    onPress(event);
  };
  return createElement('button', {
    ...webProps(props),
    'aria-disabled': disabled,
    dataSet: MARK,
    onClick: onPress,
    onTouchEnd,
    style: [styles.button, !disabled && styles.enabled, style],
  });
}

const styles = StyleSheet.create({
  // A button that lays out as a View does.
  button: {
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignItems: 'stretch',
    position: 'relative',
    zIndex: 0,
    padding: 0,
    borderWidth: 0,
    borderStyle: 'solid',
    backgroundColor: COLORS.clear,
  },
  enabled: { cursor: 'pointer', touchAction: 'manipulation', '--pressed': `${PRESSED_OPACITY}` },
});
