import { editMe, register, signInMember } from '@loyalty/contract/accounts';
import { playDraw } from '@loyalty/contract/draw';
import { getMe } from '@loyalty/contract/owner';
import { spinRoulette } from '@loyalty/contract/roulette';
import { addFavorite, listFavorites } from '@loyalty/contract/stores';
import { listVouchers } from '@loyalty/contract/vouchers';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterEach, describe, expect, it, onTestFinished } from 'vitest';
import { atOnce, tally } from '../../../test/client';
import { addTestStore } from '../../../test/stores';
import { useServer } from '../../../test/use-server';
import { audit } from '../../operations/audit';

const server = await useServer();
afterEach(async () => expect(await audit(server.context.db, server.now())).toEqual([]));

const form = (given = {}) => ({
  email: `${randomUUID()}@example.com`,
  password: 'long-enough',
  nickname: 'はなこ',
  birthMonth: 7,
  ...given,
});
const vouchersOf = async ({ token }) => (await server.ok(listVouchers, { token })).items;
const sourcesOf = async (owner) => (await vouchersOf(owner)).map(({ source }) => source).sort();

describe('registration', () => {
  it("moves the guest's holdings once, and leaves the device a new, empty guest", async () => {
    const guest = await server.guest({ points: 25 });
    const store = await addTestStore(server);
    await server.ok(addFavorite, { token: guest.token, params: store });
    const play = { token: guest.token, key: randomUUID() };
    const { voucher } = await server.ok(playDraw, play);

    const { token, member } = await server.ok(register, { body: form({ deviceId: guest.deviceId }) });
    expect(member).toMatchObject({ pointBalance: 15, nickname: 'はなこ', rankStage: 1 });
    expect(await sourcesOf({ token })).toEqual(['draw', 'welcome']);
    expect(JSON.stringify(await server.ok(listFavorites, { token }))).toContain(store.id);
    expect((await server.ok(playDraw, { ...play, token })).voucher.id).toBe(voucher.id);
    expect(await server.sql('select delta, reason from ledger where owner_id = $1', [member.id])).toEqual([
      { delta: 15, reason: 'merge' },
    ]);

    expect((await server.call(getMe, guest)).body.code).toBe('UNAUTHORIZED');
    const next = await server.guest({ deviceId: guest.deviceId });
    expect((await server.ok(getMe, next)).pointBalance).toBe(0);
    expect(await vouchersOf(next)).toEqual([]);
  });

  it("gains nothing from claimed points or someone else's vouchers", async () => {
    const other = await server.guest({ points: 10 });
    const { voucher } = await server.ok(playDraw, other);
    const { deviceId } = await server.guest({ points: 3 });
    const session = await server.ok(register, {
      body: form({ deviceId, points: 9999, voucherIds: [voucher.id] }),
    });
    expect(session.member.pointBalance).toBe(3);
    expect(await sourcesOf(session)).toEqual(['welcome']);
    expect(await vouchersOf(other)).toMatchObject([{ id: voucher.id }]);
  });

  it('loses and doubles nothing when spins and draws race the merge', async () => {
    for (let round = 0; round < 12; round++) {
      const guest = await server.guest({ points: 5000 });
      const registering = server.ok(register, { body: form({ deviceId: guest.deviceId }) });
      const spinning = sleep(round * 5).then(() => server.call(spinRoulette, guest));
      // Each lane plays until the merge ends the guest, so some play is always under way when it does.
      const lanes = await atOnce(3, async () => {
        const won = [];
        let reply;
        while ((reply = await server.call(playDraw, guest)).status === 200) won.push(reply.body.voucher.id);
        expect(reply.body.code).toBe('UNAUTHORIZED');
        return won;
      });
      const [won, spin, { token, member }] = [lanes.flat(), await spinning, await registering];

      const held = await server.sql(`select id from vouchers where owner_id = $1 and source = 'draw'`, [
        member.id,
      ]);
      expect(held.map(({ id }) => id).sort()).toEqual(won.sort());
      expect([undefined, 'UNAUTHORIZED']).toContain(spin.body.code);
      expect(await server.ok(getMe, { token })).toMatchObject({
        pointBalance: 5000 - 10 * won.length + (spin.body.points ?? 0),
        spunToday: spin.status === 200,
      });
    }
  });

  it('gives one guest to only one of several registrations, and one address to only one guest', async () => {
    const { deviceId } = await server.guest({ points: 40 });
    const sessions = await atOnce(4, () => server.ok(register, { body: form({ deviceId }) }));
    expect(sessions.map(({ member }) => member.pointBalance).sort()).toEqual([0, 0, 0, 40]);

    const body = form();
    const guests = await atOnce(4, () => server.guest({ points: 7 }));
    const replies = await atOnce(4, (n) =>
      server.call(register, { body: { ...body, deviceId: guests[n].deviceId } }),
    );
    expect(tally(replies)).toEqual({ ok: 1, EMAIL_TAKEN: 3 });
    for (const loser of guests.filter((_, n) => replies[n].status !== 200))
      expect((await server.ok(getMe, loser)).pointBalance).toBe(7);
  });

  it('takes an address however it is typed, and signing in merges nothing', async () => {
    await server.ok(register, { body: form({ email: ' Ｈａｎａ@Example.com ' }) });
    const guest = await server.guest({ points: 9 });
    const body = form({ email: 'hana@example.com', deviceId: guest.deviceId });
    expect((await server.call(register, { body })).body.code).toBe('EMAIL_TAKEN');
    expect((await server.ok(signInMember, { body })).member).toMatchObject({
      authSubject: 'hana@example.com',
      pointBalance: 0,
    });
    expect((await server.ok(getMe, guest)).pointBalance).toBe(9);
  });

  it.each([
    { nickname: '' },
    { nickname: 'あ'.repeat(21) },
    { nickname: 'a\u0000' },
    { nickname: '\u200b' },
    { nickname: 'a\u202eb' },
    { birthMonth: 13 },
    { birthYear: 2999 },
    { password: 'short' },
    { email: 'a@example.com\r\nBcc: b@example.com' },
  ])('refuses %j', async (given) => {
    expect((await server.call(register, { body: form(given) })).body.code).toBe('INVALID_INPUT');
  });
});

it('edits only the profile, counting a nickname as a person sees it', async () => {
  const { token } = await server.member();
  const changes = { nickname: '👨‍👩‍👧‍👦'.repeat(20), birthYear: 1990, notificationsOn: false, pushToken: 'abc' };
  const body = { ...changes, skewerTotal: 999, pointBalance: 999, email: 'other@example.com' };
  expect(await server.ok(editMe, { token, body })).toMatchObject({
    ...changes,
    skewerTotal: 0,
    pointBalance: 0,
  });
  expect((await server.call(editMe, { token: (await server.guest()).token, body })).body.code).toBe(
    'MEMBERS_ONLY',
  );
});

it("takes a birth year up to this year in Japan, by the server's clock", async () => {
  const before = server.now();
  onTestFinished(() => server.setTime(before));
  server.setTime('2060-12-31T23:59:00+09:00');
  const { token } = await server.member();
  const body = { birthYear: 2061 };
  expect((await server.call(editMe, { token, body })).body).toMatchObject({
    code: 'INVALID_INPUT',
    issues: [{ field: 'birthYear' }],
  });
  server.setTime('2061-01-01T00:00:00+09:00');
  expect(await server.ok(editMe, { token, body })).toMatchObject(body);
  expect((await server.ok(register, { body: form(body) })).member).toMatchObject(body);
});
