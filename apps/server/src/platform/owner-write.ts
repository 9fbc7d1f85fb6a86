import type { RefusalCode } from '@loyalty/contract/refusals';
import { toIso } from '@loyalty/rules/jst';
import type { Context } from './context';
import type { Statement } from './database/database';
import { isUniqueViolation } from './database/errors';
import { defineGathered } from './database/gathered';
import { Refusal } from './refusal';
import { confirmOwner, type Owner } from './sessions';

/** One try at a call that moves points or vouchers. */
export interface Attempt {
  owner: Owner;
  key: string | null;
  now: number;
}

interface Definition<Input> {
  name: string;
  /** The SQL type of each input. Each becomes a column of `request`, under the same name. */
  columns: Record<keyof Input, string>;
  /**
   * CTEs that read `request` (owner_id, now, point_balance and the inputs; one row per owner, locked)
   * and end with `outcome (owner_id, reply jsonb)`. Leave a row out to do nothing for that owner.
   * A reply with a `code` is a refusal whose writes still count, such as a wrong PIN.
   */
  steps: string;
}

interface Try<Input> {
  /** What the key is bound to, besides the call: the voucher and branch, say. */
  target?: string;
  /** Null when the caller already knows that nothing can be done, and only a replay could succeed. */
  input: Input | null;
  /** Says why the statement did nothing, once a replay and an ended session are ruled out. */
  explain(): Promise<Refusal> | Refusal;
}

interface OwnerWrite<Input, Reply> {
  (context: Context, attempt: Attempt, details: Try<Input>): Promise<Reply>;
  statement: Statement;
}

type Outcome = { ownerId: string; reply: { code?: RefusalCode } };

const SHARED_COLUMNS = { token_epoch: 'int', key: 'text', binding: 'text', now: 'timestamptz' };

const statementText = (asked: string, steps: string): string => `
    with request as (
      select asked.*, owner.point_balance
      from ${asked}
      cross join lateral (
        select point_balance from owners
        where id = asked.owner_id and token_epoch = asked.token_epoch for no key update
      ) owner
      where (select true from idempotency_keys where owner_id = asked.owner_id and key = asked.key) is null
    ), ${steps}, remembered as (
      insert into idempotency_keys (owner_id, key, binding, reply)
      select owner_id, key, binding, outcome.reply from outcome join request using (owner_id)
      where key is not null and not outcome.reply ? 'code'
    )
    select owner_id as "ownerId", reply from outcome`;

async function firstSuccess(context: Context, { owner, key }: Attempt, binding: string): Promise<unknown> {
  if (key === null) return undefined;
  const earlier = await context.db
    .selectFrom('idempotencyKeys')
    .select(['binding', 'reply'])
    .where('ownerId', '=', owner.ownerId)
    .where('key', '=', key)
    .executeTakeFirst();
  if (earlier && earlier.binding !== binding) throw new Refusal('KEY_REUSED');
  return earlier?.reply;
}

/**
 * A write that is one statement, so one round trip and one transaction: it checks the session, locks
 * the owner, does its steps and saves the reply under the Idempotency-Key. Only when it does nothing
 * are more queries spent on finding out why.
 */
export function defineOwnerWrite<Input extends object, Reply>({
  name,
  columns,
  steps,
}: Definition<Input>): OwnerWrite<Input, Reply> {
  const submit = defineGathered<Outcome>(name, { ...SHARED_COLUMNS, ...columns }, (asked) =>
    statementText(asked, steps),
  );
  const inputNames = Object.keys(columns) as (keyof Input)[];

  async function write(
    context: Context,
    attempt: Attempt,
    { target = '', input, explain }: Try<Input>,
  ): Promise<Reply> {
    const { owner, key, now } = attempt;
    const binding = `${name} ${target}`;
    if (input) {
      const values = [owner.tokenEpoch, key, binding, toIso(now), ...inputNames.map((each) => input[each])];
      const outcome = await submit(context, owner.ownerId, ...values).catch((error: unknown) => {
        // Another process committed the same key first; its reply is found below.
        if (isUniqueViolation(error)) return undefined;
        throw error;
      });
      if (outcome?.reply.code) throw new Refusal(outcome.reply.code, outcome.reply);
      if (outcome) return outcome.reply as Reply;
    }
    await confirmOwner(context, owner);
    const replay = await firstSuccess(context, attempt, binding);
    if (replay) return replay as Reply;
    throw await explain();
  }

  return Object.assign(write, { statement: submit.statement });
}
