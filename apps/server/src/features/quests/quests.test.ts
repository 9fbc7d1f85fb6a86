import { playDraw } from '@loyalty/contract/draw';
import { addQuest, endQuest, listOfficeQuests } from '@loyalty/contract/office/quests';
import { getMe } from '@loyalty/contract/owner';
import { claimQuest, listQuests } from '@loyalty/contract/quests';
import { scanReceipt } from '@loyalty/contract/receipts';
import { spinRoulette } from '@loyalty/contract/roulette';
import { DAY_MS, HOUR_MS, toIso, toMs } from '@loyalty/rules/jst';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { atOnce, tally } from '../../../test/client';
import { addTestQuest, addTestReceipt } from '../../../test/receipts';
import { addTestStore } from '../../../test/stores';
import { useServer } from '../../../test/use-server';
import { audit } from '../../operations/audit';

const server = await useServer();
const store = (await addTestStore(server)).code;

// Each test starts at noon, after the last one's quests have lapsed.
let noon = toMs('2027-01-06T12:00:00+09:00');
beforeEach(() => server.setTime((noon += 30 * DAY_MS)));
afterAll(async () => expect(await audit(server.context.db, server.now())).toEqual([]));

const listed = async ({ token }) => (await server.ok(listQuests, { token })).items;
const standing = async (member) =>
  (await listed(member)).map(({ state, progress }) => `${state} ${progress}`);
const spin = ({ token }) => server.ok(spinRoulette, { token });
const scan = ({ token }, code) => server.ok(scanReceipt, { token, body: { code } });
const visit = async (member, facts) => scan(member, await addTestReceipt(server, { store, ...facts }));
const claim = ({ token }, { id }, key?) => server.call(claimQuest, { token, params: { id }, key });
const balance = async ({ token }) => (await server.ok(getMe, { token })).pointBalance;

it('completes "spin 3 days" on the third day, and pays on the claim', async () => {
  const [quest, member] = [await addTestQuest(server), await server.member()];
  await spin(member);
  server.advance(2 * DAY_MS);
  await spin(member);
  expect(await standing(member)).toEqual(['active 2']);
  expect((await claim(member, quest)).body.code).toBe('NOT_CLAIMABLE');

  server.advance(DAY_MS);
  await spin(member);
  expect(await standing(member)).toEqual(['completed 3']);
  const before = await balance(member);
  expect((await claim(member, quest)).body).toEqual({ rewardPoints: 5, pointBalance: before + 5 });
  expect(await standing(member)).toEqual(['claimed 3']);
});

it('counts draws and skewers, up to the target', async () => {
  await addTestQuest(server, { conditionType: 'draws', target: 2, endsAt: toIso(noon + DAY_MS) });
  await addTestQuest(server, { conditionType: 'skewers', target: 10 });
  const member = await server.member({ points: 500 });
  await server.ok(playDraw, member);
  await visit(member, { skewers: 6 });
  await visit(member, { skewers: 0 });
  expect(await standing(member)).toEqual(['active 1', 'active 6']);
  await atOnce(2, () => server.ok(playDraw, member));
  await visit(member, { skewers: 6 });
  expect(await standing(member)).toEqual(['completed 2', 'completed 10']);
  expect(await standing(await server.member())).toEqual(['active 0', 'active 0']);
});

it('counts one visit per branch per night', async () => {
  await addTestQuest(server, { conditionType: 'visits', target: 5 });
  const member = await server.member();
  const fiveInTheMorning = noon + 17 * HOUR_MS;
  server.advance(DAY_MS);
  await visit(member, { visitedAt: noon + 8 * HOUR_MS });
  await visit(member, { visitedAt: fiveInTheMorning - 1 });
  expect(await standing(member)).toEqual(['active 1']);
  await visit(member, { visitedAt: fiveInTheMorning });
  await visit(member, { visitedAt: fiveInTheMorning, store: '' });
  expect(await standing(member)).toEqual(['active 3']);
});

