import { playDraw } from '@loyalty/contract/draw';
import { setPin } from '@loyalty/contract/office/pins';
import { listVouchers, redeemVoucher } from '@loyalty/contract/vouchers';
import type { TestServer } from './server';
import { addTestStore } from './stores';

export const PIN = '1234';
export const WRONG_PIN = '9999';

/** A branch that accepts vouchers. */
export async function storeWithPin(server: TestServer, fields = {}, pin = PIN) {
  const store = await addTestStore(server, fields);
  await server.ok(setPin, { token: await server.officeToken(), params: store, body: { pin } });
  return store;
}

/** A member with the ¥500 welcome voucher, which is `voucher`, and `wins` more from the draw. */
export async function voucherHolder(server: TestServer, { wins = 0, ...profile } = {}) {
  const member = await server.member({ ...profile, points: wins * 10 });
  const { token } = member;
  const [voucher] = (await server.ok(listVouchers, { token })).items;
  const won = [];
  while (won.length < wins) won.push((await server.ok(playDraw, { token })).voucher);
  return { ...member, voucher, won };
}

export const tryRedeem = (
  server: TestServer,
  holder,
  store,
  { pin = PIN, voucher = holder.voucher, key = '' } = {},
) =>
  server.call(redeemVoucher, { token: holder.token, key, params: voucher, body: { storeId: store.id, pin } });
