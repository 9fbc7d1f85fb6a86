import type { ScanOutcome } from '@loyalty/contract/receipts';
import { DAY_MS, MINUTE_MS, toIso } from '@loyalty/rules/jst';
import { rankStageOf } from '@loyalty/rules/rank';
import { RECEIPT_VALID_DAYS } from '@loyalty/rules/receipt';
import type { Context } from '../../platform/context';
import { scaledMax, type Rate } from '../../platform/limits';
import { defineOwnerWrite, type Attempt } from '../../platform/owner-write';
import { Refusal } from '../../platform/refusal';

/** Only unknown codes count: a used or an old one is no guess. */
const MISSES: Rate = { max: 10, windowMs: 15 * MINUTE_MS };

type Input = { code: string; earliest_visit: string; max_misses: number };

/**
 * Misses are counted on the member's row, under the lock that a good scan needs anyway, so the limit
 * is exact across processes and costs no round trip. Receipts are locked in code order.
 */
export const writeScan = defineOwnerWrite<Input, Omit<ScanOutcome, 'rankStage'>>({
  name: 'scan',
  columns: { code: 'text', earliest_visit: 'timestamptz', max_misses: 'float8' },
  steps: `
    scanner as (
      select request.*, skewer_total,
        case when receipt_misses_reset_at > now then receipt_misses else 0 end as misses,
        case when receipt_misses_reset_at > now then receipt_misses_reset_at
          else now + interval '${MISSES.windowMs} milliseconds' end as resets_at
      from request cross join lateral (
        select skewer_total, receipt_misses, receipt_misses_reset_at from members
        where owner_id = request.owner_id for no key update
      ) member
    ), tried as (
      select * from (select * from scanner where misses < max_misses order by code) allowed
      left join lateral (
        select store_id, skewers, visited_at, business_day, spent from receipts
        where code = allowed.code for no key update
      ) receipt on true
    ), taken as (
      select distinct on (code) * from tried where not spent and visited_at >= earliest_visit order by code
    ), spending as (
      update receipts set spent = true where code = any(array(select code from taken))
    ), entered as (
      insert into receipt_entries (owner_id, visited_at, id, receipt_code, store_id, skewers, business_day, scanned_at)
      select owner_id, visited_at, gen_random_uuid(), code, store_id, skewers, business_day, now from taken
    ), grown as (
      update members set skewer_total = taken.skewer_total + taken.skewers
      from taken where members.owner_id = taken.owner_id
    ), missed as (
      update members set receipt_misses = misses + 1, receipt_misses_reset_at = resets_at
      from tried where members.owner_id = tried.owner_id and spent is null
      returning members.owner_id
    ), outcome as (
      select owner_id, jsonb_build_object('skewers', skewers, 'skewerTotal', skewer_total + skewers) as reply from taken
      union all
      select owner_id, jsonb_build_object('code', 'NOT_RECOGNIZED') from missed
      union all
      select owner_id, jsonb_build_object('code', 'RATE_LIMITED', 'retryAfterSeconds', ceil(extract(epoch from resets_at - now)))
      from scanner where misses >= max_misses
    )`,
});

export async function scan(context: Context, attempt: Attempt, code: string): Promise<ScanOutcome> {
  const outcome = await writeScan(context, attempt, {
    target: code,
    input: {
      code,
      earliest_visit: toIso(attempt.now - RECEIPT_VALID_DAYS * DAY_MS),
      max_misses: scaledMax(context.settings, MISSES),
    },
    async explain() {
      const receipt = await context.db
        .selectFrom('receipts')
        .select(['spent', 'voided'])
        .where('code', '=', code)
        .executeTakeFirst();
      if (receipt?.voided) return new Refusal('NOT_RECOGNIZED');
      return receipt?.spent
        ? new Refusal('ALREADY_USED', { message: 'This receipt was already used.' })
        : new Refusal('TOO_OLD');
    },
  });
  return { rankStage: rankStageOf(outcome.skewerTotal), ...outcome };
}
