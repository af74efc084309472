import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { englishText } from './en';

import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en-AU',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: englishText } },
  // React Native renders plain text, and the pack escapes values when it builds its HTML.
  interpolation: { escapeValue: false, defaultVariables: englishText.terminology.aged_care },
});

/** Makes `{{client}}`, `{{Client}}`, `{{clients}}` and `{{Clients}}` follow `sector` in all text. */
export function applySectorTerminology(sector) {
  i18n.options.interpolation.defaultVariables = englishText.terminology[sector];
  i18n.emit('languageChanged', i18n.language);
}
