import { setSpecialDate } from '@loyalty/contract/office/stores';
import { beforeEach, expect, test } from 'vitest';
import { addTestStore } from '../apps/server/test/stores';
import { button } from './support/app';
import { expectAccessible, sees, useStage } from './support/stage';
import { chip, listed, star, storeRow } from './support/stores';

const { server, open } = await useStage();

const add = (name, address, lat, lng, fields) => addTestStore(server, { name, address, lat, lng, ...fields });
const shinjuku = await add('新宿店', '東京都新宿区見本1', 35.69, 139.7, {
  code: '001',
  kana: 'シンジュクテン',
  hours: '月～日 17:00～23:00（L.O.22:30）\n祝前日 17:00～翌2:00（L.O.1:30）\n祝日 12:00～22:00',
  bookingSeats: 10,
  notice: '2階席へは階段のみです。',
});
const kyoto = await add('木屋町店', '京都府京都市見本2', 35.0, 135.77, {
  hours: '17:00～23:00',
  closed: '月曜日',
  reservationUrl: `${server.origin}/api/health?own-page`,
  bookingSeats: 10,
});
const sapporo = await add('札幌店', '北海道札幌市見本3', 43.05, 141.35, {
  hours: '24時間営業',
  phone: '011-000-0003',
});
await add('梅田店', '大阪府大阪市見本4', 34.7, 135.5, { hours: '' });
for (const date of ['2027-01-20', '2027-01-21']) {
  const token = await server.officeToken();
  await server.ok(setSpecialDate, { token, params: { id: shinjuku.id, date }, body: { hours: '休業' } });
}

const BANNER = 'Enable location to sort by distance';
const BY_REGION = ['Hokkaido', '札幌店', 'Tokyo', '新宿店', 'Kyoto', '木屋町店', 'Osaka', '梅田店'];
const IN_OSAKA = { latitude: 34.712345, longitude: 135.498765 };

const lists = (page, lines) => expect.poll(() => listed(page), { timeout: 20_000 }).toEqual(lines);
const shows = (page, name, status) => storeRow(page, name).getByText(status, { exact: true }).waitFor();
const hoursLines = async (page) =>
  (await page.getByTestId('hours-line').allInnerTexts()).map((text) => text.replace(/\s+/g, ' '));

beforeEach(() => server.setTime('2027-01-06T18:00:00+09:00'));

test('with location denied the list is by region under the banner, and a star shows under Favorites', async () => {
  const page = await open('/stores', { permissions: [] });
  await lists(page, BY_REGION);
  await sees(page, BANNER);
  await expectAccessible(page);

  await chip(page, 'Favorites').click();
  await sees(page, 'No branches match');
  await expectAccessible(page);
  await button(page, 'Show all branches').click();
  await star(page, '木屋町店').click();
  await chip(page, 'Favorites').click();
  await lists(page, ['Kyoto', '木屋町店']);

  await button(page, BANNER).click();
  await sees(page, /^Allow location for this site/);
});

test('with location the nearest comes first, and the position is neither sent nor saved', async () => {
  const page = await open('/stores', { geolocation: IN_OSAKA });
  await lists(page, BY_REGION);
  const sent = [];
  page.on('request', (request) => sent.push([request.url(), request.headers(), request.postData()]));

  await page.context().grantPermissions(['geolocation']);
  await button(page, BANNER).click();
  await lists(page, ['梅田店', '木屋町店', '新宿店', '札幌店']);
  await page.reload();
  await shows(page, '梅田店', '1.4 km');
  await shows(page, '札幌店', '1,055.8 km');
  expect(await page.getByText(BANNER).count()).toBe(0);
  await Promise.all([page.waitForResponse('**/api/favorites/*'), star(page, '梅田店').click()]);
  await storeRow(page, '梅田店').click();
  await sees(page, 'Osaka · 1.4 km away');

  expect(sent.filter(([url]) => !url.startsWith(server.origin))).toEqual([]);
  expect(JSON.stringify(sent)).toContain('/api/stores');
  const saved = await page.context().storageState({ indexedDB: true });
  expect(JSON.stringify([sent, saved])).not.toMatch(/34\.71|135\.49/);
});

