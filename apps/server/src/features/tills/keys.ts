import { randomBytes, randomUUID } from 'node:crypto';
import type { TillKey } from '@loyalty/contract/office/tills';
import { toIso } from '@loyalty/rules/jst';
import { sql } from 'kysely';
import { makeChange, type Author } from '../../platform/changes';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/schema';
import { found } from '../../platform/refusal';
import { sha256 } from '../../platform/secret';
import { findStore } from '../stores/load';

export const tillKeys = (db: Db): Promise<TillKey[]> =>
  db
    .selectFrom('tillKeys')
    .leftJoin('stores', 'stores.id', 'storeId')
    .select(['tillKeys.id', 'tillKeys.name', 'stores.name as storeName', 'tillKeys.createdAt', 'revokedAt'])
    .orderBy('tillKeys.createdAt', 'desc')
    .orderBy('tillKeys.id')
    .execute();

/** Null for a key that serves every branch. */
export async function branchOfKey(db: Db, id: string): Promise<string | null> {
  return (await db.selectFrom('tillKeys').select('storeId').where('id', '=', id).executeTakeFirstOrThrow())
    .storeId;
}

export function issueKey(
  context: Context,
  author: Author,
  { name, storeId }: { name: string; storeId?: string | null },
): Promise<TillKey & { key: string }> {
  const key = `till_${randomBytes(24).toString('hex')}`;
  const till = { id: randomUUID(), name, createdAt: toIso(author.now), revokedAt: null };
  return makeChange(context, author, async (tx, record) => {
    const store = storeId ? found(await findStore(tx, { id: storeId }, author.now)) : null;
    await tx
      .insertInto('tillKeys')
      .values({ ...till, storeId, keyHash: sha256(key) })
      .execute();
    record({ action: 'till.add', details: { name, code: store?.code } });
    return { ...till, storeName: store?.name ?? null, key };
  });
}

export function revokeKey(context: Context, author: Author, id: string): Promise<Record<string, never>> {
  return makeChange(context, author, async (tx, record) => {
    const { name } = found(
      await tx
        .updateTable('tillKeys')
        .set({ revokedAt: sql`coalesce(revoked_at, ${toIso(author.now)})` })
        .where('id', '=', id)
        .returning('name')
        .executeTakeFirst(),
    );
    record({ action: 'till.revoke', details: { name } });
    return {};
  });
}
