import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { freePort } from '../../../../scripts/lib/postgres';
import { atOnce } from '../../test/client';
import { POSTGRES_URL } from '../../test/databases';
import { startServer } from '../../test/server';
import { databaseForTest, serverForTest } from '../../test/use-database';
import { withDatabase } from '../commands/run';
import { MIGRATIONS } from './database/migrations';
import { readSettings } from './settings';

const APP_SECRET = 's'.repeat(32);

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a number from 0 to 65535'],
  [{ DATABASE_URL: 'postgres://db/app' }, 'APP_SECRET must be set along with DATABASE_URL'],
  [{ DATABASE_URL: 'mysql://db/app', APP_SECRET }, 'DATABASE_URL must look like postgres://'],
  [{ APP_SECRET: 'short' }, 'openssl rand -hex 32'],
  [{ PUBLIC_URL: 'https://app.example.jp' }, 'SMTP_URL must be set along with PUBLIC_URL'],
  [{ PUBLIC_URL: 'app.example.jp' }, 'such as https://app.example.jp'],
  [{ OFFICE_EMAIL: 'a@example.com' }, 'there is no default password'],
  [{ TRUST_PROXY: 'true' }, "TRUST_PROXY must list the proxy's addresses"],
  [{ RATE_LIMIT_SCALE: '0' }, 'RATE_LIMIT_SCALE must be a number above 0'],
])('the settings %o are refused with the fix', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});

test('an unreachable DATABASE_URL is named without its password', async () => {
  const DATABASE_URL = `postgres://app:hunter2@127.0.0.1:${await freePort()}/app`;
  const error = await startServer({ env: { DATABASE_URL, APP_SECRET } }).catch(String);
  expect(error).toMatch(/Cannot use DATABASE_URL .*ECONNREFUSED.* PostgreSQL is running/);
  expect(error).not.toContain('hunter2');
});

test('a newer database is refused untouched', async () => {
  const env = await databaseForTest();
  const run = (text: string) =>
    withDatabase(readSettings(env), async (db) => (await sql.raw(text).execute(db)).rows);
  await run(`create table migrations as select '9999-later' as name`);
  await expect(startServer({ env })).rejects.toThrow(/newer release .*9999-later/);
  expect(await run(`select tablename from pg_tables where schemaname = 'public'`)).toEqual([
    { tablename: 'migrations' },
  ]);
});

test('another APP_SECRET is refused, and the first still works', async () => {
  const env = await databaseForTest();
  await (await startServer({ env })).stop();
  await expect(startServer({ env: { ...env, APP_SECRET } })).rejects.toThrow(
    'Set APP_SECRET to the original',
  );
  await (await serverForTest({ env })).guest();
});

describe.runIf(POSTGRES_URL)('on PostgreSQL', () => {
  test.each([
    ['pathname', 'Create that database'],
    ['username', 'Check its user and password'],
  ])('a wrong %s in DATABASE_URL is named', async (part, fix) => {
    const DATABASE_URL = Object.assign(new URL(POSTGRES_URL), { [part]: 'mistyped' }).href;
    await expect(startServer({ env: { DATABASE_URL, APP_SECRET } })).rejects.toThrow(fix);
  });

  test('processes that start together migrate once', async () => {
    const env = await databaseForTest();
    const [server] = await atOnce(5, () => serverForTest({ env }));
    const counts = ['migrations', 'draw_prizes', 'office_users'].map(
      (table) => `(select count(*) from ${table})`,
    );
    const [row] = await server.sql(`select array[${counts}]::int[] as counts`);
    expect(row.counts).toEqual([Object.keys(MIGRATIONS).length, 4, 1]);
  });
});
