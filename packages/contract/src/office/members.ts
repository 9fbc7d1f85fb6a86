import { z } from 'zod';
import { defineCall } from '../call';
import { cursorQuery, id, idParams, line, pageOf, timestamp } from '../fields';
import { ledgerEntry } from '../ledger';
import { voucher } from '../vouchers';
import { redemption } from './redemptions';

const MAX_ADJUSTMENT = 100_000;

const memberRecord = z.object({
  id: z.string(),
  email: z.string(),
  nickname: z.string(),
  birthMonth: z.number(),
  pointBalance: z.number(),
  skewerTotal: z.number(),
  createdAt: timestamp,
  pinLockedUntil: timestamp.nullable(),
});
export type MemberRecord = z.output<typeof memberRecord>;

const findings = z.object({
  members: z.array(memberRecord),
  hasMore: z.boolean().describe('More members match than are listed'),
  redemption: redemption.nullable().describe('For a confirmation number. It outlives its member'),
});
export type Findings = z.output<typeof findings>;

export const searchMembers = defineCall({
  method: 'GET',
  path: '/office/members',
  access: 'office',
  summary: 'Finds members by the start of an address or nickname, by id, or by confirmation number',
  query: z.object({ q: line(254).min(1) }),
  reply: findings,
});

export const getMemberRecord = defineCall({
  method: 'GET',
  path: '/office/members/:id',
  access: 'office',
  summary: 'One member',
  params: idParams,
  reply: memberRecord,
  refusals: ['NOT_FOUND'],
});

const notedEntry = ledgerEntry.extend({ note: z.string().nullable() });
export type NotedEntry = z.output<typeof notedEntry>;

export const listMemberLedger = defineCall({
  method: 'GET',
  path: '/office/members/:id/ledger',
  access: 'office',
  summary: "A member's point history, with head office's notes",
  params: idParams,
  query: cursorQuery,
  reply: pageOf(notedEntry),
  refusals: ['NOT_FOUND'],
});

const memberVoucher = voucher.extend({ replacedAt: timestamp.nullable() });
export type MemberVoucher = z.output<typeof memberVoucher>;

export const listMemberVouchers = defineCall({
  method: 'GET',
  path: '/office/members/:id/vouchers',
  access: 'office',
  summary: "A member's vouchers, in the order of /vouchers",
  params: idParams,
  query: cursorQuery,
  reply: pageOf(memberVoucher),
  refusals: ['NOT_FOUND'],
});

const note = line(200).min(1).describe('Why. The member does not see it');

export const adjustPoints = defineCall({
  method: 'POST',
  path: '/office/members/:id/points',
  access: 'office',
  summary: "Adds to or takes from a member's points",
  keyed: true,
  params: idParams,
  body: z.object({
    delta: z
      .int()
      .min(-MAX_ADJUSTMENT)
      .max(MAX_ADJUSTMENT)
      .refine((delta) => delta !== 0, 'Must not be 0'),
    note,
  }),
  reply: z.object({ pointBalance: z.number() }),
  refusals: ['NOT_FOUND', 'INSUFFICIENT_POINTS'],
});

export const replaceVoucher = defineCall({
  method: 'POST',
  path: '/office/members/:id/vouchers/:voucherId/replacement',
  access: 'office',
  summary: 'Issues a new voucher on the terms of a used or expired one, once',
  params: idParams.extend({ voucherId: id }),
  body: z.object({ note }),
  reply: z.object({ voucher }),
  refusals: ['NOT_FOUND', 'STILL_USABLE', 'ALREADY_REPLACED'],
});
