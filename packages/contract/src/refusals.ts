/** Each code that a call can be refused with: its HTTP status, and the message for outside programs. */
export const REFUSALS = {
  // Any call
  INVALID_INPUT: [400, 'The request is not valid.'],
  UNAUTHORIZED: [401, 'Sign in to continue.'],
  FORBIDDEN: [403, 'This sign-in may not do that.'],
  MEMBERS_ONLY: [403, 'Only registered members can do that.'],
  NOT_FOUND: [404, 'There is no such thing.'],
  KEY_REUSED: [409, 'That Idempotency-Key was already used for another request.'],
  TOO_LARGE: [413, 'The request is larger than this call accepts.'],
  UNSUPPORTED_TYPE: [415, 'This call does not accept that Content-Type.'],
  RATE_LIMITED: [429, 'Too many requests. Wait a little and try again.'],
  SERVER_ERROR: [500, 'Something went wrong, try again'],
  UNAVAILABLE: [503, 'The database cannot be reached.'],

  // Roulette and draw
  ALREADY_SPUN: [409, "Today's spin has been used."],
  INSUFFICIENT_POINTS: [409, 'There are not enough points.'],
  DRAW_PAUSED: [409, 'The draw is paused.'],
  TIER_EMPTY: [409, 'Each tier must keep at least one prize.'],

  // Accounts
  BAD_CREDENTIALS: [401, 'The email address or the password is wrong.'],
  EMAIL_TAKEN: [409, 'That email address already has an account.'],
  EMAIL_UNCONFIRMED: [403, 'Confirm the address with the code that was mailed to it.'],
  CODE_INCORRECT: [403, 'That code is wrong or no longer works.'],
  MAIL_UNAVAILABLE: [409, 'This server cannot send mail.'],
  LAST_OFFICE_USER: [409, 'The last head-office user cannot be removed.'],

  // Redemption
  PIN_INCORRECT: [403, 'PIN incorrect'],
  PIN_LOCKED: [423, 'Too many wrong PINs. Try again when the lock ends.'],
  ALREADY_USED: [409, 'That has already been used.'],
  EXPIRED: [409, 'The voucher has expired.'],
  STORE_NOT_READY: [409, 'That branch cannot accept vouchers.'],
  STILL_USABLE: [409, 'The voucher can still be used, so it needs no replacement.'],
  ALREADY_REPLACED: [409, 'The voucher has already been replaced.'],

  // Branches and sheets
  CODE_TAKEN: [409, 'Another branch has that code.'],
  SHEET_REFUSED: [422, 'The sheet has errors, so nothing was changed.'],

  // Reservations
  SLOT_UNAVAILABLE: [409, 'That time cannot be booked.'],
  ALREADY_BOOKED: [409, 'That phone number already has a booking at this branch that day.'],
  TOO_MANY_BOOKED: [409, 'This network address holds all the seats that it may that day. Call the branch.'],
  RESERVATION_SETTLED: [409, 'The booking can no longer be changed.'],

  // News
  IMAGE_UNREADABLE: [422, 'The file is not a whole JPEG, PNG or WebP picture.'],
  IMAGE_TOO_LARGE: [422, 'The picture has too many pixels.'],
  IMAGE_GONE: [422, 'There is no such uploaded picture. Upload it again.'],

  // Quests and receipts
  RECEIPTS_REFUSED: [422, 'Some receipts have errors, so none was saved.'],
  NOT_CLAIMABLE: [409, 'The quest has no reward to claim.'],
  NOT_RECOGNIZED: [404, 'Receipt not recognized'],
  TOO_OLD: [409, 'The receipt is more than 30 days old.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type RefusalCode = keyof typeof REFUSALS;

/** The body of every 4xx and 5xx. A refusal's details stand beside its code. */
export interface RefusalBody {
  code: RefusalCode;
  message: string;
  [detail: string]: unknown;
}
