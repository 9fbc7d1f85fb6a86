import type { Page } from 'playwright-core';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const seesButton = (page: Page, name: string, { disabled }: { disabled: boolean }) =>
  page.getByRole('button', { name, exact: true, disabled }).waitFor();

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

export const balanceOnHome = (page: Page, points: number) =>
  button(page, new RegExp(`^Your points: ${points}\\.`)).waitFor();

/** The server gets the next such call and acts on it, but the phone never hears. */
export const loseNextReply = (page: Page, path: string) =>
  page.route(`**/api${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
