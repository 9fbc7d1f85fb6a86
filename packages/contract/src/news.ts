import { z } from 'zod';
import { defineCall } from './call';
import { cursorQuery, idParams, pageOf, timestamp } from './fields';

export const newsCategory = z.enum(['event', 'menu']);

export const newsItem = z.object({
  id: z.string(),
  category: newsCategory,
  title: z.string(),
  body: z.string(),
  imageUrl: z.string().nullable().describe('Absolute, or a path on this server'),
  publishedAt: timestamp,
});
export type NewsItem = z.output<typeof newsItem>;

export const listNews = defineCall({
  method: 'GET',
  path: '/news',
  access: 'public',
  summary: 'Published news, newest first',
  query: cursorQuery,
  reply: pageOf(newsItem),
});

export const getNewsItem = defineCall({
  method: 'GET',
  path: '/news/:id',
  access: 'public',
  summary: 'One published item',
  params: idParams,
  reply: newsItem,
  refusals: ['NOT_FOUND'],
});
