import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { signInOffice } from '@loyalty/contract/office/session';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { throwawayDatabase } from '../../test/databases';
import { startServer } from '../../test/server';

const database = await throwawayDatabase();
afterAll(() => database.drop());

function users(command, input = '', env = database.env) {
  const args = ['--import', 'tsx', join(import.meta.dirname, '../main.ts'), 'users', ...command.split(' ')];
  const { status, stdout, stderr } = spawnSync(process.execPath, args, { env, input });
  return `${status}: ${stdout}${stderr}`;
}

it('adds, lists, resets and removes users, but not the last', { timeout: 240_000 }, async () => {
  const [, password] = /^0: Added a@example.com.\nPassword: (\S{16})\n$/.exec(users('add A@example.com'));
  expect(users('remove a@example.com')).toBe('1: The last head-office user cannot be removed.\n');
  expect(users('add b@example.com --branch 999')).toBe('1: There is no branch with the code 999.\n');
  expect(users('add b@example.com --password-stdin', 'short\n')).toMatch(/^1: The password must/);
  users('add b@example.com');
  expect(users('reset-password b@example.com --password-stdin', 'chosen password\r\n')).toBe(
    '0: Reset the password of b@example.com.\n',
  );
  expect(users('list')).toBe('0: a@example.com\thead office\nb@example.com\thead office\n');

  const server = await startServer({ env: database.env });
  await server.ok(signInOffice, { body: { email: 'a@example.com', password } });
  await server.ok(signInOffice, { body: { email: 'b@example.com', password: 'chosen password' } });
  await server.stop();
  expect(users('remove a@example.com')).toBe('0: Removed a@example.com.\n');
});

it('says so when a mistyped DATA_DIR gives it a new database', () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'loyalty-users-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  expect(users('add a@example.com', '', { DATA_DIR })).toContain(`Starting a new database in ${DATA_DIR}.`);
});
