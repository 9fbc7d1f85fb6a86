import { type Call, type CallInput, type CallReply, callUrl } from '@loyalty/contract/call';
import type { Page } from '@loyalty/contract/fields';
import {
  keepPreviousData,
  QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useErrorText } from '@/locales/refusals';
import { toast } from '@/ui/Toast';
import { type Input, Refused, send } from './client';

// `always`: offline, a call fails and says so, instead of waiting to be sent at a time nobody chose.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && !(error instanceof Refused),
    },
    mutations: { networkMode: 'always' },
  },
});

/** Any change may show on any page, and a page holds few queries, so all of them are loaded again. */
export const reloadAll = (): Promise<void> => queryClient.invalidateQueries();

interface ReadOptions {
  enabled?: boolean;
  refetchInterval?: number;
  /** Keeps the last reply on screen while one for new input loads, as a search should. */
  keepPrevious?: boolean;
}

export function useCall<C extends Call>(
  call: C,
  input: CallInput<C>,
  { keepPrevious, ...options }: ReadOptions = {},
): UseQueryResult<CallReply<C>> {
  return useQuery({
    queryKey: [callUrl(call, input as object)],
    queryFn: () => send(call, input as Input<C>),
    placeholderData: keepPrevious ? (keepPreviousData as never) : undefined,
    ...options,
  });
}

type ItemOf<C extends Call> = CallReply<C> extends Page<infer Item> ? Item : never;

/** A `{items, next}` list. `data` is the items of every page loaded so far. */
export function usePagedCall<C extends Call>(
  call: C,
  input: CallInput<C>,
  { keepPrevious, ...options }: ReadOptions = {},
): UseInfiniteQueryResult<ItemOf<C>[]> {
  const { query } = input as { query?: object };
  return useInfiniteQuery({
    queryKey: [callUrl(call, input as object), 'paged'],
    queryFn: ({ pageParam }) =>
      send<Call>(call, {
        ...(input as object),
        query: { ...query, cursor: pageParam },
      } as Input<Call>) as Promise<Page<ItemOf<C>>>,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...options,
  });
}

interface ActionOptions<C extends Call> {
  /** The toast for success. */
  done?: string;
  onDone?: (reply: CallReply<C>) => void;
  /** The caller shows `error` itself, so no toast does. */
  showsError?: boolean;
}

/** A change made by one press: `action.mutate(input)`. */
export function useAction<C extends Call>(
  call: C,
  { done, onDone, showsError }: ActionOptions<C> = {},
): UseMutationResult<CallReply<C>, Error, Input<C>> {
  const errorText = useErrorText();
  return useMutation({
    mutationFn: (input: Input<C>) => send(call, input),
    onSuccess: (reply) => {
      if (done) toast(done);
      onDone?.(reply);
    },
    onError: (error) => {
      if (!showsError) toast(errorText(error), 'failure');
    },
    // After a failure too: the change may have been made, and only its reply lost.
    onSettled: (_, error) => (error ? void reloadAll() : reloadAll()),
  });
}
