import isEqual from 'fast-deep-equal';
import { useShallow } from 'zustand/react/shallow';

import { describeSteps, leadingOptions } from '../engine';
import { useProgressionsStore } from './progressionState';

// A record has new `voicings` whenever it has been led, and only then.
const voicedByVoicings = new WeakMap();
// For each progression, what was last given for each of its steps.
const lastVoiced = new Map();

function keepUnchanged(voiced, last) {
  if (!last || !isEqual(voiced.voicing, last.voicing)) return voiced;
  const shared = { ...voiced, voicing: last.voicing };
  return isEqual(shared, last) ? last : shared;
}

function describe({ progression, steps, voicings, reach }) {
  const last = lastVoiced.get(progression.id);
  const voiced = describeSteps(steps, leadingOptions(progression, reach), voicings).map(
    (each, index) => keepUnchanged(each, last?.get(steps[index].id))
  );
  lastVoiced.set(progression.id, new Map(steps.map((step, index) => [step.id, voiced[index]])));
  return voiced;
}

/**
 * A record's stored notes, described for the screens. What an edit has left alone stays the same
 * object, so that its card need not redraw.
 */
export function voicedSteps(record) {
  if (!voicedByVoicings.has(record.voicings))
    voicedByVoicings.set(record.voicings, describe(record));
  return voicedByVoicings.get(record.voicings);
}

/** Part of an open progression, compared field by field so that other edits redraw nothing. */
export const useProgression = (id, select) =>
  useProgressionsStore(useShallow(({ records }) => records[id] && select(records[id])));

/** The same for one step: `select` gets `{ step, voiced, index, isLast }`. Null once it is gone. */
export const useStep = (id, stepId, select) =>
  useProgression(id, (record) => {
    const index = record.steps.findIndex((step) => step.id === stepId);
    if (index < 0) return null;
    const isLast = index === record.steps.length - 1;
    return select({ step: record.steps[index], voiced: voicedSteps(record)[index], index, isLast });
  });
