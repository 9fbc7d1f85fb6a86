import { markReservation, type SheetLine } from '@loyalty/contract/office/reservations';
import type { ReservationState } from '@loyalty/contract/reservations';
import { Check, Undo2, X } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useAction } from '@/api/hooks';
import { useDaySheetText } from '@/locales/daySheet';
import { useReservationText } from '@/locales/reservations';
import { Button } from '@/ui/Button';
import { CancelBookingDialog } from '@/ui/CancelBookingDialog';
import { toast } from '@/ui/Toast';

export function MarkButtons({ line }: { line: SheetLine }): ReactNode {
  const t = useDaySheetText();
  const words = useReservationText();
  const [isCancelling, setCancelling] = useState(false);
  const marking = useAction(markReservation, {
    showsError: isCancelling,
    onDone: ({ name, state }) => {
      setCancelling(false);
      toast(t('marked', { name: name ?? line.number, state: t(state) }));
    },
  });
  const mark = (state: ReservationState): void => {
    if (!marking.isPending) marking.mutate({ params: { id: line.id }, body: { state } });
  };
  const isMarking = (state: ReservationState): boolean =>
    marking.isPending && marking.variables.body.state === state;

  if (line.state === 'cancelled') return null;
  return (
    <div role="group" aria-label={line.name ?? line.number} className="flex flex-wrap justify-end gap-1.5">
      {line.state === 'booked' ? (
        <>
          <Button
            variant="outline"
            icon={Check}
            className="grow !text-accent"
            busy={isMarking('arrived')}
            onClick={() => mark('arrived')}
          >
            {t('arrived')}
          </Button>
          <Button variant="outline" busy={isMarking('noShow')} onClick={() => mark('noShow')}>
            {t('noShow')}
          </Button>
          <Button
            variant="outline"
            icon={X}
            aria-label={words('cancelBooking')}
            title={words('cancelBooking')}
            onClick={() => setCancelling(true)}
          />
        </>
      ) : (
        <Button variant="plain" icon={Undo2} busy={isMarking('booked')} onClick={() => mark('booked')}>
          {t('undo')}
        </Button>
      )}
      {isCancelling && (
        <CancelBookingDialog
          booking={line}
          action={marking}
          onConfirm={() => mark('cancelled')}
          onClose={() => setCancelling(false)}
        />
      )}
    </div>
  );
}
