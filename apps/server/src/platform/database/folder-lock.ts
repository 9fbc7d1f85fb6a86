import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { SetupError } from '../setup-error';

export const clusterFolder = (dataDir: string): string => join(dataDir, 'postgres');

function openLockFile(folder: string): number {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    return openSync(join(folder, 'lock'), 'a+');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot write in ${folder} (${code}). Set DATA_DIR to a folder that this user may write in.`,
    );
  }
}

/** Two engines on one folder lose rows. This lock is the operating system's, so it dies with its process. */
export function lockFolder(folder: string): () => void {
  const descriptor = openLockFile(folder);
  if (!tryLock(descriptor)) {
    closeSync(descriptor);
    throw new SetupError(
      `Another process is using the database in ${folder}. Stop it first, or set DATABASE_URL to share PostgreSQL between processes.`,
    );
  }
  return () => closeSync(descriptor);
}
