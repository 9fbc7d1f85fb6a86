import { makeChange, type Author } from '../../platform/changes';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/schema';
import { Refusal } from '../../platform/refusal';

/** True if this call voided it. It spends the row that a scan would, so of the two only one can succeed. */
export async function voidUnscanned(db: Db, code: string, onlyStoreId: string | null): Promise<boolean> {
  const byCode = db.selectFrom('receipts').select(['storeId', 'voided']).where('code', '=', code);
  const receipt = await byCode.executeTakeFirst();
  if (!receipt || (onlyStoreId && receipt.storeId !== onlyStoreId)) throw new Refusal('NOT_RECOGNIZED');

  const { numUpdatedRows } = await db
    .updateTable('receipts')
    .set({ spent: true, voided: true })
    .where('code', '=', code)
    .where('spent', '=', false)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) return true;
  if ((await byCode.executeTakeFirstOrThrow()).voided) return false;
  throw new Refusal('ALREADY_USED', { message: 'A member has already scanned this receipt.' });
}

export const voidOnRecord = (context: Context, author: Author, code: string): Promise<void> =>
  makeChange(context, author, async (tx, record) => {
    if (await voidUnscanned(tx, code, null))
      record({ action: 'receipt.void', details: { receiptCode: code } });
  });
