import { claimQuest, type OwnQuest } from '@loyalty/contract/quests';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { haptics } from '@/lib/haptics';
import { fetchQuests, sendClaim } from '@/src/services/quests';
import { currentOwner, useIsMember, useOwner } from '@/src/state/session';
import { notify } from '@/src/state/toast';
import { cacheKeys } from './cache/cacheKeys';
import { queryClient } from './cache/queryClient';
import { useKeyedAction } from './useKeyedAction';
import { updateMe } from './useMe';

export const useQuests = (): UseQueryResult<OwnQuest[]> =>
  useQuery({ queryKey: cacheKeys.quests(useOwner()), queryFn: fetchQuests });

/** A member's quests as last fetched. A spin, play, scan or claim renews them; a relaunch or resume does not. */
export const useSavedQuests = (): OwnQuest[] =>
  useQuery({
    queryKey: cacheKeys.quests(useOwner()),
    queryFn: fetchQuests,
    enabled: useIsMember(),
    refetchOnMount: false,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  }).data ?? [];

export function useClaim(id: string): { claim: () => Promise<void>; isPending: boolean } {
  const { run, isPending } = useKeyedAction({
    slot: (questId: string) => `claim:${questId}`,
    send: sendClaim,
    refusals: claimQuest.refusals,
  });

  async function claim(): Promise<void> {
    const outcome = await run(id);
    if (outcome.status === 'refused') notify(t('quests.notClaimable'), 'info');
    if (outcome.status !== 'done') return;
    const { rewardPoints, pointBalance } = outcome.result;
    if (!outcome.isRetry) updateMe(() => ({ pointBalance }));
    queryClient.setQueryData<OwnQuest[]>(cacheKeys.quests(currentOwner()), (quests) =>
      quests?.map((quest) => (quest.id === id ? { ...quest, state: 'claimed' } : quest)),
    );
    haptics.success();
    notify(t('quests.earned', { points: t('common.points', { count: rewardPoints }) }));
  }

  return { claim, isPending };
}
