import { randomUUID } from 'node:crypto';
import type { MemberSession, register } from '@loyalty/contract/accounts';
import { toIso } from '@loyalty/rules/jst';
import type { z } from 'zod';
import type { Context } from '../../platform/context';
import { deliverMail } from '../../platform/mail/mail';
import { hashPassword } from '../../platform/passwords';
import { Refusal } from '../../platform/refusal';
import type { Owner } from '../../platform/sessions';
import { codeMail } from './code-mail';
import { forgetCodes, issueCode, tryCode } from './codes';
import { grantBirthdays, grantWelcome } from '../vouchers/gifts';
import { findAccount, sessionOf } from './members';
import { mergeGuest } from './merge';
import { checkBirthYear } from './profile';

type Registration = z.output<typeof register.body>;

async function confirmAddress(context: Context, form: Registration, now: number): Promise<void> {
  const { email, emailCode } = form;
  if (emailCode) {
    if (await tryCode(context, 'confirm', { email, emailCode }, now)) return;
    throw new Refusal('EMAIL_UNCONFIRMED', { message: 'That code is wrong or no longer works.' });
  }
  const code = await issueCode(context, 'confirm', email, now);
  const isSent = await deliverMail(context, codeMail(context.settings, 'confirm', form, code));
  throw new Refusal(isSent ? 'EMAIL_UNCONFIRMED' : 'MAIL_UNAVAILABLE');
}

/** The member, the merge and the gifts are one transaction. The address is taken as confirmed. */
export async function createMember(
  context: Context,
  { email, password, nickname, birthMonth, birthYear, deviceId }: Omit<Registration, 'language'>,
  now: number,
): Promise<Owner> {
  const ownerId = randomUUID();
  const passwordHash = await hashPassword(password);
  await context.db.transaction().execute(async (tx) => {
    await tx
      .insertInto('owners')
      .values({ id: ownerId, createdAt: toIso(now) })
      .execute();
    if (deviceId) await mergeGuest(tx, deviceId, ownerId, now);
    await tx
      .insertInto('members')
      .values({ ownerId, email, passwordHash, nickname, birthMonth, birthYear })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('ownerId')
      .executeTakeFirstOrThrow(() => new Refusal('EMAIL_TAKEN'));
    await forgetCodes(context, tx, email);
    await grantWelcome(context, tx, { ownerId, email }, now);
    await grantBirthdays(context, tx, [ownerId], now);
  });
  return { ownerId, tokenEpoch: 0, isMember: true };
}

export async function registerMember(
  context: Context,
  form: Registration,
  now: number,
): Promise<MemberSession> {
  checkBirthYear(form, now);
  // Before the code, which is used up if this repeats a request whose reply was lost.
  if (await findAccount(context.db, 'email', form.email)) throw new Refusal('EMAIL_TAKEN');
  if (context.settings.SMTP_URL) await confirmAddress(context, form, now);
  return sessionOf(context, await createMember(context, form, now), now);
}
