import { midiFile, midiFileName } from '../engine';
import SharingService from '../services/sharing/SharingService';
import { passGate } from './gate';
import { pieceOf } from './progressionsStore';
import { useSettingsStore } from './settingsStore';
import { showToast } from './toastStore';

export async function exportProgression(id) {
  if (!passGate('exportMidi')) return;
  const { progression, steps } = pieceOf(id);
  const bytes = midiFile(progression, steps, { reach: useSettingsStore.getState().reach });
  try {
    await SharingService.shareMidi({ fileName: midiFileName(progression.name), bytes });
  } catch {
    showToast('designer.exportFailed');
  }
}
