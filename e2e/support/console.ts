import type { Page } from 'playwright-core';
import { button } from './app';

export const press = (page: Page, name: string) => button(page, name).click();

export const fill = (page: Page, label: string, text: string) =>
  page.getByLabel(label, { exact: true }).fill(text);

export const chooseFile = (page: Page, name: string, mimeType: string, content: string | Uint8Array) =>
  page.locator('input[type=file]').setInputFiles({ name, mimeType, buffer: Buffer.from(content) });
