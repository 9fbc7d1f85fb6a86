import type { LedgerEntry } from '@loyalty/contract/ledger';
import { fetchLedger } from '@/src/services/ledger';
import { useOwner } from '@/src/state/session';
import { cacheKeys } from './cache/cacheKeys';
import { usePagedQuery, type PagedQuery } from './cache/usePagedQuery';

export const useLedger = (): PagedQuery<LedgerEntry> =>
  usePagedQuery(cacheKeys.ledger(useOwner()), fetchLedger);
