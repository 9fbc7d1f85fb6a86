import { execFile } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { scratchFolder, throwawayDatabase } from '../../test/databases';

const database = await throwawayDatabase();
const folder = scratchFolder();
afterAll(async () => {
  await database.drop();
  rmSync(folder, { recursive: true });
});

function importStores(row, ...options) {
  const file = join(folder, '店舗 一覧.csv');
  writeFileSync(file, `code,name,address,lat,lng\n${row}`);
  const args = [
    '--import',
    'tsx',
    join(import.meta.dirname, '../main.ts'),
    'import',
    'stores',
    file,
    ...options,
  ];
  return new Promise((resolve) => {
    execFile(process.execPath, args, { env: database.env }, (error, stdout, stderr) =>
      resolve(`${error?.code ?? 0}: ${stdout}${stderr}`),
    );
  });
}

it(
  'names errors and fails, changes nothing on a dry run, and then imports',
  { timeout: 180_000 },
  async () => {
    const row = '001,見本店,東京都新宿区1,35.7,139.7';
    expect(await importStores(`${row}\n${row}`)).toMatch(/^1: Row 3, code: .*repeated/);
    expect(await importStores(row, '--dry-run')).toMatch(/^0: 1 created.*\nThis was a dry run/);
    expect(await importStores(row)).toBe('0: 1 created, 0 updated, 0 unchanged.\n');
  },
);
