import { memo } from 'react';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { passGate } from '../../stores/gate';
import { recordOf } from '../../stores/progressionsStore';
import { deleteStep } from '../../stores/stepEdits';
import { useStableCallback } from '../../utils/useStableCallback';
import StepCard from './StepCard';
import SwipeAway from './SwipeAway';
import VoiceColumn from './VoiceColumn';

/** A place in the timeline: a card with its gestures, over its notes. Both follow their own edits. */
function StepCell({ progressionId, index, width, listPan, lifted, onOpen }) {
  const drag = useReorderableDrag();
  const lift = useStableCallback(() => passGate('editProgressions') && drag());
  const remove = useStableCallback(() =>
    deleteStep(progressionId, recordOf(progressionId).steps[index]?.id)
  );
  return (
    <View style={{ width }}>
      <SwipeAway id={index} listPan={listPan} lifted={lifted} onSwipe={remove}>
        <StepCard progressionId={progressionId} index={index} onOpen={onOpen} onLift={lift} />
      </SwipeAway>
      <VoiceColumn progressionId={progressionId} index={index} width={width} />
    </View>
  );
}

export default memo(StepCell);
