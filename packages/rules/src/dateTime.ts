import { DAY_MS, HOUR_MS, JST_OFFSET_MS, MINUTE_MS } from './jst';

type Day = [year: number, month: number, day: number];
type Parts = Record<string, string | undefined>;

const MAX_LENGTH = 80;
const REIWA_YEAR_ZERO = 2018;
const EXCEL_DAY_OF_1970 = 25_569;
/** Restaurants write half past one at night as 25:30. */
const LAST_HOUR = 29;

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const WEEKDAY =
  /\(?[日月火水木金土]曜日?\)?|\([日月火水木金土]\)|\(?\b(?:sun|mon|tue|wed|thu|fri|sat)[a-z]*\.?\)?,?/g;

const monthNamed = (name: string): number => MONTHS.findIndex((month) => month.startsWith(name)) + 1;
const fullYear = (year: string): number => Number(year.padStart(4, '20'));

/** Each way of writing a day at the start of a text, and every day that it could mean. */
const DAY_FORMS: [RegExp, (a: string, b: string, c: string) => Day[]][] = [
  [/^(\d{4}) ?[-/.年] ?(\d\d?) ?[-/.月] ?(\d\d?)(?!\d) ?日?/, (y, m, d) => [[+y, +m, +d]]],
  [/^(\d{4})(\d\d)(\d\d)/, (y, m, d) => [[+y, +m, +d]]],
  [
    /^(?:令和|r) ?(\d\d?) ?[-/.年] ?(\d\d?) ?[-/.月] ?(\d\d?)(?!\d) ?日?/,
    (y, m, d) => [[REIWA_YEAR_ZERO + +y, +m, +d]],
  ],
  [
    /^(\d\d?)(?:st|nd|rd|th)?[- ]([a-z]{3,})\.?,?[- ](\d{4}|\d\d)(?![\d:])/,
    (d, m, y) => [[fullYear(y), monthNamed(m), +d]],
  ],
  [/^([a-z]{3,})\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})/, (m, d, y) => [[+y, monthNamed(m), +d]]],
  [
    /^(\d\d?)[-/.](\d\d?)[-/.](\d{4})/,
    (a, b, y) => [
      [+y, +a, +b],
      [+y, +b, +a],
    ],
  ],
  [
    /^(\d\d?)[-/.](\d\d?)[-/.](\d\d?)(?!\d)/,
    (a, b, c) => [
      [2000 + +a, +b, +c],
      [2000 + +c, +a, +b],
      [2000 + +c, +b, +a],
    ],
  ],
];

const TIME_FORMS = [
  /^(?<before>午前|午後)? ?(?<hour>\d\d?)(?::(?<minute>\d\d)(?::(?<second>\d\d)(?:[.,]\d+)?)?|(?= ?[ap]m)) ?(?<after>[ap]m)?/,
  /^(?<before>午前|午後)? ?(?<hour>\d\d?)時 ?(?:(?<minute>\d\d?)分 ?(?:(?<second>\d\d?)秒)?)?/,
  /^(?<hour>\d\d)(?<minute>\d\d)(?<second>\d\d)?/,
];

/** Midnight of that day as if it were in UTC, or nothing if there is no such day. */
function midnightOf([year, month, day]: Day): number[] {
  const date = new Date(Date.UTC(year, month - 1, day));
  return year >= 1970 && year < 3000 && date.getUTCMonth() === month - 1 && date.getUTCDate() === day
    ? [date.getTime()]
    : [];
}

function clockMs({ before, after, hour = '0', minute = '0', second = '0' }: Parts): number {
  const half = before ?? after;
  // 午前12時 is noon by Japan's law and midnight on many clocks.
  const lastHour = before === '午前' ? 11 : half ? 12 : LAST_HOUR;
  if (+hour > lastHour || +minute > 59 || +second > 59) return NaN;
  const hours = half ? (+hour % 12) + (half === 'pm' || half === '午後' ? 12 : 0) : +hour;
  return hours * HOUR_MS + +minute * MINUTE_MS + +second * 1000;
}

function zoneOffsetMs(zone: string): number {
  if (/^(?:|jst|日本時間)$/.test(zone)) return JST_OFFSET_MS;
  if (/^(?:z|utc|gmt)$/.test(zone)) return 0;
  const [, sign, hours, minutes = '0'] = /^(?:utc|gmt)?([-+])(0?\d|1[0-4])(?::?([0-5]\d))?$/.exec(zone) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + +minutes * MINUTE_MS);
}

/** From UTC's midnight to what follows the day: a time and perhaps a zone, or nothing. NaN for anything else. */
function timeOfDayMs(text: string): number {
  if (!text) return -JST_OFFSET_MS;
  const time = TIME_FORMS.map((form) => form.exec(text)).find(Boolean);
  // 10:30-12:00 is a stay, not a time in a zone twelve hours behind.
  if (!time?.groups || /^\d\d?:\d\d ?- ?\d\d?:\d\d$/.test(text)) return NaN;
  return clockMs(time.groups) - zoneOffsetMs(text.slice(time[0].length).replace(/[ ()]/g, ''));
}

/**
 * Every instant that a date and time could mean, as people and spreadsheets write them: none if it
 * cannot be read, and several for the likes of 1/2/2027. It is in Japan's time unless it names a zone.
 */
export function readingsOfDateTime(written: string): number[] {
  if (written.length > MAX_LENGTH) return [];
  const text = written
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‐-―−ー]/g, '-')
    .replace(WEEKDAY, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  // An Excel date in a cell that has lost its date format.
  if (/^[45]\d{4}(?:\.\d+)?$/.test(text)) {
    return [Math.round(((+text - EXCEL_DAY_OF_1970) * DAY_MS) / 1000) * 1000 - JST_OFFSET_MS];
  }
  for (const [form, daysMeant] of DAY_FORMS) {
    const [day, a = '', b = '', c = ''] = form.exec(text) ?? [];
    if (day === undefined) continue;
    const time = timeOfDayMs(text.slice(day.length).replace(/^(?:t|,? ?(?:at )?)/, ''));
    return Number.isNaN(time)
      ? []
      : [...new Set(daysMeant(a, b, c).flatMap(midnightOf))].map((midnight) => midnight + time);
  }
  return [];
}
