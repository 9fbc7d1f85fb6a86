import type { StrandedLine } from '@loyalty/contract/office/reservations';
import type { OfficeStore } from '@loyalty/contract/office/stores';
import type { ReservationState } from '@loyalty/contract/reservations';
import { MINUTE_MS, toIso } from '@loyalty/rules/jst';
import { HOLD_MS } from '@loyalty/rules/reservations/limits';
import type { Hold } from '@loyalty/rules/reservations/seats';
import { findStranded, type StrandedReason } from '@loyalty/rules/reservations/stranded';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/schema';
import { loadStores } from '../stores/load';
import { FACTS, HOLDS_SEATS, termsOf } from './branch';

const MAX_LISTED = 200;
/** Catches a booking that was being saved at the moment of a change. */
const RECHECK_MS = 10 * MINUTE_MS;

interface Stranding {
  id: string;
  startsAt: number;
  reason: StrandedReason;
  storeName: string;
}

type StatedHold = Hold & { id: string; state: string };

async function holdsAt(
  db: Db,
  storeId: string,
  states: readonly ReservationState[],
  now: number,
): Promise<StatedHold[]> {
  // One JSON value, which is several times quicker to read than a month of rows.
  const { rows } = await db
    .selectFrom('reservations')
    .select(
      sql<[string, number, number, string][] | null>`json_agg(
        json_build_array(id, date_part('epoch', starts_at) * 1000, party, state) order by serial)`.as('rows'),
    )
    .where('storeId', '=', storeId)
    .where('startsAt', '>', toIso(now - HOLD_MS))
    .where('state', 'in', states)
    .executeTakeFirstOrThrow();
  return (rows ?? []).map(([id, startsAt, party, state]) => ({ id, startsAt, party, state }));
}

/** Worked out on each look and never stored, so no way of changing a branch can miss one, and mending it clears them. */
export async function strandingsAt(db: Db, store: OfficeStore, now: number): Promise<Stranding[]> {
  return [...findStranded(termsOf(store), await holdsAt(db, store.id, HOLDS_SEATS, now), now)]
    .filter(([{ state }]) => state === 'booked')
    .map(([{ id, startsAt }, reason]) => ({ id, startsAt, reason, storeName: store.name }));
}

async function branchesWithMisfits(db: Db, now: number): Promise<string[]> {
  const ids: string[] = [];
  for (const store of await loadStores(db, 'all', now)) {
    // Staff may yet undo a no-show.
    const holds = await holdsAt(db, store.id, [...HOLDS_SEATS, 'noShow'], now);
    if (findStranded(termsOf(store), holds, now).size > 0) ids.push(store.id);
  }
  return ids;
}

/**
 * A new booking always fits, so only head office's changes can add to these, and the chain is read once for each.
 * The revision is compared here because the cache may lag a second, which is just when the console asks.
 */
async function branchesToCheck({ db, cache }: Context, now: number): Promise<string[]> {
  const { revision } = await db.selectFrom('installation').select('revision').executeTakeFirstOrThrow();
  const kept = await cache.get('branches with misfits', now, async () => ({
    value: { revision, ids: await branchesWithMisfits(db, now) },
    until: now + RECHECK_MS,
  }));
  return kept.revision === revision ? kept.ids : branchesWithMisfits(db, now);
}

export async function listStrandedBookings(
  context: Context,
  storeId: string | undefined,
  now: number,
): Promise<{ items: StrandedLine[]; total: number }> {
  const { db } = context;
  const ids = storeId ? [storeId] : await branchesToCheck(context, now);
  // A branch at a time, so that diners' calls are served in between.
  const strandings: Stranding[] = [];
  for (const store of await loadStores(db, { ids }, now))
    strandings.push(...(await strandingsAt(db, store, now)));

  const soonest = new Map(
    strandings
      .sort((a, b) => a.startsAt - b.startsAt)
      .slice(0, MAX_LISTED)
      .map((stranding) => [stranding.id, stranding]),
  );
  const lines = await db
    .selectFrom('reservations')
    .select([...FACTS, 'channel'])
    .where('id', '=', sql<string>`any(${[...soonest.keys()]}::uuid[])`)
    .orderBy('startsAt')
    .orderBy('serial')
    .execute();
  const items = lines.map((line) => {
    const { reason, storeName } = soonest.get(line.id)!;
    return { ...line, stranded: reason, storeName };
  });
  return { items, total: strandings.length };
}
