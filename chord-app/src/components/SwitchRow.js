import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SPACE } from '../constants/tokens';
import AppText from './AppText';
import LockBadge from './LockBadge';
import Tappable from './Tappable';

/** A setting that is on or off. The whole row is the switch, which the platform's is too small for. */
export default function SwitchRow({ label, value, locked, onChange }) {
  const { t } = useTranslation();
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      aria-label={locked ? t('common.locked', { label }) : label}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <AppText size="small" style={styles.label}>
        {label}
      </AppText>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
      {locked && <LockBadge />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flex: 1 },
  track: {
    width: SPACE.xxl,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.control,
  },
  on: { alignItems: 'flex-end', backgroundColor: COLORS.purple },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: COLORS.text },
});
