import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_MINUTES } from '@loyalty/contract/accounts';
import { MINUTE_MS, toIso } from '@loyalty/rules/jst';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/schema';
import { deleteInBatches, type Job } from '../../platform/jobs';
import { spendMail } from '../../platform/mail/mail';
import { keyedHash } from '../../platform/secret';

const MAX_TRIES = 5;
const PURPOSES = ['confirm', 'reset'] as const;
export type CodePurpose = (typeof PURPOSES)[number];

/** A right code, to be used up in the transaction that it allows. */
export interface Proof {
  addressHash: string;
  codeHash: string;
}

const addressHashOf = ({ secret }: Context, purpose: CodePurpose, email: string): string =>
  keyedHash(secret, `${purpose} address`, email);

function proofOf(context: Context, purpose: CodePurpose, email: string, code: string): Proof {
  const addressHash = addressHashOf(context, purpose, email);
  return { addressHash, codeHash: keyedHash(context.secret, 'mail code', addressHash + code) };
}

/** Replaces any earlier code. The limit on mail is what bounds the guesses at one address. */
export async function issueCode(
  context: Context,
  purpose: CodePurpose,
  email: string,
  now: number,
): Promise<string> {
  await spendMail(context, 'code', email, now);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const row = {
    ...proofOf(context, purpose, email, code),
    tries: 0,
    expiresAt: toIso(now + CODE_MINUTES * MINUTE_MS),
  };
  await context.db
    .insertInto('mailCodes')
    .values(row)
    .onConflict((conflict) => conflict.column('addressHash').doUpdateSet(row))
    .execute();
  return code;
}

/** Counts the try before judging it, so that tries made at once get no more than the rest. */
export async function tryCode(
  context: Context,
  purpose: CodePurpose,
  { email, emailCode }: { email: string; emailCode: string },
  now: number,
): Promise<Proof | null> {
  const proof = proofOf(context, purpose, email, emailCode);
  const live = await context.db
    .updateTable('mailCodes')
    .set({ tries: sql`tries + 1` })
    .where('addressHash', '=', proof.addressHash)
    .where('tries', '<', MAX_TRIES)
    .where('expiresAt', '>', toIso(now))
    .returning('codeHash')
    .executeTakeFirst();
  return live?.codeHash === proof.codeHash ? proof : null;
}

/** False if another request used it first. */
export async function consumeCode(tx: Db, { addressHash, codeHash }: Proof): Promise<boolean> {
  const { numDeletedRows } = await tx
    .deleteFrom('mailCodes')
    .where('addressHash', '=', addressHash)
    .where('codeHash', '=', codeHash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function forgetCodes(context: Context, tx: Db, email: string): Promise<void> {
  const hashes = PURPOSES.map((purpose) => addressHashOf(context, purpose, email));
  await tx.deleteFrom('mailCodes').where('addressHash', 'in', hashes).execute();
}

export const forgetEndedCodes: Job = {
  name: 'forget-ended-codes',
  runBatch: ({ db }, now) => deleteInBatches(db, 'mail_codes', sql`expires_at <= ${toIso(now)}`),
};
