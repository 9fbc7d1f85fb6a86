import type { Page } from '@loyalty/contract/fields';
import { listLedger, type LedgerEntry } from '@loyalty/contract/ledger';
import { request } from '@/api/request';

export const fetchLedger = (cursor?: string): Promise<Page<LedgerEntry>> =>
  request(listLedger, { query: { cursor } });
