import type { NewsItem } from '@loyalty/contract/news';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { isRefusal } from '@/api/Refusal';
import { fetchNews, fetchNewsItem } from '@/src/services/news';
import { cacheKeys } from './cache/cacheKeys';
import { queryClient } from './cache/queryClient';
import { loadedItem, usePagedQuery, type PagedQuery } from './cache/usePagedQuery';

export const useNews = (): PagedQuery<NewsItem> => usePagedQuery(cacheKeys.news(), fetchNews);

async function itemOrNull(id: string): Promise<NewsItem | null> {
  try {
    return await fetchNewsItem(id);
  } catch (error) {
    if (!isRefusal(error, 'NOT_FOUND', 'INVALID_INPUT')) throw error;
    void queryClient.invalidateQueries({ queryKey: cacheKeys.news() });
    return null;
  }
}

/** Starts from the list's copy, so that an item opens at once and offline. Null once it is withdrawn. */
export const useNewsItem = (id: string): UseQueryResult<NewsItem | null> =>
  useQuery({
    queryKey: cacheKeys.newsItem(id),
    queryFn: () => itemOrNull(id),
    staleTime: 0,
    initialData: () => loadedItem<NewsItem>(cacheKeys.news(), id),
  });
