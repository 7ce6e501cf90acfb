// expo-localization reads the same list, but then loads each language's number formats, which is slow.
export const deviceLanguages = () => navigator.languages.map((tag) => tag.split('-')[0]);

/** Tells screen readers, and the browser's choice of fonts, which language the page is in. */
export function declareLanguage(code) {
  document.documentElement.lang = code;
}
