import { randomInt, randomUUID } from 'node:crypto';
import type { Call } from '@loyalty/contract/call';
import { signInOffice } from '@loyalty/contract/office/session';
import { signInGuest } from '@loyalty/contract/owner';
import { toMs, type Instant } from '@loyalty/rules/jst';
import { CompiledQuery } from 'kysely';
import { buildApp } from '../src/app';
import { plantDemo } from '../src/demo/demo';
import { tokenFor } from '../src/features/accounts/guests';
import { createMember } from '../src/features/accounts/register';
import { JOBS } from '../src/features/all';
import { postEntry } from '../src/features/ledger/post';
import { ensureFirstOfficeUser } from '../src/features/office/users';
import { openContext } from '../src/platform/context';
import { runDueJobs } from '../src/platform/jobs';
import { readSettings } from '../src/platform/settings';
import { send, type Sent } from './client';
import { throwawayDatabase } from './databases';

export const OFFICE = { email: 'office@example.com', password: 'office-password' };

export interface ServerOptions {
  /** Settings, over a throwaway database and generous rate limits. Name a database here to share one. */
  env?: Record<string, string>;
  /** Where the clock starts. */
  now?: Instant;
  /** The clock stands still unless this is set, as it should be for a browser. */
  ticking?: boolean;
  siteDir?: string;
  demo?: boolean;
}

/** The real server on loopback, with a clock and a random source that the test controls. */
export async function startServer(options: ServerOptions = {}) {
  const {
    env = {},
    now = '2027-01-06T12:00:00+09:00',
    ticking = false,
    siteDir = null,
    demo = false,
  } = options;
  const database = env.DATABASE_URL || env.DATA_DIR ? null : await throwawayDatabase();
  const elapsed = () => (ticking ? Math.round(performance.now()) : 0);
  let clockOffset = toMs(now) - elapsed();
  const clock = () => clockOffset + elapsed();
  const tickets: number[] = [];
  const logLines: string[] = [];

  const settings = readSettings({
    OFFICE_EMAIL: OFFICE.email,
    OFFICE_PASSWORD: OFFICE.password,
    RATE_LIMIT_SCALE: '1000',
    ...database?.env,
    ...env,
  });
  const context = await openContext(settings, {
    clock,
    chance: (below) => tickets.shift() ?? randomInt(below),
    logStream: {
      write(line) {
        logLines.push(line);
        if (line.includes('"level":50')) console.error(line.replaceAll('\\n', '\n'));
      },
    },
  });
  await (demo ? plantDemo(context) : ensureFirstOfficeUser(context));
  const app = await buildApp(context, siteDir);
  const origin = await app.listen({ port: 0, host: '127.0.0.1' });

  const call = (contractCall: Call, sent?: Sent) => send(origin, contractCall, sent);
  /** The body of a call that must succeed. */
  async function ok(contractCall: Call, sent?: Sent) {
    const { status, body } = await call(contractCall, sent);
    if (status !== 200) throw new Error(`${contractCall.path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }
  const grantPoints = (ownerId: string, delta: number) =>
    context.db
      .transaction()
      .execute((tx) => postEntry(tx, { ownerId, delta, reason: 'adjust', now: clock() }));

  return {
    origin,
    context,
    logLines,
    call,
    ok,
    grantPoints,
    now: clock,
    setTime: (instant: Instant) => void (clockOffset = toMs(instant) - elapsed()),
    advance: (ms: number) => void (clockOffset += ms),
    /** The next random numbers. A spin takes its segment; a play takes 0–99 for the tier, then one for the prize. */
    rig: (...next: number[]) => void tickets.splice(0, Infinity, ...next),
    runJobs: () => runDueJobs(context, JOBS),
    /** Rows come back with camel-case names. */
    sql: async (text: string, values: unknown[] = []): Promise<any[]> =>
      (await context.db.executeQuery(CompiledQuery.raw(text, values))).rows,
    async guest({ points = 0, deviceId = randomUUID() as string } = {}) {
      const { token, ownerId } = await ok(signInGuest, { body: { deviceId } });
      if (points) await grantPoints(ownerId, points);
      return { token: token as string, ownerId: ownerId as string, deviceId };
    },
    /** A member whose address counts as confirmed. They hold a welcome voucher; `deviceId` merges that guest. */
    async member({
      points = 0,
      ...given
    }: Partial<Parameters<typeof createMember>[1]> & { points?: number } = {}) {
      const form = {
        email: `${randomUUID()}@example.com`,
        password: 'member-password',
        nickname: 'たろう',
        birthMonth: 7,
        ...given,
      };
      const owner = await createMember(context, form, clock());
      if (points) await grantPoints(owner.ownerId, points);
      return { ...form, token: tokenFor(context, owner, clock()), ownerId: owner.ownerId };
    },
    officeToken: async (): Promise<string> => (await ok(signInOffice, { body: OFFICE })).token,
    async stop() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await context.close();
      await database?.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
