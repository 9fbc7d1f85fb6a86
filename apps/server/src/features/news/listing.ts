import type { Page } from '@loyalty/contract/fields';
import type { NewsItem } from '@loyalty/contract/news';
import type { ListedNewsItem, OfficeNewsItem } from '@loyalty/contract/office/news';
import { toIso, toMs } from '@loyalty/rules/jst';
import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../../platform/context';
import { beforeCursor, toPage } from '../../platform/cursor';
import type { Db, Schema } from '../../platform/database/schema';
import { PreparedJson } from '../../platform/http/prepared-json';
import { found } from '../../platform/refusal';

type NewsQuery<Row> = SelectQueryBuilder<Schema, 'news', Row>;

const PAGE_SIZE = 20;
export const NEWS_FIELDS = ['id', 'category', 'title', 'body', 'imageUrl', 'publishedAt'] as const;

export const published = (db: Db, now: number): NewsQuery<NewsItem> =>
  db
    .selectFrom('news')
    .select(NEWS_FIELDS)
    .where('withdrawn', '=', false)
    .where('publishedAt', '<=', toIso(now));

async function readPage<Row extends NewsItem>(query: NewsQuery<Row>, cursor?: string): Promise<Page<Row>> {
  const rows = await query
    .where(beforeCursor(cursor, 'publishedAt', 'id'))
    .orderBy('publishedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows as Row[], PAGE_SIZE, (row) => [row.publishedAt, row.id]);
}

async function nextDueAt(db: Db, now: number): Promise<number | undefined> {
  const next = await db
    .selectFrom('news')
    .select('publishedAt')
    .where('publishedAt', '>', toIso(now))
    .orderBy('publishedAt')
    .limit(1)
    .executeTakeFirst();
  return next && toMs(next.publishedAt);
}

/** Every launch asks for the first page, so it is kept until a change or until the next item is due. */
export function newsPage(
  { cache, db }: Context,
  now: number,
  cursor?: string,
): Promise<Page<NewsItem> | PreparedJson<Page<NewsItem>>> {
  if (cursor) return readPage(published(db, now), cursor);
  return cache.get('news', now, async () => ({
    value: await PreparedJson.of(await readPage(published(db, now))),
    until: await nextDueAt(db, now),
  }));
}

export const publishedItem = async (db: Db, itemId: string, now: number): Promise<NewsItem> =>
  found(await published(db, now).where('id', '=', itemId).executeTakeFirst());

function stateOf({ withdrawn, publishedAt }: OfficeNewsItem, now: number): ListedNewsItem['state'] {
  if (withdrawn) return 'withdrawn';
  return toMs(publishedAt) > now ? 'scheduled' : 'published';
}

export async function officeNewsPage(db: Db, now: number, cursor?: string): Promise<Page<ListedNewsItem>> {
  const { items, next } = await readPage(db.selectFrom('news').select([...NEWS_FIELDS, 'withdrawn']), cursor);
  return { items: items.map((item) => ({ ...item, state: stateOf(item, now) })), next };
}
