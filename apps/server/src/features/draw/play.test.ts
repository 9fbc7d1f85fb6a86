import { getDraw, playDraw } from '@loyalty/contract/draw';
import { listLedger } from '@loyalty/contract/ledger';
import { getMe } from '@loyalty/contract/owner';
import { spinRoulette } from '@loyalty/contract/roulette';
import { listVouchers } from '@loyalty/contract/vouchers';
import { DAY_MS } from '@loyalty/rules/jst';
import { expect, test } from 'vitest';
import { atOnce, tally } from '../../../test/client';
import { useServer } from '../../../test/use-server';

const server = await useServer();

async function holdings(guest) {
  const { pointBalance } = await server.ok(getMe, guest);
  return { pointBalance, vouchers: (await server.ok(listVouchers, guest)).items.length };
}

test('a new database offers the four tiers', async () => {
  const { cost, paused, tiers } = await server.ok(getDraw);
  expect({ cost, paused }).toEqual({ cost: 10, paused: false });
  expect(tiers.map(({ tier, percent, prizes }) => [tier, percent, prizes[0].faceValueYen])).toEqual([
    [1, 1, 1000],
    [2, 5, 500],
    [3, 24, 200],
    [4, 70, 100],
  ]);
});

test('9 points cannot play, and nothing changes', async () => {
  const guest = await server.guest({ points: 9 });
  expect((await server.call(playDraw, guest)).body).toMatchObject({
    code: 'INSUFFICIENT_POINTS',
    pointBalance: 9,
  });
  expect(await holdings(guest)).toEqual({ pointBalance: 9, vouchers: 0 });
});

test('10 points buy a voucher that lasts 30 days', async () => {
  const guest = await server.guest({ points: 10 });
  const { voucher, pointBalance } = await server.ok(playDraw, guest);
  expect(pointBalance).toBe(0);
  expect(voucher).toMatchObject({ source: 'draw', state: 'usable' });
  expect(Date.parse(voucher.expiresAt)).toBe(server.now() + 30 * DAY_MS);
  expect((await server.ok(listVouchers, guest)).items).toEqual([voucher]);
  expect((await server.ok(listLedger, guest)).items[0]).toMatchObject({ delta: -10, reason: 'draw' });
});

test.each([
  [0, 1, 1000],
  [1, 2, 500],
  [5, 2, 500],
  [6, 3, 200],
  [29, 3, 200],
  [30, 4, 100],
  [99, 4, 100],
])('ticket %i wins tier %i, worth ¥%i', async (ticket, tier, faceValueYen) => {
  const guest = await server.guest({ points: 10 });
  server.rig(ticket);
  expect(await server.ok(playDraw, guest)).toMatchObject({ tier, voucher: { faceValueYen } });
});

test('racing plays stop at the floor', async () => {
  const guest = await server.guest({ points: 35 });
  expect(tally(await atOnce(30, () => server.call(playDraw, guest)))).toEqual({
    ok: 3,
    INSUFFICIENT_POINTS: 27,
  });
  expect(await holdings(guest)).toEqual({ pointBalance: 5, vouchers: 3 });
});

test('plays that race with credits keep the balance equal to the ledger', async () => {
  const guest = await server.guest();
  const [replies] = await Promise.all([
    atOnce(30, () => server.call(playDraw, guest)),
    atOnce(20, () => server.grantPoints(guest.ownerId, 7)),
  ]);
  const { ok = 0, INSUFFICIENT_POINTS = 0 } = tally(replies);
  expect(ok + INSUFFICIENT_POINTS).toBe(30);
  expect(await holdings(guest)).toEqual({ pointBalance: 140 - 10 * ok, vouchers: ok });
});

test('the database itself refuses a negative balance', async () => {
  const { ownerId } = await server.guest();
  await expect(server.sql('update owners set point_balance = -1 where id = $1', [ownerId])).rejects.toThrow(
    /check/,
  );
});

test('one key costs 10 points once, however often and however close together it is sent', async () => {
  const guest = await server.guest({ points: 50 });
  const replies = await atOnce(20, () => server.ok(playDraw, { ...guest, key: 'one-tap' }));
  for (const reply of replies) expect(reply).toEqual(replies[0]);
  expect(await holdings(guest)).toEqual({ pointBalance: 40, vouchers: 1 });
});

test('a replay is answered though the points have run out and the draw is paused', async () => {
  const guest = await server.guest({ points: 10 });
  const first = await server.ok(playDraw, { ...guest, key: 'last' });
  await server.sql('update draw_settings set paused = true');
  server.context.cache.clear();
  expect(await server.ok(playDraw, { ...guest, key: 'last' })).toEqual(first);
  expect((await server.call(playDraw, { ...guest, key: 'next' })).body.code).toBe('DRAW_PAUSED');
  await server.sql('update draw_settings set paused = false');
  server.context.cache.clear();
});

test('a refusal does not use up its key', async () => {
  const guest = await server.guest();
  expect((await server.call(playDraw, { ...guest, key: 'early' })).status).toBe(409);
  await server.grantPoints(guest.ownerId, 10);
  expect((await server.call(playDraw, { ...guest, key: 'early' })).status).toBe(200);
});

test("a spin's key is refused for a play, and means nothing to another owner", async () => {
  const [guest, other] = await atOnce(2, () => server.guest({ points: 10 }));
  const { pointBalance } = await server.ok(spinRoulette, { ...guest, key: 'shared' });
  expect((await server.call(playDraw, { ...guest, key: 'shared' })).body.code).toBe('KEY_REUSED');
  expect(await holdings(guest)).toEqual({ pointBalance, vouchers: 0 });
  expect((await server.ok(playDraw, { ...other, key: 'shared' })).pointBalance).toBe(0);
});
