import { existsSync } from 'node:fs';
import type { Author } from '../platform/changes';
import { openContext, type Context } from '../platform/context';
import { openDatabase } from '../platform/database/database';
import { clusterFolder } from '../platform/database/folder-lock';
import { appliedMigrations } from '../platform/database/migrate';
import type { Db } from '../platform/database/schema';
import { createLog } from '../platform/log';
import { readSettings, type Settings } from '../platform/settings';
import { SetupError } from '../platform/setup-error';

export const commandLineAuthor = ({ clock }: Context): Author => ({ actor: 'command line', now: clock() });

const lacksEmbedded = ({ DATABASE_URL, DATA_DIR }: Settings): boolean =>
  !DATABASE_URL && !existsSync(clusterFolder(DATA_DIR));

/** Opens the database that the environment names for one command, and closes it afterwards. */
export async function withContext(work: (context: Context) => Promise<void>): Promise<void> {
  const settings = readSettings(process.env);
  // Right before the first start, and otherwise the sign of a wrong folder.
  if (lacksEmbedded(settings))
    console.error(
      `Starting a new database in ${settings.DATA_DIR}. If the server already has one, set DATA_DIR or DATABASE_URL as it has.`,
    );
  const context = await openContext(settings);
  try {
    await work(context);
  } finally {
    await context.close();
  }
}

/** Opens the database as it is, without migrating it. */
export async function withDatabase<Result>(
  settings: Settings,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(settings, createLog(settings));
  return work(database.db).finally(() => database.close());
}

/** For commands that only read: a mistyped setting must not give an empty backup or a clean audit. */
export async function withExistingDatabase<Result>(
  settings: Settings,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const missing = new SetupError(
    settings.DATABASE_URL
      ? 'DATABASE_URL names a database that holds no loyalty data. Check its name.'
      : `There is no database in ${settings.DATA_DIR}. Set DATA_DIR or DATABASE_URL as the server has it.`,
  );
  if (lacksEmbedded(settings)) throw missing;
  return withDatabase(settings, async (db) => {
    if ((await appliedMigrations(db)).length === 0) throw missing;
    return work(db);
  });
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
