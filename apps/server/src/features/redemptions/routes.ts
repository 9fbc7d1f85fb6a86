import { generatePins, setPin } from '@loyalty/contract/office/pins';
import {
  exportRedemptions,
  getRedeemedTotal,
  listDayTotals,
  listRedemptions,
  type Selection,
} from '@loyalty/contract/office/redemptions';
import { getReport } from '@loyalty/contract/office/report';
import { redeemVoucher } from '@loyalty/contract/vouchers';
import type { Feature } from '../../platform/feature';
import { branchInScope, type Staff } from '../../platform/sessions';
import { nameDownload } from '../../platform/sheets/csv';
import { linePage } from './books';
import { closeFinishedDays, dayTotalPage, redeemedTotal } from './day-totals';
import { redemptionSheet } from './export';
import { assignPins } from './pins';
import { redeem } from './redeem';
import { readReport } from './report';
import { closeFinishedHours } from './totals';

const inScope = (staff: Staff, { from, to, storeId }: Selection): Selection => ({
  from,
  to,
  storeId: branchInScope(staff, storeId),
});

export const redemptions: Feature = {
  jobs: [closeFinishedHours, closeFinishedDays],
  routes(api, context) {
    const { db } = context;
    api.on(redeemVoucher, (call) => redeem(context, call, { voucherId: call.params.id, ...call.body }));

    api.on(setPin, async ({ author, params, body }) => {
      await assignPins(context, author, [params.id], body.pin);
      return {};
    });
    api.on(generatePins, async ({ author, body }) => ({
      items: await assignPins(context, author, body.storeIds),
      next: null,
    }));

    api.on(listRedemptions, ({ staff, query }) => linePage(context, inScope(staff, query), query.cursor));
    api.on(listDayTotals, ({ staff, query, now }) =>
      dayTotalPage(db, inScope(staff, query), now, query.cursor),
    );
    api.on(getRedeemedTotal, ({ staff, query, now }) => redeemedTotal(db, inScope(staff, query), now));
    api.on(exportRedemptions, async ({ staff, query, reply }) => {
      const selection = inScope(staff, query);
      nameDownload(reply, `redemptions-${query.from}-${query.to}.csv`);
      return redemptionSheet(context, selection, query.language);
    });
    api.on(getReport, ({ query, now }) => readReport(context, query, now));
  },
};
