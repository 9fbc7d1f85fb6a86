import { randomUUID } from 'node:crypto';
import { uploadedImageId } from '@loyalty/contract/news';
import type { NewsEdit, NewsInput, OfficeNewsItem } from '@loyalty/contract/office/news';
import { toIso } from '@loyalty/rules/jst';
import { makeChange, type Author } from '../../platform/changes';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/schema';
import { found, Refusal } from '../../platform/refusal';
import { NEWS_FIELDS } from './listing';

const OFFICE_FIELDS = [...NEWS_FIELDS, 'withdrawn'] as const;

async function imageColumns(
  tx: Db,
  imageUrl: string | null,
): Promise<{ imageUrl: string | null; imageId: string | null }> {
  const imageId = imageUrl === null ? null : uploadedImageId(imageUrl);
  if (imageId) {
    await tx
      .selectFrom('newsImages')
      .select('id')
      .where('id', '=', imageId)
      .forKeyShare()
      .executeTakeFirstOrThrow(() => new Refusal('IMAGE_GONE'));
  }
  return { imageUrl, imageId };
}

export function addItem(context: Context, author: Author, input: NewsInput): Promise<OfficeNewsItem> {
  return makeChange(context, author, async (tx, record) => {
    const item = await tx
      .insertInto('news')
      .values({
        ...input,
        ...(await imageColumns(tx, input.imageUrl ?? null)),
        id: randomUUID(),
        publishedAt: toIso(input.publishedAt ?? author.now),
      })
      .returning(OFFICE_FIELDS)
      .executeTakeFirstOrThrow();
    record({ action: 'news.add', details: { title: item.title, publishedAt: item.publishedAt } });
    return item;
  });
}

export function editItem(
  context: Context,
  author: Author,
  id: string,
  { imageUrl, publishedAt, ...edit }: NewsEdit,
): Promise<OfficeNewsItem> {
  return makeChange(context, author, async (tx, record) => {
    const item = found(
      await tx
        .updateTable('news')
        .set({
          // Gives an empty edit something to set.
          id,
          ...edit,
          ...(imageUrl !== undefined && (await imageColumns(tx, imageUrl))),
          ...(publishedAt !== undefined && { publishedAt: toIso(publishedAt ?? author.now) }),
        })
        .where('id', '=', id)
        .returning(OFFICE_FIELDS)
        .executeTakeFirst(),
    );
    const action = edit.withdrawn ? 'news.withdraw' : 'news.edit';
    record({ action, details: { title: item.title, publishedAt: item.publishedAt } });
    return item;
  });
}
