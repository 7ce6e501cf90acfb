import { Pressable, StyleSheet } from 'react-native';

import { PRESSED_OPACITY } from '../../constants/tokens';

/** A Pressable that dims under the finger. */
export default function PressTarget({ style, ...props }) {
  return <Pressable {...props} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY } });
