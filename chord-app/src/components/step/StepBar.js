import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Square from 'lucide-react-native/icons/square';
import StepForward from 'lucide-react-native/icons/step-forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACE } from '../../constants/tokens';
import {
  auditionStep,
  playProgression,
  stopSound,
  usePlaybackStore,
} from '../../stores/playbackStore';
import { recordOf } from '../../stores/progressionsStore';
import { useStep } from '../../stores/voicedSteps';
import AppText from '../AppText';
import Button from '../Button';
import UndoButtons from '../designer/UndoButtons';

/** The sheet's foot: Play or Stop, Undo and Redo, and the step's bar between its neighbours. */
export default function StepBar({ id, stepId, locked, onSelect }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const playing = usePlaybackStore((state) => state.playingId === id);
  const place = useStep(id, stepId, ({ index, isLast, bar }) => ({ index, isLast, bar }));
  if (!place) return null;
  const go = (direction) => {
    const neighbour = recordOf(id).steps[place.index + direction];
    onSelect(neighbour.id);
    auditionStep(id, neighbour.id);
  };
  return (
    <View style={[styles.bar, { paddingBottom: SPACE.xs + bottom }]}>
      <Button
        iconOnly
        kind="play"
        icon={playing ? Square : StepForward}
        label={t(playing ? 'designer.stop' : 'step.playFrom')}
        onPress={() => (playing ? stopSound() : playProgression(id, { fromStepId: stepId }))}
      />
      <UndoButtons id={id} locked={locked} />
      <View style={styles.place}>
        <Button
          iconOnly
          kind="transport"
          icon={ChevronLeft}
          label={t('step.previous')}
          disabled={place.index === 0}
          onPress={() => go(-1)}
        />
        <AppText testID="step-bar" size="small" aria-live="polite" style={styles.number}>
          {t('designer.barTitle', { bar: place.bar })}
        </AppText>
        <Button
          iconOnly
          kind="transport"
          icon={ChevronRight}
          label={t('step.next')}
          disabled={place.isLast}
          onPress={() => go(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    paddingTop: SPACE.xs,
    backgroundColor: COLORS.strip,
  },
  place: { flex: 1, flexDirection: 'row', alignItems: 'center', maxWidth: 200, marginLeft: 'auto' },
  number: { flex: 1, textAlign: 'center' },
});
