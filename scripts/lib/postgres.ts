import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { findProgram } from './run';

const exec = promisify(execFile);
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

interface Postgres {
  url: string;
  /** Stops it without a checkpoint, as a crash would, and starts it again. */
  crashAndRestart(): Promise<void>;
  stop(): Promise<void>;
}

export function postgresProgram(name: string): string {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort().reverse() : [];
  const path = findProgram(
    [name],
    versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  );
  if (!path)
    throw new Error(
      `This needs PostgreSQL 15 or later, but ${name} was not found (apt-get install postgresql).`,
    );
  return path;
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
async function unprivilegedUser(): Promise<{ uid: number; gid: number } | null> {
  if (process.getuid?.() !== 0) return null;
  const id = async (flag: string): Promise<number> => Number((await exec('id', [flag, 'nobody'])).stdout);
  return { uid: await id('-u'), gid: await id('-g') };
}

/** A new PostgreSQL on loopback, in a temporary folder. `settings` are lines such as `shared_buffers=1GB`. */
export async function startPostgres(settings: string[] = []): Promise<Postgres> {
  const [initdb, pgCtl] = [postgresProgram('initdb'), postgresProgram('pg_ctl')];
  const folder = mkdtempSync(join(tmpdir(), 'loyalty-postgres-'));
  const user = await unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder };
  const port = await freePort();
  const serverOptions = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    'max_connections=300',
  ]
    .concat(settings)
    .map((setting) => `-c ${setting}`)
    .join(' ');
  const control = async (...args: string[]): Promise<void> =>
    void (await exec(pgCtl, ['-D', 'data', '-l', 'log', '-o', serverOptions, '-w', ...args], options));

  await exec(
    initdb,
    ['-D', 'data', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync'],
    options,
  );
  await control('start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async crashAndRestart() {
      await control('stop', '-m', 'immediate');
      await control('start');
    },
    async stop() {
      await control('stop', '-m', 'immediate');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
