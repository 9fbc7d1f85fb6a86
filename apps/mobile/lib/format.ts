import {
  formatDate,
  formatDateTime,
  formatDay,
  formatNumber,
  formatTime,
  formatWeekday,
  formatYen,
} from '@loyalty/rules/format';
import type { Instant } from '@loyalty/rules/jst';
import { useTranslation } from 'react-i18next';
import type { Language } from './i18n/languages';

const formatFor = (language: Language) => ({
  language,
  number: formatNumber,
  time: formatTime,
  yen: (amount: number): string => formatYen(amount, language),
  date: (instant: Instant): string => formatDate(instant, language),
  day: (instant: Instant): string => formatDay(instant, language),
  dateTime: (instant: Instant): string => formatDateTime(instant, language),
  weekday: (weekday: number): string => formatWeekday(weekday, language),
});

export type Format = ReturnType<typeof formatFor>;

const FORMATS = { en: formatFor('en'), ja: formatFor('ja') };

/** The formatters, in the app's current language. */
export const useFormat = (): Format => FORMATS[useTranslation().i18n.language as Language];

/** Time left, as 9:05 or 13:09:05. */
export function countdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / 1000));
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  const two = (value: number): string => String(value).padStart(2, '0');
  return `${hours ? `${hours}:${two(minutes)}` : minutes}:${two(seconds % 60)}`;
}
