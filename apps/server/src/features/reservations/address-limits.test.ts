import { addPhoneBooking } from '@loyalty/contract/office/reservations';
import { cancelReservation, createReservation } from '@loyalty/contract/reservations';
import { expect, test } from 'vitest';
import { atOnce, tally } from '../../../test/client';
import { diner } from '../../../test/reservations';
import { addTestStore } from '../../../test/stores';
import { useServer } from '../../../test/use-server';

// The diners' addresses are only headers, as a proxy on this machine would write them.
const server = await useServer({ env: { RATE_LIMIT_SCALE: '1', TRUST_PROXY: '127.0.0.1' } });
const branch = () => addTestStore(server, { hours: '17:00-26:00', bookingSeats: 60 });
const book = (params, address: string, when = '2027-01-08T19:00', party = 10) =>
  server.call(createReservation, {
    params,
    body: diner(when, { party }),
    headers: { 'x-forwarded-for': address },
  });

test('one address holds 20 seats a night at a branch, however many phone numbers it gives', async () => {
  const [store, address] = [await branch(), '192.0.2.1'];
  const times = ['2027-01-08T17:00', '2027-01-08T19:00', '2027-01-09T00:30'];
  const replies = await atOnce(12, (index) => book(store, address, times[index % 3]));
  expect(tally(replies)).toEqual({ ok: 2, TOO_MANY_BOOKED: 10 });
  expect((await book(store, address, times[0], 1)).body.code).toBe('TOO_MANY_BOOKED');

  const others = [
    await book(store, '192.0.2.2'),
    await book(store, address, '2027-01-09T19:00'),
    await book(await branch(), address),
    await server.call(addPhoneBooking, {
      token: await server.officeToken(),
      params: store,
      body: diner(times[0], { party: 30 }),
    }),
  ];
  expect(tally(others)).toEqual({ ok: 4 });

  const token = replies.find(({ status }) => status === 200).body.manageToken;
  await server.ok(cancelReservation, { params: { token } });
  expect((await book(store, address)).status).toBe(200);
  expect(JSON.stringify(await server.sql('select * from reservations'))).not.toContain(address);
});

test('an IPv6 network counts as one address', async () => {
  const store = await branch();
  expect(tally(await atOnce(4, (host) => book(store, `2001:db8::${host + 1}`)))).toEqual({
    ok: 2,
    TOO_MANY_BOOKED: 2,
  });
  expect((await book(store, '2001:db8:0:1::1')).status).toBe(200);
});

test('one address can try only 60 times an hour', async () => {
  const store = await branch();
  const replies = await atOnce(62, () => book(store, '192.0.2.3'));
  expect(tally(replies)).toEqual({ ok: 2, TOO_MANY_BOOKED: 58, RATE_LIMITED: 2 });
});
