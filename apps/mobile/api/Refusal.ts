import type { RefusalBody, RefusalCode } from '@loyalty/contract/refusals';

/** The server answered, and said no. Any other error leaves it unknown what the server did. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  /** The whole body: `attemptsLeft`, `lockedUntil` and the like stand beside the code. */
  readonly details: RefusalBody;

  constructor(body: RefusalBody) {
    super(body.message);
    this.code = body.code;
    this.details = body;
  }

  /** For `RATE_LIMITED`. */
  get minutesToWait(): number {
    return Math.ceil(Number(this.details.retryAfterSeconds ?? 60) / 60);
  }
}

export const isRefusal = (error: unknown, ...codes: RefusalCode[]): error is Refusal =>
  error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));
