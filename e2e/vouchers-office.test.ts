import { readFileSync } from 'node:fs';
import { getDraw } from '@loyalty/contract/draw';
import { expect, test } from 'vitest';
import { storeWithPin, tryRedeem, voucherHolder } from '../apps/server/test/redemptions';
import { branchSignIn } from '../apps/server/test/reservations';
import { addTestStore } from '../apps/server/test/stores';
import { button, loseNextReply } from './support/app';
import { expectAccessible, sees, useStage } from './support/stage';

const { server, openConsole } = await useStage();
const shinjuku = await storeWithPin(server, { name: '新宿店' });

const rowOf = (page, text) => page.getByRole('row').filter({ hasText: text });

test('missing PINs are shown once, even if the first reply is lost, and one can be changed', async () => {
  const store = await addTestStore(server, { name: '渋谷店' });
  const page = await openConsole('/pins');
  await sees(page, '1 branch has no PIN');
  await expectAccessible(page);
  await loseNextReply(page, '/office/pins');
  await button(page, 'Generate missing PINs').click();
  await button(page, 'Generate').click();
  await sees(page, 'Something went wrong');
  await button(page, 'Generate').click();
  await sees(page, 'will not be shown again');
  for (const name of ['Tills', 'Branch PINs']) await page.getByRole('link', { name }).click();
  await sees(page, 'will not be shown again');
  const pin = await rowOf(page, '渋谷店').getByRole('cell').last().textContent();
  expect((await tryRedeem(server, await voucherHolder(server), store, { pin })).status).toBe(200);

  await button(page, 'I have kept them').click();
  await rowOf(page, '渋谷店').getByRole('button', { name: 'Change PIN' }).click();
  await page.getByLabel('New PIN').fill('12');
  await button(page, 'Save').click();
  await sees(page, 'Enter four digits');
  await page.getByLabel('New PIN').fill('８０４２');
  await button(page, 'Save').click();
  await sees(page, 'Saved');
  expect((await tryRedeem(server, await voucherHolder(server), store, { pin: '8042' })).status).toBe(200);
});

test.each(['<b>x</b>', '=1+1'])(
  '%s stays text, is adjusted once, and gets one replacement',
  async (nickname) => {
    const holder = await voucherHolder(server, { nickname });
    const { voucher } = (await tryRedeem(server, holder, shinjuku)).body;
    const page = await openConsole('/members');
    await page.getByRole('searchbox').fill(voucher.confirmationNumber);
    await sees(page, '新宿店');
    await expectAccessible(page);
    await button(page, nickname).click();
    await page.getByRole('heading', { name: nickname, exact: true }).waitFor();

    await button(page, 'Replace').click();
    await page.getByLabel('Note').fill('Used by mistake');
    await page.getByRole('dialog').getByRole('button', { name: 'Replace' }).click();
    await sees(page, 'Replaced');
    await rowOf(page, 'Usable').waitFor();
    await expectAccessible(page);

    await button(page, 'Adjust points').click();
    await page.getByLabel('Points to add').fill('30');
    await page.getByLabel('Note').fill('<b>sorry</b>');
    await loseNextReply(page, '/office/members/*/points');
    await button(page, 'Save').click();
    await sees(page, 'Something went wrong');
    await button(page, 'Save').dblclick();
    await rowOf(page, '<b>sorry</b>').waitFor();
    expect(await server.sql('select delta from ledger where owner_id = $1', [holder.ownerId])).toEqual([
      { delta: 30 },
    ]);
    expect(await page.locator('main b').count()).toBe(0);
  },
);

test('a branch sees and downloads only its own redemptions, and head office sees the report', async () => {
  const store = await storeWithPin(server, { name: '横浜店' });
  const { voucher } = (await tryRedeem(server, await voucherHolder(server), store)).body;
  await tryRedeem(server, await voucherHolder(server), shinjuku);
  const page = await openConsole('/redemptions', await branchSignIn(server, store.id));
  await rowOf(page, '横浜店').waitFor();
  expect(await page.getByRole('row').count()).toBe(2);
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download CSV').click()]);
  const lines = readFileSync(await download.path(), 'utf8')
    .trim()
    .split('\r\n');
  expect(lines).toEqual([
    'Business day,Used at (JST),Branch code,Branch,Confirmation no.,Voucher,Source,Face value (yen)',
    expect.stringContaining(`${voucher.confirmationNumber},${voucher.title},Welcome,500`),
  ]);
  await rowOf(page, '横浜店').click();
  await sees(page, voucher.confirmationNumber);
  await expectAccessible(page);

  const [{ count }] = await server.sql('select count(*) from redemptions');
  const report = await openConsole('/report');
  await sees(report, `Redeemed in the period ¥${(count * 500).toLocaleString('en')} · ${count} vouchers`);
  await expectAccessible(report);
  await button(report, 'Last month').click();
  await sees(report, 'Redeemed in the period ¥0');
  const dates = report.locator('input[type=date]');
  expect([await dates.first().inputValue(), await dates.last().inputValue()]).toEqual([
    '2026-12-01',
    '2026-12-31',
  ]);
});

test('head office adds a prize, cannot empty a tier, and pauses the draw', async () => {
  const page = await openConsole('/draw');
  await sees(page, '¥1,664');
  await expectAccessible(page);
  await button(page, 'Add template').click();
  await page.getByLabel('Title').fill('串1本券');
  await page.getByLabel('Face value (yen)').fill('１８０');
  await button(page, 'Save').click();
  await rowOf(page, '串1本券').waitFor();
  await button(page, 'Add prize').click();
  await page.getByLabel('Tier').selectOption({ label: 'Tier 4 · 70%' });
  await page.getByRole('dialog').getByLabel('Voucher').selectOption({ label: '串1本券 · ¥180' });
  await button(page, 'Save').click();
  await sees(page, '¥181');

  await rowOf(page, 'Tier 1').click();
  await page.getByLabel('Tier').selectOption({ label: 'Tier 2 · 5%' });
  await button(page, 'Save').click();
  await sees(page, 'Each tier must keep at least one prize.');
  page.once('dialog', (question) => question.accept());
  await button(page, 'Cancel').click();

  await rowOf(page, '串1本券').getByRole('button', { name: 'Remove' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await sees(page, '¥153');
  await button(page, 'Pause the draw').click();
  await sees(page, 'The draw is paused.');
  expect((await server.ok(getDraw)).paused).toBe(true);
});
