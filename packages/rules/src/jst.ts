import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** Milliseconds since the epoch, or ISO 8601 with an offset. */
export type Instant = number | string;
/** A calendar day in Japan, `YYYY-MM-DD`. */
export type JstDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const JST_OFFSET_MS = 9 * HOUR_MS;
const BUSINESS_DAY_STARTS_MS = 5 * HOUR_MS;

export const toMs = (instant: Instant): number =>
  typeof instant === 'number' ? instant : Date.parse(instant);

export const toIso = (instant: Instant): string => new Date(instant).toISOString();

const wallClockMs = (instant: Instant): number => toMs(instant) + JST_OFFSET_MS;

/**
 * Japan's wall clock, for reading and formatting only. Japan has no daylight saving, and dayjs's
 * timezone plugin is wrong around the device's own change of clocks, so the offset is added to UTC.
 */
export const jst = (instant: Instant): Dayjs => dayjs.utc(wallClockMs(instant));

export const jstDate = (instant: Instant): JstDate => toIso(wallClockMs(instant)).slice(0, 10);

export const startOfJstDate = (date: JstDate): number => Date.parse(date) - JST_OFFSET_MS;

export const addDays = (date: JstDate, days: number): JstDate =>
  jstDate(startOfJstDate(date) + days * DAY_MS);

/** 0 is Sunday. */
export const weekdayOf = (date: JstDate): number => new Date(date).getUTCDay();

export const nextJstMidnight = (instant: Instant): number => startOfJstDate(jstDate(instant)) + DAY_MS;

/** Reports count by business day, which ends at 05:00 so that one night is one day. */
export const businessDay = (instant: Instant): JstDate => jstDate(toMs(instant) - BUSINESS_DAY_STARTS_MS);

export const startOfBusinessDay = (date: JstDate): number => startOfJstDate(date) + BUSINESS_DAY_STARTS_MS;
