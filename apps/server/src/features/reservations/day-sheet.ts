import type { DaySheet } from '@loyalty/contract/office/reservations';
import type { ReservationFacts, ReservationState } from '@loyalty/contract/reservations';
import { hoursOn } from '@loyalty/rules/hours/day';
import { DAY_MS, type JstDate, startOfJstDate, toIso, toMs } from '@loyalty/rules/jst';
import { workingDate } from '@loyalty/rules/reservations/slots';
import type { Db } from '../../platform/database/schema';
import { found, Refusal } from '../../platform/refusal';
import { branchInScope, type Staff } from '../../platform/sessions';
import { HOLIDAYS } from '../stores/holidays';
import { findStore } from '../stores/load';
import { FACTS, hasRoom, lockBranch, slotsOf, stoppedDates, termsOf } from './branch';
import { strandingsAt } from './stranded';

export async function readDaySheet(
  db: Db,
  storeId: string,
  asked: JstDate | undefined,
  now: number,
): Promise<DaySheet> {
  // A past day's sheet needs that day's special hours.
  const since = asked ? Math.min(now, startOfJstDate(asked)) : now;
  const store = found(await findStore(db, { id: storeId }, since));
  const today = workingDate(termsOf(store), now);
  const date = asked ?? today;

  const lines = await db
    .selectFrom('reservations')
    .select([...FACTS, 'channel'])
    .where('storeId', '=', storeId)
    .where((row) =>
      row.between('startsAt', toIso(startOfJstDate(date)), toIso(startOfJstDate(date) + 2 * DAY_MS)),
    )
    .where('date', '=', date)
    .orderBy('startsAt')
    .orderBy('serial')
    .execute();
  const reasons = new Map((await strandingsAt(db, store, now)).map(({ id, reason }) => [id, reason]));
  const { kind, ranges } = hoursOn(store, HOLIDAYS, date);

  return {
    storeId,
    storeName: store.name,
    seats: store.bookingSeats,
    date,
    today,
    hours: kind === 'unlisted' ? null : ranges,
    stopped: (await stoppedDates(db, storeId, date)).length > 0,
    items: lines.map((line) => ({ ...line, stranded: reasons.get(line.id) ?? null })),
    slots: await slotsOf(db, store, date, now, 'phone'),
  };
}

export function markBooking(
  db: Db,
  staff: Staff,
  id: string,
  state: ReservationState,
  now: number,
): Promise<ReservationFacts> {
  return db.transaction().execute(async (tx) => {
    const byId = tx.selectFrom('reservations').select(FACTS).where('id', '=', id);
    const storeId = branchInScope(staff, found(await byId.executeTakeFirst()).storeId);
    await lockBranch(tx, storeId);
    // Read again under both locks: the diner may be cancelling by link at this moment.
    const booking = await byId.forUpdate().executeTakeFirstOrThrow();
    if (booking.state === state) return booking;
    if (booking.state === 'cancelled') throw new Refusal('RESERVATION_SETTLED');

    if (booking.state === 'noShow' && state !== 'cancelled') {
      const store = found(await findStore(tx, { id: storeId }, now));
      if (!(await hasRoom(tx, store, toMs(booking.startsAt), booking.party)))
        throw new Refusal('SLOT_UNAVAILABLE');
    }
    await tx.updateTable('reservations').set({ state }).where('id', '=', id).execute();
    return { ...booking, state };
  });
}

export async function setStop(
  db: Db,
  storeId: string,
  date: JstDate,
  stopped: boolean,
  now: number,
): Promise<void> {
  found(await findStore(db, { id: storeId }, now));
  await (
    stopped
      ? db
          .insertInto('bookingStops')
          .values({ storeId, date })
          .onConflict((conflict) => conflict.doNothing())
      : db.deleteFrom('bookingStops').where('storeId', '=', storeId).where('date', '=', date)
  ).execute();
}
