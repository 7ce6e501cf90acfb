import isEqual from 'fast-deep-equal';
import { nanoid } from 'nanoid/non-secure';

import { MIGRATION_PAUSE_MS } from '../constants/limits';
import i18n from '../locales/i18n';
import StorageService from '../services/storage/StorageService';
import { nameOfCopy } from '../utils/typedText';
import {
  hold,
  recordOf,
  release,
  setSummaries,
  takenNames,
  useProgressionsStore,
} from './progressionState';
import { useSettingsStore } from './settingsStore';
import { showToast } from './toastStore';
import { forgetHistory } from './undoStore';

// Keeps the progressions in memory and those in storage alike.

export const newId = () => nanoid(12);

export const loadStored = (id) =>
  StorageService.loadProgression(id, useSettingsStore.getState().reach);

export const copyName = (name, taken = takenNames()) =>
  nameOfCopy(name, taken, i18n.t('progressions.defaultName'));

/** The same music under another name and id, note for note. */
export const copyOf = (record, fields) => ({
  ...record,
  progression: { ...record.progression, ...fields },
  steps: record.steps.map((step) => ({ ...step, id: newId() })),
});

/** Takes a progression as storage has it, after another window has written it. */
export async function follow(id) {
  const { record, summary, waiting } = await loadStored(id);
  if (waiting || (record && isEqual(record, recordOf(id)))) return;
  // Undo would otherwise take the other window's work away too.
  forgetHistory(id);
  if (record && recordOf(id)) hold(record);
  else release(id, summary);
}

/** Both windows have changed a progression. The other keeps it, and this one's becomes a copy. */
function keepBoth(id) {
  const mine = recordOf(id);
  if (!mine) return;
  const name = copyName(mine.progression.name);
  follow(id);
  keep(copyOf(mine, { id: newId(), name }));
  showToast('progressions.keptBoth', { values: { name }, long: true });
}

/** Shows a progression at once, and writes it. */
export function keep(record) {
  hold(record);
  StorageService.saveProgression(record, () => keepBoth(record.progression.id));
}

/** Loading migrates. One at a time, with pauses, it does not hold up a tap. */
async function migrate(ids) {
  for (const id of ids) {
    await new Promise((resolve) => setTimeout(resolve, MIGRATION_PAUSE_MS));
    if (!recordOf(id)) await loadStored(id);
  }
}

export async function loadProgressions() {
  const { summaries, older } = await StorageService.loadList();
  setSummaries(summaries);
  const open = useProgressionsStore.getState().records;
  Object.values(open).forEach(hold);
  await Promise.all(Object.keys(open).map(follow));
  migrate(older);
}
