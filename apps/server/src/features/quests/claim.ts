import type { ClaimOutcome } from '@loyalty/contract/quests';
import { toIso } from '@loyalty/rules/jst';
import { CLAIM_GRACE_MS } from '@loyalty/rules/quest';
import type { Context } from '../../platform/context';
import { defineOwnerWrite, type Attempt } from '../../platform/owner-write';
import { Refusal } from '../../platform/refusal';
import { POST_ENTRIES } from '../ledger/post';
import { PROGRESS } from './progress';

/** The primary key of `quest_claims` is what pays once. Progress only grows, so it needs no lock. */
export const writeClaim = defineOwnerWrite<{ quest_id: string; earliest_end: string }, ClaimOutcome>({
  name: 'claim',
  columns: { quest_id: 'uuid', earliest_end: 'timestamptz' },
  steps: `
    earned as (
      select request.*, (
        select reward_points from quests quest
        where id = request.quest_id and ends_at >= earliest_end and ${PROGRESS} = target
      ) as reward from request
    ), claimed as (
      insert into quest_claims (owner_id, quest_id, claimed_at)
      select owner_id, quest_id, now from earned where reward is not null
      on conflict do nothing
      returning owner_id
    ), entry as (
      select owner_id, point_balance, reward as delta, 'quest' as reason, quest_id as ref_id, null as note, now
      from claimed join earned using (owner_id)
    ), ${POST_ENTRIES}, outcome as (
      select owner_id, jsonb_build_object('rewardPoints', delta, 'pointBalance', posted.point_balance) as reply
      from posted join entry using (owner_id)
    )`,
});

export const claim = (context: Context, attempt: Attempt, questId: string): Promise<ClaimOutcome> =>
  writeClaim(context, attempt, {
    target: questId,
    input: { quest_id: questId, earliest_end: toIso(attempt.now - CLAIM_GRACE_MS) },
    explain: () => new Refusal('NOT_CLAIMABLE'),
  });
