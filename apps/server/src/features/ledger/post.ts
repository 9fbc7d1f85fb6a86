import type { LedgerEntry } from '@loyalty/contract/ledger';
import { toIso } from '@loyalty/rules/jst';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/schema';
import { found, Refusal } from '../../platform/refusal';

/**
 * The only SQL that writes a balance, and it writes the ledger row with it. It reads the CTE
 * `entry (owner_id, point_balance, delta, reason, ref_id, note, now)`, whose owners must be locked,
 * and gives `posted (owner_id, point_balance)`.
 *
 * The sum starts from the locked row's balance. The statement's own view of that row may be older,
 * and PostgreSQL would check the floor against that view first.
 */
export const POST_ENTRIES = `
  posted as (
    update owners set point_balance = entry.point_balance + entry.delta
    from entry where owners.id = entry.owner_id
    returning owners.id as owner_id, owners.point_balance
  ), ledgered as (
    insert into ledger (owner_id, delta, reason, ref_id, note, created_at)
    select owner_id, delta, reason, ref_id, note, now from entry
  )`;

interface Entry {
  ownerId: string;
  delta: number;
  reason: LedgerEntry['reason'];
  note?: string;
  now: number;
}

/** Posts one entry as part of a longer transaction, and gives the new balance. */
export async function postEntry(tx: Db, { ownerId, delta, reason, note, now }: Entry): Promise<number> {
  const { pointBalance } = found(
    await tx
      .selectFrom('owners')
      .select('pointBalance')
      .where('id', '=', ownerId)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
  if (pointBalance + delta < 0) throw new Refusal('INSUFFICIENT_POINTS', { pointBalance });
  await sql`
    with entry (owner_id, point_balance, delta, reason, ref_id, note, now) as (
      values (${ownerId}::uuid, ${pointBalance}::int, ${delta}::int, ${reason}::text, null::uuid,
              ${note ?? null}::text, ${toIso(now)}::timestamptz)
    ), ${sql.raw(POST_ENTRIES)} select`.execute(tx);
  return pointBalance + delta;
}
