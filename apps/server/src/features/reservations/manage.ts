import { timingSafeEqual } from 'node:crypto';
import type { BookingBranch, Reservation, ReservationFacts } from '@loyalty/contract/reservations';
import { toIso, toMs } from '@loyalty/rules/jst';
import type { Context } from '../../platform/context';
import { found, Refusal } from '../../platform/refusal';
import { keyedHash } from '../../platform/secret';
import { findStore } from '../stores/load';
import { FACTS } from './branch';

const TOKEN = /^([0-9a-f]{32})[\w-]{22}$/;

/** The booking's id and 132 bits of its signature: nothing is stored, and a replay gets the same link. */
export function manageToken({ secret }: Context, id: string): string {
  const hex = id.replaceAll('-', '');
  const signature = keyedHash(secret, 'booking link', hex).slice(0, 22);
  // Mail programs leave a final - or _ out of a link.
  return hex + signature.replace(/[-_]$/, '0');
}

/** Relative until PUBLIC_URL is set. It never comes from the Host header, which the caller writes. */
export const manageUrl = (context: Context, { id, store }: Reservation): string =>
  `${context.settings.PUBLIC_URL ?? ''}/book/${encodeURIComponent(store.code)}/${manageToken(context, id)}`;

function idOf(context: Context, token: string): string {
  const id = found(TOKEN.exec(token)?.[1]);
  if (!timingSafeEqual(Buffer.from(token), Buffer.from(manageToken(context, id))))
    throw new Refusal('NOT_FOUND');
  return id;
}

export const toReservation = (booking: ReservationFacts, store: BookingBranch, now: number): Reservation => ({
  ...booking,
  store,
  cancellable: booking.state === 'booked' && now < toMs(booking.startsAt),
});

export async function openByLink(context: Context, token: string, now: number): Promise<Reservation> {
  const { db } = context;
  const booking = found(
    await db
      .selectFrom('reservations')
      .select(FACTS)
      .where('id', '=', idOf(context, token))
      .executeTakeFirst(),
  );
  return toReservation(booking, found(await findStore(db, { id: booking.storeId }, now)), now);
}

export async function cancelByLink(context: Context, token: string, now: number): Promise<Reservation> {
  await context.db
    .updateTable('reservations')
    .set({ state: 'cancelled' })
    .where('id', '=', idOf(context, token))
    .where('state', '=', 'booked')
    .where('startsAt', '>', toIso(now))
    .execute();
  const reservation = await openByLink(context, token, now);
  if (reservation.state !== 'cancelled') throw new Refusal('RESERVATION_SETTLED');
  return reservation;
}
