// Hermes has no Intl.PluralRules of its own.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { LANGUAGES } from '../constants/languages';
import de from './de';
import en from './en';
import es from './es';
import fr from './fr';
import ja from './ja';
import pt from './pt';

/** The first of the device's languages that the app speaks, or English. */
export const deviceLanguage = () =>
  getLocales()
    .map(({ languageCode }) => languageCode)
    .find((code) => code in LANGUAGES) ?? 'en';

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    Object.entries({ en, es, fr, de, pt, ja }).map(([code, translation]) => [code, { translation }])
  ),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React draws strings as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
});

export default i18n;
