import type { Period, Total } from '@loyalty/contract/office/redemptions';
import { DAY_MS, HOUR_MS, MINUTE_MS, startOfBusinessDay, toIso, toMs } from '@loyalty/rules/jst';
import type { VoucherSource } from '@loyalty/rules/voucher';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../platform/database/schema';
import type { Job } from '../../platform/jobs';

type Measure = 'redeemed' | `issued ${VoucherSource}` | `tier ${number}`;

// Longer than any write stays uncommitted, so that nothing more can arrive in an hour once it is totalled.
export const SETTLED_AFTER_MS = 5 * MINUTE_MS;
const BATCH_MS = 3 * HOUR_MS;

const hourOf = (instant: number): number => instant - (instant % HOUR_MS);

/** A period's first instant, and the first after it. */
export const boundsOf = ({ from, to }: Period): [start: string, end: string] => [
  toIso(startOfBusinessDay(from)),
  toIso(startOfBusinessDay(to) + DAY_MS),
];

/** Rows shaped as those of `hourly_totals`, counted from the records themselves. */
const countedBetween = (start: string, end: string): RawBuilder<unknown> => sql`
  select date_trunc('hour', issued_at) as hour, 'issued ' || source as measure, count(*), sum(face_value_yen) as yen
  from vouchers where issued_at >= ${start} and issued_at < ${end} group by 1, 2
  union all
  select date_trunc('hour', used_at), 'redeemed', count(*), sum(face_value_yen)
  from redemptions where used_at >= ${start} and used_at < ${end} group by 1
  union all
  select date_trunc('hour', played_at), 'tier ' || tier, count(*), 0
  from draw_plays where played_at >= ${start} and played_at < ${end} group by 1, 2`;

/** The start of the first hour that has activity and no totals yet. */
async function firstOpenHour(db: Db): Promise<number> {
  const { rows } = await sql<{ first: string | null }>`
    select least(
      (select min(issued_at) from vouchers where issued_at >= since),
      (select min(used_at) from redemptions where used_at >= since)) as first
    from (select coalesce(max(hour) + interval '1 hour', 'epoch') as since from hourly_totals) closed`.execute(
    db,
  );
  return rows[0]?.first ? hourOf(toMs(rows[0].first)) : Infinity;
}

/** Totals the next few finished hours, and says whether there were any. */
async function closeHours(db: Db, now: number): Promise<boolean> {
  const start = await firstOpenHour(db);
  const end = Math.min(start + BATCH_MS, hourOf(now - SETTLED_AFTER_MS));
  if (start >= end) return false;
  await sql`
    insert into hourly_totals (hour, measure, count, yen)
    select * from (${countedBetween(toIso(start), toIso(end))}) counted order by hour, measure
    on conflict do nothing`.execute(db);
  return true;
}

export const closeFinishedHours: Job = {
  name: 'close-finished-hours',
  runBatch: async ({ db }, now) => Number(await closeHours(db, now)),
};

/**
 * The chain's totals for a period. Each hour is counted once, after it ends, so a long period costs
 * little and no play or redemption ever waits for a counter.
 */
export async function totalsOf(db: Db, period: Period, now: number): Promise<(measure: Measure) => Total> {
  while (await closeHours(db, now));
  const [start, end] = boundsOf(period);
  const openFrom = toIso(Math.min(Math.max(hourOf(now - SETTLED_AFTER_MS), toMs(start)), toMs(end)));
  const { rows } = await sql<Total & { measure: Measure }>`
    select measure, sum(count) as count, sum(yen) as yen
    from (
      select hour, measure, count, yen from hourly_totals where hour >= ${start} and hour < ${openFrom}
      union all ${countedBetween(openFrom, end)}
    ) hours group by measure`.execute(db);
  return (measure) => {
    const { count = 0, yen = 0 } = rows.find((row) => row.measure === measure) ?? {};
    return { count, yen };
  };
}
