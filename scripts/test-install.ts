import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { DEMO_PASSWORD } from '../apps/server/src/demo/seed';
import { xlsxOf } from '../apps/server/src/platform/sheets/xlsx.test-helper';
import { freePort } from './lib/postgres';
import { ROOT } from './lib/run';

// Installs the last commit as an operator would, from a tarball and from a git URL, and uses each.
const NAME = 'restaurant-chain-loyalty';
const BUILD_TOOLS = [
  'expo',
  'react',
  'react-native',
  'vite',
  'typescript',
  'tsdown',
  'tsx',
  'esbuild',
  '@loyalty',
];
const OFFICE = { email: 'office@example.com', password: 'office-password' };

const scratch = mkdtempSync(join(tmpdir(), 'loyalty-install-'));
// Without what `npm run` adds, the checkout's folders and tools are out of reach.
const env = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^npm_(config_local_prefix|package|lifecycle)/.test(name),
    ),
  ),
  PATH: process.env.PATH?.split(':')
    .filter((folder) => !folder.includes('node_modules'))
    .join(':'),
};

async function exec(cwd: string, program: string, args: string[], settings = {}): Promise<string> {
  return (await promisify(execFile)(program, args, { cwd, env: { ...env, ...settings }, maxBuffer: 2 ** 26 }))
    .stdout;
}

async function checkServing(folder: string, loyalty: string): Promise<void> {
  const port = await freePort();
  const settings = {
    PORT: String(port),
    DATA_DIR: 'restored',
    OFFICE_EMAIL: OFFICE.email,
    OFFICE_PASSWORD: OFFICE.password,
  };
  const server = spawn(loyalty, ['serve'], {
    cwd: folder,
    env: { PATH: env.PATH, ...settings },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(server, 'exit');
  async function read(path: string, init?: RequestInit): Promise<string> {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, init);
    assert.equal(response.status, 200, path);
    return response.text();
  }
  try {
    for (let tries = 0; !(await read('/api/health').catch(() => false)); tries++) {
      assert(server.exitCode === null && tries < 300, 'The server did not start.');
      await sleep(200);
    }
    assert.match(await read('/api/stores'), /見本店/);
    await read('/api/office/login', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(OFFICE),
    });
    const scripts = new Set<string>();
    for (const page of ['/', '/office', '/book/001', '/account']) {
      const script = /<script[^>]* src="(\/[^"]+)"/.exec(await read(page))?.[1];
      assert(script && !scripts.has(script), `${page} has no script of its own`);
      assert.doesNotMatch(await read(script), /^<!doctype/i);
      scripts.add(script);
    }
  } finally {
    server.kill();
  }
  assert.deepEqual(await exited, [0, null]);
}

async function checkInstall(label: string, source: string): Promise<void> {
  console.log(`Installing from ${label}…`);
  const folder = join(scratch, label);
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{ "private": true }');
  await exec(folder, 'npm', ['install', '--no-audit', '--no-fund', source]);

  assert.deepEqual(
    BUILD_TOOLS.filter((name) => existsSync(join(folder, 'node_modules', name))),
    [],
  );
  const dist = join(folder, 'node_modules', NAME, 'dist');
  assert(!existsSync(join(dist, '../apps')), 'The package holds source.');
  for (const file of readdirSync(dist).filter((name) => name.endsWith('js')))
    assert(!readFileSync(join(dist, file), 'utf8').includes(DEMO_PASSWORD), `${file} holds the demo.`);

  const loyalty = join(folder, 'node_modules/.bin/loyalty');
  const sheet = [
    ['code', 'name', 'address', 'lat', 'lng'],
    ['001', '見本店', '東京都新宿区見本1-2-3', '35.69', '139.7'],
  ];
  writeFileSync(join(folder, 'stores.xlsx'), xlsxOf(sheet));
  assert.match(await exec(folder, loyalty, ['--version']), /^\d+\.\d+\.\d+/);
  assert.match(await exec(folder, loyalty, ['--help']), /serve/);
  assert.match(await exec(folder, loyalty, ['import', 'stores', 'stores.xlsx']), /1 created/);
  assert(existsSync(join(folder, 'data')), 'The data is not in the working folder.');
  await exec(folder, loyalty, ['backup', 'first.backup']);
  await exec(folder, loyalty, ['restore', 'first.backup'], { DATA_DIR: 'restored' });
  await exec(folder, loyalty, ['audit'], { DATA_DIR: 'restored' });
  await checkServing(folder, loyalty);
  console.log(`The install from ${label} works.`);
}

try {
  const clone = join(scratch, 'clone');
  console.log('Packing a clone…');
  await exec(scratch, 'git', ['clone', '--quiet', ROOT, clone]);
  await exec(clone, 'npm', ['run', 'setup']);
  assert(!existsSync(join(clone, 'dist')), 'A plain install in the checkout ran the build.');
  await exec(clone, 'npm', ['pack', '--pack-destination', scratch]);
  await checkInstall(
    'tarball',
    join(scratch, readdirSync(scratch).find((name) => name.endsWith('.tgz')) ?? ''),
  );
  await checkInstall('git', `git+${pathToFileURL(clone).href}`);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
