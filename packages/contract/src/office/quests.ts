import { QUEST_PHASES } from '@loyalty/rules/quest';
import { z } from 'zod';
import { defineCall } from '../call';
import { cursorQuery, idParams, instant, line, pageOf } from '../fields';
import { quest } from '../quests';

const questInput = z
  .object({
    title: line(100).min(1),
    conditionType: quest.shape.conditionType,
    target: z.int().min(1).max(10_000),
    rewardPoints: z.int().min(1).max(10_000),
    startsAt: instant.describe('Inclusive. It may be in the past, and what was done since then counts'),
    endsAt: instant.describe('Exclusive'),
  })
  .refine(({ startsAt, endsAt }) => !(Date.parse(endsAt) <= Date.parse(startsAt)), {
    path: ['endsAt'],
    message: 'Must be after `startsAt`',
  });
export type QuestInput = z.output<typeof questInput>;

const listedQuest = quest.extend({ phase: z.enum(QUEST_PHASES) });
export type ListedQuest = z.output<typeof listedQuest>;

export const listOfficeQuests = defineCall({
  method: 'GET',
  path: '/office/quests',
  access: 'office',
  summary: 'Every quest, latest end first',
  query: cursorQuery,
  reply: pageOf(listedQuest),
});

export const addQuest = defineCall({
  method: 'POST',
  path: '/office/quests',
  access: 'office',
  summary: 'Creates a quest. Its terms cannot be changed afterwards',
  body: questInput,
  reply: quest,
});

export const endQuest = defineCall({
  method: 'POST',
  path: '/office/quests/:id/end',
  access: 'office',
  summary: 'Ends a quest now, or calls off one that has not begun. Rewards already earned keep their 7 days',
  params: idParams,
  reply: quest,
  refusals: ['NOT_FOUND'],
});
