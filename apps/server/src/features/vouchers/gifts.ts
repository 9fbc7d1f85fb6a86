import { birthdayMonthAt, isBirthdayDue } from '@loyalty/rules/birthday';
import { mailboxOf } from '@loyalty/rules/text';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { defineGathered } from '../../platform/database/gathered';
import type { Db } from '../../platform/database/schema';
import { JOB_BATCH, type Job } from '../../platform/jobs';
import { keyedHash } from '../../platform/secret';
import { issueVouchers, newVoucher } from './issue';

interface Recipient {
  ownerId: string;
  email: string;
}

interface Occasion {
  gift: 'welcome' | 'birthday';
  year: number;
  expiresAt?: number;
}

/** The primary key of `gifts_granted` is what allows one per inbox and occasion. */
async function grantOnce(
  { secret }: Context,
  tx: Db,
  recipients: Recipient[],
  { gift, year, expiresAt }: Occasion,
  now: number,
): Promise<void> {
  const ownerByMailbox = new Map(
    recipients.map(({ ownerId, email }) => [keyedHash(secret, 'gift', mailboxOf(email)), ownerId]),
  );
  const { rows: granted } = await sql<{ mailboxHash: string }>`
    insert into gifts_granted (mailbox_hash, gift, year)
    select unnest(${[...ownerByMailbox.keys()].sort()}::text[]), ${gift}, ${year}
    on conflict do nothing returning mailbox_hash`.execute(tx);
  if (granted.length === 0) return;
  const terms = await tx
    .selectFrom('voucherTemplates')
    .select(['id as templateId', 'title', 'faceValueYen', 'minSpendYen', 'validDays'])
    .where('gift', '=', gift)
    .executeTakeFirstOrThrow();
  await issueVouchers(
    tx,
    granted.map(({ mailboxHash }) => ({
      ownerId: ownerByMailbox.get(mailboxHash) as string,
      voucher: newVoucher(terms, gift, now, expiresAt),
    })),
  );
}

export const grantWelcome = (context: Context, tx: Db, member: Recipient, now: number): Promise<void> =>
  grantOnce(context, tx, [member], { gift: 'welcome', year: 0 }, now);

/** Grants this month's voucher to those of these members who are due it. Their owners must be locked. */
export async function grantBirthdays(
  context: Context,
  tx: Db,
  ownerIds: string[],
  now: number,
): Promise<void> {
  const { year, month, endsAt } = birthdayMonthAt(now);
  // The unary plus keeps the planner off the birthday index, where it would read the whole month.
  const { rows: due } = await sql<Recipient>`
    update members set birthday_year = ${year}
    where owner_id = any(${ownerIds}::uuid[]) and +birth_month = ${month} and +birthday_year < ${year}
    returning owner_id, email`.execute(tx);
  if (due.length > 0) await grantOnce(context, tx, due, { gift: 'birthday', year, expiresAt: endsAt }, now);
}

export const grantMissedBirthday = (context: Context, ownerId: string, now: number): Promise<void> =>
  context.db.transaction().execute(async (tx) => {
    await tx.selectFrom('owners').select('id').where('id', '=', ownerId).forNoKeyUpdate().execute();
    await grantBirthdays(context, tx, [ownerId], now);
  });

const readBirthday = defineGathered<{ ownerId: string; birthMonth: number; birthdayYear: number }>(
  'birthday',
  {},
  (asked) => `
    select owner_id as "ownerId", member.* from ${asked} cross join lateral (
      select birth_month as "birthMonth", birthday_year as "birthdayYear" from members
      where owner_id = asked.owner_id limit 1
    ) member`,
);

/** Call it before listing a member's vouchers, since the night's job runs hours after the month begins. */
export async function grantBirthdayIfDue(context: Context, ownerId: string, now: number): Promise<void> {
  const member = await readBirthday(context, ownerId);
  if (member && isBirthdayDue(member, now)) await grantMissedBirthday(context, ownerId, now);
}

/** A member who is busy just then is skipped, and gets the voucher on opening the app or the next night. */
export const grantMonthsBirthdays: Job = {
  name: 'birthday-vouchers',
  runBatch: (context, now) =>
    context.db.transaction().execute(async (tx) => {
      const { year, month } = birthdayMonthAt(now);
      const { rows } = await sql<{ id: string }>`
        select owner.id from members
        cross join lateral (select id from owners where id = owner_id for no key update skip locked) owner
        where birth_month = ${month} and birthday_year < ${year}
        order by birthday_year limit ${JOB_BATCH}`.execute(tx);
      await grantBirthdays(
        context,
        tx,
        rows.map(({ id }) => id),
        now,
      );
      return rows.length;
    }),
};
