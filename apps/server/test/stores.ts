import { addStore } from '@loyalty/contract/office/stores';
import type { TestServer } from './server';

let lastNumber = 100;

export const storeBody = (fields = {}) => ({
  code: `T${++lastNumber}`,
  name: '見本店',
  address: '東京都新宿区見本1-2-3',
  lat: 35.69,
  lng: 139.7,
  phone: '03-0000-0001',
  hours: '17:00-26:00',
  ...fields,
});

/** Adds a branch as head office does. `hours` and `closed` are text. It has no PIN yet. */
export const addTestStore = async (server: TestServer, fields = {}) =>
  server.ok(addStore, { token: await server.officeToken(), body: storeBody(fields) });
