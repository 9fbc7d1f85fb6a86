import { type Instant, jst } from './jst';

export type Language = 'ja' | 'en';

const JAPANESE_WEEKDAYS = '日月火水木金土';
const ENGLISH_WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Whole numbers, grouped by thousands. */
export const formatNumber = (value: number): string =>
  String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');

export const formatYen = (yen: number, language: Language): string =>
  language === 'ja' ? `${formatNumber(yen)}円` : `¥${formatNumber(yen)}`;

/** 0 is Sunday. */
export const formatWeekday = (weekday: number, language: Language): string =>
  (language === 'ja' ? JAPANESE_WEEKDAYS : ENGLISH_WEEKDAYS)[weekday] ?? '';

// Everything below shows Japan's time. A `JstDate` may stand for the instant, since it parses to 09:00 that day.

export const formatTime = (instant: Instant): string => jst(instant).format('HH:mm');

/** 1月6日(水), or Wed, Jan 6. */
export function formatDay(instant: Instant, language: Language): string {
  const day = jst(instant);
  return day.format(language === 'ja' ? `M月D日(${formatWeekday(day.day(), 'ja')})` : 'ddd, MMM D');
}

/** 2027年1月6日(水), or Wed, Jan 6, 2027. */
export function formatDate(instant: Instant, language: Language): string {
  const year = jst(instant).year();
  const day = formatDay(instant, language);
  return language === 'ja' ? `${year}年${day}` : `${day}, ${year}`;
}

export const formatDateTime = (instant: Instant, language: Language): string =>
  `${formatDate(instant, language)} ${formatTime(instant)}`;

/** 1月, or Jan. 1 is January. */
export const formatMonth = (month: number, language: Language): string =>
  jst(Date.UTC(2000, month - 1)).format(language === 'ja' ? 'M月' : 'MMM');
