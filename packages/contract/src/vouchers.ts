import { PIN_DIGITS } from '@loyalty/rules/redemption';
import { VOUCHER_SOURCES, VOUCHER_STATES } from '@loyalty/rules/voucher';
import { z } from 'zod';
import { defineCall } from './call';
import { cursorQuery, digits, id, idParams, pageOf, timestamp } from './fields';

export const voucher = z.object({
  id: z.string(),
  templateId: z.string(),
  title: z.string(),
  faceValueYen: z.number(),
  minSpendYen: z.number().nullable(),
  source: z.enum(VOUCHER_SOURCES),
  state: z.enum(VOUCHER_STATES),
  issuedAt: timestamp,
  expiresAt: timestamp.describe('The first instant at which it no longer works'),
  usedAt: timestamp.nullable(),
  usedStoreId: z.string().nullable(),
  usedStoreName: z.string().nullable(),
  confirmationNumber: z.string().nullable(),
});
export type Voucher = z.output<typeof voucher>;

export const listVouchers = defineCall({
  method: 'GET',
  path: '/vouchers',
  access: 'owner',
  summary: 'Usable vouchers, soonest expiry first; then the used and expired, latest first',
  query: cursorQuery,
  reply: pageOf(voucher),
});

export const getVoucher = defineCall({
  method: 'GET',
  path: '/vouchers/:id',
  access: 'owner',
  summary: "One of the caller's vouchers",
  params: idParams,
  reply: voucher,
  refusals: ['NOT_FOUND'],
});

export const pin = digits(PIN_DIGITS);

export const redeemVoucher = defineCall({
  method: 'POST',
  path: '/vouchers/:id/redeem',
  access: 'member',
  summary:
    "Uses a voucher, on the branch's PIN. PIN_INCORRECT carries `attemptsLeft` and `lockedUntil`, PIN_LOCKED carries `lockedUntil`, and ALREADY_USED carries the `voucher`",
  keyed: true,
  params: idParams,
  body: z.object({ storeId: id, pin }),
  reply: z.object({ voucher }),
  refusals: [
    'PIN_INCORRECT',
    'PIN_LOCKED',
    'ALREADY_USED',
    'EXPIRED',
    'MEMBERS_ONLY',
    'STORE_NOT_READY',
    'NOT_FOUND',
  ],
});
