import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';

const folder = mkdtempSync(join(tmpdir(), 'loyalty-pages-'));
afterAll(() => rmSync(folder, { recursive: true }));
execFileSync('npm', ['run', 'build', '--', '--outDir', folder, '--sourcemap', 'hidden'], {
  cwd: import.meta.dirname,
  env: { ...process.env, NODE_ENV: 'production' },
});

const read = (file: string) => readFileSync(join(folder, file), 'utf8');

/** A page and every file that it can load, at once or later. */
function filesOf(page: string) {
  const files = new Set([page]);
  for (const file of files) {
    for (const [name] of read(file).matchAll(/(?<=\/)[\w.-]+-[\w-]{8}\.(?:js|css)/g))
      files.add(`assets/${name}`);
  }
  return [...files];
}

const sourcesOf = (page: string): string[] =>
  filesOf(page)
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => JSON.parse(read(`${file}.map`)).sources);

test('the booking page weighs under 120 KB gzip', () => {
  const files = filesOf('book.html');
  expect(files.map((file) => file.split('.').at(-1))).toEqual(expect.arrayContaining(['js', 'css']));
  expect(files.reduce((sum, file) => sum + gzipSync(read(file)).length, 0)).toBeLessThan(120_000);
});

test("the booking page holds none of the console's code", () => {
  const isConsole = (source: string) => /\/src\/(office\/|locales\/office)/.test(source);
  expect(sourcesOf('office.html').some(isConsole)).toBe(true);
  expect(sourcesOf('book.html').some((source) => source.endsWith('BookingForm.tsx'))).toBe(true);
  expect(sourcesOf('book.html').filter(isConsole)).toEqual([]);
});
