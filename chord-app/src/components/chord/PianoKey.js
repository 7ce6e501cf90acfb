import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { COLORS, PIANO_COLORS, RADIUS } from '../../constants/tokens';
import { LOWEST_NOTE } from '../../engine';
import FeedbackService from '../../services/FeedbackService';
import { playKey } from '../../stores/playbackStore';
import { BLACK_KEY_SCALE, keyBox, WHITE_KEY_COUNT } from '../../utils/keyLayout';
import { useStrike } from '../../utils/useStrike';

const percent = (keys) => `${(100 * keys) / WHITE_KEY_COUNT}%`;

/** One key. A white key at rest is clear, over the ivory of the keyboard's bed. */
function PianoKey({ note, spoken, lit }) {
  const { black, left, width } = keyBox(note, LOWEST_NOTE);
  const strike = useStrike(() => {
    playKey(note);
    FeedbackService.tap();
  });
  return (
    <Pressable
      role="button"
      aria-label={spoken}
      testID={lit ? `key-${note}-lit` : `key-${note}`}
      {...strike}
      style={({ pressed }) => [
        styles.key,
        black ? styles.black : styles.white,
        { left: percent(left), width: percent(width) },
        lit && (black ? styles.litBlack : styles.litWhite),
        pressed && styles.pressed,
      ]}
    />
  );
}

export default memo(PianoKey);

const styles = StyleSheet.create({
  key: {
    position: 'absolute',
    top: 0,
    borderColor: PIANO_COLORS.case,
    borderBottomLeftRadius: RADIUS.key,
    borderBottomRightRadius: RADIUS.key,
  },
  white: { height: '100%', borderRightWidth: 1, borderBottomWidth: 1 },
  black: {
    height: `${100 * BLACK_KEY_SCALE}%`,
    zIndex: 1,
    borderWidth: 1.5,
    borderTopWidth: 0,
    backgroundColor: PIANO_COLORS.black,
  },
  litWhite: { backgroundColor: COLORS.purple },
  litBlack: { backgroundColor: COLORS.lilac },
  pressed: { backgroundColor: COLORS.teal, transform: [{ translateY: 2 }] },
});
