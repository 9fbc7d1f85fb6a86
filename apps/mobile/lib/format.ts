import { FORMATS, type Format, type Language } from '@loyalty/rules/format';
import { useTranslation } from 'react-i18next';

/** The formatters, in the app's current language. */
export const useFormat = (): Format => FORMATS[useTranslation().i18n.language as Language];

/** Time left, as 9:05 or 13:09:05. */
export function countdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / 1000));
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  const two = (value: number): string => String(value).padStart(2, '0');
  return `${hours ? `${hours}:${two(minutes)}` : minutes}:${two(seconds % 60)}`;
}
