// What the rules promise, written again without the product's code, so that the two can disagree.
export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;
export const SEGMENTS = [1, 1, 2, 2, 3, 5, 5, 10];
export const SEATS = 8;

const japan = (now: number) => new Date(now + 9 * HOUR);
export const dayOf = (now: number) => japan(now).toISOString().slice(0, 10);
export const prizeYen = (ticket: number) => (ticket < 1 ? 1000 : ticket < 6 ? 500 : ticket < 30 ? 200 : 100);

interface Voucher {
  /** A gift's id is learnt when it is first seen in the wallet. */
  id?: string;
  source: string;
  yen: number;
  expiresAt: number;
  used?: boolean;
}

export const stateOf = (voucher: Voucher, now: number) =>
  voucher.used ? 'used' : voucher.expiresAt <= now ? 'expired' : 'usable';

export const emptyHoldings = () => ({
  isMember: false,
  points: 0,
  skewers: 0,
  spins: [] as number[],
  plays: [] as number[],
  claimed: new Set<string>(),
  vouchers: [] as Voucher[],
  /** The last success, to be sent again days later. */
  lastWrite: null as null | { call: any; sent: any; reply: any },
});

export const newPerson = (index: number, birthMonth: number) => ({
  email: `diner${index}@example.com`,
  deviceId: `device-of-diner-${index}`,
  birthMonth,
  token: '',
  /** Outlives a deletion. */
  gifts: new Set<string>(),
  ...emptyHoldings(),
});

export type Person = ReturnType<typeof newPerson>;

export function grantGifts(person: Person, now: number) {
  if (!person.isMember) return;
  function grant(occasion: string, source: string, expiresAt: number) {
    if (!person.gifts.has(occasion)) person.vouchers.push({ source, yen: 500, expiresAt });
    person.gifts.add(occasion);
  }
  grant('welcome', 'welcome', now + 60 * DAY);
  const [year, month] = [japan(now).getUTCFullYear(), japan(now).getUTCMonth() + 1];
  if (month === person.birthMonth) grant(`birthday ${year}`, 'birthday', Date.UTC(year, month, 1) - 9 * HOUR);
}

export function mayClaim(person: Person, quest, now: number) {
  const [start, end] = [Date.parse(quest.startsAt), Date.parse(quest.endsAt)];
  const deeds = quest.conditionType === 'draws' ? person.plays : person.spins;
  const progress = deeds.filter((time) => time >= start && time < end).length;
  return progress >= quest.target && now <= end + 7 * DAY && !person.claimed.has(quest.id);
}

export function hasRoom(bookings: { startsAt: number; party: number }[], startsAt: number, party: number) {
  return [0, 0.5, 1, 1.5].every((hours) => {
    const moment = startsAt + hours * HOUR;
    const seated = bookings.filter((other) => other.startsAt <= moment && moment < other.startsAt + 2 * HOUR);
    return seated.reduce((sum, other) => sum + other.party, party) <= SEATS;
  });
}
