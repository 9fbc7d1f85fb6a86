import { listStores } from '@loyalty/contract/stores';
import { expect, test } from 'vitest';
import { addChain } from '../apps/server/test/chain';
import { balanceOnHome, openTab } from './support/app';
import { cacheHolds } from './support/cache';
import { sees, useStage } from './support/stage';
import { chip, listed, star } from './support/stores';

const { server, open } = await useStage();
await addChain(server, 3000);

const PATIENT = { timeout: 20_000 };
const [FIRST, SECOND] = ['駅前0号店', '本町1081号店'];

async function openStores() {
  const guest = await server.guest({ points: 7 });
  const page = await open(`/stores?device=${guest.deviceId}`);
  await sees(page, '3,000 branches');
  const starred = async () =>
    (
      await server.sql('select name from favorites join stores on id = store_id where owner_id = $1', [
        guest.ownerId,
      ])
    ).map(({ name }) => name);
  return { page, starred };
}

test('stars set offline show at once, outlive a restart, and reach the server when it is back', async () => {
  const { page, starred } = await openStores();
  await star(page, FIRST).click();
  await expect.poll(starred, PATIENT).toEqual([FIRST]);
  await cacheHolds(page, 'favorites');

  await page.context().setOffline(true);
  await sees(page, 'Offline: showing saved data');
  await star(page, FIRST).click();
  await star(page, SECOND).click();
  await chip(page, 'Favorites').click();
  await expect.poll(() => listed(page), PATIENT).toEqual(['Hokkaido', SECOND]);

  // A phone has the app's code with it. A browser must fetch it again, so only the calls stay cut off.
  await page.route('**/api/**', (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await chip(page, 'Favorites').click();
  await expect.poll(() => listed(page), PATIENT).toEqual(['Hokkaido', SECOND]);
  expect(await starred()).toEqual([FIRST]);

  await page.context().setOffline(true);
  await sees(page, 'Offline: showing saved data');
  await page.unroute('**/api/**');
  await page.context().setOffline(false);
  await expect.poll(starred, PATIENT).toEqual([SECOND]);
  expect(await listed(page)).toEqual(['Hokkaido', SECOND]);
});

test('the last of several quick taps wins, though the first is slow to arrive', async () => {
  const { page, starred } = await openStores();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/api/favorites/*', (route) => held.then(() => route.continue()), { times: 1 });
  for (const name of [FIRST, FIRST, FIRST, FIRST, SECOND]) await star(page, name).click();
  release();
  await expect.poll(starred, PATIENT).toEqual([SECOND]);
  expect(await star(page, FIRST).isChecked()).toBe(false);
  expect(await star(page, SECOND).isChecked()).toBe(true);
});

test('3,000 branches are saved apart from the cache that Home paints from', async () => {
  const { page } = await openStores();
  await openTab(page, 'Home');
  await balanceOnHome(page, 7);
  await cacheHolds(page, '"news"');
  expect(await page.evaluate(() => JSON.stringify([sessionStorage, localStorage]).length)).toBeLessThan(
    20_000,
  );

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await balanceOnHome(page, 7);
  await openTab(page, 'Stores');
  await sees(page, '3,000 branches');
});

test('scrolling shows each branch once and in order, and a reused row stars its own branch', async () => {
  const { page, starred } = await openStores();
  const names = (await server.ok(listStores)).items.slice(0, 100).map(({ name }) => name);
  const seen = new Set<string>();
  await page.mouse.move(200, 500);
  await expect
    .poll(
      async () => {
        const lines = await listed(page);
        expect(new Set(lines).size).toBe(lines.length);
        for (const line of lines) if (line.endsWith('号店')) seen.add(line);
        await page.mouse.wheel(0, 400);
        return seen.size;
      },
      { timeout: 40_000, interval: 100 },
    )
    .toBeGreaterThanOrEqual(names.length);
  expect([...seen].slice(0, names.length)).toEqual(names);

  const name = (await listed(page)).filter((line) => line.endsWith('号店')).at(-1);
  await star(page, name).click();
  await expect.poll(starred, PATIENT).toEqual([name]);
});
