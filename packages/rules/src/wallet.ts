import { DAY_MS, jstDate, startOfJstDate, toMs, type Instant } from './jst';
import { voucherStateAt, type VoucherState } from './voucher';

interface Held {
  state: VoucherState;
  expiresAt: Instant;
  usedAt: Instant | null;
}

const SOON_DAYS = 7;

/** What "valid until" shows: a voucher that expires at 00:00 is valid until 23:59 the day before. */
export const lastValidInstant = (voucher: Held): number => toMs(voucher.expiresAt) - 1;

/** In Japan's calendar days: 0 on the last day. */
export const daysLeft = (voucher: Held, now: number): number =>
  (startOfJstDate(jstDate(lastValidInstant(voucher))) - startOfJstDate(jstDate(now))) / DAY_MS;

export const expiresSoon = (voucher: Held, now: number): boolean => daysLeft(voucher, now) <= SOON_DAYS;

/** The usable come soonest expiry first; the used and the expired, latest first. */
export function vouchersIn<Voucher extends Held>(
  state: VoucherState,
  all: Voucher[],
  now: number,
): Voucher[] {
  const endOf = (voucher: Held): number => toMs(voucher.usedAt ?? voucher.expiresAt);
  const direction = state === 'usable' ? 1 : -1;
  return all
    .filter((voucher) => voucherStateAt(voucher, now) === state)
    .sort((a, b) => direction * (endOf(a) - endOf(b)));
}
