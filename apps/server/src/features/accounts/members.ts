import type { MemberSession } from '@loyalty/contract/accounts';
import type { RefusalCode } from '@loyalty/contract/refusals';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/schema';
import { Refusal } from '../../platform/refusal';
import type { Owner } from '../../platform/sessions';
import { tokenFor } from './guests';
import { readMember } from './me';

export interface Account extends Owner {
  email: string;
  passwordHash: string;
}

/** The hash and the epoch are read together, so a password that has just been changed earns a dead token. */
export async function findAccount(
  db: Db,
  by: 'email' | 'ownerId',
  value: string,
): Promise<Account | undefined> {
  const row = await db
    .selectFrom('members')
    .innerJoin('owners', 'owners.id', 'ownerId')
    .select(['ownerId', 'tokenEpoch', 'email', 'passwordHash'])
    .where(by, '=', value)
    .executeTakeFirst();
  return row && { ...row, isMember: true };
}

/** Every write locks the owner before any other row, so that no two can deadlock. */
export async function lockOwner(
  tx: Db,
  { ownerId, tokenEpoch }: Owner,
  ifChanged: RefusalCode = 'UNAUTHORIZED',
): Promise<void> {
  await tx
    .selectFrom('owners')
    .select('id')
    .where('id', '=', ownerId)
    .where('tokenEpoch', '=', tokenEpoch)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new Refusal(ifChanged));
}

export async function sessionOf(context: Context, owner: Owner, now: number): Promise<MemberSession> {
  return { token: tokenFor(context, owner, now), member: await readMember(context, owner.ownerId, now) };
}
