import { formatWeekday, type Language } from '../format';
import { HOLIDAY, HOLIDAY_EVE } from './days';
import type { WrittenHours } from './read';
import {
  clockOf,
  DAY_MINUTES,
  type HoursRange,
  isAllDay,
  type RegularHours,
  toMinuteRange,
  weekdayHours,
  WEEKDAYS_FROM_MONDAY,
} from './schedule';

const WORDS = {
  ja: { to: '～', and: '・', allDay: '24時間営業', closed: '休業', holiday: '祝日', eve: '祝前日' },
  en: {
    to: '-',
    and: ', ',
    allDay: 'Open 24 hours',
    closed: 'Closed',
    holiday: 'Holidays',
    eve: 'Holiday eves',
  },
} as const;

function writeRange(range: HoursRange, language: Language): string {
  const { to, allDay } = WORDS[language];
  if (isAllDay(range) && range.lastOrder === null) return allDay;
  const { open, close, lastOrder } = toMinuteRange(range);
  // Counting on past 24:00 leaves no doubt about the day. A full 24 hours could pass 36:00, so it repeats the clock.
  const write = (minutes: number): string =>
    clockOf(close - open === DAY_MINUTES && minutes > 36 * 60 ? minutes - DAY_MINUTES : minutes);
  const times = `${clockOf(open)}${to}${write(close)}`;
  return lastOrder === null ? times : `${times} (L.O. ${write(lastOrder)})`;
}

/** One day's ranges, in a form that `readDayHours` reads back the same. */
export const writeDayHours = (ranges: HoursRange[], language: Language): string =>
  ranges.map((range) => writeRange(range, language)).join(' / ') || WORDS[language].closed;

/** Three or more weekdays in a row become a span. */
function writeDays(days: number[], language: Language): string {
  const { to, and, holiday, eve } = WORDS[language];
  const nameOf = (day: number): string =>
    day === HOLIDAY ? holiday : day === HOLIDAY_EVE ? eve : formatWeekday(day, language);

  const runs: number[][] = [];
  for (const day of days) {
    const run = runs.at(-1);
    const last = run?.at(-1) ?? 0;
    if (run && last > 0 && last < HOLIDAY && day === (last + 1) % 7) run.push(day);
    else runs.push([day]);
  }
  return runs
    .map((run) => run.map(nameOf))
    .map((names) => (names.length > 2 ? `${names[0]}${to}${names.at(-1)}` : names.join(and)))
    .join(and);
}

/** Hours in one plain form, a line for each group of days. `readHours` reads it back the same. */
export function writeHours(regular: RegularHours, language: Language): WrittenHours {
  const rangesByDay: [day: number, ranges: HoursRange[] | null][] = [
    ...WEEKDAYS_FROM_MONDAY.map((day): [number, HoursRange[]] => [day, weekdayHours(regular, day)]),
    [HOLIDAY, regular.holidayHours],
    [HOLIDAY_EVE, regular.holidayEveHours],
  ];
  const daysByHours = new Map<string, number[]>();
  for (const [day, ranges] of rangesByDay) {
    if (!ranges?.length) continue;
    const text = writeDayHours(ranges, language);
    daysByHours.set(text, [...(daysByHours.get(text) ?? []), day]);
  }

  const daysOff: number[] = WEEKDAYS_FROM_MONDAY.filter((day) => regular.daysOff.includes(day));
  if (regular.holidayHours?.length === 0) daysOff.push(HOLIDAY);
  return {
    hours: [...daysByHours].map(([text, days]) => `${writeDays(days, language)} ${text}`).join('\n'),
    closed: writeDays(daysOff, language),
  };
}
