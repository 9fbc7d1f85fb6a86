import { closeDownStore, setSpecialDate } from '@loyalty/contract/office/stores';
import {
  cancelReservation,
  createReservation,
  getBookingPage,
  getReservation,
  getReservationCalendar,
  listSlots,
} from '@loyalty/contract/reservations';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { atOnce, tally } from '../../../test/client';
import { POSTGRES_URL } from '../../../test/databases';
import { diner, freeTimes } from '../../../test/reservations';
import { startServer } from '../../../test/server';
import { addTestStore } from '../../../test/stores';
import { useServer } from '../../../test/use-server';

const server = await useServer();
beforeEach(() => void server.setTime('2027-01-06T12:00:00+09:00'));

const branch = (fields = {}) => addTestStore(server, { hours: '17:00-26:00', bookingSeats: 10, ...fields });
const book = (id: string, body: object, key?: string) =>
  server.call(createReservation, { params: { id }, body, key });

test('a booking can be read and cancelled by its link, which frees its seats at once', async () => {
  const { id, code } = await branch();
  const { body } = await book(id, diner('2027-01-08T19:00', { party: 10, request: 'Window, please' }));
  expect(body.reservation).toMatchObject({
    date: '2027-01-08',
    startsAt: '2027-01-08T10:00:00.000Z',
    state: 'booked',
  });
  expect(body.reservation.number).toMatch(/^\d{6}$/);
  expect(body.manageUrl).toBe(`/book/${code}/${body.manageToken}`);
  expect((await freeTimes(server, id, '2027-01-08')).slice(0, 2)).toEqual(['17:00', '21:00']);

  const params = { token: body.manageToken };
  expect(await server.ok(getReservation, { params })).toEqual(body.reservation);
  expect(await server.ok(cancelReservation, { params })).toMatchObject({
    state: 'cancelled',
    cancellable: false,
  });
  expect(await server.ok(cancelReservation, { params })).toMatchObject({ state: 'cancelled' });
  expect(await freeTimes(server, id, '2027-01-08', 10)).toContain('19:00');
  expect(server.logLines.join()).not.toContain(body.manageToken);
});

test('forty pairs racing for ten seats at times that all overlap seat exactly five', async () => {
  const { id } = await branch();
  const { DATABASE_URL, APP_SECRET } = server.context.settings;
  const other = POSTGRES_URL ? await startServer({ env: { DATABASE_URL, APP_SECRET } }) : server;
  onTestFinished(() => (other === server ? undefined : other.stop()));
  const times = ['18:00', '18:30', '19:00', '19:30'];
  const replies = await atOnce(40, (index) =>
    (index % 3 ? server : other).call(createReservation, {
      params: { id },
      body: diner(`2027-01-08T${times[index % 4]}`),
    }),
  );
  expect(tally(replies)).toEqual({ ok: 5, SLOT_UNAVAILABLE: 35 });
  expect(await server.sql('select sum(party) from reservations where store_id = $1', [id])).toEqual([
    { sum: 10 },
  ]);
});

test('a resend books once, even when it took the last seats or its time has come near', async () => {
  const { id } = await branch();
  const body = diner('2027-01-06T17:00', { party: 10 });
  const replies = await atOnce(8, () => book(id, body, 'one-key'));
  server.setTime('2027-01-06T16:30:00+09:00');
  replies.push(await book(id, body, 'one-key'));
  expect(tally(replies)).toEqual({ ok: 9 });
  expect(new Set(replies.map((reply) => reply.body.manageUrl)).size).toBe(1);
});

test("a key with any other body tells nothing of the first caller's booking", async () => {
  const { id } = await branch();
  const body = diner('2027-01-08T19:00');
  const first = await book(id, body, '1');
  expect((await book(id, { ...body, name: 'Someone else' }, '1')).body.code).toBe('ALREADY_BOOKED');
  const second = await book(id, diner('2027-01-08T19:00'), '1');
  expect(second.body.reservation.id).not.toBe(first.body.reservation.id);
});

test('one phone number, however it is typed, holds one booking a night at a branch', async () => {
  const { id } = await branch();
  const first = await book(id, diner('2027-01-08T19:00', { phone: '090-1234-5678' }));
  for (const phone of ['０９０ー１２３４ー５６７８', '+81 90 1234 5678', '+81 (0)90-1234-5678']) {
    expect((await book(id, diner('2027-01-09T00:30', { phone }))).body.code).toBe('ALREADY_BOOKED');
  }
  const phone = '09012345678';
  expect((await book(id, diner('2027-01-09T19:00', { phone }))).status).toBe(200);
  expect((await book((await branch()).id, diner('2027-01-08T19:00', { phone }))).status).toBe(200);
  await server.ok(cancelReservation, { params: { token: first.body.manageToken } });
  expect((await book(id, diner('2027-01-08T20:00', { phone }))).status).toBe(200);
});

