import { getVoucher, listVouchers } from '@loyalty/contract/vouchers';
import type { Feature } from '../../platform/feature';
import { found } from '../../platform/refusal';
import { expireVouchers } from './expiry';
import { findVoucher, voucherPage } from './wallet';

export const vouchers: Feature = {
  jobs: [expireVouchers],
  routes(api, context) {
    api.on(listVouchers, ({ owner, now, query }) => voucherPage(context, owner.ownerId, now, query.cursor));
    api.on(getVoucher, async ({ owner, params, now }) =>
      found(await findVoucher(context, owner.ownerId, params.id, now)),
    );
  },
};
