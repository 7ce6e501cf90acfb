import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { COLORS, RADIUS, SPACE } from '../../constants/tokens';
import { passGate } from '../../stores/gate';
import AppText from '../AppText';
import Tappable from '../Tappable';

// Two lines of text and a row of keys. It is the same for every row, and holds no real notes.
const PLACEHOLDER = 'M22 17h58M22 34h32M24 54h16M60 54h16M96 54h16';
// Faint strokes of growing width blur it. An SVG filter would make Android build a RenderScript
// context each time that a row is drawn.
const BLUR_WIDTHS = [4, 6, 8, 10, 12, 14, 16, 18];

function LockedRow({ rank }) {
  const { t } = useTranslation();
  return (
    <Tappable
      testID="locked-voicing"
      aria-label={t('explorer.lockedRow', { rank })}
      onPress={() => passGate('voicingRank', rank)}
      style={styles.card}
    >
      <Svg width={132} height={74}>
        <G testID="blur" stroke={COLORS.muted} strokeOpacity={0.06} strokeLinecap="round">
          {BLUR_WIDTHS.map((width) => (
            <Path key={width} d={PLACEHOLDER} fill="none" strokeWidth={width} />
          ))}
        </G>
      </Svg>
      <View style={styles.prompt}>
        <Lock size={16} color={COLORS.amber} />
        <AppText size="small" color="amber" style={styles.text}>
          {t('explorer.unlock')}
        </AppText>
      </View>
    </Tappable>
  );
}

export default memo(LockedRow);

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.sm,
    backgroundColor: COLORS.panel,
  },
  prompt: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    paddingRight: SPACE.md,
  },
  text: { flexShrink: 1 },
});
