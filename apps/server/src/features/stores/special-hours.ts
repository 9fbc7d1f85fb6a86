import { daysInSpan, type SpecialSpan } from '@loyalty/contract/office/stores';
import { formatNumber } from '@loyalty/rules/format';
import { explainHoursProblem } from '@loyalty/rules/hours/problems';
import { readDayHours } from '@loyalty/rules/hours/read';
import { sql } from 'kysely';
import type { Author } from '../../platform/changes';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/schema';
import { Refusal } from '../../platform/refusal';
import { changeStores, MAX_CODES_ON_RECORD } from './records';

// Every phone downloads the coming special dates with the branches.
const MAX_BRANCH_DAYS = 100_000;

/** The span's branches, and how the record of changes describes it. */
async function resolveSpan(
  tx: Db,
  { storeIds, from, to }: SpecialSpan,
): Promise<{ ids: string[]; details: object }> {
  const stores = await tx
    .selectFrom('stores')
    .select(['id', 'code'])
    .where(storeIds ? sql<boolean>`id = any(${storeIds}::uuid[])` : sql<boolean>`closed_down_at is null`)
    .orderBy('code')
    .execute();
  if (storeIds && stores.length < new Set(storeIds).size) throw new Refusal('NOT_FOUND');
  const codes = stores.slice(0, MAX_CODES_ON_RECORD).map(({ code }) => code);
  return {
    ids: stores.map(({ id }) => id),
    details: { from, to, branches: stores.length, codes: codes.join(', ') },
  };
}

export async function saveSpecialHours(
  context: Context,
  author: Author,
  span: SpecialSpan,
  hours: string,
): Promise<void> {
  const reading = readDayHours(hours);
  if (!reading.ok)
    throw new Refusal('INVALID_INPUT', { message: explainHoursProblem(reading.problem, 'en') });

  await changeStores(context, author, async (tx, record) => {
    const { ids, details } = await resolveSpan(tx, span);
    if (ids.length * daysInSpan(span) > MAX_BRANCH_DAYS) {
      const message = `Branches times days must be at most ${formatNumber(MAX_BRANCH_DAYS)}.`;
      throw new Refusal('TOO_LARGE', { message });
    }
    await sql`
      insert into special_hours (store_id, date, hours)
      select store_id, ${span.from}::date + day, ${JSON.stringify(reading.value)}::jsonb
      from unnest(${ids}::uuid[]) as store_id, generate_series(0, ${daysInSpan(span) - 1}::int) as day
      on conflict (store_id, date) do update set hours = excluded.hours`.execute(tx);
    record({ action: 'specialHours.set', details: { ...details, hours } });
  });
}

export const dropSpecialHours = (context: Context, author: Author, span: SpecialSpan): Promise<void> =>
  changeStores(context, author, async (tx, record) => {
    const { ids, details } = await resolveSpan(tx, span);
    await sql`
      delete from special_hours
      where store_id = any(${ids}::uuid[]) and date between ${span.from} and ${span.to}`.execute(tx);
    record({ action: 'specialHours.remove', details: { ...details } });
  });
