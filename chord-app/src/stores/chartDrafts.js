import { create } from 'zustand';

// Chords typed but not yet added, by progression, so that leaving the Designer does not lose them.
const useDrafts = create(() => ({}));

export const useChartDraft = (id) => useDrafts((drafts) => drafts[id] ?? '');
export const setChartDraft = (id, text) => useDrafts.setState({ [id]: text });
