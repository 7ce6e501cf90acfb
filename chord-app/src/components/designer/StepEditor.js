import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/tokens';
import { playChord, usePlaybackStore } from '../../stores/playbackStore';
import { pieceOf } from '../../stores/progressionsStore';
import {
  changeStep,
  changeStepChord,
  deleteStep,
  moveStep,
  pinStep,
  setTopNote,
  shiftStep,
  unpinStep,
} from '../../stores/stepEdits';
import { voicedSteps } from '../../stores/voicedSteps';
import { useStableCallback } from '../../utils/useStableCallback';
import Button from '../Button';
import ChordControls from '../chord/ChordControls';
import DurationField from './DurationField';
import VoicingChooser from './VoicingChooser';

/** The controls of the step at `index`. Every change applies at once. */
export default function StepEditor({ piece: { progression, steps, voiced }, index, locked }) {
  const { t } = useTranslation();
  const { id } = progression;
  const step = steps[index];
  const changeChord = useStableCallback((changes) => changeStepChord(id, step.id, changes));
  const shift = useStableCallback((direction) => shiftStep(id, step.id, direction));
  // A voicing is chosen by ear, unless the progression is already sounding.
  const heard = (edit) => (choice) => {
    if (!edit(id, step.id, choice) || usePlaybackStore.getState().playingId) return;
    playChord(voicedSteps(pieceOf(id))[index].voicing.notes);
  };
  const moveButton = (offset, icon, label) => (
    <Button
      iconOnly
      icon={icon}
      label={t(label)}
      locked={locked}
      disabled={!steps[index + offset]}
      onPress={() => moveStep(id, index, index + offset)}
    />
  );
  return (
    <View style={styles.editor}>
      <View style={styles.actions}>
        {moveButton(-1, ArrowLeft, 'step.moveEarlier')}
        {moveButton(1, ArrowRight, 'step.moveLater')}
        <Button
          kind="danger"
          icon={Trash}
          label={t('common.delete')}
          locked={locked}
          onPress={() => deleteStep(id, step.id)}
          style={styles.last}
        />
      </View>
      <DurationField
        beats={step.durationBeats}
        locked={locked}
        onChange={(durationBeats) => changeStep(id, step.id, { durationBeats })}
      />
      <VoicingChooser
        step={step}
        voiced={voiced[index]}
        locked={locked}
        onPin={heard(pinStep)}
        onUnpin={heard(unpinStep)}
        onTopNote={heard(setTopNote)}
      />
      <ChordControls chord={step.chord} onChange={changeChord} onShift={shift} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { padding: SPACE.md, paddingTop: SPACE.sm, gap: SPACE.sm },
  actions: { flexDirection: 'row', gap: SPACE.sm },
  last: { marginLeft: 'auto' },
});
