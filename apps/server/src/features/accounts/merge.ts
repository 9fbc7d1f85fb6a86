import type { Db } from '../../platform/database/schema';
import { sha256 } from '../../platform/secret';
import { postEntry } from '../ledger/post';

// With its keys, a spin or play whose reply the guest never got is replayed for the member, not made again.
const HOLDINGS = ['vouchers', 'favorites', 'spins', 'drawPlays', 'idempotencyKeys'] as const;

/**
 * Gives a new member all that the device's guest holds. The guest is locked first, so a spin or play
 * either ends before this reads anything, or finds the guest gone.
 */
export async function mergeGuest(tx: Db, deviceId: string, memberId: string, now: number): Promise<void> {
  const guest = await tx
    .selectFrom('owners')
    .select(['id', 'pointBalance'])
    .where('deviceHash', '=', sha256(deviceId))
    .forUpdate()
    .executeTakeFirst();
  if (!guest) return;
  for (const table of HOLDINGS)
    await tx.updateTable(table).set({ ownerId: memberId }).where('ownerId', '=', guest.id).execute();
  await postEntry(tx, { ownerId: memberId, delta: guest.pointBalance, reason: 'merge', now });
  await tx.deleteFrom('owners').where('id', '=', guest.id).execute();
}
