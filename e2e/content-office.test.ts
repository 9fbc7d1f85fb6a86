import { listNews } from '@loyalty/contract/news';
import { sendReceipts } from '@loyalty/contract/office/tills';
import { listQuests } from '@loyalty/contract/quests';
import { scanReceipt } from '@loyalty/contract/receipts';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { addTestReceipt } from '../apps/server/test/receipts';
import { addTestStore } from '../apps/server/test/stores';
import { chooseFile, fill, press } from './support/console';
import { expectAccessible, sees, useStage } from './support/stage';

const { server, openConsole } = await useStage();

const seesInRow = (page, name, text) =>
  page.getByRole('row', { name }).getByText(text, { exact: true }).waitFor();

it('schedules news with a picture, then publishes and withdraws it', async () => {
  const published = async () => (await server.ok(listNews)).items;
  const office = await openConsole('/news');
  await press(office, 'Write an item');
  await fill(office, 'Title', '月見つくね');
  await fill(office, 'Text', '新登場');
  await fill(office, 'Publish at', '2027-02-01T17:00');
  await chooseFile(office, 'notes.png', 'image/png', 'not a picture');
  await sees(office, 'Choose a JPEG, PNG or WebP picture.');
  const picture = sharp({ create: { width: 320, height: 180, channels: 3, background: 'orange' } });
  await chooseFile(office, 'tsukune.png', 'image/png', await picture.png().toBuffer());
  await expect
    .poll(() => office.getByRole('img', { name: 'Picture' }).evaluate((image) => image.naturalWidth), {
      timeout: 20_000,
    })
    .toBe(320);
  await expectAccessible(office);
  await press(office, 'Save');
  await seesInRow(office, /月見つくね.*17:00/, 'Scheduled');
  expect(await published()).toEqual([]);

  await press(office, '月見つくね');
  await fill(office, 'Publish at', '');
  await press(office, 'Save');
  await seesInRow(office, '月見つくね', 'Published');
  expect(await published()).toMatchObject([
    { body: '新登場', imageUrl: expect.stringContaining('/news/images/') },
  ]);

  await press(office, 'Withdraw');
  await seesInRow(office, '月見つくね', 'Withdrawn');
  await expectAccessible(office);
  expect(await published()).toEqual([]);
});

it('creates a quest and ends it', async () => {
  const member = await server.member();
  const office = await openConsole('/quests');
  await press(office, 'Create a quest');
  await fill(office, 'Title', '串を30本');
  await office.getByLabel('Condition').selectOption({ label: 'Skewers eaten' });
  await fill(office, 'Target', '３０');
  await fill(office, 'Reward points', '20');
  await fill(office, 'Starts', '2027-01-01T00:00');
  await fill(office, 'Ends', '2026-02-01T00:00');
  await press(office, 'Save');
  await sees(office, 'Must be after the start');
  await expectAccessible(office);
  await fill(office, 'Ends', '2027-02-01T00:00');
  await press(office, 'Save');
  await seesInRow(office, '串を30本', 'Running');
  expect((await server.ok(listQuests, member)).items).toMatchObject([
    { conditionType: 'skewers', target: 30, rewardPoints: 20, endsAt: '2027-01-31T15:00:00.000Z' },
  ]);

  await press(office, 'End');
  await press(office, 'End it now');
  await seesInRow(office, '串を30本', 'Ended');
  await expectAccessible(office);
  expect((await server.ok(listQuests, member)).items).toEqual([]);
});

it("issues a branch's till key that works until it is revoked", async () => {
  const { code } = await addTestStore(server, { name: '西口店' });
  const office = await openConsole('/tills');
  await press(office, 'Issue a key');
  await fill(office, 'Name', '新宿店');
  await press(office, 'Issue');
  await sees(office, 'Choose one');
  await office.getByLabel('Reports for').selectOption({ label: `${code} 西口店` });
  await press(office, 'Issue');
  const token = await office.getByLabel('Key', { exact: true }).inputValue();
  const statusOfSending = async () =>
    (await server.call(sendReceipts, { token, body: { receipts: [] } })).status;
  await expectAccessible(office);
  await press(office, 'Done');
  await seesInRow(office, /新宿店.*西口店/, 'Active');
  expect(await statusOfSending()).toBe(200);

  await press(office, 'Revoke');
  await press(office, 'Revoke the key');
  await seesInRow(office, '新宿店', 'Revoked');
  expect(await statusOfSending()).toBe(401);
});

it('refuses a rounded receipt sheet, and imports the real one', async () => {
  const store = await addTestStore(server);
  const sheet = (code) => `レシート番号,店舗コード,本数,来店日時\n${code},${store.code},6,2027/1/5 19:30\n`;
  const office = await openConsole('/tills');
  await office.getByRole('link', { name: 'Import receipts' }).click();
  await chooseFile(office, 'receipts.csv', 'text/csv', sheet('9.0072E+15'));
  await sees(office, 'a spreadsheet has rounded');
  await expectAccessible(office);
  await chooseFile(office, 'receipts.csv', 'text/csv', sheet('9007199254740993'));
  await press(office, 'Import');
  await sees(office, 'The file was imported.');
  const { token } = await server.member();
  expect((await server.ok(scanReceipt, { token, body: { code: '9007199254740993' } })).skewers).toBe(6);
});

it('voids a receipt, unless it has been scanned', async () => {
  const [scanned, refunded] = [await addTestReceipt(server), await addTestReceipt(server)];
  const { token } = await server.member();
  await server.ok(scanReceipt, { token, body: { code: scanned } });
  const office = await openConsole('/tills');
  await press(office, 'Void a receipt');
  await fill(office, 'Receipt code', scanned);
  await press(office, 'Void');
  await sees(office, 'A member has already scanned it.');
  await fill(office, 'Receipt code', refunded);
  await press(office, 'Void');
  await sees(office, 'The receipt is void');
  expect((await server.call(scanReceipt, { token, body: { code: refunded } })).body.code).toBe(
    'NOT_RECOGNIZED',
  );
});
