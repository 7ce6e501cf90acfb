import isEqual from 'fast-deep-equal';

import { MAX_BACKUP_MB } from '../constants/limits';
import SharingService from '../services/sharing/SharingService';
import { backupFileName, readBackup, writeBackup } from '../services/storage/backupFile';
import { summaryOf } from '../services/storage/progressionRecord';
import StorageService from '../services/storage/StorageService';
import { allSummaries, recordOf, setSummaries, takenNames } from './progressionState';
import { copyName, copyOf, loadStored, newId } from './progressionSync';
import { defaultSettings, keepSettings, useSettingsStore } from './settingsStore';

// Neither asks the gate, since the work is the user's. Each gives a list of notices to show, as
// `{ message, values, failed }`.

const MAX_BYTES = MAX_BACKUP_MB * 1e6;
// A restored copy's id is its original's, then this, then a part of its own.
const COPY_MARK = '~';

const failure = (message, values) => ({ message, values, failed: true });
const counted = (count, notice) => (count > 0 ? [{ ...notice, values: { count } }] : []);

/** Work that is not yet saved counts too. Gives nothing for a progression that cannot be read. */
const recordNow = async (id) => recordOf(id) ?? (await loadStored(id)).record;

export async function backUp() {
  const all = await Promise.all(allSummaries().map(({ id }) => recordNow(id)));
  const records = all.filter(Boolean);
  const { problem, backedUpAt, reachChosenAt, ...settings } = useSettingsStore.getState();
  const date = new Date();
  const createdAt = date.toISOString();
  try {
    const text = writeBackup({ settings, records, createdAt });
    await SharingService.shareJson({ fileName: backupFileName(date), text });
  } catch {
    return [failure('backup.notShared')];
  }
  keepSettings({ backedUpAt: createdAt });
  return counted(all.length - records.length, failure('backup.leftOut'));
}

const originalId = (id) => id.split(COPY_MARK)[0];

/** What the owner wrote. Dates and ids do not count, nor do notes that a new reach may have moved. */
function writingOf({ progression, steps }) {
  const { id, name, createdAt, updatedAt, ...fields } = progression;
  return [fields, steps.map(({ id: stepId, ...step }) => step)];
}

/** Whether a progression is here already, as itself or as the copy that an earlier restore made. */
async function isHere(record, hereIds) {
  const { id, name } = record.progression;
  for (const hereId of hereIds.filter((each) => originalId(each) === originalId(id))) {
    const here = await recordNow(hereId);
    const isNamesake = hereId !== id || here?.progression.name === name;
    if (here && isNamesake && isEqual(writingOf(here), writingOf(record))) return true;
  }
  return false;
}

/** The progressions to add. One whose id is in use comes as a copy. */
async function arrivals(records) {
  const hereIds = allSummaries().map(({ id }) => id);
  const names = [...takenNames()];
  const arriving = [];
  for (const record of records) {
    const { id, name } = record.progression;
    if (!hereIds.includes(id)) arriving.push(record);
    else if (!(await isHere(record, hereIds))) {
      const copyId = originalId(id) + COPY_MARK + newId();
      arriving.push(
        copyOf(record, { id: copyId, name: names.includes(name) ? copyName(name, names) : name })
      );
    } else continue;
    names.push(arriving.at(-1).progression.name);
  }
  return arriving;
}

/** Takes the settings that are still as a new install has them, so that no choice is overwritten. */
function restoreSettings({ backedUpAt, reachChosenAt, lastVoicing = null, ...offered }) {
  const [present, defaults] = [useSettingsStore.getState(), defaultSettings()];
  const isUntouched = (field) => isEqual(present[field], defaults[field]);
  const changes = Object.fromEntries(
    Object.entries(offered).filter(([field]) => isUntouched(field))
  );
  if (present.reachChosenAt) delete changes.reach;
  if (present.lastVoicing) delete changes.lastChord;
  keepSettings('lastChord' in changes ? { ...changes, lastVoicing } : changes);
}

async function readFile(file) {
  try {
    if (file.size > MAX_BYTES) return { problem: 'tooLarge' };
    return readBackup(await file.text(), useSettingsStore.getState().reach);
  } catch {
    return { problem: 'unreadable' };
  }
}

async function restore(file) {
  const { settings, records, problem } = await readFile(file);
  if (problem) return [failure(`backup.refused.${problem}`, { max: MAX_BACKUP_MB })];
  restoreSettings(settings);
  const arriving = await arrivals(records);
  const added = await StorageService.addProgressions(arriving);
  setSummaries([...allSummaries(), ...added.map(summaryOf)]);
  if (arriving.length === 0) return [{ message: 'backup.nothingNew' }];
  return [
    ...counted(added.length, { message: 'backup.added' }),
    ...counted(arriving.length - added.length, failure('backup.noRoom')),
  ];
}

let restoring = Promise.resolve();

/** Adds what a picked file holds. One restore waits for another, so as to see what that added. */
export const restoreBackup = (file) => (restoring = restoring.then(() => restore(file)));

export const { pickFile: pickBackup } = SharingService;
