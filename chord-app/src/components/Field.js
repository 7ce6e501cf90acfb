import { createContext, use } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import {
  COLORS,
  FONTS,
  MAX_FONT_SCALE,
  RADIUS,
  SPACE,
  TOUCH_TARGET,
  TYPE,
} from '../constants/tokens';

/** The text input of the fields inside it. A bottom sheet needs its own. */
export const InputContext = createContext({ Input: TextInput });

/** A text input that leaves chord symbols and codes as they are typed. */
export default function Field({ label, invalid, music, style, ...props }) {
  const { Input } = use(InputContext);
  return (
    <Input
      aria-label={label}
      aria-invalid={Boolean(invalid)}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={COLORS.muted}
      style={[styles.field, music && styles.music, invalid && styles.invalid, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.sm + SPACE.xs,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderColor: COLORS.control,
    borderRadius: RADIUS.sm,
    backgroundColor: COLORS.raised,
    color: COLORS.text,
    fontFamily: FONTS.regular,
    fontSize: TYPE.body,
  },
  music: { fontFamily: FONTS.music },
  invalid: { borderColor: COLORS.error },
});
