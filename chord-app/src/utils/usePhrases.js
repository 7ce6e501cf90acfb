import { useSyncExternalStore } from 'react';

import { createMemo } from '../engine';
import i18n from '../locales/i18n';

const remember = createMemo(2000);

const phrase = (key, values) =>
  remember(i18n.language + key + JSON.stringify(values), () => i18n.t(key, values));

function onLanguage(listener) {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** A `t` that remembers its answers, for cards and columns that say the same few things many times. */
export function usePhrases() {
  useSyncExternalStore(onLanguage, () => i18n.language);
  return phrase;
}
