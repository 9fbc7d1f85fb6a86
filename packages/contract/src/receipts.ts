import { RECEIPT_CODE_DIGITS } from '@loyalty/rules/receipt';
import { z } from 'zod';
import { defineCall } from './call';
import { cursorQuery, digits, pageOf, timestamp } from './fields';

export const receiptCode = digits(RECEIPT_CODE_DIGITS).describe('Text, never a number');

const scanOutcome = z.object({ skewers: z.number(), skewerTotal: z.number(), rankStage: z.number() });
export type ScanOutcome = z.output<typeof scanOutcome>;

const receiptEntry = z.object({
  id: z.string(),
  memberId: z.string(),
  receiptCode: z.string(),
  storeId: z.string(),
  storeName: z.string(),
  skewers: z.number(),
  visitedAt: timestamp,
});
export type ReceiptEntry = z.output<typeof receiptEntry>;

export const scanReceipt = defineCall({
  method: 'POST',
  path: '/receipts',
  access: 'member',
  summary:
    "Adds a receipt's skewers to the member's total. Ten unknown codes in 15 minutes stop further tries",
  keyed: true,
  body: z.object({ code: receiptCode }),
  reply: scanOutcome,
  refusals: ['NOT_RECOGNIZED', 'ALREADY_USED', 'TOO_OLD', 'RATE_LIMITED'],
});

export const listReceipts = defineCall({
  method: 'GET',
  path: '/receipts',
  access: 'member',
  summary: "The member's receipts, latest visit first",
  query: cursorQuery,
  reply: pageOf(receiptEntry),
});
