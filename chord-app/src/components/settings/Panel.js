import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, SPACE } from '../../constants/tokens';
import AppText from '../AppText';

/** A titled group of settings, each child in a row of its own. */
export default function Panel({ title, children }) {
  return (
    <View style={styles.panel}>
      <AppText role="heading" aria-level={2} size="small" color="gold" bold style={styles.title}>
        {title}
      </AppText>
      {Children.map(children, (child) => child && <View style={styles.row}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: SPACE.sm,
    gap: SPACE.sm,
    borderRadius: RADIUS.panel,
    backgroundColor: COLORS.panel,
  },
  title: { paddingHorizontal: SPACE.sm, paddingTop: SPACE.xs },
  row: { padding: SPACE.sm, borderRadius: RADIUS.row, backgroundColor: COLORS.raised },
});
