import AsyncStorage from '@react-native-async-storage/async-storage';

import { keyOf, readKey, replaceText } from './disk';
import { encode, FORMAT_VERSION } from './format';
import { inTurn, isWaiting, send } from './outbox';
import { noteRead, noteWritten, readList, unreadableSummary } from './progressionList';
import { readRecord, summaryOf, toStored } from './progressionRecord';

// One key holds a whole progression, so a single write saves it or leaves it as it was.

/** The text of each progression as this window last read or wrote it. */
const known = new Map();

/** Gives false, and writes nothing, if another window has changed the progression. */
async function write(record) {
  const { id } = record.progression;
  const text = encode(toStored(record));
  if (!(await replaceText(keyOf(id), known.get(id) ?? null, text))) return false;
  known.set(id, text);
  noteWritten(id, summaryOf(record));
  return true;
}

const tryToWrite = (record) => write(record).catch(() => false);

async function read(id, reach) {
  if (isWaiting(keyOf(id))) return { waiting: true };
  const { text, stored, problem = 'damaged' } = await readKey(keyOf(id));
  known.set(id, text);
  if (text === null) {
    noteRead(id, null);
    return {};
  }
  const record = stored && readRecord(stored, reach);
  if (record?.progression.id !== id) return { summary: unreadableSummary(id, problem) };
  const summary = summaryOf(record);
  noteRead(id, summary);
  // This keeps the notes that it was just led to. If it fails, the older record is still whole.
  if (stored.version < FORMAT_VERSION) await tryToWrite(record);
  return { record, summary };
}

export default {
  loadList: () => inTurn(readList),

  /**
   * Gives `{ record, summary }`; only a `summary` with a `problem` if it cannot be read; `{}` if it
   * is gone; or `{ waiting: true }` while this window has a change to it that is not yet written.
   */
  loadProgression: (id, reach) => inTurn(() => read(id, reach)),

  /** Keeps trying until it is written, or until `onConflict` has been told that it cannot be. */
  saveProgression: (record, onConflict) =>
    send(keyOf(record.progression.id), async () => (await write(record)) || onConflict()),

  /** Writes new progressions once each, and gives those that storage took. */
  addProgressions: (records) =>
    inTurn(async () => {
      const added = [];
      for (const record of records) {
        known.delete(record.progression.id);
        if (await tryToWrite(record)) added.push(record);
      }
      return added;
    }),

  deleteProgression: (id) =>
    send(keyOf(id), async () => {
      await AsyncStorage.removeItem(keyOf(id));
      known.delete(id);
      noteWritten(id, null);
    }),
};
