import type { StoreImportReply } from '@loyalty/contract/office/stores';
import type { Author } from '../../platform/changes';
import type { Context } from '../../platform/context';
import { sheetRefusal } from '../../platform/sheets/errors';
import { readSheet } from '../../platform/sheets/read';
import { batchesOf, forEachInSlices } from '../../platform/sheets/slices';
import { BATCH_ROWS, planImport, type PlannedRow, readRows } from './import-plan';
import { changeStores, saveRecords } from './records';
import { STORE_COLUMNS } from './sheet-columns';

type Preview = NonNullable<StoreImportReply['preview']>;

const MAX_CODES_ON_RECORD = 50;

function countsOf(plan: PlannedRow[]): Record<PlannedRow['outcome'], number> {
  const counts = { created: 0, updated: 0, unchanged: 0 };
  for (const { outcome } of plan) counts[outcome] += 1;
  return counts;
}

/** Most branches of a chain share their hours, so each reading is sent once. */
async function previewOf(plan: PlannedRow[]): Promise<Preview> {
  const preview: Preview = { rows: [], readings: [] };
  const indexByText = new Map<string, number>();
  await forEachInSlices(plan, ({ record, ...planned }) => {
    const written = [record.hoursText, record.closedText].filter(Boolean).join('\n');
    const text = JSON.stringify([record.hoursText, record.closedText, record.note]);
    const reading =
      indexByText.get(text) ??
      preview.readings.push({ ...record.regularHours, note: record.note, written }) - 1;
    indexByText.set(text, reading);
    preview.rows.push({ ...planned, code: record.code, name: record.name, reading });
  });
  return preview;
}

/** Adds and updates branches from a CSV or xlsx file: every row, or with any error, none. */
export async function importStoreSheet(
  context: Context,
  author: Author,
  bytes: Uint8Array,
  { dryRun }: { dryRun: boolean },
): Promise<StoreImportReply> {
  const sheet = await readSheet(bytes, STORE_COLUMNS);
  const { errors, ignoredColumns } = sheet;
  const rows = await readRows(sheet);

  if (dryRun) {
    const plan = await planImport(context.db, sheet, rows);
    const reply = { ...countsOf(plan), errors, ignoredColumns, preview: await previewOf(plan) };
    if (errors.length > 0) throw sheetRefusal(errors, reply);
    return reply;
  }

  return changeStores(context, author, async (tx, record) => {
    const plan = await planImport(tx, sheet, rows);
    if (errors.length > 0) throw sheetRefusal(errors, { ignoredColumns });

    const changed = plan.filter(({ outcome }) => outcome !== 'unchanged').map((planned) => planned.record);
    for (const batch of batchesOf(changed, BATCH_ROWS)) await saveRecords(tx, batch);
    const counts = countsOf(plan);
    const codes = changed.slice(0, MAX_CODES_ON_RECORD).map(({ code }) => code);
    if (changed.length > 0)
      record({ action: 'store.import', details: { ...counts, codes: codes.join(', ') } });
    return { ...counts, errors, ignoredColumns };
  });
}
