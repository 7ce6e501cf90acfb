import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS } from '../constants/tokens';

/** Marks a Pro control, in its top corner. The control's own label says so to screen readers. */
export default function LockBadge() {
  return (
    <View testID="lock" aria-hidden style={styles.badge}>
      <Lock size={10} strokeWidth={3} color={COLORS.amber} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: 3,
    borderRadius: RADIUS.sm,
    backgroundColor: COLORS.page,
  },
});
