import type { StrandedLine } from '@loyalty/contract/office/reservations';
import type { OfficeStore } from '@loyalty/contract/office/stores';
import { toIso } from '@loyalty/rules/jst';
import { HOLD_MS } from '@loyalty/rules/reservations/limits';
import { findStranded, type StrandedReason } from '@loyalty/rules/reservations/stranded';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/schema';
import { loadStores } from '../stores/load';
import { FACTS, HOLDS_SEATS, termsOf } from './branch';

const MAX_LISTED = 200;

interface Stranding {
  id: string;
  startsAt: number;
  reason: StrandedReason;
  storeName: string;
}

/** Worked out on each look and never stored, so no way of changing a branch can miss one, and mending it clears them. */
export async function strandingsAt(db: Db, store: OfficeStore, now: number): Promise<Stranding[]> {
  // One JSON value, which is several times quicker to read than a month of rows.
  const { rows } = await db
    .selectFrom('reservations')
    .select(
      sql<[string, number, number, string][] | null>`json_agg(
        json_build_array(id, date_part('epoch', starts_at) * 1000, party, state) order by serial)`.as('rows'),
    )
    .where('storeId', '=', store.id)
    .where('startsAt', '>', toIso(now - HOLD_MS))
    .where('state', 'in', HOLDS_SEATS)
    .executeTakeFirstOrThrow();
  const holds = (rows ?? []).map(([id, startsAt, party, state]) => ({ id, startsAt, party, state }));
  return [...findStranded(termsOf(store), holds, now)]
    .filter(([{ state }]) => state === 'booked')
    .map(([{ id, startsAt }, reason]) => ({ id, startsAt, reason, storeName: store.name }));
}

async function branchesWithComingBookings(db: Db, now: number): Promise<string[]> {
  const stores = await db
    .selectFrom('stores')
    .select('id')
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('reservations').whereRef('storeId', '=', 'stores.id').where('startsAt', '>', toIso(now)),
      ),
    )
    .execute();
  return stores.map(({ id }) => id);
}

export async function listStrandedBookings(
  db: Db,
  storeId: string | undefined,
  now: number,
): Promise<{ items: StrandedLine[]; total: number }> {
  const ids = storeId ? [storeId] : await branchesWithComingBookings(db, now);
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
