import { freeSeats, type Hold } from './seats';
import { type Calendar, datesReaching, seatingsOn } from './slots';

export const STRANDED_REASONS = ['closedDown', 'bookingOff', 'hours', 'seats'] as const;
export type StrandedReason = (typeof STRANDED_REASONS)[number];

export interface Terms extends Calendar {
  seats: number | null;
  closedDown: boolean;
}

/** A time off the half-hour grid still fits: opening at 17:15 in place of 17:00 does not strand 19:00. */
const isSeating = (calendar: Calendar, time: number): boolean =>
  datesReaching(time).some((date) =>
    seatingsOn(calendar, date).some(({ first, last }) => first <= time && time <= last),
  );

/**
 * The coming holds that a branch's present terms no longer fit, and why. `holds` are in the order they
 * were made: parties already at their tables keep their seats, and then whoever booked first does.
 */
export function findStranded<H extends Hold>(
  terms: Terms,
  holds: readonly H[],
  now: number,
): Map<H, StrandedReason> {
  const seated: Hold[] = holds.filter((hold) => hold.startsAt <= now);
  const fitsHours = new Map<number, boolean>();

  function reasonFor({ startsAt, party }: Hold): StrandedReason | null {
    if (terms.closedDown) return 'closedDown';
    if (terms.seats === null) return 'bookingOff';
    if (!fitsHours.has(startsAt)) fitsHours.set(startsAt, isSeating(terms, startsAt));
    if (!fitsHours.get(startsAt)) return 'hours';
    return freeSeats(terms.seats, seated, startsAt) < party ? 'seats' : null;
  }

  const stranded = new Map<H, StrandedReason>();
  for (const hold of holds.filter(({ startsAt }) => startsAt > now)) {
    const reason = reasonFor(hold);
    if (reason) stranded.set(hold, reason);
    else seated.push(hold);
  }
  return stranded;
}
