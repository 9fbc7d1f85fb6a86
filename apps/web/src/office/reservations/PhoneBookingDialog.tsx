import { addPhoneBooking, type DaySheet } from '@loyalty/contract/office/reservations';
import type { ReactNode } from 'react';
import { useAttemptKey } from '@/lib/useAttemptKey';
import { useCallForm } from '@/lib/useCallForm';
import { useFormat } from '@/lib/useFormat';
import { useDaySheetText } from '@/locales/daySheet';
import { useReservationText } from '@/locales/reservations';
import { NumberField, SelectField } from '@/office/components/fields';
import { FormDialog } from '@/office/components/FormDialog';
import { TextField } from '@/ui/TextField';
import { useSheetTime } from './cells';

export function PhoneBookingDialog({ sheet, onClose }: { sheet: DaySheet; onClose: () => void }): ReactNode {
  const t = useDaySheetText();
  const words = useReservationText();
  const format = useFormat();
  const sheetTime = useSheetTime();
  const key = useAttemptKey();
  const form = useCallForm(addPhoneBooking, {
    params: { id: sheet.storeId },
    defaults: { startsAt: '', party: 2, name: '', phone: '', request: null },
    extras: () => ({ key }),
    refusalFields: { SLOT_UNAVAILABLE: 'startsAt', ALREADY_BOOKED: 'phone' },
    done: t('added'),
    onDone: onClose,
  });
  const times = sheet.slots.map(({ startsAt, freeSeats }) => ({
    value: startsAt,
    label: `${sheetTime(sheet.date, startsAt)} · ${freeSeats > 0 ? t('seatsLeft', { count: freeSeats }) : words('full')}`,
  }));

  return (
    <FormDialog title={t('addPhoneBooking')} form={form} onClose={onClose}>
      <p className="mb-2 text-sm font-semibold text-accent">
        {sheet.storeName} · {format.date(sheet.date)}
      </p>
      <SelectField form={form} name="startsAt" label={words('time')} options={times} />
      <NumberField form={form} name="party" label={words('party')} />
      <TextField form={form} name="name" label={words('name')} />
      <TextField form={form} name="phone" label={words('phone')} type="tel" invalid={words('badPhone')} />
      <TextField form={form} name="request" label={words('request')} rows={2} optional />
    </FormDialog>
  );
}
