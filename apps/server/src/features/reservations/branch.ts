import type { OfficeStore } from '@loyalty/contract/office/stores';
import { type JstDate, toIso, toMs } from '@loyalty/rules/jst';
import { type Channel, HOLD_MS } from '@loyalty/rules/reservations/limits';
import { freeSeats } from '@loyalty/rules/reservations/seats';
import { slotsOn } from '@loyalty/rules/reservations/slots';
import type { Terms } from '@loyalty/rules/reservations/stranded';
import type { Db } from '../../platform/database/schema';
import { HOLIDAYS } from '../stores/holidays';

export const HOLDS_SEATS = ['booked', 'arrived'] as const;

export const FACTS = [
  'id',
  'number',
  'storeId',
  'date',
  'startsAt',
  'party',
  'state',
  'name',
  'phone',
  'request',
] as const;

export const termsOf = (store: OfficeStore): Terms => ({
  schedule: store,
  holidays: HOLIDAYS,
  seats: store.bookingSeats,
  closedDown: store.closedDown,
});

export const takesBookings = (store: OfficeStore): boolean =>
  store.bookingSeats !== null && !store.closedDown;

/**
 * Whatever takes seats does so under this lock, so they are counted one party at a time in every process.
 * It is the lock that editing the branch takes, and unlike `for update` it lets other rows refer to the branch.
 */
export async function lockBranch(tx: Db, storeId: string): Promise<void> {
  await tx.selectFrom('stores').select('id').where('id', '=', storeId).forNoKeyUpdate().execute();
}

export async function stoppedDates(db: Db, storeId: string, from: JstDate, to = from): Promise<JstDate[]> {
  const stops = await db
    .selectFrom('bookingStops')
    .select('date')
    .where('storeId', '=', storeId)
    .where((row) => row.between('date', from, to))
    .execute();
  return stops.map(({ date }) => date);
}

interface Slot {
  startsAt: string;
  freeSeats: number;
}

/** `times` are in order. */
async function seatsAt(db: Db, store: OfficeStore, times: number[]): Promise<Slot[]> {
  if (times.length === 0) return [];
  const arrivals = await db
    .selectFrom('reservations')
    .select(({ fn }) => ['startsAt', fn.sum<number>('party').as('party')])
    .where('storeId', '=', store.id)
    .where('startsAt', '>', toIso(times[0]! - HOLD_MS))
    .where('startsAt', '<', toIso(times.at(-1)! + HOLD_MS))
    .where('state', 'in', HOLDS_SEATS)
    .groupBy('startsAt')
    .execute();
  const holds = arrivals.map(({ startsAt, party }) => ({ startsAt: toMs(startsAt), party }));
  return times.map((time) => ({
    startsAt: toIso(time),
    freeSeats: Math.max(0, freeSeats(store.bookingSeats ?? 0, holds, time)),
  }));
}

export async function hasRoom(db: Db, store: OfficeStore, startsAt: number, party: number): Promise<boolean> {
  return (await seatsAt(db, store, [startsAt])).every((slot) => slot.freeSeats >= party);
}

export async function acceptsOn(
  db: Db,
  store: OfficeStore,
  date: JstDate,
  channel: Channel,
): Promise<boolean> {
  return (
    takesBookings(store) && (channel === 'phone' || (await stoppedDates(db, store.id, date)).length === 0)
  );
}

export async function slotsOf(
  db: Db,
  store: OfficeStore,
  date: JstDate,
  now: number,
  channel: Channel,
): Promise<Slot[]> {
  const isAccepting = await acceptsOn(db, store, date, channel);
  return isAccepting ? seatsAt(db, store, slotsOn(termsOf(store), date, now, channel)) : [];
}
