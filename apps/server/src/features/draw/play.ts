import type { DrawOutcome } from '@loyalty/contract/draw';
import { DRAW_COST, drawPrize } from '@loyalty/rules/draw';
import type { Context } from '../../platform/context';
import { defineOwnerWrite, type Attempt } from '../../platform/owner-write';
import { Refusal } from '../../platform/refusal';
import { balanceOf } from '../ledger/history';
import { POST_ENTRIES } from '../ledger/post';
import { ISSUE_VOUCHERS, newVoucher } from '../vouchers/issue';
import { drawSetup } from './prizes';

export const writePlay = defineOwnerWrite<{ cost: number; tier: number; voucher: string }, DrawOutcome>({
  name: 'draw',
  columns: { cost: 'int', tier: 'int', voucher: 'jsonb' },
  steps: `
    issue as (
      select *, gen_random_uuid() as play_id from request where point_balance >= cost
    ), ${ISSUE_VOUCHERS}, played as (
      insert into draw_plays (owner_id, played_at, id, cost, tier, voucher_id)
      select owner_id, now, play_id, cost, tier, (voucher ->> 'id')::uuid from issue
    ), entry as (
      select owner_id, point_balance, -cost as delta, 'draw' as reason, play_id as ref_id, null as note, now from issue
    ), ${POST_ENTRIES}, outcome as (
      select owner_id, jsonb_build_object('tier', tier, 'voucher', voucher, 'pointBalance', posted.point_balance) as reply
      from posted join issue using (owner_id)
    )`,
});

export async function play(context: Context, attempt: Attempt): Promise<DrawOutcome> {
  const { paused, prizes } = await drawSetup(context, attempt.now);
  if (paused) return writePlay(context, attempt, { input: null, explain: () => new Refusal('DRAW_PAUSED') });

  const prize = drawPrize(prizes, context.chance);
  const voucher = JSON.stringify(newVoucher(prize, 'draw', attempt.now));
  return writePlay(context, attempt, {
    input: { cost: DRAW_COST, tier: prize.tier, voucher },
    explain: async () =>
      new Refusal('INSUFFICIENT_POINTS', {
        pointBalance: await balanceOf(context.db, attempt.owner.ownerId),
      }),
  });
}
