import type { OfficeUser } from '@loyalty/contract/office/session';
import { MINUTE_MS } from '@loyalty/rules/jst';
import type { Context } from '../../platform/context';
import { refundTry, spendTry, type Limit } from '../../platform/limits';
import { passwordMatches } from '../../platform/passwords';
import { Refusal } from '../../platform/refusal';
import { findOfficeUser } from './users';

const FAILED_SIGN_INS: Limit = { name: 'office-sign-in', max: 10, windowMs: 15 * MINUTE_MS };

export async function signIn(
  context: Context,
  { email, password }: { email: string; password: string },
  now: number,
): Promise<{ token: string; user: OfficeUser }> {
  await spendTry(context, FAILED_SIGN_INS, email, now);
  const account = await context.db
    .selectFrom('officeUsers')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  if (!(await passwordMatches(account?.passwordHash, password)) || !account)
    throw new Refusal('BAD_CREDENTIALS');
  await refundTry(context, FAILED_SIGN_INS, email);
  return {
    token: context.tokens.sign({ role: 'staff', id: account.id, epoch: account.tokenEpoch }, now),
    user: await findOfficeUser(context.db, account.id),
  };
}
