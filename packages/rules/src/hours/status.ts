import { DAY_MS, HOUR_MS } from '../jst';
import { calendarDay, dayNumberAt, hoursOnDay, type OpenSpan, spansOnDay } from './day';
import type { Holidays, Schedule } from './schedule';

/** Instants are milliseconds since the epoch. */
export type OpenStatus =
  | { state: 'unlisted' }
  | {
      state: 'open';
      /** Null when it stays open for the next week: "open 24 hours". */
      closesAt: number | null;
      /** Of the range that ends at `closesAt`. It may have passed already. */
      lastOrderAt: number | null;
      closingSoon: boolean;
    }
  | {
      state: 'closed';
      /** Null when no opening is known within a year. */
      opensAt: number | null;
    };

const CLOSING_SOON_MS = HOUR_MS;
const CLOSING_HORIZON_MS = 7 * DAY_MS;
const OPENING_HORIZON_DAYS = 366;

/** Of the spans that cover the instant, the one that closes last. No range outlasts the next day. */
function spanCovering(schedule: Schedule, holidays: Holidays, at: number): OpenSpan | null {
  const today = dayNumberAt(at);
  let covering: OpenSpan | null = null;
  for (let day = today - 1; day <= today; day++) {
    for (const span of spansOnDay(schedule, holidays, calendarDay(day))) {
      if (span.opensAt <= at && span.closesAt > (covering?.closesAt ?? at)) covering = span;
    }
  }
  return covering;
}

/** Ranges that touch or overlap are one stretch to a diner, so it follows them to the last. */
function lastSpanOfStretch(
  schedule: Schedule,
  holidays: Holidays,
  span: OpenSpan,
  horizon: number,
): OpenSpan | null {
  if (span.closesAt > horizon) return null;
  const next = spanCovering(schedule, holidays, span.closesAt);
  return next ? lastSpanOfStretch(schedule, holidays, next, horizon) : span;
}

function nextOpening(schedule: Schedule, holidays: Holidays, now: number): number | null {
  const today = dayNumberAt(now);
  let first = Infinity;
  for (let day = today - 1; day <= today + OPENING_HORIZON_DAYS && calendarDay(day).startsAt < first; day++) {
    for (const { opensAt } of spansOnDay(schedule, holidays, calendarDay(day))) {
      if (opensAt > now && opensAt < first) first = opensAt;
    }
  }
  return first === Infinity ? null : first;
}

/** Open or closed at an instant, and the next change. */
export function statusAt(schedule: Schedule, holidays: Holidays, now: number): OpenStatus {
  const span = spanCovering(schedule, holidays, now);
  if (span) {
    const last = lastSpanOfStretch(schedule, holidays, span, now + CLOSING_HORIZON_MS);
    return {
      state: 'open',
      closesAt: last?.closesAt ?? null,
      lastOrderAt: last?.lastOrderAt ?? null,
      closingSoon: last !== null && last.closesAt - now <= CLOSING_SOON_MS,
    };
  }
  if (hoursOnDay(schedule, holidays, calendarDay(dayNumberAt(now))).kind === 'unlisted') {
    return { state: 'unlisted' };
  }
  return { state: 'closed', opensAt: nextOpening(schedule, holidays, now) };
}

/** Whether any listed range covers the instant. Cheaper than the status, for filtering. */
export const isOpenAt = (schedule: Schedule, holidays: Holidays, now: number): boolean =>
  spanCovering(schedule, holidays, now) !== null;
