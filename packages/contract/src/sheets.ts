import { z } from 'zod';

export const MAX_SHEET_BYTES = 10 * 1024 * 1024;
export const MAX_SHEET_ROWS = 20_000;

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Windows browsers call a CSV file `application/vnd.ms-excel`. The bytes say which kind it is. */
export const sheetUpload = {
  types: [
    'text/csv',
    XLSX_TYPE,
    'text/tab-separated-values',
    'application/vnd.ms-excel',
    'application/octet-stream',
  ],
  maxBytes: MAX_SHEET_BYTES,
} as const;

export const importQuery = z.object({
  dryRun: z.enum(['true', 'false']).optional().describe('`true` checks and counts, and changes nothing'),
});

const sheetError = z.object({
  row: z.number().nullable().describe('As a spreadsheet numbers it; null for the file as a whole'),
  column: z.string().nullable().describe("The column's English name, such as `hours`"),
  heading: z.string().nullable().describe("The column's heading in the file"),
  message: z.string(),
  messageJa: z.string().describe('The same in Japanese'),
});
export type SheetError = z.output<typeof sheetError>;

/** With any error the status is 422, the code is SHEET_REFUSED, and the body still holds these fields. */
export const importReply = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  errors: z.array(sheetError),
  ignoredColumns: z.array(z.string()),
});
export type ImportReply = z.output<typeof importReply>;
