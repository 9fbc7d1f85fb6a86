import type { Period } from '@loyalty/contract/office/redemptions';
import type { Report } from '@loyalty/contract/office/report';
import { TIER_ODDS } from '@loyalty/rules/draw';
import { MINUTE_MS, toIso } from '@loyalty/rules/jst';
import { VOUCHER_SOURCES } from '@loyalty/rules/voucher';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { totalsOf } from './totals';

const MOST_COUNTED_AFRESH = 20_000;
const LARGE_COUNT_KEPT_MS = 10 * MINUTE_MS;

/** It has to visit every usable voucher, so a large chain's figure is kept for a while. */
const outstanding = ({ cache, db }: Context, now: number): Promise<Report['outstanding']> =>
  cache.get('outstanding', now, async () => {
    const total = await db
      .selectFrom('vouchers')
      .select([sql<number>`count(*)`.as('count'), sql<number>`coalesce(sum(face_value_yen), 0)`.as('yen')])
      .where('state', '=', sql.lit('usable'))
      .where('expiresAt', '>', toIso(now))
      .executeTakeFirstOrThrow();
    const until = total.count > MOST_COUNTED_AFRESH ? now + LARGE_COUNT_KEPT_MS : -Infinity;
    return { value: { ...total, asOf: toIso(now) }, until };
  });

export async function readReport(context: Context, period: Period, now: number): Promise<Report> {
  const totalOf = await totalsOf(context.db, period, now);
  const issuedBySource = VOUCHER_SOURCES.map((source) => ({ source, ...totalOf(`issued ${source}`) }));
  return {
    issued: issuedBySource.reduce(
      (sum, { count, yen }) => ({ count: sum.count + count, yen: sum.yen + yen }),
      {
        count: 0,
        yen: 0,
      },
    ),
    issuedBySource,
    redeemed: totalOf('redeemed'),
    outstanding: await outstanding(context, now),
    tiers: TIER_ODDS.map(({ tier, percent }) => ({
      tier,
      statedPercent: percent,
      plays: totalOf(`tier ${tier}`).count,
    })),
  };
}
