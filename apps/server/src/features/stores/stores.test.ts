import * as office from '@loyalty/contract/office/stores';
import {
  addFavorite,
  getStoreStatus,
  listFavorites,
  listStores,
  removeFavorite,
  storeList,
} from '@loyalty/contract/stores';
import { describe, expect, it } from 'vitest';
import { atOnce, tally } from '../../../test/client';
import { addTestStore, storeBody } from '../../../test/stores';
import { useServer } from '../../../test/use-server';

const server = await useServer({ demo: true });
const token = await server.officeToken();
const NOBODY = '00000000-0000-4000-8000-000000000000';

const listed = async (id) => (await server.ok(listStores)).items.find((store) => store.id === id);
const statusAt = ({ id }, time) =>
  server.ok(getStoreStatus, { params: { id }, query: { at: `${time}:00+09:00` } });
const isOpen = async (store, time) => (await statusAt(store, time)).open;
const setDate = ({ id }, date, hours) =>
  server.call(office.setSpecialDate, { token, params: { id, date }, body: { hours } });
const lastChange = async () =>
  (await server.sql('select action, details from changes order by id desc limit 1'))[0];

describe('the list', () => {
  it('is in region order, with the holidays, and holds nothing beyond the contract', async () => {
    const list = await server.ok(listStores);
    expect(storeList.parse(list)).toEqual(list);
    expect(list.items.slice(0, 4).map(({ code }) => code)).toEqual(['005', '006', '001', '002']);
    expect(list.items.every(({ acceptsVouchers }) => acceptsVouchers)).toBe(true);
    expect(list.holidays.slice(0, 3)).toEqual(['2027-01-01', '2027-01-11', '2027-02-11']);
    expect(list.holidays).toContain('2028-11-23');
  });

  it('is answered 304 until something changes, and then is right at once', async () => {
    const headers = { 'if-none-match': (await server.call(listStores)).headers.get('etag') };
    expect((await server.call(listStores, { headers })).status).toBe(304);
    const { id } = await addTestStore(server);
    expect((await server.call(listStores, { headers })).status).toBe(200);
    expect(await listed(id)).toMatchObject({ prefecture: '東京都', acceptsVouchers: false });
  });
});

describe('status', () => {
  it('runs a holiday eve past midnight', async () => {
    const store = await addTestStore(server, { hours: '17:00-23:00 祝前17:00-26:00(LO25:30)' });
    expect(await statusAt(store, '2027-01-11T01:00')).toEqual({
      open: true,
      closesAt: '2027-01-10T17:00:00.000Z',
      lastOrderAt: '2027-01-10T16:30:00.000Z',
      opensAt: null,
    });
    expect(await statusAt(store, '2027-01-12T01:00')).toMatchObject({
      open: false,
      opensAt: '2027-01-12T08:00:00.000Z',
    });
  });

  it('is null with no hours at all', async () => {
    const store = await addTestStore(server, { hours: null });
    await setDate(store, '2027-01-01', '休業');
    expect(await isOpen(store, '2027-01-06T19:00')).toBe(null);
    await setDate(store, '2027-01-02', '18:00-22:00');
    expect([await isOpen(store, '2027-01-02T18:00'), await isOpen(store, '2027-01-06T19:00')]).toEqual([
      true,
      false,
    ]);
  });

  it('refuses an unknown branch and a bad instant', async () => {
    expect((await server.call(getStoreStatus, { params: { id: NOBODY } })).status).toBe(404);
    expect(
      (await server.call(getStoreStatus, { params: { id: NOBODY }, query: { at: 'noon' } })).status,
    ).toBe(400);
  });
});

describe('favorites', () => {
  it('belong to one owner, and are harmless to repeat', async () => {
    const [{ id }, mine, other] = [await addTestStore(server), await server.guest(), await server.guest()];
    const sent = { token: mine.token, params: { id } };
    expect(tally(await atOnce(5, () => server.call(addFavorite, sent)))).toEqual({ ok: 5 });
    await server.ok(removeFavorite, { ...sent, token: other.token });
    expect((await server.ok(listFavorites, sent)).items).toEqual([
      { storeId: id, addedAt: '2027-01-06T03:00:00.000Z' },
    ]);
    expect((await server.ok(listFavorites, other)).items).toEqual([]);

    await server.ok(removeFavorite, sent);
    expect((await server.ok(listFavorites, sent)).items).toEqual([]);
    expect((await server.call(addFavorite, { ...sent, params: { id: NOBODY } })).status).toBe(404);
  });
});

