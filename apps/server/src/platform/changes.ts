import { toIso } from '@loyalty/rules/jst';
import { sql } from 'kysely';
import type { Context } from './context';
import type { Db } from './database/schema';

/** Who makes a head-office change, and when. */
export interface Author {
  actor: string;
  now: number;
}

export interface Change {
  /** A noun and a verb, such as `store.edit`. */
  action: string;
  /** Never a PIN, a password, or anything that names a member. */
  details?: Record<string, unknown>;
  /** These two are erased when the member deletes their account. */
  memberId?: string;
  note?: string;
}

/**
 * The one way in which head office changes anything: the work and its line in the record of changes
 * are one transaction, and every process then drops its cache.
 */
export async function makeChange<Result>(
  context: Context,
  { actor, now }: Author,
  work: (tx: Db, record: (change: Change) => void) => Promise<Result>,
): Promise<Result> {
  const result = await context.db.transaction().execute(async (tx) => {
    const changes: Change[] = [];
    const outcome = await work(tx, (change) => changes.push(change));
    for (const { details = {}, ...change } of changes) {
      const row = { ...change, actor, madeAt: toIso(now), details: JSON.stringify(details) };
      await tx.insertInto('changes').values(row).execute();
    }
    await tx
      .updateTable('installation')
      .set({ revision: sql`revision + 1` })
      .execute();
    return outcome;
  });
  context.cache.clear();
  return result;
}
