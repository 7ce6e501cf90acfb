import BottomSheet from '@gorhom/bottom-sheet';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, HEADER_HEIGHT, RADIUS } from '../../constants/tokens';
import { useScreenShape } from '../../utils/useScreenShape';
import { useOverlay } from '../useOverlay';
import { TIMELINE_HEIGHT } from './StepCard';
import StepEditor from './StepEditor';

/** The editor of one step. Where there is room it leaves the timeline in view, to move along it. */
export default function StepSheet({ id, stepId, locked, onClose }) {
  const { height, tall } = useScreenShape();
  const insets = useSafeAreaInsets();
  const sheetHeight = height - insets.top - HEADER_HEIGHT - (tall ? TIMELINE_HEIGHT : 0);
  const snapPoints = useMemo(() => [sheetHeight], [sheetHeight]);
  useOverlay(onClose);

  return (
    <BottomSheet
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enablePanDownToClose
      // The rows of chips and the keyboard scroll sideways, so only the handle drags the sheet.
      enableContentPanningGesture={false}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      handleComponent={Handle}
      backgroundComponent={Background}
      onClose={onClose}
    >
      <StepEditor id={id} stepId={stepId} locked={locked} onClose={onClose} />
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
  handle: { height: 20, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 36, height: 4, borderRadius: RADIUS.sm, backgroundColor: COLORS.muted },
});
