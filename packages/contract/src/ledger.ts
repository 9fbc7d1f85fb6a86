import { z } from 'zod';
import { defineCall } from './call';
import { cursorQuery, pageOf, timestamp } from './fields';

export const ledgerEntry = z.object({
  id: z.number(),
  delta: z.number(),
  reason: z.enum(['roulette', 'quest', 'draw', 'merge', 'adjust']),
  refId: z.string().nullable(),
  createdAt: timestamp,
});
export type LedgerEntry = z.output<typeof ledgerEntry>;

export const listLedger = defineCall({
  method: 'GET',
  path: '/ledger',
  access: 'owner',
  summary: 'Point history, newest first',
  query: cursorQuery,
  reply: pageOf(ledgerEntry),
});
