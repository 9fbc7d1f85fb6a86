import type { Page } from '@loyalty/contract/fields';
import type { z } from 'zod';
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

/** `rows` must have been read with a limit of `size + 1`: the extra row shows that there is more. */
export function toPage<Row>(rows: Row[], size: number, positionOf: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, size);
  const last = rows.length > size ? items.at(-1) : undefined;
  return { items, next: last ? Buffer.from(JSON.stringify(positionOf(last))).toString('base64url') : null };
}
