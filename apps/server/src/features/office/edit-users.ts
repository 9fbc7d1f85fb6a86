import { randomUUID } from 'node:crypto';
import type { OfficeUser } from '@loyalty/contract/office/session';
import { toIso } from '@loyalty/rules/jst';
import { sql } from 'kysely';
import { makeChange, type Author } from '../../platform/changes';
import type { Context } from '../../platform/context';
import { forgetTries } from '../../platform/limits';
import { hashPassword } from '../../platform/passwords';
import { found, Refusal } from '../../platform/refusal';
import { FAILED_OFFICE_SIGN_INS } from './sign-in';
import { findOfficeUser } from './users';

export async function addUser(
  context: Context,
  author: Author,
  { email, password, storeId }: { email: string; password: string; storeId: string | null },
): Promise<OfficeUser> {
  const id = randomUUID();
  const passwordHash = await hashPassword(password);
  return makeChange(context, author, async (tx, record) => {
    const store =
      storeId &&
      found(await tx.selectFrom('stores').select('code').where('id', '=', storeId).executeTakeFirst());
    await tx
      .insertInto('officeUsers')
      .values({ id, email, passwordHash, storeId, createdAt: toIso(author.now) })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('EMAIL_TAKEN'));
    record({ action: store ? 'user.addBranch' : 'user.add', details: { email, ...(store || {}) } });
    return findOfficeUser(tx, id);
  });
}

/** Ends the user's tokens, and lifts any lock that wrong passwords have brought. */
export async function setPassword(
  context: Context,
  author: Author,
  id: string,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await makeChange(context, author, async (tx, record) => {
    const { email } = found(
      await tx
        .updateTable('officeUsers')
        .set({ passwordHash, tokenEpoch: sql`token_epoch + 1` })
        .where('id', '=', id)
        .returning('email')
        .executeTakeFirst(),
    );
    await forgetTries(context, tx, [FAILED_OFFICE_SIGN_INS], email);
    record({ action: 'user.resetPassword', details: { email } });
  });
}

export const removeUser = (context: Context, author: Author, id: string): Promise<void> =>
  makeChange(context, author, async (tx, record) => {
    // Locked, so that the last two cannot remove each other at once.
    const headOffice = await tx
      .selectFrom('officeUsers')
      .select('id')
      .where('storeId', 'is', null)
      .orderBy('id')
      .forUpdate()
      .execute();
    if (headOffice.length === 1 && headOffice[0]?.id === id) throw new Refusal('LAST_OFFICE_USER');
    const removed = await tx
      .deleteFrom('officeUsers')
      .where('id', '=', id)
      .returning('email')
      .executeTakeFirst();
    record({ action: 'user.remove', details: found(removed) });
  });
