import type { SpinOutcome } from '@loyalty/contract/roulette';
import { jstDate } from '@loyalty/rules/jst';
import { spinWheel, type SpinResult } from '@loyalty/rules/roulette';
import type { Context } from '../../platform/context';
import { defineOwnerWrite, type Attempt } from '../../platform/owner-write';
import { Refusal } from '../../platform/refusal';
import { POST_ENTRIES } from '../ledger/post';

/** The primary key of `spins` is what allows one a day. */
export const writeSpin = defineOwnerWrite<SpinResult & { today: string }, SpinOutcome>({
  name: 'spin',
  columns: { today: 'date', segment: 'int', points: 'int' },
  steps: `
    spun as (
      insert into spins (owner_id, spun_on, id, segment, points, streak, spun_at)
      select owner_id, today, gen_random_uuid(), segment, points,
        1 + coalesce((select streak from spins where owner_id = request.owner_id and spun_on = today - 1), 0), now
      from request
      on conflict do nothing
      returning owner_id, id
    ), entry as (
      select owner_id, point_balance, points as delta, 'roulette' as reason, spun.id as ref_id, null as note, now
      from spun join request using (owner_id)
    ), ${POST_ENTRIES}, outcome as (
      select owner_id, jsonb_build_object('segment', segment, 'points', points, 'pointBalance', posted.point_balance) as reply
      from posted join request using (owner_id)
    )`,
});

export function spin(context: Context, attempt: Attempt): Promise<SpinOutcome> {
  const today = jstDate(attempt.now);
  return writeSpin(context, attempt, {
    input: { today, ...spinWheel(context.chance) },
    async explain() {
      const todaysSpin = await context.db
        .selectFrom('spins')
        .innerJoin('owners', 'owners.id', 'spins.ownerId')
        .select(['segment', 'points', 'pointBalance'])
        .where('ownerId', '=', attempt.owner.ownerId)
        .where('spunOn', '=', today)
        .executeTakeFirst();
      return todaysSpin ? new Refusal('ALREADY_SPUN', todaysSpin) : new Refusal('UNAUTHORIZED');
    },
  });
}
