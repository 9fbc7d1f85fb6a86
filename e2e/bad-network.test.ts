import { expect, test } from 'vitest';
import { balanceOnHome, button, loseNextReply, openTab, seesButton } from './support/app';
import { cacheHolds } from './support/cache';
import { sees, useStage } from './support/stage';

const { server, open } = await useStage();
const TOAST = 'Something went wrong, try again';

async function openWith(points, path = '/') {
  const guest = await server.guest({ points });
  const page = await open(`${path}?device=${guest.deviceId}`, { reducedMotion: 'reduce' });
  const ledger = async () =>
    (await server.sql('select delta from ledger where owner_id = $1 order by id', [guest.ownerId])).map(
      (row) => row.delta,
    );
  return { page, ledger };
}

test.each([25, 10])(
  'a draw whose reply is lost costs 10 of %i points once, after a restart too',
  async (points) => {
    const { page, ledger } = await openWith(points, '/draw');
    await loseNextReply(page, '/draw/play');
    server.rig(1, 0);
    await button(page, 'Play · 10 pt').click();
    await sees(page, TOAST);

    await page.reload();
    await button(page, 'Finish last play').click();
    await page.getByRole('heading', { name: '2nd prize' }).waitFor();
    expect(await ledger()).toEqual([points, -10]);

    await button(page, 'Close').click();
    await seesButton(page, 'Play · 10 pt', { disabled: points < 20 });
    await openTab(page, 'Home');
    await balanceOnHome(page, points - 10);
  },
);

test('a draw that never arrived spends nothing until the next tap', async () => {
  const { page, ledger } = await openWith(10, '/draw');
  await page.route('**/api/draw/play', (route) => route.abort(), { times: 1 });
  await button(page, 'Play · 10 pt').click();
  await sees(page, TOAST);
  await page.context().setOffline(true);
  await seesButton(page, 'Finish last play', { disabled: true });
  await page.context().setOffline(false);
  await seesButton(page, 'Finish last play', { disabled: false });
  expect(await ledger()).toEqual([10]);

  await button(page, 'Finish last play').click();
  await button(page, 'View voucher').waitFor();
  expect(await ledger()).toEqual([10, -10]);
});

test('two taps on Play at once are one play', async () => {
  const { page, ledger } = await openWith(30, '/draw');
  await seesButton(page, 'Play · 10 pt', { disabled: false });
  await button(page, 'Play · 10 pt').evaluate((play) => [play.click(), play.click()]);
  await button(page, 'View voucher').waitFor();
  expect(await ledger()).toEqual([30, -10]);
});

test('a spin whose reply is lost keeps its points', async () => {
  const { page, ledger } = await openWith(0, '/roulette');
  await loseNextReply(page, '/roulette/spin');
  server.rig(7);
  await button(page, 'Spin').click();
  await sees(page, TOAST);
  await page.getByRole('heading', { name: 'You won 10 points!' }).waitFor();
  await page.getByTestId('roulette-balance').getByText('10 pt').waitFor();
  expect(await ledger()).toEqual([10]);
});

test('a spin already made elsewhere shows that result', async () => {
  const { page, ledger } = await openWith(0, '/roulette');
  await page.getByTestId('roulette-balance').getByText('0 pt').waitFor();
  const elsewhere = await open(`/roulette?device=${await page.evaluate(() => sessionStorage.deviceId)}`);
  server.rig(4);
  await Promise.all([elsewhere.waitForResponse('**/api/roulette/spin'), button(elsewhere, 'Spin').click()]);

  await button(page, 'Spin').click();
  await page.getByRole('heading', { name: 'You won 3 points!' }).waitFor();
  expect(await ledger()).toEqual([3]);
});

test('a call that hangs shows a spinner, then the toast, and leaves the balance alone', async () => {
  const { page, ledger } = await openWith(10, '/draw');
  await page.route('**/api/draw/play', () => {});
  await button(page, 'Play · 10 pt').click();
  await page.locator('[aria-busy=true]').waitFor();
  await sees(page, TOAST);
  await openTab(page, 'Home');
  await balanceOnHome(page, 10);
  expect(await ledger()).toEqual([10]);
});

test('offline, what was loaded stays and every action is off', async () => {
  const { page } = await openWith(20, '/draw');
  await button(page, 'Play · 10 pt').click();
  await button(page, 'Close').click();
  await openTab(page, 'Home');
  await sees(page, '1 usable');
  await page.waitForFunction(() =>
    performance.getEntriesByType('resource').some(({ name }) => name.includes('VoucherDetailScreen')),
  );

  await page.context().setOffline(true);
  await sees(page, 'Connect to spin');
  await seesButton(page, "Spin today's roulette", { disabled: true });
  await balanceOnHome(page, 10);
  await openTab(page, 'Draw');
  await sees(page, 'Connect to play');
  await seesButton(page, 'Play · 10 pt', { disabled: true });
  await openTab(page, 'Vouchers');
  await button(page, /Draw prize/).click();
  await seesButton(page, 'Use at store', { disabled: true });

  await page.context().setOffline(false);
  await seesButton(page, 'Use at store', { disabled: false });
});

test('a relaunch paints Home before any reply, and makes three calls side by side', async () => {
  const { page } = await openWith(7);
  await cacheHolds(page, '"pointBalance":7');

  const calls = [];
  await page.route('**/api/**', (route) => void calls.push(new URL(route.request().url()).pathname));
  await page.reload();
  await balanceOnHome(page, 7);
  await seesButton(page, "Spin today's roulette", { disabled: false });
  await page.waitForTimeout(1000);
  expect(calls.sort()).toEqual(['/api/me', '/api/news', '/api/vouchers']);
});

test("the app keeps saving after the phone's clock is set back", async () => {
  const { page } = await openWith(20, '/draw');
  await cacheHolds(page, '"pointBalance":20');
  await page.evaluate(() => {
    const now = Date.now;
    Date.now = () => now() - 86_400_000;
  });
  await button(page, 'Play · 10 pt').click();
  await cacheHolds(page, '"pointBalance":10');

  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/');
  await balanceOnHome(page, 10);
});

test('a failed refetch keeps the saved balance, and saves no token with its error', async () => {
  const { page } = await openWith(7);
  await cacheHolds(page, '"pointBalance":7');
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await sees(page, "Couldn't update your points");
  await cacheHolds(page, '"status":"error"');
  expect(await page.evaluate(() => sessionStorage.cache.includes(sessionStorage.guestToken))).toBe(false);

  await page.reload();
  await balanceOnHome(page, 7);
});

test("a failed list, or a Wi-Fi sign-in page in its place, says so and isn't shown as empty", async () => {
  const { page } = await openWith(0);
  await page.route('**/api/ledger', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<p>Wi-Fi</p>' }),
  );
  await button(page, /Open point history/).click();
  await sees(page, "Couldn't load this");
  expect(await page.getByText('No points yet').count()).toBe(0);

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await sees(page, 'No points yet');
});
