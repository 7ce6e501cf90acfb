import { StyleSheet, Text } from 'react-native';

import { COLORS, FONTS, MAX_FONT_SCALE, TYPE } from '../constants/tokens';
import PlainText from './base/PlainText';

/** All text. `size` is a key of TYPE and `color` of COLORS; `music` is for symbols and notes. */
export default function AppText({ size = 'body', color = 'text', bold, music, style, ...props }) {
  const font = music ? (bold ? 'musicBold' : 'music') : bold ? 'bold' : 'regular';
  const Words = props.numberOfLines || props.onLayout || props.onPress ? Text : PlainText;
  return (
    <Words
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[sizes[size], colors[color], fonts[font], style]}
      {...props}
    />
  );
}

const stylesFrom = (tokens, toStyle) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, toStyle(value)]))
  );

const sizes = stylesFrom(TYPE, (fontSize) => ({
  fontSize,
  lineHeight: Math.round(fontSize * 1.3),
}));
const colors = stylesFrom(COLORS, (color) => ({ color }));
const fonts = stylesFrom(FONTS, (fontFamily) => ({ fontFamily }));
