import { deleteMe } from '@loyalty/contract/accounts';
import { playDraw } from '@loyalty/contract/draw';
import { editTemplate } from '@loyalty/contract/office/draw';
import {
  exportRedemptions,
  getRedeemedTotal,
  listDayTotals,
  listRedemptions,
} from '@loyalty/contract/office/redemptions';
import { getReport } from '@loyalty/contract/office/report';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { storeWithPin, tryRedeem, voucherHolder } from '../../../test/redemptions';
import { branchSignIn } from '../../../test/reservations';
import { useServer } from '../../../test/use-server';

// The tests follow one another in time, since an hour is totalled for good once it has passed.
const server = await useServer();
const shinjuku = await storeWithPin(server, { code: '001', name: '=新宿店' });
const shibuya = await storeWithPin(server, { code: '002', name: '渋谷, "南口"店' });

const at = (time) => server.setTime(`${time}+09:00`);
const ask = async (call, query) => server.ok(call, { token: await server.officeToken(), query });
const rowsOf = (csv) => Papa.parse(csv.replace(/\r\n$/, '')).data;
const days = (from, to = from) => ({ from, to });

async function redeemAt(time, store) {
  at(time);
  const holder = await voucherHolder(server);
  return { ...holder, ...(await tryRedeem(server, holder, store)).body };
}

async function everyPage(call, query) {
  const items = [];
  for (let cursor; cursor !== null;) {
    const page = await ask(call, { ...query, cursor });
    items.push(...page.items);
    cursor = page.next;
  }
  return items;
}

test('a night is one business day, on screen and in the sheet', async () => {
  const first = await redeemAt('2027-01-08T05:00:00', shibuya);
  await redeemAt('2027-01-08T23:00:00', shinjuku);
  const last = await redeemAt('2027-01-09T04:59:59.999', shinjuku);
  await redeemAt('2027-01-09T05:00:00', shinjuku);

  const { items } = await ask(listDayTotals, days('2027-01-08', '2027-01-09'));
  expect(items.map(({ businessDay, storeCode, count, yen }) => [businessDay, storeCode, count, yen])).toEqual(
    [
      ['2027-01-09', '001', 1, 500],
      ['2027-01-08', '001', 2, 1000],
      ['2027-01-08', '002', 1, 500],
    ],
  );
  expect(await ask(getRedeemedTotal, days('2027-01-08'))).toEqual({ count: 3, yen: 1500 });

  const terms = ['ご入会お祝い券', '入会', '500'];
  expect(rowsOf(await ask(exportRedemptions, days('2027-01-08')))).toEqual([
    ['営業日', '使用日時', '店舗コード', '店名', '確認番号', '券名', '発行理由', '額面'],
    [
      '2027-01-08',
      '2027-01-08 05:00:00',
      '="002"',
      '渋谷, "南口"店',
      first.voucher.confirmationNumber,
      ...terms,
    ],
    expect.arrayContaining(['2027-01-08 23:00:00']),
    ['2027-01-08', '2027-01-09 04:59:59', '="001"', "'=新宿店", last.voucher.confirmationNumber, ...terms],
  ]);
  expect(rowsOf(await ask(exportRedemptions, days('2027-01-07')))).toHaveLength(1);
});

test("a branch's days are the same before and after they are totalled", async () => {
  const period = days('2027-01-08', '2027-01-09');
  const before = await ask(listDayTotals, period);
  for (const time of ['2027-01-09T05:05:00', '2027-01-10T05:04:59', '2027-01-10T05:05:00']) {
    at(time);
    for (const page of await Promise.all([1, 2].map(() => ask(listDayTotals, period))))
      expect(page).toEqual(before);
    expect(await ask(getRedeemedTotal, { ...period, storeId: shinjuku.id })).toEqual({ count: 3, yen: 1500 });
  }
  expect(await server.sql('select from branch_day_totals')).toHaveLength(3);
});

test('a branch sign-in sees only its own branch', async () => {
  const { token } = await branchSignIn(server, shibuya.id);
  const query = days('2027-01-08', '2027-01-09');
  expect((await server.ok(listRedemptions, { token, query })).items).toMatchObject([{ storeCode: '002' }]);
  expect((await server.ok(listDayTotals, { token, query })).items).toMatchObject([{ storeCode: '002' }]);
  expect(await server.ok(getRedeemedTotal, { token, query })).toEqual({ count: 1, yen: 500 });
  expect(rowsOf(await server.ok(exportRedemptions, { token, query }))).toHaveLength(2);
  for (const call of [listRedemptions, listDayTotals, getRedeemedTotal, exportRedemptions, getReport])
    expect((await server.call(call, { token, query: { ...query, storeId: shinjuku.id } })).status).toBe(403);
});

