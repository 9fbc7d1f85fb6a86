import { addTemplate, editTemplate, listTemplates } from '@loyalty/contract/office/draw';
import { getVoucher, listVouchers } from '@loyalty/contract/vouchers';
import type { Feature } from '../../platform/feature';
import { found } from '../../platform/refusal';
import { grantBirthdayIfDue } from './gifts';
import { expireVouchers } from './expiry';
import { allTemplates, saveTemplate } from './templates';
import { findVoucher, voucherPage } from './wallet';

export const vouchers: Feature = {
  jobs: [expireVouchers],
  routes(api, context) {
    api.on(listVouchers, async ({ owner, now, query }) => {
      if (owner.isMember) await grantBirthdayIfDue(context, owner.ownerId, now);
      return voucherPage(context, owner.ownerId, now, query.cursor);
    });
    api.on(getVoucher, async ({ owner, params, now }) =>
      found(await findVoucher(context, owner.ownerId, params.id, now)),
    );

    api.on(listTemplates, async () => ({ items: await allTemplates(context.db), next: null }));
    api.on(addTemplate, ({ author, body }) => saveTemplate(context, author, body));
    api.on(editTemplate, ({ author, body, params }) => saveTemplate(context, author, body, params.id));
  },
};