describe('head office', () => {
  it('edits a branch, keeping its PIN, on record', async () => {
    const [{ id, code }] = (await server.ok(listStores)).items;
    const body = storeBody({ code, hours: '18:00-23:00(貸切あり)', notice: '2階です' });
    await server.ok(office.editStore, { token, params: { id }, body });
    expect(await listed(id)).toMatchObject({
      note: '貸切あり\n2階です',
      acceptsVouchers: true,
      bookingSeats: null,
    });
    expect(await lastChange()).toMatchObject({
      action: 'store.edit',
      details: { code, bookingSeats: '20 → ' },
    });
  });

  it('gives a code to one branch only, even in a race', async () => {
    const body = storeBody();
    expect(tally(await atOnce(4, () => server.call(office.addStore, { token, body })))).toEqual({
      ok: 1,
      CODE_TAKEN: 3,
    });
  });

  it.each([
    [{ lat: 139.7, lng: 35.69 }, 'swapped'],
    [{ lat: 37.57, lng: 126.98 }, 'outside Japan'],
    [{ hours: '17:00～LAST' }, 'no closing time'],
    [{ closed: '第3月曜' }, 'special dates'],
    [{ prefecture: '大阪' }, 'but the address'],
    [{ reservationUrl: 'javascript:alert(1)' }, 'reservationUrl'],
    [{ name: 'a\0b' }, 'Control'],
    [{ address: 5, hours: 5 }, 'address'],
  ])('refuses %o', async (fields, words) => {
    const { status, body } = await server.call(office.addStore, { token, body: storeBody(fields) });
    expect([status, body.message]).toEqual([400, expect.stringContaining(words)]);
  });

  it('closes a branch down and reopens it', async () => {
    const store = await addTestStore(server);
    const sent = { token, params: { id: store.id } };
    await server.ok(office.closeDownStore, sent);
    expect([await listed(store.id), await isOpen(store, '2027-01-06T19:00')]).toEqual([undefined, false]);
    expect((await server.ok(office.listOfficeStores, { token })).items).toContainEqual({
      ...store,
      closedDown: true,
    });
    await server.ok(office.reopenStore, sent);
    expect(await listed(store.id)).toBeDefined();
  });

  it('is closed to a guest', async () => {
    expect((await server.call(office.listOfficeStores, await server.guest())).status).toBe(403);
  });
});

describe('special hours', () => {
  it("close New Year's Day, but not the tail of New Year's Eve", async () => {
    const store = await addTestStore(server);
    await setDate(store, '2028-01-01', 'closed');
    const times = ['2028-01-01T01:00', '2028-01-01T18:00', '2028-01-02T01:00', '2028-01-02T17:00'];
    expect(await Promise.all(times.map((time) => isOpen(store, time)))).toEqual([true, false, false, true]);

    await server.ok(office.removeSpecialDate, { token, params: { id: store.id, date: '2028-01-01' } });
    expect(await isOpen(store, '2028-01-01T18:00')).toBe(true);
  });

  it('are set and removed for a span at many branches', async () => {
    const [a, b] = [await addTestStore(server), await addTestStore(server)];
    const span = { from: '2027-12-30', to: '2028-01-01' };
    await server.ok(office.setSpecialSpan, { token, body: { ...span, storeIds: null, hours: '15時～21時' } });
    await server.ok(office.removeSpecialSpan, {
      token,
      body: { ...span, from: '2027-12-31', storeIds: [a.id] },
    });
    expect((await listed(a.id)).specialDates).toEqual([
      { date: '2027-12-30', hours: [{ open: '15:00', close: '21:00', lastOrder: null }] },
    ]);
    expect((await listed(b.id)).specialDates).toHaveLength(3);
    expect(await lastChange()).toMatchObject({ action: 'specialHours.remove', details: { codes: a.code } });
  });

  it('refuse unclear hours, a backward span and an unknown branch, and change nothing', async () => {
    const store = await addTestStore(server);
    const body = { storeIds: [store.id], from: '2027-03-01', to: '2027-03-02', hours: '休業' };
    const statusOf = async (change) =>
      (await server.call(office.setSpecialSpan, { token, body: { ...body, ...change } })).status;
    expect(await statusOf({ hours: '17:00～' })).toBe(400);
    expect(await statusOf({ to: '2027-02-28' })).toBe(400);
    expect(await statusOf({ storeIds: [store.id, NOBODY] })).toBe(404);
    expect((await listed(store.id)).specialDates).toEqual([]);
  });

  it('stay in the list through the next day, whose first hours they may cover', async () => {
    const store = await addTestStore(server);
    await setDate(store, '2027-01-06', '17:00-29:00');
    server.setTime('2027-01-07T23:59:00+09:00');
    expect((await listed(store.id)).specialDates).toHaveLength(1);
    server.setTime('2027-01-08T00:00:00+09:00');
    expect((await listed(store.id)).specialDates).toEqual([]);
  });
});
