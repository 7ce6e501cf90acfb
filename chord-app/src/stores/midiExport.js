import { midiFile, midiFileName } from '../engine';
import SharingService from '../services/sharing/SharingService';
import { passGate } from './gate';
import { recordOf } from './progressionsStore';
import { shieldTap } from './tapShield';
import { showToast } from './toastStore';

export async function exportProgression(id) {
  shieldTap();
  if (!passGate('exportMidi')) return;
  const { progression, steps, voicings, reach } = recordOf(id);
  const bytes = midiFile(progression, steps, { voicings, reach });
  try {
    await SharingService.shareMidi({ fileName: midiFileName(progression.name), bytes });
  } catch {
    showToast('designer.exportFailed');
  }
}
