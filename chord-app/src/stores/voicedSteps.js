import { useShallow } from 'zustand/react/shallow';

import { describeSteps, leadingOptions } from '../engine';
import { useProgressionsStore } from './progressionsStore';
import { useSettingsStore } from './settingsStore';

const voicedBySteps = new WeakMap();

/** A piece's steps as the engine resolves them: once an edit, for the cards and the sound alike. */
export function voicedSteps({ progression, steps }) {
  const options = leadingOptions(progression, useSettingsStore.getState().reach);
  const key = JSON.stringify(options);
  if (voicedBySteps.get(steps)?.key !== key) {
    voicedBySteps.set(steps, { key, voiced: describeSteps(steps, options) });
  }
  return voicedBySteps.get(steps).voiced;
}

/** Part of an open piece, compared field by field so that other edits redraw nothing. */
export const usePiece = (id, select) =>
  useProgressionsStore(useShallow(({ pieces }) => pieces[id] && select(pieces[id])));

/** The same for one step: `select` gets `{ step, voiced, index, isLast }`. Null once it is gone. */
export const useStep = (id, stepId, select) =>
  usePiece(id, (piece) => {
    const index = piece.steps.findIndex((step) => step.id === stepId);
    if (index < 0) return null;
    const isLast = index === piece.steps.length - 1;
    return select({ step: piece.steps[index], voiced: voicedSteps(piece)[index], index, isLast });
  });
