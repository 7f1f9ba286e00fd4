import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { type Language, LANGUAGES, resources } from './resources';

/** `i18n.language` is a full locale such as `en-GB`, which also selects date and number formats. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: { pt: ['pt-BR'], default: ['en'] },
  defaultNS: 'common',
  initAsync: false,
  // React renders strings as text, and documents escape them.
  interpolation: { escapeValue: false },
});

/** Prefers a device locale, so that its region's formats apply within the chosen language. */
export function resolveLocale(preference: Language | 'system', deviceLocales: string[]): string {
  const languages = preference === 'system' ? LANGUAGES : [preference];
  const baseLanguages = languages.map(getBaseLanguage);
  return (
    deviceLocales.find(locale => baseLanguages.includes(getBaseLanguage(locale))) ?? languages[0]
  );
}

function getBaseLanguage(locale: string): string {
  return locale.replace(/-.*/, '');
}
