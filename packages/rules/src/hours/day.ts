import { addDays, DAY_MS, type JstDate, MINUTE_MS, startOfJstDate, weekdayOf } from '../jst';
import {
  hasRegularHours,
  type Holidays,
  type HoursRange,
  type Schedule,
  toMinuteRange,
  weekdayHours,
} from './schedule';

interface DayHours {
  /** Which of the branch's rules gave the ranges. */
  kind: 'special' | 'unlisted' | 'dayOff' | 'holidayEve' | 'holiday' | 'weekday';
  ranges: HoursRange[];
}

/** A range on a given date, in milliseconds since the epoch. Opening is inclusive, closing exclusive. */
export interface OpenSpan {
  opensAt: number;
  closesAt: number;
  lastOrderAt: number | null;
}

interface CalendarDay {
  date: JstDate;
  tomorrow: JstDate;
  weekday: number;
  startsAt: number;
}

const FIRST_DATE = '1970-01-01';
const FIRST_DAY_STARTS_AT = startOfJstDate(FIRST_DATE);
const MAX_REMEMBERED_DAYS = 2000;
const calendar = new Map<number, CalendarDay>();

/** Days are numbered so that walking through them, for thousands of branches, parses no dates. */
export const dayNumberAt = (ms: number): number => Math.floor((ms - FIRST_DAY_STARTS_AT) / DAY_MS);

export function calendarDay(dayNumber: number): CalendarDay {
  const known = calendar.get(dayNumber);
  if (known) return known;
  if (calendar.size >= MAX_REMEMBERED_DAYS) calendar.clear();
  const date = addDays(FIRST_DATE, dayNumber);
  const day = { date, tomorrow: addDays(date, 1), weekday: weekdayOf(date), startsAt: startOfJstDate(date) };
  calendar.set(dayNumber, day);
  return day;
}

/** The hours that a date gets: the first of these rules that the branch has. */
export function hoursOn(schedule: Schedule, holidays: Holidays, date: JstDate): DayHours {
  return hoursOnDay(schedule, holidays, calendarDay(dayNumberAt(startOfJstDate(date))));
}

export function hoursOnDay(schedule: Schedule, holidays: Holidays, day: CalendarDay): DayHours {
  const special = schedule.specialDates.find(({ date }) => date === day.date);
  if (special) return { kind: 'special', ranges: special.hours };
  if (!hasRegularHours(schedule)) return { kind: 'unlisted', ranges: [] };

  const holidayHours = schedule.holidayHours && holidays.has(day.date) ? schedule.holidayHours : null;
  if (schedule.daysOff.includes(day.weekday) || holidayHours?.length === 0) {
    return { kind: 'dayOff', ranges: [] };
  }
  if (schedule.holidayEveHours && holidays.has(day.tomorrow)) {
    return { kind: 'holidayEve', ranges: schedule.holidayEveHours };
  }
  if (holidayHours) return { kind: 'holiday', ranges: holidayHours };
  return { kind: 'weekday', ranges: weekdayHours(schedule, day.weekday) };
}

/** The spans that open on a date, earliest first. They may end on the next one. */
export function spansOn(schedule: Schedule, holidays: Holidays, date: JstDate): OpenSpan[] {
  return spansOnDay(schedule, holidays, calendarDay(dayNumberAt(startOfJstDate(date))));
}

export function spansOnDay(schedule: Schedule, holidays: Holidays, day: CalendarDay): OpenSpan[] {
  return hoursOnDay(schedule, holidays, day).ranges.map((range) => {
    const { open, close, lastOrder } = toMinuteRange(range);
    return {
      opensAt: day.startsAt + open * MINUTE_MS,
      closesAt: day.startsAt + close * MINUTE_MS,
      lastOrderAt: lastOrder === null ? null : day.startsAt + lastOrder * MINUTE_MS,
    };
  });
}
