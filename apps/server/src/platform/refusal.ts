import { REFUSALS, type RefusalBody, type RefusalCode } from '@loyalty/contract/refusals';

/** Thrown to answer with a named error. `details` stand beside the code, and may replace its message. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: RefusalBody;

  constructor(code: RefusalCode, details: Record<string, unknown> = {}) {
    const [status, message] = REFUSALS[code];
    super(typeof details.message === 'string' ? details.message : message);
    this.status = status;
    this.body = { message, ...details, code };
  }
}

export function found<Row>(row: Row | undefined | null): Row {
  if (row === undefined || row === null) throw new Refusal('NOT_FOUND');
  return row;
}
