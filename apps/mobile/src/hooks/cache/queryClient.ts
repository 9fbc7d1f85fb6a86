import { QueryClient } from '@tanstack/react-query';
import { Timeout } from '@/api/http';
import { isRefusal } from '@/api/Refusal';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      gcTime: Infinity,
      retry: (failures, error) => failures < 1 && !isRefusal(error) && !(error instanceof Timeout),
    },
    // Nothing is queued for reconnection, and no PIN or password lingers among finished mutations.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
