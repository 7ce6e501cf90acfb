import isEqual from 'fast-deep-equal';

import { DURATION_BEATS } from '../constants/limits';
import { rebarredLengths } from '../engine';
import { newId } from './progressionSync';

// For each progression, its lengths before and after its last change of metre. 3/4 has no place for
// two of 4/4's off-beats, and merely trying Waltz must not lose them.
const lastChanges = new Map();

/** A step of so many beats: two steps, if that is more than one can hold. */
function lasting(step, beats) {
  const durationBeats = Math.min(beats, DURATION_BEATS.max);
  const rest = beats - durationBeats;
  return [{ ...step, durationBeats }, ...(rest ? lasting({ ...step, id: newId() }, rest) : [])];
}

/** A record's steps in bars of `beatsPerBar`. */
export function stepsInMetre({ progression, steps }, beatsPerBar) {
  const { id, beatsPerBar: from } = progression;
  if (from === beatsPerBar) return steps;
  const before = { beatsPerBar: from, lengths: steps.map((step) => step.durationBeats) };
  const last = lastChanges.get(id);
  const lengths = isEqual(last?.after, before)
    ? last.before.lengths
    : rebarredLengths(steps, from, beatsPerBar);
  lastChanges.set(id, { before, after: { beatsPerBar, lengths } });
  return steps.flatMap((step, index) => lasting(step, lengths[index]));
}
