import { createHmac, hash, randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { Db } from './database/schema';
import { publish } from './durable';
import type { Settings } from './settings';
import { SetupError } from './setup-error';

/** For values too long to guess, such as a device id or a till key. */
export const sha256 = (value: string): string => hash('sha256', value, 'base64url');

/** For values that could be guessed from a plain hash. `purpose` keeps one use's hashes apart from another's. */
export const keyedHash = (secret: string, purpose: string, value: string): string =>
  createHmac('sha256', secret).update(`${purpose}\n${value}`).digest('base64url');

const fingerprintOf = (secret: string): string => keyedHash(secret, 'fingerprint', '');

const secretFile = (dataDir: string): string => join(dataDir, 'app-secret');

/** APP_SECRET, or else the one kept beside the embedded database. */
export function givenSecret({ APP_SECRET, DATA_DIR }: Settings): string | undefined {
  const file = secretFile(DATA_DIR);
  return APP_SECRET ?? (existsSync(file) ? readFileSync(file, 'utf8').trim() : undefined);
}

export function keepSecret(dataDir: string, secret: string): void {
  const file = secretFile(dataDir);
  writeFileSync(`${file}.new`, secret, { mode: 0o600 });
  publish(`${file}.new`, file);
}

const savedFingerprint = async (db: Db): Promise<string | null> =>
  (await db.selectFrom('installation').select('secretFingerprint').executeTakeFirstOrThrow())
    .secretFingerprint;

/** The database's secret, which must be the one given. It writes nothing. */
export async function confirmSecret(settings: Settings, db: Db): Promise<string> {
  const secret = givenSecret(settings);
  if (secret && fingerprintOf(secret) === (await savedFingerprint(db))) return secret;
  throw new SetupError(
    'APP_SECRET is not the one that this database was created with, so no PIN would work. Set APP_SECRET to the original.',
  );
}

/** The first secret that a database meets is its secret for good: PINs and gift records depend on it. */
export async function loadSecret(settings: Settings, db: Db): Promise<string> {
  if (!(await savedFingerprint(db))) {
    if (!givenSecret(settings)) keepSecret(settings.DATA_DIR, randomBytes(32).toString('hex'));
    const fingerprint = fingerprintOf(givenSecret(settings) as string);
    await db
      .updateTable('installation')
      .set({ secretFingerprint: sql`coalesce(secret_fingerprint, ${fingerprint})` })
      .execute();
  }
  return confirmSecret(settings, db);
}
