import { AppState } from 'react-native';

import StorageService from '../services/storage/StorageService';
import { follow, loadProgressions } from './progressionSync';
import { retrySave } from './saveStore';
import { loadSettings } from './settingsStore';

/** Loads the list, then follows what other windows save. Returns the way to stop. */
export function watchStorage() {
  const listed = loadProgressions();
  // Work that waits goes first: there may be room for it now, or it may have to become a copy.
  const afterRetry = (catchUp) => (id) => listed.then(retrySave).then(() => catchUp(id));
  const stopWatching = StorageService.watchOtherWindows({
    onSettings: loadSettings,
    onProgression: afterRetry(follow),
    onEverything: afterRetry(() => loadSettings().then(loadProgressions)),
  });
  // The user may have left to make room.
  const returns = AppState.addEventListener('change', (state) => state === 'active' && retrySave());
  return () => {
    stopWatching();
    returns.remove();
  };
}
