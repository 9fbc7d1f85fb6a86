import type { JstDate } from '@loyalty/rules/jst';
import { formatTime } from '@loyalty/rules/format';
import { formatPhone, isAfterMidnight } from '@loyalty/rules/reservations/wording';
import type { ReactNode } from 'react';
import { useDaySheetText } from '@/locales/daySheet';

export const sheetPath = (storeId: string, date?: JstDate): string =>
  `/reservations?store=${storeId}${date ? `&date=${date}` : ''}`;

/** A time on a day's sheet, marked when it is after midnight. */
export function useSheetTime(): (date: JstDate, startsAt: string) => string {
  const t = useDaySheetText();
  return (date, startsAt) =>
    isAfterMidnight(date, startsAt) ? t('nextMorning', { time: formatTime(startsAt) }) : formatTime(startsAt);
}

export function PhoneLink({ phone }: { phone: string | null }): ReactNode {
  if (!phone) return null;
  return (
    <a
      href={`tel:${phone}`}
      className="relative -my-2.5 inline-flex min-h-touch items-center tabular-nums text-accent active:opacity-70 print:text-strong"
    >
      {formatPhone(phone)}
    </a>
  );
}
