import { addDays, jstDate, weekdayOf, type Instant, type JstDate } from './jst';
import type { SpinResult } from './roulette';

type DatedSpin = SpinResult & { spunOn: JstDate };

export interface SpinWeek {
  today: JstDate;
  todaysSpin: SpinResult | undefined;
  streak: number;
  /** Monday to Sunday. */
  days: { date: JstDate; points: number | undefined }[];
}

/** What the last known spins mean at `now`, which may be days after they were fetched. */
export function spinWeekAt(known: { recentSpins: DatedSpin[]; streak: number }, now: Instant): SpinWeek {
  const today = jstDate(now);
  const spinOn = (date: JstDate): DatedSpin | undefined =>
    known.recentSpins.find((spin) => spin.spunOn === date);
  const monday = addDays(today, -((weekdayOf(today) + 6) % 7));
  return {
    today,
    todaysSpin: spinOn(today),
    streak: spinOn(today) || spinOn(addDays(today, -1)) ? known.streak : 0,
    days: Array.from({ length: 7 }, (_, index) => {
      const date = addDays(monday, index);
      return { date, points: spinOn(date)?.points };
    }),
  };
}
