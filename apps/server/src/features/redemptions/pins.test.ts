import { randomUUID } from 'node:crypto';
import { generatePins, setPin } from '@loyalty/contract/office/pins';
import { closeDownStore } from '@loyalty/contract/office/stores';
import { listStores } from '@loyalty/contract/stores';
import { expect, test } from 'vitest';
import { atOnce } from '../../../test/client';
import { storeWithPin, tryRedeem, voucherHolder } from '../../../test/redemptions';
import { branchSignIn } from '../../../test/reservations';
import { addTestStore } from '../../../test/stores';
import { useServer } from '../../../test/use-server';

const server = await useServer();
const token = await server.officeToken();

const outcomeAt = async (store, pin) =>
  (await tryRedeem(server, await voucherHolder(server), store, { pin })).body.code ?? 'used';

test('a new PIN ends the old one at once', async () => {
  const store = await storeWithPin(server);
  await server.ok(setPin, { token, params: store, body: { pin: '００７０' } });
  expect([await outcomeAt(store, '1234'), await outcomeAt(store, '0070')]).toEqual(['PIN_INCORRECT', 'used']);
});

test('missing PINs are generated once, even when two people ask together', async () => {
  const kept = await storeWithPin(server);
  const [first, second, closed] = [
    await addTestStore(server),
    await addTestStore(server),
    await addTestStore(server),
  ];
  await server.ok(closeDownStore, { token, params: closed });
  await server.ok(listStores);

  server.rig(1111, 1234, 4321, 2020, 42, 9051);
  const lists = await atOnce(2, () => server.ok(generatePins, { token, body: {} }));
  expect(lists.flatMap(({ items }) => items)).toEqual([
    { storeId: first.id, code: first.code, name: first.name, pin: '0042' },
    { storeId: second.id, code: second.code, name: second.name, pin: '9051' },
  ]);
  expect([await outcomeAt(first, '0042'), await outcomeAt(kept, '1234')]).toEqual(['used', 'used']);
  expect((await server.ok(listStores)).items.filter((store) => !store.acceptsVouchers)).toEqual([]);
});

test('named branches get new PINs, all or none', async () => {
  const store = await storeWithPin(server);
  const refused = await server.call(generatePins, { token, body: { storeIds: [store.id, randomUUID()] } });
  expect([refused.status, await outcomeAt(store, '1234')]).toEqual([404, 'used']);
  const { items } = await server.ok(generatePins, { token, body: { storeIds: [store.id, store.id] } });
  expect(await outcomeAt(store, items[0].pin)).toBe('used');
});

test('a branch sign-in sets no PIN, not even its own', async () => {
  const store = await addTestStore(server);
  const branch = await branchSignIn(server, store.id);
  expect((await server.call(setPin, { ...branch, params: store, body: { pin: '1111' } })).status).toBe(403);
  expect((await server.call(generatePins, { ...branch, body: {} })).status).toBe(403);
});
