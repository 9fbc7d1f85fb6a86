import { addDays, type JstDate, toIso, toMs } from '@loyalty/rules/jst';
import { nearestTimes } from '@loyalty/rules/reservations/seats';
import { isAfterMidnight } from '@loyalty/rules/reservations/wording';
import { Moon } from 'lucide-react';
import { type ReactNode, useEffect, useRef } from 'react';
import { useFormat } from '@/lib/useFormat';
import { useBookingText } from '@/locales/booking';
import { useReservationText } from '@/locales/reservations';
import { Chip } from '@/ui/Chips';
import { Notice } from '@/ui/Notice';

const SUGGESTIONS = 3;
const GRID = 'grid grid-cols-[repeat(auto-fill,minmax(4rem,1fr))] gap-2';

interface Props {
  date: JstDate;
  party: number;
  free: string[];
  full: string[];
  /** The time last pressed, which may be full. */
  wanted: string;
  onChange: (startsAt: string) => void;
}

export function TimePicker({ date, party, free, full, wanted, onChange }: Props): ReactNode {
  const t = useBookingText();
  const words = useReservationText();
  const format = useFormat();
  const suggestions = useRef<HTMLDivElement>(null);
  useEffect(() => {
    suggestions.current?.scrollIntoView({ block: 'nearest' });
  }, [wanted]);
  if (free.length === 0) return <Notice tone="amber">{t('dayFull', { count: party })}</Notice>;

  const times = [...free, ...full].sort();
  const late = times.filter((time) => isAfterMidnight(date, time));
  const chip = (time: string): ReactNode => {
    const isFull = full.includes(time);
    return (
      <Chip
        key={time}
        selected={time === wanted && !isFull}
        className={`leading-tight tabular-nums ${isFull ? '!border-transparent !bg-tile !text-quiet' : ''}`}
        onClick={() => onChange(time)}
      >
        {format.time(time)}
        {isFull && <span className="block text-[0.625rem]"> {words('full')}</span>}
      </Chip>
    );
  };

  return (
    <>
      <div className={`${GRID} empty:hidden`}>{times.filter((time) => !late.includes(time)).map(chip)}</div>
      {late.length > 0 && (
        <>
          <p className="mt-1 flex items-center gap-1.5 text-xs font-medium text-label">
            <Moon size={14} className="shrink-0" />
            {t('afterMidnight', { night: format.day(date), morning: format.day(addDays(date, 1)) })}
          </p>
          <div className={GRID}>{late.map(chip)}</div>
        </>
      )}
      {wanted && !free.includes(wanted) && (
        <div ref={suggestions} className="scroll-mb-4">
          <Notice tone="amber">
            {t(full.includes(wanted) ? 'timeFull' : 'timeGone', { time: format.time(wanted) })}
            <div className={`mt-2 ${GRID}`}>
              {nearestTimes(free.map(toMs), toMs(wanted), SUGGESTIONS).map(toIso).map(chip)}
            </div>
          </Notice>
        </div>
      )}
    </>
  );
}
