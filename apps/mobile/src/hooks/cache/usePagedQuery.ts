import type { Page } from '@loyalty/contract/fields';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export interface PagedQuery<Item> {
  /** `query.data` is the items of every page loaded so far. */
  query: UseInfiniteQueryResult<Item[]>;
  /** For a list's `onEndReached`. */
  loadMore: () => void;
}

const allItems = <Item>(data: InfiniteData<Page<Item>>): Item[] => data.pages.flatMap((page) => page.items);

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
