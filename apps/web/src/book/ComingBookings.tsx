import { formatVisit } from '@loyalty/rules/reservations/wording';
import { CalendarCheck, ChevronRight } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Link } from 'wouter';
import { useLanguage } from '@/lib/i18n';
import { useBookingText } from '@/locales/booking';
import { useReservationText } from '@/locales/reservations';
import { comingBookings } from './remembered';

export function ComingBookings(): ReactNode {
  const t = useBookingText();
  const words = useReservationText();
  const language = useLanguage();
  const [bookings] = useState(comingBookings);
  if (bookings.length === 0) return null;
  return (
    <section className="flex flex-col gap-2">
      <h2 className="text-sm font-medium text-label">{t('comingBookings')}</h2>
      {bookings.map((booking) => (
        <Link
          key={booking.id}
          href={booking.path}
          className="flex items-center gap-3 rounded-card bg-green-fill p-3 text-sm text-green-ink active:opacity-70"
        >
          <CalendarCheck size={20} className="shrink-0" />
          <span className="min-w-0 flex-1">
            <span className="block font-semibold">{formatVisit(booking, language)}</span>
            {booking.storeName} · {words('people', { count: booking.party })}
          </span>
          <ChevronRight size={18} className="shrink-0" />
        </Link>
      ))}
    </section>
  );
}
