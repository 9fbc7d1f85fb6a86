import type { Readable } from 'node:stream';
import { fieldsOf } from '@loyalty/contract/office/store-input';
import type { Db } from '../../platform/database/schema';
import { type CsvCell, csvStream, keptAsText } from '../../platform/sheets/csv';
import { RECORD_COLUMNS, type StoreRecord } from './records';
import { STORE_COLUMNS, STORE_FIELDS } from './sheet-columns';

const BATCH_ROWS = 200;

function rowOf(record: StoreRecord): CsvCell[] {
  const cells = { ...fieldsOf(record), code: keptAsText(record.code), phone: keptAsText(record.phone) };
  return STORE_FIELDS.map((field) => cells[field]);
}

async function* storeRows(db: Db): AsyncGenerator<CsvCell[][]> {
  for (let after: string | undefined = ''; after !== undefined;) {
    const records: (StoreRecord & { closedDownAt: string | null })[] = await db
      .selectFrom('stores')
      .select([...RECORD_COLUMNS, 'closedDownAt'])
      .where('code', '>', after)
      .orderBy('code')
      .limit(BATCH_ROWS)
      .execute();
    // Filtered here: on a table just imported, a filter in SQL makes the planner sort the rest for every batch.
    yield records.filter(({ closedDownAt }) => !closedDownAt).map(rowOf);
    after = records.at(-1)?.code;
  }
}

/** The hours go out in head office's own words, as they came in. */
export const storeSheet = (db: Db): Readable =>
  csvStream(
    STORE_FIELDS.map((field) => STORE_COLUMNS[field].headings[0] ?? field),
    storeRows(db),
  );
