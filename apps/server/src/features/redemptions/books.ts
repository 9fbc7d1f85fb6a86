import { digits, instant, type Page } from '@loyalty/contract/fields';
import type { Redemption, Selection } from '@loyalty/contract/office/redemptions';
import { toIso } from '@loyalty/rules/jst';
import { CONFIRMATION_DIGITS } from '@loyalty/rules/redemption';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { readCursor, toPage } from '../../platform/cursor';
import type { Statement } from '../../platform/database/database';
import { boundsOf } from './totals';

const PAGE_SIZE = 100;

const lines = (name: string, condition: string, limit: string): Statement => ({
  name,
  text: `
    select business_day as "businessDay", used_at as "usedAt", confirmation_number as "confirmationNumber",
      title, source, face_value_yen as "faceValueYen", store_id as "storeId", store.*
    from redemptions
    cross join lateral (select code as "storeCode", name as "storeName" from stores where id = store_id limit 1) store
    where ${condition} order by used_at, confirmation_number limit ${limit}`,
});

const IN_RANGE = '(used_at, confirmation_number) > ($1, $2) and used_at < $3';
const OF_CHAIN = lines('redemptions', IN_RANGE, '$4');
const OF_BRANCH = lines('branch-redemptions', `${IN_RANGE} and store_id = $5`, '$4');
const BY_NUMBER: Statement = lines('numbered-redemptions', 'confirmation_number = $1', 'all');

const linePosition = z.tuple([instant, digits(CONFIRMATION_DIGITS)]);
type LinePosition = z.output<typeof linePosition>;

export const positionOf = ({ usedAt, confirmationNumber }: Redemption): LinePosition => [
  usedAt,
  confirmationNumber,
];

export function linesAfter(
  context: Context,
  selection: Selection,
  position: LinePosition | null,
  limit: number,
): Promise<Redemption[]> {
  const [start, end] = boundsOf(selection);
  const [usedAt, number] = position ?? [start, ''];
  const values = [toIso(usedAt), number, end, limit];
  const { storeId } = selection;
  return storeId ? context.run(OF_BRANCH, [...values, storeId]) : context.run(OF_CHAIN, values);
}

export async function linePage(
  context: Context,
  selection: Selection,
  cursor?: string,
): Promise<Page<Redemption>> {
  const rows = await linesAfter(context, selection, readCursor(cursor, linePosition), PAGE_SIZE + 1);
  return toPage(rows, PAGE_SIZE, positionOf);
}

export const lineNumbered = async (context: Context, number: string): Promise<Redemption | null> =>
  (await context.run<Redemption>(BY_NUMBER, [number])).at(-1) ?? null;
