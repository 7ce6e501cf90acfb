import { StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/tokens';
import AppText from './AppText';

export default function EmptyState({ message, hint, children }) {
  return (
    <View style={styles.empty}>
      <AppText style={styles.centred}>{message}</AppText>
      <AppText size="small" color="muted" style={styles.centred}>
        {hint}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.md,
    gap: SPACE.sm,
  },
  centred: { textAlign: 'center' },
});
