import { Migrator, sql, type Migration } from 'kysely';
import { SetupError } from '../setup-error';
import { MIGRATIONS } from './migrations';
import type { Db } from './schema';

async function refuseNewerDatabase(db: Db): Promise<void> {
  const ledger = await sql<{
    name: string | null;
  }>`select to_regclass('kysely_migration')::text as name`.execute(db);
  if (!ledger.rows[0]?.name) return;
  const applied = await sql<{ name: string }>`select name from kysely_migration`.execute(db);
  const unknown = applied.rows.find(({ name }) => !(name in MIGRATIONS));
  if (unknown) {
    throw new SetupError(
      `This database was written by a newer release (it has migration ${unknown.name}) and was left untouched. Install that release, or restore an earlier backup.`,
    );
  }
}

/** Kysely runs the pending migrations in one transaction under a lock, so processes may start together. */
export async function migrate(db: Db): Promise<void> {
  await refuseNewerDatabase(db);
  const migrations = Object.entries(MIGRATIONS).map(([name, text]): [string, Migration] => [
    name,
    { up: async (tx) => void (await sql.raw(text).execute(tx)) },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  const { error } = await new Migrator({ db: db.withoutPlugins(), provider }).migrateToLatest();
  if (error) throw error;
}
