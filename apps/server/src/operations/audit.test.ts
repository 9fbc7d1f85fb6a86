import { expect, onTestFinished, test } from 'vitest';
import { becomeRegular, openForBusiness } from '../../test/regular';
import { useServer } from '../../test/use-server';
import { audit } from './audit';

const server = await useServer({ demo: true });
const business = await openForBusiness(server.ok, await server.officeToken(), server.now());
const regular = await becomeRegular(server.ok, business, server.now());
await server.runJobs();
const mine = `owner_id = '${regular.ownerId}'`;
const used = `id = '${regular.holds.used[0]}'`;

test('the demo chain and a busy member add up', async () => {
  expect(await audit(server.context.db, server.now())).toEqual([]);
});

// Each row: the rule, the damage, and the table to put back afterwards.
// prettier-ignore
test.each([
  ['A balance equals', `update ledger set delta = delta + 1 where ${mine} and reason = 'merge'`, 'ledger'],
  ['spins once a day', `insert into spins select owner_id, spun_on + 1, gen_random_uuid(), segment, points, streak, spun_at from spins where ${mine}`, 'spins'],
  ['A spin pays once', `update spins set spun_at = spun_at + interval '1 hour' where ${mine}`, 'spins'],
  ['A play is charged once', `update draw_plays set cost = 9 where ${mine}`, 'draw_plays'],
  ['A play gives one voucher', `delete from vouchers where ${used}`, 'vouchers'],
  ['A play gives one voucher', `update vouchers set source = 'draw' where ${mine}`, 'vouchers'],
  ['used at most once', `update vouchers set confirmation_number = '0' where ${used}`, 'vouchers'],
  ['used at most once', `update vouchers set expires_at = used_at where ${used}`, 'vouchers'],
  ['used at most once', `insert into idempotency_keys select owner_id, key || '2', binding, reply from idempotency_keys where ${mine}`, 'idempotency_keys'],
  ["day's totals", `update branch_day_totals set yen = yen + 1`, 'branch_day_totals'],
  ['A quest pays once', `delete from quest_claims where ${mine}`, 'quest_claims'],
  ['A skewer total', `update receipt_entries set skewers = 7 where ${mine}`, 'receipt_entries'],
  ['A receipt counts once', `update receipts set spent = false where code = '${regular.code}'`, 'receipts'],
  ['exceeds the seats', `update reservations set party = 501 where phone = '${regular.phone}'`, null],
])('notices when "%s" is broken (%#)', async (rule, damage, table) => {
  if (table) {
    await server.sql(`create table kept as table ${table}`);
    onTestFinished(async () => {
      const mending = [`delete from ${table}`, `insert into ${table} overriding system value table kept`, 'drop table kept'];
      for (const statement of mending) await server.sql(statement);
    });
  }
  await server.sql(damage);
  const findings = await audit(server.context.db, server.now());
  expect(findings.map((finding) => finding.rule)).toEqual([expect.stringContaining(rule)]);
  expect(findings[0].examples[0]).toMatch(/^(owner|voucher|branch|day) \S+/);
});
