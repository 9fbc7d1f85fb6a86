import type { Feature } from '../platform/feature';
import type { Job } from '../platform/jobs';
import { accounts } from './accounts/routes';
import { chain } from './chain/routes';
import { draw } from './draw/routes';
import { ledger } from './ledger/routes';
import { news } from './news/routes';
import { members } from './members/routes';
import { office } from './office/routes';
import { quests } from './quests/routes';
import { receipts } from './receipts/routes';
import { reservations } from './reservations/routes';
import { redemptions } from './redemptions/routes';
import { roulette } from './roulette/routes';
import { stores } from './stores/routes';
import { tills } from './tills/routes';
import { vouchers } from './vouchers/routes';

// prettier-ignore
export const FEATURES: readonly Feature[] = [
  accounts,
  chain,
  draw,
  ledger,
  news,
  members,
  office,
  quests,
  receipts,
  reservations,
  redemptions,
  roulette,
  stores,
  tills,
  vouchers,
];

export const JOBS: readonly Job[] = FEATURES.flatMap((feature) => feature.jobs ?? []);
