import { LANGUAGES } from '@loyalty/rules/format';
import { VOUCHER_SOURCES } from '@loyalty/rules/voucher';
import { z } from 'zod';
import { defineCall } from '../call';
import { cursorQuery, date, id, pageOf, timestamp } from '../fields';

export const period = z
  .object({
    from: date.describe('The first business day. A business day runs from 05:00 JST to 05:00'),
    to: date.describe('The last business day, inclusive'),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: 'Must not be before `from`' });
export type Period = z.output<typeof period>;

const selection = period.safeExtend({ storeId: id.optional().describe('One branch; without it, all') });
export type Selection = z.output<typeof selection>;

export const total = z.object({ count: z.number(), yen: z.number() });
export type Total = z.output<typeof total>;

const branchDay = z.object({
  businessDay: z.string().meta({ format: 'date' }),
  storeId: z.string(),
  storeCode: z.string(),
  storeName: z.string(),
});

export const redemption = branchDay.extend({
  usedAt: timestamp,
  confirmationNumber: z.string(),
  title: z.string(),
  source: z.enum(VOUCHER_SOURCES),
  faceValueYen: z.number(),
});
export type Redemption = z.output<typeof redemption>;

const dayTotal = branchDay.extend(total.shape);
export type DayTotal = z.output<typeof dayTotal>;

export const listRedemptions = defineCall({
  method: 'GET',
  path: '/office/redemptions',
  access: 'staff',
  summary: 'Redemptions, oldest first. They name no member',
  query: selection.safeExtend(cursorQuery.shape),
  reply: pageOf(redemption),
});

export const listDayTotals = defineCall({
  method: 'GET',
  path: '/office/redemptions/days',
  access: 'staff',
  summary: 'Redemptions totalled by business day, latest first, and by branch',
  query: selection.safeExtend(cursorQuery.shape),
  reply: pageOf(dayTotal),
});

export const getRedeemedTotal = defineCall({
  method: 'GET',
  path: '/office/redemptions/total',
  access: 'staff',
  summary: 'The number and face value of the redemptions in a period',
  query: selection,
  reply: total,
});

export const exportRedemptions = defineCall({
  method: 'GET',
  path: '/office/redemptions.csv',
  access: 'staff',
  summary: 'One heading row and then a row for each redemption, oldest first, with no totals',
  query: selection.safeExtend({ language: z.enum(LANGUAGES).default('ja').describe('Of the headings') }),
  download: 'text/csv; charset=utf-8',
});
