import { randomUUID } from 'node:crypto';
import { toIso } from '@loyalty/rules/jst';
import type { Context } from '../../platform/context';
import type { Statement } from '../../platform/database/database';
import { sha256 } from '../../platform/secret';
import type { Owner } from '../../platform/sessions';

// The update changes nothing; it makes the statement return a guest that another request has just created.
const FIND_OR_CREATE: Statement = {
  name: 'guest',
  text: `
    insert into owners (id, device_hash, created_at) values ($1, $2, $3)
    on conflict (device_hash) where device_hash is not null do update set created_at = owners.created_at
    returning id as "ownerId", token_epoch as "tokenEpoch", false as "isMember"`,
};

export async function guestOf(context: Context, deviceId: string, now: number): Promise<Owner> {
  const [guest] = await context.run<Owner>(FIND_OR_CREATE, [randomUUID(), sha256(deviceId), toIso(now)]);
  return guest as Owner;
}

export const tokenFor = (
  { tokens }: Context,
  { ownerId, tokenEpoch, isMember }: Owner,
  now: number,
): string => tokens.sign({ role: isMember ? 'member' : 'guest', id: ownerId, epoch: tokenEpoch }, now);
