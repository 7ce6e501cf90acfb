import { describeSteps, leadingOptions } from '../engine';
import { useProgressionsStore } from './progressionsStore';
import { useSettingsStore } from './settingsStore';

const voicedBySteps = new WeakMap();

/** A piece's steps as the engine resolves them: once an edit, for the cards and the sound alike. */
export function voicedSteps({ progression, steps }, reach = useSettingsStore.getState().reach) {
  const options = leadingOptions(progression, reach);
  const key = JSON.stringify(options);
  if (voicedBySteps.get(steps)?.key !== key) {
    voicedBySteps.set(steps, { key, voiced: describeSteps(steps, options) });
  }
  return voicedBySteps.get(steps).voiced;
}

/** An open progression as `{ progression, steps, voiced }`. */
export function useVoicedPiece(id) {
  const piece = useProgressionsStore((state) => state.pieces[id]);
  const reach = useSettingsStore((settings) => settings.reach);
  return piece && { ...piece, voiced: voicedSteps(piece, reach) };
}
