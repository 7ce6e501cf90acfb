import { usePlaybackStore } from '../../stores/playbackStore';
import { useProgression, voicedSteps } from '../../stores/voicedSteps';
import { rangeOf } from '../../utils/keyLayout';
import Keyboard61 from '../chord/Keyboard61';

/** The keys that sound, or when stopped those of the step last opened, or of the first. */
export default function PlayheadKeyboard({ id, restingId }) {
  const playing = usePlaybackStore((state) => state.playingId === id);
  const sounding = usePlaybackStore((state) => state.sounding);
  const record = useProgression(id, (open) => ({ steps: open.steps, voiced: voicedSteps(open) }));
  if (!record?.steps.length) return <Keyboard61 />;
  const { steps, voiced } = record;
  const range = rangeOf(voiced.map((each) => each.voicing));
  const resting = voiced[steps.findIndex((step) => step.id === restingId)] ?? voiced[0];
  const shown = playing ? sounding : resting;
  return <Keyboard61 chord={shown?.chord} voicing={shown?.voicing} range={range} />;
}
