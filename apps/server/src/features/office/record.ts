import type { Page } from '@loyalty/contract/fields';
import type { RecordedChange } from '@loyalty/contract/office/users';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/cursor';
import type { Db } from '../../platform/database/schema';

const PAGE_SIZE = 50;

export async function readChanges(db: Db, cursor: string | undefined): Promise<Page<RecordedChange>> {
  const rows = await db
    .selectFrom('changes')
    .selectAll()
    .where('id', '<', readCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER)
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, PAGE_SIZE, ({ id }) => id);
}
