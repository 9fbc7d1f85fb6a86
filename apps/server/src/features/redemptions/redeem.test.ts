import { randomUUID } from 'node:crypto';
import { deleteMe } from '@loyalty/contract/accounts';
import { playDraw } from '@loyalty/contract/draw';
import { closeDownStore } from '@loyalty/contract/office/stores';
import { getMe } from '@loyalty/contract/owner';
import { getVoucher } from '@loyalty/contract/vouchers';
import { MINUTE_MS, toIso } from '@loyalty/rules/jst';
import { beforeEach, describe, expect, test } from 'vitest';
import { atOnce, tally } from '../../../test/client';
import { PIN, storeWithPin, tryRedeem, voucherHolder, WRONG_PIN } from '../../../test/redemptions';
import { addTestStore } from '../../../test/stores';
import { useServer } from '../../../test/use-server';

const server = await useServer();
const store = await storeWithPin(server, { name: '新宿店' });
const otherStore = await storeWithPin(server, { name: '渋谷店' }, '5678');

beforeEach(() => server.setTime('2027-01-06T19:30:00.250+09:00'));

const redeem = async (holder, options = {}, at = store) =>
  (await tryRedeem(server, holder, at, options)).body;
const guess = (holder, options = {}, at = store) => redeem(holder, { pin: WRONG_PIN, ...options }, at);
const stored = (holder, voucher = holder.voucher) =>
  server.ok(getVoucher, { token: holder.token, params: voucher });
const lineCount = async () => (await server.sql('select count(*) from redemptions'))[0].count;

test('the right PIN uses the voucher, and writes a line in the books', async () => {
  const holder = await voucherHolder(server);
  const { voucher } = await redeem(holder);
  expect(voucher).toEqual({
    ...holder.voucher,
    state: 'used',
    usedAt: '2027-01-06T10:30:00.250Z',
    usedStoreId: store.id,
    usedStoreName: '新宿店',
    confirmationNumber: expect.stringMatching(/^[1-9]\d{7}$/),
  });
  expect(await stored(holder)).toEqual(voucher);
  expect(
    await server.sql('select * from redemptions where confirmation_number = $1', [
      voucher.confirmationNumber,
    ]),
  ).toMatchObject([{ storeId: store.id, businessDay: '2027-01-06', faceValueYen: 500, source: 'welcome' }]);
});

test('the line in the books outlives the member', async () => {
  const holder = await voucherHolder(server);
  await redeem(holder);
  const before = await lineCount();
  await server.ok(deleteMe, { token: holder.token });
  expect(await lineCount()).toBe(before);
  expect(await redeem(holder)).toMatchObject({ code: 'UNAUTHORIZED' });
});

test.each(['１２３４', '12 34', '１２－３４'])('%s is the PIN 1234', async (pin) => {
  expect(await redeem(await voucherHolder(server), { pin })).toMatchObject({ voucher: { state: 'used' } });
});

test('20 redemptions at once give one, and the rest are told where and when', async () => {
  const holder = await voucherHolder(server);
  const before = await lineCount();
  const replies = await atOnce(20, () => tryRedeem(server, holder, store, { key: randomUUID() }));
  expect(tally(replies)).toEqual({ ok: 1, ALREADY_USED: 19 });
  expect(await lineCount()).toBe(before + 1);
  const used = await stored(holder);
  for (const { body } of replies) expect(body.voucher).toEqual(used);
});

test('members who redeem together each get their own outcome and number', async () => {
  const holders = await atOnce(8, () => voucherHolder(server));
  const replies = await atOnce(8, (index) => redeem(holders[index], { pin: index % 2 ? WRONG_PIN : PIN }));
  expect(replies.map((reply) => reply.voucher?.id ?? reply.attemptsLeft)).toEqual(
    holders.map(({ voucher }, index) => (index % 2 ? 4 : voucher.id)),
  );
  expect(new Set(replies.flatMap((reply) => reply.voucher?.confirmationNumber ?? [])).size).toBe(4);
});

