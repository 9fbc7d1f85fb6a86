import { randomUUID } from 'node:crypto';
import type { OfficeUser } from '@loyalty/contract/office/session';
import { toIso } from '@loyalty/rules/jst';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/schema';
import { hashPassword } from '../../platform/passwords';
import { found } from '../../platform/refusal';

export function listUsers(db: Db, id?: string): Promise<OfficeUser[]> {
  const all = db
    .selectFrom('officeUsers')
    .leftJoin('stores', 'stores.id', 'storeId')
    .select(['officeUsers.id', 'email', 'storeId', 'stores.name as storeName', 'officeUsers.createdAt'])
    .orderBy('stores.code', (order) => order.asc().nullsFirst())
    .orderBy('email');
  return (id ? all.where('officeUsers.id', '=', id) : all).execute();
}

export const findOfficeUser = async (db: Db, id: string): Promise<OfficeUser> =>
  found((await listUsers(db, id))[0]);

/** OFFICE_EMAIL and OFFICE_PASSWORD count only while there is no head-office user. Says whether there is one now. */
export async function ensureFirstOfficeUser({ db, settings, clock }: Context): Promise<boolean> {
  const { OFFICE_EMAIL: email, OFFICE_PASSWORD: password } = settings;
  if (await db.selectFrom('officeUsers').select('id').where('storeId', 'is', null).executeTakeFirst())
    return true;
  if (!email || !password) return false;
  await db
    .insertInto('officeUsers')
    .values({
      id: randomUUID(),
      email,
      passwordHash: await hashPassword(password),
      createdAt: toIso(clock()),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return true;
}
