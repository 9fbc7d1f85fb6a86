import type { Reservation } from '@loyalty/contract/reservations';
import { toMs } from '@loyalty/rules/jst';
import { HOLD_MS } from '@loyalty/rules/reservations/limits';
import { storage } from '@/lib/storage';

const STORAGE_KEY = 'bookings';

export interface RememberedBooking extends Pick<Reservation, 'id' | 'date' | 'startsAt' | 'party'> {
  storeName: string;
  storeCode: string;
  token: string;
}

export function comingBookings(): RememberedBooking[] {
  const bookings: RememberedBooking[] = JSON.parse(storage.read(STORAGE_KEY) ?? '[]');
  return bookings
    .filter(({ startsAt }) => toMs(startsAt) + HOLD_MS > Date.now())
    .sort((a, b) => toMs(a.startsAt) - toMs(b.startsAt));
}

/** Keeps a booking that stands, and forgets one that no longer does. */
export function remember({ id, date, startsAt, party, state, store }: Reservation, token: string): void {
  const others = comingBookings().filter((booking) => booking.id !== id);
  const own =
    state === 'booked'
      ? [{ id, date, startsAt, party, storeName: store.name, storeCode: store.code, token }]
      : [];
  storage.write(STORAGE_KEY, JSON.stringify([...others, ...own]));
}
