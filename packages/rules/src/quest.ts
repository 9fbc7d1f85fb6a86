import { DAY_MS, toMs, type Instant } from './jst';

export const QUEST_CONDITIONS = ['spinDays', 'draws', 'skewers', 'visits'] as const;

export const QUEST_PHASES = ['scheduled', 'running', 'ended'] as const;

/** How long after its end a completed quest can still be claimed. */
export const CLAIM_GRACE_MS = 7 * DAY_MS;

interface Period {
  startsAt: Instant;
  endsAt: Instant;
}

/** A quest runs from `startsAt`, inclusive, to `endsAt`, exclusive. */
export function questPhase({ startsAt, endsAt }: Period, now: number): (typeof QUEST_PHASES)[number] {
  if (now >= toMs(endsAt) || toMs(startsAt) === toMs(endsAt)) return 'ended';
  return now < toMs(startsAt) ? 'scheduled' : 'running';
}

/** Once a quest has ended it is listed only while its reward is waiting. */
export const isQuestListed = (quest: Period & { state: string }, now: number): boolean =>
  now < toMs(quest.endsAt) || (quest.state === 'completed' && now <= toMs(quest.endsAt) + CLAIM_GRACE_MS);
