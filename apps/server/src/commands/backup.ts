import { Command } from 'commander';
import { backUp } from '../operations/backup';
import type { Progress } from '../operations/backup-file';
import { restore } from '../operations/restore';
import { confirmSecret } from '../platform/secret';
import { readSettings } from '../platform/settings';
import { SetupError } from '../platform/setup-error';
import { withDatabase, withExistingDatabase } from './run';

const PROGRESS_EVERY_MS = 2000;

function rowCounter(): { onProgress: Progress; total(): string } {
  let rows = 0;
  let shownAt = performance.now();
  const total = (): string => `${rows.toLocaleString('en')} rows`;
  return {
    total,
    onProgress(table, batch) {
      rows += batch;
      if (performance.now() - shownAt < PROGRESS_EVERY_MS) return;
      shownAt = performance.now();
      console.error(`${total()} so far, now in ${table}`);
    },
  };
}

export const backupCommand = new Command('backup')
  .description('write all data and APP_SECRET to one file; with the embedded database, stop the server first')
  .argument('<file>', 'a new file, such as 2027-01-06.backup')
  .action(async (file: string) => {
    const settings = readSettings(process.env);
    const { onProgress, total } = rowCounter();
    const stopping = new AbortController();
    for (const name of ['SIGINT', 'SIGTERM']) process.once(name, () => stopping.abort());
    const { signal } = stopping;
    await withExistingDatabase(settings, async (db) =>
      backUp(db, await confirmSecret(settings, db), file, { onProgress, signal }),
    ).catch((error: unknown) => {
      throw signal.aborted ? new SetupError('Stopped. No backup was written.') : error;
    });
    console.log(
      `Backed up ${total()} to ${file}. It holds APP_SECRET and personal data, so keep it private.`,
    );
  });

export const restoreCommand = new Command('restore')
  .description('load a backup into a new DATA_DIR, or into the empty database at DATABASE_URL')
  .argument('<file>', 'a file written by `loyalty backup`')
  .action(async (file: string) => {
    const settings = readSettings(process.env);
    const { onProgress, total } = rowCounter();
    console.error(`Checking ${file}`);
    await withDatabase(settings, (db) => restore(db, settings, file, onProgress));
    console.log(`Restored ${total()}.`);
  });
