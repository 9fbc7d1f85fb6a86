import type { Favorite } from '@loyalty/contract/stores';
import { toIso } from '@loyalty/rules/jst';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/schema';
import { found } from '../../platform/refusal';

export const favoritesOf = (db: Db, ownerId: string): Promise<Favorite[]> =>
  db
    .selectFrom('favorites')
    .select(['storeId', 'addedAt'])
    .where('ownerId', '=', ownerId)
    .orderBy('addedAt')
    .orderBy('storeId')
    .execute();

export async function saveFavorite(db: Db, ownerId: string, storeId: string, now: number): Promise<void> {
  // The lock waits out a guest's merge or a member's deletion, and then finds no owner.
  const { rows } = await sql`
    insert into favorites (owner_id, store_id, added_at)
    select owners.id, stores.id, ${toIso(now)} from owners, stores
    where owners.id = ${ownerId} and stores.id = ${storeId} and stores.closed_down_at is null
    for key share of owners
    on conflict (owner_id, store_id) do update set added_at = favorites.added_at
    returning 1`.execute(db);
  found(rows[0]);
}

export async function dropFavorite(db: Db, ownerId: string, storeId: string): Promise<void> {
  await db.deleteFrom('favorites').where('ownerId', '=', ownerId).where('storeId', '=', storeId).execute();
}
