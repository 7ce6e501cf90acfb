// Hermes has no Intl.PluralRules of its own.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';

/** The codes of the device's languages, the preferred one first. */
export const deviceLanguages = () => getLocales().map(({ languageCode }) => languageCode);

/** A phone's screen reader keeps its own voice. */
export const declareLanguage = () => {};
