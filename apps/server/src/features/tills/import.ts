import type { ImportReply } from '@loyalty/contract/sheets';
import { makeChange, type Author } from '../../platform/changes';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/schema';
import { sheetRefusal, type Wording } from '../../platform/sheets/errors';
import { readSheet, type SheetRow } from '../../platform/sheets/read';
import { forEachInSlices } from '../../platform/sheets/slices';
import { checkReceipts, saveReceipts, type Report, type Reported } from './intake';
import { KEEP_AS_TEXT, readCell, RECEIPT_COLUMNS, type ReceiptField } from './sheet-columns';

const FIELDS = Object.keys(RECEIPT_COLUMNS) as ReceiptField[];

/** In a column formatted as numbers Excel zeroes the 16th digit, and the result looks like a code. */
const ZEROS_BEYOND_CHANCE = 6;
const ALL_END_IN_ZERO: Wording = {
  en: `Every code ends in 0, so a spreadsheet has rounded them. ${KEEP_AS_TEXT.en}`,
  ja: `すべてのレシート番号の末尾が0です。表計算ソフトで丸められています。${KEEP_AS_TEXT.ja}`,
};

const TOTAL_ROW = /^(?:総?合計|小計|(?:grand |sub)?total)$/i;

async function readReceipts(rows: Iterable<SheetRow<ReceiptField>>, report: Report): Promise<Reported[]> {
  const receipts: Reported[] = [];
  await forEachInSlices(rows, ({ row, cells }) => {
    if (TOTAL_ROW.test(cells.code ?? '')) return;
    const values = FIELDS.flatMap((field) => {
      const reading = readCell(field, cells[field]);
      if ('value' in reading) return [[field, reading.value]];
      report(row, field, reading.problem);
      return [];
    });
    if (values.length === FIELDS.length)
      receipts.push({ place: row, ...Object.fromEntries(values) } as Reported);
  });
  return receipts;
}

/** Adds receipts from a CSV or xlsx file: every row, or with any error, none. */
export async function importReceiptSheet(
  context: Context,
  author: Author,
  bytes: Uint8Array,
  { dryRun }: { dryRun: boolean },
): Promise<ImportReply> {
  const { rows, errors, ignoredColumns, errorAt, headingRow } = await readSheet(bytes, RECEIPT_COLUMNS);
  const report: Report = (row, field, wording) => errors.push(errorAt(row, field, wording));
  const receipts = await readReceipts(rows, report);
  if (receipts.length >= ZEROS_BEYOND_CHANCE && receipts.every(({ code }) => code.endsWith('0'))) {
    report(headingRow, 'code', ALL_END_IN_ZERO);
  }
  const checked = await checkReceipts(context, receipts, author.now, report);

  async function save(db: Db): Promise<ImportReply> {
    const counts = await saveReceipts(db, checked, report, { dryRun: dryRun || errors.length > 0 });
    if (errors.length > 0) throw sheetRefusal(errors, { ...(dryRun && counts), ignoredColumns });
    return { ...counts, updated: 0, errors, ignoredColumns };
  }

  if (dryRun) return save(context.db);
  return makeChange(context, author, async (tx, record) => {
    const reply = await save(tx);
    const { created, unchanged } = reply;
    if (created > 0) record({ action: 'receipt.import', details: { created, unchanged } });
    return reply;
  });
}
