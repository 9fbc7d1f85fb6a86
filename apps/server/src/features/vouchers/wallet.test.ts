import { playDraw } from '@loyalty/contract/draw';
import { listLedger } from '@loyalty/contract/ledger';
import { getVoucher, listVouchers } from '@loyalty/contract/vouchers';
import { DAY_MS, HOUR_MS, toMs } from '@loyalty/rules/jst';
import { expect, test } from 'vitest';
import { useServer } from '../../../test/use-server';

const server = await useServer();

async function everyItem(call, guest) {
  const items = [];
  let cursor;
  do {
    const page = await server.ok(call, { ...guest, query: { cursor } });
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
}

test('a voucher is expired from its expiry on, before and after the nightly job', async () => {
  const guest = await server.guest({ points: 10 });
  const { voucher } = await server.ok(playDraw, guest);
  const shown = async () => (await server.ok(getVoucher, { ...guest, params: voucher })).state;
  const stored = async () =>
    (await server.sql('select state from vouchers where id = $1', [voucher.id]))[0].state;

  server.setTime(toMs(voucher.expiresAt) - 1);
  await server.runJobs();
  expect([await shown(), await stored()]).toEqual(['usable', 'usable']);
  server.advance(1);
  expect([await shown(), await stored()]).toEqual(['expired', 'usable']);
  server.advance(DAY_MS);
  await server.runJobs();
  expect([await shown(), await stored()]).toEqual(['expired', 'expired']);
});

test('pages give each voucher once: the usable by soonest expiry, then the rest by latest', async () => {
  const guest = await server.guest({ points: 1300 });
  const won = [];
  for (let play = 0; play < 130; play++) {
    won.push((await server.ok(playDraw, guest)).voucher.id);
    server.advance(12 * HOUR_MS);
  }
  const listed = await everyItem(listVouchers, guest);
  expect(listed.map(({ id }) => id)).toEqual([...won.slice(71), ...won.slice(0, 71).reverse()]);
  expect(listed.filter(({ state }) => state === 'usable')).toHaveLength(59);
  expect((await everyItem(listLedger, guest)).map(({ delta }) => delta)).toEqual([
    ...Array(130).fill(-10),
    1300,
  ]);
});

test('a voucher keeps its terms when its template changes', async () => {
  const guest = await server.guest({ points: 10 });
  const { voucher } = await server.ok(playDraw, guest);
  await server.sql('update voucher_templates set face_value_yen = 1, min_spend_yen = 9999');
  expect(await server.ok(getVoucher, { ...guest, params: voucher })).toEqual(voucher);
});

test("another owner's voucher is not found", async () => {
  const { voucher } = await server.ok(playDraw, await server.guest({ points: 10 }));
  expect((await server.call(getVoucher, { ...(await server.guest()), params: voucher })).body.code).toBe(
    'NOT_FOUND',
  );
});

test('a made-up cursor is refused', async () => {
  const { status, body } = await server.call(listVouchers, {
    ...(await server.guest()),
    query: { cursor: 'abc' },
  });
  expect([status, body.code]).toEqual([400, 'INVALID_INPUT']);
});
