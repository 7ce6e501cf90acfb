import { create } from 'zustand';

import { summaryOf } from '../services/storage/progressionRecord';

/**
 * `summaries` lists every progression, last edited first, and is null until loaded. One that cannot
 * be read has a `problem`. `records` holds the ProgressionRecord of those opened so far, by id.
 */
export const useProgressionsStore = create(() => ({ summaries: null, records: {} }));

const { getState, setState } = useProgressionsStore;

export const recordOf = (id) => getState().records[id];
export const allSummaries = () => getState().summaries;
export const isListed = (id) => allSummaries().some((summary) => summary.id === id);
export const takenNames = () =>
  allSummaries().flatMap(({ name, problem }) => (problem ? [] : name));

const editedMs = ({ updatedAt }) => Date.parse(updatedAt) || 0;
const newestFirst = (summaries) => summaries.sort((a, b) => editedMs(b) - editedMs(a));
const allBut = (id) => allSummaries().filter((summary) => summary.id !== id);

export const setSummaries = (summaries) => setState({ summaries: newestFirst(summaries) });

/** Keeps a progression open, and lists it as it now is. */
export function hold(record) {
  const { id } = record.progression;
  setState({
    summaries: newestFirst([summaryOf(record), ...allBut(id)]),
    records: { ...getState().records, [id]: record },
  });
}

/** Closes a progression, and lists it under `summary` or not at all. */
export function release(id, summary) {
  const { [id]: closed, ...records } = getState().records;
  setState({ summaries: newestFirst(allBut(id).concat(summary ?? [])), records });
}
