import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { SetupError } from '../setup-error';

/** Two engines on one folder lose rows. This lock is the operating system's, so it dies with its process. */
export function lockFolder(folder: string): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const descriptor = openSync(join(folder, 'lock'), 'a+');
  if (!tryLock(descriptor)) {
    closeSync(descriptor);
    throw new SetupError(
      `Another process is using the database in ${folder}. Stop it first, or set DATABASE_URL to share PostgreSQL between processes.`,
    );
  }
  return () => closeSync(descriptor);
}
