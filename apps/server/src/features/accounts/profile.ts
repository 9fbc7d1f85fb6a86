import { birthYearAt, type editMe } from '@loyalty/contract/accounts';
import type { Member } from '@loyalty/contract/owner';
import type { z } from 'zod';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { readMember } from './me';

export function checkBirthYear({ birthYear }: { birthYear?: number | null }, now: number): void {
  if (birthYearAt(now).safeParse(birthYear).success) return;
  const issue = { field: 'birthYear', message: 'Must not be in the future' };
  throw new Refusal('INVALID_INPUT', { message: `${issue.field}: ${issue.message}`, issues: [issue] });
}

export async function editProfile(
  context: Context,
  ownerId: string,
  changes: z.output<typeof editMe.body>,
  now: number,
): Promise<Member> {
  checkBirthYear(changes, now);
  if (Object.keys(changes).length > 0)
    await context.db.updateTable('members').set(changes).where('ownerId', '=', ownerId).execute();
  return readMember(context, ownerId, now);
}
