import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { COLORS, SPACE } from '../../constants/tokens';
import AppText from '../AppText';
import Tappable from '../Tappable';

export default function LinkRow({ label, value, onPress }) {
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <AppText size="small" style={styles.label}>
        {label}
      </AppText>
      {value && (
        <AppText size="small" color="lilac" bold style={styles.value}>
          {value}
        </AppText>
      )}
      <ChevronRight size={20} color={COLORS.muted} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flexGrow: 1 },
  value: { flexShrink: 1, textAlign: 'right' },
});
