import { toIso } from '@loyalty/rules/jst';
import { HOLD_MS } from '@loyalty/rules/reservations/limits';
import { sql } from 'kysely';
import type { Db } from '../platform/database/schema';
import { inSnapshot } from './catalog';

const EXAMPLES = 10;

/**
 * Pairs each deed (owner_id, id, delta, made_at) with its one ledger row. What a guest did before
 * registering has none, since a merge carries the balance over as a single row.
 */
const unpaid = (reason: string, deeds: string): string => `
  select owner_id from (${deeds}) deed
  full join (
    select owner_id, ref_id as id, count(*), sum(delta) from ledger where reason = '${reason}' group by 1, 2
  ) paid using (owner_id, id)
  left join (select owner_id, max(created_at) as merged_at from ledger where reason = 'merge' group by 1) merged using (owner_id)
  where case when paid.count is null then merged_at is null or made_at > merged_at + interval '5 minutes'
    else paid.count > 1 or paid.sum is distinct from deed.delta end`;

/** Each rule, what its query lists, and the query, which lists those that break it. */
const checks = (now: number): [rule: string, subject: string, query: string][] => [
  [
    'A balance equals its ledger and is not negative',
    'owner',
    `select id from owners left join (select owner_id as id, sum(delta) from ledger group by 1) entries using (id)
     where point_balance <> coalesce(sum, 0) or point_balance < 0`,
  ],
  [
    'An owner spins once a day',
    'owner',
    `select owner_id from spins group by owner_id, (spun_at + interval '9 hours')::date having count(*) > 1`,
  ],
  [
    'A spin pays once',
    'owner',
    unpaid('roulette', 'select owner_id, id, points as delta, spun_at as made_at from spins'),
  ],
  [
    'A play is charged once',
    'owner',
    unpaid('draw', 'select owner_id, id, -cost as delta, played_at as made_at from draw_plays'),
  ],
  [
    'A play gives one voucher',
    'voucher',
    `select id from (select id, owner_id from vouchers where source = 'draw') won
     full join (select voucher_id as id, owner_id, count(*) from draw_plays group by 1, 2) played using (id)
     where won.owner_id is distinct from played.owner_id or count > 1`,
  ],
  [
    'A voucher is used at most once, in time, and is in the books',
    'voucher',
    `select id::text from vouchers left join redemptions line using (used_at, confirmation_number)
     where state = 'used' and (line.face_value_yen is distinct from vouchers.face_value_yen or used_at >= expires_at)
     union all
     select reply #>> '{voucher,id}' from idempotency_keys where binding like 'redeem %' group by 1 having count(*) > 1`,
  ],
  [
    "A finished day's totals equal its lines",
    'day',
    `select business_day from branch_day_totals kept full join (
       select business_day, store_id, count(*), sum(face_value_yen) as yen from redemptions
       where business_day <= (select max(business_day) from branch_day_totals) group by 1, 2
     ) counted using (business_day, store_id)
     where (kept.count, kept.yen) is distinct from (counted.count, counted.yen)`,
  ],
  [
    'A quest pays once',
    'owner',
    `select owner_id from quest_claims
     full join (select owner_id, ref_id as quest_id, count(*) from ledger where reason = 'quest' group by 1, 2) paid
       using (owner_id, quest_id)
     where claimed_at is null or count is distinct from 1`,
  ],
  [
    "A skewer total equals the member's receipts",
    'owner',
    `select owner_id from members
     left join (select owner_id, sum(skewers) from receipt_entries group by 1) eaten using (owner_id)
     where skewer_total <> coalesce(sum, 0)`,
  ],
  [
    'A receipt counts once',
    'owner',
    `select min(owner_id::text) from receipt_entries left join receipts on code = receipt_code collate "C"
     group by receipt_code having count(*) > 1 or not bool_and(spent)`,
  ],
  [
    // Seats may have changed since a past visit, so only coming ones are judged.
    'No coming booking exceeds the seats',
    'branch',
    `select code from stores join (
       select store_id, starts_at, sum(party) over (partition by store_id order by starts_at
         range between interval '${HOLD_MS - 1} milliseconds' preceding and current row) as seated
       from reservations where state in ('booked', 'arrived') and starts_at > '${toIso(now - HOLD_MS)}'
     ) arrival on store_id = id
     where starts_at >= '${toIso(now)}' and seated > booking_seats`,
  ],
];

export interface Finding {
  rule: string;
  /** How many break the rule, and the first few of them. */
  count: number;
  examples: string[];
}

/** Checks every rule on one snapshot, so it can run while diners write. Gives the broken ones. */
export function audit(db: Db, now: number, onChecked?: (finding: Finding) => void): Promise<Finding[]> {
  return inSnapshot(db, async (tx) => {
    const findings: Finding[] = [];
    for (const [rule, subject, query] of checks(now)) {
      const { rows } = await sql<{ id: string; count: number }>`
        select id::text, count(*) over () from (${sql.raw(query)}) broken (id) group by id limit ${EXAMPLES}`.execute(
        tx,
      );
      const finding = {
        rule,
        count: rows[0]?.count ?? 0,
        examples: rows.map(({ id }) => `${subject} ${id}`),
      };
      onChecked?.(finding);
      if (finding.count > 0) findings.push(finding);
    }
    return findings;
  });
}
