import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import Check from 'lucide-react-native/icons/check';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '../../constants/tokens';
import { useStep } from '../../stores/voicedSteps';
import Button from '../Button';
import ChordReadout from '../chord/ChordReadout';
import Keyboard61 from '../chord/Keyboard61';
import StepControls from './StepControls';

/** What the sheet holds: a step as it sounds, over the controls that change it. */
export default function StepEditor({ id, stepId, locked, onClose }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const place = useStep(id, stepId, (all) => all);
  // The card, symbol and keys answer an edit first; the many chips follow a frame later.
  const deferred = useDeferredValue(place);
  if (!place) return null;
  // They must never lag on another step, where a tap would edit the wrong card.
  const settled = deferred?.step.id === stepId ? deferred : place;
  const { chord, voicing } = place.voiced;
  return (
    <View testID="step-sheet" role="dialog" aria-label={t('step.title')} style={styles.editor}>
      <ChordReadout chord={chord} voicing={voicing}>
        <Button iconOnly kind="primary" icon={Check} label={t('common.done')} onPress={onClose} />
      </ChordReadout>
      <Keyboard61 chord={chord} voicing={voicing} compact />
      <BottomSheetScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom }}
      >
        <StepControls id={id} place={settled} locked={locked} />
      </BottomSheetScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ editor: { flex: 1, backgroundColor: COLORS.page } });
