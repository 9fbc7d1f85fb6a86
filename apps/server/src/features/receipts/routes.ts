import { listReceipts, scanReceipt } from '@loyalty/contract/receipts';
import type { Feature } from '../../platform/feature';
import { receiptPage } from './history';
import { scan } from './scan';

export const receipts: Feature = {
  routes(api, context) {
    api.on(scanReceipt, (attempt) => scan(context, attempt, attempt.body.code));
    api.on(listReceipts, ({ owner, query }) => receiptPage(context.db, owner.ownerId, query.cursor));
  },
};
