import { callUrl } from '@loyalty/contract/call';
import {
  cancelReservation,
  getReservation,
  getReservationCalendar,
  type Reservation,
} from '@loyalty/contract/reservations';
import { formatPhone, formatVisit } from '@loyalty/rules/reservations/wording';
import { CalendarPlus, Link2 } from 'lucide-react';
import { type ReactNode, useEffect, useState } from 'react';
import { Link } from 'wouter';
import { isRefusal } from '@/api/client';
import { useAction, useCall } from '@/api/hooks';
import { useLanguage } from '@/lib/i18n';
import { useBookingText } from '@/locales/booking';
import { useReservationText } from '@/locales/reservations';
import { Button, buttonClass } from '@/ui/Button';
import { CancelBookingDialog } from '@/ui/CancelBookingDialog';
import { Details } from '@/ui/Details';
import { FormCard } from '@/ui/FormCard';
import { Loaded } from '@/ui/Loaded';
import { Notice } from '@/ui/Notice';
import { toast } from '@/ui/Toast';
import { CallButton } from './CallButton';
import { remember } from './remembered';
import { Slip } from './Slip';

function Booking({ reservation, token }: { reservation: Reservation; token: string }): ReactNode {
  const t = useBookingText();
  const words = useReservationText();
  const language = useLanguage();
  const [isCancelling, setCancelling] = useState(false);
  const cancel = useAction(cancelReservation, { showsError: true, onDone: () => setCancelling(false) });
  const { store, state, party, name, phone, request } = reservation;
  // What is said of a time after midnight goes on a line of its own.
  const visit = formatVisit(reservation, language).replace(/（| \(/, '\n$&');

  useEffect(() => remember(reservation, token), [reservation, token]);

  async function copyLink(): Promise<void> {
    try {
      await navigator.clipboard.writeText(location.href);
      toast(t('copied'));
    } catch {
      toast(t('notCopied'), 'failure');
    }
  }

  return (
    <>
      <Slip reservation={reservation} />
      <Details
        rows={[
          [words('when'), visit],
          [words('party'), words('people', { count: party })],
          [t('branch'), store.name],
          [t('address'), store.address],
          [words('name'), name],
          [words('phone'), phone && formatPhone(phone)],
          [words('request'), request],
        ]}
      />
      <div className="flex flex-col gap-2">
        {state === 'booked' && (
          <>
            <a
              href={callUrl(getReservationCalendar, { params: { token }, query: { language } })}
              className={buttonClass('solid')}
            >
              <CalendarPlus size={18} className="shrink-0" />
              {t('addToCalendar')}
            </a>
            <Button variant="outline" icon={Link2} onClick={copyLink}>
              {t('copyLink')}
            </Button>
          </>
        )}
        <CallButton phone={store.phone} />
        {reservation.cancellable && (
          <>
            <Button variant="outline" className="!text-danger" onClick={() => setCancelling(true)}>
              {words('cancelBooking')}
            </Button>
            <p className="py-1 text-xs text-quiet">{t('keepLink')}</p>
          </>
        )}
        <Link
          href={`/book/${store.code}?lang=${language}`}
          className={buttonClass(state === 'booked' ? 'plain' : 'solid')}
        >
          {t('bookAgain')}
        </Link>
      </div>
      {isCancelling && (
        <CancelBookingDialog
          booking={reservation}
          action={cancel}
          onConfirm={() => cancel.mutate({ params: { token } })}
          onClose={() => setCancelling(false)}
        />
      )}
    </>
  );
}

export function ManagePage({ token }: { token: string }): ReactNode {
  const t = useBookingText();
  const booking = useCall(getReservation, { params: { token } });
  return (
    <FormCard title={t('yourBooking')}>
      {isRefusal(booking.error, 'NOT_FOUND') ? (
        <Notice tone="amber">{t('noSuchBooking')}</Notice>
      ) : (
        <Loaded query={booking} skeletonRows={7}>
          {(reservation) => <Booking reservation={reservation} token={token} />}
        </Loaded>
      )}
    </FormCard>
  );
}
