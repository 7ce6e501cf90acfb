import { memo } from 'react';

import { useChosenStep } from '../../stores/chosenStep';
import { usePlaybackStore } from '../../stores/playbackStore';
import { noteRange, useProgression, useStep, voicedSteps } from '../../stores/voicedSteps';
import Keyboard61 from '../chord/Keyboard61';

/** The keys that sound, or when stopped those of the chosen step, or of the first. */
function PlayheadKeyboard({ id }) {
  const playing = usePlaybackStore((state) => state.playingId === id);
  const sounding = usePlaybackStore((state) => state.sounding);
  const range = useProgression(id, noteRange);
  const first = useProgression(id, (record) => voicedSteps(record)[0]);
  const chosen = useStep(id, useChosenStep(), ({ voiced }) => voiced);
  const shown = playing ? sounding : (chosen ?? first);
  return <Keyboard61 chord={shown?.chord} voicing={shown?.voicing} range={range} compact />;
}

export default memo(PlayheadKeyboard);
