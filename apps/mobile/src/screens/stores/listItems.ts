import type { Store } from '@loyalty/contract/stores';
import { batchesOf } from '@loyalty/rules/batches';
import type { Holidays } from '@loyalty/rules/hours/schedule';
import { isOpenAt } from '@loyalty/rules/hours/status';

export type StoreFilter = 'all' | 'favorites' | 'open';

/** About a screenful. FlashList renders and measures again for each item that scrolls in, which costs more than a row. */
const ROWS_PER_BLOCK = 8;

export type ListItem =
  | { kind: 'region'; key: string; prefecture: string }
  /** `start` and `count` place its rows in their region's frame. */
  | { kind: 'block'; key: string; stores: Store[]; start: number; count: number };

export function filterStores(
  stores: Store[],
  filter: StoreFilter,
  { favorites, holidays, now }: { favorites: ReadonlySet<string>; holidays: Holidays; now: number },
): Store[] {
  if (filter === 'favorites') return stores.filter(({ id }) => favorites.has(id));
  return filter === 'open' ? stores.filter((store) => isOpenAt(store, holidays, now)) : stores;
}

export const plainItems = (stores: Store[], region = ''): ListItem[] =>
  [...batchesOf(stores, ROWS_PER_BLOCK)].map((block, index) => {
    const start = index * ROWS_PER_BLOCK;
    return { kind: 'block', key: `${region} ${start}`, stores: block, start, count: stores.length };
  });

export function itemsByRegion(stores: Store[]): ListItem[] {
  const regions = new Map<string, Store[]>();
  for (const store of stores) {
    const region = regions.get(store.prefecture);
    if (region) region.push(store);
    else regions.set(store.prefecture, [store]);
  }
  return [...regions].flatMap(([prefecture, region]): ListItem[] => [
    { kind: 'region', key: prefecture, prefecture },
    ...plainItems(region, prefecture),
  ]);
}
