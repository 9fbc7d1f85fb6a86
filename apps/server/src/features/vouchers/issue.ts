import { randomUUID } from 'node:crypto';
import type { Voucher } from '@loyalty/contract/vouchers';
import { toIso } from '@loyalty/rules/jst';
import { expiryAfter, type VoucherSource } from '@loyalty/rules/voucher';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/schema';

export interface VoucherTerms {
  templateId: string;
  title: string;
  faceValueYen: number;
  minSpendYen: number | null;
  validDays: number;
}

/** A voucher takes a copy of its terms, so that no later change to the template reaches it. */
export function newVoucher(
  { templateId, title, faceValueYen, minSpendYen, validDays }: VoucherTerms,
  source: VoucherSource,
  now: number,
  expiresAt: number = expiryAfter(now, validDays),
): Voucher {
  return {
    id: randomUUID(),
    templateId,
    title,
    faceValueYen,
    minSpendYen,
    source,
    state: 'usable',
    issuedAt: toIso(now),
    expiresAt: toIso(expiresAt),
    usedAt: null,
    usedStoreId: null,
    usedStoreName: null,
    confirmationNumber: null,
  };
}

/** The only SQL that creates vouchers. It reads the CTE `issue (owner_id, voucher jsonb)`. */
export const ISSUE_VOUCHERS = `
  issued as (
    insert into vouchers (id, owner_id, template_id, title, face_value_yen, min_spend_yen, source, issued_at, expires_at)
    select v.id, issue.owner_id, v."templateId", v.title, v."faceValueYen", v."minSpendYen", v.source, v."issuedAt", v."expiresAt"
    from issue, jsonb_to_record(issue.voucher) as v (
      id uuid, "templateId" uuid, title text, "faceValueYen" int, "minSpendYen" int, source text,
      "issuedAt" timestamptz, "expiresAt" timestamptz)
  )`;

export async function issueVouchers(tx: Db, grants: { ownerId: string; voucher: Voucher }[]): Promise<void> {
  await sql`
    with issue (owner_id, voucher) as (
      select * from jsonb_to_recordset(${JSON.stringify(grants)}) as given ("ownerId" uuid, voucher jsonb)
    ), ${sql.raw(ISSUE_VOUCHERS)} select`.execute(tx);
}