test('a bad period or cursor is refused, and the widest period is not', async () => {
  const token = await server.officeToken();
  const cursor = Buffer.from(JSON.stringify(['2027-01-08', '\u0000'])).toString('base64url');
  for (const call of [listRedemptions, listDayTotals])
    for (const query of [
      {},
      days('2027-01-09', '2027-01-08'),
      days('2027-02-30'),
      { ...days('2027-01-08'), cursor },
    ])
      expect((await server.call(call, { token, query })).status).toBe(400);
  expect((await ask(getReport, days('1970-01-01', '2999-12-31'))).redeemed).toEqual({ count: 4, yen: 2000 });
});

test('the report is the same before and after its hours are totalled', async () => {
  at('2027-04-01T19:58:00');
  const holder = await voucherHolder(server);
  const { token } = holder;
  await server.grantPoints(holder.ownerId, 30);
  const won = [];
  for (const ticket of [0, 50, 99]) {
    server.rig(ticket, 0);
    won.push((await server.ok(playDraw, { token })).voucher);
    server.advance(60_000);
  }
  await tryRedeem(server, holder, shinjuku, { voucher: won[0] });

  const expected = {
    issued: { count: 4, yen: 1700 },
    issuedBySource: [
      { source: 'draw', count: 3, yen: 1200 },
      { source: 'birthday', count: 0, yen: 0 },
      { source: 'welcome', count: 1, yen: 500 },
      { source: 'replacement', count: 0, yen: 0 },
    ],
    redeemed: { count: 1, yen: 1000 },
    outstanding: { count: 3, yen: 700 },
    tiers: [
      { tier: 1, statedPercent: 1, plays: 1 },
      { tier: 2, statedPercent: 5, plays: 0 },
      { tier: 3, statedPercent: 24, plays: 0 },
      { tier: 4, statedPercent: 70, plays: 2 },
    ],
  };
  for (const time of [
    '2027-04-01T20:01:00',
    '2027-04-01T20:05:00',
    '2027-04-01T21:05:00',
    '2027-04-03T04:00:00',
  ]) {
    at(time);
    await server.runJobs();
    for (const report of await Promise.all([1, 2].map(() => ask(getReport, days('2027-04-01')))))
      expect(report).toMatchObject(expected);
  }
  expect((await ask(getReport, days('2027-04-02'))).issued).toEqual({ count: 0, yen: 0 });

  server.setTime(won[2].expiresAt);
  expect((await ask(getReport, days('2027-04-01'))).outstanding).toMatchObject({ count: 1, yen: 500 });
  await server.ok(deleteMe, { token });
  expect(await ask(getReport, days('2027-04-01'))).toMatchObject({ ...expected, outstanding: { yen: 0 } });
});

test("the books keep a voucher's value at issue, whatever happens to its template", async () => {
  at('2027-06-01T19:00:00');
  const holder = await voucherHolder(server);
  const body = { title: '改定後', faceValueYen: 300, validDays: 10 };
  await server.ok(editTemplate, {
    token: await server.officeToken(),
    params: { id: holder.voucher.templateId },
    body,
  });
  await tryRedeem(server, holder, shinjuku);
  expect((await ask(listRedemptions, days('2027-06-01'))).items).toMatchObject([{ faceValueYen: 500 }]);
});

test('pages and the sheet lose and repeat nothing, even among lines of one instant', async () => {
  await server.sql(
    `insert into redemptions
     select '2027-07-01T19:00+09:00'::timestamptz + n / 10 * interval '1 day', 20000000 + n,
       '2027-07-01'::date + n / 10, case when n % 2 = 0 then $1::uuid else $2::uuid end, '券', 'draw', 100
     from generate_series(0, 749) n`,
    [shinjuku.id, shibuya.id],
  );
  const period = days('2027-07-01', '2027-12-31');
  const numbers = Array.from({ length: 750 }, (_, n) => `${20000000 + n}`);
  expect((await everyPage(listRedemptions, period)).map((line) => line.confirmationNumber)).toEqual(numbers);
  expect(
    rowsOf(await ask(exportRedemptions, period))
      .slice(1)
      .map((row) => row[4]),
  ).toEqual(numbers);
  expect(await everyPage(listRedemptions, { ...period, storeId: shibuya.id })).toHaveLength(375);
  // Before any of those days is totalled, with a page that spans both kinds, and after all are.
  for (const time of ['2027-07-01T20:00:00', '2027-08-20T20:00:00', '2027-12-31T20:00:00']) {
    at(time);
    const totals = await everyPage(listDayTotals, period);
    expect(new Set(totals.map(({ businessDay, storeCode }) => businessDay + storeCode)).size).toBe(150);
    expect(totals.map(({ count }) => count)).toEqual(Array(150).fill(5));
  }
});
