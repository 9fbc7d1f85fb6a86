import type { BookingDay } from '@loyalty/contract/reservations';
import { formatWeekday } from '@loyalty/rules/format';
import { WEEKDAYS } from '@loyalty/rules/hours/schedule';
import { jst, type JstDate, weekdayOf } from '@loyalty/rules/jst';
import { CalendarDays } from 'lucide-react';
import type { ReactNode } from 'react';
import { useLanguage } from '@/lib/i18n';
import { useFormat } from '@/lib/useFormat';
import { useBookingText } from '@/locales/booking';
import { useReservationText } from '@/locales/reservations';
import { Step } from './Step';

/** As on a Japanese calendar: Sundays and holidays in red, Saturdays in blue. */
function inkOf(weekday: number, isHoliday = false): string {
  if (weekday === 0 || isHoliday) return 'text-danger';
  return weekday === 6 ? 'text-blue-ink' : 'text-label';
}

interface Props {
  days: BookingDay[];
  value: JstDate;
  onChange: (date: JstDate) => void;
}

export function DatePicker({ days, value, onChange }: Props): ReactNode {
  const t = useBookingText();
  const words = useReservationText();
  const format = useFormat();
  const language = useLanguage();
  const marks = { open: '', closed: t('closedMark'), unavailable: '–' };

  return (
    <Step title={words('date')} icon={CalendarDays} aside={format.date(value)}>
      <div className="grid grid-cols-7 whitespace-nowrap text-center max-[379px]:-mx-2.5">
        {WEEKDAYS.map((weekday) => (
          <span key={weekday} aria-hidden className={`py-1 text-[min(0.75rem,5vw)] ${inkOf(weekday)}`}>
            {formatWeekday(weekday, language)}
          </span>
        ))}
        {days.map(({ date, state, isHoliday }, index) => {
          const day = jst(date);
          const startsMonth = index === 0 || day.date() === 1;
          const look =
            state === 'open'
              ? `font-medium hover:bg-tile active:bg-accent-tint ${inkOf(day.day(), isHoliday)}`
              : 'bg-tile bg-clip-padding text-quiet';
          return (
            <button
              key={date}
              type="button"
              disabled={state !== 'open'}
              aria-pressed={date === value}
              aria-label={state === 'open' ? format.day(date) : `${format.day(date)} ${t(state)}`}
              style={{ gridColumnStart: weekdayOf(date) + 1 }}
              className={`relative min-h-12 min-w-0 rounded-button border border-transparent text-sm leading-tight aria-pressed:border-accent aria-pressed:bg-accent-tint aria-pressed:font-semibold aria-pressed:text-accent ${look}`}
              onClick={() => onChange(date)}
            >
              {startsMonth && (
                <span className="absolute inset-x-0 top-0.5 text-[0.625rem] leading-none">
                  {day.format(language === 'ja' ? 'M月' : 'MMM')}
                </span>
              )}
              {day.date()}
              <span className="absolute inset-x-0 bottom-0.5 text-[0.625rem] leading-none">
                {marks[state]}
              </span>
            </button>
          );
        })}
      </div>
      {days.some(({ state }) => state !== 'open') && <p className="text-xs text-quiet">{t('calendarKey')}</p>}
    </Step>
  );
}
