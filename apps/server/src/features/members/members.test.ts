import { randomUUID } from 'node:crypto';
import { deleteMe } from '@loyalty/contract/accounts';
import { listLedger } from '@loyalty/contract/ledger';
import {
  adjustPoints,
  getMemberRecord,
  listMemberLedger,
  listMemberVouchers,
  replaceVoucher,
  searchMembers,
} from '@loyalty/contract/office/members';
import { spinRoulette } from '@loyalty/contract/roulette';
import { DAY_MS, toIso } from '@loyalty/rules/jst';
import { describe, expect, test } from 'vitest';
import { atOnce, tally } from '../../../test/client';
import { storeWithPin, tryRedeem, voucherHolder } from '../../../test/redemptions';
import { branchSignIn } from '../../../test/reservations';
import { useServer } from '../../../test/use-server';

const server = await useServer();
let token = await server.officeToken();
const store = await storeWithPin(server);

const find = (q) => server.ok(searchMembers, { token, query: { q } });
const about = (call, member) => server.ok(call, { token, params: { id: member.ownerId } });
const changesOf = (member) =>
  server.sql('select actor, action, note from changes where member_id = $1', [member.ownerId]);

describe('finding a member', async () => {
  const hanako = await server.member({ email: 'hanako.y@example.com', nickname: 'Hanaちゃん' });
  const odd = await server.member({ nickname: '=1+1' });

  test.each([
    'hanako.y@example.com',
    ' HANAKO.',
    'ｈａｎａｋｏ',
    'hanaち',
    'Ｈａｎａちゃん',
    hanako.ownerId.toUpperCase(),
  ])('by %s', async (typed) => expect((await find(typed)).members).toMatchObject([{ id: hanako.ownerId }]));

  test('takes what is typed as text, never as a pattern', async () => {
    for (const typed of ['%', '_', '\\', "' or 1=1 --"]) expect((await find(typed)).members).toEqual([]);
    expect((await find('=1+1')).members).toMatchObject([{ id: odd.ownerId, nickname: '=1+1' }]);
    expect((await server.call(searchMembers, { token, query: { q: '\u0000' } })).status).toBe(400);
  });

  test('by confirmation number, which still finds the redemption once the member has gone', async () => {
    const holder = await voucherHolder(server);
    const { confirmationNumber } = (await tryRedeem(server, holder, store)).body.voucher;
    const redemption = { confirmationNumber, storeName: store.name, faceValueYen: 500 };
    expect(await find(confirmationNumber.replace(/^..../, '$&-'))).toMatchObject({
      members: [{ id: holder.ownerId }],
      redemption,
    });
    await server.ok(deleteMe, { token: holder.token });
    expect(await find(confirmationNumber)).toMatchObject({ members: [], redemption });
  });

  test('says when there are more than it lists', async () => {
    await server.sql(`
      with owner as (insert into owners (id, created_at) select gen_random_uuid(), 'epoch' from generate_series(1, 60) returning id)
      insert into members (owner_id, email, password_hash, nickname, birth_month) select id, id, '', 'すずき', 7 from owner`);
    const { members, hasMore } = await find('すず');
    expect([members.length, hasMore]).toEqual([50, true]);
  });

  test('is not for a branch sign-in, and a guest is no member', async () => {
    const branch = await branchSignIn(server, store.id);
    expect((await server.call(searchMembers, { ...branch, query: { q: 'hanako' } })).status).toBe(403);
    const params = { id: (await server.guest()).ownerId };
    for (const call of [getMemberRecord, listMemberLedger, listMemberVouchers])
      expect((await server.call(call, { token, params })).status).toBe(404);
  });
});

describe('adjusting points', () => {
  const adjust = (member, delta, key = '', note = 'お詫び') =>
    server.call(adjustPoints, { token, key, params: { id: member.ownerId }, body: { delta, note } });

  test('is on record, with a note that the member does not see', async () => {
    const member = await server.member();
    expect((await adjust(member, 25)).body).toEqual({ pointBalance: 25 });
    expect((await about(listMemberLedger, member)).items[0]).toMatchObject({ delta: 25, note: 'お詫び' });
    expect((await server.ok(listLedger, { token: member.token })).items[0]).not.toHaveProperty('note');
    expect(await changesOf(member)).toEqual([
      { actor: 'office@example.com', action: 'member.adjustPoints', note: 'お詫び' },
    ]);
  });

  test("happens once for one key, which is apart from the member's own keys", async () => {
    const member = await server.member();
    const replies = await atOnce(10, () => adjust(member, 10, 'k'));
    expect(replies.map(({ body }) => body.pointBalance)).toEqual(Array(10).fill(10));
    expect((await adjust(member, 11, 'k')).body.code).toBe('KEY_REUSED');
    expect(await changesOf(member)).toHaveLength(1);
    const { points } = await server.ok(spinRoulette, { token: member.token, key: 'k' });
    expect((await about(getMemberRecord, member)).pointBalance).toBe(10 + points);
  });

  test('never goes below zero, and refuses nonsense', async () => {
    const member = await server.member({ points: 25 });
    expect(tally(await atOnce(5, () => adjust(member, -10)))).toEqual({ ok: 2, INSUFFICIENT_POINTS: 3 });
    for (const delta of [0, 1.5, 2 ** 31, '5']) expect((await adjust(member, delta)).status).toBe(400);
    expect((await adjust(member, 5, '', ' ')).status).toBe(400);
    expect((await adjust({ ownerId: randomUUID() }, 5)).status).toBe(404);
    expect((await about(getMemberRecord, member)).pointBalance).toBe(5);
  });
});

describe('a replacement', () => {
  const replace = (member, voucher = member.voucher) =>
    server.call(replaceVoucher, {
      token,
      params: { id: member.ownerId, voucherId: voucher.id },
      body: { note: '誤使用' },
    });

  test('is issued once, on the same terms, and the original stays used', async () => {
    const holder = await voucherHolder(server);
    await tryRedeem(server, holder, store);
    expect(tally(await atOnce(10, () => replace(holder)))).toEqual({ ok: 1, ALREADY_REPLACED: 9 });
    const expiresAt = toIso(server.now() + 30 * DAY_MS);
    expect((await about(listMemberVouchers, holder)).items).toMatchObject([
      {
        source: 'replacement',
        state: 'usable',
        faceValueYen: 500,
        minSpendYen: 2000,
        expiresAt,
        replacedAt: null,
      },
      { id: holder.voucher.id, state: 'used', replacedAt: toIso(server.now()) },
    ]);
    expect(await changesOf(holder)).toMatchObject([{ action: 'member.replaceVoucher', note: '誤使用' }]);
  });

  test('is not for a voucher that still works, and ends one that has just lapsed for good', async () => {
    const holder = await voucherHolder(server);
    expect((await replace(holder)).body.code).toBe('STILL_USABLE');
    expect((await replace(await server.member(), holder.voucher)).status).toBe(404);
    server.setTime(holder.voucher.expiresAt);
    token = await server.officeToken();
    expect((await replace(holder)).status).toBe(200);
    server.advance(-1);
    expect((await tryRedeem(server, holder, store)).body.code).toBe('EXPIRED');
  });
});