test('search and Open now narrow the list, and typing keeps the box in focus', async () => {
  const page = await open('/stores');
  await lists(page, BY_REGION);
  const box = page.getByLabel('Search by name or area');
  await box.fill('京都');
  await lists(page, ['Kyoto', '木屋町店']);
  await button(page, 'Clear the search').click();
  await box.pressSequentially('しんじゅく', { delay: 50 });
  await lists(page, ['Tokyo', '新宿店']);
  expect(await box.inputValue()).toBe('しんじゅく');

  await box.fill('osaka');
  await shows(page, '梅田店', 'Hours not listed');
  await chip(page, 'Open now').click();
  await sees(page, 'No branches match');
  await box.fill('');
  await lists(page, BY_REGION.slice(0, -2));
});

// Monday 11 January 2027 is Coming of Age Day. In New York it is still Sunday morning.
test.each(['Asia/Tokyo', 'America/New_York'])(
  "at 01:00 on a holiday, its eve's hours still run (%s)",
  async (timezoneId) => {
    server.setTime('2027-01-11T00:59:00+09:00');
    const page = await open('/stores', { timezoneId });
    await shows(page, '新宿店', 'Open until 02:00 · last order 01:30');
    server.setTime('2027-01-11T01:00:00+09:00');
    await button(page, 'Refresh').click();
    await shows(page, '新宿店', 'Closing soon · until 02:00 · last order 01:30');
    await shows(page, '木屋町店', 'Closed today · Opens tomorrow 17:00');
    await shows(page, '札幌店', 'Open 24 hours');

    await storeRow(page, '新宿店').click();
    await sees(page, '2階席へは階段のみです。');
    expect(await hoursLines(page)).toEqual([
      ...['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map(
        (day) => `${day} 17:00–23:00 last order 22:30`,
      ),
      'Holiday eves Open now 17:00–02:00 last order 01:30',
      'Public holidays Today 12:00–22:00',
      'Wed, Jan 20–Thu, Jan 21 Closed',
    ]);
    expect(await page.getByText('Japan time').count()).toBe(timezoneId === 'Asia/Tokyo' ? 0 : 1);
    await expectAccessible(page);
  },
);

test('the status keeps up with the time, offline too', async () => {
  server.setTime('2027-01-06T16:30:00+09:00');
  const page = await open('about:blank', { locale: 'ja-JP' });
  await page.clock.install({ time: server.now() });
  await page.goto('/stores');
  await page.waitForFunction(() => localStorage.getItem('cache')?.includes('serverTime'));
  await shows(page, '新宿店', '営業時間外 本日17:00開店');
  await page.context().setOffline(true);
  for (const [later, status] of [
    ['30:00', '営業中 23:00まで / L.O. 22:30'],
    ['05:00:00', 'まもなく閉店 23:00まで / L.O. 22:30'],
    ['30:00', 'ラストオーダー終了 23:00まで'],
    ['30:00', '営業時間外 明日17:00開店'],
    ['01:00:00', '営業時間外 本日17:00開店'],
  ]) {
    await page.clock.fastForward(later);
    await shows(page, '新宿店', status);
  }
  await expectAccessible(page);
});

test("Reserve opens the branch's own page, else ours in the app's language, else offers to call", async () => {
  async function reserveAt(store, label, device) {
    const page = await open(`/stores/${store.id}`, device);
    const [opened] = await Promise.all([page.context().waitForEvent('page'), button(page, label).click()]);
    await opened.waitForURL(/^http/);
    expect(await opened.evaluate('window.opener')).toBeNull();
    return opened.url();
  }
  expect(await reserveAt(kyoto, 'Reserve')).toBe(kyoto.reservationUrl);
  expect(await reserveAt(shinjuku, '予約する', { locale: 'ja-JP' })).toBe(
    `${server.origin}/book/001?lang=ja`,
  );

  const page = await open(`/stores/${sapporo.id}`);
  await button(page, 'Reserve').click();
  await sees(page, 'This branch takes reservations by phone: 011-000-0003');
  await page.getByRole('dialog').getByRole('button', { name: 'Call' }).waitFor();
  await expectAccessible(page);
});

test('a failed load offers a retry and never looks empty, and an unknown branch says so', async () => {
  const page = await open('about:blank');
  await page.route('**/api/stores', (route) => route.abort());
  await page.goto('/stores');
  await sees(page, "Couldn't load this");
  expect(await page.getByText('No branches match').count()).toBe(0);
  await page.unroute('**/api/stores');
  await button(page, 'Try again').click();
  await lists(page, BY_REGION);

  await page.goto('/stores/no-such-branch');
  await sees(page, 'This branch is no longer listed');
  await button(page, 'Show all branches').click();
  await lists(page, BY_REGION);
});
