import {
  addTillKey,
  importReceipts,
  listTillKeys,
  revokeTillKey,
  sendReceipts,
} from '@loyalty/contract/office/tills';
import type { Feature } from '../../platform/feature';
import { takeBatch } from './batch';
import { importReceiptSheet } from './import';
import { issueKey, revokeKey, tillKeys } from './keys';

export const tills: Feature = {
  routes(api, context) {
    api.on(sendReceipts, ({ body, now }) => takeBatch(context, body.receipts, now));

    api.on(listTillKeys, async () => ({ items: await tillKeys(context.db), next: null }));
    api.on(addTillKey, ({ author, body }) => issueKey(context, author, body.name));
    api.on(revokeTillKey, ({ author, params }) => revokeKey(context, author, params.id));
    api.on(importReceipts, ({ author, body, query }) =>
      importReceiptSheet(context, author, body, { dryRun: query.dryRun === 'true' }),
    );
  },
};
