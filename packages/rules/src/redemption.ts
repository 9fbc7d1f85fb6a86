import { MINUTE_MS, toMs, type Instant } from './jst';

export const PIN_DIGITS = 4;
export const PIN_TRIES = 5;
export const PIN_LOCK_MS = 10 * MINUTE_MS;
const LIVE_STAMP_MS = 2 * MINUTE_MS;
export const CONFIRMATION_DIGITS = 8;
export const REPLACEMENT_VALID_DAYS = 30;

/** Zero once the lock has lifted, or when there is none. */
export const lockLeftMs = (lockedUntil: Instant | null | undefined, now: number): number =>
  lockedUntil ? Math.max(0, toMs(lockedUntil) - now) : 0;

/** Zero once the stamp must read as used earlier. */
export const liveStampLeftMs = (usedAt: Instant, now: number): number =>
  Math.max(0, toMs(usedAt) + LIVE_STAMP_MS - now);

/** What a guesser tries first: 1111, 1234, 4321, 1212. */
export const isObviousPin = (pin: string): boolean =>
  '01234567890'.includes(pin) || '09876543210'.includes(pin) || pin.slice(0, 2) === pin.slice(2);
