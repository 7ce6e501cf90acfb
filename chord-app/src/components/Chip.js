import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, RADIUS, SPACE } from '../constants/tokens';
import AppText from './AppText';
import LockBadge from './LockBadge';
import Tappable from './Tappable';

function Chip({ value, label, spoken, role, selected, locked, disabled, music, basis, onSelect }) {
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      aria-label={spoken}
      disabled={disabled}
      onPress={() => onSelect(value)}
      style={[
        styles.chip,
        basis ? { flexBasis: basis, flexGrow: 1 } : styles.padded,
        selected && styles.selected,
      ]}
    >
      <AppText size="small" music={music} bold={selected} style={styles.label}>
        {label}
      </AppText>
      {locked && <LockBadge />}
    </Tappable>
  );
}

export default memo(Chip);

const styles = StyleSheet.create({
  chip: {
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.panel,
  },
  padded: { paddingHorizontal: SPACE.md },
  selected: { backgroundColor: COLORS.purple, borderColor: COLORS.lilac },
  label: { textAlign: 'center' },
});
