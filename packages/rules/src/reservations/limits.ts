import { HOUR_MS, MINUTE_MS } from '../jst';

export const SLOT_MS = 30 * MINUTE_MS;
/** How long a party holds its seats. */
export const HOLD_MS = 2 * HOUR_MS;
export const LAST_SLOT_BEFORE_CLOSING_MS = HOUR_MS;

/** Larger parties are asked to call. */
export const MAX_ONLINE_PARTY = 10;
/** At one branch on one day. Phone numbers are not verified, so they cannot bound what one person takes. */
export const MAX_GUESTS_PER_ADDRESS = 2 * MAX_ONLINE_PARTY;
/** How long after the visit a diner's name and contact details are erased. */
export const CONTACT_KEPT_DAYS = 30;

export type Channel = 'online' | 'phone';

/** How near and how far a booking may be. Staff may take the slot that has just begun, or next year's party. */
export const WINDOWS: Record<Channel, { leadMs: number; daysAhead: number }> = {
  online: { leadMs: HOUR_MS, daysAhead: 30 },
  phone: { leadMs: -SLOT_MS, daysAhead: 365 },
};
