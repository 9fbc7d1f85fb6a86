import { setTimeout as sleep } from 'node:timers/promises';
import type { Call } from '@loyalty/contract/call';
import { getHealth } from '@loyalty/contract/chain';
import { CompiledQuery } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { audit } from '../apps/server/src/operations/audit';
import { atOnce, send, type Sent } from '../apps/server/test/client';
import { becomeRegular, HOLDINGS_SQL, openForBusiness } from '../apps/server/test/regular';
import { seededDice } from '../apps/server/test/seeded';
import { install, type Installation, type Running } from '../scripts/lib/installation';
import { startPostgres } from '../scripts/lib/postgres';

const ROUNDS = Number(process.env.ROUNDS ?? 4);
const DINERS_AT_ONCE = 12;
const PATIENCE_MS = 90_000;
const options = { timeout: (ROUNDS + 4) * 60_000 };

const dice = seededDice();
const postgres = await startPostgres();
afterAll(() => postgres.stop());

/** Diners who write without pause, and send a call again, with its key, until some server answers it. */
async function startLoad(servers: Running[]) {
  const counts = { acknowledged: 0, resent: 0 };
  async function ask(call: Call, sent?: Sent) {
    for (let tries = 0, deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; tries++) {
      const reply = await send(dice.pick(servers).origin, call, sent).catch(() => null);
      if (reply?.status === 200) {
        // Few faults land between a commit and its reply, so some replies are also dropped here.
        if (sent?.key && dice.percent(10)) continue;
        counts.acknowledged += 1;
        return reply.body;
      }
      if (reply && reply.status !== 503)
        throw new Error(`${call.path} answered ${JSON.stringify(reply.body)}`);
      if (tries === 0) counts.resent += 1;
      await sleep(50);
    }
    throw new Error('Service did not resume.');
  }

  const business = await openForBusiness(ask, servers[0].officeToken, Date.now());
  const promised: Record<string, unknown> = {};
  let isOver = false;
  const diners = atOnce(DINERS_AT_ONCE, async () => {
    while (!isOver) {
      const { email, holds } = await becomeRegular(ask, business, Date.now());
      promised[email] = holds;
    }
  });
  diners.catch(() => {});
  onTestFinished(() => void (isOver = true));

  return {
    /** Waits until writes are flowing again, so that every fault strikes in the midst of them. */
    async busy() {
      const target = counts.acknowledged + 40 + dice.below(120);
      while (counts.acknowledged < target) await Promise.race([sleep(dice.below(20)), diners]);
    },
    async finish() {
      isOver = true;
      await diners;
      expect(counts.resent).toBeGreaterThanOrEqual(ROUNDS);
      console.log(
        `${ROUNDS} faults, ${counts.acknowledged} writes acknowledged, ${counts.resent} sent again`,
      );
      return promised;
    },
  };
}

async function deploy(postgresUrl: string | null, processes: number) {
  const installation = await install(postgresUrl);
  const servers = await atOnce(processes, () => installation.serve());
  onTestFinished(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await installation.remove();
  });
  return { installation, servers, load: await startLoad(servers) };
}

const expectKept = (installation: Installation, promised: Record<string, unknown>) =>
  installation.inside(async ({ db }) => {
    const { rows } = await db.executeQuery<any>(CompiledQuery.raw(HOLDINGS_SQL));
    expect(Object.fromEntries(rows.map(({ email, holds }) => [email, holds]))).toEqual(promised);
    const books = await db.selectFrom('redemptions').select('usedAt').execute();
    expect(books).toHaveLength(rows.flatMap(({ holds }) => holds.used).length);
    expect(await audit(db, Date.now())).toEqual([]);
  });

test.each([
  ['the embedded database', null],
  ['PostgreSQL', postgres.url],
])('SIGKILL under load loses and doubles nothing on %s', options, async (_, url) => {
  const { installation, servers, load } = await deploy(url, 1);
  for (let round = 0; round < ROUNDS; round++) {
    await load.busy();
    await servers[0].stop('SIGKILL');
    servers[0] = await installation.serve();
  }
  const promised = await load.finish();
  await servers[0].stop('SIGKILL');
  await expectKept(installation, promised);
});

test('three API processes ride out crashes of PostgreSQL', options, async () => {
  const { installation, servers, load } = await deploy(postgres.url, 3);
  for (let round = 0; round < ROUNDS; round++) {
    await load.busy();
    await postgres.crashAndRestart();
  }
  await expectKept(installation, await load.finish());
  for (const server of servers) expect(await server.ok(getHealth)).toEqual({ status: 'ready' });
});
