import { z } from 'zod';
import { defineCall } from '../call';
import { cursorQuery, idParams, instant, line, pageOf, paragraphs, webUrl } from '../fields';
import { NEWS_IMAGE_TYPE, newsCategory, newsItem, uploadedImageId } from '../news';

export const MAX_IMAGE_MB = 15;
export const MAX_IMAGE_MEGAPIXELS = 50;

const officeNewsItem = newsItem.extend({ withdrawn: z.boolean() });
export type OfficeNewsItem = z.output<typeof officeNewsItem>;

const listedNewsItem = officeNewsItem.extend({ state: z.enum(['scheduled', 'published', 'withdrawn']) });
export type ListedNewsItem = z.output<typeof listedNewsItem>;

const newsInput = z.object({
  category: newsCategory,
  title: line(200).min(1),
  body: paragraphs(20_000).min(1),
  imageUrl: z
    .string()
    .refine(
      (url) => uploadedImageId(url) !== null || webUrl.safeParse(url).success,
      'Must be a web address, or the imageUrl of an upload',
    )
    .nullish(),
  publishedAt: instant.nullish().describe('Hidden until then. Left out, it is now'),
});
export type NewsInput = z.output<typeof newsInput>;

const newsEdit = newsInput.partial().extend({ withdrawn: z.boolean().optional() });
export type NewsEdit = z.output<typeof newsEdit>;

export const listOfficeNews = defineCall({
  method: 'GET',
  path: '/office/news',
  access: 'office',
  summary: 'All news, with what is scheduled or withdrawn, latest first',
  query: cursorQuery,
  reply: pageOf(listedNewsItem),
});

export const addNews = defineCall({
  method: 'POST',
  path: '/office/news',
  access: 'office',
  summary: 'Publishes or schedules an item',
  body: newsInput,
  reply: officeNewsItem,
  refusals: ['IMAGE_GONE'],
});

export const editNews = defineCall({
  method: 'PATCH',
  path: '/office/news/:id',
  access: 'office',
  summary: 'Changes the fields that are sent. `withdrawn` hides the item, or shows it again',
  params: idParams,
  body: newsEdit,
  reply: officeNewsItem,
  refusals: ['NOT_FOUND', 'IMAGE_GONE'],
});

export const uploadNewsImage = defineCall({
  method: 'POST',
  path: '/office/news/images',
  access: 'office',
  summary: 'Keeps a picture for use as an `imageUrl`. One that no item uses is deleted after a day',
  upload: { types: ['image/jpeg', 'image/png', 'image/webp'], maxBytes: MAX_IMAGE_MB * 1024 * 1024 },
  reply: z.object({ imageUrl: z.string() }),
  refusals: ['IMAGE_UNREADABLE', 'IMAGE_TOO_LARGE'],
});

export const previewNewsImage = defineCall({
  method: 'GET',
  path: '/office/news/images/:id',
  access: 'office',
  summary: 'An uploaded picture, whether or not it is public yet',
  params: idParams,
  download: NEWS_IMAGE_TYPE,
  refusals: ['NOT_FOUND'],
});
