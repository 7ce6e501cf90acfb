import isEqual from 'fast-deep-equal';
import { useShallow } from 'zustand/react/shallow';

import { barPlaces, describeSteps, leadingOptions } from '../engine';
import { rangeOf } from '../utils/keyLayout';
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

/** `derive(record)`, worked out once for each record. */
function oncePerRecord(derive) {
  const known = new WeakMap();
  return (record) => known.get(record) ?? known.set(record, derive(record)).get(record);
}

/** The `{ bar, beat }` at which each of a record's steps starts. */
export const placesOf = oncePerRecord(({ progression, steps }) =>
  barPlaces(steps, progression.beatsPerBar)
);

/** A record's lowest and highest note. */
export const noteRange = oncePerRecord(({ voicings }) =>
  rangeOf(voicings.map((notes) => ({ notes })))
);

/** Part of an open progression, compared field by field so that other edits redraw nothing. */
export const useProgression = (id, select) =>
  useProgressionsStore(useShallow(({ records }) => records[id] && select(records[id])));

function selectAt(record, index, select) {
  const { steps } = record;
  if (!steps[index]) return null;
  const place = { index, isLast: index === steps.length - 1, ...placesOf(record)[index] };
  return select({ step: steps[index], voiced: voicedSteps(record)[index], ...place }, record);
}

/**
 * The same for one step: `select` gets `{ step, voiced, index, isLast, bar, beat }` and the record.
 * Null once the step is gone.
 */
export const useStep = (id, stepId, select) =>
  useProgression(id, (record) =>
    selectAt(
      record,
      record.steps.findIndex((step) => step.id === stepId),
      select
    )
  );

/** The same for whichever step is at an index. */
export const useStepAt = (id, index, select) =>
  useProgression(id, (record) => selectAt(record, index, select));

/** A progression's own fields, but for the time of its last edit. */
export function useFields(id) {
  const voicing = useProgression(id, ({ progression }) => progression.voicing);
  const fields = useProgression(
    id,
    ({ progression: { updatedAt, voicing: own, ...rest } }) => rest
  );
  return fields && { ...fields, voicing };
}
