import { type Language, LANGUAGES } from '@loyalty/rules/format';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { storage } from './storage';

const STORAGE_KEY = 'language';

function firstLanguage(): Language {
  const asked = new URLSearchParams(location.search).get('lang');
  return (asked ?? storage.read(STORAGE_KEY) ?? navigator.language).startsWith('ja') ? 'ja' : 'en';
}

i18next.on('languageChanged', (language) => (document.documentElement.lang = language));
void i18next.use(initReactI18next).init({
  lng: firstLanguage(),
  resources: {},
  keySeparator: false,
  nsSeparator: false,
  // React escapes what it shows.
  interpolation: { escapeValue: false },
  showSupportNotice: false,
});

export function chooseLanguage(language: Language): void {
  storage.write(STORAGE_KEY, language);
  void i18next.changeLanguage(language);
}

export const useLanguage = (): Language => useTranslation().i18n.language as Language;

export type Wording = Record<Language, string>;
type Translate<Key extends string> = (key: Key, values?: Record<string, string | number>) => string;

/**
 * Declares an area's wording and returns the hook that reads it. `{{name}}` takes a value, and a
 * `key_one` beside `key` is used in English when `count` is 1. An entry point carries only the areas it imports.
 */
export function defineText<Key extends string>(
  area: string,
  text: Record<Key, Wording>,
): () => Translate<Key> {
  for (const language of LANGUAGES) {
    const entries = Object.entries<Wording>(text).map(([key, wording]) => [key, wording[language]]);
    i18next.addResourceBundle(language, area, Object.fromEntries(entries));
  }
  return function useText() {
    return useTranslation(area).t as Translate<Key>;
  };
}
