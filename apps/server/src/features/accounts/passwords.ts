import type { MemberSession } from '@loyalty/contract/accounts';
import type { Language } from '@loyalty/rules/format';
import { MINUTE_MS } from '@loyalty/rules/jst';
import type { Context } from '../../platform/context';
import { forgetTries, type Limit } from '../../platform/limits';
import { deliverMail } from '../../platform/mail/mail';
import { checkPassword, hashPassword } from '../../platform/passwords';
import { Refusal } from '../../platform/refusal';
import type { Owner } from '../../platform/sessions';
import { codeMail } from './code-mail';
import { consumeCode, forgetCodes, issueCode, tryCode, type Proof } from './codes';
import { findAccount, lockOwner, sessionOf, type Account } from './members';

export const FAILED_SIGN_INS: Limit = { name: 'member-sign-in', max: 10, windowMs: 15 * MINUTE_MS };

export async function signIn(
  context: Context,
  credentials: { email: string; password: string },
  now: number,
): Promise<MemberSession> {
  const account = await findAccount(context.db, 'email', credentials.email);
  return sessionOf(context, await checkPassword(context, FAILED_SIGN_INS, account, credentials, now), now);
}

/** Ends every earlier token and code, and the pushes to a phone that may be lost. A reset's code is used up in the same transaction. */
async function replacePassword(
  context: Context,
  account: Account,
  password: string,
  proof?: Proof,
): Promise<Owner> {
  const { ownerId, email } = account;
  const passwordHash = await hashPassword(password);
  const tokenEpoch = account.tokenEpoch + 1;
  await context.db.transaction().execute(async (tx) => {
    await lockOwner(tx, account, proof ? 'CODE_INCORRECT' : 'UNAUTHORIZED');
    if (proof && !(await consumeCode(tx, proof))) throw new Refusal('CODE_INCORRECT');
    await tx.updateTable('owners').set({ tokenEpoch }).where('id', '=', ownerId).execute();
    await tx
      .updateTable('members')
      .set({ passwordHash, pushToken: null })
      .where('ownerId', '=', ownerId)
      .execute();
    await forgetCodes(context, tx, email);
    // So that a stranger's guesses cannot keep the member out.
    await forgetTries(context, tx, [FAILED_SIGN_INS], email);
  });
  return { ownerId, tokenEpoch, isMember: true };
}

export async function changeOwnPassword(
  context: Context,
  owner: Owner,
  { currentPassword, password }: { currentPassword: string; password: string },
  now: number,
): Promise<MemberSession> {
  const account = await findAccount(context.db, 'ownerId', owner.ownerId);
  if (!account) throw new Refusal('UNAUTHORIZED');
  await checkPassword(
    context,
    FAILED_SIGN_INS,
    account,
    { email: account.email, password: currentPassword },
    now,
  );
  return sessionOf(context, await replacePassword(context, account, password), now);
}

/** Does the same work for any address, and does not wait for the mail, so nothing tells who has an account. */
export async function mailResetCode(
  context: Context,
  request: { email: string; language: Language },
  now: number,
): Promise<void> {
  if (!context.settings.SMTP_URL) throw new Refusal('MAIL_UNAVAILABLE');
  const code = await issueCode(context, 'reset', request.email, now);
  if (await findAccount(context.db, 'email', request.email))
    void deliverMail(context, codeMail(context.settings, 'reset', request, code));
}

export async function resetByCode(
  context: Context,
  form: { email: string; emailCode: string; password: string },
  now: number,
): Promise<MemberSession> {
  const proof = await tryCode(context, 'reset', form, now);
  const account = proof && (await findAccount(context.db, 'email', form.email));
  if (!account) throw new Refusal('CODE_INCORRECT');
  return sessionOf(context, await replacePassword(context, account, form.password, proof), now);
}
