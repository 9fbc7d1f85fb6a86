import type { Page } from '@loyalty/contract/fields';
import type { ReceiptEntry } from '@loyalty/contract/receipts';
import { beforeCursor, toPage } from '../../platform/cursor';
import type { Db } from '../../platform/database/schema';

const PAGE_SIZE = 30;

export async function receiptPage(db: Db, ownerId: string, cursor?: string): Promise<Page<ReceiptEntry>> {
  const rows = await db
    .selectFrom('receiptEntries as entry')
    .innerJoin('stores', 'stores.id', 'storeId')
    .select([
      'entry.id',
      'ownerId as memberId',
      'receiptCode',
      'storeId',
      'name as storeName',
      'skewers',
      'visitedAt',
    ])
    .where('ownerId', '=', ownerId)
    .where(beforeCursor(cursor, 'visitedAt', 'entry.id'))
    .orderBy('visitedAt', 'desc')
    .orderBy('entry.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, PAGE_SIZE, (row) => [row.visitedAt, row.id]);
}
