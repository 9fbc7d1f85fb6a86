import { playDraw } from '@loyalty/contract/draw';
import { setDrawPaused } from '@loyalty/contract/office/draw';
import { jst } from '@loyalty/rules/jst';
import { expect, test } from 'vitest';
import { voucherHolder } from '../apps/server/test/redemptions';
import { signedIn } from './support/accounts';
import { button, openTab, seesButton } from './support/app';
import { sees, useStage } from './support/stage';

const { server, open } = await useStage();

test('with more than a page of usable vouchers, the expired and the oldest points are still reached', async () => {
  const { token, deviceId } = await server.guest({ points: 1030 });
  server.rig(0, 0);
  await server.ok(playDraw, { token });
  server.setTime('2027-03-01T12:00:00+09:00');
  for (let play = 0; play < 102; play++) await server.ok(playDraw, { token });

  const page = await open(`/vouchers?device=${deviceId}`);
  await page.getByRole('radio', { name: 'Expired' }).click();
  await button(page, /Expired.*¥1,000/i).waitFor();

  await page.goto('/points');
  await sees(page, '−10 pt');
  await page.mouse.move(200, 400);
  const scrollToGrant = () => page.mouse.wheel(0, 2000).then(() => page.getByText('+1,030 pt').count());
  await expect.poll(scrollToGrant, { timeout: 20_000, interval: 200 }).toBe(1);
});

test('a draw paused after the screen loaded says so, and takes nothing', async () => {
  const page = await open(`/draw?device=${(await server.guest({ points: 12 })).deviceId}`);
  await seesButton(page, 'Play · 10 pt', { disabled: false });
  await server.ok(setDrawPaused, { token: await server.officeToken(), body: { paused: true } });
  await button(page, 'Play · 10 pt').click();
  await page.getByRole('status').getByText('The draw is paused for now').waitFor();
  await seesButton(page, 'Play · 10 pt', { disabled: true });
  await sees(page, '12 pt');
});

test("a new database's titles show in the reader's language, and head office's own as written", async () => {
  const { token, ownerId } = await server.member({ points: 10, birthMonth: jst(server.now()).month() + 1 });
  await server.ok(setDrawPaused, { token: await server.officeToken(), body: { paused: false } });
  await server.sql(`update voucher_templates set title = '串5本券' where face_value_yen = 200`);
  server.context.cache.clear();
  server.rig(0, 0);
  await server.ok(playDraw, { token });

  const page = await open('/vouchers', signedIn(server, { token, ownerId }));
  await expect.poll(() => button(page, /Meal voucher/).count(), { timeout: 20_000 }).toBe(3);
  expect(await button(page, /On bills of ¥2,000 or more/).count()).toBe(2);
  await openTab(page, 'Draw');
  await sees(page, '串5本券 · Valid 30 days');
  expect(await page.getByText('Meal voucher · Valid 30 days').count()).toBe(3);
});

test("a link to someone else's voucher leads back to one's own", async () => {
  const page = await open(`/vouchers/${(await voucherHolder(server)).voucher.id}`);
  await button(page, 'See your vouchers').click();
  await sees(page, 'No vouchers to use yet');
});
