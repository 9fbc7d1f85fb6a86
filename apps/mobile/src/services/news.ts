import type { Page } from '@loyalty/contract/fields';
import { getNewsItem, listNews, type NewsItem } from '@loyalty/contract/news';
import { request } from '@/api/request';

export const fetchNews = (cursor?: string): Promise<Page<NewsItem>> =>
  request(listNews, { query: { cursor } });

export const fetchNewsItem = (id: string): Promise<NewsItem> => request(getNewsItem, { params: { id } });
