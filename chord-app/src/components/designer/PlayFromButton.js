import StepForward from 'lucide-react-native/icons/step-forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { useChosenStep } from '../../stores/chosenStep';
import { playProgression } from '../../stores/playbackStore';
import { useStep } from '../../stores/voicedSteps';
import Button from '../Button';

/** Plays from the chosen step, once that is not the first. */
export default function PlayFromButton({ id }) {
  const { t } = useTranslation();
  const fromStepId = useChosenStep();
  const bar = useStep(id, fromStepId, (place) => place.index > 0 && place.bar);
  if (!bar) return null;
  return (
    <Button
      kind="transport"
      icon={StepForward}
      label={String(bar)}
      aria-label={t('designer.playFrom', { bar })}
      onPress={() => playProgression(id, { fromStepId })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { gap: 0, paddingHorizontal: SPACE.sm } });
