import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { auditionStep } from '../../stores/playbackStore';
import {
  changeStep,
  changeStepChord,
  deleteStep,
  nudgeStep,
  pinStep,
  setTopNote,
  shiftStep,
  unpinStep,
} from '../../stores/stepEdits';
import Button from '../Button';
import ChordControls from '../chord/ChordControls';
import DurationField from './DurationField';
import VoicingChooser from './VoicingChooser';

/** The controls of a step, whose `place` is what useStep gives. Every change applies at once. */
export default function StepControls({ id, place, locked }) {
  const { t } = useTranslation();
  const { step, voiced, index, isLast } = place;
  const stepId = step.id;
  const heard = (edit) => (choice) => edit(id, stepId, choice) && auditionStep(id, stepId);
  return (
    <View style={styles.controls}>
      <View style={styles.actions}>
        <Button
          iconOnly
          icon={ArrowLeft}
          label={t('step.moveEarlier')}
          locked={locked}
          disabled={index === 0}
          onPress={() => nudgeStep(id, stepId, -1)}
        />
        <Button
          iconOnly
          icon={ArrowRight}
          label={t('step.moveLater')}
          locked={locked}
          disabled={isLast}
          onPress={() => nudgeStep(id, stepId, 1)}
        />
        <Button
          kind="danger"
          icon={Trash}
          label={t('common.delete')}
          locked={locked}
          onPress={() => deleteStep(id, stepId)}
          style={styles.last}
        />
      </View>
      <DurationField
        key={stepId}
        beats={step.durationBeats}
        locked={locked}
        onChange={(durationBeats) => changeStep(id, stepId, { durationBeats })}
      />
      {step.chord && (
        <>
          <VoicingChooser
            key={`voicing ${stepId}`}
            step={step}
            voiced={voiced}
            locked={locked}
            onPin={heard(pinStep)}
            onUnpin={heard(unpinStep)}
            onTopNote={heard(setTopNote)}
          />
          <ChordControls
            chord={step.chord}
            onChange={(changes) => changeStepChord(id, stepId, changes)}
            onShift={(direction) => shiftStep(id, stepId, direction)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { padding: SPACE.md, paddingTop: SPACE.sm, gap: SPACE.sm },
  actions: { flexDirection: 'row', gap: SPACE.sm },
  last: { marginLeft: 'auto' },
});
