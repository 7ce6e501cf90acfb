import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { COLORS, PIANO_COLORS } from '../../constants/tokens';
import { isBlackKey } from '../../engine';
import { KEYBOARD_NOTES, WHITE_KEY_COUNT } from '../../utils/keyLayout';
import { keysPath } from '../../utils/keyPaths';

const isWhiteKey = (note) => !isBlackKey(note);
const WHITE_KEYS = KEYBOARD_NOTES.filter(isWhiteKey);
const BLACK_KEYS = KEYBOARD_NOTES.filter(isBlackKey);

/** All the keys, as five paths. White keys at rest are clear, over the ivory and their names. */
export default function KeyShapes({ lit, markedNote, size }) {
  const marked = KEYBOARD_NOTES.filter((note) => note === markedNote);
  return (
    <Svg
      aria-hidden
      width={size.keyWidth * WHITE_KEY_COUNT}
      height={size.keyHeight}
      style={styles.shapes}
    >
      <Keys notes={WHITE_KEYS} fill="none" size={size} />
      <Keys notes={lit.filter(isWhiteKey)} fill={COLORS.purple} size={size} />
      <Keys notes={BLACK_KEYS} fill={PIANO_COLORS.black} size={size} />
      <Keys notes={lit.filter(isBlackKey)} fill={COLORS.lilac} size={size} />
      <Keys notes={marked} fill={COLORS.gold} size={size} />
    </Svg>
  );
}

const Keys = memo(function Keys({ notes, fill, size }) {
  return <Path d={keysPath(notes, size)} fill={fill} stroke={PIANO_COLORS.case} />;
});

const styles = StyleSheet.create({ shapes: { position: 'absolute' } });
