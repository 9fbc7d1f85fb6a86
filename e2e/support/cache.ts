import type { Page } from 'playwright-core';

/** Waits until the app has saved a reply that holds `text`. */
export const cacheHolds = (page: Page, text: string) =>
  page.waitForFunction((part) => sessionStorage.getItem('cache')?.includes(part), text);
