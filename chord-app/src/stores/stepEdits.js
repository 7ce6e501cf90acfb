import { MAX_STEPS, UNDO_MS } from '../constants/limits';
import { chordSymbol, parseChart, transposeSteps } from '../engine';
import { keepsVoicing, tryEdit, tryShift } from './chordEdits';
import { currentChord } from './chordStore';
import { passGate } from './gate';
import { newId, recordOf, saveProgression } from './progressionsStore';
import { inSpelling, useSettingsStore } from './settingsStore';
import { showToast } from './toastStore';
import { voicedSteps } from './voicedSteps';

// Edits to the steps of an open progression. Unless it says otherwise, each gives whether it did.

const indexOf = (id, stepId) => recordOf(id).steps.findIndex((step) => step.id === stepId);
const fits = (id, count) => recordOf(id).steps.length + count <= MAX_STEPS;
const stepOf = (id, stepId) => recordOf(id).steps[indexOf(id, stepId)];

const NO_PIN = { voicingNotes: null, voicingFamily: null };
const pinOf = (voicing, family) => ({ voicingNotes: voicing.notes, voicingFamily: family ?? null });
const newStep = (fields) => ({ id: newId(), ...NO_PIN, topNote: null, ...fields });

function spliceSteps(id, index, deleteCount, inserted = []) {
  const steps = recordOf(id).steps.slice();
  steps.splice(index, deleteCount, ...inserted);
  return saveProgression({ ...recordOf(id), steps });
}

function insertStep(id, index, step) {
  if (!passGate('editProgressions')) return false;
  if (fits(id, 1)) return spliceSteps(id, index, 0, [step]);
  showToast('chart.tooMany', { values: { max: MAX_STEPS } });
  return false;
}

/** Adds the Builder's chord for one bar, pinned if leading would undo a choice made there. */
export function addCurrentChord(id) {
  const { chord, voicing, family, isPicked } = currentChord();
  const { progression, steps } = recordOf(id);
  const pin = (isPicked || chord.octaveShift !== 0) && pinOf(voicing, family);
  const step = newStep({ chord, ...pin, durationBeats: progression.beatsPerBar });
  return insertStep(id, steps.length, step);
}

/**
 * Adds all of a typed chart or none of it. Gives `{ added }`, or the `{ problem }` to show. A chart
 * of which anything was skipped or guessed comes back as `{ preview }` until it is `confirmed`.
 */
export function addChart(id, text, { confirmed = false } = {}) {
  if (!passGate('editProgressions')) return { added: false };
  const { progression, steps } = recordOf(id);
  const { beatsPerBar } = progression;
  const { notation } = useSettingsStore.getState();
  const { problem, ...chart } = parseChart(text, beatsPerBar, { notation });
  if (problem) return { problem };
  if (!fits(id, chart.steps.length)) return { problem: { reason: 'tooMany', text: '' } };
  const isClean = !chart.inferred && chart.skipped.length === 0 && chart.guessed.length === 0;
  if (!isClean && !confirmed) return { preview: { ...chart, beatsPerBar } };
  const added = chart.steps.map((step) =>
    newStep({ ...step, chord: step.chord && inSpelling(step.chord) })
  );
  return { added: spliceSteps(id, steps.length, 0, added) };
}

/** Moves the whole progression by some semitones. */
export const transposeProgression = (id, semitones) =>
  saveProgression({ ...recordOf(id), steps: transposeSteps(recordOf(id).steps, semitones) });

export function changeStep(id, stepId, changes) {
  const index = indexOf(id, stepId);
  const step = { ...recordOf(id).steps[index], ...changes };
  return spliceSteps(id, index, 1, [step]);
}

export function changeStepChord(id, stepId, changes) {
  const { chord } = stepOf(id, stepId);
  const edited = passGate('editProgressions') && chord && tryEdit(chord, changes);
  if (!edited) return false;
  return changeStep(id, stepId, { chord: edited, ...(!keepsVoicing(chord, edited) && NO_PIN) });
}

/** Pins `{ chord, voicing, family }`. The chord comes too, because the voicing may invert it. */
export const pinStep = (id, stepId, { chord, voicing, family }) =>
  changeStep(id, stepId, { chord, ...pinOf(voicing, family), topNote: null });

export const setTopNote = (id, stepId, topNote) =>
  changeStep(id, stepId, { topNote, ...(topNote !== null && NO_PIN) });

/** "Auto": hands the step back to voice-leading, with the octave that its pin had moved. */
export function unpinStep(id, stepId) {
  const { chord } = stepOf(id, stepId);
  return changeStep(id, stepId, { chord: chord && { ...chord, octaveShift: 0 }, ...NO_PIN });
}

export function shiftStep(id, stepId, direction) {
  const voiced = voicedSteps(recordOf(id))[indexOf(id, stepId)];
  const shifted = voiced.chord && tryShift(voiced, direction);
  return Boolean(shifted) && pinStep(id, stepId, { ...shifted, family: voiced.family });
}

export function moveStep(id, from, to) {
  const steps = recordOf(id).steps.slice();
  if (!(from in steps && to in steps)) return false;
  steps.splice(to, 0, ...steps.splice(from, 1));
  return saveProgression({ ...recordOf(id), steps });
}

/** Moves a step one place earlier (-1) or later (1). */
export const nudgeStep = (id, stepId, direction) =>
  moveStep(id, indexOf(id, stepId), indexOf(id, stepId) + direction);

export function deleteStep(id, stepId) {
  const index = indexOf(id, stepId);
  const step = recordOf(id).steps[index];
  if (!step || !spliceSteps(id, index, 1)) return false;
  showToast('designer.deleted', {
    values: { symbol: chordSymbol(step.chord) },
    durationMs: UNDO_MS,
    action: { label: 'common.undo', onPress: () => recordOf(id) && insertStep(id, index, step) },
  });
  return true;
}
