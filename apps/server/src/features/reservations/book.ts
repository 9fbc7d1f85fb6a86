import { randomUUID } from 'node:crypto';
import type { OfficeStore } from '@loyalty/contract/office/stores';
import type { BookingRequest, ReservationFacts } from '@loyalty/contract/reservations';
import { toIso, toMs } from '@loyalty/rules/jst';
import type { Channel } from '@loyalty/rules/reservations/limits';
import { dateOfSlot } from '@loyalty/rules/reservations/slots';
import type { Context } from '../../platform/context';
import { found, Refusal } from '../../platform/refusal';
import { keyedHash } from '../../platform/secret';
import { findStore } from '../stores/load';
import { acceptsOn, FACTS, hasRoom, lockBranch, termsOf } from './branch';

interface Attempt {
  storeId: string;
  channel: Channel;
  body: Omit<BookingRequest, 'language'>;
  key: string | null;
  now: number;
}

interface Outcome {
  booking: ReservationFacts;
  store: OfficeStore;
  isReplay: boolean;
}

export function bookTable(
  { db, secret }: Context,
  { storeId, channel, body, key, now }: Attempt,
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
        createdAt: toIso(now),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning(FACTS)
      .executeTakeFirst();
    if (!booking) throw new Refusal('ALREADY_BOOKED');
    return { booking, store, isReplay: false };
  });
}
