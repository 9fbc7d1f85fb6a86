import { sql } from 'kysely';
import { SetupError } from '../setup-error';
import { MIGRATIONS } from './migrations';
import type { Db } from './schema';

// Any number will do, as long as every process takes the same.
const SCHEMA_LOCK = 9_400_001;

/** Whoever else would change the schema waits until this transaction ends. */
export async function lockSchema(tx: Db): Promise<void> {
  await sql`select pg_advisory_xact_lock(${SCHEMA_LOCK})`.execute(tx);
}

/** The migrations that the database has had, in order. One that this release does not know is refused. */
export async function appliedMigrations(db: Db): Promise<string[]> {
  const listed =
    await sql`select from pg_tables where schemaname = current_schema and tablename = 'migrations'`.execute(
      db,
    );
  if (listed.rows.length === 0) return [];
  const { rows } = await sql<{ name: string }>`select name from migrations order by name collate "C"`.execute(
    db,
  );
  const unknown = rows.find(({ name }) => !(name in MIGRATIONS));
  if (unknown) {
    throw new SetupError(
      `This database was written by a newer release (it has migration ${unknown.name}) and was left untouched. Install that release, or restore an earlier backup.`,
    );
  }
  return rows.map(({ name }) => name);
}

/** Runs those of `migrations` that are pending. Kysely's migrator cannot share a transaction with a restore. */
export async function applyMigrations(tx: Db, migrations: Record<string, string>): Promise<void> {
  await lockSchema(tx);
  const applied = await appliedMigrations(tx);
  if (applied.length === 0) await sql`create table migrations (name text primary key)`.execute(tx);
  for (const name of Object.keys(migrations).sort()) {
    if (applied.includes(name)) continue;
    await sql.raw(migrations[name] as string).execute(tx);
    await sql`insert into migrations values (${name})`.execute(tx);
  }
}

/** All pending migrations or none, once however many processes start together. */
export const migrate = (db: Db): Promise<void> =>
  db.transaction().execute((tx) => applyMigrations(tx, MIGRATIONS));
