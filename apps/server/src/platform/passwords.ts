import { hash, verify } from '@node-rs/argon2';
import type { Context } from './context';
import { refundTry, spendTry, type Limit } from './limits';
import { Refusal } from './refusal';

/** argon2id at the library's defaults. NFKC makes a password the same on every keyboard. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

/** With no account it takes as long to say no, so that timing does not tell which addresses exist. */
async function passwordMatches(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}

/** Lets the account through if the password is its own. Only failures count against the address's limit. */
export async function checkPassword<Account extends { passwordHash: string }>(
  context: Context,
  failures: Limit,
  account: Account | undefined,
  { email, password }: { email: string; password: string },
  now: number,
): Promise<Account> {
  await spendTry(context, failures, email, now);
  if (!(await passwordMatches(account?.passwordHash, password)) || !account)
    throw new Refusal('BAD_CREDENTIALS');
  await refundTry(context, failures, email);
  return account;
}
