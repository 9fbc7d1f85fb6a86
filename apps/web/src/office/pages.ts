import type { ConsolePage } from './consolePage';
import { daySheetPage } from './reservations/daySheetPage';

/** The console's pages, in menu order within each group. Signing in leads to the first one allowed. */
export const pages: ConsolePage[] = [
  // One line for each page.
  daySheetPage,
];
