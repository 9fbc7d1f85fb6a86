import { LANGUAGES, type Language } from '@loyalty/rules/format';
import { getLocales } from 'expo-localization';
import i18next, { type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { isWeb } from '../env';
import { areas } from './areas';
import type { Strings } from './languages';

type Areas = typeof areas;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof Areas]: Record<keyof Areas[Area], string> } };
  }
}

export type StringKey = ParseKeys;

const inLanguage = (language: Language): Record<string, Record<string, string>> =>
  Object.fromEntries(
    Object.entries<Strings>(areas).map(([area, strings]) => [
      area,
      Object.fromEntries(Object.entries(strings).map(([key, text]) => [key, text[language]])),
    ]),
  );

const deviceLanguage = (): Language =>
  getLocales()
    .map(({ languageCode }) => LANGUAGES.find((language) => language === languageCode))
    .find(Boolean) ?? 'en';

void i18next.use(initReactI18next).init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: inLanguage(language) }]),
  ),
  lng: deviceLanguage(),
  initAsync: false,
  showSupportNotice: false,
  interpolation: { escapeValue: false },
});

/** Null follows the device. */
export async function applyLanguage(chosen: Language | null): Promise<void> {
  const language = chosen ?? deviceLanguage();
  // The browser picks Japanese glyph shapes and line breaks by the page's language.
  if (isWeb) document.documentElement.lang = language;
  await i18next.changeLanguage(language);
}
