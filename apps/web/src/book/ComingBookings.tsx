import { getReservation } from '@loyalty/contract/reservations';
import { formatVisit } from '@loyalty/rules/reservations/wording';
import { CalendarCheck, ChevronRight } from 'lucide-react';
import { type ReactNode, useEffect, useState } from 'react';
import { Link } from 'wouter';
import { useCall } from '@/api/hooks';
import { useLanguage } from '@/lib/i18n';
import { useBookingText } from '@/locales/booking';
import { useReservationText } from '@/locales/reservations';
import { comingBookings, remember, type RememberedBooking } from './remembered';

/** Shown from memory, then checked: the branch, or the diner on another device, may have cancelled it. */
function ComingBooking({ booking }: { booking: RememberedBooking }): ReactNode {
  const t = useBookingText();
  const words = useReservationText();
  const language = useLanguage();
  const { token, storeCode, storeName, party } = booking;
  const latest = useCall(getReservation, { params: { token } }).data;
  useEffect(() => latest && remember(latest, token), [latest, token]);
  if (latest && latest.state !== 'booked') return null;

  return (
    <Link
      href={`/book/${storeCode}/${token}?lang=${language}`}
      className="flex items-center gap-3 rounded-card bg-green-fill p-3 text-sm text-green-ink active:opacity-70"
    >
      <CalendarCheck size={20} className="shrink-0" />
      <span className="min-w-0 flex-1">
        <span className="block text-xs">{t('comingBooking')}</span>
        <span className="block font-semibold">{formatVisit(booking, language)}</span>
        {storeName} · {words('people', { count: party })}
      </span>
      <ChevronRight size={18} className="shrink-0" />
    </Link>
  );
}

export function ComingBookings(): ReactNode {
  const [bookings] = useState(comingBookings);
  return (
    <div className="flex flex-col gap-2 empty:hidden">
      {bookings.map((booking) => (
        <ComingBooking key={booking.id} booking={booking} />
      ))}
    </div>
  );
}
