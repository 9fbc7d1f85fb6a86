import type { InfiniteData } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { currentOwner, GUEST, useSession } from '@/src/state/session';
import { OWNED } from './cacheKeys';
import { persister } from './persister';
import { queryClient } from './queryClient';

/** Raise it when a cached reply changes shape, and phones will start from an empty cache. */
export const CACHE_FORMAT = '1';

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

// A relaunch fetches every saved page again, one after another, so only the first is saved.
const firstPageOnly = (data: unknown): unknown =>
  isPaged(data) ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

const saving: Parameters<typeof persistQueryClientSubscribe>[0] = {
  queryClient,
  persister,
  buster: CACHE_FORMAT,
  dehydrateOptions: {
    // By default a failed refetch would take the last good data off the disk.
    shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.savesItself,
    shouldDehydrateMutation: () => false,
    serializeData: firstPageOnly,
  },
};

function forgetOtherMembers(): void {
  queryClient.removeQueries({
    queryKey: [OWNED],
    predicate: ({ queryKey: [, owner] }) => owner !== GUEST && owner !== currentOwner(),
  });
}

/** Fills the cache from disk. All of it counts as stale, so screens paint from it and then refetch. */
export async function restoreCache(): Promise<void> {
  queryClient.clear();
  // An unreadable cache has been thrown away by the time this rejects, and the app starts without it.
  await persistQueryClientRestore({ ...saving, maxAge: Infinity }).catch(() => {});
  forgetOtherMembers();
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Keeps the disk up to date, and clear of any member who has left. Returns how to stop. */
export function keepCacheSaved(): () => void {
  const stopSaving = persistQueryClientSubscribe(saving);
  const stopWatching = useSession.subscribe((session, before) => {
    if (session.member?.id === before.member?.id) return;
    void queryClient.cancelQueries({ queryKey: [OWNED] });
    forgetOtherMembers();
  });
  return () => {
    stopSaving();
    stopWatching();
  };
}
