import type { Page } from 'playwright-core';

export const storeRow = (page: Page, name: string) => page.getByTestId('store-row').filter({ hasText: name });

export const star = (page: Page, name: string) =>
  page.getByRole('checkbox', { name: `Favorite: ${name}` }).filter({ visible: true });

export const chip = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

/** The first line of each heading and row, from top to bottom. A recycling list keeps them in any order. */
export const listed = (page: Page) =>
  page
    .getByTestId('store-list')
    .locator('[data-testid=store-row], [role=heading]')
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.innerText.split('\n')[0]),
    );
