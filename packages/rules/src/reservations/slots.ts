import { spansOn } from '../hours/day';
import type { Holidays, Schedule } from '../hours/schedule';
import { addDays, type JstDate, jstDate } from '../jst';
import { type Channel, LAST_SLOT_BEFORE_CLOSING_MS, SLOT_MS, WINDOWS } from './limits';

export interface Calendar {
  schedule: Schedule;
  holidays: Holidays;
}

/** When parties may arrive during one range of hours. Both ends are inclusive. */
export interface Seating {
  first: number;
  last: number;
}

export function seatingsOn({ schedule, holidays }: Calendar, date: JstDate): Seating[] {
  const spans = spansOn(schedule, holidays, date);
  const following = [...spans, ...spansOn(schedule, holidays, addDays(date, 1))];
  return spans.map(({ opensAt, closesAt, lastOrderAt }) => {
    // A range that runs straight into the next, as a 24-hour branch's does at midnight, is not closing.
    const doorsCloseAt = following.reduce(
      (end, next) => (next.opensAt <= end ? Math.max(end, next.closesAt) : end),
      closesAt,
    );
    const last = Math.min(closesAt - 1, doorsCloseAt - LAST_SLOT_BEFORE_CLOSING_MS, lastOrderAt ?? Infinity);
    return { first: opensAt, last };
  });
}

/** The starting times of the hours that open on `date`, free or not, earliest first. */
export function slotsOn(calendar: Calendar, date: JstDate, now: number, channel: Channel): number[] {
  const { leadMs, daysAhead } = WINDOWS[channel];
  if (date > addDays(jstDate(now), daysAhead)) return [];
  const slots = new Set<number>();
  for (const { first, last } of seatingsOn(calendar, date)) {
    for (let slot = first; slot <= last; slot += SLOT_MS) if (slot >= now + leadMs) slots.add(slot);
  }
  return [...slots].sort((a, b) => a - b);
}

/** The dates whose hours can reach an instant: its own, and the night before. */
export const datesReaching = (instant: number): [today: JstDate, yesterday: JstDate] => [
  jstDate(instant),
  addDays(jstDate(instant), -1),
];

/** The date that a slot belongs to, or undefined when the time is no slot. */
export function dateOfSlot(
  calendar: Calendar,
  startsAt: number,
  now: number,
  channel: Channel,
): JstDate | undefined {
  return datesReaching(startsAt).find((date) => slotsOn(calendar, date, now, channel).includes(startsAt));
}

/** The date that a branch is working on: still yesterday, until last night's hours end. */
export function workingDate({ schedule, holidays }: Calendar, now: number): JstDate {
  const [today, yesterday] = datesReaching(now);
  return spansOn(schedule, holidays, yesterday).some(({ closesAt }) => closesAt > now) ? yesterday : today;
}

/** The dates that a diner may pick from. Last night is among them while it has a slot left. */
export function onlineDates(calendar: Calendar, now: number): JstDate[] {
  const [today, yesterday] = datesReaching(now);
  const coming = Array.from({ length: WINDOWS.online.daysAhead + 1 }, (_, days) => addDays(today, days));
  return slotsOn(calendar, yesterday, now, 'online').length > 0 ? [yesterday, ...coming] : coming;
}
