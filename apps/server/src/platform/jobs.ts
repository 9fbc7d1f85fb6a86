import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS, jstDate, MINUTE_MS, toIso } from '@loyalty/rules/jst';
import { Cron } from 'croner';
import { sql, type Expression } from 'kysely';
import type { Context } from './context';
import type { Db } from './database/schema';

export const JOB_BATCH = 500;
// Clear of the midnight rush.
const DUE_AFTER_MIDNIGHT_MS = 4 * HOUR_MS;
const LEASE_MS = 5 * MINUTE_MS;

/** Nightly work. It must find what is left from the data alone, so that it can stop and resume anywhere. */
export interface Job {
  name: string;
  /** Handles up to `JOB_BATCH` rows and says how many; it is called again until it handles none. */
  runBatch(context: Context, now: number): Promise<number>;
}

export async function deleteInBatches(
  db: Db,
  table: string,
  condition: Expression<unknown>,
): Promise<number> {
  const { numAffectedRows } = await sql`
    delete from ${sql.table(table)} where ctid = any(array(
      select ctid from ${sql.table(table)} where ${condition} limit ${JOB_BATCH} for update skip locked))`.execute(
    db,
  );
  return Number(numAffectedRows);
}

/** One process gets the lease. If it dies, the lease runs out and another carries on. */
async function takeLease(db: Db, name: string, night: string, now: number): Promise<boolean> {
  const { rows } = await sql`
    insert into job_runs as run (name, leased_until) values (${name}, ${toIso(now + LEASE_MS)})
    on conflict (name) do update set leased_until = excluded.leased_until
    where (run.done_on is null or run.done_on < ${night})
      and (run.leased_until is null or run.leased_until <= ${toIso(now)})
    returning name`.execute(db);
  return rows.length > 0;
}

async function runIfDue(context: Context, job: Job, signal?: AbortSignal): Promise<void> {
  const now = context.clock();
  const night = jstDate(now - DUE_AFTER_MIDNIGHT_MS);
  if (!(await takeLease(context.db, job.name, night, now))) return;
  const run = context.db.updateTable('jobRuns').where('name', '=', job.name);
  let rows = 0;
  while (!signal?.aborted) {
    const startedAt = performance.now();
    const handled = await job.runBatch(context, now);
    if (handled === 0) {
      await run.set({ doneOn: night }).execute();
      context.log.info({ job: job.name, rows }, 'job done');
      break;
    }
    rows += handled;
    await run.set({ leasedUntil: toIso(context.clock() + LEASE_MS) }).execute();
    // Resting as long as it worked leaves the database to diners half of the time.
    await sleep(performance.now() - startedAt);
  }
  await run.set({ leasedUntil: null }).execute();
}

/** Runs each job that has not finished since the last 04:00 JST, which also catches up after downtime. */
export async function runDueJobs(
  context: Context,
  jobs: readonly Job[],
  signal?: AbortSignal,
): Promise<void> {
  for (const job of jobs) {
    await runIfDue(context, job, signal).catch((err: unknown) =>
      context.log.error({ err, job: job.name }, 'job failed'),
    );
  }
}

/** Looks for due jobs now and every minute. The function returned stops after the batch in hand. */
export function scheduleJobs(context: Context, jobs: readonly Job[]): () => Promise<void> {
  const stopping = new AbortController();
  let running = Promise.resolve();
  const cron = new Cron(
    '* * * * *',
    { protect: true },
    () => (running = runDueJobs(context, jobs, stopping.signal)),
  );
  void cron.trigger();
  return () => {
    cron.stop();
    stopping.abort();
    return running;
  };
}
