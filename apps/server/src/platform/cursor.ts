import { id, instant, type Page } from '@loyalty/contract/fields';
import { toIso } from '@loyalty/rules/jst';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { Refusal } from './refusal';

/** Where the last page ended, or null for the first page. */
export function readCursor<Position>(
  cursor: string | undefined,
  shape: z.ZodType<Position>,
): Position | null {
  if (!cursor) return null;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('INVALID_INPUT', { message: 'cursor: use the `next` value of the page before' });
  }
}

const timeAndId = z.tuple([instant.transform(toIso), id]);

/** The condition for a page of a list that runs latest first, whose positions are `[time, id]`. */
export function beforeCursor(
  cursor: string | undefined,
  timeColumn: string,
  idColumn: string,
): RawBuilder<boolean> {
  const last = readCursor(cursor, timeAndId);
  return last ? sql`(${sql.ref(timeColumn)}, ${sql.ref(idColumn)}) < (${last[0]}, ${last[1]})` : sql`true`;
}

/** `rows` must have been read with a limit of `size + 1`: the extra row shows that there is more. */
export function toPage<Row>(rows: Row[], size: number, positionOf: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, size);
  const last = rows.length > size ? items.at(-1) : undefined;
  return { items, next: last ? Buffer.from(JSON.stringify(positionOf(last))).toString('base64url') : null };
}
