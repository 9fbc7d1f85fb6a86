import { addOfficeUser } from '@loyalty/contract/office/users';
import { createReservation } from '@loyalty/contract/reservations';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { diner } from '../apps/server/test/reservations';
import { addTestStore } from '../apps/server/test/stores';
import { button } from './support/app';
import { useStage } from './support/stage';

const { server, openConsole } = await useStage({ demo: true });
const store = await addTestStore(server, {
  name: '東京スカイツリータウン・ソラマチ イーストヤード三十一階店',
  bookingSeats: 10,
});
await server.ok(addOfficeUser, {
  token: await server.officeToken(),
  body: {
    email: 'the.managers.long.address@restaurants.example.co.jp',
    password: 'long-enough',
    storeId: store.id,
  },
});
const { manageUrl } = await server.ok(createReservation, {
  params: store,
  body: diner('2027-01-07T00:30', { name: 'Wolfeschlegelsteinhausenbergerdorff' }),
});
const [{ ownerId }] = await server.sql('select owner_id from members');

/** Each page, with the buttons that open its dialogs. */
const CONSOLE = {
  '/office/stores': ['Menu', 'Add a branch'],
  [`/office/stores/${store.id}`]: ['Close down'],
  '/office/stores/import': [],
  '/office/special-dates': ['Set special hours'],
  [`/office/reservations?store=${store.id}`]: ['Add phone booking', 'Cancel booking'],
  '/office/pins': ['Set PIN', 'Generate missing PINs'],
  '/office/tills': ['Issue a key', 'Void a receipt'],
  '/office/redemptions': [/2027/],
  '/office/members': [],
  [`/office/members/${ownerId}`]: ['Adjust points'],
  '/office/draw': ['Add prize', 'Add template'],
  '/office/report': [],
  '/office/news': ['Write an item'],
  '/office/quests': ['Create a quest', 'End'],
  '/office/users': ['Add a user', 'Remove'],
  '/office/changes': [],
};
const PUBLIC = { [`/book/${store.code}`]: [], [manageUrl]: ['Cancel booking'], '/account/delete': [] };

/** Whatever must be scrolled sideways, and any button whose label has left it. */
const overflowing = (page: Page) =>
  page
    .locator('html, dialog, button, :has(> table)')
    .evaluateAll((boxes) =>
      boxes
        .filter((box) => box.scrollWidth > box.clientWidth + 1)
        .map((box) => `${box.tagName} ${box.textContent.slice(0, 30)}`),
    );

async function expectFitsInBothLanguages(page: Page, place: string) {
  await expect.poll(() => page.locator('[role=status][aria-label]').count(), { timeout: 20_000 }).toBe(0);
  for (const language of ['ja', 'en']) {
    await page.locator(`button[lang=${language}]`).first().dispatchEvent('click');
    await page.locator(`html[lang=${language}]`).waitFor();
    expect.soft(await overflowing(page), `${place} in ${language}`).toEqual([]);
  }
}

test('no page or dialog overflows a small phone with its text at 200%', async () => {
  const page = await openConsole('');
  await page.setViewportSize({ width: 320, height: 640 });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  for (const [path, openers] of Object.entries({ ...CONSOLE, ...PUBLIC })) {
    await page.goto(path);
    await page.locator('html').evaluate(({ style }) => (style.fontSize = '200%'));
    await page.locator('h1').waitFor();
    await expectFitsInBothLanguages(page, path);
    for (const name of openers) {
      await button(page, name).first().click();
      await expectFitsInBothLanguages(page, `${path}, ${name}`);
      await page.keyboard.press('Escape');
    }
  }
});
