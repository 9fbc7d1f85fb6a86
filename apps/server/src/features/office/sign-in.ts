import type { OfficeUser } from '@loyalty/contract/office/session';
import { MINUTE_MS } from '@loyalty/rules/jst';
import type { Context } from '../../platform/context';
import type { Limit } from '../../platform/limits';
import { checkPassword } from '../../platform/passwords';
import { findOfficeUser } from './users';

export const FAILED_OFFICE_SIGN_INS: Limit = { name: 'office-sign-in', max: 10, windowMs: 15 * MINUTE_MS };

export async function signIn(
  context: Context,
  { email, password }: { email: string; password: string },
  now: number,
): Promise<{ token: string; user: OfficeUser }> {
  const known = await context.db
    .selectFrom('officeUsers')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  const account = await checkPassword(context, FAILED_OFFICE_SIGN_INS, known, { email, password }, now);
  return {
    token: context.tokens.sign({ role: 'staff', id: account.id, epoch: account.tokenEpoch }, now),
    user: await findOfficeUser(context.db, account.id),
  };
}
