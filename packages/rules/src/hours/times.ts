import { matchAt } from './days';
import { refuse } from './problems';
import { DAY_MINUTES, firstAfter, type MinuteRange } from './schedule';

/** A time as it was written, before its range says which half of which day it is in. */
export interface WrittenTime {
  text: string;
  minutes: number;
  half: 'am' | 'pm' | null;
  nextDay: boolean;
  /** A leading zero, as in 02:00, shows that the writer uses the 24-hour clock. */
  padded: boolean;
}

const HOUR = 60;
const NOON = 12 * HOUR;
const LATEST_CLOSE = 36 * HOUR;

const TIME = new RegExp(
  '(?<nextDay>翌日?の?\\s*)?(?<before>午前|午後|深夜|早朝|夕方|朝|昼|夜|[ap]\\.?m\\.?)?\\s*(?:' +
    [
      '(?<h1>\\d{1,2})\\s?[:;]\\s?(?<m1>\\d\\d)(?:時(?!間|短)|分)?',
      '(?<h2>\\d{1,2})時(?!間)(?:\\s?(?<m2>\\d{1,2})分|(?<m3>\\d\\d)(?![\\d時:])|(?<halfPast>半))?',
      '(?<h3>\\d\\d)(?<m4>\\d\\d)(?=\\s*(?:$|[\\s~〜∼\\-/、,(]))',
      // A bare number is an hour only where nothing makes it a date, a count or a length of time.
      '(?<h4>\\d{1,2})(?=\\s*(?:$|[~〜∼\\-、,()]|から|[ap]\\.?m)|\\s+[\\d月火水木金土日祝平]|\\n)',
    ].join('|') +
    ')(?<after>[ap]\\.?m\\.?(?!\\d)| [ap]\\.?m\\.?(?!\\s*\\d))?',
  'iy',
);

function halfOf(word: string, hour: number): WrittenTime['half'] {
  if (/^(?:午前|早?朝|a)/i.test(word)) return 'am';
  if (/^(?:午後|夕方|p)/i.test(word)) return 'pm';
  if (word === '深夜') return hour < 7 ? 'am' : 'pm';
  if (word === '夜') return hour < 4 ? 'am' : 'pm';
  return word === '昼' && hour > 0 && hour < 4 ? 'pm' : null;
}

export function timeAt(text: string, at: number): WrittenTime | null {
  const match = matchAt(TIME, text, at);
  if (!match?.groups) return null;
  const { nextDay, before, after, h1, h2, h3, h4, m1, m2, m3, m4, halfPast } = match.groups;
  const hour = h1 ?? h2 ?? h3 ?? h4 ?? '';
  const minute = halfPast ? 30 : Number(m1 ?? m2 ?? m3 ?? m4 ?? 0);
  const minutes = Number(hour) * HOUR + minute;
  if (minute >= HOUR || minutes > LATEST_CLOSE) refuse('impossibleTime', match[0]);
  return {
    text: match[0],
    minutes,
    half: minutes < NOON + HOUR ? halfOf(before ?? after?.trim() ?? '', Number(hour)) : null,
    nextDay: nextDay !== undefined || (before === '深夜' && Number(hour) < 7),
    padded: hour.startsWith('0'),
  };
}

const onTwelveHourDial = (time: WrittenTime): boolean =>
  time.half === null && !time.nextDay && !time.padded && time.minutes >= HOUR && time.minutes < NOON + HOUR;

function openingOf(time: WrittenTime, quote: string): number {
  // 午前12時 is noon to some writers and midnight to others.
  if (time.half === 'am' && time.minutes >= NOON) refuse('morningOrEvening', quote);
  const minutes = time.half === 'pm' ? (time.minutes % NOON) + NOON : time.minutes;
  return time.nextDay && minutes < DAY_MINUTES ? minutes + DAY_MINUTES : minutes;
}

/** Whether a close that falls on the next morning could as well mean the same afternoon or evening. */
function couldBeSameDay(open: number, close: number): boolean {
  const sameDayLength = close + NOON - open;
  return sameDayLength > 0 && (open < 13 * HOUR || sameDayLength >= 3 * HOUR || close >= 9 * HOUR);
}

function closingOf(from: WrittenTime, to: WrittenTime, open: number, quote: string): number {
  const { minutes, half } = to;
  if (half && (minutes >= NOON || (half === 'pm' && minutes < HOUR))) {
    // Twelve o'clock, whichever half it is given, is midnight after an afternoon opening.
    if (open >= NOON + HOUR) return DAY_MINUTES + (minutes % NOON);
    refuse('morningOrEvening', quote);
  }
  const clock = half === 'pm' ? minutes + NOON : minutes;
  if (to.nextDay && clock < DAY_MINUTES) {
    if (clock > open) refuse('morningOrEvening', quote);
    return clock + DAY_MINUTES;
  }
  if (onTwelveHourDial(to)) {
    if (from.half === 'pm' && clock + NOON > open) return clock + NOON;
    if (clock < open && couldBeSameDay(open, clock)) refuse('morningOrEvening', quote);
  }
  if (half === 'am' && clock <= open && clock >= 9 * HOUR) refuse('morningOrEvening', quote);
  return firstAfter(open, clock);
}

/** "5:30-11:00" is breakfast at a hotel and dinner at a bar. */
export const couldBeEvening = (from: WrittenTime, to: WrittenTime): boolean =>
  onTwelveHourDial(from) && onTwelveHourDial(to) && from.minutes < 7 * HOUR && from.minutes !== to.minutes;

export function rangeBetween(from: WrittenTime, to: WrittenTime, quote: string): MinuteRange {
  const open = openingOf(from, quote);
  const close = closingOf(from, to, open, quote);
  const isFullDay = close - open === DAY_MINUTES && open < DAY_MINUTES;
  if (close > LATEST_CLOSE && !isFullDay) refuse('impossibleTime', quote);
  return { open, close, lastOrder: null };
}

/** Where a last order falls in a range, or null if it is outside. */
export function lastOrderIn(range: MinuteRange, time: WrittenTime): number | null {
  const clock = time.half === 'pm' && time.minutes < NOON ? time.minutes + NOON : time.minutes;
  const lastOrder = firstAfter(time.nextDay ? Math.max(range.open, DAY_MINUTES - 1) : range.open, clock);
  return lastOrder <= range.close ? lastOrder : null;
}
