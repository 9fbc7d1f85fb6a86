import { randomUUID } from 'node:crypto';
import { signInOffice } from '@loyalty/contract/office/session';
import { listSlots } from '@loyalty/contract/reservations';
import { formatTime } from '@loyalty/rules/format';
import { hashPassword } from '../src/platform/passwords';
import type { TestServer } from './server';

let lastPhone = 0;

/** A booking's body, with a phone number of its own. `when` is Japan's time, such as `2027-01-08T19:00`. */
export const diner = (when: string, fields = {}) => ({
  startsAt: `${when}:00+09:00`,
  party: 2,
  name: '見本 太郎',
  phone: `090${String(++lastPhone).padStart(8, '0')}`,
  ...fields,
});

/** The times offered, as `HH:mm`. */
export async function freeTimes(server: TestServer, id: string, date: string, party = 2) {
  const { items } = await server.ok(listSlots, { params: { id }, query: { date, party } });
  return items.map(({ startsAt }) => formatTime(startsAt));
}

export async function branchSignIn(server: TestServer, storeId: string) {
  const user = { email: `${storeId}@example.com`, password: 'branch-password' };
  await server.sql(
    'insert into office_users (id, email, password_hash, store_id, created_at) values ($1, $2, $3, $4, $5)',
    [randomUUID(), user.email, await hashPassword(user.password), storeId, new Date(server.now())],
  );
  return { ...user, token: (await server.ok(signInOffice, { body: user })).token as string };
}
