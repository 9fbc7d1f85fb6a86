import { formatDay, formatTime, type Language } from '../format';
import { type Instant, type JstDate, jstDate } from '../jst';
import { plainDigits } from '../text';

export const isAfterMidnight = (date: JstDate, startsAt: Instant): boolean => jstDate(startsAt) !== date;

/** A time after midnight names both days, so that nobody comes a night early or late. */
export function formatVisit(
  { date, startsAt }: { date: JstDate; startsAt: Instant },
  language: Language,
): string {
  const day = formatDay(date, language);
  const time = formatTime(startsAt);
  if (!isAfterMidnight(date, startsAt)) return language === 'ja' ? `${day} ${time}` : `${day} at ${time}`;
  const morning = formatDay(startsAt, language);
  return language === 'ja'
    ? `${day}の深夜 ${time}（日付は${morning}）`
    : `Night of ${day} at ${time} (early on ${morning})`;
}

/** One spelling for each number, so that +81 90… and 090… are the same diner. */
export const plainPhone = (typed: string): string =>
  plainDigits(typed)
    .replace(/[().]/g, '')
    .replace(/^\+810?/, '0');

/** Area codes vary in length, so only mobile, Tokyo and Osaka numbers are grouped. */
export const formatPhone = (plain: string): string =>
  plain.replace(/^(0[5-9]0|0[36])(\d{4})(\d{4})$/, '$1-$2-$3');
