import type { StoreImportReply } from '@loyalty/contract/office/stores';
import type { Author } from '../../platform/changes';
import type { Context } from '../../platform/context';
import { sheetRefusal } from '../../platform/sheets/errors';
import { readSheet } from '../../platform/sheets/read';
import { planImport, type PlannedRow } from './import-plan';
import { changeStores, MAX_CODES_ON_RECORD, saveRecords } from './records';
import { STORE_COLUMNS } from './sheet-columns';

type Preview = NonNullable<StoreImportReply['preview']>;
type Counts = Record<PlannedRow['outcome'], number>;

/** Most branches of a chain share their hours, so each reading is sent once. */
async function previewOf(plan: AsyncIterable<PlannedRow[]>): Promise<Counts & { preview: Preview }> {
  const counts = { created: 0, updated: 0, unchanged: 0 };
  const preview: Preview = { rows: [], readings: [] };
  const indexByText = new Map<string, number>();
  for await (const batch of plan) {
    for (const { record, ...planned } of batch) {
      const { code, name, hoursText, closedText, note, regularHours } = record;
      const written = [hoursText, closedText].filter(Boolean).join('\n');
      const text = JSON.stringify([hoursText, closedText, note]);
      const reading = indexByText.get(text) ?? preview.readings.push({ ...regularHours, note, written }) - 1;
      indexByText.set(text, reading);
      preview.rows.push({ code, name, reading, ...planned });
      counts[planned.outcome] += 1;
    }
  }
  return { ...counts, preview };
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

  if (dryRun) {
    const reply = { ...(await previewOf(planImport(context.db, sheet))), errors, ignoredColumns };
    if (errors.length > 0) throw sheetRefusal(errors, reply);
    return reply;
  }

  // Each batch is saved as it is planned, which keeps memory low. A later error rolls them all back.
  return changeStores(context, author, async (tx, record) => {
    const counts = { created: 0, updated: 0, unchanged: 0 };
    const codes: string[] = [];
    for await (const batch of planImport(tx, sheet)) {
      for (const { outcome } of batch) counts[outcome] += 1;
      const changed = batch.filter(({ outcome }) => outcome !== 'unchanged').map((planned) => planned.record);
      if (changed.length > 0 && errors.length === 0) await saveRecords(tx, changed);
      codes.push(...changed.slice(0, MAX_CODES_ON_RECORD - codes.length).map(({ code }) => code));
    }
    if (errors.length > 0) throw sheetRefusal(errors, { ignoredColumns });
    if (codes.length > 0) record({ action: 'store.import', details: { ...counts, codes: codes.join(', ') } });
    return { ...counts, errors, ignoredColumns };
  });
}
