import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, RADIUS } from '../../constants/tokens';
import { onBackButton } from '../../services/backButton';
import { useScreenShape } from '../../utils/useScreenShape';
import Button from '../Button';
import ChordReadout from '../chord/ChordReadout';
import Keyboard61 from '../chord/Keyboard61';
import StepEditor from './StepEditor';

const HEADER_HEIGHT = 56;
const TIMELINE_HEIGHT = 108;

/** The editor of one step. Where there is room it leaves the timeline in view, to move along it. */
export default function StepSheet({ piece, index, locked, onClose }) {
  const { t } = useTranslation();
  const { height, tall } = useScreenShape();
  const insets = useSafeAreaInsets();
  const sheetHeight = height - insets.top - HEADER_HEIGHT - (tall ? TIMELINE_HEIGHT : 0);
  const snapPoints = useMemo(() => [sheetHeight], [sheetHeight]);
  const { chord, voicing } = piece.voiced[index];
  useFocusEffect(useCallback(() => onBackButton(onClose), [onClose]));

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
      <View testID="step-sheet" role="dialog" aria-label={t('step.title')} style={styles.sheet}>
        <ChordReadout chord={chord} voicing={voicing}>
          <Button iconOnly kind="primary" icon={Check} label={t('common.done')} onPress={onClose} />
        </ChordReadout>
        <Keyboard61 chord={chord} voicing={voicing} compact />
        <BottomSheetScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        >
          <StepEditor key={piece.steps[index].id} piece={piece} index={index} locked={locked} />
        </BottomSheetScrollView>
      </View>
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
  sheet: { flex: 1, backgroundColor: COLORS.page },
  background: {
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: COLORS.panel,
  },
  handle: { height: 20, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 36, height: 4, borderRadius: RADIUS.sm, backgroundColor: COLORS.muted },
});
