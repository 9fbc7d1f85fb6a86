import { addFavorite } from '@loyalty/contract/stores';
import { getVoucher } from '@loyalty/contract/vouchers';
import { MINUTE_MS } from '@loyalty/rules/jst';
import { beforeEach, expect, test } from 'vitest';
import { PIN, storeWithPin, tryRedeem, voucherHolder, WRONG_PIN } from '../apps/server/test/redemptions';
import { addTestStore } from '../apps/server/test/stores';
import { signedIn } from './support/accounts';
import { button, seesButton } from './support/app';
import { expectAccessible, sees, useStage } from './support/stage';

const { server, open } = await useStage();
const shinjuku = await storeWithPin(server, { name: '新宿店', lat: 35.69, lng: 139.7 });
const yokohama = await storeWithPin(
  server,
  { name: '横浜店', kana: 'ヨコハマテン', lat: 35.47, lng: 139.62 },
  '5678',
);
await addTestStore(server, { name: '準備中店', lat: 35.4, lng: 139.6 });
const IN_YOKOHAMA = { permissions: ['geolocation'], geolocation: { latitude: 35.4, longitude: 139.6 } };

beforeEach(() => server.setTime('2027-01-08T19:30:00+09:00'));

/** A newly installed app, signed in, showing the member's voucher. */
const phoneOf = (holder, device = {}) =>
  open(`/vouchers/${holder.voucher.id}`, { ...signedIn(server, holder), ...device });

async function handOver(page) {
  await button(page, 'Use at store').click();
  await page.getByRole('radio', { name: /新宿店/ }).click();
  await button(page, 'Hand to staff').click();
}

async function enter(page, pin) {
  for (const digit of pin) await button(page, digit).click();
}

async function atTheTill() {
  const holder = await voucherHolder(server);
  const page = await phoneOf(holder);
  await handOver(page);
  return {
    holder,
    page,
    stored: () => server.ok(getVoucher, { token: holder.token, params: holder.voucher }),
  };
}

const inModal = (page, text) => page.getByRole('dialog').getByText(text, { exact: true }).waitFor();
const seesLiveStamp = (page) => page.getByRole('heading', { name: 'Used', exact: true }).waitFor();

/** Time passes for the server and the phone alike. */
async function skip(page, ms) {
  server.advance(ms);
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + ms);
}

test('five wrong PINs lock the sheet for ten minutes, through a restart and a reinstall; then the right one works', async () => {
  const { holder, page, stored } = await atTheTill();
  for (const text of ['新宿店', '¥500', 'On bills of ¥2,000 or more', 'One voucher per bill'])
    await inModal(page, text);
  expect(await page.locator('input').count()).toBe(0);
  const lastKey = await button(page, '0').boundingBox();
  expect(page.viewportSize().height - lastKey.y - lastKey.height).toBeCloseTo(12, -1);
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await enter(page, WRONG_PIN);
    await sees(page, `${left} left. Is the branch right?`);
    await inModal(page, 'PIN incorrect');
  }
  await expectAccessible(page);
  await enter(page, WRONG_PIN);
  await sees(page, /^(10:0|9:5)\d$/);
  expect(await button(page, '1').count()).toBe(0);
  await expectAccessible(page);

  await page.waitForFunction(() => localStorage.getItem('cache')?.includes('"pinLockedUntil":"'));
  await page.route('**/api/me', (route) => route.abort());
  await page.reload();
  for (const phone of [page, await phoneOf(holder)]) {
    await button(phone, 'Use at store').click();
    await inModal(phone, 'Locked after 5 wrong PINs');
  }
  await page.unrouteAll();

  await skip(page, 10 * MINUTE_MS);
  await page.getByRole('radio', { name: /新宿店/ }).click();
  await button(page, 'Hand to staff').click();
  await enter(page, PIN);
  await seesLiveStamp(page);
  await inModal(page, '新宿店');
  await inModal(page, (await stored()).confirmationNumber);
  await button(page, 'Done').click();
  await page.goto('/vouchers');
  await page.getByRole('radio', { name: /^Used/ }).click();
  await sees(page, /^Used Fri, Jan 8, 2027 19:4\d$/);
  await sees(page, '新宿店');
});

