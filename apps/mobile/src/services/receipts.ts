import type { Page } from '@loyalty/contract/fields';
import { listReceipts, scanReceipt, type ReceiptEntry, type ScanOutcome } from '@loyalty/contract/receipts';
import { request } from '@/api/request';

export const fetchReceipts = (cursor?: string): Promise<Page<ReceiptEntry>> =>
  request(listReceipts, { query: { cursor } });

export const sendReceipt = (code: string, key: string): Promise<ScanOutcome> =>
  request(scanReceipt, { body: { code }, key });
