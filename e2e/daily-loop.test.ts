import { expect, test } from 'vitest';
import { balanceOnHome, button, openTab, seesButton } from './support/app';
import { expectAccessible, sees, useStage } from './support/stage';

const { server, open } = await useStage({ env: { CHAIN_NAME: '焼鳥まる' } });
const NOON = '2027-01-06T12:00:00+09:00';
const STILL = { reducedMotion: 'reduce' };

async function openWith(points, path = '/', device = {}) {
  server.setTime(NOON);
  const guest = await server.guest({ points });
  return open(`${path}?device=${guest.deviceId}`, device);
}

/** The segment that is drawn under the pointer's tip, and the number written on it. */
const underPointer = (page) =>
  page.evaluate(() => {
    const tip = document.querySelector('[data-testid=pointer]').getBoundingClientRect();
    const segment = document
      .elementsFromPoint(tip.x + tip.width / 2, tip.bottom + 4)
      .map((element) => element.closest('[data-testid^=segment]'))
      .find(Boolean);
    return [segment.dataset.testid, segment.querySelector('text').textContent];
  });

test('acceptance 1 and 2: a new guest has 0 points, spins, and is told to come back tomorrow', async () => {
  server.setTime(NOON);
  const page = await open('/');
  await balanceOnHome(page, 0);
  await sees(page, 'No news yet');
  await expectAccessible(page);

  server.rig(5);
  await button(page, "Spin today's roulette").click();
  const answered = page.waitForResponse('**/api/roulette/spin');
  await button(page, 'Spin').click();
  await answered;
  await page.waitForTimeout(500);
  expect(await page.getByTestId('roulette-balance').innerText()).toMatch(/\b0 pt/);

  await page.getByRole('heading', { name: 'You won 5 points!' }).waitFor();
  expect(await underPointer(page)).toEqual(['segment-5', '5']);
  await page.getByTestId('roulette-balance').getByText('5 pt').waitFor();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await balanceOnHome(page, 5);
  await seesButton(page, 'Come back tomorrow', { disabled: true });
  await page.getByRole('img', { name: 'Wed, Jan 6: 5 points' }).waitFor();
});

test('the wheel turns from the tap, before any reply, and then slows onto the result', async () => {
  const page = await openWith(0, '/roulette');
  const arriving = new Promise((resolve) => page.route('**/api/roulette/spin', resolve));
  await button(page, 'Spin').click();
  const call = await arriving;
  const passed = new Set();
  await expect
    .poll(async () => passed.add((await underPointer(page))[0]).size, { timeout: 10_000 })
    .toBeGreaterThan(3);

  server.rig(3);
  await call.continue();
  const slowing = () =>
    page.evaluate(() =>
      document
        .getAnimations()
        .map((it) => it.effect.getTiming().easing)
        .join(),
    );
  await expect.poll(slowing, { timeout: 10_000 }).toContain('cubic-bezier(0.33');
  await page.getByRole('heading', { name: 'You won 2 points!' }).waitFor();
  expect(await underPointer(page)).toEqual(['segment-3', '2']);
});

test('acceptance 3: spun at 23:59, the roulette is back when the app is reopened at 00:01', async () => {
  server.setTime('2027-01-06T23:59:00+09:00');
  const page = await open('/roulette', STILL);
  await button(page, 'Spin').click();
  await seesButton(page, 'Come back tomorrow', { disabled: true });

  server.setTime('2027-01-07T00:01:00+09:00');
  await page.goto('/');
  await seesButton(page, "Spin today's roulette", { disabled: false });
});

test('left open, the spin comes back at midnight, and a second spin lands right too', async () => {
  const page = await openWith(0, '/roulette');
  server.rig(7);
  await button(page, 'Spin').click();
  await page.getByRole('heading', { name: 'You won 10 points!' }).waitFor();
  expect(await underPointer(page)).toEqual(['segment-7', '10']);

  server.setTime('2027-01-06T23:59:52+09:00');
  await Promise.all([page.waitForResponse('**/api/me'), page.reload()]);
  await sees(page, /Next spin in 0:0/);

  server.rig(2);
  await button(page, 'Spin').click();
  await page.getByRole('heading', { name: 'You won 2 points!' }).waitFor();
  expect(await underPointer(page)).toEqual(['segment-2', '2']);
  await page.getByTestId('roulette-balance').getByText('12 pt').waitFor();
});

