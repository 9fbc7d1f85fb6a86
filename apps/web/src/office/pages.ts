import type { ConsolePage } from './consolePage';
import { daySheetPage } from './reservations/daySheetPage';
import { specialDatesPage } from './stores/specialDatesPage';
import { storesPage } from './stores/storesPage';

/** The console's pages, in menu order within each group. Signing in leads to the first one allowed. */
export const pages: ConsolePage[] = [
  // One line for each page.
  storesPage,
  specialDatesPage,
  daySheetPage,
];
