import { importReceipts } from '@loyalty/contract/office/tills';
import { scanReceipt } from '@loyalty/contract/receipts';
import { beforeEach, expect, it } from 'vitest';
import { addTestStore } from '../../../test/stores';
import { useServer } from '../../../test/use-server';
import { xlsxOf } from '../../platform/sheets/xlsx.test-helper';

const server = await useServer();
const token = await server.officeToken();
for (const code of ['001', '02', '002']) await addTestStore(server, { code });
beforeEach(() => server.sql('delete from receipts').then(() => {}));

const HEADINGS = ['レシート番号', '店舗コード', '本数', '来店日時'];
const csv = (...rows) => [HEADINGS, ...rows].join('\r\n');
const upload = async (file, dryRun = false) =>
  (await server.call(importReceipts, { token, file, type: 'application/octet-stream', query: { dryRun } }))
    .body;
const saved = async () =>
  (
    await server.sql(
      'select r.code, s.code as store, skewers, visited_at from receipts r join stores s on s.id = store_id order by 1',
    )
  ).map((row) => Object.values(row).join(' '));

it('keeps long codes and leading zeros, and takes the same file again as no change', async () => {
  const file = csv(
    '9007199254740993,001,6,2027/1/5 19:30',
    '0000-1111-2222-3333,1,１２本,2026年10月1日 25:00',
    '合計,,18,',
  );
  expect(await upload(file, true)).toMatchObject({ created: 2, errors: [] });
  expect(await saved()).toEqual([]);
  expect(await upload(file)).toMatchObject({ created: 2, updated: 0, unchanged: 0 });
  expect(await saved()).toEqual([
    '0000111122223333 001 12 2026-10-01T16:00:00.000Z',
    '9007199254740993 001 6 2027-01-05T10:30:00.000Z',
  ]);

  const scanned = { token: (await server.member()).token, body: { code: '9007199254740993' } };
  expect((await server.ok(scanReceipt, scanned)).skewers).toBe(6);
  expect(await upload(file)).toMatchObject({ created: 0, unchanged: 2 });
  expect((await server.call(scanReceipt, scanned)).body.code).toBe('ALREADY_USED');
});

it("reads an xlsx file's date cells as Japan's time, and its numbers digit for digit", async () => {
  await upload(
    xlsxOf([HEADINGS, [{ xml: '><v>9007199254740993</v>' }, 1, 6, { xml: 's="1"><v>46392.8125</v>' }]]),
  );
  expect(await saved()).toEqual(['9007199254740993 001 6 2027-01-05T10:30:00.000Z']);
});

it.each([
  ['an exponent', csv('1.23457E+15,001,6,2027/1/5 19:30')],
  ['an xlsx number', xlsxOf([HEADINGS, [1234567890123450, '001', 6, '2027/1/5 19:30']])],
  ['zeros at every end', csv(...[1, 2, 3, 4, 5, 6].map((n) => `12345678901234${n}0,001,6,2027/1/5 19:30`))],
])('says that a spreadsheet has rounded the codes, given %s', async (_, file) => {
  expect((await upload(file)).errors).toMatchObject([
    { column: 'code', message: expect.stringContaining('has rounded') },
  ]);
});

it.each([false, true])('names every bad cell and saves nothing (dry run: %s)', async (dryRun) => {
  const { code, errors } = await upload(
    csv(
      '1111222233330001,001,6,2027/1/5 19:30',
      '1111222233330001,001,7,2027/1/5 19:30',
      '111222233330002,001,1.5,1/2/2027 19:30',
      '1111222233330003,2,6,2027/1/5 19:30',
      '1111222233330004,001,,昨日',
      '1111222233330005,001,6,2072/1/5 19:30',
    ),
    dryRun,
  );
  expect(code).toBe('SHEET_REFUSED');
  expect(errors.map(({ row, column, message }) => `${row} ${column} ${message}`)).toEqual(
    [
      /^3 code .*already been given/,
      /^4 code .*not 16 digits/,
      /^4 skewers .*whole number/,
      /^4 visitedAt .*more than one day/,
      /^5 store .*no branch/,
      /^6 skewers .*empty/,
      /^6 visitedAt .*not a date/,
      /^7 visitedAt .*future/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
  expect(await saved()).toEqual([]);
});

it('takes back earlier rows when a late one contradicts a saved receipt', async () => {
  await upload(csv('9999222233330001,001,6,2027/1/5 19:30'));
  const rows = Array.from({ length: 1500 }, (_, index) => `${1111222233330000 + index},001,6,2027/1/5 19:30`);
  expect((await upload(csv(...rows, '9999222233330001,001,7,2027/1/5 19:30'))).errors).toMatchObject([
    { row: 1502 },
  ]);
  expect(await saved()).toHaveLength(1);
});
