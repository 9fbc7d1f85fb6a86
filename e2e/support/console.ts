import type { Page } from 'playwright-core';
import { button } from './app';

export const press = (page: Page, name: string) => button(page, name).click();

export const fill = (page: Page, label: string, text: string) =>
  page.getByLabel(label, { exact: true }).fill(text);

export const chooseFile = (page: Page, name: string, mimeType: string, content: string | Uint8Array) =>
  page.locator('input[type=file]').setInputFiles({ name, mimeType, buffer: Buffer.from(content) });

export async function signInToConsole(page: Page, user: { email: string; password: string }) {
  await page.locator('input[type=email]').fill(user.email);
  await page.locator('input[type=password]').fill(user.password);
  await page.locator('button[type=submit]').click();
  await page.locator('input[autocomplete=current-password]').waitFor({ state: 'detached' });
}
