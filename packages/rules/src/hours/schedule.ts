import type { JstDate } from '../jst';

/**
 * Times are `HH:MM`. A range belongs to the day it opens on: a close that is not later than the
 * open falls on the next day, so equal times mean 24 hours. Hours past 24 appear only where the
 * clock alone could not say it: an opening after midnight, or a range longer than a day.
 */
export interface HoursRange {
  open: string;
  close: string;
  lastOrder: string | null;
}

interface WeekdayRange extends HoursRange {
  /** 0 is Sunday. */
  weekday: number;
}

export interface SpecialDate {
  date: JstDate;
  /** Empty when the branch is closed that day. */
  hours: HoursRange[];
}

export interface RegularHours {
  hours: WeekdayRange[];
  /** Weekdays that are closed even on a holiday or its eve (定休日). */
  daysOff: number[];
  /** Null follows the weekday. Empty makes holidays regular days off. */
  holidayHours: HoursRange[] | null;
  /** Null follows the holiday or the weekday. */
  holidayEveHours: HoursRange[] | null;
}

/** A store from `/stores` is one. */
export interface Schedule extends RegularHours {
  specialDates: SpecialDate[];
}

export type Holidays = ReadonlySet<JstDate>;

export const DAY_MINUTES = 24 * 60;
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;

/** Minutes from the midnight that starts the range's day. */
export interface MinuteRange {
  open: number;
  close: number;
  lastOrder: number | null;
}

const digitAt = (time: string, index: number): number => time.charCodeAt(index) - 48;

// Runs for every branch on every keystroke of a search, so it makes no substrings.
const minutesOf = (time: string): number =>
  digitAt(time, 0) * 600 + digitAt(time, 1) * 60 + digitAt(time, 3) * 10 + digitAt(time, 4);

const pad = (value: number): string => String(value).padStart(2, '0');

export const clockOf = (minutes: number): string => `${pad(Math.floor(minutes / 60))}:${pad(minutes % 60)}`;

/** The first moment after `start` that a clock shows `minutes`. */
export function firstAfter(start: number, minutes: number): number {
  return minutes > start ? minutes : firstAfter(start, minutes + DAY_MINUTES);
}

export function toMinuteRange(range: HoursRange): MinuteRange {
  const open = minutesOf(range.open);
  return {
    open,
    close: firstAfter(open, minutesOf(range.close)),
    lastOrder: range.lastOrder === null ? null : firstAfter(open, minutesOf(range.lastOrder)),
  };
}

export function toHoursRange({ open, close, lastOrder }: MinuteRange): HoursRange {
  const onTheClock = (minutes: number): string =>
    clockOf(minutes - open > DAY_MINUTES ? minutes : minutes % DAY_MINUTES);
  return {
    open: clockOf(open),
    close: onTheClock(close),
    lastOrder: lastOrder === null ? null : onTheClock(lastOrder),
  };
}

export const isAllDay = (range: HoursRange): boolean => range.open === '00:00' && range.close === '00:00';

/** A weekday's usual ranges, for showing the week. Empty on a day off. */
export const weekdayHours = (schedule: RegularHours, weekday: number): HoursRange[] =>
  schedule.daysOff.includes(weekday) ? [] : schedule.hours.filter((range) => range.weekday === weekday);

/** False means "hours not listed", which must never be shown as closed. */
export const hasRegularHours = (schedule: RegularHours): boolean =>
  schedule.hours.length > 0 ||
  Boolean(schedule.holidayHours?.length || schedule.holidayEveHours?.length) ||
  schedule.daysOff.length === WEEKDAYS.length;
