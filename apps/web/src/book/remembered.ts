import type { Reservation } from '@loyalty/contract/reservations';
import { toMs } from '@loyalty/rules/jst';
import { HOLD_MS } from '@loyalty/rules/reservations/limits';

const STORAGE_KEY = 'bookings';

/** Holds no name or number, so a shared browser shows only that a table was booked. */
export interface RememberedBooking extends Pick<Reservation, 'id' | 'date' | 'startsAt' | 'party'> {
  storeName: string;
  path: string;
}

export function comingBookings(): RememberedBooking[] {
  const bookings: RememberedBooking[] = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]');
  return bookings
    .filter(({ startsAt }) => toMs(startsAt) + HOLD_MS > Date.now())
    .sort((a, b) => toMs(a.startsAt) - toMs(b.startsAt));
}

/** Keeps a booking that stands, and forgets one that no longer does. */
export function remember({ id, date, startsAt, party, state, store }: Reservation, path: string): void {
  const others = comingBookings().filter((booking) => booking.id !== id);
  const own = state === 'booked' ? [{ id, date, startsAt, party, storeName: store.name, path }] : [];
  localStorage.setItem(STORAGE_KEY, JSON.stringify([...others, ...own]));
}
