import { randomUUID } from 'node:crypto';
import { register, signInMember } from '@loyalty/contract/accounts';
import type { Call } from '@loyalty/contract/call';
import { playDraw } from '@loyalty/contract/draw';
import { adjustPoints } from '@loyalty/contract/office/members';
import { setPin } from '@loyalty/contract/office/pins';
import { addQuest } from '@loyalty/contract/office/quests';
import { addStore } from '@loyalty/contract/office/stores';
import { addTillKey, sendReceipts } from '@loyalty/contract/office/tills';
import { signInGuest } from '@loyalty/contract/owner';
import { claimQuest } from '@loyalty/contract/quests';
import { scanReceipt } from '@loyalty/contract/receipts';
import { createReservation } from '@loyalty/contract/reservations';
import { spinRoulette } from '@loyalty/contract/roulette';
import { addFavorite } from '@loyalty/contract/stores';
import { redeemVoucher } from '@loyalty/contract/vouchers';
import { DAY_MS, jst, jstDate, toIso } from '@loyalty/rules/jst';
import type { Sent } from './client';
import { PIN } from './redemptions';
import { storeBody } from './stores';

/** Gives the body of a success, and throws a refusal with its code in the message. */
type Ask = (call: Call, sent?: Sent) => Promise<any>;

const REGULAR_PASSWORD = 'password-of-a-regular';
const PLAYS = 8;
let lastNumber = 0;

/** A branch with a PIN and seats, a quest and a till. */
export async function openForBusiness(ask: Ask, token: string, now: number) {
  const store = await ask(addStore, { token, body: storeBody({ bookingSeats: 500 }) });
  await ask(setPin, { token, params: store, body: { pin: PIN } });
  const terms = { title: '初めての抽選', conditionType: 'draws', target: 1, rewardPoints: 7 };
  const quest = await ask(addQuest, {
    token,
    body: { ...terms, startsAt: toIso(now - DAY_MS), endsAt: toIso(now + DAY_MS) },
  });
  const till = await ask(addTillKey, { token, body: { name: 'レジ' } });
  return { officeToken: token, store, quest, tillKey: till.key as string };
}

/** One diner makes every kind of write, each safe to send again. Gives what the replies say that they hold. */
export async function becomeRegular(
  ask: Ask,
  business: Awaited<ReturnType<typeof openForBusiness>>,
  now: number,
) {
  const { officeToken, store, quest, tillKey } = business;
  const number = ++lastNumber;
  const write = (call: Call, sent: Sent) => ask(call, { ...sent, key: randomUUID() });

  const deviceId = randomUUID();
  const guest = await ask(signInGuest, { body: { deviceId } });
  const { points } = await write(spinRoulette, guest);
  const account = { email: `regular${number}@example.com`, password: REGULAR_PASSWORD };
  const birthMonth = jst(now + 100 * DAY_MS).month() + 1;
  const nickname = `常連${number}号`;
  const { token, member } = await ask(register, {
    body: { ...account, nickname, birthMonth, deviceId },
  }).catch((error) => {
    // The first try got through, and its reply was lost.
    if (!String(error).includes('EMAIL_TAKEN')) throw error;
    return ask(signInMember, { body: account });
  });

  await write(adjustPoints, {
    token: officeToken,
    params: member,
    body: { delta: PLAYS * 10, note: 'お詫び' },
  });
  const won: string[] = [];
  while (won.length < PLAYS) won.push((await write(playDraw, { token })).voucher.id);
  const used = won.slice(0, PLAYS / 2);
  for (const id of used)
    await write(redeemVoucher, { token, params: { id }, body: { storeId: store.id, pin: PIN } });
  await write(claimQuest, { token, params: quest });

  const code = `77${String(number).padStart(14, '0')}`;
  const receipts = [{ code, store: store.code, skewers: 6, visitedAt: toIso(now - DAY_MS) }];
  await ask(sendReceipts, { token: tillKey, body: { receipts } });
  await write(scanReceipt, { token, body: { code } });
  await ask(addFavorite, { token, params: store });

  const phone = `080${String(number).padStart(8, '0')}`;
  const startsAt = `${jstDate(now + (2 + (number % 25)) * DAY_MS)}T19:00:00+09:00`;
  const booking = await write(createReservation, {
    params: store,
    body: { startsAt, party: 1, name: nickname, phone },
  });

  const holds = {
    points: points + quest.rewardPoints,
    skewers: 6,
    won: won.toSorted(),
    used: used.toSorted(),
    bookings: [booking.reservation.id],
  };
  return {
    ...account,
    ownerId: member.id as string,
    token: token as string,
    deviceId,
    nickname,
    phone,
    code,
    booking,
    holds,
  };
}

/** The same facts as `holds`, from the database, for each address. */
export const HOLDINGS_SQL = `
  select email, jsonb_build_object(
    'points', point_balance, 'skewers', skewer_total,
    'won', array(select id from vouchers where owner_id = members.owner_id and source = 'draw' order by id),
    'used', array(select id from vouchers where owner_id = members.owner_id and state = 'used' order by id),
    'bookings', coalesce(booked.ids, '{}')) as holds
  from members join owners on id = owner_id
  left join (select name, array_agg(id) as ids from reservations group by name) booked on name = nickname`;