test("the stamp's clock runs for two minutes, and then it reads as used earlier", async () => {
  const { page } = await atTheTill();
  const saved = [];
  await page.route('**/redeem', async (route) => {
    saved.push(await page.evaluate(() => JSON.stringify(localStorage)));
    await route.continue();
  });
  await enter(page, PIN);
  await seesLiveStamp(page);
  const clock = page.getByRole('timer');
  const first = await clock.textContent();
  expect(first).toMatch(/^19:3\d:\d\d$/);
  await expect.poll(() => clock.textContent(), { timeout: 20_000 }).not.toBe(first);
  await expectAccessible(page);
  expect(saved[0]).toContain('redeem:');
  expect(saved[0]).not.toMatch(/[":]1234["\\]/);

  await skip(page, 2 * MINUTE_MS);
  await inModal(page, 'Used earlier');
  await page.reload();
  await button(page, 'Show the stamp').click();
  await inModal(page, 'This is not a new use');
  expect(await clock.count()).toBe(0);
  await expectAccessible(page);
});

test('a member who has never been asked for location can allow it from the sheet', async () => {
  const page = await phoneOf(await voucherHolder(server), { geolocation: IN_YOKOHAMA.geolocation });
  await button(page, 'Use at store').click();
  const banner = button(page, 'Enable location to sort by distance');
  await banner.waitFor();
  await page.context().grantPermissions(['geolocation']);
  await banner.click();
  await page.getByRole('radio', { name: /横浜店/, checked: true }).waitFor();
});

test('the branch is the nearest favorite, else the last used or the nearest, else a search', async () => {
  const holder = await voucherHolder(server, { wins: 1 });
  async function defaultIs(name, device) {
    const page = await phoneOf(holder, device);
    await button(page, 'Use at store').click();
    await page.getByRole('radio', { name, checked: true }).waitFor();
  }

  const page = await phoneOf(holder);
  await button(page, 'Use at store').click();
  await page.getByRole('radio', { name: /準備中店/, disabled: true }).waitFor();
  await seesButton(page, 'Hand to staff', { disabled: true });
  await expectAccessible(page);
  await page.getByRole('textbox').fill('yokohama');
  await page.getByRole('radio', { name: /新宿店/ }).waitFor({ state: 'detached' });
  await page.getByRole('radio', { name: /横浜店/, checked: true }).waitFor();
  await button(page, 'Hand to staff').click();
  await button(page, '日本語').click();
  await inModal(page, '店舗の暗証番号を入力');
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await defaultIs(/横浜店/, IN_YOKOHAMA);
  await tryRedeem(server, holder, shinjuku, { voucher: holder.won[0] });
  await defaultIs(/新宿店/, IN_YOKOHAMA);
  await server.ok(addFavorite, { token: holder.token, params: yokohama });
  await defaultIs(/横浜店/, {});
});

test('a try that never arrived leaves the voucher usable, and says so', async () => {
  const { page, stored } = await atTheTill();
  await page.route('**/redeem', (route) => route.abort(), { times: 1 });
  await enter(page, PIN);
  await inModal(page, 'Something went wrong, try again');
  await inModal(page, 'It is still usable. Try again.');
  expect((await stored()).state).toBe('usable');
  await enter(page, PIN);
  await seesLiveStamp(page);
});

test.each(['stays open', 'is restarted'])('a lost reply ends in the stamp when the app %s', async (app) => {
  const { page, stored } = await atTheTill();
  await page.route('**/api/**', (route) => route.abort());
  await page.route('**/redeem', (route) => route.fetch().then(() => route.abort()));
  await enter(page, PIN);
  await inModal(page, 'Finding out whether it was used');
  await expectAccessible(page);
  if (app === 'is restarted') await page.goto('about:blank');
  await page.unrouteAll();
  if (app === 'is restarted') await page.goBack();
  await seesLiveStamp(page);
  await inModal(page, (await stored()).confirmationNumber);
});

test.each(['comes', 'is lost'])(
  'a voucher used on another device gets no live stamp when the reply %s',
  async (reply) => {
    const { holder, page } = await atTheTill();
    await tryRedeem(server, holder, shinjuku);
    if (reply === 'is lost') await page.route('**/redeem', (route) => route.abort(), { times: 1 });
    await enter(page, PIN);
    await inModal(page, 'Already used on another device');
    await inModal(page, '新宿店');
    await sees(page, /^Fri, Jan 8, 2027 19:3\d$/);
    expect(await page.getByRole('timer').count()).toBe(0);
  },
);

test('offline, the keypad waits; and Close leaves the sheet', async () => {
  const { page } = await atTheTill();
  await page.context().setOffline(true);
  await inModal(page, 'Connect to use this voucher');
  await seesButton(page, '1', { disabled: true });
  await button(page, 'Close').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await seesButton(page, 'Use at store', { disabled: true });
});
