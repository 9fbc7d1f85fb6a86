import type { Page } from '@loyalty/contract/fields';
import type { LedgerEntry } from '@loyalty/contract/ledger';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/cursor';
import type { Db } from '../../platform/database/schema';
import { Refusal } from '../../platform/refusal';

const PAGE_SIZE = 50;

export async function balanceOf(db: Db, ownerId: string): Promise<number> {
  const { pointBalance } = await db
    .selectFrom('owners')
    .select('pointBalance')
    .where('id', '=', ownerId)
    .executeTakeFirstOrThrow(() => new Refusal('UNAUTHORIZED'));
  return pointBalance;
}

/** The notes are head office's own: the owner's call leaves them out. */
export async function ledgerPage(
  db: Db,
  ownerId: string,
  cursor?: string,
): Promise<Page<LedgerEntry & { note: string | null }>> {
  const before = readCursor(cursor, z.int());
  const rows = await db
    .selectFrom('ledger')
    .select(['id', 'delta', 'reason', 'refId', 'note', 'createdAt'])
    .where('ownerId', '=', ownerId)
    .$if(before !== null, (query) => query.where('id', '<', before))
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, PAGE_SIZE, (row) => row.id);
}
