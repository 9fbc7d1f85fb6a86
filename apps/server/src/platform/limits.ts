import { toIso, toMs } from '@loyalty/rules/jst';
import { sql } from 'kysely';
import type { Context } from './context';
import type { Statement } from './database/database';
import type { Db } from './database/schema';
import { deleteInBatches, type Job } from './jobs';
import { Refusal } from './refusal';
import { keyedHash } from './secret';
import type { Settings } from './settings';

export interface Rate {
  max: number;
  windowMs: number;
}

/** A limit that guards a secret. It is counted in the database, so it holds across processes. */
export interface Limit extends Rate {
  name: string;
}

export const scaledMax = (settings: Settings, { max }: Rate): number =>
  Math.ceil(max * settings.RATE_LIMIT_SCALE);

export const rateLimited = (waitMs: number): Refusal =>
  new Refusal('RATE_LIMITED', { retryAfterSeconds: Math.ceil(waitMs / 1000) });

/** Hashed, so that the table holds no address or phone number. */
const limitKey = (context: Context, limit: Limit, subject: string): string =>
  keyedHash(context.secret, `limit ${limit.name}`, subject);

const SPEND: Statement = {
  name: 'spend-try',
  text: `
    insert into limit_counters as counter (key, count, resets_at) values ($1, 1, $3)
    on conflict (key) do update set
      count = case when counter.resets_at <= $2 then 1 else counter.count + 1 end,
      resets_at = case when counter.resets_at <= $2 then $3 else counter.resets_at end
    returning count, resets_at as "resetsAt"`,
};

/** Counts a try before it is judged, so that tries made at once cannot pass the limit. Call it outside a transaction. */
export async function spendTry(context: Context, limit: Limit, subject: string, now: number): Promise<void> {
  const values = [limitKey(context, limit, subject), toIso(now), toIso(now + limit.windowMs)];
  const [counter] = await context.run<{ count: number; resetsAt: string }>(SPEND, values);
  if (counter && counter.count > scaledMax(context.settings, limit))
    throw rateLimited(toMs(counter.resetsAt) - now);
}

/** Gives back a try that turned out right, for a limit on failures only. */
export async function refundTry(context: Context, limit: Limit, subject: string): Promise<void> {
  await context.db
    .updateTable('limitCounters')
    .set({ count: sql`greatest(count - 1, 0)` })
    .where('key', '=', limitKey(context, limit, subject))
    .execute();
}

export async function forgetTries(context: Context, tx: Db, limits: Limit[], subject: string): Promise<void> {
  const keys = limits.map((limit) => limitKey(context, limit, subject));
  await tx.deleteFrom('limitCounters').where('key', 'in', keys).execute();
}

export const forgetEndedLimits: Job = {
  name: 'forget-ended-limits',
  runBatch: ({ db }, now) => deleteInBatches(db, 'limit_counters', sql`resets_at <= ${toIso(now)}`),
};
