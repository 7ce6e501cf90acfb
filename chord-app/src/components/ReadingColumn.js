import { ScrollView, StyleSheet } from 'react-native';

import { READING_WIDTH, SPACE } from '../constants/tokens';

/** A scrolling column that stays narrow enough to read on a tablet. */
export default function ReadingColumn(props) {
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.column}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: READING_WIDTH,
    padding: SPACE.md,
    gap: SPACE.md,
  },
});
