import type { Store, StoreList } from '@loyalty/contract/stores';
import type { Holidays } from '@loyalty/rules/hours/schedule';
import { MINUTE_MS } from '@loyalty/rules/jst';
import { replaceEqualDeep, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readBulk, writeBulk } from '@/lib/bulkStorage';
import { fetchStores } from '@/src/services/stores';
import { cacheKeys } from './cache/cacheKeys';
import { queryClient } from './cache/queryClient';
import { CACHE_FORMAT } from './cache/savedCache';

export interface Directory {
  /** In region order. */
  stores: Store[];
  holidays: Holidays;
}

// A large chain's list runs to megabytes, so it has a file of its own, which a launch does not read.
const FILE = 'stores.json';
const queryKey = cacheKeys.stores();

const shownList = (): StoreList | undefined => queryClient.getQueryData(queryKey);

async function showSavedList(): Promise<void> {
  const { format, list } = JSON.parse(await readBulk(FILE));
  if (format === CACHE_FORMAT) queryClient.setQueryData<StoreList>(queryKey, list, { updatedAt: 0 });
}

// The file is only a copy: whether it is missing, damaged or cannot be written, the server's list shows.
const ignore = (): void => {};

async function loadList(): Promise<StoreList> {
  if (!shownList()) await showSavedList().catch(ignore);
  const shown = shownList();
  const list = replaceEqualDeep(shown, await fetchStores());
  if (list !== shown) writeBulk(FILE, JSON.stringify({ format: CACHE_FORMAT, list })).catch(ignore);
  return list;
}

const toDirectory = ({ items, holidays }: StoreList): Directory => ({
  stores: items,
  holidays: new Set(holidays),
});

export const useStores = (): UseQueryResult<Directory> =>
  useQuery({
    queryKey,
    queryFn: loadList,
    select: toDirectory,
    staleTime: 5 * MINUTE_MS,
    networkMode: 'offlineFirst',
    meta: { savesItself: true },
  });
