import { QueryClient } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { isRefusal } from '@/api/Refusal';

const isTimeout = (error: Error): boolean => isAxiosError(error) && error.code === 'ECONNABORTED';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      gcTime: Infinity,
      retry: (failures, error) => failures < 1 && !isRefusal(error) && !isTimeout(error),
    },
    // Nothing is queued for reconnection, and no PIN or password lingers among finished mutations.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
