import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import Check from 'lucide-react-native/icons/check';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACE } from '../../constants/tokens';
import { useStep } from '../../stores/voicedSteps';
import AppText from '../AppText';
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
  const done = (
    <Button iconOnly kind="primary" icon={Check} label={t('common.done')} onPress={onClose} />
  );
  return (
    <View
      testID="step-sheet"
      role="dialog"
      aria-label={t(chord ? 'step.title' : 'step.rest')}
      style={styles.editor}
    >
      {chord ? (
        <>
          <ChordReadout chord={chord} voicing={voicing}>
            {done}
          </ChordReadout>
          <Keyboard61 chord={chord} voicing={voicing} compact />
        </>
      ) : (
        <View style={styles.rest}>
          <AppText size="heading" bold style={styles.fill}>
            {t('step.rest')}
          </AppText>
          {done}
        </View>
      )}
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

const styles = StyleSheet.create({
  editor: { flex: 1, backgroundColor: COLORS.page },
  rest: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    backgroundColor: COLORS.panel,
  },
  fill: { flex: 1 },
});
