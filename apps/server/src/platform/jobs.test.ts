import { DAY_MS, MINUTE_MS } from '@loyalty/rules/jst';
import { expect, test } from 'vitest';
import { atOnce } from '../../test/client';
import { useServer } from '../../test/use-server';
import { runDueJobs } from './jobs';

const server = await useServer({ now: '2027-01-06T12:00:00+09:00' });

/** A job with `left` batches to do, which counts how often it finished. */
function countingJob(name: string, left: number) {
  const job = {
    name,
    left,
    finished: 0,
    async runBatch() {
      if (job.left > 0) return job.left--;
      job.finished += 1;
      return 0;
    },
  };
  return job;
}

test('a job runs once a night, from 04:00 JST, however many ask at once', async () => {
  const job = countingJob('nightly', 3);
  const finishedAt = async (time: string) => {
    server.setTime(`${time}+09:00`);
    await atOnce(5, () => runDueJobs(server.context, [job]));
    return job.finished;
  };
  expect(await finishedAt('2027-01-06T12:00')).toBe(1);
  expect(job.left).toBe(0);
  expect(await finishedAt('2027-01-07T03:59')).toBe(1);
  expect(await finishedAt('2027-01-07T04:00')).toBe(2);
  // After days of downtime it catches up at once, whatever the hour.
  expect(await finishedAt('2027-01-12T01:00')).toBe(3);
});

test('a job that died is taken over when its lease ends, and holds up no other', async () => {
  const [job, next] = [countingJob('fragile', 2), countingJob('next', 1)];
  const dying = { name: job.name, runBatch: () => Promise.reject(new Error('expected by this test')) };
  await runDueJobs(server.context, [dying, next]);
  await runDueJobs(server.context, [job]);
  expect([job.finished, next.finished]).toEqual([0, 1]);
  server.advance(5 * MINUTE_MS);
  await runDueJobs(server.context, [job]);
  expect(job.finished).toBe(1);
});

test('a shutdown stops a job between batches, and the next start resumes it', async () => {
  server.advance(DAY_MS);
  const job = countingJob('long', 5);
  const stopping = new AbortController();
  const interrupted = { name: job.name, runBatch: () => job.runBatch().finally(() => stopping.abort()) };
  await runDueJobs(server.context, [interrupted], stopping.signal);
  expect([job.left, job.finished]).toEqual([4, 0]);
  await runDueJobs(server.context, [job]);
  expect([job.left, job.finished]).toEqual([0, 1]);
});
