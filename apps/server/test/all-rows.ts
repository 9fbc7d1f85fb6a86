import { sql } from 'kysely';
import type { Db } from '../src/platform/database/schema';

/** Every row of every table, as sorted JSON text. It shares no code with the backup. */
export async function allRows(db: Db) {
  const tables = await sql<any>`select tablename from pg_tables where schemaname = 'public'`.execute(db);
  const rows: Record<string, string[]> = {};
  for (const { tablename } of tables.rows) {
    const found =
      await sql<any>`select to_jsonb(each_row)::text as text from ${sql.id(tablename)} each_row`.execute(db);
    rows[tablename] = found.rows.map(({ text }) => text).sort();
  }
  return rows;
}
