import * as office from '@loyalty/contract/office/stores';
import {
  addFavorite,
  getStoreStatus,
  listFavorites,
  listStores,
  removeFavorite,
} from '@loyalty/contract/stores';
import { jstDate, toMs } from '@loyalty/rules/jst';
import type { Context } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import type { Api } from '../../platform/http/api';
import { PreparedJson } from '../../platform/http/prepared-json';
import { found } from '../../platform/refusal';
import { nameDownload } from '../../platform/sheets/csv';
import { createStore, replaceStore, setClosedDown } from './edit';
import { storeSheet } from './export';
import { dropFavorite, favoritesOf, saveFavorite } from './favorites';
import { importStoreSheet } from './import';
import { preparedStoreList, storeStatus } from './listing';
import { findStore, loadStores } from './load';
import { dropSpecialHours, saveSpecialHours } from './special-hours';

const done = async (work: Promise<void>): Promise<Record<string, never>> => work.then(() => ({}));

function dinerRoutes(api: Api, context: Context): void {
  const { db } = context;
  api.on(listStores, ({ now }) => preparedStoreList(context, now));
  api.on(getStoreStatus, ({ params, query, now }) => storeStatus(db, params.id, toMs(query.at ?? now)));
  api.on(listFavorites, async ({ owner }) => ({ items: await favoritesOf(db, owner.ownerId), next: null }));
  api.on(addFavorite, ({ owner, params, now }) => done(saveFavorite(db, owner.ownerId, params.id, now)));
  api.on(removeFavorite, ({ owner, params }) => done(dropFavorite(db, owner.ownerId, params.id)));
}

function officeRoutes(api: Api, context: Context): void {
  const { db } = context;
  api.on(office.listOfficeStores, async ({ now }) =>
    PreparedJson.of({ items: await loadStores(db, 'all', now), next: null }),
  );
  api.on(office.getOfficeStore, async ({ params, now }) => found(await findStore(db, params, now)));
  api.on(office.addStore, ({ author, body }) => createStore(context, author, body));
  api.on(office.editStore, ({ author, params, body }) => replaceStore(context, author, params.id, body));
  api.on(office.closeDownStore, ({ author, params }) => setClosedDown(context, author, params.id, true));
  api.on(office.reopenStore, ({ author, params }) => setClosedDown(context, author, params.id, false));

  const oneDate = ({ id, date }: { id: string; date: string }): office.SpecialSpan => ({
    storeIds: [id],
    from: date,
    to: date,
  });
  api.on(office.setSpecialDate, ({ author, params, body }) =>
    done(saveSpecialHours(context, author, oneDate(params), body.hours)),
  );
  api.on(office.removeSpecialDate, ({ author, params }) =>
    done(dropSpecialHours(context, author, oneDate(params))),
  );
  api.on(office.setSpecialSpan, ({ author, body }) =>
    done(saveSpecialHours(context, author, body, body.hours)),
  );
  api.on(office.removeSpecialSpan, ({ author, body }) => done(dropSpecialHours(context, author, body)));

  // Prepared, because checking a preview of 20,000 rows against its schema would stall other requests.
  api.on(office.importStores, async ({ author, query, body }) =>
    PreparedJson.of(await importStoreSheet(context, author, body, { dryRun: query.dryRun === 'true' })),
  );
  api.on(office.exportStores, async ({ now, reply }) => {
    nameDownload(reply, `branches-${jstDate(now)}.csv`);
    return storeSheet(db);
  });
}

export const stores: Feature = {
  routes(api, context) {
    dinerRoutes(api, context);
    officeRoutes(api, context);
  },
};
