import { deleteMe, editMe, requestPasswordReset, signInMember } from '@loyalty/contract/accounts';
import { playDraw } from '@loyalty/contract/draw';
import { replaceVoucher } from '@loyalty/contract/office/members';
import { getMe } from '@loyalty/contract/owner';
import { scanReceipt } from '@loyalty/contract/receipts';
import { afterAll, expect, it } from 'vitest';
import { allRows } from '../../../test/all-rows';
import { atOnce } from '../../../test/client';
import { startMailbox } from '../../../test/mailbox';
import { becomeRegular, openForBusiness } from '../../../test/regular';
import { useServer } from '../../../test/use-server';
import { audit } from '../../operations/audit';

const mailbox = await startMailbox();
afterAll(() => mailbox.stop());
const server = await useServer({ env: { SMTP_URL: mailbox.url } });
const business = await openForBusiness(server.ok, await server.officeToken(), server.now());

/** Answers the request for a mailed code, as a person would. */
async function ask(call, sent) {
  return server.ok(call, sent).catch(async (error) => {
    if (!String(error).includes('EMAIL_UNCONFIRMED')) throw error;
    return server.ok(call, { body: { ...sent.body, emailCode: await mailbox.nextCode(sent.body.email) } });
  });
}

async function tablesHolding(texts) {
  const tables = Object.entries(await allRows(server.context.db));
  return tables
    .filter(([, rows]) => rows.some((row) => texts.some((text) => row.includes(text))))
    .map(([name]) => name);
}

it('leaves no trace of a member who has done everything, in any column of any table', async () => {
  const member = await becomeRegular(ask, business, server.now());
  const bystander = await becomeRegular(ask, business, server.now());
  const { token, ownerId, email } = member;
  // A booking has no owner and is made under any name, so this one is told apart from the profile.
  const profile = { nickname: '消える人', pushToken: 'push-token-of-the-member' };
  await server.ok(editMe, { token, body: profile });
  const params = { id: ownerId, voucherId: member.holds.used[0] };
  await server.ok(replaceVoucher, {
    token: business.officeToken,
    params,
    body: { note: `${email} から電話` },
  });
  await server.call(scanReceipt, { token, body: { code: '1000000000000001' } });
  await server.call(signInMember, { body: { email, password: 'wrong' } });
  await server.ok(requestPasswordReset, { body: { email } });
  const vouchers = await server.sql('select id from vouchers where owner_id = $1', [ownerId]);
  const traces = [ownerId, email, ...Object.values(profile), ...vouchers.map(({ id }) => id)];

  // A new table that hangs on an owner fails here until this member has a row in it.
  const owned = await server.sql(`
    select distinct conrelid::regclass::text as name from pg_constraint
    where confrelid in ('owners'::regclass, 'members'::regclass)
    union select table_name::text from information_schema.columns
    where table_schema = 'public' and column_name in ('owner_id', 'member_id')`);
  expect(await tablesHolding([ownerId])).toEqual(expect.arrayContaining(owned.map(({ name }) => name)));
  const before = await allRows(server.context.db);

  await server.ok(deleteMe, { token });

  expect(await tablesHolding(traces)).toEqual([]);
  const after = await allRows(server.context.db);
  expect(after.mail_codes).toEqual([]);
  for (const kept of ['redemptions', 'gifts_granted', 'changes', 'receipts'])
    expect(after[kept]).toHaveLength(before[kept].length);
  const ofBystander = (rows) =>
    Object.values(rows)
      .flat()
      .filter((row) => row.includes(bystander.ownerId))
      .sort();
  expect(ofBystander(after)).toEqual(ofBystander(before));
  expect(server.logLines.filter((line) => line.includes(email) || line.includes(profile.nickname))).toEqual(
    [],
  );

  expect((await server.call(getMe, { token })).body.code).toBe('UNAUTHORIZED');
  expect((await server.call(signInMember, { body: member })).body.code).toBe('BAD_CREDENTIALS');
  expect((await server.call(scanReceipt, { token: bystander.token, body: member })).body.code).toBe(
    'ALREADY_USED',
  );
  expect(await audit(server.context.db, server.now())).toEqual([]);
});

it('leaves nothing of plays that race it', async () => {
  const member = await server.member({ points: 200 });
  const replies = await atOnce(20, (n) =>
    server.call(n % 8 === 7 ? deleteMe : playDraw, { token: member.token }),
  );
  expect(replies.filter(({ status }) => status !== 200 && status !== 401)).toEqual([]);
  expect(await tablesHolding([member.ownerId])).toEqual([]);
});
