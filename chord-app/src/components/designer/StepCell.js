import { memo } from 'react';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { passGate } from '../../stores/gate';
import { deleteStep } from '../../stores/stepEdits';
import { useStableCallback } from '../../utils/useStableCallback';
import StepCard from './StepCard';
import SwipeAway from './SwipeAway';
import VoiceColumn from './VoiceColumn';

/** A card with its gestures, over its notes. Without a `scale` there is no room for the notes. */
function StepCell({ progressionId, id, width, scale, listPan, lifted, onOpen }) {
  const drag = useReorderableDrag();
  const lift = useStableCallback(() => passGate('editProgressions') && drag());
  const remove = useStableCallback(() => deleteStep(progressionId, id));
  return (
    <View style={{ width }}>
      <SwipeAway id={id} listPan={listPan} lifted={lifted} onSwipe={remove}>
        <StepCard progressionId={progressionId} id={id} onOpen={onOpen} onLift={lift} />
      </SwipeAway>
      {scale && <VoiceColumn progressionId={progressionId} id={id} scale={scale} width={width} />}
    </View>
  );
}

export default memo(StepCell);
