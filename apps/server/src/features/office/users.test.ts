import { setDrawPaused } from '@loyalty/contract/office/draw';
import { getOfficeUser, signInOffice } from '@loyalty/contract/office/session';
import {
  addOfficeUser,
  listChanges,
  listOfficeUsers,
  removeOfficeUser,
  setOfficePassword,
} from '@loyalty/contract/office/users';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { atOnce, tally } from '../../../test/client';
import { addTestStore } from '../../../test/stores';
import { useServer } from '../../../test/use-server';

const server = await useServer();
const token = await server.officeToken();
const store = await addTestStore(server);
const password = 'first-password';
const refusal = async (call, sent) => (await server.call(call, { token, ...sent })).body.code;

async function addAndSignIn(email, storeId) {
  await server.ok(addOfficeUser, { token, body: { email, password, storeId } });
  return server.ok(signInOffice, { body: { email, password } });
}

it('adds a branch sign-in, which cannot manage users or read the record', async () => {
  const branch = await addAndSignIn('branch@example.com', store.id);
  expect((await server.ok(listOfficeUsers, { token })).items).toMatchObject([
    { email: 'office@example.com', storeId: null },
    { email: 'branch@example.com', storeName: store.name },
  ]);
  const body = { email: 'boss@example.com', password, storeId: null };
  for (const [call, sent] of [
    [listOfficeUsers],
    [listChanges],
    [removeOfficeUser],
    [addOfficeUser, body],
    [setOfficePassword, body],
  ])
    expect(await refusal(call, { token: branch.token, params: branch.user, body: sent })).toBe('FORBIDDEN');
});

it('refuses a taken address, an unknown branch or user, and a role left unsaid', async () => {
  const body = { email: 'new@example.com', password };
  expect(
    await refusal(addOfficeUser, { body: { password, email: 'Office@example.com', storeId: null } }),
  ).toBe('EMAIL_TAKEN');
  expect(await refusal(addOfficeUser, { body: { ...body, storeId: randomUUID() } })).toBe('NOT_FOUND');
  expect(await refusal(addOfficeUser, { body })).toBe('INVALID_INPUT');
  expect(await refusal(removeOfficeUser, { params: { id: randomUUID() } })).toBe('NOT_FOUND');
});

it('signs a user out on a reset and on removal, and records each without the password', async () => {
  const email = 'leaver@example.com';
  const first = await addAndSignIn(email, null);
  await server.ok(setOfficePassword, { token, params: first.user, body: { password: 'second-password' } });
  expect(await refusal(getOfficeUser, first)).toBe('UNAUTHORIZED');
  expect(await refusal(signInOffice, { body: { email, password } })).toBe('BAD_CREDENTIALS');
  const second = await server.ok(signInOffice, { body: { email, password: 'second-password' } });
  await server.ok(removeOfficeUser, { token, params: first.user });
  expect(await refusal(getOfficeUser, second)).toBe('UNAUTHORIZED');

  const { items } = await server.ok(listChanges, { token });
  expect(items.slice(0, 3).map(({ actor, action, details }) => [actor, action, details])).toEqual(
    ['user.remove', 'user.resetPassword', 'user.add'].map((action) => [
      'office@example.com',
      action,
      { email },
    ]),
  );
});

it('pages the record, newest first', async () => {
  for (let n = 0; n < 60; n++) await server.ok(setDrawPaused, { token, body: { paused: n % 2 === 0 } });
  const first = await server.ok(listChanges, { token });
  const second = await server.ok(listChanges, { token, query: { cursor: first.next } });
  expect(second.next).toBeNull();
  expect([...first.items, ...second.items].map(({ id }) => ({ id }))).toEqual(
    await server.sql('select id from changes order by id desc'),
  );
  expect(await refusal(listChanges, { query: { cursor: 'x' } })).toBe('INVALID_INPUT');
});

it('never removes the last head-office user, even when all leave at once', async () => {
  const first = { token, user: await server.ok(getOfficeUser, { token }) };
  expect(await refusal(removeOfficeUser, { params: first.user })).toBe('LAST_OFFICE_USER');
  const all = [first, ...(await atOnce(4, (n) => addAndSignIn(`user${n}@example.com`, null)))];
  const replies = await atOnce(5, (n) =>
    server.call(removeOfficeUser, { token: all[n].token, params: all[n].user }),
  );
  expect(tally(replies)).toEqual({ ok: 4, LAST_OFFICE_USER: 1 });
});
