import { TIER_ODDS } from '@loyalty/rules/draw';
import { z } from 'zod';
import { defineCall } from '../call';
import { drawPrize } from '../draw';
import { done, id, idParams, line, pageOf } from '../fields';

const MAX_YEN = 100_000;

const templateInput = z.object({
  title: line(40).min(1),
  faceValueYen: z.int().min(1).max(MAX_YEN),
  validDays: z.int().min(1).max(365).describe('A birthday voucher ends with its month, whatever this says'),
  minSpendYen: z.int().min(1).max(MAX_YEN).nullable().default(null),
});
export type TemplateInput = z.output<typeof templateInput>;

const template = z.object({
  ...drawPrize.omit({ percent: true }).shape,
  gift: z.enum(['welcome', 'birthday']).nullable().describe('Null for one that prizes may use'),
});
export type Template = z.output<typeof template>;

export const listTemplates = defineCall({
  method: 'GET',
  path: '/office/voucher-templates',
  access: 'office',
  summary: 'Every voucher template; never paged',
  reply: pageOf(template),
});

export const addTemplate = defineCall({
  method: 'POST',
  path: '/office/voucher-templates',
  access: 'office',
  summary: 'Adds a voucher template, for a prize to use',
  body: templateInput,
  reply: template,
});

export const editTemplate = defineCall({
  method: 'PUT',
  path: '/office/voucher-templates/:id',
  access: 'office',
  summary: 'Changes a template. Vouchers already issued keep their terms',
  params: idParams,
  body: templateInput,
  reply: template,
  refusals: ['NOT_FOUND'],
});

const prizeInput = z.object({
  tier: z.int().min(1).max(TIER_ODDS.length),
  voucherTemplateId: id,
  weight: z
    .int()
    .min(1)
    .max(10_000)
    .describe("Chooses among the prizes of one tier. The tier's odds are fixed"),
});
export type PrizeInput = z.output<typeof prizeInput>;

const officePrize = drawPrize.extend({ tier: z.number(), weight: z.number(), templateId: z.string() });
export type OfficePrize = z.output<typeof officePrize>;

const officeDraw = z.object({
  paused: z.boolean(),
  prizes: z.array(officePrize),
  yenPerPlay: z.number().describe('The average face value won'),
  yenPerMonth: z.number().describe('Won in 30 days by someone who spins daily and plays every point'),
});
export type OfficeDraw = z.output<typeof officeDraw>;

export const getOfficeDraw = defineCall({
  method: 'GET',
  path: '/office/draw',
  access: 'office',
  summary: 'The prizes with their weights, and what the draw costs the chain',
  reply: officeDraw,
});

export const setDrawPaused = defineCall({
  method: 'PUT',
  path: '/office/draw/paused',
  access: 'office',
  summary: 'Pauses or resumes the draw. Points and vouchers stay as they are',
  body: z.object({ paused: z.boolean() }),
  reply: done,
});

export const addPrize = defineCall({
  method: 'POST',
  path: '/office/draw/prizes',
  access: 'office',
  summary: 'Adds a prize to a tier',
  body: prizeInput,
  reply: z.object({ id: z.string() }),
  refusals: ['NOT_FOUND'],
});

export const editPrize = defineCall({
  method: 'PUT',
  path: '/office/draw/prizes/:id',
  access: 'office',
  summary: 'Changes a prize',
  params: idParams,
  body: prizeInput,
  reply: z.object({ id: z.string() }),
  refusals: ['NOT_FOUND', 'TIER_EMPTY'],
});

export const removePrize = defineCall({
  method: 'DELETE',
  path: '/office/draw/prizes/:id',
  access: 'office',
  summary: 'Takes a prize out of the draw',
  params: idParams,
  reply: done,
  refusals: ['NOT_FOUND', 'TIER_EMPTY'],
});
