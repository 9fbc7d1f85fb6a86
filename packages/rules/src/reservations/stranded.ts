import { dayNumberAt } from '../hours/day';
import { HOLD_MS } from './limits';
import { freeSeats, type Hold } from './seats';
import { type Calendar, datesReaching, type Seating, seatingsOn } from './slots';

export const STRANDED_REASONS = ['closedDown', 'bookingOff', 'hours', 'seats'] as const;
export type StrandedReason = (typeof STRANDED_REASONS)[number];

export interface Terms extends Calendar {
  seats: number | null;
  closedDown: boolean;
}

/** A time off the half-hour grid still fits: opening at 17:15 in place of 17:00 does not strand 19:00. */
function seatingCheck(calendar: Calendar): (time: number) => boolean {
  const byDay = new Map<number, Seating[]>();
  return (time) => {
    const day = dayNumberAt(time);
    const seatings = byDay.get(day) ?? datesReaching(time).flatMap((date) => seatingsOn(calendar, date));
    byDay.set(day, seatings);
    return seatings.some(({ first, last }) => first <= time && time <= last);
  };
}

/**
 * The coming holds that a branch's present terms no longer fit, and why. `holds` are in the order they
 * were made: parties already at their tables keep their seats, and then whoever booked first does.
 */
export function findStranded<H extends Hold>(
  terms: Terms,
  holds: readonly H[],
  now: number,
): Map<H, StrandedReason> {
  // Filed by two-hour block, so that a hold is compared with its neighbours and not with the whole month.
  const seated = new Map<number, Hold[]>();
  const seatedNear = (time: number, blocksAway: number): Hold[] => {
    const block = Math.floor(time / HOLD_MS) + blocksAway;
    if (!seated.has(block)) seated.set(block, []);
    return seated.get(block)!;
  };
  const isSeating = seatingCheck(terms);

  function reasonFor({ startsAt, party }: Hold): StrandedReason | null {
    if (terms.closedDown) return 'closedDown';
    if (terms.seats === null) return 'bookingOff';
    if (!isSeating(startsAt)) return 'hours';
    const neighbours = seatedNear(startsAt, -1).concat(seatedNear(startsAt, 0), seatedNear(startsAt, 1));
    return freeSeats(terms.seats, neighbours, startsAt) < party ? 'seats' : null;
  }

  for (const hold of holds) if (hold.startsAt <= now) seatedNear(hold.startsAt, 0).push(hold);
  const stranded = new Map<H, StrandedReason>();
  for (const hold of holds.filter(({ startsAt }) => startsAt > now)) {
    const reason = reasonFor(hold);
    if (reason) stranded.set(hold, reason);
    else seatedNear(hold.startsAt, 0).push(hold);
  }
  return stranded;
}
