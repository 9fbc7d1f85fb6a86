import { getChain } from '@loyalty/contract/chain';
import {
  type BookingBranch,
  type BookingDay,
  createReservation,
  listSlots,
} from '@loyalty/contract/reservations';
import { CONTACT_KEPT_DAYS } from '@loyalty/rules/reservations/limits';
import { formatVisit } from '@loyalty/rules/reservations/wording';
import { Clock } from 'lucide-react';
import { type ReactNode, type SubmitEvent, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useLocation } from 'wouter';
import { useCall } from '@/api/hooks';
import { useLanguage } from '@/lib/i18n';
import { useAttemptKey } from '@/lib/useAttemptKey';
import { useCallForm } from '@/lib/useCallForm';
import { useBookingText } from '@/locales/booking';
import { useReservationText } from '@/locales/reservations';
import { Button } from '@/ui/Button';
import { Loaded } from '@/ui/Loaded';
import { ErrorNotice } from '@/ui/Notice';
import { TextField } from '@/ui/TextField';
import { CallButton } from './CallButton';
import { DatePicker } from './DatePicker';
import { PartyPicker } from './PartyPicker';
import { Step } from './Step';
import { TimePicker } from './TimePicker';

const USUAL_PARTY = 2;

/** At least one of `days` is open. */
export function BookingForm({ store, days }: { store: BookingBranch; days: BookingDay[] }): ReactNode {
  const t = useBookingText();
  const words = useReservationText();
  const language = useLanguage();
  const [, navigate] = useLocation();
  const key = useAttemptKey();
  const sendsMail = useCall(getChain, {}).data?.sendsMail;
  const timeStep = useRef<HTMLDivElement>(null);
  const showTimes = (): void => timeStep.current?.focus();

  const [date, setDate] = useState(days.find((day) => day.state === 'open')!.date);
  const form = useCallForm(createReservation, {
    params: { id: store.id },
    defaults: { startsAt: '', party: USUAL_PARTY, name: '', phone: '', email: null, request: null },
    extras: () => ({ key }),
    refusalFields: { ALREADY_BOOKED: 'phone' },
    onRefused: ({ body }) => body.code === 'SLOT_UNAVAILABLE' && showTimes(),
    onDone: ({ manageToken }) => navigate(`/book/${store.code}/${manageToken}?lang=${language}`),
  });
  const [party, startsAt] = useWatch({ control: form.control, name: ['party', 'startsAt'] });
  const slots = useCall(
    listSlots,
    { params: { id: store.id }, query: { date, party } },
    { keepPrevious: true },
  );
  const lacksTime = !startsAt && form.formState.isSubmitted;

  function submit(event: SubmitEvent): void {
    form.setValue('language', language);
    void form.submit(event).then(() => startsAt || setTimeout(showTimes));
  }

  return (
    <form noValidate onSubmit={submit} className="flex flex-col gap-6">
      <PartyPicker value={party} onChange={(size) => form.setValue('party', size)} />
      <DatePicker
        days={days}
        value={date}
        onChange={(next) => {
          setDate(next);
          form.setValue('startsAt', '');
        }}
      />
      <div
        ref={timeStep}
        tabIndex={-1}
        inert={slots.isPlaceholderData}
        className="scroll-my-8 [&[inert]]:opacity-50"
      >
        <Step title={words('time')} icon={Clock} aside={t('holdTime')}>
          <Loaded query={slots} skeletonRows={3}>
            {({ items, full }) => (
              <TimePicker
                date={date}
                party={party}
                free={items.map((slot) => slot.startsAt)}
                full={full}
                wanted={startsAt}
                onChange={(time) => form.setValue('startsAt', time)}
              />
            )}
          </Loaded>
          <p aria-live="polite" className="min-h-4 text-xs text-danger">
            {lacksTime && t('pickTime')}
          </p>
        </Step>
      </div>

      <div className="-mt-4 flex flex-col gap-1 border-t border-divider pt-5">
        <TextField form={form} name="name" label={words('name')} autoComplete="name" />
        <TextField
          form={form}
          name="phone"
          label={words('phone')}
          type="tel"
          autoComplete="tel"
          invalid={words('badPhone')}
        />
        {sendsMail && (
          <TextField
            form={form}
            name="email"
            label={t('email')}
            hint={t('emailHint')}
            type="email"
            autoComplete="email"
            optional
          />
        )}
        <TextField
          form={form}
          name="request"
          label={words('request')}
          hint={t('requestHint')}
          rows={2}
          optional
        />
      </div>

      <div className="-mt-3 flex flex-col gap-3">
        <p className="rounded-button bg-tile p-3 text-center text-sm font-semibold">
          {startsAt ? formatVisit({ date, startsAt }, language) : t('pickTime')} ·{' '}
          {words('people', { count: party })}
          {slots.data?.full.includes(startsAt) && <span className="text-red-ink"> · {words('full')}</span>}
        </p>
        <ErrorNotice error={form.failure} />
        <Button type="submit" busy={form.formState.isSubmitting}>
          {t('book')}
        </Button>
        <p className="text-xs text-quiet">{t('privacy', { days: CONTACT_KEPT_DAYS })}</p>
        <CallButton phone={store.phone} />
      </div>
    </form>
  );
}
