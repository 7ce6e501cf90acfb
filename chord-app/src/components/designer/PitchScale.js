import { createContext, useMemo, useState } from 'react';
import { View } from 'react-native';

import { TOUCH_TARGET } from '../../constants/tokens';
import { noteRange, useProgression } from '../../stores/voicedSteps';
import PitchGrid from './PitchGrid';
import { CARD_HEIGHT } from './timelineLayout';

// The scale grows by this many semitones at a time, so that most edits redraw only their own steps.
const STEP = 3;

/** The voice lines' `{ low, high, height }`, or null if there is no room for them. */
export const ScaleContext = createContext(null);

function scaleRange(record) {
  const [low, high] = noteRange(record);
  return [Math.floor(low / STEP) * STEP, Math.ceil(high / STEP) * STEP];
}

/** A view that fits all of a progression's notes into the room under its cards. */
export default function PitchScale({ id, children, ...props }) {
  const [low, high] = useProgression(id, scaleRange) ?? [];
  const [height, setHeight] = useState(0);
  const scale = useMemo(
    () => (height >= TOUCH_TARGET ? { low, high, height } : null),
    [low, high, height]
  );
  const measure = ({ nativeEvent }) =>
    setHeight(Math.floor(nativeEvent.layout.height) - CARD_HEIGHT);
  return (
    <View {...props} onLayout={measure}>
      {scale && <PitchGrid scale={scale} />}
      <ScaleContext value={scale}>{children}</ScaleContext>
    </View>
  );
}
