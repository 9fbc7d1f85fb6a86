import { MAX_SKEWERS_PER_RECEIPT } from '@loyalty/rules/receipt';
import { z } from 'zod';
import { defineCall } from '../call';
import { done, id, idParams, instant, line, pageOf, timestamp } from '../fields';
import { receiptCode } from '../receipts';
import { importQuery, importReply, sheetUpload } from '../sheets';

const MAX_TILL_BATCH = 1000;

export const tillKey = z.object({
  id: z.string(),
  name: z.string(),
  storeName: z.string().nullable().describe('Null for a key that serves every branch'),
  createdAt: timestamp,
  revokedAt: timestamp.nullable(),
});
export type TillKey = z.output<typeof tillKey>;

export const listTillKeys = defineCall({
  method: 'GET',
  path: '/office/tills',
  access: 'office',
  summary: 'Till keys, newest first, without the keys themselves. Never paged',
  reply: pageOf(tillKey),
});

export const addTillKey = defineCall({
  method: 'POST',
  path: '/office/tills',
  access: 'office',
  summary: 'Issues a till key. This reply is the only time that it is shown',
  body: z.object({
    name: line(100).min(1),
    storeId: id.nullish().describe('The one branch that it may report for; without it, all'),
  }),
  reply: tillKey.extend({ key: z.string() }),
  refusals: ['NOT_FOUND'],
});

export const revokeTillKey = defineCall({
  method: 'DELETE',
  path: '/office/tills/:id',
  access: 'office',
  summary: 'Stops a key at once. The receipts that it sent stay',
  params: idParams,
  reply: done,
  refusals: ['NOT_FOUND'],
});

export const tillReceipt = z.object({
  code: receiptCode,
  store: line(100).min(1).describe("The branch's code"),
  skewers: z.int().min(0).max(MAX_SKEWERS_PER_RECEIPT),
  visitedAt: instant,
});
export type TillReceipt = z.output<typeof tillReceipt>;

export const sendReceipts = defineCall({
  method: 'POST',
  path: '/till/receipts',
  access: 'till',
  summary: 'Reports receipts: all of them, or with any error, none. A repeat changes nothing',
  body: z.object({ receipts: z.array(tillReceipt).max(MAX_TILL_BATCH) }),
  reply: importReply.pick({ created: true, unchanged: true }),
  refusals: ['RECEIPTS_REFUSED'],
});

export const voidTillReceipt = defineCall({
  method: 'POST',
  path: '/till/receipts/void',
  access: 'till',
  summary: 'Withdraws, for good, a receipt that nobody has scanned. A repeat changes nothing',
  body: tillReceipt.pick({ code: true }),
  reply: done,
  refusals: ['NOT_RECOGNIZED', 'ALREADY_USED'],
});

export const voidReceipt = defineCall({
  ...voidTillReceipt,
  path: '/office/receipts/void',
  access: 'office',
});

export const importReceipts = defineCall({
  method: 'POST',
  path: '/office/receipts/import',
  access: 'office',
  summary: 'Adds receipts from a sheet: all rows or none. A repeat changes nothing',
  query: importQuery,
  upload: sheetUpload,
  reply: importReply,
  refusals: ['SHEET_REFUSED'],
});
