import { MAX_STEPS } from '../constants/limits';
import { barBeats, PRESETS } from '../engine';
import i18n from '../locales/i18n';
import { editedRecord, ledRecord } from '../services/storage/progressionRecord';
import StorageService from '../services/storage/StorageService';
import { numberedName } from '../utils/typedText';
import { hasPro, passGate } from './gate';
import { stepsInMetre } from './metre';
import {
  hold,
  isListed,
  recordOf,
  release,
  takenNames,
  useProgressionsStore,
} from './progressionState';
import { copyName, copyOf, keep, loadStored, newId } from './progressionSync';
import { retrySave } from './saveStore';
import { changeSettings, useSettingsStore } from './settingsStore';
import { hideToast, showToast } from './toastStore';
import { forgetHistory, remember, travel } from './undoStore';

export { newId, recordOf, useProgressionsStore };

const DEFAULTS = {
  tempo: 100,
  style: 'block',
  swing: 0,
  loop: false,
  metronome: false,
  countIn: false,
  beatsPerBar: 4,
  bassTrack: false,
};

const settings = useSettingsStore.getState;
const now = () => new Date().toISOString();
const keepAsEdited = (record) =>
  keep({ ...record, progression: { ...record.progression, updatedAt: now() } });

/**
 * The one way in which an open progression is edited. It checks `{ progression, steps }`, leads it,
 * saves it and makes it undoable. Gives false if the edit is refused.
 */
export function saveProgression(edited) {
  if (!passGate('editProgressions')) return false;
  const before = recordOf(edited.progression.id);
  const after = before && editedRecord(before, edited, settings().reach);
  if (after && after !== before) {
    remember(before);
    keepAsEdited(after);
  }
  return Boolean(after);
}

function goTo(direction, id) {
  const record = passGate('editProgressions') && travel(direction, recordOf(id));
  if (!record) return false;
  // A toast's own Undo speaks of a state that is now gone.
  hideToast();
  keepAsEdited(record);
  return true;
}

export const undo = (id) => goTo('undo', id);
export const redo = (id) => goTo('redo', id);

/** Leads a progression again if its owner has, with Pro, chosen another reach since editing it. */
function fitToReach(record) {
  const { reach, reachChosenAt } = settings();
  const isDue = Date.parse(reachChosenAt) >= Date.parse(record.progression.updatedAt);
  if (!hasPro() || !isDue || record.reach === reach) return;
  remember(record);
  keep(ledRecord(record, reach));
}

useSettingsStore.subscribe(({ reach }, before) => {
  if (reach !== before.reach)
    Object.values(useProgressionsStore.getState().records).forEach(fitToReach);
});

/** Brings a progression into memory. Gives its record, or null after saying why not. */
export async function openProgression(id) {
  const { record, summary } = recordOf(id) ? {} : await loadStored(id);
  if (!recordOf(id) && isListed(id)) {
    if (record) hold(record);
    else release(id, summary);
    if (summary?.problem) showToast(`progressions.cannotOpen.${summary.problem}`, { long: true });
    if (record) fitToReach(record);
  }
  return recordOf(id) ?? null;
}

/** Gives the new progression's id, or null. */
export function createProgression() {
  if (!passGate('editProgressions')) return null;
  const { preset, reach } = settings();
  const name = numberedName(i18n.t('progressions.defaultName'), takenNames(), 1);
  const id = newId();
  const progression = { id, name, ...DEFAULTS, voicing: PRESETS[preset], createdAt: now() };
  keepAsEdited(ledRecord({ progression, steps: [] }, reach));
  return id;
}

/** Gives the copy's id, or null. */
export async function duplicateProgression(original) {
  const record = passGate('editProgressions') && (await openProgression(original));
  if (!record) return null;
  const id = newId();
  keepAsEdited(copyOf(record, { id, name: copyName(record.progression.name), createdAt: now() }));
  return id;
}

/** Changes fields of an open progression. Gives false if that is refused. */
export function changeProgression(id, changes) {
  const changed = { ...recordOf(id).progression, ...changes };
  const beatsPerBar = barBeats(changed.style);
  const steps = stepsInMetre(recordOf(id), beatsPerBar);
  if (steps.length > MAX_STEPS) showToast('chart.tooMany', { values: { max: MAX_STEPS } });
  return saveProgression({ progression: { ...changed, beatsPerBar }, steps });
}

/** Gives a progression a preset's voicing, which new progressions then start with too. */
export function choosePreset(id, preset) {
  const chosen = changeProgression(id, { voicing: PRESETS[preset] });
  if (chosen) changeSettings({ preset });
  return chosen;
}

export async function renameProgression(id, name) {
  if (await openProgression(id)) changeProgression(id, { name });
}

export async function deleteProgression(id) {
  if (!passGate('editProgressions')) return;
  release(id);
  forgetHistory(id);
  await StorageService.deleteProgression(id);
  await retrySave();
}
