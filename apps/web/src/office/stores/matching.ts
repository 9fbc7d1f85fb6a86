import type { OfficeStore } from '@loyalty/contract/office/stores';
import { searchStores } from '@loyalty/rules/storeSearch';

/** The app's search, and the branch code as well. */
export function matching(stores: OfficeStore[], typed: string): OfficeStore[] {
  const found = new Set(searchStores(stores, typed));
  const code = typed.normalize('NFKC').toLowerCase();
  return stores.filter((store) => found.has(store) || store.code.toLowerCase().includes(code));
}
