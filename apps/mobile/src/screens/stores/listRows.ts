import type { Store } from '@loyalty/contract/stores';
import type { Holidays } from '@loyalty/rules/hours/schedule';
import { isOpenAt } from '@loyalty/rules/hours/status';

export type StoreFilter = 'all' | 'favorites' | 'open';

export type ListedRow =
  | { kind: 'region'; prefecture: string }
  /** `index` and `count` place it in its region's frame. */
  | { kind: 'store'; store: Store; index: number; count: number };

export function filterStores(
  stores: Store[],
  filter: StoreFilter,
  { favorites, holidays, now }: { favorites: ReadonlySet<string>; holidays: Holidays; now: number },
): Store[] {
  if (filter === 'favorites') return stores.filter(({ id }) => favorites.has(id));
  return filter === 'open' ? stores.filter((store) => isOpenAt(store, holidays, now)) : stores;
}

export const plainRows = (stores: Store[]): ListedRow[] =>
  stores.map((store, index) => ({ kind: 'store', store, index, count: stores.length }));

export function rowsByRegion(stores: Store[]): ListedRow[] {
  const regions = new Map<string, Store[]>();
  for (const store of stores) {
    const region = regions.get(store.prefecture);
    if (region) region.push(store);
    else regions.set(store.prefecture, [store]);
  }
  return [...regions].flatMap(([prefecture, region]): ListedRow[] => [
    { kind: 'region', prefecture },
    ...plainRows(region),
  ]);
}
