import { getNewsImage, getNewsItem, listNews } from '@loyalty/contract/news';
import {
  addNews,
  editNews,
  listOfficeNews,
  previewNewsImage,
  uploadNewsImage,
} from '@loyalty/contract/office/news';
import type { Feature } from '../../platform/feature';
import { addItem, editItem } from './edit';
import { anyImage, deleteUnusedImages, publishedImage, saveImage } from './images';
import { newsPage, officeNewsPage, publishedItem } from './listing';

const IMAGE_HEADERS = {
  'cache-control': 'public, max-age=31536000, immutable',
  // In development the app's web build has an origin of its own.
  'cross-origin-resource-policy': 'cross-origin',
};

export const news: Feature = {
  routes(api, context) {
    const { db } = context;
    api.on(listNews, ({ query, now }) => newsPage(context, now, query.cursor));
    api.on(getNewsItem, ({ params, now }) => publishedItem(db, params.id, now));
    api.on(getNewsImage, async ({ params, now, reply }) => {
      const bytes = await publishedImage(db, params.id, now);
      reply.headers(IMAGE_HEADERS);
      return bytes;
    });

    api.on(listOfficeNews, ({ query, now }) => officeNewsPage(db, now, query.cursor));
    api.on(addNews, ({ author, body }) => addItem(context, author, body));
    api.on(editNews, ({ author, params, body }) => editItem(context, author, params.id, body));
    api.on(uploadNewsImage, ({ body, now }) => saveImage(db, body, now));
    api.on(previewNewsImage, ({ params }) => anyImage(db, params.id));
  },
  jobs: [deleteUnusedImages],
};
