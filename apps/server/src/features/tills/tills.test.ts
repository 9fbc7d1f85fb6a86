import {
  addTillKey,
  listTillKeys,
  revokeTillKey,
  sendReceipts,
  voidReceipt,
  voidTillReceipt,
} from '@loyalty/contract/office/tills';
import { scanReceipt } from '@loyalty/contract/receipts';
import { expect, it } from 'vitest';
import { atOnce, tally } from '../../../test/client';
import { newReceiptCode } from '../../../test/receipts';
import { addTestStore } from '../../../test/stores';
import { useServer } from '../../../test/use-server';

const server = await useServer();
const token = await server.officeToken();
const [store, otherStore] = [(await addTestStore(server)).code, (await addTestStore(server)).code];
const issue = () => server.ok(addTillKey, { token, body: { name: 'POS' } });
const { key } = await issue();

const receipt = (facts = {}) => ({
  code: newReceiptCode(),
  store,
  skewers: 6,
  visitedAt: '2027-01-05T19:30:15+09:00',
  ...facts,
});
const send = (receipts, as = key) => server.call(sendReceipts, { token: as, body: { receipts } });

it('shows a key once, and stops it when it is revoked', async () => {
  const till = await issue();
  expect((await send([receipt()], till.key)).status).toBe(200);
  const kept = [
    await server.ok(listTillKeys, { token }),
    await server.sql('select * from till_keys'),
    await server.sql('select * from changes'),
  ];
  expect(JSON.stringify([kept, server.logLines])).not.toContain(till.key);

  await server.ok(revokeTillKey, { token, params: till });
  expect((await send([receipt()], till.key)).status).toBe(401);
  expect((await send([receipt()])).status).toBe(200);
});

it('keeps till keys and sign-ins apart', async () => {
  expect((await send([receipt()], token)).status).toBe(401);
  expect((await server.call(listTillKeys, { token: key })).status).toBe(401);
});

it('takes repeats, in one batch or the next, as no change', async () => {
  const [first, second] = [receipt(), receipt()];
  expect((await send([first, first])).body).toEqual({ created: 1, unchanged: 1 });
  expect((await send([{ ...first, visitedAt: '2027-01-05T10:30:00Z' }, second])).body).toEqual({
    created: 1,
    unchanged: 1,
  });
  expect((await send([])).body).toEqual({ created: 0, unchanged: 0 });
});

it.each([{ skewers: 7 }, { store: otherStore }, { visitedAt: '2027-01-05T19:31:00+09:00' }])(
  'refuses the whole batch when a code comes again with %o',
  async (facts) => {
    const [known, fresh] = [receipt(), receipt()];
    await send([known]);
    const { status, body } = await send([fresh, { ...known, ...facts }, { ...fresh, ...facts }]);
    expect(status).toBe(422);
    expect(body.errors).toMatchObject([
      { index: 1, field: 'code' },
      { index: 2, field: 'code' },
    ]);
    expect((await send([fresh, known])).body).toEqual({ created: 1, unchanged: 1 });
  },
);

it('names an unknown branch and a visit in the future', async () => {
  const { body } = await send([
    receipt({ store: 'nowhere' }),
    receipt({ visitedAt: '2028-01-05T19:30:00+09:00' }),
  ]);
  expect(body).toMatchObject({
    code: 'RECEIPTS_REFUSED',
    errors: [
      { index: 0, field: 'store' },
      { index: 1, field: 'visitedAt' },
    ],
  });
});

it.each([
  { code: 1234567890123456 },
  { skewers: -1 },
  { skewers: 1e12 },
  { visitedAt: '2027-01-05T19:30:00' },
])('refuses %o', async (facts) => {
  expect((await send([receipt(facts)])).body.code).toBe('INVALID_INPUT');
});

it('saves full batches that arrive at once in opposite orders, once', async () => {
  const batch = Array.from({ length: 1000 }, () => receipt());
  const replies = await atOnce(4, (index) => send(index % 2 ? batch : batch.toReversed()));
  expect(replies.map(({ body }) => body.created).sort()).toEqual([0, 0, 0, 1000]);
  expect((await send([...batch, receipt()])).body.code).toBe('INVALID_INPUT');
});

it('lets one of ten tills have a code that all report at once with other facts', async () => {
  const code = newReceiptCode();
  expect(tally(await atOnce(10, (skewers) => send([receipt({ code, skewers })])))).toEqual({
    ok: 1,
    RECEIPTS_REFUSED: 9,
  });
});

it("lets a branch's key report and void for that branch alone", async () => {
  const own = await addTestStore(server, { name: '横浜店' });
  const till = await server.ok(addTillKey, { token, body: { name: 'POS', storeId: own.id } });
  expect((await server.ok(listTillKeys, { token })).items).toContainEqual(
    expect.objectContaining({ id: till.id, storeName: '横浜店' }),
  );
  const [here, elsewhere] = [receipt({ store: own.code }), receipt()];
  expect((await send([here, elsewhere], till.key)).body.errors).toEqual([
    { index: 1, field: 'store', message: 'This key is for another branch.' },
  ]);
  expect((await send([here], till.key)).body.created).toBe(1);
  expect((await send([elsewhere])).body.created).toBe(1);

  const voids = [here, elsewhere].map((body) => server.call(voidTillReceipt, { token: till.key, body }));
  expect((await Promise.all(voids)).map(({ body }) => body.code)).toEqual([undefined, 'NOT_RECOGNIZED']);
  const nowhere = { name: 'POS', storeId: crypto.randomUUID() };
  expect((await server.call(addTillKey, { token, body: nowhere })).body.code).toBe('NOT_FOUND');
});

it('voids a receipt once, on record, and sending it again does not bring it back', async () => {
  const [member, body] = [await server.member(), receipt()];
  expect((await server.call(voidReceipt, { token, body })).body.code).toBe('NOT_RECOGNIZED');
  await send([body]);
  expect(tally(await atOnce(3, () => server.call(voidReceipt, { token, body })))).toEqual({ ok: 3 });
  expect(await server.sql("select details from changes where action = 'receipt.void'")).toEqual([
    { details: { receiptCode: body.code } },
  ]);
  expect((await send([body])).body).toEqual({ created: 0, unchanged: 1 });
  expect((await server.call(scanReceipt, { token: member.token, body })).body.code).toBe('NOT_RECOGNIZED');
  expect(await server.sql('select from receipt_entries where receipt_code = $1', [body.code])).toEqual([]);
});

it('lets either the void or the scan succeed, never both', async () => {
  const member = await server.member();
  const [scanned, ...raced] = Array.from({ length: 20 }, () => receipt());
  await send([scanned, ...raced]);
  const scan = (body) => server.call(scanReceipt, { token: member.token, body });
  const withdraw = (body) => server.call(voidTillReceipt, { token: key, body });
  await scan(scanned);
  expect((await withdraw(scanned)).body.code).toBe('ALREADY_USED');
  for (const body of raced) expect(tally(await Promise.all([withdraw(body), scan(body)])).ok).toBe(1);
});
