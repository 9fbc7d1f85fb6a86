import { addNews, editNews, uploadNewsImage } from '@loyalty/contract/office/news';
import { HOUR_MS, toIso } from '@loyalty/rules/jst';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { button, openTab } from './support/app';
import { expectAccessible, sees, useStage } from './support/stage';

const { server, open } = await useStage();
server.setTime('2027-01-06T12:00:00+09:00');
const token = await server.officeToken();

const publish = (title, fields = {}) =>
  server.ok(addNews, { token, body: { category: 'event', title, body: `About ${title}`, ...fields } });

test('with no news the list says so, and Refresh brings the first item', async () => {
  const page = await open('/news');
  await sees(page, 'No news yet');
  await expectAccessible(page);

  await publish('Summer festival');
  await button(page, 'Refresh').click();
  await button(page, /^Event Wed, Jan 6, 2027 Summer festival/).waitFor();
});

test('a list that failed to load does not look empty, and can be tried again', async () => {
  await publish('Lantern night');
  const page = await open('/api/news');
  await page.route('**/api/news*', (route) => route.abort());
  await page.goto('/news');
  await sees(page, "Couldn't load this");
  expect(await page.getByText('No news yet').count()).toBe(0);

  await page.unroute('**/api/news*');
  await button(page, 'Try again').click();
  await sees(page, 'Lantern night');
});

test('Home opens an item with its whole picture, and its text stays text', async () => {
  const file = await sharp({ create: { width: 400, height: 600, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const { imageUrl } = await server.ok(uploadNewsImage, { token, file, type: 'image/png' });
  await publish('Miso tsukune', { category: 'menu', imageUrl, body: 'Line one\n<b>Line two</b>' });
  const page = await open('/');
  await button(page, /^New menu .*Miso tsukune/).click();

  await page.getByRole('heading', { name: 'Miso tsukune' }).waitFor();
  expect(await page.getByText('Line one').innerText()).toBe('Line one\n<b>Line two</b>');
  const picture = page.locator(`img[src="${imageUrl}"]`).filter({ visible: true });
  const ratio = () => picture.evaluate((image) => image.clientHeight / image.clientWidth);
  await expect.poll(ratio, { timeout: 20_000 }).toBeCloseTo(1.5, 1);
  await expectAccessible(page);
});

test('a link opens an item, until it is withdrawn', async () => {
  const { id } = await publish('Closing early');
  const page = await open(`/news/${id}`);
  await sees(page, 'About Closing early');

  await server.ok(editNews, { token, params: { id }, body: { withdrawn: true } });
  await page.reload();
  await sees(page, 'This item is no longer available');
  await button(page, 'See all news').click();
  await page.waitForURL('**/news');

  await page.goto('/news/no-such-item');
  await sees(page, 'This item is no longer available');
});

test('scrolling reaches the oldest of several pages', async () => {
  for (let age = 1; age <= 45; age++) {
    await publish(`Older ${age}.`, { publishedAt: toIso(server.now() - age * HOUR_MS) });
  }
  const page = await open('/news');
  await sees(page, 'Older 1.');
  await expectAccessible(page);
  await page.mouse.move(200, 400);
  const scrollToOldest = async () => {
    await page.mouse.wheel(0, 1500);
    return page.getByText('Older 45.').isVisible();
  };
  await expect.poll(scrollToOldest, { timeout: 30_000 }).toBe(true);
});

test('saved news is read offline, and after a restart with no server', async () => {
  await publish('Read on the train');
  const page = await open('/');
  await openTab(page, 'News');
  const card = button(page, /2027 Read on the train/);
  await card.click();
  await sees(page, 'About Read on the train');
  await button(page, 'Back').click();
  await page.waitForFunction(() => localStorage.getItem('cache')?.includes('Read on the train'));

  await page.context().setOffline(true);
  await sees(page, 'Offline: showing saved data');
  await card.waitFor();

  await page.route('**/api/**', (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await button(page, /2027 Older 1\./).click();
  await sees(page, 'About Older 1.');
});
