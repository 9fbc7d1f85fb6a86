import {
  addTillKey,
  importReceipts,
  listTillKeys,
  revokeTillKey,
  sendReceipts,
  voidReceipt,
  voidTillReceipt,
} from '@loyalty/contract/office/tills';
import type { Feature } from '../../platform/feature';
import { takeBatch } from './batch';
import { importReceiptSheet } from './import';
import { branchOfKey, issueKey, revokeKey, tillKeys } from './keys';
import { voidOnRecord, voidUnscanned } from './void';

export const tills: Feature = {
  routes(api, context) {
    const { db } = context;
    api.on(sendReceipts, async ({ till, body, now }) =>
      takeBatch(context, body.receipts, now, await branchOfKey(db, till.tillId)),
    );
    api.on(voidTillReceipt, async ({ till, body }) => {
      await voidUnscanned(db, body.code, await branchOfKey(db, till.tillId));
      return {};
    });

    api.on(listTillKeys, async () => ({ items: await tillKeys(db), next: null }));
    api.on(addTillKey, ({ author, body }) => issueKey(context, author, body));
    api.on(revokeTillKey, ({ author, params }) => revokeKey(context, author, params.id));
    api.on(voidReceipt, async ({ author, body }) => {
      await voidOnRecord(context, author, body.code);
      return {};
    });
    api.on(importReceipts, ({ author, body, query }) =>
      importReceiptSheet(context, author, body, { dryRun: query.dryRun === 'true' }),
    );
  },
};
