import { randomUUID } from 'node:crypto';
import { cpSync, existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import pg from 'pg';
import { openEmbedded } from '../src/platform/database/embedded';

/** Set by `npm run test:postgres`. Without it, tests use the embedded database. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

const TEMPLATE = join(import.meta.dirname, '../../../node_modules/.cache/empty-database');

export const scratchFolder = () => mkdtempSync(join(tmpdir(), 'loyalty-test-'));

// Creating a cluster takes seconds, and copying one takes a moment.
async function emptyCluster() {
  if (!existsSync(TEMPLATE)) {
    mkdirSync(dirname(TEMPLATE), { recursive: true });
    const folder = mkdtempSync(TEMPLATE);
    await (await openEmbedded(folder)).close();
    if (existsSync(TEMPLATE)) rmSync(folder, { recursive: true });
    else renameSync(folder, TEMPLATE);
  }
  return TEMPLATE;
}

export async function embeddedDatabase() {
  const folder = scratchFolder();
  cpSync(await emptyCluster(), folder, { recursive: true });
  return { env: { DATA_DIR: folder }, drop: async () => rmSync(folder, { recursive: true, force: true }) };
}

export async function postgresDatabase(serverUrl: string) {
  async function administer(command: string) {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(command).finally(() => client.end());
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    env: { DATABASE_URL: url.href, APP_SECRET: `secret-of-${name}` },
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

/** An empty database, and the settings that name it. */
export const throwawayDatabase = (): Promise<{ env: Record<string, string>; drop(): Promise<void> }> =>
  POSTGRES_URL ? postgresDatabase(POSTGRES_URL) : embeddedDatabase();
