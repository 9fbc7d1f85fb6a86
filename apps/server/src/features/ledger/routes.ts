import { listLedger } from '@loyalty/contract/ledger';
import type { Feature } from '../../platform/feature';
import { ledgerPage } from './history';

export const ledger: Feature = {
  routes(api, { db }) {
    api.on(listLedger, ({ owner, query }) => ledgerPage(db, owner.ownerId, query.cursor));
  },
};
