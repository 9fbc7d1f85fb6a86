import type { Page } from '@loyalty/contract/fields';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { queryClient } from './queryClient';

export interface PagedQuery<Item> {
  /** `query.data` is the items of every page loaded so far. */
  query: UseInfiniteQueryResult<Item[]>;
  /** For a list's `onEndReached`. */
  loadMore: () => void;
}

const allItems = <Item>(data: InfiniteData<Page<Item>>): Item[] => data.pages.flatMap((page) => page.items);

/** One item of a paged list, if a page that holds it has been loaded. */
export function loadedItem<Item extends { id: string }>(queryKey: QueryKey, id: string): Item | undefined {
  const list = queryClient.getQueryData<InfiniteData<Page<Item>>>(queryKey);
  return list && allItems(list).find((item) => item.id === id);
}

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
  enabled = true,
): PagedQuery<Item> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    select: allItems<Item>,
    enabled,
  });
  const { hasNextPage, isFetching, fetchNextPage } = query;
  return { query, loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()) };
}
