import { once } from 'node:events';
import { request } from 'node:http';
import { getHealth } from '@loyalty/contract/chain';
import { callUrl } from '@loyalty/contract/call';
import { uploadNewsImage } from '@loyalty/contract/office/news';
import { importStores } from '@loyalty/contract/office/stores';
import { importReceipts } from '@loyalty/contract/office/tills';
import { signInGuest } from '@loyalty/contract/owner';
import sharp from 'sharp';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { xlsxOf } from '../apps/server/src/platform/sheets/xlsx.test-helper';
import { send } from '../apps/server/test/client';
import { install } from '../scripts/lib/installation';

// Caps, far above what a refusal takes and far below what accepting any of these would.
const CAP_MB = 600;
const options = { timeout: 25_000 };
const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const MB = 2 ** 20;

const installation = await install(null);
const server = await installation.serve();
afterAll(() => server.stop('SIGKILL').then(installation.remove));

/** Kills the server, which fails the test, if it grows by more than the cap. */
async function capMemory() {
  const limit = (await server.residentMb()) + CAP_MB;
  const watch = setInterval(
    async () => (await server.residentMb().catch(() => 0)) > limit && server.stop('SIGKILL'),
    50,
  );
  onTestFinished(() => clearInterval(watch));
}

test.each([
  ['JSON', signInGuest, 'application/json'],
  ['a branch sheet', importStores, 'text/csv'],
  ['a receipt sheet', importReceipts, 'text/csv'],
  ['an image', uploadNewsImage, 'image/png'],
])('%s that never ends is cut off', options, async (_, call, type) => {
  await capMemory();
  const headers = { 'content-type': type, authorization: `Bearer ${server.officeToken}` };

  const declared = request(server.origin + callUrl(call), {
    method: 'POST',
    headers: { ...headers, 'content-length': 4000 * MB },
  });
  declared.on('error', () => {}).flushHeaders();
  expect((await once(declared, 'response'))[0].statusCode).toBe(413);
  declared.destroy();

  const endless = request(server.origin + callUrl(call), { method: 'POST', headers });
  let sentMb = 0;
  const pour = () =>
    endless.write(
      Buffer.alloc(MB, ' '),
      (error) => error || endless.destroyed || (sentMb++, setImmediate(pour)),
    );
  pour();
  // The server hangs up as it refuses, which a sender may notice before the refusal itself.
  const outcome = await new Promise((resolve) =>
    endless
      .on('response', ({ statusCode }) => resolve(statusCode))
      .on('error', (error: any) => resolve(error.code)),
  );
  endless.destroy();
  expect([413, 'EPIPE', 'ECONNRESET']).toContain(outcome);
  expect(sentMb).toBeLessThan(64);
  await server.ok(getHealth);
});

const hugePng = await sharp({ create: { width: 15_000, height: 15_000, channels: 3, background: 'white' } })
  .png({ compressionLevel: 3 })
  .toBuffer();

test.each([
  ['four million rows', importStores, 'text/csv', `code\n${'1\n'.repeat(4_000_000)}`, /more than .* rows/],
  ['nine million columns', importReceipts, 'text/csv', `code${','.repeat(9_000_000)}x\n`, /too large/],
  ['a workbook that unpacks to 200 MB', importStores, XLSX, xlsxOf(' '.repeat(200 * MB)), /too large/],
  [
    'a workbook with one cell in the far corner',
    importStores,
    XLSX,
    xlsxOf('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
    /too large|rows/,
  ],
  ['a small file of 225 megapixels', uploadNewsImage, 'image/png', hugePng, /IMAGE_TOO_LARGE/],
])('%s is refused', options, async (_, call, type, file, reason) => {
  await capMemory();
  const { status, body } = await send(server.origin, call, { token: server.officeToken, type, file });
  expect([413, 422]).toContain(status);
  expect(JSON.stringify(body)).toMatch(reason);
  await server.ok(getHealth);
});
