import { sql } from 'kysely';
import { applyMigrations, lockSchema } from '../platform/database/migrate';
import { MIGRATIONS } from '../platform/database/migrations';
import type { Db } from '../platform/database/schema';
import { givenSecret, keepSecret } from '../platform/secret';
import type { Settings } from '../platform/settings';
import { SetupError } from '../platform/setup-error';
import { damaged, readEntries, type Entry, type Progress } from './backup-file';
import { allowScans, listTables, type Table } from './catalog';

type Header = Extract<Entry, { kind: 'header' }>;

async function checkFit(tx: Db, settings: Settings, { secret, migrations }: Header): Promise<void> {
  if (Object.keys(migrations).some((name) => !(name in MIGRATIONS)))
    throw new SetupError('This backup was made by a newer release. Install that release to restore it.');
  if ((await listTables(tx)).length > 0)
    throw new SetupError(
      'That database is in use already, and a restore overwrites nothing. Set DATA_DIR to a new folder, or DATABASE_URL to an empty database.',
    );
  if ((givenSecret(settings) ?? secret) !== secret)
    throw new SetupError(
      'APP_SECRET is not the one in this backup, so no PIN would work. Set it to the "secret" in the first line of the unzipped backup.',
    );
}

/** Without foreign keys, tables load in any order. The function returned puts them back, which checks them. */
async function dropForeignKeys(tx: Db): Promise<() => Promise<void>> {
  const { rows: keys } = await sql<{ table: string; name: string; definition: string }>`
    select conrelid::regclass::text as table, conname as name, pg_get_constraintdef(oid) as definition
    from pg_constraint where contype = 'f' and connamespace = current_schema::regnamespace`.execute(tx);
  for (const { table, name } of keys)
    await sql`alter table ${sql.raw(table)} drop constraint ${sql.id(name)}`.execute(tx);
  return async () => {
    for (const { table, name, definition } of keys)
      await sql`alter table ${sql.raw(table)} add constraint ${sql.id(name)} ${sql.raw(definition)}`.execute(
        tx,
      );
  };
}

async function insertRows(tx: Db, { name, columns }: Table, rows: string[]): Promise<void> {
  const list = sql.join(columns.map((column) => sql.id(column)));
  await sql`
    insert into ${sql.id(name)} (${list}) overriding system value
    select ${list} from unnest(${rows}::${sql.id(name)}[])`.execute(tx);
}

async function load(
  tx: Db,
  file: string,
  entries: AsyncIterable<Entry>,
  onProgress?: Progress,
): Promise<void> {
  const tables = await listTables(tx);
  const restoreForeignKeys = await dropForeignKeys(tx);
  // The migrations plant rows of their own, such as the first prizes.
  await sql`truncate ${sql.join(tables.map(({ name }) => sql.id(name)))}`.execute(tx);
  for await (const entry of entries) {
    if (entry.kind === 'end') {
      for (const { name, value } of entry.sequences)
        await sql`select setval(${name}::regclass, ${value}::bigint)`.execute(tx);
      continue;
    }
    const table = entry.kind === 'rows' && tables.find(({ name }) => name === entry.table);
    if (!table) throw damaged(file);
    await insertRows(tx, table, entry.rows);
    onProgress?.(table.name, entry.rows.length);
  }
  await restoreForeignKeys();
  for (const { name } of tables) await sql`analyze ${sql.id(name)}`.execute(tx);
}

/**
 * Fills an empty database, embedded or PostgreSQL, in one transaction. It gets the schema that the backup
 * had, and the next start brings that up to date.
 */
export async function restore(
  db: Db,
  settings: Settings,
  file: string,
  onProgress?: Progress,
): Promise<void> {
  // Read through once first, so that a damaged file is named as such before any of it is run as SQL.
  let last: Entry | undefined;
  for await (const entry of readEntries(file)) last = entry;
  if (last?.kind !== 'end') throw damaged(file);

  const entries = readEntries(file);
  await db
    .transaction()
    .execute(async (tx) => {
      const header: Entry | undefined = (await entries.next()).value;
      if (header?.kind !== 'header') throw damaged(file);
      await lockSchema(tx);
      await checkFit(tx, settings, header);
      await allowScans(tx);
      await applyMigrations(tx, header.migrations);
      await load(tx, file, entries, onProgress);
      if (!givenSecret(settings)) keepSecret(settings.DATA_DIR, header.secret);
    })
    .finally(() => entries.return(undefined));
}
