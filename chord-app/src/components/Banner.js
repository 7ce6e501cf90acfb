import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACE } from '../constants/tokens';
import AppText from './AppText';
import Button from './Button';

/** A lasting notice across the screen, with at most one thing to do about it. */
export default function Banner({ message, icon: Icon = TriangleAlert, actionLabel, onAction }) {
  return (
    <View role="alert" style={styles.banner}>
      <Icon size={16} color={COLORS.amber} />
      <AppText size="caption" color="amber" style={styles.message}>
        {message}
      </AppText>
      {onAction && (
        <Button kind="quiet" label={actionLabel} onPress={onAction} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    backgroundColor: COLORS.panel,
  },
  message: { flex: 1, paddingVertical: SPACE.sm },
  action: { maxWidth: '45%', paddingHorizontal: 0 },
});
