import type { NewsItem } from '@loyalty/contract/news';
import { fetchNews } from '@/src/services/news';
import { cacheKeys } from './cache/cacheKeys';
import { usePagedQuery, type PagedQuery } from './cache/usePagedQuery';

export const useNews = (): PagedQuery<NewsItem> => usePagedQuery(cacheKeys.news(), fetchNews);
