import type { Me, Member } from '@loyalty/contract/owner';
import { isBirthdayDue } from '@loyalty/rules/birthday';
import { addDays, jstDate, nextJstMidnight, toIso, toMs } from '@loyalty/rules/jst';
import { rankStageOf } from '@loyalty/rules/rank';
import type { Context } from '../../platform/context';
import { defineGathered } from '../../platform/database/gathered';
import { found, Refusal } from '../../platform/refusal';
import { chainOf } from '../chain/chain';
import { runningQuestCount } from '../quests/schedule';
import { grantMissedBirthday } from '../vouchers/gifts';

type Row = Omit<Member, 'rankStage' | 'authSubject'> & {
  ownerId: string;
  email: string | null;
  birthdayYear: number;
  pinLockedUntil: string | null;
  spins: (Me['recentSpins'][number] & { streak: number })[] | null;
};

const readOverview = defineGathered<Row>(
  'me',
  { today: 'date' },
  (asked) => `
    select owner_id as "ownerId", overview.* from ${asked} cross join lateral (
      select id, point_balance as "pointBalance", created_at as "createdAt", email, nickname,
        birth_month as "birthMonth", birth_year as "birthYear", birthday_year as "birthdayYear",
        skewer_total as "skewerTotal",
        push_token as "pushToken", notifications_on as "notificationsOn", pin_locked_until as "pinLockedUntil",
        (select json_agg(json_build_object('spunOn', spun_on, 'segment', segment, 'points', points, 'streak', streak)
                         order by spun_on desc)
         from spins where owner_id = asked.owner_id and spun_on between today - 6 and today) as spins
      from owners left join members on members.owner_id = id
      where id = asked.owner_id limit 1
    ) overview`,
);

export async function readMe(context: Context, ownerId: string, now: number): Promise<Me> {
  const today = jstDate(now);
  const row = await readOverview(context, ownerId, today);
  if (!row) throw new Refusal('UNAUTHORIZED');
  const { spins, email, pinLockedUntil, ...profile } = row;
  if (email !== null && isBirthdayDue(profile, now)) await grantMissedBirthday(context, ownerId, now);
  const latest = spins?.[0];
  return {
    ownerId,
    pointBalance: profile.pointBalance,
    spunToday: latest?.spunOn === today,
    nextSpinAt: toIso(nextJstMidnight(now)),
    serverTime: toIso(now),
    recentSpins: spins ?? [],
    streak: latest && latest.spunOn >= addDays(today, -1) ? latest.streak : 0,
    activeQuestCount: await runningQuestCount(context, now),
    pinLockedUntil: pinLockedUntil && toMs(pinLockedUntil) > now ? pinLockedUntil : null,
    member:
      email === null ? null : { authSubject: email, rankStage: rankStageOf(profile.skewerTotal), ...profile },
    chain: chainOf(context.settings),
  };
}

export const readMember = async (context: Context, ownerId: string, now: number): Promise<Member> =>
  found((await readMe(context, ownerId, now)).member);
