import { randomUUID } from 'node:crypto';
import type { Page } from '@loyalty/contract/fields';
import type { ListedQuest, QuestInput } from '@loyalty/contract/office/quests';
import type { Quest } from '@loyalty/contract/quests';
import { toIso } from '@loyalty/rules/jst';
import { questPhase } from '@loyalty/rules/quest';
import { sql } from 'kysely';
import { makeChange, type Author } from '../../platform/changes';
import type { Context } from '../../platform/context';
import { beforeCursor, toPage } from '../../platform/cursor';
import type { Db } from '../../platform/database/schema';
import { found } from '../../platform/refusal';

const PAGE_SIZE = 50;

export async function runningQuestCount({ cache, db }: Context, now: number): Promise<number> {
  const periods = await cache.get('quest periods', now, async () => ({
    value: await db
      .selectFrom('quests')
      .select(['startsAt', 'endsAt'])
      .where('endsAt', '>', toIso(now))
      .execute(),
  }));
  return periods.filter((period) => questPhase(period, now) === 'running').length;
}

export async function officeQuestPage(db: Db, now: number, cursor?: string): Promise<Page<ListedQuest>> {
  const rows = await db
    .selectFrom('quests')
    .selectAll()
    .where(beforeCursor(cursor, 'endsAt', 'id'))
    .orderBy('endsAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const quests = rows.map((quest) => ({ ...quest, phase: questPhase(quest, now) }));
  return toPage(quests, PAGE_SIZE, (row) => [row.endsAt, row.id]);
}

export function createQuest(context: Context, author: Author, input: QuestInput): Promise<Quest> {
  const terms = { ...input, startsAt: toIso(input.startsAt), endsAt: toIso(input.endsAt) };
  return makeChange(context, author, async (tx, record) => {
    const quest = { id: randomUUID(), ...terms };
    await tx.insertInto('quests').values(quest).execute();
    record({ action: 'quest.add', details: terms });
    return quest;
  });
}

export function finishQuest(context: Context, author: Author, id: string): Promise<Quest> {
  return makeChange(context, author, async (tx, record) => {
    const quest = found(
      await tx
        .updateTable('quests')
        .set({ endsAt: sql`greatest(starts_at, least(ends_at, ${toIso(author.now)}))` })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirst(),
    );
    record({ action: 'quest.end', details: { title: quest.title } });
    return quest;
  });
}
