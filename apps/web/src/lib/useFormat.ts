import {
  formatDate,
  formatDateTime,
  formatDay,
  formatNumber,
  formatTime,
  formatYen,
} from '@loyalty/rules/format';
import type { Instant } from '@loyalty/rules/jst';
import { useLanguage } from './i18n';

export type Format = Record<'yen' | 'number', (value: number) => string> &
  Record<'day' | 'date' | 'time' | 'dateTime', (instant: Instant) => string>;

/** Yen, and Japan's dates and times, in the reader's language. `day` is `date` without the year. */
export function useFormat(): Format {
  const language = useLanguage();
  return {
    yen: (yen) => formatYen(yen, language),
    number: formatNumber,
    day: (instant) => formatDay(instant, language),
    date: (instant) => formatDate(instant, language),
    time: formatTime,
    dateTime: (instant) => formatDateTime(instant, language),
  };
}
