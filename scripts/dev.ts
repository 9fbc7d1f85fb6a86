import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { dirname, join } from 'node:path';
import { ROOT } from './lib/run';

const PRIVATE_ADDRESS = /^(?:192\.168|10|172\.(?:1[6-9]|2\d|3[01]))\./;
const VIRTUAL_ADAPTER = /^(?:docker|br-|bridge|veth|virbr|vmnet|vbox|virtualbox|vmware|u?tun|tap|wg|ppp)/i;

/** This computer's address on the local network, which is the one that a phone can reach. */
function localAddress(): string | undefined {
  return Object.entries(networkInterfaces())
    .flatMap(([adapter, addresses = []]) => (VIRTUAL_ADAPTER.test(adapter) ? [] : addresses))
    .map(({ address }) => address)
    .find((address) => PRIVATE_ADDRESS.test(address));
}

const { PORT = '3000', APP_PORT = '8081', PAGES_PORT = '5173' } = process.env;
const host = process.env.DEV_HOST || localAddress() || '127.0.0.1';
const isShared = host !== '127.0.0.1';
const serverAddress = `http://${host}:${PORT}`;

const binOf = (name: string, path: string): string =>
  join(dirname(createRequire(import.meta.url).resolve(`${name}/package.json`)), path);

function start(folder: string, args: string[], input: 'inherit' | 'ignore' = 'ignore'): ChildProcess {
  return spawn(process.execPath, args, {
    cwd: join(ROOT, folder),
    stdio: [input, 'inherit', 'inherit'],
    env: { ...process.env, PORT, EXPO_PUBLIC_API_URL: serverAddress, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  });
}

console.log(
  isShared
    ? `The app will call ${serverAddress}. If your phone is on another network, set DEV_HOST.\n` +
        "Anyone on this network can reach the demo, with the demo's sign-ins."
    : `The app will call ${serverAddress}, which no phone can reach. Set DEV_HOST to an address that one can.`,
);

// prettier-ignore
const children = [
  start('.', [binOf('tsx', 'dist/cli.mjs'), 'watch', '--clear-screen=false', 'apps/server/src/demo/dev.ts', host, APP_PORT, PAGES_PORT]),
  start('apps/web', [binOf('vite', 'bin/vite.js'), '--host', isShared ? '0.0.0.0' : host, '--port', PAGES_PORT, '--strictPort', '--logLevel', 'warn']),
  // Expo has the keyboard, for its menu.
  start('apps/mobile', [binOf('expo', 'bin/cli'), 'start', '--port', APP_PORT], 'inherit'),
];

const stopAll = (): void => children.forEach((child) => child.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopAll);
const [status] = await Promise.race(children.map((child) => once(child, 'exit')));
stopAll();
process.exitCode = status ?? 0;
