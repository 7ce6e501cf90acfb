import isEqual from 'fast-deep-equal';
import { useShallow } from 'zustand/react/shallow';

import { barPlaces, describeSteps, leadingOptions } from '../engine';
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

const placesByRecord = new WeakMap();

/** The `{ bar, beat }` at which each of a record's steps starts. */
export function placesOf(record) {
  const { progression, steps } = record;
  if (!placesByRecord.has(record))
    placesByRecord.set(record, barPlaces(steps, progression.beatsPerBar));
  return placesByRecord.get(record);
}

/** Part of an open progression, compared field by field so that other edits redraw nothing. */
export const useProgression = (id, select) =>
  useProgressionsStore(useShallow(({ records }) => records[id] && select(records[id])));

/**
 * The same for one step: `select` gets `{ step, voiced, index, isLast, bar, beat }` and the record.
 * Null once the step is gone.
 */
export const useStep = (id, stepId, select) =>
  useProgression(id, (record) => {
    const { steps } = record;
    const index = steps.findIndex((step) => step.id === stepId);
    if (index < 0) return null;
    const place = { index, isLast: index === steps.length - 1, ...placesOf(record)[index] };
    return select({ step: steps[index], voiced: voicedSteps(record)[index], ...place }, record);
  });
