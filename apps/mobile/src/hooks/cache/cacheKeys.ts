export const OWNED = 'owned';

/** Whatever belongs to an owner starts with `OWNED` and the owner, which is how sign-out finds it. */
export const cacheKeys = {
  news: () => ['news'],
  newsItem: (id: string) => ['newsItem', id],
  draw: () => ['draw'],
  stores: () => ['stores'],
  owner: (owner: string) => [OWNED, owner],
  me: (owner: string) => [OWNED, owner, 'me'],
  ledger: (owner: string) => [OWNED, owner, 'ledger'],
  quests: (owner: string) => [OWNED, owner, 'quests'],
  receipts: (owner: string) => [OWNED, owner, 'receipts'],
  favorites: (owner: string) => [OWNED, owner, 'favorites'],
  vouchers: (owner: string) => [OWNED, owner, 'vouchers'],
  voucher: (owner: string, id: string) => [OWNED, owner, 'voucher', id],
};
