import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import type { Call } from '@loyalty/contract/call';
import { getHealth } from '@loyalty/contract/chain';
import { signInOffice } from '@loyalty/contract/office/session';
import { openContext, type Context } from '../../apps/server/src/platform/context';
import { readSettings } from '../../apps/server/src/platform/settings';
import { send, type Sent } from '../../apps/server/test/client';
import { embeddedDatabase, postgresDatabase, scratchFolder } from '../../apps/server/test/databases';
import { freePort } from './postgres';
import { ROOT } from './run';

const exec = promisify(execFile);
export const OFFICE = { email: 'office@example.com', password: 'office-password' };

/** Set BENCH_FROM_SOURCE while writing a benchmark, to skip the build. Its figures then include tsx. */
const LOYALTY = process.env.BENCH_FROM_SOURCE
  ? ['--import', 'tsx', join(ROOT, 'apps/server/src/main.ts')]
  : [join(ROOT, 'dist/loyalty.mjs')];

export interface Running {
  origin: string;
  officeToken: string;
  /** The body of a call that must succeed. */
  ok(call: Call, sent?: Sent): Promise<any>;
  residentMb(): Promise<number>;
  /** Sends SIGTERM, or the signal given, and gives the exit status. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** An empty database with the real command line on it. The embedded one admits one user at a time. */
export interface Installation {
  env: Record<string, string>;
  /** Opens the database in this process, to fill it or to check it. */
  inside<Result>(work: (context: Context) => Promise<Result>): Promise<Result>;
  /** Runs `loyalty ...args` and gives its output. */
  command(...args: string[]): Promise<string>;
  /** Starts `loyalty serve`, with logs, rate limits, token checks and fsync on. */
  serve(): Promise<Running>;
  remove(): Promise<void>;
}

async function serve(env: Record<string, string>, logFile: string): Promise<Running> {
  const port = await freePort();
  const origin = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [...LOYALTY, 'serve'], {
    env: { ...env, PORT: String(port) },
    stdio: ['ignore', openSync(logFile, 'w'), 'inherit'],
  });
  const exited = once(child, 'exit');
  const endChild = (): boolean => child.kill();
  process.once('exit', endChild);
  child.once('exit', () => process.off('exit', endChild));
  const ok: Running['ok'] = async (call, sent) => {
    const { status, body } = await send(origin, call, sent);
    if (status !== 200) throw new Error(`${call.path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  };
  while (!(await ok(getHealth).catch(() => false))) {
    if (child.exitCode !== null) throw new Error('The server did not start.');
    await sleep(100);
  }
  return {
    origin,
    ok,
    officeToken: (await ok(signInOffice, { body: OFFICE })).token,
    residentMb: async () => Number((await exec('ps', ['-o', 'rss=', '-p', String(child.pid)])).stdout) / 1024,
    async stop(signal) {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/** On the PostgreSQL server at `postgresUrl`, or embedded when that is null. */
export async function install(postgresUrl: string | null): Promise<Installation> {
  const database = await (postgresUrl ? postgresDatabase(postgresUrl) : embeddedDatabase());
  const logs = scratchFolder();
  const env = {
    OFFICE_EMAIL: OFFICE.email,
    OFFICE_PASSWORD: OFFICE.password,
    // All load comes from one address, so the limits count every call but are set out of reach.
    RATE_LIMIT_SCALE: '100000',
    ...database.env,
  };
  return {
    env,
    async inside(work) {
      const context = await openContext(readSettings({ ...env, LOG_LEVEL: 'error' }));
      return work(context).finally(() => context.close());
    },
    command: async (...args) =>
      (await exec(process.execPath, [...LOYALTY, ...args], { env, maxBuffer: 2 ** 28 })).stdout,
    serve: () => serve(env, join(logs, 'serve.log')),
    async remove() {
      await database.drop();
      rmSync(logs, { recursive: true });
    },
  };
}
