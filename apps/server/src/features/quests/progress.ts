import type { OwnQuest } from '@loyalty/contract/quests';
import { toIso } from '@loyalty/rules/jst';
import { CLAIM_GRACE_MS, isQuestListed } from '@loyalty/rules/quest';
import type { Context } from '../../platform/context';
import type { Statement } from '../../platform/database/database';

const during = (column: string): string => `${column} >= quest.starts_at and ${column} < quest.ends_at`;

const RECEIPTS = `from receipt_entries
  where owner_id = request.owner_id and ${during('visited_at')} and ${during('scanned_at')}`;

/**
 * The progress of `request.owner_id` in `quest`. It is counted, never stored, so it cannot disagree
 * with the spins, plays and receipts. Each count reads one index range and stops at the target.
 */
export const PROGRESS = `least(quest.target, case quest.condition_type
  when 'spinDays' then (select count(*) from (
    select from spins where owner_id = request.owner_id and ${during('spun_at')}
      -- For the index: Japan's date is the UTC date or the next.
      and spun_on between quest.starts_at::date and quest.ends_at::date + 1
    limit quest.target) counted)
  when 'draws' then (select count(*) from (
    select from draw_plays where owner_id = request.owner_id and ${during('played_at')} limit quest.target) counted)
  when 'skewers' then (select coalesce(sum(skewers), 0) from (
    select skewers ${RECEIPTS} and skewers > 0 limit quest.target) counted)
  when 'visits' then (select count(*) from (
    select distinct store_id, business_day ${RECEIPTS} limit quest.target) counted)
  end)`;

const OPEN_QUESTS: Statement = {
  name: 'quests',
  text: `
    select id, title, condition_type as "conditionType", target, reward_points as "rewardPoints",
      starts_at as "startsAt", ends_at as "endsAt", ${PROGRESS} as progress,
      (select true from quest_claims where owner_id = request.owner_id and quest_id = quest.id) as claimed
    from (select $1::uuid as owner_id) request, quests quest
    where starts_at <= $2 and ends_at >= $3
    order by ends_at, id`,
};

type Row = Omit<OwnQuest, 'state'> & { claimed: true | null };

function withState({ claimed, ...quest }: Row): OwnQuest {
  if (claimed) return { ...quest, progress: quest.target, state: 'claimed' };
  return { state: quest.progress < quest.target ? 'active' : 'completed', ...quest };
}

export async function questsOf(context: Context, ownerId: string, now: number): Promise<OwnQuest[]> {
  const rows = await context.run<Row>(OPEN_QUESTS, [ownerId, toIso(now), toIso(now - CLAIM_GRACE_MS)]);
  return rows.map(withState).filter((quest) => isQuestListed(quest, now));
}
