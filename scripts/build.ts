import { join } from 'node:path';
import { build } from 'tsdown';
import { ROOT } from './lib/run';
import { buildSite } from './lib/site';

// The workspaces are bundled in. The root package's dependencies stay outside, for npm to install.
await build({
  config: false,
  cwd: ROOT,
  entry: { loyalty: 'apps/server/src/main.ts' },
  // Started as a worker thread, by its file name.
  copy: ['apps/server/src/platform/sheets/cells-worker.js'],
  outDir: 'dist',
  platform: 'node',
  target: 'node20',
  dts: false,
  logLevel: 'warn',
});
await buildSite(join(ROOT, 'dist/site'));
