import { QUEST_CONDITIONS } from '@loyalty/rules/quest';
import { z } from 'zod';
import { defineCall } from './call';
import { idParams, pageOf, timestamp } from './fields';

export const quest = z.object({
  id: z.string(),
  title: z.string(),
  conditionType: z.enum(QUEST_CONDITIONS),
  target: z.number(),
  rewardPoints: z.number(),
  startsAt: timestamp.describe('Inclusive'),
  endsAt: timestamp.describe('Exclusive'),
});
export type Quest = z.output<typeof quest>;

const ownQuest = quest.extend({
  progress: z.number().describe('Never above the target'),
  state: z.enum(['active', 'completed', 'claimed']),
});
export type OwnQuest = z.output<typeof ownQuest>;

const claimOutcome = z.object({ rewardPoints: z.number(), pointBalance: z.number() });
export type ClaimOutcome = z.output<typeof claimOutcome>;

export const listQuests = defineCall({
  method: 'GET',
  path: '/quests',
  access: 'owner',
  summary: 'Running quests, and ended ones with a reward still to claim, soonest end first. Never paged',
  reply: pageOf(ownQuest),
});

export const claimQuest = defineCall({
  method: 'POST',
  path: '/quests/:id/claim',
  access: 'member',
  summary: "Adds a completed quest's reward, until 7 days after its end",
  keyed: true,
  params: idParams,
  reply: claimOutcome,
  refusals: ['NOT_CLAIMABLE'],
});
