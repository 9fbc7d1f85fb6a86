import { playDraw, type DrawOutcome, type DrawTable } from '@loyalty/contract/draw';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { fetchDrawTable, sendPlay } from '@/src/services/draw';
import { notify } from '@/src/state/toast';
import { cacheKeys } from './cache/cacheKeys';
import { queryClient } from './cache/queryClient';
import { useIsUnanswered, useKeyedAction } from './useKeyedAction';
import { updateMe } from './useMe';
import { cacheVoucher } from './useVouchers';

const SLOT = 'draw';

export const useDrawTable = (): UseQueryResult<DrawTable> =>
  useQuery({ queryKey: cacheKeys.draw(), queryFn: fetchDrawTable });

interface Play {
  /** Gives the prize, or null when there is none to show. */
  play: () => Promise<DrawOutcome | null>;
  isPending: boolean;
  /** The last play got no answer. `play` then finishes that one, whatever the balance is by now. */
  isUnanswered: boolean;
}

export function usePlay(): Play {
  const { run, isPending } = useKeyedAction({
    slot: () => SLOT,
    send: (_: void, key) => sendPlay(key),
    refusals: playDraw.refusals,
  });
  const hasKey = useIsUnanswered(SLOT);

  async function play(): Promise<DrawOutcome | null> {
    const outcome = await run();
    if (outcome.status === 'refused') {
      notify(t(outcome.refusal.code === 'DRAW_PAUSED' ? 'draw.paused' : 'draw.notEnough'), 'info');
      void queryClient.invalidateQueries({ queryKey: cacheKeys.draw() });
    }
    if (outcome.status !== 'done') return null;
    // A replay tells how things stood back then, so it leaves the cache to the refetch.
    if (!outcome.isRetry) {
      updateMe(() => ({ pointBalance: outcome.result.pointBalance }));
      cacheVoucher(outcome.result.voucher);
    }
    return outcome.result;
  }

  return { play, isPending, isUnanswered: hasKey && !isPending };
}
