import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { COLORS, PIANO_COLORS, RADIUS, SPACE } from '../../constants/tokens';
import { LOWEST_NOTE } from '../../engine';
import FeedbackService from '../../services/FeedbackService';
import { playKey } from '../../stores/playbackStore';
import { BLACK_KEY_SCALE, keyBox, WHITE_KEY_COUNT } from '../../utils/keyLayout';
import AppText from '../AppText';

const percent = (keys) => `${(100 * keys) / WHITE_KEY_COUNT}%`;

function PianoKey({ note, spoken, label, lit }) {
  const { black, left, width } = keyBox(note, LOWEST_NOTE);
  const strike = () => {
    playKey(note);
    FeedbackService.tap();
  };
  return (
    <Pressable
      role="button"
      aria-label={spoken}
      testID={lit ? `key-${note}-lit` : `key-${note}`}
      // react-native-web otherwise waits 50 ms, to see whether the touch becomes a scroll.
      delayPressIn={0}
      onPressIn={strike}
      onAccessibilityTap={strike}
      style={({ pressed }) => [
        styles.key,
        black ? styles.black : styles.white,
        { left: percent(left), width: percent(width) },
        lit && (black ? styles.litBlack : styles.litWhite),
        pressed && styles.pressed,
      ]}
    >
      {!lit && (
        <LinearGradient
          colors={PIANO_COLORS[black ? 'black' : 'white']}
          style={StyleSheet.absoluteFill}
        />
      )}
      {label && (
        <AppText size="caption" allowFontScaling={false} style={styles.label}>
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

export default memo(PianoKey);

const styles = StyleSheet.create({
  key: {
    position: 'absolute',
    top: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderColor: PIANO_COLORS.case,
    borderBottomLeftRadius: RADIUS.key,
    borderBottomRightRadius: RADIUS.key,
  },
  white: { height: '100%', borderRightWidth: 1, backgroundColor: PIANO_COLORS.white[1] },
  black: {
    height: `${100 * BLACK_KEY_SCALE}%`,
    zIndex: 1,
    borderWidth: 1,
    borderTopWidth: 0,
    backgroundColor: PIANO_COLORS.black[1],
  },
  litWhite: { backgroundColor: COLORS.purple },
  litBlack: { backgroundColor: COLORS.lilac },
  pressed: { opacity: 0.75, transform: [{ translateY: 2 }] },
  label: { marginBottom: SPACE.xs, color: PIANO_COLORS.label },
});