describe('a wrong PIN', () => {
  test('is counted although the call fails; the fifth locks for exactly ten minutes', async () => {
    const holder = await voucherHolder(server);
    for (const attemptsLeft of [4, 3, 2, 1])
      expect(await guess(holder)).toMatchObject({ code: 'PIN_INCORRECT', attemptsLeft, lockedUntil: null });
    const lockedUntil = toIso(server.now() + 10 * MINUTE_MS);
    expect(await guess(holder)).toMatchObject({ code: 'PIN_INCORRECT', attemptsLeft: 0, lockedUntil });
    expect((await server.ok(getMe, { token: holder.token })).pinLockedUntil).toBe(lockedUntil);

    server.advance(10 * MINUTE_MS - 1);
    const refusedRight = await redeem(holder);
    expect(refusedRight).toMatchObject({ code: 'PIN_LOCKED', lockedUntil });
    expect(await guess(holder)).toEqual(refusedRight);
    expect((await stored(holder)).state).toBe('usable');

    server.advance(1);
    expect(await guess(holder)).toMatchObject({ attemptsLeft: 4, lockedUntil: null });
    expect(await redeem(holder)).toMatchObject({ voucher: { state: 'used' } });
  });

  test('50 at once get five tries', async () => {
    const holder = await voucherHolder(server);
    const replies = await atOnce(50, (index) => tryRedeem(server, holder, store, { pin: `${5000 + index}` }));
    expect(tally(replies)).toEqual({ PIN_INCORRECT: 5, PIN_LOCKED: 45 });
    expect(replies.flatMap(({ body }) => body.attemptsLeft ?? []).sort()).toEqual([0, 1, 2, 3, 4]);
  });

  test("counts across vouchers and branches, and never locks anyone else's", async () => {
    const holder = await voucherHolder(server, { wins: 4 });
    expect(await redeem(holder, { pin: PIN }, otherStore)).toMatchObject({ attemptsLeft: 4 });
    for (const voucher of holder.won) await guess(holder, { voucher });
    expect(await redeem(holder, { pin: '5678' }, otherStore)).toMatchObject({ code: 'PIN_LOCKED' });
    expect(await redeem(await voucherHolder(server))).toMatchObject({ voucher: { state: 'used' } });
  });

  test('is forgotten after a success, but not after a replay of an old one', async () => {
    const holder = await voucherHolder(server, { wins: 1 });
    const [voucher] = holder.won;
    await atOnce(4, () => guess(holder));
    await redeem(holder, { key: 'first' });
    expect(await guess(holder, { voucher })).toMatchObject({ attemptsLeft: 4 });
    await redeem(holder, { key: 'first' });
    expect(await guess(holder, { voucher })).toMatchObject({ attemptsLeft: 3 });
  });
});

describe('an Idempotency-Key', () => {
  test('gets the first success again, whatever the PIN, and at once too', async () => {
    const holder = await voucherHolder(server);
    const before = await lineCount();
    const replies = await atOnce(10, () => redeem(holder, { key: 'k' }));
    replies.push(await guess(holder, { key: 'k' }));
    const voucher = await stored(holder);
    for (const reply of replies) expect(reply).toEqual({ voucher });
    expect(await lineCount()).toBe(before + 1);
  });

  test('is still free after a wrong PIN', async () => {
    const holder = await voucherHolder(server);
    await guess(holder, { key: 'k' });
    expect(await redeem(holder, { key: 'k' })).toMatchObject({ voucher: { state: 'used' } });
  });

  test('is refused for another voucher or branch', async () => {
    const holder = await voucherHolder(server, { wins: 1 });
    const [voucher] = holder.won;
    await redeem(holder, { key: 'k' });
    expect(await redeem(holder, { key: 'k', voucher })).toMatchObject({ code: 'KEY_REUSED' });
    expect(await redeem(holder, { key: 'k', pin: '5678' }, otherStore)).toMatchObject({ code: 'KEY_REUSED' });
    expect((await stored(holder, voucher)).state).toBe('usable');
  });
});

test('other refusals are alike for a right and a wrong PIN, and cost no try', async () => {
  const holder = await voucherHolder(server, { wins: 2 });
  const [spent, lapsed] = holder.won;
  await redeem(holder, { voucher: spent });
  const stranger = await voucherHolder(server);
  const withoutPin = await addTestStore(server);
  const closed = await storeWithPin(server);
  await server.ok(closeDownStore, { token: await server.officeToken(), params: closed });
  server.setTime(lapsed.expiresAt);

  for (const [code, voucher, at] of [
    ['ALREADY_USED', spent, store],
    ['EXPIRED', lapsed, store],
    ['NOT_FOUND', stranger.voucher, store],
    ['NOT_FOUND', holder.voucher, { id: randomUUID() }],
    ['STORE_NOT_READY', holder.voucher, withoutPin],
    ['STORE_NOT_READY', holder.voucher, closed],
  ]) {
    const refusal = await redeem(holder, { voucher }, at);
    expect(refusal.code).toBe(code);
    expect(await guess(holder, { voucher }, at)).toEqual(refusal);
  }
  for (const pin of ['', '123', '12345', 'abcd', '12\u00004', 1234])
    expect(await redeem(holder, { pin })).toMatchObject({ code: 'INVALID_INPUT' });
  expect(await guess(holder)).toMatchObject({ attemptsLeft: 4 });
});

test('a voucher works in its last millisecond', async () => {
  const holder = await voucherHolder(server);
  server.setTime(Date.parse(holder.voucher.expiresAt) - 1);
  expect(await redeem(holder)).toMatchObject({ voucher: { state: 'used' } });
});

test('a guest cannot redeem', async () => {
  const { token } = await server.guest({ points: 10 });
  const { voucher } = await server.ok(playDraw, { token });
  expect(await redeem({ token, voucher })).toMatchObject({ code: 'MEMBERS_ONLY' });
});

test('no log line, saved reply or record of a change holds a PIN or its hash', async () => {
  const branch = await storeWithPin(server, {}, '0407');
  await redeem(await voucherHolder(server), { pin: '0407', key: 'k' }, branch);
  const [{ pinHash }] = await server.sql('select pin_hash from stores where id = $1', [branch.id]);
  const kept = [await server.sql('table idempotency_keys'), await server.sql('table changes')];
  const written = server.logLines.join('') + JSON.stringify(kept);
  expect(written).toContain('pin.set');
  expect(written).not.toContain(pinHash);
  expect(written).not.toMatch(/[" ]0407["\\ ]/);
});
