import { DAY_MS, toMs, type Instant } from './jst';

export const VOUCHER_STATES = ['usable', 'used', 'expired'] as const;
export const VOUCHER_SOURCES = ['draw', 'birthday', 'welcome', 'replacement'] as const;
export type VoucherState = (typeof VOUCHER_STATES)[number];
export type VoucherSource = (typeof VOUCHER_SOURCES)[number];

export const expiryAfter = (issuedAt: Instant, validDays: number): number =>
  toMs(issuedAt) + validDays * DAY_MS;

/** A voucher is expired from `expiresAt` on, whether or not the nightly job has marked it. */
export function voucherStateAt(
  voucher: { state: VoucherState; expiresAt: Instant },
  now: number,
): VoucherState {
  return voucher.state === 'usable' && toMs(voucher.expiresAt) <= now ? 'expired' : voucher.state;
}

const STOCK_TITLE = /^([\d,]+円お食事券|ご入会お祝い券|お誕生月お祝い券)$/;

/** Null for a title of the kind that a new database has, which only repeats the value or the source. */
export const ownTitle = ({ title }: { title: string }): string | null =>
  STOCK_TITLE.test(title) ? null : title;
