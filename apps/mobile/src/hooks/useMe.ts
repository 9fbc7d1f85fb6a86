import type { Me } from '@loyalty/contract/owner';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchMe } from '@/src/services/me';
import { currentOwner, useOwner } from '@/src/state/session';
import { cacheKeys } from './cache/cacheKeys';
import { queryClient } from './cache/queryClient';

// Its reply corrects the clock, and a clock that was set back would keep the last one looking fresh.
export const useMe = (): UseQueryResult<Me> =>
  useQuery({ queryKey: cacheKeys.me(useOwner()), queryFn: fetchMe, refetchOnWindowFocus: 'always' });

/** Shows at once what a reply has told, ahead of the refetch. */
export function updateMe(change: (me: Me) => Partial<Me>): void {
  queryClient.setQueryData<Me>(cacheKeys.me(currentOwner()), (me) => me && { ...me, ...change(me) });
}
