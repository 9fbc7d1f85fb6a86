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

export const NEWS_IMAGE_TYPE = 'image/webp';

export const getNewsImage = defineCall({
  method: 'GET',
  path: '/news/images/:id',
  access: 'public',
  summary: "A published item's uploaded picture. What is at this address never changes",
  params: idParams,
  download: NEWS_IMAGE_TYPE,
  refusals: ['NOT_FOUND'],
});

/** The id in an `imageUrl` that points at a picture kept on this server, else null. */
export const uploadedImageId = (imageUrl: string): string | null =>
  /^\/api\/news\/images\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/.exec(imageUrl)?.[1] ?? null;
