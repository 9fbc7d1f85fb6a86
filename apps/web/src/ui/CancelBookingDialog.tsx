import type { Reservation } from '@loyalty/contract/reservations';
import { formatVisit } from '@loyalty/rules/reservations/wording';
import type { ComponentProps, ReactNode } from 'react';
import { useLanguage } from '@/lib/i18n';
import { useReservationText } from '@/locales/reservations';
import { ConfirmDialog } from './Dialog';

interface Props extends Pick<ComponentProps<typeof ConfirmDialog>, 'action' | 'onConfirm' | 'onClose'> {
  booking: Pick<Reservation, 'date' | 'startsAt' | 'party' | 'name'>;
}

export function CancelBookingDialog({ booking, ...dialog }: Props): ReactNode {
  const t = useReservationText();
  const language = useLanguage();
  return (
    <ConfirmDialog
      {...dialog}
      danger
      title={t('cancelQuestion')}
      confirmLabel={t('cancelBooking')}
      keepLabel={t('keepBooking')}
    >
      <p className="mb-2 rounded-button bg-tile p-3 font-semibold text-strong">
        <span className="block">{booking.name}</span>
        {formatVisit(booking, language)} · {t('people', { count: booking.party })}
      </p>
      {t('cancelIsFinal')}
    </ConfirmDialog>
  );
}
