import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PIANO_COLORS, SPACE } from '../../constants/tokens';
import { isBlackKey, pitchName } from '../../engine';
import { KEYBOARD_NOTES } from '../../utils/keyLayout';
import AppText from '../AppText';

const NAMES = KEYBOARD_NOTES.filter((note) => !isBlackKey(note)).map((note) => pitchName(note));

/** The white keys' letters. They lie under the keys, so a lit key covers its own. */
function KeyNames() {
  return (
    <View aria-hidden testID="letters" style={styles.row}>
      {NAMES.map((name, index) => (
        <AppText key={index} size="caption" music allowFontScaling={false} style={styles.name}>
          {name}
        </AppText>
      ))}
    </View>
  );
}

export default memo(KeyNames);

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, bottom: SPACE.xs, flexDirection: 'row' },
  name: { flex: 1, lineHeight: 12, textAlign: 'center', color: PIANO_COLORS.label },
});
