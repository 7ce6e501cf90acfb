import { useMemo } from 'react';

import { usePlaybackStore } from '../../stores/playbackStore';
import { rangeOf } from '../../utils/keyLayout';
import Keyboard61 from '../chord/Keyboard61';

/** The keyboard of the sounding step, or at rest of the step last opened, or of the first. */
export default function PlayheadKeyboard({ piece: { steps, voiced }, restingId }) {
  const stepId = usePlaybackStore((state) => state.stepId) ?? restingId;
  const range = useMemo(
    () => (voiced.length > 0 ? rangeOf(voiced.map(({ voicing }) => voicing)) : null),
    [voiced]
  );
  const shown =
    voiced[
      Math.max(
        0,
        steps.findIndex((step) => step.id === stepId)
      )
    ];
  return <Keyboard61 chord={shown?.chord} voicing={shown?.voicing} range={range} />;
}
