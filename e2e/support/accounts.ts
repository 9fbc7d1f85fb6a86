import type { Page } from 'playwright-core';
import { button } from './app';

export const field = (page: Page, name: string) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });

/** Signs in through the app's own form, in either language, and ends on Home. */
export async function signIn(page: Page, { email, password }: { email: string; password: string }) {
  await page.goto('/sign-in?reason=returning');
  await page.locator('input[inputmode=email]').fill(email);
  const passwordField = page.locator('input[type=password]');
  await passwordField.fill(password);
  await passwordField.press('Enter');
  await passwordField.waitFor({ state: 'detached' });
}

/** Fills in both steps of the registration form, and stops before sending it. */
export async function fillRegistration(page: Page, email: string) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill('long-enough');
  await button(page, 'Next').click();
  await field(page, 'Nickname').fill('<b>x</b>');
  await page.getByRole('radio', { name: 'Jul' }).click();
}

/** For a new device that the member is already signed in on. */
export function signedIn(
  { origin }: { origin: string },
  { ownerId, token }: { ownerId: string; token: string },
) {
  const localStorage = [
    { name: 'memberId', value: ownerId },
    { name: 'memberToken', value: token },
  ];
  return { storageState: { cookies: [], origins: [{ origin, localStorage }] } };
}
