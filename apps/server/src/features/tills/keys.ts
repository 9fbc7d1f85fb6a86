import { randomBytes, randomUUID } from 'node:crypto';
import type { TillKey } from '@loyalty/contract/office/tills';
import { toIso } from '@loyalty/rules/jst';
import { sql } from 'kysely';
import { makeChange, type Author } from '../../platform/changes';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/schema';
import { found } from '../../platform/refusal';
import { sha256 } from '../../platform/secret';

export const tillKeys = (db: Db): Promise<TillKey[]> =>
  db
    .selectFrom('tillKeys')
    .select(['id', 'name', 'createdAt', 'revokedAt'])
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();

export function issueKey(context: Context, author: Author, name: string): Promise<TillKey & { key: string }> {
  const key = `till_${randomBytes(24).toString('hex')}`;
  const till = { id: randomUUID(), name, createdAt: toIso(author.now), revokedAt: null };
  return makeChange(context, author, async (tx, record) => {
    await tx
      .insertInto('tillKeys')
      .values({ ...till, keyHash: sha256(key) })
      .execute();
    record({ action: 'till.add', details: { name } });
    return { ...till, key };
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