test('with reduced motion the pointer is on each of the eight segments in turn', async () => {
  const page = await openWith(0, '/roulette', STILL);
  for (const [segment, points] of [1, 1, 2, 2, 3, 5, 5, 10].entries()) {
    server.setTime(`2027-01-${10 + segment}T12:00:00+09:00`);
    server.rig(segment);
    await Promise.all([page.waitForResponse('**/api/me'), page.reload()]);
    await button(page, 'Spin').click();
    await page.getByRole('heading', { name: `You won ${points} point` }).waitFor();
    await expect.poll(() => underPointer(page)).toEqual([`segment-${segment}`, String(points)]);
  }
});

test('acceptance 4: Play is disabled at 9 points', async () => {
  const page = await openWith(9, '/draw');
  await sees(page, '4th prize · 70%');
  await sees(page, '1 more point to play the draw');
  await seesButton(page, 'Play · 10 pt', { disabled: true });
  await expectAccessible(page);
});

test('acceptance 5: 10 points buy a voucher that is usable for 30 days', async () => {
  const page = await openWith(10, '/draw');
  server.rig(6, 0);
  await button(page, 'Play · 10 pt').click();
  await page.getByRole('heading', { name: '3rd prize' }).waitFor();
  await page.waitForTimeout(600);
  await expectAccessible(page);
  expect(await button(page, /Play again/).count()).toBe(0);

  await button(page, 'View voucher').click();
  await sees(page, 'One voucher per bill');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await openTab(page, 'Vouchers');
  await button(page, /30 days left.*¥200.*Until Fri, Feb 5, 2027 12:0/).waitFor();
  await expectAccessible(page);
  await openTab(page, 'Home');
  await balanceOnHome(page, 0);

  await button(page, /Open point history/).click();
  await sees(page, '−10 pt');
  await expectAccessible(page);
});

test('a voucher near its end is on Home, and moves to Expired after it', async () => {
  const page = await openWith(10, '/draw', STILL);
  server.rig(99, 0);
  await button(page, 'Play · 10 pt').click();
  await page.getByRole('heading', { name: '4th prize' }).waitFor();

  server.setTime('2027-02-03T12:00:00+09:00');
  await page.goto('/');
  await sees(page, /Your ¥100 voucher expires Fri, Feb 5/);

  server.setTime('2027-02-05T13:00:00+09:00');
  await page.goto('/vouchers');
  await sees(page, 'No vouchers to use yet');
  await page.getByRole('radio', { name: 'Expired' }).click();
  await button(page, /Expired.*¥100/i).waitFor();
});

test('a phone in New York with a wrong clock sees the day in Japan', async () => {
  const page = await openWith(0, '/', { ...STILL, timezoneId: 'America/New_York' });
  await page.clock.setSystemTime('2026-07-04T12:00:00-04:00');
  server.setTime('2027-01-07T08:00:00+09:00');
  server.rig(4);
  await Promise.all([page.waitForResponse('**/api/me'), page.goto('/roulette')]);
  await button(page, 'Spin').click();
  await page.getByRole('img', { name: 'Thu, Jan 7: 3 points' }).waitFor();
  await sees(page, /Next spin in 15:59:/);
});

test('the rules name the chain and both sets of odds, in Japanese on a Japanese phone', async () => {
  const page = await open('/draw/rules', { locale: 'ja-JP' });
  await sees(page, 'ルーレットと抽選は焼鳥まるが主催');
  await sees(page, '1等 · 1%');
  await sees(page, '12.5%');
  await expectAccessible(page);
});

test("a demo link opens one tab as its guest, and leaves the browser's own guest alone", async () => {
  server.setTime(NOON);
  const own = await open('/roulette', STILL);
  server.rig(4);
  await button(own, 'Spin').click();
  await sees(own, 'You won 3 points!');

  const linked = await own.context().newPage();
  await linked.goto(`/?device=${(await server.guest({ points: 40 })).deviceId}`);
  await balanceOnHome(linked, 40);
  await linked.reload();
  await balanceOnHome(linked, 40);

  await Promise.all([own.waitForResponse('**/api/me'), own.goto('/')]);
  await balanceOnHome(own, 3);
});
