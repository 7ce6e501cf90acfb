import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, HAND_COLORS, RADIUS, SPACE } from '../../constants/tokens';
import { LOWEST_NOTE } from '../../engine';
import { BLACK_KEY_SCALE, keyBox } from '../../utils/keyLayout';
import AppText from '../AppText';

export const HANDS_HEIGHT = 18;

const LABEL_BOX = 44;
const LABEL_ROOM = 22;
const DOT = 12;

/** What is drawn over the keys: each tone's label, the bass's dot, and a bracket for each hand. */
export default function KeyMarks({ voicing, labels, showHands, keyWidth, keyHeight }) {
  const { t } = useTranslation();
  const box = (note) => keyBox(note, LOWEST_NOTE);
  const footOf = (note) => keyHeight * (box(note).black ? BLACK_KEY_SCALE : 1);
  const hands = Object.entries(voicing.hands).filter(([, notes]) => showHands && notes.length > 0);

  const toneLabel = (note, index) => {
    const { black, centre } = box(note);
    return (
      <View
        key={index}
        style={[
          styles.labelBox,
          { left: centre * keyWidth - LABEL_BOX / 2, top: footOf(note) - LABEL_ROOM },
        ]}
      >
        <AppText
          size="caption"
          music
          allowFontScaling={false}
          color={black ? 'onBright' : 'text'}
          style={[styles.label, black ? styles.onBlack : styles.onWhite]}
        >
          {labels[index]}
        </AppText>
      </View>
    );
  };

  const bracket = ([hand, notes]) => {
    const first = box(notes[0]);
    const last = box(notes[notes.length - 1]);
    const width = Math.max(1, last.left + last.width - first.left) * keyWidth;
    const color = HAND_COLORS[hand];
    return (
      <View
        key={hand}
        testID={`${hand}-hand`}
        style={[
          styles.bracket,
          { left: first.left * keyWidth, width, top: keyHeight + 2, borderColor: COLORS[color] },
        ]}
      >
        <AppText size="caption" color={color} allowFontScaling={false} style={styles.hand}>
          {t(`keyboard.${hand}Short`)}
        </AppText>
      </View>
    );
  };

  return (
    <View aria-hidden style={styles.marks}>
      {labels && voicing.notes.map(toneLabel)}
      <View
        testID="bass-mark"
        style={[
          styles.bass,
          {
            left: box(voicing.bass).centre * keyWidth - DOT / 2,
            top: footOf(voicing.bass) - LABEL_ROOM - DOT - 1,
          },
        ]}
      />
      {hands.map(bracket)}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  labelBox: { position: 'absolute', width: LABEL_BOX, alignItems: 'center' },
  label: { paddingHorizontal: 1, borderRadius: SPACE.xs, overflow: 'hidden' },
  onWhite: { backgroundColor: COLORS.purple },
  onBlack: { backgroundColor: COLORS.lilac },
  bass: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    borderRadius: RADIUS.sm,
    borderWidth: 2,
    borderColor: COLORS.onBright,
    backgroundColor: COLORS.amber,
  },
  bracket: { position: 'absolute', alignItems: 'center', borderTopWidth: 2 },
  hand: { width: LABEL_BOX, lineHeight: HANDS_HEIGHT - 4, textAlign: 'center' },
});
