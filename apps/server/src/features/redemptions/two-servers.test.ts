import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { atOnce, tally } from '../../../test/client';
import { POSTGRES_URL, throwawayDatabase } from '../../../test/databases';
import { PIN, storeWithPin, tryRedeem, voucherHolder, WRONG_PIN } from '../../../test/redemptions';
import { startServer } from '../../../test/server';

describe.runIf(POSTGRES_URL)('two servers on one PostgreSQL', () => {
  let database, servers, store;
  beforeAll(async () => {
    database = await throwawayDatabase();
    servers = [await startServer({ env: database.env }), await startServer({ env: database.env })];
    store = await storeWithPin(servers[0]);
  });
  afterAll(async () => {
    for (const server of servers) await server.stop();
    await database.drop();
  });

  const race = (holder, count, optionsOf) =>
    atOnce(count, (index) => tryRedeem(servers[index % 2], holder, store, optionsOf(index)));

  test('20 redemptions at once give one', { repeats: 4 }, async () => {
    const replies = await race(await voucherHolder(servers[0]), 20, () => ({ key: randomUUID() }));
    expect(tally(replies)).toEqual({ ok: 1, ALREADY_USED: 19 });
  });

  test('one key at both gives one confirmation number', { repeats: 4 }, async () => {
    const replies = await race(await voucherHolder(servers[0]), 10, () => ({ key: 'k' }));
    expect(tally(replies)).toEqual({ ok: 10 });
    expect(new Set(replies.map(({ body }) => body.voucher.confirmationNumber)).size).toBe(1);
  });

  test('50 wrong PINs at once, over two vouchers, get five tries', { repeats: 4 }, async () => {
    const holder = await voucherHolder(servers[0], { wins: 1 });
    const replies = await race(holder, 50, (index) => ({
      pin: WRONG_PIN,
      voucher: index % 2 ? holder.voucher : holder.won[0],
    }));
    expect(tally(replies)).toEqual({ PIN_INCORRECT: 5, PIN_LOCKED: 45 });
  });

  test('a right PIN that began before the fifth failure, and waited behind it, meets the lock', async () => {
    const [first, second] = servers;
    const holder = await voucherHolder(first);
    await race(holder, 4, () => ({ pin: WRONG_PIN }));
    const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    const replies = [];
    await first.context.db.transaction().execute(async (tx) => {
      await tx.selectFrom('owners').select('id').where('id', '=', holder.ownerId).forUpdate().execute();
      replies.push(tryRedeem(first, holder, store, { pin: WRONG_PIN }));
      await expect.poll(() => first.sql(waiting), { timeout: 20_000 }).toHaveLength(1);
      replies.push(tryRedeem(second, holder, store, { pin: PIN }));
      await expect.poll(() => first.sql(waiting), { timeout: 20_000 }).toHaveLength(2);
    });
    expect((await Promise.all(replies)).map(({ body }) => body.code)).toEqual([
      'PIN_INCORRECT',
      'PIN_LOCKED',
    ]);
  });
});
