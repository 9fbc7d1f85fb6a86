import { addQuest, endQuest, listOfficeQuests } from '@loyalty/contract/office/quests';
import { claimQuest, listQuests } from '@loyalty/contract/quests';
import type { Feature } from '../../platform/feature';
import { claim } from './claim';
import { questsOf } from './progress';
import { createQuest, finishQuest, officeQuestPage } from './schedule';

export const quests: Feature = {
  routes(api, context) {
    api.on(listQuests, async ({ owner, now }) => ({
      items: await questsOf(context, owner.ownerId, now),
      next: null,
    }));
    api.on(claimQuest, (attempt) => claim(context, attempt, attempt.params.id));

    api.on(listOfficeQuests, ({ query, now }) => officeQuestPage(context.db, now, query.cursor));
    api.on(addQuest, ({ author, body }) => createQuest(context, author, body));
    api.on(endQuest, ({ author, params }) => finishQuest(context, author, params.id));
  },
};
