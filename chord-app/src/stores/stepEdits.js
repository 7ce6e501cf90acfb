import { MAX_STEPS, UNDO_MS } from '../constants/limits';
import { chordSymbol, leadingOptions, parseChart, transposeSteps } from '../engine';
import { changesFromSymbol, keepsVoicing, tryEdit, tryShift } from './chordEdits';
import { currentChord } from './chordStore';
import { passGate } from './gate';
import { newId, recordOf, saveProgression } from './progressionsStore';
import { inSpelling, useSettingsStore } from './settingsStore';
import { freed, overWrittenBass, pinned, setByHand, underMelody } from './stepVoicing';
import { showToast } from './toastStore';
import { asPartOf } from './undoStore';
import { voicedSteps } from './voicedSteps';

// Edits to the steps of an open progression. Unless it says otherwise, each gives whether it did.

const indexOf = (id, stepId) => recordOf(id).steps.findIndex((step) => step.id === stepId);
const fits = (id, count) => recordOf(id).steps.length + count <= MAX_STEPS;
const stepOf = (id, stepId) => recordOf(id).steps[indexOf(id, stepId)];
const voicedOf = (id, stepId) => voicedSteps(recordOf(id))[indexOf(id, stepId)];
const optionsOf = (id) =>
  leadingOptions(recordOf(id).progression, useSettingsStore.getState().reach);

const newStep = (fields) => ({ id: newId(), ...fields });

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
  const isShaped = isPicked || chord.octaveShift !== 0 || chord.spread !== 'close';
  const pin = isShaped && {
    voicingNotes: voicing.notes,
    voicingFamily: isPicked ? family : 'standard',
  };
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

function editStepChord(id, stepId, changes) {
  const step = stepOf(id, stepId);
  const free = freed(step);
  const chord = passGate('editProgressions') && step.chord && tryEdit(free.chord, changes);
  if (!chord) return false;
  const kept = { chord: { ...chord, octaveShift: step.chord.octaveShift } };
  return changeStep(
    id,
    stepId,
    keepsVoicing(step.chord, chord, changes) ? kept : { ...free, chord }
  );
}

/** An edit by the Builder's controls. Under automatic inversions, only a pin can hold to Root. */
export const changeStepChord = (id, stepId, changes) =>
  asPartOf({}, () => {
    if (!editStepChord(id, stepId, changes)) return false;
    const voiced = voicedOf(id, stepId);
    if (changes.inversion !== 0 || voiced.inversion === 0) return true;
    return changeStep(id, stepId, overWrittenBass(stepOf(id, stepId), voiced, optionsOf(id)));
  });

/** Replaces a step's chord by a typed one, which is led afresh. A rest becomes that chord. */
export function typeStepChord(id, stepId, typed) {
  // The symbol may have waited in its field while the step was deleted.
  const step = recordOf(id) && stepOf(id, stepId);
  if (step?.chord) return editStepChord(id, stepId, changesFromSymbol(typed));
  return Boolean(step) && changeStep(id, stepId, { chord: inSpelling(typed) });
}

/** Pins a row: a `voicing`, the `chord` that it sounds as, and its `family` if it has one. */
export const pinStep = (id, stepId, row) =>
  changeStep(id, stepId, pinned(stepOf(id, stepId), row, optionsOf(id)));

/** Pins `{ chord, notes }` that were set by hand. */
export const setStepNotes = (id, stepId, edited) =>
  changeStep(
    id,
    stepId,
    setByHand(stepOf(id, stepId), voicedOf(id, stepId), edited, optionsOf(id))
  );

export const setTopNote = (id, stepId, topNote) =>
  changeStep(id, stepId, underMelody(stepOf(id, stepId), topNote));

/** "Auto": hands the step back to voice-leading. */
export const unpinStep = (id, stepId) => changeStep(id, stepId, freed(stepOf(id, stepId)));

/** Moves the notes that sound by an octave, and pins them. A melody note stays where it is. */
export function shiftStep(id, stepId, direction) {
  const { chord, voicing, family } = voicedOf(id, stepId);
  if (!chord) return false;
  const { topNote } = stepOf(id, stepId);
  const holds = voicing.notes.length > 1 && voicing.notes.at(-1) === topNote;
  const under = holds ? voicing.notes.slice(0, -1) : voicing.notes;
  const shifted = tryShift({ chord, voicing: { ...voicing, notes: under } }, direction);
  if (!shifted) return false;
  if (holds && shifted.voicing.notes.at(-1) >= topNote) {
    showToast('step.overMelody');
    return false;
  }
  const notes = holds ? [...shifted.voicing.notes, topNote] : shifted.voicing.notes;
  return pinStep(id, stepId, { chord: shifted.chord, voicing: { notes }, family });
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
