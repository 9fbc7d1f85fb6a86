import { adjustPoints } from '@loyalty/contract/office/members';
import { signInOffice } from '@loyalty/contract/office/session';
import { HOUR_MS } from '@loyalty/rules/jst';
import { expect, test } from 'vitest';
import { branchSignIn } from '../apps/server/test/reservations';
import { OFFICE } from '../apps/server/test/server';
import { addTestStore } from '../apps/server/test/stores';
import { field } from './support/accounts';
import { button } from './support/app';
import { expectAccessible, sees, useStage } from './support/stage';

const { server, openConsole } = await useStage();
const store = await addTestStore(server, { name: '新宿店' });

test('head office adds, resets and removes a branch sign-in, and the record tells of it', async () => {
  const email = 'shinjuku@example.com';
  const page = await openConsole('/users');
  const dialog = page.getByRole('dialog');
  const inRow = (text, name) => page.getByRole('row', { name: text }).getByRole('button', { name });

  await button(page, 'Add a user').click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill('first-password');
  await button(page, 'Save').click();
  await dialog.locator('select[aria-invalid=true]').waitFor();
  await expectAccessible(page);
  await dialog.locator('select').selectOption({ label: `${store.code} 新宿店` });
  await button(page, 'Save').click();

  await inRow(email, 'Reset password').click();
  await field(page, 'New password').fill('second-password');
  await button(page, 'Save').click();
  await dialog.waitFor({ state: 'detached' });
  const { user } = await server.ok(signInOffice, { body: { email, password: 'second-password' } });
  expect(user.storeId).toBe(store.id);

  await inRow(email, 'Remove').click();
  await dialog.getByRole('button', { name: 'Remove' }).click();
  await inRow(email, 'Remove').waitFor({ state: 'detached' });
  await inRow('office@example.com', 'Remove').click();
  await dialog.getByRole('button', { name: 'Remove' }).click();
  await sees(page, 'The last head-office user must stay.');

  const params = { id: (await server.member()).ownerId };
  await server.ok(adjustPoints, {
    token: await server.officeToken(),
    params,
    body: { delta: 5, note: '<b>x</b>' },
  });
  await page.goto('/office/changes');
  for (const text of ['Added a branch sign-in', 'Reset a password', 'Removed a user', '<b>x</b>'])
    await sees(page, text);
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Open the member' }).click();
  await sees(page, 'たろう');
});

test('a form that is open when the sign-in ends is kept, and saves after signing in again', async () => {
  const page = await openConsole('/news');
  await button(page, 'Write an item').click();
  await field(page, 'Title').fill('月見つくね');
  await field(page, 'Text').fill('An hour of writing');
  server.advance(13 * HOUR_MS);
  await button(page, 'Save').click();

  const again = page.getByRole('dialog', { name: 'Sign in again' });
  await again.getByLabel('Password').fill('wrong-password');
  await page.keyboard.press('Enter');
  await sees(page, 'The email address or the password is wrong.');
  await expectAccessible(page);
  await again.getByLabel('Password').fill(OFFICE.password);
  await page.keyboard.press('Enter');
  await again.waitFor({ state: 'detached' });
  expect(await field(page, 'Text').inputValue()).toBe('An hour of writing');
  await button(page, 'Save').click();
  await page.getByRole('row', { name: '月見つくね' }).waitFor();
});

test("someone else who signs in on another tab finds nothing of the first person's work", async () => {
  const page = await openConsole('/users');
  await button(page, 'Add a user').click();
  await field(page, 'Email').fill('half-typed');
  server.advance(13 * HOUR_MS);

  const { email, password } = await branchSignIn(server, store.id);
  const tab = await page.context().newPage();
  await tab.goto('/office');
  await field(tab, 'Email').fill(email);
  await page.getByRole('dialog', { name: 'Sign in again' }).waitFor();
  await field(tab, 'Password').fill(password);
  await button(tab, 'Sign in').click();
  await sees(page, 'No bookings for this day');
  expect(await page.getByRole('dialog').count()).toBe(0);
  expect(await page.content()).not.toContain(OFFICE.email);
});
