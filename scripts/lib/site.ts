import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { npm } from './run';

const COMPRESSIBLE = /\.(js|css|html|svg|json|ttf)$/;

/** The app's web export with the web pages in `pages/`, and a gzipped twin of each text file. */
export async function buildSite(folder: string): Promise<void> {
  await rm(folder, { recursive: true, force: true });
  await npm(['run', '--silent', 'export:web', '-w', 'apps/mobile', '--', '--output-dir', folder]);
  await npm(['run', '--silent', 'build', '-w', 'apps/web', '--', '--outDir', join(folder, 'pages')]);
  for (const name of await readdir(folder, { recursive: true })) {
    if (!COMPRESSIBLE.test(name)) continue;
    const file = join(folder, name);
    await writeFile(`${file}.gz`, await promisify(gzip)(await readFile(file), { level: 9 }));
  }
}
