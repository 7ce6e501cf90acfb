import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, HAND_COLORS } from '../../constants/tokens';
import { useHandsAndDegrees } from '../../stores/handsAndDegrees';
import { KEYBOARD_NOTES } from '../../utils/keyLayout';
import { heightOf } from '../../utils/voiceLines';
import AppText from '../AppText';
import { CARD_HEIGHT, GUTTER } from './timelineLayout';

const LABEL_HEIGHT = 16;
const C_NOTES = KEYBOARD_NOTES.filter((note) => note % 12 === 0);

/** What stands still behind the voice lines: a rule at each C, and the colours of the hands. */
function PitchGrid({ scale }) {
  const { t } = useTranslation();
  const showHands = useHandsAndDegrees() !== null;
  const label = (text, color, top) => (
    <AppText
      key={text}
      size="caption"
      color={color}
      allowFontScaling={false}
      style={[styles.label, { top }]}
    >
      {text}
    </AppText>
  );
  const hand = (side, top) =>
    showHands && label(t(`keyboard.${side}Short`), HAND_COLORS[side], top);
  const rule = (note) => {
    const top = heightOf(note, scale);
    const clearance = Math.min(top, scale.height - top);
    return [
      clearance > 0 && <View key={note} style={[styles.rule, { top }]} />,
      clearance > 1.3 * LABEL_HEIGHT && label(`C${note / 12 - 1}`, 'muted', top - LABEL_HEIGHT / 2),
    ];
  };
  return (
    <View aria-hidden style={styles.grid}>
      {C_NOTES.map(rule)}
      {hand('right', 0)}
      {hand('left', scale.height - LABEL_HEIGHT)}
    </View>
  );
}

export default memo(PitchGrid);

const styles = StyleSheet.create({
  grid: { position: 'absolute', top: CARD_HEIGHT, left: 0, right: 0, bottom: 0 },
  rule: { position: 'absolute', left: GUTTER, right: 0, height: 1, backgroundColor: COLORS.border },
  label: { position: 'absolute', width: GUTTER, textAlign: 'center' },
});
