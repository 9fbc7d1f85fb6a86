import type { Reservation } from '@loyalty/contract/reservations';
import { CalendarX, Check, Clock } from 'lucide-react';
import { type ReactNode, useEffect, useRef } from 'react';
import { useBookingText } from '@/locales/booking';
import { useReservationText } from '@/locales/reservations';
import { TONE_CLASSES } from '@/ui/Badge';

const LOOKS = {
  booked: { tone: 'green', Icon: Check },
  arrived: { tone: 'purple', Icon: Check },
  noShow: { tone: 'amber', Icon: Clock },
  cancelled: { tone: 'grey', Icon: CalendarX },
} as const;

/** What has become of the booking, and its number. It takes the focus, so each change is seen and read out. */
export function Slip({ reservation: { state, number } }: { reservation: Reservation }): ReactNode {
  const t = useBookingText();
  const words = useReservationText();
  const { tone, Icon } = LOOKS[state];
  const heading = useRef<HTMLHeadingElement>(null);
  useEffect(() => {
    heading.current?.focus();
    scrollTo(0, 0);
  }, [state]);

  return (
    <div className={`rounded-card text-center ${TONE_CLASSES[tone]}`}>
      <div className="flex flex-col items-center gap-2 p-4">
        <Icon size={44} strokeWidth={2.5} className="rounded-full bg-surface p-2.5" />
        <h2 ref={heading} tabIndex={-1} className="text-lg font-bold">
          {t(state)}
        </h2>
      </div>
      <p className="border-t-2 border-dashed border-surface p-3 text-xs">
        {words('number')}
        <span
          className={`block text-[min(1.875rem,12vw)] leading-tight font-bold tracking-widest tabular-nums ${state === 'cancelled' ? 'line-through' : ''}`}
        >
          {number}
        </span>
      </p>
    </div>
  );
}
