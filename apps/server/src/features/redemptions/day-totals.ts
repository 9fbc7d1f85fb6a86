import { date, line, type Page } from '@loyalty/contract/fields';
import type { DayTotal, Selection, Total } from '@loyalty/contract/office/redemptions';
import { businessDay, type JstDate } from '@loyalty/rules/jst';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/cursor';
import type { Db } from '../../platform/database/schema';
import type { Job } from '../../platform/jobs';
import { SETTLED_AFTER_MS, totalsOf } from './totals';

const PAGE_SIZE = 100;

const firstOpenDay = (now: number): JstDate => businessDay(now - SETTLED_AFTER_MS);

/** Rows shaped as those of `branch_day_totals`, counted from the lines themselves. */
const countedWhere = (condition: RawBuilder<unknown>): RawBuilder<unknown> => sql`
  select business_day, store_id, count(*)::int, sum(face_value_yen) as yen
  from redemptions where ${condition} group by business_day, store_id`;

/** Totals the next finished day that has lines, and says whether there was one. */
async function closeDay(db: Db, now: number): Promise<boolean> {
  const { rows } = await sql<{ day: JstDate | null }>`
    select min(business_day) as day from redemptions
    where business_day > (select coalesce(max(business_day), 'epoch') from branch_day_totals)
      and business_day < ${firstOpenDay(now)}`.execute(db);
  if (!rows[0]?.day) return false;
  await sql`
    insert into branch_day_totals ${countedWhere(sql`business_day = ${rows[0].day}`)} order by store_id
    on conflict do nothing`.execute(db);
  return true;
}

export const closeFinishedDays: Job = {
  name: 'close-finished-days',
  runBatch: async ({ db }, now) => Number(await closeDay(db, now)),
};

/** Each branch's total for each day. A day is counted once, after it ends, so only tonight's lines are read. */
function dayTotals({ from, to, storeId }: Selection, now: number): RawBuilder<unknown> {
  const asked = sql`business_day between ${from} and ${to} ${storeId ? sql`and store_id = ${storeId}` : sql``}`;
  return sql`
      (select * from branch_day_totals where ${asked} and business_day < ${firstOpenDay(now)} order by business_day desc)
      union all (${countedWhere(sql`${asked} and business_day >= ${firstOpenDay(now)}`)} order by business_day desc)`;
}

/** The days come in order from an index, so a page reads only those that it shows. */
export async function dayTotalPage(
  db: Db,
  selection: Selection,
  now: number,
  cursor?: string,
): Promise<Page<DayTotal>> {
  const [lastDay, afterCode] = readCursor(cursor, z.tuple([date, line(100)])) ?? [selection.to, ''];
  while (await closeDay(db, now));
  const days = dayTotals({ ...selection, to: lastDay }, now);
  const { rows } = await sql<DayTotal>`
    select days.*, store.* from (select * from (${days}) days order by business_day desc) days
    cross join lateral (select code as store_code, name as store_name from stores where id = store_id limit 1) store
    where business_day < ${lastDay} or store_code > ${afterCode}
    order by business_day desc, store_code limit ${PAGE_SIZE + 1}`.execute(db);
  return toPage(rows, PAGE_SIZE, (row) => [row.businessDay, row.storeCode]);
}

export async function redeemedTotal(db: Db, selection: Selection, now: number): Promise<Total> {
  if (!selection.storeId) return (await totalsOf(db, selection, now))('redeemed');
  while (await closeDay(db, now));
  const { rows } = await sql<Total>`
    select coalesce(sum(count), 0) as count, coalesce(sum(yen), 0) as yen
    from (${dayTotals(selection, now)}) days`.execute(db);
  return rows[0] as Total;
}
