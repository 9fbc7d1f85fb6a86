import {
  closeDownStore,
  exportStores,
  importStores,
  listOfficeStores,
} from '@loyalty/contract/office/stores';
import { XLSX_TYPE } from '@loyalty/contract/sheets';
import { beforeEach, expect, it } from 'vitest';
import { atOnce } from '../../../test/client';
import { useServer } from '../../../test/use-server';
import { xlsxOf } from '../../platform/sheets/xlsx.test-helper';

const server = await useServer();
const token = await server.officeToken();

const HEADINGS = '店舗コード,店名,住所,緯度,経度,電話番号,営業時間,定休日,予約席数,備考';
const SHEET = `${HEADINGS}
001,=浅草店,東京都台東区1,35.71,139.79,０３－００００－０００１,17:00～翌2:00（貸切あり）,月曜,24席,社外秘
002,"四条店, 別館",京都府京都市2,35.00,135.76,0750000002,"平日 17:00-23:00
土日祝 12:00-23:00",なし,,
`;

const upload = (file, dryRun, type) => server.call(importStores, { token, file, type, query: { dryRun } });
const countsOf = ({ body }) => [body.created, body.updated, body.unchanged];
const stores = async () => (await server.ok(listOfficeStores, { token })).items;
const errorsOf = ({ body }) => body.errors.map(({ row, column, message }) => `${row} ${column}: ${message}`);

beforeEach(() => server.sql('delete from stores'));

it('previews without changing anything, imports, and is harmless to repeat', async () => {
  const { body } = await upload(SHEET, true);
  expect(body).toMatchObject({ created: 2, errors: [], ignoredColumns: ['備考'] });
  expect(body.preview.readings[body.preview.rows[0].reading]).toMatchObject({
    daysOff: [1],
    note: '貸切あり',
  });
  expect(await stores()).toEqual([]);

  expect(countsOf(await upload(SHEET))).toEqual([2, 0, 0]);
  expect((await stores())[0]).toMatchObject({ code: '001', phone: '03-0000-0001', bookingSeats: 24 });
  expect(countsOf(await upload(SHEET))).toEqual([0, 0, 2]);
  expect(countsOf(await upload(SHEET.replace('17:00～翌2:00', '17時～26時')))).toEqual([0, 0, 2]);
  expect(await server.sql(`select details from changes where action = 'store.import'`)).toEqual([
    { details: { created: 2, updated: 0, unchanged: 0, codes: '001, 002' } },
  ]);
});

it('leaves alone the branches and columns that the file does not name, and clears an empty cell', async () => {
  await upload(SHEET);
  const [first, second] = await stores();
  const file = 'code,closed,tel\n001,火曜,';
  expect((await upload(file, true)).body.preview.rows[0].changes).toEqual([
    { column: 'phone', from: '03-0000-0001', to: null },
    { column: 'closed', from: '月曜', to: '火曜' },
  ]);
  await upload(file);
  const hours = [0, 1, 3, 4, 5, 6].map((weekday) => ({
    weekday,
    open: '17:00',
    close: '02:00',
    lastOrder: null,
  }));
  expect(await stores()).toEqual([
    { ...first, phone: null, closedText: '火曜', daysOff: [2], hours },
    second,
  ]);
});

it('follows a move to another prefecture, and does not reopen a branch', async () => {
  await upload(SHEET);
  await server.ok(closeDownStore, { token, params: { id: (await stores())[0].id } });
  await upload('code,address\n001,千葉県市川市1');
  expect((await stores())[0]).toMatchObject({ prefecture: '千葉県', closedDown: true });
});

it('names every bad row, and changes nothing', async () => {
  const reply = await upload(`一覧\n\n${SHEET}001,A,東京都1,35.7,139.7,,,,,
003,,東京都1,139.7,35.7,,,,,
004,B,どこか,35.7,139.7,312345678,17:00～LAST,,,
005,C,東京都1,北緯35度,139.7,,17:00-23:00,第3月曜,,
006,D\bE,東京都1,35.7,13.97,,,,1e99,`);
  expect([reply.status, ...countsOf(reply)]).toEqual([422, 0, 0, 0]);
  expect(errorsOf(reply)).toEqual(
    [
      /^6 code: .*row 4 has it/,
      /^7 name: .*empty/,
      /^7 lat: .*swapped/,
      /^8 phone: .*drops the 0/,
      /^8 address: .*no prefecture/,
      /^8 hours: "17:00~LAST" has no closing time/,
      /^9 lat: "北緯35度" is not a number/,
      /^9 closed: .*special dates/,
      /^10 name: .*control/,
      /^10 bookingSeats: /,
      /^10 lng: .*outside Japan/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
  expect(reply.body.errors[0]).toMatchObject({
    heading: '店舗コード',
    messageJa: expect.stringContaining('4行目'),
  });
  expect(await stores()).toEqual([]);
});

it('needs the five columns for a new branch', async () => {
  expect(errorsOf(await upload('code,name,address,lat\n9,A,東京都1,35.7'))).toEqual([
    expect.stringMatching(/^2 lng: There is no "lng"/),
  ]);
});

it('refuses a code whose zeros a spreadsheet dropped, instead of adding the branch again', async () => {
  await upload(SHEET);
  const file = xlsxOf([
    ['Code', 'Name', 'Address', 'Latitude', 'lon'],
    [1, '浅草店', '東京都台東区1', 35.71, 139.79],
  ]);
  expect(errorsOf(await upload(file, false, XLSX_TYPE))).toEqual([expect.stringContaining('there is "001"')]);

  const others =
    'code,name,address,lat,lng\n001,A,東京都1,35.7,139.7\n1,B,東京都2,35.7,139.7\n0002,C,東京都3,35.7,139.7';
  expect(countsOf(await upload(others))).toEqual([2, 1, 0]);
});

it('exports a file that imports back unchanged, and that rebuilds the same branches', async () => {
  await upload(SHEET);
  const before = await stores();
  const { bytes, body } = await server.call(exportStores, { token });
  expect(body).toMatch(/^\ufeff店舗コード,店名,.*\r\n"=""001""",'=浅草店,/);
  expect(countsOf(await upload(bytes))).toEqual([0, 0, 2]);

  await server.sql('delete from stores');
  await upload(bytes);
  expect(await stores()).toEqual(before.map((store) => ({ ...store, id: expect.any(String) })));
});

it('keeps none of a long file whose last row is bad', async () => {
  const rows = Array.from({ length: 300 }, (_, index) => `S${index},店,大阪市北区1,34.7,135.5`);
  const reply = await upload(
    ['code,name,address,lat,lng', ...rows, 'X,店,大阪市北区1,135.5,34.7'].join('\n'),
  );
  expect([reply.body.errors[0].row, await stores()]).toEqual([302, []]);
});

it('adds each branch once when a file is sent several times at once', async () => {
  const rows = Array.from({ length: 450 }, (_, index) => `S${index},店,大阪市北区1,34.7,135.5`);
  const replies = await atOnce(3, () => upload(['code,name,address,lat,lng', ...rows].join('\n')));
  expect(replies.map(({ body }) => body.created).sort()).toEqual([0, 0, 450]);
  expect((await server.call(exportStores, { token })).body.trim().split('\r\n')).toHaveLength(451);
});
