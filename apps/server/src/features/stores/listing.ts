import type { getStoreStatus, StoreList } from '@loyalty/contract/stores';
import type { CallReply } from '@loyalty/contract/call';
import { statusAt } from '@loyalty/rules/hours/status';
import { addDays, jstDate, nextJstMidnight, toIso } from '@loyalty/rules/jst';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/schema';
import { PreparedJson } from '../../platform/http/prepared-json';
import { found } from '../../platform/refusal';
import { HOLIDAYS } from './holidays';
import { findStore, loadStores } from './load';

const HOLIDAY_DAYS_BACK = 7;
const HOLIDAY_DAYS_AHEAD = 2 * 365;

async function loadStoreList(db: Db, now: number): Promise<StoreList> {
  const first = addDays(jstDate(now), -HOLIDAY_DAYS_BACK);
  const last = addDays(jstDate(now), HOLIDAY_DAYS_AHEAD);
  const stores = await loadStores(db, 'all', now);
  return {
    items: stores.flatMap(({ closedDown, hoursText, closedText, notice, ...store }) =>
      closedDown ? [] : store,
    ),
    next: null,
    holidays: [...HOLIDAYS].filter((date) => date >= first && date <= last),
  };
}

/** Made again after any change, and at midnight, when special dates and holidays drop off its start. */
export const preparedStoreList = ({ cache, db }: Context, now: number): Promise<PreparedJson<StoreList>> =>
  cache.get('stores', now, async () => ({
    value: await PreparedJson.of(await loadStoreList(db, now)),
    until: nextJstMidnight(now),
  }));

const isoOrNull = (instant: number | null): string | null => (instant === null ? null : toIso(instant));

export async function storeStatus(db: Db, id: string, at: number): Promise<CallReply<typeof getStoreStatus>> {
  const store = found(await findStore(db, { id }, at));
  const times = { closesAt: null, lastOrderAt: null, opensAt: null };
  if (store.closedDown) return { ...times, open: false };

  const status = statusAt(store, HOLIDAYS, at);
  if (status.state === 'open') {
    return {
      ...times,
      open: true,
      closesAt: isoOrNull(status.closesAt),
      lastOrderAt: isoOrNull(status.lastOrderAt),
    };
  }
  if (status.state === 'closed') return { ...times, open: false, opensAt: isoOrNull(status.opensAt) };
  return { ...times, open: (await opensOnSomeDate(db, id)) ? false : null };
}

/** Null is for a branch with no hours at all. One that opens on special dates alone has some. */
async function opensOnSomeDate(db: Db, storeId: string): Promise<boolean> {
  const dates = await db.selectFrom('specialHours').select('hours').where('storeId', '=', storeId).execute();
  return dates.some(({ hours }) => hours.length > 0);
}
