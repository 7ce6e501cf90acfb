import { auditionStep } from '../../stores/playbackStore';

/** Runs one of the step edits, and sounds the step if it was made. Gives whether it was. */
export function heard(edit, id, stepId, choice) {
  const isMade = edit(id, stepId, choice);
  if (isMade) auditionStep(id, stepId);
  return isMade;
}
