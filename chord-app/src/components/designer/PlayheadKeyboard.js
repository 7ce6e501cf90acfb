import { usePlaybackStore } from '../../stores/playbackStore';
import { usePiece, voicedSteps } from '../../stores/voicedSteps';
import { rangeOf } from '../../utils/keyLayout';
import Keyboard61 from '../chord/Keyboard61';

/** The keyboard of the sounding step, or at rest of the step last opened, or of the first. */
export default function PlayheadKeyboard({ id, restingId }) {
  const stepId = usePlaybackStore((state) => state.stepId) ?? restingId;
  const { steps, voiced } = usePiece(id, (piece) => ({
    steps: piece.steps,
    voiced: voicedSteps(piece),
  }));
  if (steps.length === 0) return <Keyboard61 />;
  const range = rangeOf(voiced.map((each) => each.voicing));
  const { chord, voicing } = voiced[steps.findIndex((step) => step.id === stepId)] ?? voiced[0];
  return <Keyboard61 chord={chord} voicing={voicing} range={range} />;
}
