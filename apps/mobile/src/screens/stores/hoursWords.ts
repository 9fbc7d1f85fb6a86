import { formatDay, type Language } from '@loyalty/rules/format';
import { hoursOn } from '@loyalty/rules/hours/day';
import {
  clockOf,
  DAY_MINUTES,
  isAllDay,
  toMinuteRange,
  type Holidays,
  type HoursRange,
  type Schedule,
} from '@loyalty/rules/hours/schedule';
import { statusAt, type OpenStatus } from '@loyalty/rules/hours/status';
import { jstDate, MINUTE_MS, startOfJstDate } from '@loyalty/rules/jst';
import type { TFunction } from 'i18next';

/** What `useTranslation` returns. */
export interface Wording {
  t: TFunction;
  i18n: { language: string };
}

export interface StatusWords {
  tone: 'open' | 'ending' | 'closed' | 'unknown';
  state: string;
  /** The next change. It follows `state` directly, and may be empty. */
  detail: string;
}

const SMALL_HOURS_END = DAY_MINUTES + 6 * 60;

/** Minutes from a day's start as 23:00, 24:00, or 02:00 and 翌2:00. */
function timeWords(minutes: number, { t, i18n }: Wording, isOpening = false): string {
  const isNextDay = isOpening ? minutes >= DAY_MINUTES : minutes > DAY_MINUTES;
  const clock = clockOf(isNextDay ? minutes - DAY_MINUTES : minutes);
  const time = i18n.language === 'ja' ? clock.replace(/^0/, '') : clock;
  if (!isNextDay) return time;
  return t(isOpening || minutes > SMALL_HOURS_END ? 'stores.nextDay' : 'stores.smallHours', { time });
}

export function rangeWords(range: HoursRange, wording: Wording): { times: string; lastOrder: string | null } {
  const { t } = wording;
  const { open, close, lastOrder } = toMinuteRange(range);
  return {
    times: isAllDay(range)
      ? t('stores.always')
      : t('stores.span', { from: timeWords(open, wording, true), to: timeWords(close, wording) }),
    lastOrder: lastOrder === null ? null : t('stores.lastOrder', { time: timeWords(lastOrder, wording) }),
  };
}

const minutesInto = (date: string, instant: number): number => (instant - startOfJstDate(date)) / MINUTE_MS;

/** Beyond tomorrow it names the day, and midnight ends the day before. */
function endWords(endsAt: number, today: string, wording: Wording): string {
  const minutes = minutesInto(today, endsAt);
  if (minutes <= 2 * DAY_MINUTES) return timeWords(minutes, wording);
  const date = jstDate(endsAt - 1);
  return `${formatDay(date, wording.i18n.language as Language)} ${timeWords(minutesInto(date, endsAt), wording)}`;
}

function openWords(status: OpenStatus & { state: 'open' }, now: number, wording: Wording): StatusWords {
  const { t } = wording;
  const { closesAt, lastOrderAt, closingSoon } = status;
  const open = (detail: string): StatusWords => ({
    tone: 'open',
    state: t('stores.open'),
    detail: t('stores.afterOpen') + detail,
  });
  const ending = (state: string, detail: string): StatusWords => ({
    tone: 'ending',
    state,
    detail: t('stores.afterState') + detail,
  });
  if (closesAt === null) return open(t('stores.always'));

  const today = jstDate(now);
  const until = t('stores.until', { time: endWords(closesAt, today, wording) });
  if (lastOrderAt !== null && lastOrderAt <= now) return ending(t('stores.ordersEnded'), until);
  const detail =
    lastOrderAt === null
      ? until
      : until + t('stores.and') + t('stores.lastOrder', { time: endWords(lastOrderAt, today, wording) });
  return closingSoon ? ending(t('stores.closingSoon'), detail) : open(detail);
}

function openingWords(opensAt: number, today: string, wording: Wording): string {
  const { t, i18n } = wording;
  const daysAhead = Math.floor(minutesInto(today, opensAt) / DAY_MINUTES);
  const time = timeWords(minutesInto(today, opensAt) % DAY_MINUTES, wording);
  if (daysAhead === 0) return t('stores.opensToday', { time });
  if (daysAhead === 1) return t('stores.opensTomorrow', { time });
  return t('stores.opensOn', { time, day: formatDay(opensAt, i18n.language as Language) });
}

export function statusWords(store: Schedule, holidays: Holidays, now: number, wording: Wording): StatusWords {
  const { t } = wording;
  const status = statusAt(store, holidays, now);
  if (status.state === 'open') return openWords(status, now, wording);
  if (status.state === 'unlisted') return { tone: 'unknown', state: t('stores.unlisted'), detail: '' };

  const today = jstDate(now);
  const opensAtAll = hoursOn(store, holidays, today).ranges.length > 0;
  return {
    tone: 'closed',
    state: t(opensAtAll ? 'stores.closed' : 'stores.closedToday'),
    detail:
      status.opensAt === null ? '' : t('stores.afterState') + openingWords(status.opensAt, today, wording),
  };
}
