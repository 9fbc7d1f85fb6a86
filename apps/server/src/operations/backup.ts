import { sql } from 'kysely';
import { appliedMigrations } from '../platform/database/migrate';
import { MIGRATIONS } from '../platform/database/migrations';
import type { Db } from '../platform/database/schema';
import { writeEntries, type Entry, type Progress } from './backup-file';
import { inSnapshot, listTables } from './catalog';

const BATCH_ROWS = 2000;
const BATCH_FILES = 10;

async function* entriesOf(tx: Db, secret: string, onProgress?: Progress): AsyncGenerator<Entry> {
  const migrations = (await appliedMigrations(tx)).map((name) => [name, MIGRATIONS[name]]);
  yield { kind: 'header', secret, migrations: Object.fromEntries(migrations) };

  for (const { name, holdsFiles } of await listTables(tx)) {
    await sql`declare batches no scroll cursor for select whole_row::text as text from ${sql.id(name)} whole_row`.execute(
      tx,
    );
    const fetch = sql<{ text: string }>`fetch ${sql.lit(holdsFiles ? BATCH_FILES : BATCH_ROWS)} from batches`;
    for (;;) {
      const { rows } = await fetch.execute(tx);
      if (rows.length === 0) break;
      yield { kind: 'rows', table: name, rows: rows.map(({ text }) => text) };
      onProgress?.(name, rows.length);
    }
    await sql`close batches`.execute(tx);
  }

  const { rows: sequences } = await sql<{ name: string; value: string }>`
    select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = current_schema and last_value is not null`.execute(tx);
  yield { kind: 'end', sequences };
}

/** Writes the schema, every row and the secret, as of one moment, to a new file that only its owner can read. */
export const backUp = (
  db: Db,
  secret: string,
  file: string,
  { onProgress, signal }: { onProgress?: Progress; signal?: AbortSignal } = {},
): Promise<void> => inSnapshot(db, (tx) => writeEntries(file, entriesOf(tx, secret, onProgress), signal));
