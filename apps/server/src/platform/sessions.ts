import type { Context } from './context';
import { defineGathered } from './database/gathered';
import { Refusal } from './refusal';
import { sha256 } from './secret';
import type { Bearer } from './tokens';

export interface Owner {
  ownerId: string;
  tokenEpoch: number;
  isMember: boolean;
}

export interface Staff {
  userId: string;
  email: string;
  /** Set for a branch sign-in, which must see nothing of any other branch. */
  storeId: string | null;
}

export interface Till {
  tillId: string;
  name: string;
}

const findCurrent = defineGathered(
  'current-owner',
  { token_epoch: 'int' },
  (asked) => `
    select owner_id as "ownerId" from ${asked}
    where token_epoch = (select token_epoch from owners where id = owner_id)`,
);

/** A token ends early when its owner is merged or deleted, or changes their password. */
export async function confirmOwner(context: Context, { ownerId, tokenEpoch }: Owner): Promise<void> {
  if (!(await findCurrent(context, ownerId, tokenEpoch))) throw new Refusal('UNAUTHORIZED');
}

export function findStaff({ db }: Context, { id, epoch }: Bearer): Promise<Staff | undefined> {
  return db
    .selectFrom('officeUsers')
    .select(['id as userId', 'email', 'storeId'])
    .where('id', '=', id)
    .where('tokenEpoch', '=', epoch)
    .executeTakeFirst();
}

export function findTill({ db }: Context, key: string): Promise<Till | undefined> {
  return db
    .selectFrom('tillKeys')
    .select(['id as tillId', 'name'])
    .where('keyHash', '=', sha256(key))
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
}

/** The branch that a staff call is about: a branch sign-in's own, or the one that head office asked for. */
export function branchInScope<Asked extends string | undefined>(staff: Staff, asked: Asked): string | Asked {
  if (staff.storeId && asked && asked !== staff.storeId) throw new Refusal('FORBIDDEN');
  return staff.storeId ?? asked;
}
