import { idOf, SETTINGS_KEY } from './disk';
import { onKeyChanged } from './otherWindows';
import { flush, onFlushed } from './outbox';
import progressionStorage from './progressionStorage';
import settingsStorage from './settingsStorage';

/** Nothing here rejects. Loads give a `problem`, and a save that fails waits to be tried again. */
export default {
  ...settingsStorage,
  ...progressionStorage,
  retry: flush,

  /** After each save, the listener gets whether anything `failed`, and which progressions did. */
  onSaved: (listener) =>
    onFlushed((keys) =>
      listener({ failed: keys.length > 0, unsavedIds: keys.filter(idOf).map(idOf) })
    ),

  /** Tells what another window has changed. Returns the way to stop. */
  watchOtherWindows: ({ onSettings, onProgression, onEverything }) =>
    onKeyChanged((key) => {
      if (key === null) onEverything();
      else if (key === SETTINGS_KEY) onSettings();
      else if (idOf(key)) onProgression(idOf(key));
    }),
};
