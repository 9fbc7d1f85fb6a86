import { randomUUID } from 'node:crypto';
import type { OfficeStore } from '@loyalty/contract/office/stores';
import type { BookingRequest, ReservationFacts } from '@loyalty/contract/reservations';
import { DAY_MS, toIso, toMs } from '@loyalty/rules/jst';
import { type Channel, MAX_GUESTS_PER_ADDRESS } from '@loyalty/rules/reservations/limits';
import { dateOfSlot } from '@loyalty/rules/reservations/slots';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/schema';
import { found, Refusal } from '../../platform/refusal';
import { keyedHash } from '../../platform/secret';
import { findStore } from '../stores/load';
import { acceptsOn, FACTS, hasRoom, HOLDS_SEATS, lockBranch, termsOf } from './branch';

interface Attempt {
  storeId: string;
  channel: Channel;
  body: Omit<BookingRequest, 'language'>;
  key: string | null;
  now: number;
  /** The network address of a diner who books online. */
  address?: string;
}

interface Outcome {
  booking: ReservationFacts;
  store: OfficeStore;
  isReplay: boolean;
}

async function guestsBookedFrom(tx: Db, storeId: string, addressHash: string, near: number): Promise<number> {
  const parties = await tx
    .selectFrom('reservations')
    .select('party')
    .where('storeId', '=', storeId)
    // The hash holds the date. This range only lets the branch's index serve.
    .where((row) => row.between('startsAt', toIso(near - 2 * DAY_MS), toIso(near + 2 * DAY_MS)))
    .where('addressHash', '=', addressHash)
    .where('state', 'in', HOLDS_SEATS)
    .execute();
  return parties.reduce((sum, { party }) => sum + party, 0);
}

export function bookTable(
  { db, secret, settings }: Context,
  { storeId, channel, body, key, now, address }: Attempt,
): Promise<Outcome> {
  // A booking has no owner, so only someone who knows all that was sent can get it again.
  const replayHash =
    key && keyedHash(secret, 'booking replay', JSON.stringify([key, storeId, channel, body]));
  const { party, name, phone, request } = body;
  const startsAt = toMs(body.startsAt);

  return db.transaction().execute(async (tx) => {
    await lockBranch(tx, storeId);
    const store = found(await findStore(tx, { id: storeId }, now));
    const earlier =
      replayHash &&
      (await tx
        .selectFrom('reservations')
        .select(FACTS)
        .where('replayHash', '=', replayHash)
        .executeTakeFirst());
    if (earlier) return { booking: earlier, store, isReplay: true };

    const date = dateOfSlot(termsOf(store), startsAt, now, channel);
    if (!date || !(await acceptsOn(tx, store, date, channel))) throw new Refusal('SLOT_UNAVAILABLE');
    if (!(await hasRoom(tx, store, startsAt, party))) throw new Refusal('SLOT_UNAVAILABLE');

    const addressHash = address && keyedHash(secret, 'booking address', `${storeId} ${date} ${address}`);
    const guests = addressHash ? party + (await guestsBookedFrom(tx, storeId, addressHash, startsAt)) : 0;
    // A scale below 1 must not turn away the first party.
    if (guests > Math.max(party, MAX_GUESTS_PER_ADDRESS * settings.RATE_LIMIT_SCALE))
      throw new Refusal('TOO_MANY_BOOKED');

    const booking = await tx
      .insertInto('reservations')
      .values({
        id: randomUUID(),
        storeId,
        date,
        startsAt: toIso(startsAt),
        party,
        state: 'booked',
        channel,
        name,
        phone,
        request: request || null,
        replayHash,
        addressHash,
        createdAt: toIso(now),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning(FACTS)
      .executeTakeFirst();
    if (!booking) throw new Refusal('ALREADY_BOOKED');
    return { booking, store, isReplay: false };
  });
}
