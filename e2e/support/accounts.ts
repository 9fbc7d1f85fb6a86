import type { Page } from 'playwright-core';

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
