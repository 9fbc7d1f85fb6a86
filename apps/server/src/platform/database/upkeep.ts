import { Cron } from 'croner';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { Db } from './schema';

/** The embedded engine has no background workers, so nothing else would vacuum it or trim its log. */
export async function tidyEmbedded(db: Db): Promise<void> {
  // The counters otherwise lag behind the latest writes.
  await sql`select pg_stat_force_next_flush()`.execute(db);
  const { rows } = await sql<{ name: string }>`
    select relname as name from pg_stat_user_tables
    where n_dead_tup + n_mod_since_analyze > 500 + n_live_tup / 5`.execute(db);
  for (const { name } of rows) await sql`vacuum analyze ${sql.table(name)}`.execute(db);
  await sql`checkpoint`.execute(db);
}

/** The function returned stops it, and waits for a tidy that is under way. */
export function scheduleUpkeep(db: Db, log: Logger): () => Promise<void> {
  const report = (err: unknown): void => log.error({ err }, 'database upkeep failed');
  let running = Promise.resolve();
  const cron = new Cron(
    '30 * * * * *',
    { protect: true, unref: true },
    () => (running = tidyEmbedded(db).catch(report)),
  );
  return () => {
    cron.stop();
    return running;
  };
}