test('a special day off offers no slot, and the night before still runs into it', async () => {
  const { id, code } = await branch();
  const token = await server.officeToken();
  await server.ok(setSpecialDate, { token, params: { id, date: '2027-01-09' }, body: { hours: '休業' } });
  expect(await freeTimes(server, id, '2027-01-09')).toEqual([]);
  expect((await book(id, diner('2027-01-09T19:00'))).body.code).toBe('SLOT_UNAVAILABLE');
  expect((await book(id, diner('2027-01-10T00:30'))).body.code).toBe('SLOT_UNAVAILABLE');
  expect((await book(id, diner('2027-01-09T01:00'))).body.reservation.date).toBe('2027-01-08');

  const { days } = await server.ok(getBookingPage, { params: { code } });
  expect(days).toHaveLength(31);
  expect(days.filter((day) => day.state !== 'open')).toEqual([
    { date: '2027-01-09', isHoliday: false, state: 'closed' },
  ]);
});

test.each([
  ['under an hour ahead', '2027-01-06T12:30'],
  ['off the half hour', '2027-01-08T19:15'],
  ['within an hour of closing', '2027-01-08T22:30'],
  ['past 30 days', '2027-02-06T19:00'],
  ['at the end of the calendar', '2999-12-31T19:00'],
])('a time %s is refused', async (_, when) => {
  const { id } = await branch({ hours: '11:00-23:00' });
  expect((await book(id, diner(when))).body.code).toBe('SLOT_UNAVAILABLE');
});

test('a branch with no seats, or closed down, takes no bookings', async () => {
  const closed = await branch();
  await server.ok(closeDownStore, { token: await server.officeToken(), params: closed });
  for (const { id, code } of [closed, await branch({ bookingSeats: null })]) {
    expect((await server.ok(getBookingPage, { params: { code } })).days).toEqual([]);
    expect(await freeTimes(server, id, '2027-01-08')).toEqual([]);
    expect((await book(id, diner('2027-01-08T19:00'))).body.code).toBe('SLOT_UNAVAILABLE');
  }
});

test('bad input is refused by name', async () => {
  const { id } = await branch();
  const faults = [
    { party: 0 },
    { party: 11 },
    { party: 1.5 },
    { name: ' ' },
    { name: 'a\0' },
    { phone: '1234' },
    { email: 'x' },
    { request: 'x'.repeat(301) },
    { startsAt: '2027-01-08 19:00' },
  ];
  const replies = await Promise.all(faults.map((fault) => book(id, diner('2027-01-08T19:00', fault))));
  for (const query of [{ date: '2027-02-30', party: 2 }, { date: '2027-01-08', party: 'many' }, {}]) {
    replies.push(await server.call(listSlots, { params: { id }, query }));
  }
  replies.push(await server.call(getBookingPage, { params: { code: '\0' } }));
  expect(tally(replies)).toEqual({ INVALID_INPUT: 13 });
  expect((await book(crypto.randomUUID(), diner('2027-01-08T19:00'))).body.code).toBe('NOT_FOUND');
});

test("a link that is cut short, altered or given another booking's id opens nothing", async () => {
  const { id } = await branch();
  const own = (await book(id, diner('2027-01-08T19:00'))).body.manageToken;
  const other = (await book(id, diner('2027-01-08T19:00'))).body.manageToken;
  for (const token of [own.slice(0, -1), own.slice(0, 32), other.slice(0, 32) + own.slice(32), 'あ']) {
    for (const call of [getReservation, cancelReservation, getReservationCalendar]) {
      expect((await server.call(call, { params: { token } })).body.code).toBe('NOT_FOUND');
    }
  }
});

test('a diner cannot cancel once the time has come', async () => {
  const { body } = await book((await branch()).id, diner('2027-01-06T19:00'));
  server.setTime('2027-01-06T19:00:00+09:00');
  expect((await server.call(cancelReservation, { params: { token: body.manageToken } })).body.code).toBe(
    'RESERVATION_SETTLED',
  );
});

test('the calendar file holds the two hours and names the night', async () => {
  const { id } = await branch({ name: '見本,本店;' });
  const { body } = await book(id, diner('2027-01-09T00:30'));
  const file = await server.call(getReservationCalendar, {
    params: { token: body.manageToken },
    query: { language: 'en' },
  });
  const unfolded = file.body.replaceAll('\r\n ', '');
  expect(file.headers.get('content-type')).toContain('text/calendar');
  expect(unfolded).toContain('DTSTART:20270108T153000Z\r\nDTEND:20270108T173000Z');
  expect(unfolded).toContain('見本\\,本店\\;');
  expect(unfolded).toContain('Night of Fri\\, Jan 8 at 00:30 (early on Sat\\, Jan 9)');
});

test('who booked is erased 30 days after the visit', async () => {
  const { id } = await branch();
  const { body } = await book(id, diner('2027-01-08T19:00', { request: 'No eggs' }), 'a-key');
  const stored = async () =>
    (
      await server.sql(
        'select name, phone, request, replay_hash, address_hash, party from reservations where store_id = $1',
        [id],
      )
    )[0];
  server.setTime('2027-02-07T04:00:00+09:00');
  await server.runJobs();
  expect(await stored()).toMatchObject({ name: '見本 太郎', request: 'No eggs' });
  server.setTime('2027-02-08T04:00:00+09:00');
  await server.runJobs();
  expect(await stored()).toEqual({
    name: null,
    phone: null,
    request: null,
    replayHash: null,
    addressHash: null,
    party: 2,
  });
  expect(await server.ok(getReservation, { params: { token: body.manageToken } })).toMatchObject({
    name: null,
  });
});
