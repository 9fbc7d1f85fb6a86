import { getMe } from '@loyalty/contract/owner';
import { listReceipts, scanReceipt } from '@loyalty/contract/receipts';
import { DAY_MS, MINUTE_MS } from '@loyalty/rules/jst';
import { expect, it } from 'vitest';
import { atOnce, tally } from '../../../test/client';
import { addTestReceipt, newReceiptCode } from '../../../test/receipts';
import { addTestStore } from '../../../test/stores';
import { useServer } from '../../../test/use-server';
import { demoQuests } from '../../demo/quests';
import { demoReceipts } from '../../demo/receipts';

const server = await useServer({ env: { RATE_LIMIT_SCALE: '1' } });
const store = (await addTestStore(server, { name: '新宿店' })).code;

const receipt = (facts = {}) => addTestReceipt(server, { store, ...facts });
const scan = ({ token }, code, key?) => server.call(scanReceipt, { token, body: { code }, key });
const total = async ({ token }) => (await server.ok(getMe, { token })).member.skewerTotal;

it('takes a member from 25 skewers to stage 2, and refuses the same code again', async () => {
  const member = await server.member();
  expect((await scan(member, await receipt({ skewers: 25 }))).body.rankStage).toBe(1);
  const code = await receipt({ skewers: 6 });
  expect((await scan(member, code.replace(/\d{4}/g, '$& '))).body).toEqual({
    skewers: 6,
    skewerTotal: 31,
    rankStage: 2,
  });
  expect((await scan(member, code)).body.code).toBe('ALREADY_USED');
  expect(await total(member)).toBe(31);
});

it.each([
  ['keys of their own', (index) => `scan-key-${index}`, { ok: 1, ALREADY_USED: 9 }],
  ['one key', () => 'scan-key-shared', { ok: 10 }],
])('counts ten scans at once with %s once', async (_, keyOf, outcomes) => {
  const [member, code] = [await server.member(), await receipt()];
  expect(tally(await atOnce(10, (index) => scan(member, code, keyOf(index))))).toEqual(outcomes);
  expect(await total(member)).toBe(6);
});

it('gives a receipt to one of ten members who scan it at once', async () => {
  const [members, code] = [await atOnce(10, () => server.member()), await receipt()];
  expect(tally(await atOnce(10, (index) => scan(members[index], code)))).toEqual({ ok: 1, ALREADY_USED: 9 });
  expect((await Promise.all(members.map(total))).filter(Boolean)).toEqual([6]);
});

it('accepts a receipt for exactly 30 days', async () => {
  const member = await server.member();
  const visitedAt = server.now() - 30 * DAY_MS;
  expect((await scan(member, await receipt({ visitedAt }))).status).toBe(200);
  expect((await scan(member, await receipt({ visitedAt: visitedAt - 1 }))).body.code).toBe('TOO_OLD');
});

it('refuses a guest, and anything but 16 digits of text', async () => {
  const [member, code] = [await server.member(), await receipt()];
  expect((await scan(await server.guest(), code)).body.code).toBe('MEMBERS_ONLY');
  for (const bad of [code.slice(1), `${code}0`, Number(code), `${code.slice(1)}\0`]) {
    expect((await scan(member, bad)).body.code).toBe('INVALID_INPUT');
  }
});

it('stops a member after ten unknown codes, for 15 minutes', async () => {
  const [member, code] = [await server.member(), await receipt()];
  expect(tally(await atOnce(14, () => scan(member, newReceiptCode())))).toEqual({
    NOT_RECOGNIZED: 10,
    RATE_LIMITED: 4,
  });
  expect((await scan(await server.member(), newReceiptCode())).body.code).toBe('NOT_RECOGNIZED');
  server.advance(15 * MINUTE_MS - 1000);
  expect((await scan(member, code)).body).toMatchObject({ code: 'RATE_LIMITED', retryAfterSeconds: 1 });
  server.advance(1000);
  expect((await scan(member, code)).status).toBe(200);
});

it('adds up different receipts scanned at once, and pages them latest visit first', async () => {
  const member = await server.member();
  const codes = await atOnce(33, (index) =>
    receipt({ skewers: 2, visitedAt: server.now() - index * MINUTE_MS }),
  );
  expect(tally(await atOnce(33, (index) => scan(member, codes[index])))).toEqual({ ok: 33 });
  expect(await total(member)).toBe(66);
  const first = await server.ok(listReceipts, member);
  const second = await server.ok(listReceipts, { ...member, query: { cursor: first.next } });
  expect([...first.items, ...second.items].map(({ receiptCode }) => receiptCode)).toEqual(codes);
  expect(first.items[0]).toMatchObject({ memberId: member.ownerId, storeName: '新宿店', skewers: 2 });
  expect(second.next).toBeNull();
});

it("keeps the demo's printed codes and quests alive when it is started again months later", async () => {
  for (const code of ['001', '002', '003']) await addTestStore(server, { code });
  for (const seed of [demoReceipts, demoQuests]) await seed.plant(server.context, server.now());
  server.advance(60 * DAY_MS);
  for (const seed of [demoReceipts, demoQuests]) await seed.renew(server.context, server.now());
  const member = await server.member();
  for (const [, printed] of demoReceipts.notes(''))
    expect((await scan(member, printed.slice(0, 19))).status).toBe(200);
  expect((await server.ok(getMe, member)).activeQuestCount).toBe(4);
});
