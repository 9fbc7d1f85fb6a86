import type { Voucher } from '@loyalty/contract/vouchers';
import { businessDay, toIso } from '@loyalty/rules/jst';
import { lockLeftMs, PIN_LOCK_MS, PIN_TRIES } from '@loyalty/rules/redemption';
import type { Context } from '../../platform/context';
import { defineOwnerWrite, type Attempt } from '../../platform/owner-write';
import { Refusal } from '../../platform/refusal';
import { hashPin } from '../stores/pin-hash';
import { findVoucher } from '../vouchers/wallet';

interface Input {
  voucher_id: string;
  store_id: string;
  pin_hash: string;
  business_day: string;
  /** When the lock ends, should this try start one. */
  lock_ends: string;
}

const iso = (instant: string): string => `to_char(${instant}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

// The step shares no factor with the range, so 90 million numbers pass before one comes again. It also
// sets one night's numbers far apart, so that a mistyped digit does not find the next table's bill.
const NEXT_CONFIRMATION_NUMBER = `(10000000 + nextval('redemption_serial') * 55623059 % 90000000)::text`;

/**
 * The PIN is judged and counted while the member's row is locked. Tries that arrive together therefore
 * take turns, and each sees the count and the lock that the one before it left.
 */
export const writeRedemption = defineOwnerWrite<Input, { voucher: Voucher }>({
  name: 'redeem',
  columns: {
    voucher_id: 'uuid',
    store_id: 'uuid',
    pin_hash: 'text',
    business_day: 'date',
    lock_ends: 'timestamptz',
  },
  steps: `
    judged as (
      select request.*, voucher.*, store.*, member.pin_failures
      from request
      cross join lateral (
        select pin_failures, pin_locked_until from members where owner_id = request.owner_id for no key update
      ) member
      cross join lateral (
        select template_id, title, face_value_yen, min_spend_yen, source, state, issued_at, expires_at
        from vouchers where id = request.voucher_id and owner_id = request.owner_id for no key update
      ) voucher
      cross join lateral (
        select name as store_name, pin_hash = request.pin_hash as is_right
        from stores where id = request.store_id and pin_hash is not null and closed_down_at is null limit 1
      ) store
      where (member.pin_locked_until is null or member.pin_locked_until <= now)
        and voucher.state = 'usable' and voucher.expires_at > now
    ), failed as (
      select owner_id, ${PIN_TRIES} - pin_failures - 1 as tries_left,
        case when pin_failures + 1 = ${PIN_TRIES} then lock_ends end as locked_until
      from judged where not is_right
    ), counted as (
      update members set
        pin_failures = case when is_right then 0 else (judged.pin_failures + 1) % ${PIN_TRIES} end,
        pin_locked_until = failed.locked_until
      from judged left join failed using (owner_id)
      where members.owner_id = judged.owner_id and (judged.pin_failures > 0 or not is_right)
    ), accepted as (
      select *, ${NEXT_CONFIRMATION_NUMBER} as number from judged where is_right
    ), used as (
      update vouchers set state = 'used', used_at = now, used_store_id = store_id, confirmation_number = number
      from accepted where vouchers.id = accepted.voucher_id
    ), booked as (
      insert into redemptions (used_at, confirmation_number, business_day, store_id, title, source, face_value_yen)
      select now, number, business_day, store_id, title, source, face_value_yen from accepted
    ), outcome as (
      select owner_id, jsonb_build_object('voucher', jsonb_build_object(
        'id', voucher_id, 'templateId', template_id, 'title', title, 'faceValueYen', face_value_yen,
        'minSpendYen', min_spend_yen, 'source', source, 'state', 'used',
        'issuedAt', ${iso('issued_at')}, 'expiresAt', ${iso('expires_at')}, 'usedAt', ${iso('now')},
        'usedStoreId', store_id, 'usedStoreName', store_name, 'confirmationNumber', number)) as reply
      from accepted
      union all
      select owner_id, jsonb_build_object(
        'code', 'PIN_INCORRECT', 'attemptsLeft', tries_left, 'lockedUntil', ${iso('locked_until')})
      from failed
    )`,
});

interface Redeeming {
  voucherId: string;
  storeId: string;
  pin: string;
}

/** None of these reasons depends on the PIN, so they tell a guesser nothing and cost no try. */
async function whyNot(context: Context, { owner, now }: Attempt, asked: Redeeming): Promise<Refusal> {
  const voucher = await findVoucher(context, owner.ownerId, asked.voucherId, now);
  if (!voucher) return new Refusal('NOT_FOUND');
  if (voucher.state === 'used') return new Refusal('ALREADY_USED', { voucher });
  if (voucher.state === 'expired') return new Refusal('EXPIRED');

  const lock = await context.db
    .selectFrom('members')
    .select('pinLockedUntil as lockedUntil')
    .where('ownerId', '=', owner.ownerId)
    .executeTakeFirst();
  if (lockLeftMs(lock?.lockedUntil, now) > 0) return new Refusal('PIN_LOCKED', lock);

  const store = await context.db
    .selectFrom('stores')
    .select('id')
    .where('id', '=', asked.storeId)
    .executeTakeFirst();
  return new Refusal(store ? 'STORE_NOT_READY' : 'NOT_FOUND');
}

export function redeem(context: Context, attempt: Attempt, asked: Redeeming): Promise<{ voucher: Voucher }> {
  const { voucherId, storeId, pin } = asked;
  return writeRedemption(context, attempt, {
    target: `${voucherId} ${storeId}`,
    input: {
      voucher_id: voucherId,
      store_id: storeId,
      pin_hash: hashPin(context.secret, storeId, pin),
      business_day: businessDay(attempt.now),
      lock_ends: toIso(attempt.now + PIN_LOCK_MS),
    },
    explain: () => whyNot(context, attempt, asked),
  });
}
