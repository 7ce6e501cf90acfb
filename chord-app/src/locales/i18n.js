import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { LANGUAGES } from '../constants/languages';
import { declareLanguage, deviceLanguages } from './device';

const STRINGS = {
  en: () => require('./en.json'),
  es: () => require('./es.json'),
  fr: () => require('./fr.json'),
  de: () => require('./de.json'),
  pt: () => require('./pt.json'),
  ja: () => require('./ja.json'),
};

/** A language is part of the app, so it is there at once, but it is read only when first spoken. */
const resourceOf = (code) => ({
  get translation() {
    return STRINGS[code]();
  },
});

/** The first of the device's languages that the app speaks, or English. */
export const deviceLanguage = () => deviceLanguages().find((code) => code in LANGUAGES) ?? 'en';

const i18n = createInstance();

i18n.on('languageChanged', declareLanguage);
i18n.use(initReactI18next).init({
  resources: Object.fromEntries(Object.keys(LANGUAGES).map((code) => [code, resourceOf(code)])),
  lng: deviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React draws strings as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
});

export default i18n;
