import { VOUCHER_SOURCES } from '@loyalty/rules/voucher';
import { z } from 'zod';
import { defineCall } from '../call';
import { timestamp } from '../fields';
import { period, total } from './redemptions';

const report = z.object({
  issued: total,
  issuedBySource: z.array(total.extend({ source: z.enum(VOUCHER_SOURCES) })),
  redeemed: total,
  outstanding: total
    .extend({ asOf: timestamp })
    .describe('Every voucher that can still be used, whatever the period'),
  tiers: z.array(z.object({ tier: z.number(), statedPercent: z.number(), plays: z.number() })),
});
export type Report = z.output<typeof report>;

export const getReport = defineCall({
  method: 'GET',
  path: '/office/report',
  access: 'office',
  summary: 'Face value issued, redeemed and outstanding, and how often each tier was won',
  query: period,
  reply: report,
});
