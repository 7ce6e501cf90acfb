import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { FeGaussianBlur, Filter, Path } from 'react-native-svg';

import { COLORS, RADIUS, SPACE } from '../../constants/tokens';
import { passGate } from '../../stores/gate';
import AppText from '../AppText';
import Tappable from '../Tappable';

// Two lines of text and a row of keys. It is the same for every row, and holds no real notes.
const PLACEHOLDER =
  'M16 12h70v12H16zM16 30h44v6H16zM16 44h30v18H16zM52 44h30v18H52zM88 44h30v18H88z';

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
        <Filter id={`blur${rank}`} x="-20%" y="-30%" width="140%" height="160%">
          <FeGaussianBlur stdDeviation={4} />
        </Filter>
        <Path d={PLACEHOLDER} fill={COLORS.muted} opacity={0.6} filter={`url(#blur${rank})`} />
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
