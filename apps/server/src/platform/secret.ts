import { createHmac, hash, randomBytes } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { Db } from './database/schema';
import type { Settings } from './settings';
import { SetupError } from './setup-error';

/** For values too long to guess, such as a device id or a till key. */
export const sha256 = (value: string): string => hash('sha256', value, 'base64url');

/** For values that could be guessed from a plain hash. `purpose` keeps one use's hashes apart from another's. */
export const keyedHash = (secret: string, purpose: string, value: string): string =>
  createHmac('sha256', secret).update(`${purpose}\n${value}`).digest('base64url');

export const secretFile = (dataDir: string): string => join(dataDir, 'app-secret');

function keptSecret(dataDir: string): string {
  const file = secretFile(dataDir);
  if (!existsSync(file)) {
    writeFileSync(`${file}.new`, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
    renameSync(`${file}.new`, file);
  }
  return readFileSync(file, 'utf8').trim();
}

/** The first secret that a database meets is its secret for good: PINs and gift records depend on it. */
export async function loadSecret(settings: Settings, db: Db): Promise<string> {
  const secret = settings.APP_SECRET ?? keptSecret(settings.DATA_DIR);
  const fingerprint = keyedHash(secret, 'fingerprint', '');
  const { secretFingerprint } = await db
    .updateTable('installation')
    .set({ secretFingerprint: sql`coalesce(secret_fingerprint, ${fingerprint})` })
    .returning('secretFingerprint')
    .executeTakeFirstOrThrow();
  if (secretFingerprint !== fingerprint) {
    throw new SetupError(
      'APP_SECRET is not the one that this database was created with, so no PIN would work. Set APP_SECRET to the original.',
    );
  }
  return secret;
}
