import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { signInMember } from '@loyalty/contract/accounts';
import { addNews } from '@loyalty/contract/office/news';
import { getMe } from '@loyalty/contract/owner';
import { scanReceipt } from '@loyalty/contract/receipts';
import { afterAll, expect, test } from 'vitest';
import { allRows } from '../../test/all-rows';
import { embeddedDatabase, scratchFolder } from '../../test/databases';
import { tryRedeem } from '../../test/redemptions';
import { becomeRegular, HOLDINGS_SQL, openForBusiness } from '../../test/regular';
import { startServer } from '../../test/server';
import { databaseForTest, serverForTest } from '../../test/use-database';
import { withDatabase, withExistingDatabase } from '../commands/run';
import { readSettings } from '../platform/settings';
import { audit } from './audit';
import { backUp } from './backup';
import { restore } from './restore';

const folder = scratchFolder();
const file = join(folder, 'first.backup');
// The source is always embedded, so on PostgreSQL these tests are the move to it.
const source = await embeddedDatabase();
const old = await startServer({ env: source.env, demo: true });
afterAll(async () => {
  await old.stop();
  await source.drop();
  rmSync(folder, { recursive: true });
});

const business = await openForBusiness(old.ok, await old.officeToken(), old.now());
const regular = await becomeRegular(old.ok, business, old.now());
const awkward = '\\restrict x\n\\.\n"(a,b)" {c} \'d\' \\N NULL\t\u2028髙😀';
await old.ok(addNews, {
  token: business.officeToken,
  body: { category: 'menu', title: 'NULL', body: awkward },
});
await old.sql(
  `insert into limit_counters select 'key' || n, n, '2027-01-01 00:00:00.123456Z' from generate_series(1, 4500) n`,
);
const { db, secret } = old.context;
await backUp(db, secret, file);
const original = await allRows(db);

const secretIn = (backup: string) =>
  JSON.parse(gunzipSync(readFileSync(backup)).toString().split('\n')[0]).secret;
async function emptyTarget(backup = file) {
  const env = await databaseForTest();
  return env.DATABASE_URL ? { ...env, APP_SECRET: secretIn(backup) } : env;
}
const restoreInto = (env, backup = file, onProgress = () => {}) =>
  withDatabase(readSettings(env), (target) => restore(target, readSettings(env), backup, onProgress));
const rowsIn = (env) => withDatabase(readSettings(env), allRows);

test('a restore gives back every row, and tokens, PINs and counters carry on', async () => {
  const env = await emptyTarget();
  await restoreInto(env);
  expect(await rowsIn(env)).toEqual(original);
  await expect(restoreInto(env)).rejects.toThrow('a restore overwrites nothing');

  const server = await serverForTest({ env });
  expect((await server.ok(getMe, regular)).pointBalance).toBe(regular.holds.points);
  await becomeRegular(server.ok, business, server.now());
  expect(await audit(server.context.db, server.now())).toEqual([]);
  const repeats = await server.sql(
    'select from redemptions group by confirmation_number having count(*) > 1',
  );
  expect(repeats).toEqual([]);
});

test('a backup is private, never overwrites, and leaves nothing when stopped', async () => {
  expect(statSync(file).mode & 0o777).toBe(0o600);
  await expect(backUp(db, secret, file)).rejects.toThrow('exists already');
  await expect(backUp(db, secret, join(folder, 'no/such'))).rejects.toThrow('Cannot write');
  const stopping = new AbortController();
  const stopped = backUp(db, secret, join(folder, 'stopped'), {
    signal: stopping.signal,
    onProgress: () => stopping.abort(),
  });
  await expect(stopped).rejects.toThrow('aborted');
  expect(readdirSync(folder)).toEqual(['first.backup']);
});

test('a mistyped DATA_DIR is not backed up as an empty chain', async () => {
  const DATA_DIR = join(folder, 'mistyped');
  await expect(withExistingDatabase(readSettings({ DATA_DIR }), allRows)).rejects.toThrow(
    'There is no database',
  );
  expect(existsSync(DATA_DIR)).toBe(false);
});

test('a restore that fails or is cut short leaves the database empty, and can be run again', async () => {
  const env = await emptyTarget();
  const bytes = readFileSync(file);
  const text = gunzipSync(bytes).toString();
  const bad = join(folder, 'bad');
  for (const [content, message] of [
    [bytes.subarray(0, -4), 'damaged'],
    [Buffer.from(bytes).fill(0, 9000, 9004), 'damaged'],
    [gzipSync(text.slice(0, text.lastIndexOf('{"kind":"end"'))), 'damaged'],
    ['code,name\n', 'not a backup'],
    ['', 'not a backup'],
    [gzipSync(text.replace('"migrations":{', '"migrations":{"9999-later":"",')), 'newer release'],
  ] as const) {
    writeFileSync(bad, content);
    await expect(restoreInto(env, bad)).rejects.toThrow(message);
  }
  await expect(restoreInto(env, join(folder, 'absent'))).rejects.toThrow('Cannot read');
  await expect(restoreInto({ ...env, APP_SECRET: 'x'.repeat(32) })).rejects.toThrow(
    'APP_SECRET is not the one',
  );
  await expect(restoreInto(env, file, () => expect.fail('cut short'))).rejects.toThrow('cut short');
  expect(await rowsIn(env)).toEqual({});
  await restoreInto(env);
  expect(await rowsIn(env)).toEqual(original);
});

const RELEASES = join(import.meta.dirname, '../../test/releases');
const SCHEMA_SQL = `
  select concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default) from information_schema.columns
  where table_schema = 'public' union all select indexdef from pg_indexes where schemaname = 'public'`;

test.each(readdirSync(RELEASES).filter((name) => name.endsWith('.backup')))(
  'the data of %s opens whole',
  async (name) => {
    const backup = join(RELEASES, name);
    const facts = JSON.parse(readFileSync(backup.replace(/backup$/, 'json'), 'utf8'));
    const env = await emptyTarget(backup);
    await restoreInto(env, backup);
    const counts = Object.entries(await rowsIn(env)).map(([table, rows]) => [table, rows.length]);
    expect(Object.fromEntries(counts)).toEqual(facts.rows);

    const server = await serverForTest({ env, now: facts.now });
    const schemaOf = async ({ sql }) => (await sql(SCHEMA_SQL)).map(({ concatWs }) => concatWs).sort();
    expect(await schemaOf(server), 'A released migration was edited').toEqual(await schemaOf(old));
    expect(await server.sql(HOLDINGS_SQL)).toContainEqual({ email: facts.email, holds: facts.holds });
    const { token } = await server.ok(signInMember, { body: facts });
    expect((await server.call(scanReceipt, { token, body: facts })).body.code).toBe('ALREADY_USED');
    const voucher = { id: facts.holds.won.find((id) => !facts.holds.used.includes(id)) };
    expect((await tryRedeem(server, { token, voucher }, { id: facts.storeId })).status).toBe(200);
    expect(await audit(server.context.db, server.now())).toEqual([]);
  },
);
