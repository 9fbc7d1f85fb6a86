import type { Voucher } from '@loyalty/contract/vouchers';
import { toIso } from '@loyalty/rules/jst';
import { REPLACEMENT_VALID_DAYS } from '@loyalty/rules/redemption';
import { voucherStateAt } from '@loyalty/rules/voucher';
import { makeChange, type Author } from '../../platform/changes';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/schema';
import { found, Refusal } from '../../platform/refusal';
import { postEntry } from '../ledger/post';
import { issueVouchers, newVoucher } from '../vouchers/issue';

/** The owner's row comes first in every write, so two presses of one button take turns. */
async function lockMember(tx: Db, memberId: string): Promise<void> {
  found(
    await tx
      .selectFrom('owners')
      .innerJoin('members', 'ownerId', 'id')
      .select('id')
      .where('id', '=', memberId)
      .forNoKeyUpdate('owners')
      .executeTakeFirst(),
  );
}

interface Adjustment {
  memberId: string;
  delta: number;
  note: string;
  key: string | null;
}

type Balance = { pointBalance: number };

export const adjustBalance = (
  context: Context,
  author: Author,
  { memberId, delta, note, key }: Adjustment,
): Promise<Balance> =>
  makeChange(context, author, async (tx, record) => {
    await lockMember(tx, memberId);
    // Kept among the member's own keys. No header can hold a line break, so the two never meet.
    const remembered = key && {
      ownerId: memberId,
      key: `office\n${key}`,
      binding: `adjust ${delta} ${note}`,
    };
    if (remembered) {
      const earlier = await tx
        .selectFrom('idempotencyKeys')
        .select(['binding', 'reply'])
        .where('ownerId', '=', memberId)
        .where('key', '=', remembered.key)
        .executeTakeFirst();
      if (earlier?.binding === remembered.binding) return earlier.reply as Balance;
      if (earlier) throw new Refusal('KEY_REUSED');
    }
    const entry = { ownerId: memberId, delta, reason: 'adjust', note, now: author.now } as const;
    const reply = { pointBalance: await postEntry(tx, entry) };
    if (remembered)
      await tx
        .insertInto('idempotencyKeys')
        .values({ ...remembered, reply })
        .execute();
    record({ action: 'member.adjustPoints', details: { delta }, memberId, note });
    return reply;
  });

interface Replacement {
  memberId: string;
  voucherId: string;
  note: string;
}

export const issueReplacement = (
  context: Context,
  author: Author,
  { memberId, voucherId, note }: Replacement,
): Promise<Voucher> =>
  makeChange(context, author, async (tx, record) => {
    await lockMember(tx, memberId);
    const original = found(
      await tx
        .selectFrom('vouchers')
        .selectAll()
        .where('id', '=', voucherId)
        .where('ownerId', '=', memberId)
        .executeTakeFirst(),
    );
    const state = voucherStateAt(original, author.now);
    if (state === 'usable') throw new Refusal('STILL_USABLE');
    if (original.replacedAt) throw new Refusal('ALREADY_REPLACED');

    // Saving the state keeps a redemption that began just before the expiry from spending it as well.
    const replacedAt = toIso(author.now);
    await tx.updateTable('vouchers').set({ state, replacedAt }).where('id', '=', voucherId).execute();
    const voucher = newVoucher({ ...original, validDays: REPLACEMENT_VALID_DAYS }, 'replacement', author.now);
    await issueVouchers(tx, [{ ownerId: memberId, voucher }]);
    const { title, faceValueYen } = voucher;
    record({ action: 'member.replaceVoucher', details: { title, faceValueYen }, memberId, note });
    return voucher;
  });
