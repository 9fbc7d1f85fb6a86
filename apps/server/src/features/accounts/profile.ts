import type { editMe } from '@loyalty/contract/accounts';
import type { Member } from '@loyalty/contract/owner';
import type { z } from 'zod';
import type { Context } from '../../platform/context';
import { readMember } from './me';

export async function editProfile(
  context: Context,
  ownerId: string,
  changes: z.output<typeof editMe.body>,
  now: number,
): Promise<Member> {
  if (Object.keys(changes).length > 0)
    await context.db.updateTable('members').set(changes).where('ownerId', '=', ownerId).execute();
  return readMember(context, ownerId, now);
}
