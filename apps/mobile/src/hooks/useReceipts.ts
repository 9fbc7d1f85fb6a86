import { scanReceipt, type ReceiptEntry, type ScanOutcome } from '@loyalty/contract/receipts';
import { fetchReceipts, sendReceipt } from '@/src/services/receipts';
import { useIsMember, useOwner } from '@/src/state/session';
import { cacheKeys } from './cache/cacheKeys';
import { usePagedQuery, type PagedQuery } from './cache/usePagedQuery';
import { useKeyedAction, type ActionOutcome } from './useKeyedAction';
import { updateMe } from './useMe';

export const useReceipts = (): PagedQuery<ReceiptEntry> =>
  usePagedQuery(cacheKeys.receipts(useOwner()), fetchReceipts, useIsMember());

export function useAddReceipt(): {
  add: (code: string) => Promise<ActionOutcome<ScanOutcome>>;
  isPending: boolean;
} {
  const { run, isPending } = useKeyedAction({
    slot: (code: string) => `receipt:${code}`,
    send: sendReceipt,
    refusals: scanReceipt.refusals,
  });

  async function add(code: string): Promise<ActionOutcome<ScanOutcome>> {
    const outcome = await run(code);
    if (outcome.status === 'done' && !outcome.isRetry) {
      const { skewerTotal, rankStage } = outcome.result;
      updateMe(({ member }) => ({ member: member && { ...member, skewerTotal, rankStage } }));
    }
    return outcome;
  }

  return { add, isPending };
}
