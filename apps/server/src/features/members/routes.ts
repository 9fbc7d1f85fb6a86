import {
  adjustPoints,
  getMemberRecord,
  listMemberLedger,
  listMemberVouchers,
  replaceVoucher,
  searchMembers,
} from '@loyalty/contract/office/members';
import type { Feature } from '../../platform/feature';
import { ledgerPage } from '../ledger/history';
import { memberRecord, memberVoucherPage, search } from './find';
import { adjustBalance, issueReplacement } from './mend';

export const members: Feature = {
  routes(api, context) {
    const { db } = context;
    api.on(searchMembers, ({ query, now }) => search(context, query.q, now));
    api.on(getMemberRecord, ({ params, now }) => memberRecord(db, params.id, now));
    api.on(listMemberLedger, async ({ params, query, now }) => {
      const { id } = await memberRecord(db, params.id, now);
      return ledgerPage(db, id, query.cursor);
    });
    api.on(listMemberVouchers, async ({ params, query, now }) => {
      const { id } = await memberRecord(db, params.id, now);
      return memberVoucherPage(context, id, now, query.cursor);
    });
    api.on(adjustPoints, ({ author, params, body, key }) =>
      adjustBalance(context, author, { memberId: params.id, ...body, key }),
    );
    api.on(replaceVoucher, async ({ author, params: { id, voucherId }, body }) => ({
      voucher: await issueReplacement(context, author, { memberId: id, voucherId, ...body }),
    }));
  },
};
