import fs from 'node:fs';
import { join, relative } from 'node:path';
import { spinRoulette } from '@loyalty/contract/roulette';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { scratchFolder } from '../../../test/databases';
import { startServer } from '../../../test/server';
import { tidyEmbedded } from './upkeep';

const dataDir = scratchFolder();
const pathOf = new Map<number, string>();
const { openSync, fsyncSync } = fs;
let synced: string[] = [];
vi.spyOn(fs, 'openSync').mockImplementation((path, ...rest) => {
  const descriptor = openSync(path, ...rest);
  pathOf.set(descriptor, relative(dataDir, String(path)));
  return descriptor;
});
vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
  synced.push(pathOf.get(descriptor));
  fsyncSync(descriptor);
});

const server = await startServer({ env: { DATA_DIR: dataDir } });
const syncedAtCreation = [...synced];
afterAll(async () => {
  await server.stop();
  fs.rmSync(dataDir, { recursive: true });
});

test('a new database, its secret and their folders reach the disk', () => {
  const expected = [
    'postgres.new/PG_VERSION',
    'postgres.new/base/1/1259',
    'postgres.new/base',
    'app-secret.new',
    '',
  ];
  expect(syncedAtCreation).toEqual(expect.arrayContaining(expected));
  expect(fs.statSync(join(dataDir, 'app-secret')).mode & 0o777).toBe(0o600);
});

test('each write syncs the log before it is answered', async () => {
  for (let count = 0; count < 5; count++) {
    const guest = await server.guest();
    synced = [];
    await server.ok(spinRoulette, guest);
    expect(synced).toContainEqual(expect.stringMatching(/^postgres\/pg_wal\/0/));
  }
});

test('a checkpoint syncs the tables, the control file and folders', async () => {
  await server.guest();
  const [{ path }] = await server.sql(`select pg_relation_filepath('owners') as path`);
  synced = [];
  await tidyEmbedded(server.context.db);
  expect(synced).toEqual(
    expect.arrayContaining([`postgres/${path}`, 'postgres/global/pg_control', 'postgres/pg_xact']),
  );
});

test('upkeep keeps a busy table and the log from growing', async () => {
  await server.sql(`create table churn as select repeat('x', 1000) as text from generate_series(1, 12000)`);
  const sizes = [];
  for (let round = 0; round < 12; round++) {
    await server.sql('update churn set text = text');
    await tidyEmbedded(server.context.db);
    sizes.push((await server.sql(`select pg_relation_size('churn') as bytes`))[0].bytes);
  }
  expect(sizes.at(-1)).toBeLessThan(sizes[0] * 1.5);
  const [{ written }] = await server.sql(`select (pg_current_wal_lsn() - '0/0') / 16777216 as written`);
  const segments = fs.readdirSync(join(dataDir, 'postgres/pg_wal')).filter((name) => name.startsWith('0'));
  expect(written).toBeGreaterThan(12);
  expect(segments.length).toBeLessThanOrEqual(6);
});

test('a second server on the folder is refused, and the first carries on', async () => {
  await expect(startServer({ env: { DATA_DIR: dataDir } })).rejects.toThrow(
    /Another process is using .* Stop it first/,
  );
  await server.ok(spinRoulette, await server.guest());
});

test('a folder that cannot be written is named', async () => {
  const folder = scratchFolder();
  onTestFinished(() => fs.rmSync(folder, { recursive: true }));
  fs.writeFileSync(join(folder, 'file'), '');
  await expect(startServer({ env: { DATA_DIR: join(folder, 'file/data') } })).rejects.toThrow('Set DATA_DIR');
});
