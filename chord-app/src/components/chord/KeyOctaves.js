import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { keyName, LOWEST_NOTE } from '../../engine';
import { keyBox, KEYBOARD_NOTES, WHITE_KEY_COUNT } from '../../utils/keyLayout';
import AppText from '../AppText';

export const OCTAVES_HEIGHT = 14;

const LABEL_WIDTH = 18;
const C_KEYS = KEYBOARD_NOTES.filter((note) => note % 12 === 0);

/** Names each C on the case above it, where no chord can cover it. */
function KeyOctaves({ keyWidth }) {
  const leftOf = (note) => {
    const centred = keyBox(note, LOWEST_NOTE).centre * keyWidth - LABEL_WIDTH / 2;
    return Math.max(0, Math.min(centred, WHITE_KEY_COUNT * keyWidth - LABEL_WIDTH));
  };
  return (
    <View aria-hidden style={styles.row}>
      {C_KEYS.map((note) => (
        <AppText
          key={note}
          testID="octave-mark"
          size="caption"
          color="muted"
          allowFontScaling={false}
          style={[styles.name, { left: leftOf(note) }]}
        >
          {keyName(note)}
        </AppText>
      ))}
    </View>
  );
}

export default memo(KeyOctaves);

const styles = StyleSheet.create({
  row: { height: OCTAVES_HEIGHT },
  name: {
    position: 'absolute',
    width: LABEL_WIDTH,
    lineHeight: OCTAVES_HEIGHT,
    textAlign: 'center',
  },
});
