import AsyncStorage from '@react-native-async-storage/async-storage';
import { safeParse } from 'valibot';

import { idOf, keyOf, LIST_KEY, readKey } from './disk';
import { encode, FORMAT_VERSION } from './format';
import { inTurn } from './outbox';
import { readSummary } from './progressionRecord';
import { LIST } from './records';

// The list is read from the progressions themselves, so it cannot show what was never saved. Its
// own key is a copy, which keeps the name of a progression that can no longer be read.

const listed = new Map();
let isWritable = false;
let isDue = false;

async function writeList() {
  isDue = false;
  const progressions = [...listed.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
  // Nothing is lost if this fails, so the user is not told.
  if (isWritable) await AsyncStorage.setItem(LIST_KEY, encode({ progressions })).catch(() => {});
}

/** Notes what storage holds for a progression: its summary, or null for nothing. */
export const noteRead = (id, summary) => (summary ? listed.set(id, summary) : listed.delete(id));

/** The same after a write, which the list's own key then follows. */
export function noteWritten(id, summary) {
  noteRead(id, summary);
  if (!isDue) inTurn(writeList);
  isDue = true;
}

/** The summary of a progression that cannot be read. It may lack even a name. */
export const unreadableSummary = (id, problem) => ({ ...listed.get(id), id, problem });

/** Gives every stored progression's summary, and the ids of those in an `older` format. */
export async function readList() {
  const list = await readKey(LIST_KEY);
  const { success, output } = safeParse(LIST, list.stored);
  const remembered = new Map(success ? output.progressions.map((each) => [each.id, each]) : []);
  const keys = await AsyncStorage.getAllKeys().catch(() => [...remembered.keys()].map(keyOf));
  const older = [];
  listed.clear();

  async function summaryUnder(key) {
    const id = idOf(key);
    const { text, stored, problem = 'damaged' } = await readKey(key);
    if (text === null) return null;
    const summary = stored && readSummary(stored);
    const isSound = summary?.id === id;
    if (isSound || remembered.has(id)) listed.set(id, isSound ? summary : remembered.get(id));
    if (isSound && stored.version < FORMAT_VERSION) older.push(id);
    return isSound ? summary : unreadableSummary(id, problem);
  }

  const summaries = await Promise.all(keys.filter(idOf).map(summaryUnder));
  isWritable = list.problem !== 'newer';
  if (list.text !== null || listed.size > 0) await writeList();
  return { summaries: summaries.filter(Boolean), older };
}
