import type { TillReceipt } from '@loyalty/contract/office/tills';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { checkReceipts, saveReceipts, type Report } from './intake';

/** Takes what a till sent: every receipt, or with any error, none. */
export async function takeBatch(
  context: Context,
  receipts: TillReceipt[],
  now: number,
  onlyStoreId: string | null = null,
): ReturnType<typeof saveReceipts> {
  const errors: { index: number; field: string; message: string }[] = [];
  const report: Report = (index, field, { en }) => errors.push({ index, field, message: en });
  const checked = await checkReceipts(
    context,
    receipts.map((receipt, place) => ({ ...receipt, place })),
    now,
    report,
    onlyStoreId,
  );
  return context.db.transaction().execute(async (tx) => {
    const counts = await saveReceipts(tx, checked, report);
    if (errors.length > 0)
      throw new Refusal('RECEIPTS_REFUSED', { errors: errors.sort((a, b) => a.index - b.index) });
    return counts;
  });
}
