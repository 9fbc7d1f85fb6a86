import { listLedger } from '@loyalty/contract/ledger';
import { getMe } from '@loyalty/contract/owner';
import { spinRoulette } from '@loyalty/contract/roulette';
import { DAY_MS } from '@loyalty/rules/jst';
import { expect, test } from 'vitest';
import { atOnce, tally } from '../../../test/client';
import { useServer } from '../../../test/use-server';

const server = await useServer();

test('a new guest has no points and a spin to make', async () => {
  server.setTime('2027-01-06T12:00:00+09:00');
  expect(await server.ok(getMe, await server.guest())).toMatchObject({
    pointBalance: 0,
    spunToday: false,
    nextSpinAt: '2027-01-06T15:00:00.000Z',
    serverTime: '2027-01-06T03:00:00.000Z',
    streak: 0,
    member: null,
  });
});

test.each([1, 1, 2, 2, 3, 5, 5, 10].map((points, segment) => ({ segment, points })))(
  'segment $segment pays $points',
  async ({ segment, points }) => {
    const guest = await server.guest({ points: 4 });
    server.rig(segment);
    expect(await server.ok(spinRoulette, guest)).toEqual({ segment, points, pointBalance: 4 + points });
    expect((await server.ok(listLedger, guest)).items[0]).toMatchObject({
      delta: points,
      reason: 'roulette',
    });
  },
);

test('50 spins at once give one, and the others are told its result', async () => {
  const guest = await server.guest();
  const replies = await atOnce(50, (index) => server.call(spinRoulette, { ...guest, key: `key-${index}` }));
  expect(tally(replies)).toEqual({ ok: 1, ALREADY_SPUN: 49 });
  const won = replies.find(({ status }) => status === 200)?.body;
  for (const { body } of replies) expect(body).toMatchObject(won);
  expect((await server.ok(getMe, guest)).pointBalance).toBe(won.points);
  expect((await server.ok(listLedger, guest)).items).toHaveLength(1);
});

test('owners who spin together each get their own result', async () => {
  const guests = await atOnce(40, (index) => server.guest({ points: 100 * index }));
  const results = await Promise.all(
    guests.map((guest) => server.ok(spinRoulette, { ...guest, key: 'same' })),
  );
  results.forEach(({ points, pointBalance }, index) => expect(pointBalance).toBe(100 * index + points));
});

test('a spin whose reply was lost is answered again and paid once', async () => {
  const guest = await server.guest();
  const first = await server.ok(spinRoulette, { ...guest, key: 'lost' });
  expect(await server.ok(spinRoulette, { ...guest, key: 'lost' })).toEqual(first);
  expect((await server.ok(getMe, guest)).pointBalance).toBe(first.points);
});

test.each([
  ['2027-01-10T08:59:00+09:00', '2027-01-10T09:01:00+09:00', 409],
  ['2027-01-10T00:00:00+09:00', '2027-01-10T23:59:59.999+09:00', 409],
  ['2027-01-10T23:59:59.999+09:00', '2027-01-11T00:00:00+09:00', 200],
])('after a spin at %s, one at %s gets %i', async (first, second, status) => {
  server.setTime(first);
  const guest = await server.guest();
  await server.ok(spinRoulette, guest);
  server.setTime(second);
  expect((await server.ok(getMe, guest)).spunToday).toBe(status === 409);
  expect((await server.call(spinRoulette, guest)).status).toBe(status);
});

test('the streak counts days in a row, lasts through the next day, and ends with a missed one', async () => {
  const guest = await server.guest();
  for (let day = 0; day < 9; day++) {
    await server.ok(spinRoulette, guest);
    server.advance(DAY_MS);
  }
  const me = await server.ok(getMe, guest);
  expect(me).toMatchObject({ streak: 9, spunToday: false });
  expect(me.recentSpins).toHaveLength(6);
  server.advance(DAY_MS);
  expect((await server.ok(getMe, guest)).streak).toBe(0);
  await server.ok(spinRoulette, guest);
  expect((await server.ok(getMe, guest)).streak).toBe(1);
});

test("a spin that the database refuses fails nobody else's", async () => {
  const full = await server.guest({ points: 2 ** 31 - 1 });
  const others = await atOnce(10, () => server.guest());
  const replies = await Promise.all([...others, full].map((guest) => server.call(spinRoulette, guest)));
  expect(tally(replies)).toEqual({ ok: 10, SERVER_ERROR: 1 });
  expect(await server.ok(getMe, full)).toMatchObject({ spunToday: false, pointBalance: 2 ** 31 - 1 });
});
