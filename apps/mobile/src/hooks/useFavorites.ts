import { focusManager, onlineManager, useQuery } from '@tanstack/react-query';
import { isRefusal } from '@/api/Refusal';
import { fetchFavoriteIds, saveFavorite } from '@/src/services/stores';
import { currentOwner, useOwner, useSession } from '@/src/state/session';
import { notifyFailure } from '@/src/state/toast';
import {
  forgetChange,
  rememberChange,
  useUnsentFavorites,
  type FavoriteChange,
} from '@/src/state/unsentFavorites';
import { cacheKeys } from './cache/cacheKeys';
import { queryClient } from './cache/queryClient';

const RETRY_MS = 30_000;

const applyChange = (ids: string[], { storeId, isFavorite }: FavoriteChange): string[] => [
  ...ids.filter((id) => id !== storeId),
  ...(isFavorite ? [storeId] : []),
];

/** The server's favorites with this phone's unsent changes on top. `query` tells whether they have loaded. */
export function useFavorites() {
  const owner = useOwner();
  const query = useQuery({ queryKey: cacheKeys.favorites(owner), queryFn: fetchFavoriteIds });
  const { changes } = useUnsentFavorites();
  const ids = changes.filter((change) => change.owner === owner).reduce(applyChange, query.data ?? []);
  return { favorites: new Set(ids) as ReadonlySet<string>, query };
}

/** Shows at once. `keepFavoritesSent` takes it to the server, now or when it can be reached. */
export function setFavorite(storeId: string, isFavorite: boolean): void {
  rememberChange({ owner: currentOwner(), storeId, isFavorite }).catch(notifyFailure);
}

const nextChange = (): FavoriteChange | undefined =>
  useUnsentFavorites.getState().changes.find(({ owner }) => owner === currentOwner());

async function sendChange(change: FavoriteChange): Promise<void> {
  const queryKey = cacheKeys.favorites(change.owner);
  try {
    await saveFavorite(change.storeId, change.isFavorite);
    // A list that is already on its way may be older than the change.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<string[]>(queryKey, (ids = []) => applyChange(ids, change));
  } catch (error) {
    // A branch that has closed down is the only refusal that trying again cannot mend.
    if (!isRefusal(error, 'NOT_FOUND')) throw error;
  }
  await forgetChange(change);
  if (!nextChange()) void queryClient.invalidateQueries({ queryKey });
}

export function useHasUnsentFavorites(): boolean {
  const owner = useOwner();
  return useUnsentFavorites(({ changes }) => changes.some((change) => change.owner === owner));
}

/** Rejects at the first change that cannot be sent. */
export async function sendFavoritesNow(): Promise<void> {
  for (let change = nextChange(); change; change = nextChange()) await sendChange(change);
}

/** Sends unsent changes one at a time, so that they arrive in order. Returns how to stop. */
export function keepFavoritesSent(): () => void {
  let isBusy = false;
  let isStopped = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function sendNext(): Promise<void> {
    const change = nextChange();
    if (!change || isBusy || isStopped || !onlineManager.isOnline()) return;
    clearTimeout(retry);
    isBusy = true;
    const isSent = await sendChange(change).then(
      () => true,
      () => false,
    );
    isBusy = false;
    if (isSent || nextChange() !== change) void sendNext();
    else if (!isStopped) retry = setTimeout(sendNext, RETRY_MS);
  }

  void sendNext();
  const subscriptions = [
    useUnsentFavorites.subscribe(sendNext),
    useSession.subscribe(sendNext),
    onlineManager.subscribe(sendNext),
    focusManager.subscribe(sendNext),
  ];
  return () => {
    isStopped = true;
    clearTimeout(retry);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
