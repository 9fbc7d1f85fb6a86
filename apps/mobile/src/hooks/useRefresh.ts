import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { notifyFailure } from '@/src/state/toast';
import { queryClient } from './cache/queryClient';

/** Refetches everything on screen. Spread it on a `ScreenFrame` or a FlashList for pull to refresh. */
export function useRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    if (!onlineManager.isOnline()) return notifyFailure();
    setRefreshing(true);
    void queryClient
      .refetchQueries({ type: 'active' }, { throwOnError: true })
      .catch(notifyFailure)
      .finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
