import { create } from 'zustand';

import { summaryOf } from '../services/storage/progressionRecord';

/**
 * `summaries` lists every progression, last edited first, and is null until loaded. One that cannot
 * be read has a `problem`. `pieces` holds the ProgressionRecord of those opened so far, by id.
 */
export const useProgressionsStore = create(() => ({ summaries: null, pieces: {} }));

const { getState, setState } = useProgressionsStore;

export const pieceOf = (id) => getState().pieces[id];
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
    pieces: { ...getState().pieces, [id]: record },
  });
}

/** Closes a progression, and lists it under `summary` or not at all. */
export function release(id, summary) {
  const { [id]: closed, ...pieces } = getState().pieces;
  setState({ summaries: newestFirst(allBut(id).concat(summary ?? [])), pieces });
}
