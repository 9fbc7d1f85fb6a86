import { type Format, FORMATS } from '@loyalty/rules/format';
import { useLanguage } from './i18n';

/** Yen, and Japan's dates and times, in the reader's language. */
export const useFormat = (): Format => FORMATS[useLanguage()];
