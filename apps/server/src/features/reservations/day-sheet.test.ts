import { RENEWED_TOKEN_HEADER } from '@loyalty/contract/call';
import {
  addPhoneBooking,
  getDaySheet,
  listStranded,
  markReservation,
  setBookingStop,
} from '@loyalty/contract/office/reservations';
import {
  closeDownStore,
  editStore,
  importStores,
  removeSpecialDate,
  setSpecialDate,
} from '@loyalty/contract/office/stores';
import { createReservation } from '@loyalty/contract/reservations';
import { HOUR_MS } from '@loyalty/rules/jst';
import { beforeEach, expect, test } from 'vitest';
import { atOnce, tally } from '../../../test/client';
import { branchSignIn, diner, freeTimes } from '../../../test/reservations';
import { addTestStore, storeBody } from '../../../test/stores';
import { useServer } from '../../../test/use-server';

const server = await useServer();
const token = await server.officeToken();
const FRIDAY = '2027-01-08';
beforeEach(() => void server.setTime('2027-01-06T12:00:00+09:00'));

const branch = () => addTestStore(server, { hours: '17:00-26:00', bookingSeats: 10 });
const book = async (id: string, when: string, fields = {}) =>
  (await server.ok(createReservation, { params: { id }, body: diner(when, fields) })).reservation;
const sheet = async (id: string, date?: string) =>
  server.ok(getDaySheet, { token: await server.officeToken(), params: { id }, query: { date } });
const mark = (id: string, state: string) =>
  server.call(markReservation, { token, params: { id }, body: { state } });
const stranded = async (storeId: string) =>
  (await server.ok(listStranded, { token })).items
    .filter((line) => line.storeId === storeId)
    .map((line) => [line.name, line.stranded]);

test("a day's sheet runs in time order through the night, and stays up until closing", async () => {
  const { id } = await branch();
  await book(id, '2027-01-07T00:30', { name: 'Late' });
  await book(id, '2027-01-06T18:00', { name: 'Early', phone: '03-1234-5678', request: '=1+1' });
  await book(id, '2027-01-07T18:00', { name: 'Tomorrow' });
  server.setTime('2027-01-07T01:59:00+09:00');
  expect((await sheet(id)).items).toMatchObject([
    { name: 'Early', phone: '0312345678', request: '=1+1', channel: 'online' },
    { name: 'Late' },
  ]);
  server.setTime('2027-01-07T02:00:00+09:00');
  expect(await sheet(id)).toMatchObject({ date: '2027-01-07', items: [{ name: 'Tomorrow' }] });
  for (const date of ['1970-01-01', '2999-12-31']) expect((await sheet(id, date)).items).toEqual([]);
});

test("one branch can neither read nor change another's bookings", async () => {
  const [own, other] = [await branch(), await branch()];
  const theirs = await book(other.id, `${FRIDAY}T19:00`);
  await server.ok(setSpecialDate, {
    token,
    params: { id: other.id, date: FRIDAY },
    body: { hours: 'closed' },
  });
  const params = { id: other.id, date: FRIDAY };
  const tryAll = (as?: string) =>
    Promise.all([
      server.call(getDaySheet, { token: as, params }),
      server.call(listStranded, { token: as, query: { storeId: other.id } }),
      server.call(addPhoneBooking, { token: as, params, body: diner('2027-01-07T19:00') }),
      server.call(setBookingStop, { token: as, params, body: { stopped: true } }),
      server.call(markReservation, { token: as, params: theirs, body: { state: 'cancelled' } }),
    ]);

  const staff = await branchSignIn(server, own.id);
  expect(tally(await tryAll(staff.token))).toEqual({ FORBIDDEN: 5 });
  expect(tally(await tryAll((await server.guest()).token))).toEqual({ FORBIDDEN: 5 });
  expect(tally(await tryAll())).toEqual({ UNAUTHORIZED: 5 });
  expect(await server.ok(listStranded, { token: staff.token })).toEqual({ items: [], total: 0 });
  expect(tally(await tryAll((await branchSignIn(server, other.id)).token))).toEqual({ ok: 5 });
});

test('a stop ends online booking for that night only; its bookings stand, and staff can still add one', async () => {
  const { id } = await branch();
  await book(id, `${FRIDAY}T19:00`);
  const stop = (stopped: boolean) =>
    server.ok(setBookingStop, { token, params: { id, date: FRIDAY }, body: { stopped } });
  await stop(true);
  await stop(true);
  expect(await freeTimes(server, id, FRIDAY)).toEqual([]);
  expect(await freeTimes(server, id, '2027-01-09')).toContain('19:00');
  expect(
    (await server.call(createReservation, { params: { id }, body: diner('2027-01-09T00:30') })).body.code,
  ).toBe('SLOT_UNAVAILABLE');
  await server.ok(addPhoneBooking, { token, params: { id }, body: diner(`${FRIDAY}T20:00`) });
  expect(await sheet(id, FRIDAY)).toMatchObject({
    stopped: true,
    items: [{ state: 'booked', stranded: null }, { channel: 'phone' }],
  });
  await stop(false);
  expect(await freeTimes(server, id, FRIDAY)).toContain('19:00');
});

