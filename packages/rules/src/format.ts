import { type Instant, jst } from './jst';

export const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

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
function formatDate(instant: Instant, language: Language): string {
  const year = jst(instant).year();
  const day = formatDay(instant, language);
  return language === 'ja' ? `${year}年${day}` : `${day}, ${year}`;
}

const formatDateTime = (instant: Instant, language: Language): string =>
  `${formatDate(instant, language)} ${formatTime(instant)}`;

/** 1月, or Jan. 1 is January. */
export const formatMonth = (month: number, language: Language): string =>
  jst(Date.UTC(2000, month - 1)).format(language === 'ja' ? 'M月' : 'MMM');

/** The formatters bound to one language. `day` is `date` without the year. */
export type Format = { language: Language } & Record<
  'number' | 'yen' | 'weekday',
  (value: number) => string
> &
  Record<'time' | 'day' | 'date' | 'dateTime', (instant: Instant) => string>;

const formatFor = (language: Language): Format => ({
  language,
  number: formatNumber,
  time: formatTime,
  yen: (amount) => formatYen(amount, language),
  date: (instant) => formatDate(instant, language),
  day: (instant) => formatDay(instant, language),
  dateTime: (instant) => formatDateTime(instant, language),
  weekday: (weekday) => formatWeekday(weekday, language),
});

export const FORMATS: Record<Language, Format> = { ja: formatFor('ja'), en: formatFor('en') };
