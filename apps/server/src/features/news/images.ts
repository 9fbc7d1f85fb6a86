import { randomUUID } from 'node:crypto';
import { callUrl } from '@loyalty/contract/call';
import { getNewsImage } from '@loyalty/contract/news';
import { MAX_IMAGE_MEGAPIXELS } from '@loyalty/contract/office/news';
import { DAY_MS, toIso } from '@loyalty/rules/jst';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/schema';
import { deleteInBatches, type Job } from '../../platform/jobs';
import { found, Refusal } from '../../platform/refusal';
import { published } from './listing';

const MAX_SIZE = { width: 1280, height: 1920 };
const FORMATS = ['jpeg', 'png', 'webp'];

/** Upright, no larger than a phone needs, and without the camera's metadata, which may hold a home address. */
async function toWebp(file: Buffer): Promise<Buffer> {
  // Loaded on first use, since most processes never see an upload.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const unreadable = (): never => {
    throw new Refusal('IMAGE_UNREADABLE');
  };
  if (file.length === 0) unreadable();

  // Cameras write small faults that every viewer forgives. The pixels are limited below, by the header.
  const image = sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(unreadable);
  if (!FORMATS.includes(format)) unreadable();
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1e6) {
    throw new Refusal('IMAGE_TOO_LARGE', { maxMegapixels: MAX_IMAGE_MEGAPIXELS });
  }
  return image
    .resize({ ...MAX_SIZE, fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 82, effort: 3 })
    .toBuffer()
    .catch(unreadable);
}

export async function saveImage(db: Db, file: Buffer, now: number): Promise<{ imageUrl: string }> {
  const id = randomUUID();
  const bytes = await toWebp(file);
  await db
    .insertInto('newsImages')
    .values({ id, bytes, uploadedAt: toIso(now) })
    .execute();
  return { imageUrl: callUrl(getNewsImage, { params: { id } }) };
}

export const anyImage = async (db: Db, id: string): Promise<Buffer> =>
  found(await db.selectFrom('newsImages').select('bytes').where('id', '=', id).executeTakeFirst()).bytes;

export async function publishedImage(db: Db, id: string, now: number): Promise<Buffer> {
  found(await published(db, now).clearSelect().select('id').where('imageId', '=', id).executeTakeFirst());
  return anyImage(db, id);
}

export const deleteUnusedImages: Job = {
  name: 'delete-unused-images',
  runBatch: ({ db }, now) =>
    deleteInBatches(
      db,
      'news_images',
      sql`uploaded_at < ${toIso(now - DAY_MS)} and not exists (select from news where image_id = news_images.id)`,
    ),
};