test('a phone booking may be larger, sooner or later than an online one, but never exceeds the seats', async () => {
  const { id } = await addTestStore(server, { hours: '11:00-23:00', bookingSeats: 20 });
  const add = (when: string, party: number) =>
    server.call(addPhoneBooking, { token, params: { id }, body: diner(when, { party }) });
  expect((await add('2027-01-06T12:00', 15)).status).toBe(200);
  expect((await add('2027-12-17T19:00', 20)).status).toBe(200);
  expect((await add('2027-01-06T13:30', 6)).body.code).toBe('SLOT_UNAVAILABLE');
  expect((await sheet(id)).slots.slice(0, 6).map((slot) => slot.freeSeats)).toEqual([5, 5, 5, 5, 5, 20]);
});

test('an arrival keeps its seats, a no-show frees them, and a cancellation is final', async () => {
  const { id } = await branch();
  const party = await book(id, `${FRIDAY}T19:00`, { party: 10 });
  await mark(party.id, 'arrived');
  expect(await freeTimes(server, id, FRIDAY)).not.toContain('19:00');
  await mark(party.id, 'noShow');
  expect(await freeTimes(server, id, FRIDAY)).toContain('19:00');
  await mark(party.id, 'cancelled');
  expect((await mark(party.id, 'booked')).body.code).toBe('RESERVATION_SETTLED');
});

test('undoing no-shows while diners book never exceeds the seats', async () => {
  const { id } = await branch();
  const absent = await atOnce(5, () => book(id, `${FRIDAY}T19:00`));
  for (const party of absent) await mark(party.id, 'noShow');
  const replies = await atOnce(10, (index) =>
    index % 2
      ? mark(absent[index >> 1].id, 'arrived')
      : server.call(createReservation, { params: { id }, body: diner(`${FRIDAY}T19:30`) }),
  );
  expect(tally(replies)).toEqual({ ok: 5, SLOT_UNAVAILABLE: 5 });
});

test('special hours strand the bookings that they leave out, until they are taken back', async () => {
  const { id } = await branch();
  await book(id, `${FRIDAY}T18:00`, { name: 'Early' });
  await book(id, '2027-01-09T00:30', { name: 'Late' });
  const params = { id, date: FRIDAY };
  await server.ok(setSpecialDate, { token, params, body: { hours: '17:15-22:00' } });
  expect(await stranded(id)).toEqual([['Late', 'hours']]);
  expect((await sheet(id, FRIDAY)).items).toMatchObject([
    { stranded: null },
    { state: 'booked', stranded: 'hours' },
  ]);
  await server.ok(removeSpecialDate, { token, params });
  expect(await stranded(id)).toEqual([]);
});

test('fewer seats, by import, strand whoever booked last; nothing vanishes until staff cancel it', async () => {
  const { id, code } = await branch();
  await book(id, `${FRIDAY}T19:00`, { name: 'First', party: 4 });
  const second = await book(id, `${FRIDAY}T18:00`, { name: 'Second', party: 4 });
  await book(id, `${FRIDAY}T19:30`, { name: 'Third', party: 2 });
  const file = `code,name,address,lat,lng,bookingSeats\n${code},見本店,東京都新宿区見本1-2-3,35.69,139.7,6`;
  await server.ok(importStores, { token, file });
  expect(await stranded(id)).toEqual([['Second', 'seats']]);
  await mark(second.id, 'cancelled');
  expect(await stranded(id)).toEqual([]);
  expect((await sheet(id, FRIDAY)).items).toHaveLength(3);
});

test('turning booking off, or closing down, strands the coming bookings and not the past ones', async () => {
  const { id, code } = await branch();
  await book(id, '2027-01-06T17:00', { name: 'Past' });
  await book(id, `${FRIDAY}T19:00`, { name: 'Coming' });
  server.setTime('2027-01-06T17:30:00+09:00');
  await server.ok(editStore, { token, params: { id }, body: storeBody({ code, bookingSeats: null }) });
  expect(await stranded(id)).toEqual([['Coming', 'bookingOff']]);
  await server.ok(closeDownStore, { token, params: { id } });
  expect(await stranded(id)).toEqual([['Coming', 'closedDown']]);
});

test("the chain's list follows each change at once: another process's, and an undone no-show too", async () => {
  const [first, second] = [await branch(), await branch()];
  await book(first.id, `${FRIDAY}T19:00`, { name: 'Coming' });
  const absent = await book(second.id, `${FRIDAY}T23:00`, { name: 'Absent' });
  await mark(absent.id, 'noShow');
  const names = async () =>
    (await server.ok(listStranded, { token })).items
      .filter(({ storeId }) => storeId === first.id || storeId === second.id)
      .map(({ name }) => name);

  await server.ok(setSpecialDate, {
    token,
    params: { id: second.id, date: FRIDAY },
    body: { hours: '17:00-22:00' },
  });
  expect(await names()).toEqual([]);
  await mark(absent.id, 'booked');
  expect(await names()).toEqual(['Absent']);

  await server.sql('update stores set booking_seats = 1 where id = $1', [first.id]);
  await server.sql('update installation set revision = revision + 1');
  expect(await names()).toEqual(['Coming', 'Absent']);
});

test('a branch that keeps its day sheet open stays signed in for days', async () => {
  const { id } = await branch();
  let { token: current } = await branchSignIn(server, id);
  for (let shift = 0; shift < 6; shift++) {
    server.advance(8 * HOUR_MS);
    const { status, headers } = await server.call(getDaySheet, { token: current, params: { id } });
    expect(status).toBe(200);
    current = headers.get(RENEWED_TOKEN_HEADER)!;
  }
});
