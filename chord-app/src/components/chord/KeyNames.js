import { StyleSheet, View } from 'react-native';

import { PIANO_COLORS, SPACE } from '../../constants/tokens';
import { isBlackKey, keyName, pitchName } from '../../engine';
import { KEYBOARD_NOTES } from '../../utils/keyLayout';
import AppText from '../AppText';

const NAMES = KEYBOARD_NOTES.filter((note) => !isBlackKey(note)).map((note) =>
  note % 12 === 0 ? keyName(note) : pitchName(note)
);

/** The white keys' names. They lie under the keys, so a lit key covers its own. */
export default function KeyNames({ shown }) {
  return (
    <View aria-hidden style={[styles.row, !shown && styles.hidden]}>
      {NAMES.map((name, index) => (
        <AppText key={index} size="caption" allowFontScaling={false} style={styles.name}>
          {name}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, bottom: SPACE.xs, flexDirection: 'row' },
  hidden: { display: 'none' },
  name: { flex: 1, textAlign: 'center', color: PIANO_COLORS.label },
});
