import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { parseChord, symbolProblem } from '../../engine';
import { useSettingsStore } from '../../stores/settingsStore';
import { refusalText } from '../../utils/refusalText';

const EMPTY = { text: '', error: null, refusal: null };

/**
 * A symbol as it is being typed. `take()` hands it to `onChord(chord)`, which gives whether it was
 * taken, and is true if nothing is left waiting. Refused `text` stays, with its `error`, until the
 * language changes or the `current` chord is edited in some other way.
 */
export function useTypedChord(onChord, current) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const [{ text, error, refusal }, setEntry] = useState(EMPTY);
  if (refusal && (refusal.current !== current || refusal.language !== language)) setEntry(EMPTY);

  function take() {
    if (text.trim() === '') return true;
    const { notation } = useSettingsStore.getState();
    const chord = parseChord(text, { notation });
    const isTaken = Boolean(chord && onChord(chord));
    const why = chord ? null : refusalText(t, text, symbolProblem(text, { notation }));
    setEntry(isTaken ? EMPTY : { text, error: why, refusal: { current, language } });
    if (isTaken) Keyboard.dismiss();
    return isTaken;
  }

  return {
    text,
    error,
    take,
    setText: (typed) => setEntry({ ...EMPTY, text: typed }),
    /** Gives `edit`, made to act on what has been typed, unless that was refused already. */
    before:
      (edit) =>
      (...args) => {
        if (!refusal) take();
        return edit(...args);
      },
  };
}
