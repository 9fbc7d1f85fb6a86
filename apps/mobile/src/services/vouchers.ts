import type { Page } from '@loyalty/contract/fields';
import { getVoucher, listVouchers, redeemVoucher, type Voucher } from '@loyalty/contract/vouchers';
import { request } from '@/api/request';

export const fetchVouchers = (cursor?: string): Promise<Page<Voucher>> =>
  request(listVouchers, { query: { cursor } });

export const fetchVoucher = (id: string): Promise<Voucher> => request(getVoucher, { params: { id } });

export async function sendRedemption(
  id: string,
  storeId: string,
  pin: string,
  key: string,
): Promise<Voucher> {
  return (await request(redeemVoucher, { params: { id }, body: { storeId, pin }, key })).voucher;
}
