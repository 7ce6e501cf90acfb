import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';

import { READING_WIDTH, SPACE } from '../constants/tokens';

/** A scrolling column that stays narrow enough to read on a tablet. */
export default function ReadingColumn(props) {
  return (
    // iOS scrolls a field clear of the keyboard by itself; Android does once the view shrinks.
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.column}
        {...props}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: READING_WIDTH,
    padding: SPACE.md,
    gap: SPACE.md,
  },
});
