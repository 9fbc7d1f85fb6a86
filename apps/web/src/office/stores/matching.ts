import type { OfficeStore } from '@loyalty/contract/office/stores';

const fold = (text: string): string => text.normalize('NFKC').toLowerCase();

export function matching(stores: OfficeStore[], typed: string): OfficeStore[] {
  return stores.filter(({ code, name, kana, address }) =>
    fold(`${code} ${name} ${kana} ${address}`).includes(fold(typed)),
  );
}
