import type { CallReply } from '@loyalty/contract/call';
import type { OfficeStore } from '@loyalty/contract/office/stores';
import type { BookingDay, listSlots } from '@loyalty/contract/reservations';
import { hoursOn } from '@loyalty/rules/hours/day';
import type { JstDate } from '@loyalty/rules/jst';
import { onlineDates, slotsOn } from '@loyalty/rules/reservations/slots';
import type { Db } from '../../platform/database/schema';
import { HOLIDAYS } from '../stores/holidays';
import { slotsOf, stoppedDates, takesBookings, termsOf } from './branch';

export async function offerDays(db: Db, store: OfficeStore, now: number): Promise<BookingDay[]> {
  if (!takesBookings(store)) return [];
  const terms = termsOf(store);
  const dates = onlineDates(terms, now);
  const stopped = await stoppedDates(db, store.id, dates[0]!, dates.at(-1));

  function stateOn(date: JstDate): BookingDay['state'] {
    const { kind, ranges } = hoursOn(store, HOLIDAYS, date);
    if (ranges.length === 0 && kind !== 'unlisted') return 'closed';
    return stopped.includes(date) || slotsOn(terms, date, now, 'online').length === 0
      ? 'unavailable'
      : 'open';
  }
  return dates.map((date) => ({ date, isHoliday: HOLIDAYS.has(date), state: stateOn(date) }));
}

/** Diners learn whether their party fits, and not how many seats are left. */
export async function offerTimes(
  db: Db,
  store: OfficeStore,
  { date, party }: { date: JstDate; party: number },
  now: number,
): Promise<CallReply<typeof listSlots>> {
  const slots = await slotsOf(db, store, date, now, 'online');
  return {
    items: slots.filter((slot) => slot.freeSeats >= party).map(({ startsAt }) => ({ startsAt })),
    full: slots.filter((slot) => slot.freeSeats < party).map(({ startsAt }) => startsAt),
    next: null,
  };
}
