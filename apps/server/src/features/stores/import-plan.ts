import { randomUUID } from 'node:crypto';
import {
  fieldsOf,
  type StoreField,
  storeFields,
  type StoreFields,
  understandStore,
} from '@loyalty/contract/office/store-input';
import type { PreviewRow } from '@loyalty/contract/office/stores';
import { batchesOf } from '@loyalty/rules/batches';
import { prefectureOfAddress } from '@loyalty/rules/prefectures';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/schema';
import type { Wording } from '../../platform/sheets/errors';
import { missingColumn, type Sheet, type SheetRow } from '../../platform/sheets/read';
import { forEachInSlices } from '../../platform/sheets/slices';
import { changesBetween, type FieldChange, RECORD_COLUMNS, recordOf, type StoreRecord } from './records';
import { NEEDED_FIELDS, readCell, STORE_COLUMNS, STORE_FIELDS } from './sheet-columns';

export interface PlannedRow {
  row: number;
  record: StoreRecord;
  outcome: PreviewRow['outcome'];
  changes: FieldChange[];
  closedDown: boolean;
}

type StoreSheet = Sheet<StoreField>;
/** The row on which each of the file's codes first appears. */
type FirstRows = Map<string, number>;
type Stored = StoreRecord & { closedDownAt: string | null };

interface ReadRow {
  row: number;
  /** The cells that the file has, less those that were refused. */
  fields: Partial<StoreFields>;
  refused: StoreField[];
}

const BATCH_ROWS = 50;

const NO_FIELDS = storeFields.partial().parse({});
export const withoutLeadingZeros = (code: string): string => code.replace(/^0+(?=\d+$)/, '');

function readRow(sheet: StoreSheet, { row, cells }: SheetRow<StoreField>, firstRows: FirstRows): ReadRow {
  const fields: Partial<StoreFields> & Record<string, unknown> = {};
  const refused: StoreField[] = [];
  function refuse(field: StoreField, problem: Wording): void {
    refused.push(field);
    sheet.errors.push(sheet.errorAt(row, field, problem));
  }

  for (const field of STORE_FIELDS) {
    const cell = cells[field];
    if (cell === undefined) continue;
    const read = readCell(field, cell);
    if ('value' in read) fields[field as string] = read.value;
    else refuse(field, read.problem);
  }
  const firstRow = fields.code && firstRows.get(fields.code);
  if (fields.code && firstRow && firstRow < row) refuse('code', repeatedCode(fields.code, firstRow));
  return { row, fields, refused };
}

const repeatedCode = (code: string, firstRow: number): Wording => ({
  en: `The code "${code}" is repeated: row ${firstRow} has it too.`,
  ja: `店舗コード「${code}」が${firstRow}行目と重複しています。`,
});

const lookalikeCode = (code: string, stored: string): Wording => ({
  en: `There is no branch "${code}", but there is "${stored}": a spreadsheet may have dropped leading zeros. Format the column as text and restore the code. If this really is another branch, add it in the console.`,
  ja: `店舗コード「${code}」は未登録ですが、「${stored}」が登録されています。Excelで先頭の0が消えた可能性があります。列の書式を「文字列」にして入力し直してください。別の店舗であれば「店舗を追加」から登録してください。`,
});

/** What a stored branch brings to its row: every field that the file does not name. */
function keptFields(stored: Stored | undefined, { address }: Partial<StoreFields>): Partial<StoreFields> {
  if (!stored) return NO_FIELDS;
  const hasMoved = address !== undefined && prefectureOfAddress(address) !== undefined;
  return { ...fieldsOf(stored), ...(hasMoved && { prefecture: null }) };
}

function planRow(sheet: StoreSheet, read: ReadRow, stored: Stored | undefined): PlannedRow | null {
  const fields = Object.assign({}, keptFields(stored, read.fields), read.fields);
  for (const field of read.refused) delete fields[field];
  const { understood, problems } = understandStore(fields);
  sheet.errors.push(...problems.map((problem) => sheet.errorAt(read.row, problem.field, problem)));
  if (!understood || read.refused.length > 0) return null;

  const record = recordOf(stored?.id ?? randomUUID(), fields as StoreFields, understood);
  const changes = stored ? changesBetween(stored, record) : [];
  const outcome = !stored ? 'created' : changes.length > 0 ? 'updated' : 'unchanged';
  return { row: read.row, record, outcome, changes, closedDown: Boolean(stored?.closedDownAt) };
}

async function storedByCode(db: Db, rows: ReadRow[]): Promise<Map<string | undefined, Stored>> {
  const codes = rows.flatMap(({ fields }) => fields.code ?? []);
  const stores = await db
    .selectFrom('stores')
    .select([...RECORD_COLUMNS, 'closedDownAt'])
    .where(sql<boolean>`code = any(${codes})`)
    .execute();
  return new Map(stores.map((store) => [store.code, store]));
}

/** Finds the stored code that a new one may stand for: "001" for "1", or "1" for "001", if the file lacks it. */
async function lookalikeFinder(db: Db, inFile: FirstRows): Promise<(code: string) => string | undefined> {
  // As one value, which is far cheaper to receive than a row for each branch.
  const { codes } = await db
    .selectFrom('stores')
    .select(sql<string[] | null>`json_agg(code)`.as('codes'))
    .executeTakeFirstOrThrow();
  const byDigits = new Map<string, string>();
  await forEachInSlices(
    codes ?? [],
    (code) => inFile.has(code) || byDigits.set(withoutLeadingZeros(code), code),
  );
  return (code) => {
    const digits = withoutLeadingZeros(code);
    const other = byDigits.get(digits);
    return code === digits || other === digits ? other : undefined;
  };
}

async function firstRowsOf(sheet: StoreSheet): Promise<FirstRows> {
  const firstRows: FirstRows = new Map();
  await forEachInSlices(sheet.rows, ({ row, cells }) => {
    const read = readCell('code', cells.code ?? '');
    const code = 'value' in read && (read.value as string);
    if (code && !firstRows.has(code)) firstRows.set(code, row);
  });
  return firstRows;
}

/** Works out, a batch at a time, what each good row would do. Each bad one adds to the sheet's errors. */
export async function* planImport(db: Db, sheet: StoreSheet): AsyncGenerator<PlannedRow[]> {
  const firstRows = await firstRowsOf(sheet);
  const lookalikeOf = await lookalikeFinder(db, firstRows);
  const missing = NEEDED_FIELDS.filter((field) => !sheet.columns.includes(field));

  for (const rows of batchesOf(sheet.rows, BATCH_ROWS)) {
    const batch: ReadRow[] = [];
    await forEachInSlices(rows, (row) => batch.push(readRow(sheet, row, firstRows)));
    const plan: PlannedRow[] = [];
    const stores = await storedByCode(db, batch);
    await forEachInSlices(batch, (read) => {
      const { code } = read.fields;
      const stored = stores.get(code);
      const lookalike = code && !stored && lookalikeOf(code);
      if (lookalike) {
        sheet.errors.push(sheet.errorAt(read.row, 'code', lookalikeCode(code, lookalike)));
      } else if (code && !stored && missing[0]) {
        const { en, ja } = missingColumn(STORE_COLUMNS, missing[0]);
        const wording = {
          en: `${en} "${code}" is a new branch, and needs it.`,
          ja: `${ja}「${code}」は新しい店舗のため必要です。`,
        };
        sheet.errors.push(sheet.errorAt(read.row, missing[0], wording));
      } else {
        const planned = planRow(sheet, read, stored);
        if (planned) plan.push(planned);
      }
    });
    yield plan;
  }
}
