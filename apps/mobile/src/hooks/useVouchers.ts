import type { Page } from '@loyalty/contract/fields';
import type { Voucher } from '@loyalty/contract/vouchers';
import { useQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';
import { fetchVoucher, fetchVouchers } from '@/src/services/vouchers';
import { currentOwner, useOwner } from '@/src/state/session';
import { cacheKeys } from './cache/cacheKeys';
import { queryClient } from './cache/queryClient';
import { loadedItem, usePagedQuery, type PagedQuery } from './cache/usePagedQuery';

type VoucherPages = InfiniteData<Page<Voucher>>;

export const useVouchers = (): PagedQuery<Voucher> =>
  usePagedQuery(cacheKeys.vouchers(useOwner()), fetchVouchers);

/** Starts from the list's copy, so that a voucher opens at once and offline. */
export function useVoucher(id: string): UseQueryResult<Voucher> {
  const owner = useOwner();
  return useQuery({
    queryKey: cacheKeys.voucher(owner, id),
    queryFn: () => fetchVoucher(id),
    staleTime: 0,
    initialData: () => loadedItem<Voucher>(cacheKeys.vouchers(owner), id),
  });
}

/** Shows a voucher that was just won or used, in the list and by itself, ahead of the refetch. */
export function cacheVoucher(voucher: Voucher): void {
  const owner = currentOwner();
  queryClient.setQueryData(cacheKeys.voucher(owner, voucher.id), voucher);
  queryClient.setQueryData<VoucherPages>(
    cacheKeys.vouchers(owner),
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page, index) => {
          const others = page.items.filter(({ id }) => id !== voucher.id);
          return { ...page, items: index === 0 ? [voucher, ...others] : others };
        }),
      },
  );
}
