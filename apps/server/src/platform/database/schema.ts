import type { Kysely } from 'kysely';
import type { AccountTables } from './tables/accounts';
import type { DailyLoopTables } from './tables/daily-loop';
import type { NewsTables } from './tables/news';
import type { OfficeTables } from './tables/office';
import type { OwnerTables } from './tables/owners';
import type { PlatformTables } from './tables/platform';
import type { QuestTables } from './tables/quests';
import type { ReceiptTables } from './tables/receipts';
import type { ReservationTables } from './tables/reservations';
import type { RedemptionTables } from './tables/redemptions';
import type { StoreTables } from './tables/stores';

/** The tables as Kysely sees them: names in camel case, instants as ISO 8601, dates as `YYYY-MM-DD`. */
// prettier-ignore
export type Schema =
  & PlatformTables
  & OwnerTables
  & AccountTables
  & StoreTables
  & ReservationTables
  & OfficeTables
  & RedemptionTables
  & NewsTables
  & QuestTables
  & ReceiptTables
  & DailyLoopTables;

/** The database, or a transaction on it. */
export type Db = Kysely<Schema>;
