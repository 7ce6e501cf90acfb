import { memo, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../constants/tokens';
import { chooseStep, useIsChosen } from '../../stores/chosenStep';
import { useHandsAndDegrees } from '../../stores/handsAndDegrees';
import { auditionStep, usePlaybackStore } from '../../stores/playbackStore';
import { useStepAt, voicedSteps } from '../../stores/voicedSteps';
import { usePhrases } from '../../utils/usePhrases';
import { voiceLinesText } from '../../utils/voiceLinesText';
import Tappable from '../Tappable';
import { ScaleContext } from './PitchScale';
import VoiceLines from './VoiceLines';

const NO_NOTES = [];

const notesOf = ({ step, voiced, index, bar }, record) => ({
  id: step.id,
  bar,
  chord: voiced.chord,
  voicing: voiced.voicing,
  pinned: voiced.pinned,
  melody: voiced.missedTopNote ? null : step.topNote,
  before: voicedSteps(record)[index - 1]?.voicing?.notes ?? NO_NOTES,
});

/** A step's share of the voice lines. A tap chooses the step and sounds it. */
function VoiceColumn({ progressionId, index, width }) {
  const scale = use(ScaleContext);
  const t = usePhrases();
  const notes = useStepAt(progressionId, index, notesOf);
  const hands = useHandsAndDegrees(notes?.voicing)?.hands;
  const id = notes?.id;
  const playing = usePlaybackStore((state) => state.stepId === id);
  const chosen = useIsChosen(id);
  if (!notes || !scale) return null;
  const hear = () => {
    chooseStep(id);
    auditionStep(progressionId, id);
  };
  return (
    <View testID="voices" style={[chosen && styles.chosen, playing && styles.playing]}>
      <Tappable
        aria-label={voiceLinesText(t, { ...notes, hands })}
        onPress={hear}
        style={{ height: scale.height }}
      />
      {notes.voicing && <VoiceLines {...notes} scale={scale} width={width} hands={hands} />}
    </View>
  );
}

export default memo(VoiceColumn);

const styles = StyleSheet.create({
  chosen: { backgroundColor: COLORS.chosenWash },
  playing: { backgroundColor: COLORS.soundingWash },
});
