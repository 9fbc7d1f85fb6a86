import type { Store, StoreList } from '@loyalty/contract/stores';
import type { Holidays } from '@loyalty/rules/hours/schedule';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchStores } from '@/src/services/stores';
import { cacheKeys } from './cache/cacheKeys';

export interface Directory {
  /** In region order. */
  stores: Store[];
  holidays: Holidays;
}

const toDirectory = ({ items, holidays }: StoreList): Directory => ({
  stores: items,
  holidays: new Set(holidays),
});

export const useStores = (): UseQueryResult<Directory> =>
  useQuery({ queryKey: cacheKeys.stores(), queryFn: fetchStores, select: toDirectory });