it.each(['spinDays', 'draws', 'skewers', 'visits'])(
  'counts %s from startsAt until just before endsAt',
  async (conditionType) => {
    // Just after midnight in Japan, when UTC is still on the day before.
    const startsAt = noon + 13 * HOUR_MS;
    const endsAt = startsAt + 2 * DAY_MS;
    const quest = await addTestQuest(server, {
      conditionType,
      target: 1,
      startsAt: toIso(startsAt),
      endsAt: toIso(endsAt),
    });
    const members = [];
    for (const time of [startsAt - 1, startsAt, endsAt - 1, endsAt]) {
      server.setTime(time);
      const member = await server.member({ points: 100 });
      await Promise.all([spin(member), server.ok(playDraw, member), visit(member, {})]);
      members.push(member);
    }
    const replies = await Promise.all(members.map((member) => claim(member, quest)));
    expect(replies.map(({ status }) => status)).toEqual([409, 200, 200, 409]);
  },
);

it('counts a receipt only if both the visit and the scan are inside the period', async () => {
  const quest = await addTestQuest(server, { conditionType: 'skewers', target: 1 });
  const member = await server.member();
  const inside = await addTestReceipt(server, { store });
  await visit(member, { visitedAt: noon - 1 });
  server.setTime(quest.endsAt);
  await scan(member, inside);
  expect((await claim(member, quest)).body.code).toBe('NOT_CLAIMABLE');
});

it('is listed and counted on Home only while it runs', async () => {
  const quest = await addTestQuest(server, { startsAt: toIso(noon + HOUR_MS) });
  const guest = await server.guest();
  const seen = [];
  for (const time of [noon + HOUR_MS - 1, noon + HOUR_MS, toMs(quest.endsAt) - 1, quest.endsAt]) {
    server.setTime(time);
    seen.push([(await listed(guest)).length, (await server.ok(getMe, guest)).activeQuestCount]);
  }
  expect(seen).toEqual([
    [0, 0],
    [1, 1],
    [1, 1],
    [0, 0],
  ]);
});

it('keeps a reward for exactly 7 days after the end', async () => {
  const quest = await addTestQuest(server, { target: 1 });
  const [inTime, late] = [await server.member(), await server.member()];
  await Promise.all([spin(inTime), spin(late)]);
  server.setTime(toMs(quest.endsAt) + 7 * DAY_MS);
  expect(await standing(inTime)).toEqual(['completed 1']);
  expect((await claim(inTime, quest)).status).toBe(200);
  expect(await standing(inTime)).toEqual([]);
  server.advance(1);
  expect(await standing(late)).toEqual([]);
  expect((await claim(late, quest)).body.code).toBe('NOT_CLAIMABLE');
});

it.each([
  ['keys of their own', (index) => `claim-key-${index}`, { ok: 1, NOT_CLAIMABLE: 9 }],
  ['one key', () => 'claim-key-shared', { ok: 10 }],
])('pays once for ten claims at once with %s', async (_, keyOf, outcomes) => {
  const [quest, member] = [await addTestQuest(server, { target: 1 }), await server.member()];
  await spin(member);
  const before = await balance(member);
  expect(tally(await atOnce(10, (index) => claim(member, quest, keyOf(index))))).toEqual(outcomes);
  expect(await balance(member)).toBe(before + 5);
});

it("pays no guest, but keeps a guest's progress for when they register", async () => {
  const [quest, guest] = [await addTestQuest(server, { target: 1 }), await server.guest()];
  await spin(guest);
  expect((await claim(guest, quest)).body.code).toBe('MEMBERS_ONLY');
  expect((await claim(await server.member({ deviceId: guest.deviceId }), quest)).status).toBe(200);
});

it('ends early without taking back what was earned, and calls off what has not begun', async () => {
  const running = await addTestQuest(server, { target: 1 });
  const coming = await addTestQuest(server, { startsAt: toIso(noon + DAY_MS) });
  const [earner, latecomer] = [await server.member(), await server.member()];
  await spin(earner);
  server.advance(1);
  const token = await server.officeToken();
  for (const { id } of [running, coming]) await server.ok(endQuest, { token, params: { id } });
  await spin(latecomer);
  server.setTime(coming.startsAt);
  expect(await standing(earner)).toEqual(['completed 1']);
  expect(await standing(latecomer)).toEqual([]);
  expect((await server.ok(getMe, earner)).activeQuestCount).toBe(0);
});

it('refuses a period that ends before it starts, and lists the latest end first', async () => {
  const quest = await addTestQuest(server);
  const token = await server.officeToken();
  const backwards = await server.call(addQuest, { token, body: { ...quest, endsAt: quest.startsAt } });
  expect(backwards.body.code).toBe('INVALID_INPUT');
  expect((await server.ok(listOfficeQuests, { token })).items[0]).toEqual({ ...quest, phase: 'running' });
});
