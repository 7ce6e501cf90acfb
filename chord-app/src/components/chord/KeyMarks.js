import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SPACE } from '../../constants/tokens';
import { LOWEST_NOTE } from '../../engine';
import { fitLabel } from '../../utils/keyLabels';
import { BLACK_KEY_SCALE, keyBox } from '../../utils/keyLayout';
import AppText from '../AppText';

const DOT = 12;

/** What stands at the foot of a voicing's keys: their `labels`, if any, and the bass's dot. */
export default function KeyMarks({ voicing, labels, markedNote, size: { keyWidth, keyHeight } }) {
  const marks = (note, index) => {
    const { black, left, width } = keyBox(note, LOWEST_NOTE);
    const room = width * keyWidth;
    const dot = Math.min(DOT, room);
    const label = labels && fitLabel(labels[index], room);
    const height = keyHeight * (black ? BLACK_KEY_SCALE : 1);
    return (
      <View key={index} style={[styles.key, { left: left * keyWidth, width: room, height }]}>
        {note === voicing.bass && (
          <View testID="bass-mark" style={[styles.bass, { width: dot, height: dot }]} />
        )}
        {label && (
          <AppText
            testID={`label-${note}`}
            music
            allowFontScaling={false}
            color={black || note === markedNote ? 'onBright' : 'text'}
            style={[styles.label, { fontSize: label.fontSize, lineHeight: label.fontSize }]}
          >
            {label.lines.join('\n')}
          </AppText>
        )}
      </View>
    );
  };

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {voicing.notes.map(marks)}
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: SPACE.xs,
  },
  label: { textAlign: 'center' },
  bass: {
    borderRadius: RADIUS.sm,
    borderWidth: 2,
    borderColor: COLORS.onBright,
    backgroundColor: COLORS.amber,
  },
});
