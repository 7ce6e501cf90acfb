import { is } from 'valibot';

import { MAX_STEPS, UNDO_MS } from '../constants/limits';
import { chordSymbol, parseChart } from '../engine';
import { STEP } from '../services/storage/records';
import { keepsVoicing, tryEdit, tryShift } from './chordEdits';
import { currentChord } from './chordStore';
import { passGate } from './gate';
import { newId, pieceOf, savePiece } from './progressionsStore';
import { inSpelling } from './settingsStore';
import { showToast } from './toastStore';
import { voicedSteps } from './voicedSteps';

// Edits to the steps of an open progression. Unless it says otherwise, each gives whether it did.

const indexOf = (id, stepId) => pieceOf(id).steps.findIndex((step) => step.id === stepId);
const fits = (id, count) => pieceOf(id).steps.length + count <= MAX_STEPS;
const newStep = (fields) => ({ id: newId(), voicingNotes: null, topNote: null, ...fields });

function spliceSteps(id, index, deleteCount, inserted = []) {
  const steps = pieceOf(id).steps.slice();
  steps.splice(index, deleteCount, ...inserted);
  return savePiece({ ...pieceOf(id), steps });
}

function insertStep(id, index, step) {
  if (!passGate('editProgressions')) return false;
  if (fits(id, 1)) return spliceSteps(id, index, 0, [step]);
  showToast('chart.tooMany', { values: { max: MAX_STEPS } });
  return false;
}

/** Adds the Builder's chord for one bar, pinned if leading would undo a choice made there. */
export function addCurrentChord(id) {
  const { chord, voicing, isPicked } = currentChord();
  const { progression, steps } = pieceOf(id);
  const voicingNotes = isPicked || chord.octaveShift !== 0 ? voicing.notes : null;
  const step = newStep({ chord, voicingNotes, durationBeats: progression.beatsPerBar });
  return insertStep(id, steps.length, step);
}

/** Adds all of a typed chart or none of it. Gives `{ added }`, or the `{ problem }` to show. */
export function addChart(id, text) {
  if (!passGate('editProgressions')) return { added: false };
  const { progression, steps } = pieceOf(id);
  const { steps: typed, problem } = parseChart(text, progression.beatsPerBar);
  if (problem) return { problem };
  if (!fits(id, typed.length)) return { problem: { reason: 'tooMany', text: '' } };
  const added = typed.map((step) => newStep({ ...step, chord: inSpelling(step.chord) }));
  return { added: spliceSteps(id, steps.length, 0, added) };
}

export function changeStep(id, stepId, changes) {
  const index = indexOf(id, stepId);
  const step = { ...pieceOf(id).steps[index], ...changes };
  return is(STEP, step) && spliceSteps(id, index, 1, [step]);
}

export function changeStepChord(id, stepId, changes) {
  const { chord, voicingNotes } = pieceOf(id).steps[indexOf(id, stepId)];
  const edited = passGate('editProgressions') && tryEdit(chord, changes);
  if (!edited) return false;
  const pin = keepsVoicing(chord, edited) ? voicingNotes : null;
  return changeStep(id, stepId, { chord: edited, voicingNotes: pin });
}

/** Pins `{ chord, voicing }`. The chord comes too, because the voicing may invert it. */
export const pinStep = (id, stepId, { chord, voicing }) =>
  changeStep(id, stepId, { chord, voicingNotes: voicing.notes, topNote: null });

export const setTopNote = (id, stepId, topNote) =>
  changeStep(id, stepId, { topNote, ...(topNote !== null && { voicingNotes: null }) });

/** "Auto": hands the step back to voice-leading, with the octave that its pin had moved. */
export function unpinStep(id, stepId) {
  const { chord } = pieceOf(id).steps[indexOf(id, stepId)];
  return changeStep(id, stepId, { chord: { ...chord, octaveShift: 0 }, voicingNotes: null });
}

export function shiftStep(id, stepId, direction) {
  const shifted = tryShift(voicedSteps(pieceOf(id))[indexOf(id, stepId)], direction);
  return Boolean(shifted) && pinStep(id, stepId, shifted);
}

export function moveStep(id, from, to) {
  const steps = pieceOf(id).steps.slice();
  if (!(from in steps && to in steps)) return false;
  steps.splice(to, 0, ...steps.splice(from, 1));
  return savePiece({ ...pieceOf(id), steps });
}

/** Moves a step one place earlier (-1) or later (1). */
export const nudgeStep = (id, stepId, direction) =>
  moveStep(id, indexOf(id, stepId), indexOf(id, stepId) + direction);

export function deleteStep(id, stepId) {
  const index = indexOf(id, stepId);
  const step = pieceOf(id).steps[index];
  if (!step || !spliceSteps(id, index, 1)) return false;
  showToast('designer.deleted', {
    values: { symbol: chordSymbol(step.chord) },
    durationMs: UNDO_MS,
    action: { label: 'common.undo', onPress: () => pieceOf(id) && insertStep(id, index, step) },
  });
  return true;
}
