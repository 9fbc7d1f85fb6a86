import { digits, id as uuid, type Page } from '@loyalty/contract/fields';
import type { Findings, MemberRecord, MemberVoucher } from '@loyalty/contract/office/members';
import { CONFIRMATION_DIGITS, lockLeftMs } from '@loyalty/rules/redemption';
import { plainEmail } from '@loyalty/rules/text';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/schema';
import { found } from '../../platform/refusal';
import { lineNumbered } from '../redemptions/books';
import { voucherPage } from '../vouchers/wallet';

const MOST_SHOWN = 50;
const LAST_CHARACTER = '\u{10ffff}';
const confirmationNumber = digits(CONFIRMATION_DIGITS);

async function recordsOf(db: Db, ids: RawBuilder<unknown>, now: number): Promise<MemberRecord[]> {
  const records = await db
    .selectFrom('members')
    .innerJoin('owners', 'owners.id', 'ownerId')
    .select([
      'id',
      'email',
      'nickname',
      'birthMonth',
      'pointBalance',
      'skewerTotal',
      'createdAt',
      'pinLockedUntil',
    ])
    .where('ownerId', '=', sql<string>`any(array(${ids}))`)
    .execute();
  return records.map((record) =>
    lockLeftMs(record.pinLockedUntil, now) > 0 ? record : { ...record, pinLockedUntil: null },
  );
}

export const memberRecord = async (db: Db, id: string, now: number): Promise<MemberRecord> =>
  found((await recordsOf(db, sql`select ${id}::uuid`, now))[0]);

/** A range of an index, since a search inside the text would have to read every member. */
function startingWith(column: 'email' | 'lower(nickname)', start: string): RawBuilder<unknown> {
  const text = sql.raw(`${column} collate "C"`);
  return sql`(
    select owner_id from members where ${text} between lower(${start}) and lower(${start}) || ${LAST_CHARACTER}
    order by ${text} limit ${MOST_SHOWN + 1})`;
}

export async function search(context: Context, typed: string, now: number): Promise<Findings> {
  const plain = plainEmail(typed);
  const number = confirmationNumber.safeParse(typed).data ?? null;
  const ways = [
    sql`select ${uuid.safeParse(plain).data ?? null}::uuid`,
    sql`select owner_id from vouchers where confirmation_number = ${number}`,
    startingWith('email', plain),
    startingWith('lower(nickname)', typed),
    startingWith('lower(nickname)', plain),
  ];
  const records = await recordsOf(context.db, sql.join(ways, sql` union all `), now);
  const isExact = ({ email, nickname }: MemberRecord): number =>
    Number(email === plain || nickname === typed);
  records.sort((a, b) => isExact(b) - isExact(a) || a.email.localeCompare(b.email));
  return {
    members: records.slice(0, MOST_SHOWN),
    hasMore: records.length > MOST_SHOWN,
    redemption: number ? await lineNumbered(context, number) : null,
  };
}

export async function memberVoucherPage(
  context: Context,
  memberId: string,
  now: number,
  cursor?: string,
): Promise<Page<MemberVoucher>> {
  const { items, next } = await voucherPage(context, memberId, now, cursor);
  const replaced = await context.db
    .selectFrom('vouchers')
    .select(['id', 'replacedAt'])
    .where('ownerId', '=', memberId)
    .where('replacedAt', 'is not', null)
    .execute();
  const replacedAt = new Map(replaced.map((voucher) => [voucher.id, voucher.replacedAt]));
  return {
    items: items.map((voucher) => ({ ...voucher, replacedAt: replacedAt.get(voucher.id) ?? null })),
    next,
  };
}
