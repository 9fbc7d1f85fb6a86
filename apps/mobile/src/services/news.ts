import type { Page } from '@loyalty/contract/fields';
import { listNews, type NewsItem } from '@loyalty/contract/news';
import { request } from '@/api/request';

export const fetchNews = (cursor?: string): Promise<Page<NewsItem>> =>
  request(listNews, { query: { cursor } });
