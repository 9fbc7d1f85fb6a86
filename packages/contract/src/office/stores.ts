import { DAY_MS } from '@loyalty/rules/jst';
import { z } from 'zod';
import { defineCall } from '../call';
import { date, done, id, idParams, pageOf } from '../fields';
import { importQuery, importReply, sheetUpload } from '../sheets';
import { regularHours, store } from '../stores';
import { dayHoursText, storeFields, storeInput } from './store-input';

const officeStore = store.extend({
  closedDown: z.boolean(),
  hoursText: z.string().nullable().describe('The hours as head office wrote them'),
  closedText: z.string().nullable(),
  notice: z.string().nullable(),
});
export type OfficeStore = z.output<typeof officeStore>;

export const listOfficeStores = defineCall({
  method: 'GET',
  path: '/office/stores',
  access: 'office',
  summary: 'Every branch, those closed down too, in the order of /stores; never paged',
  reply: pageOf(officeStore),
});

export const getOfficeStore = defineCall({
  method: 'GET',
  path: '/office/stores/:id',
  access: 'office',
  summary: 'One branch',
  params: idParams,
  reply: officeStore,
  refusals: ['NOT_FOUND'],
});

export const addStore = defineCall({
  method: 'POST',
  path: '/office/stores',
  access: 'office',
  summary: 'Adds a branch',
  body: storeInput,
  reply: officeStore,
  refusals: ['CODE_TAKEN'],
});

export const editStore = defineCall({
  method: 'PUT',
  path: '/office/stores/:id',
  access: 'office',
  summary: "Replaces a branch's fields. Its PIN and special dates stay",
  params: idParams,
  body: storeInput,
  reply: officeStore,
  refusals: ['NOT_FOUND', 'CODE_TAKEN'],
});

export const closeDownStore = defineCall({
  method: 'POST',
  path: '/office/stores/:id/close-down',
  access: 'office',
  summary: 'Takes a branch out of the app. Its records stay',
  params: idParams,
  reply: officeStore,
  refusals: ['NOT_FOUND'],
});

export const reopenStore = defineCall({
  method: 'POST',
  path: '/office/stores/:id/reopen',
  access: 'office',
  summary: 'Brings back a branch that was closed down',
  params: idParams,
  reply: officeStore,
  refusals: ['NOT_FOUND'],
});

const storeAndDate = idParams.extend({ date });

export const setSpecialDate = defineCall({
  method: 'PUT',
  path: '/office/stores/:id/special-hours/:date',
  access: 'office',
  summary: "Sets a branch's hours for one date",
  params: storeAndDate,
  body: z.object({ hours: dayHoursText }),
  reply: done,
  refusals: ['NOT_FOUND'],
});

export const removeSpecialDate = defineCall({
  method: 'DELETE',
  path: '/office/stores/:id/special-hours/:date',
  access: 'office',
  summary: "Returns a date to the branch's usual hours",
  params: storeAndDate,
  reply: done,
  refusals: ['NOT_FOUND'],
});

export const MAX_SPAN_DAYS = 366;

export const daysInSpan = ({ from, to }: { from: string; to: string }): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;

const specialSpan = z
  .object({
    storeIds: z.array(id).min(1).nullable().describe('Null is every branch that has not closed down'),
    from: date,
    to: date.describe('Inclusive'),
  })
  .refine((span) => !(daysInSpan(span) < 1 || daysInSpan(span) > MAX_SPAN_DAYS), {
    path: ['to'],
    message: `Must not be before \`from\`, and the span is at most ${MAX_SPAN_DAYS} days`,
  });
export type SpecialSpan = z.output<typeof specialSpan>;

export const setSpecialSpan = defineCall({
  method: 'POST',
  path: '/office/special-hours',
  access: 'office',
  summary: 'Sets the same hours for a span of dates at many branches',
  body: specialSpan.safeExtend({ hours: dayHoursText }),
  reply: done,
  refusals: ['NOT_FOUND'],
});

export const removeSpecialSpan = defineCall({
  method: 'POST',
  path: '/office/special-hours/remove',
  access: 'office',
  summary: 'Returns a span of dates at many branches to their usual hours',
  body: specialSpan,
  reply: done,
  refusals: ['NOT_FOUND'],
});

const previewRow = z.object({
  row: z.number(),
  code: z.string(),
  name: z.string(),
  outcome: z.enum(['created', 'updated', 'unchanged']),
  closedDown: z.boolean(),
  reading: z.number().describe('An index into `readings`'),
  changes: z.array(
    z.object({ column: storeFields.keyof(), from: z.string().nullable(), to: z.string().nullable() }),
  ),
});
export type PreviewRow = z.output<typeof previewRow>;

const storeImportReply = importReply.extend({
  preview: z
    .object({
      rows: z.array(previewRow),
      readings: z.array(regularHours.extend({ note: z.string().nullable(), written: z.string() })),
    })
    .optional()
    .describe('On a dry run: each good row, and each different way in which hours were understood'),
});
export type StoreImportReply = z.output<typeof storeImportReply>;

export const importStores = defineCall({
  method: 'POST',
  path: '/office/stores/import',
  access: 'office',
  summary: 'Adds and updates branches from a sheet, by code: all rows or none',
  query: importQuery,
  upload: sheetUpload,
  reply: storeImportReply,
  refusals: ['SHEET_REFUSED'],
});

export const exportStores = defineCall({
  method: 'GET',
  path: '/office/stores.csv',
  access: 'office',
  summary: 'The branches that have not closed down, as a sheet that imports back unchanged',
  download: 'text/csv; charset=utf-8',
});
