import BottomSheet from '@gorhom/bottom-sheet';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, HEADER_HEIGHT, RADIUS } from '../../constants/tokens';
import { useScreenShape } from '../../utils/useScreenShape';
import { InputContext } from '../Field';
import { SHEET_INPUT } from '../step/sheetInput';
import StepEditor from '../step/StepEditor';
import { useOverlay } from '../useOverlay';
import { roomAboveSheet } from './sheetRoom';

/**
 * The editor of one step. It leaves up to `above` points under the header in view, and calls
 * `onSelect(stepId)` to go to another step.
 */
export default function StepSheet({ above = Infinity, onClose, ...editor }) {
  const { height } = useScreenShape();
  const insets = useSafeAreaInsets();
  const inView = HEADER_HEIGHT + Math.min(above, roomAboveSheet(height, insets));
  const sheetHeight = height - insets.top - inView;
  const snapPoints = useMemo(() => [sheetHeight], [sheetHeight]);
  useOverlay(onClose);

  return (
    <BottomSheet
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enablePanDownToClose
      // The rows of chips and the keyboard scroll sideways, so only the handle drags the sheet.
      enableContentPanningGesture={false}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      handleComponent={Handle}
      backgroundComponent={Background}
      onClose={onClose}
    >
      <InputContext value={SHEET_INPUT}>
        <StepEditor {...editor} onClose={onClose} />
      </InputContext>
    </BottomSheet>
  );
}

// The library's own handle and background call themselves sliders, in English.
const Handle = () => (
  <View style={styles.handle}>
    <View style={styles.grip} />
  </View>
);
const Background = ({ style }) => <View style={[style, styles.background]} />;

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: COLORS.panel,
  },
  handle: { height: 16, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 36, height: 4, borderRadius: RADIUS.sm, backgroundColor: COLORS.muted },
});
