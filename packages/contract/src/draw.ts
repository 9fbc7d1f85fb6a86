import { z } from 'zod';
import { defineCall } from './call';
import { voucher } from './vouchers';

export const drawPrize = z.object({
  id: z.string(),
  title: z.string(),
  faceValueYen: z.number(),
  minSpendYen: z.number().nullable(),
  validDays: z.number(),
  percent: z.number().describe('The chance that one play wins this prize'),
});

const drawTable = z.object({
  cost: z.number(),
  paused: z.boolean(),
  tiers: z.array(z.object({ tier: z.number(), percent: z.number(), prizes: z.array(drawPrize) })),
});
export type DrawTable = z.output<typeof drawTable>;

const drawOutcome = z.object({ tier: z.number(), voucher, pointBalance: z.number() });
export type DrawOutcome = z.output<typeof drawOutcome>;

export const getDraw = defineCall({
  method: 'GET',
  path: '/draw',
  access: 'public',
  summary: 'The cost, the odds and the prizes',
  reply: drawTable,
});

export const playDraw = defineCall({
  method: 'POST',
  path: '/draw/play',
  access: 'owner',
  summary: 'Spends points on one play. The debit and the prize are one transaction',
  keyed: true,
  reply: drawOutcome,
  refusals: ['INSUFFICIENT_POINTS', 'DRAW_PAUSED'],
});
