import { readFile } from 'node:fs/promises';
import { listStores } from '@loyalty/contract/stores';
import Encoding from 'encoding-japanese';
import { expect, it } from 'vitest';
import { chooseFile, fill, press } from './support/console';
import { expectAccessible, sees, useStage } from './support/stage';

// The small hours of Coming of Age Day, a Monday.
const { server, open, openConsole } = await useStage({ now: '2027-01-11T00:10:00+09:00' });

const SHEET = `店舗一覧,,,,,,,
,,,,,,,
店舗コード,店舗名,住所,緯度,経度,営業時間,定休日,担当者
001,髙田馬場店,東京都新宿区見本1,35.71,139.70,17:00～23:00 祝前日17:00～翌2:00（L.O.1:30）,月曜日,佐藤
002,祇園店,京都府京都市東山区見本2,35.00,135.77,"平日 17時～23時
土日祝 12時～23時",,鈴木
003,石垣店,沖縄県石垣市見本3,24.34,124.16,,,
`;

function chooseAsExcelSavesIt(page, text) {
  const codes = Encoding.stringToCode(text.replaceAll('\n', '\r\n'));
  const bytes = Buffer.from(Encoding.convert(codes, { from: 'UNICODE', to: 'SJIS' }));
  return chooseFile(page, '店舗一覧.csv', 'application/vnd.ms-excel', bytes);
}

const seesInRow = (page, name, text) => page.getByRole('row', { name }).getByText(text).waitFor();
const listed = async () => (await server.ok(listStores)).items;

it("takes branches from Excel's CSV to their status in the app", async () => {
  const office = await openConsole('/stores/import');
  await chooseAsExcelSavesIt(office, SHEET.replace('17時～23時', '17時～LAST'));
  await seesInRow(office, /^5 営業時間/, 'has no closing time');
  expect(await office.getByRole('button', { name: 'Import', exact: true }).count()).toBe(0);

  await chooseAsExcelSavesIt(office, SHEET);
  await seesInRow(office, '髙田馬場店', 'Holiday eves 17:00-26:00 (L.O. 25:30)');
  await sees(office, 'ignored: 担当者');
  await expectAccessible(office);
  expect(await listed()).toEqual([]);
  await press(office, 'Import');
  await sees(office, 'The file was imported.');

  const app = await open('/stores', { timezoneId: 'America/New_York' });
  await sees(app, /until 02:00 · last order 01:30/);
  await sees(app, 'Opens today 12:00');
  await sees(app, 'Hours not listed');
});

it('exports a file that would change nothing', async () => {
  const office = await openConsole('/stores');
  const [download] = await Promise.all([office.waitForEvent('download'), press(office, 'Export CSV')]);
  await office.getByRole('link', { name: 'Import a sheet' }).click();
  await chooseFile(office, 'branches.csv', 'text/csv', await readFile(await download.path()));
  await sees(office, 'This file would change nothing.');
});

it('adds, edits and closes down a branch', async () => {
  const office = await openConsole('/stores');
  await press(office, 'Add a branch');
  const typed = {
    Code: '001',
    Name: '天満店',
    Address: '大阪市北区見本4',
    Latitude: '135.51',
    Longitude: '34.7',
    Hours: '17時〜26時',
  };
  for (const [label, text] of Object.entries(typed)) await fill(office, label, text);
  await sees(office, 'Mon-Sun 17:00-26:00');
  await press(office, 'Save');
  await sees(office, 'are swapped');
  await expectAccessible(office);

  await fill(office, 'Latitude', '34.7');
  await fill(office, 'Longitude', '135.51');
  await press(office, 'Save');
  await sees(office, 'Another branch has that code.');
  await fill(office, 'Code', '004');
  await press(office, 'Save');
  await office.getByRole('heading', { name: '天満店' }).waitFor();

  await press(office, 'Edit');
  await fill(office, 'Closed days', '火曜');
  await press(office, 'Save');
  await office.getByRole('dialog').waitFor({ state: 'detached' });
  await sees(office, 'Closed: Tue');

  await press(office, 'Close down');
  await press(office.getByRole('dialog'), 'Close down');
  await sees(office, 'is not in the app');
  expect((await listed()).map(({ code }) => code)).toEqual(['001', '002', '003']);
});

it('closes the chosen branches for New Year, and takes that back', async () => {
  const office = await openConsole('/special-dates');
  await press(office, 'Set special hours');
  await office.getByLabel('First date').fill('2027-12-31');
  await expect.poll(() => office.getByLabel('Last date').inputValue()).toBe('2027-12-31');
  await office.getByLabel('Last date').fill('2028-01-02');
  await office.getByLabel('Hours', { exact: true }).fill('休業');
  await office.getByLabel('001 髙田馬場店').check();
  await office.getByLabel('002 祇園店').check();
  await expectAccessible(office);
  await press(office, 'Save');
  await seesInRow(office, /Dec 31, 2027 – .*Jan 2, 2028/, '髙田馬場店, 祇園店');
  expect((await listed()).map(({ specialDates }) => specialDates.length)).toEqual([3, 3, 0]);

  await office.getByRole('button', { name: /^Remove:/ }).click();
  await press(office.getByRole('dialog'), 'Remove');
  await sees(office, 'No special dates are coming');
});
