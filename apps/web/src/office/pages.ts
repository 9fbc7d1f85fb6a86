import { changesPage } from './admin/changesPage';
import { usersPage } from './admin/usersPage';
import type { ConsolePage } from './consolePage';
import { drawPage } from './draw/drawPage';
import { membersPage } from './members/membersPage';
import { newsPage } from './news/newsPage';
import { pinsPage } from './pins/pinsPage';
import { questsPage } from './quests/questsPage';
import { redemptionsPage } from './redemptions/redemptionsPage';
import { reportPage } from './redemptions/reportPage';
import { daySheetPage } from './reservations/daySheetPage';
import { specialDatesPage } from './stores/specialDatesPage';
import { storesPage } from './stores/storesPage';
import { tillsPage } from './tills/tillsPage';

/** The console's pages, in menu order within each group. Signing in leads to the first one allowed. */
export const pages: ConsolePage[] = [
  // One line for each page.
  storesPage,
  specialDatesPage,
  daySheetPage,
  pinsPage,
  tillsPage,
  redemptionsPage,
  membersPage,
  drawPage,
  reportPage,
  newsPage,
  questsPage,
  usersPage,
  changesPage,
];
