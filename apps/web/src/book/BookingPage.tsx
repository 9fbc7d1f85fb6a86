import { getBookingPage } from '@loyalty/contract/reservations';
import type { ReactNode } from 'react';
import { isRefusal } from '@/api/client';
import { useCall } from '@/api/hooks';
import { useBookingText } from '@/locales/booking';
import { FormCard } from '@/ui/FormCard';
import { Loaded } from '@/ui/Loaded';
import { Notice } from '@/ui/Notice';
import { BookingForm } from './BookingForm';
import { CallButton } from './CallButton';
import { ComingBookings } from './ComingBookings';

export function BookingPage({ code }: { code: string }): ReactNode {
  const t = useBookingText();
  const page = useCall(getBookingPage, { params: { code } });
  const store = page.data?.store;
  const lead = store && (
    <>
      <span className="block text-base font-semibold text-strong">{store.name}</span>
      {store.address}
    </>
  );

  return (
    <FormCard title={t('title')} lead={lead}>
      <ComingBookings />
      {isRefusal(page.error, 'NOT_FOUND') ? (
        <Notice tone="amber">{t('noSuchBranch')}</Notice>
      ) : (
        <Loaded query={page} skeletonRows={9}>
          {({ store, days }) =>
            days.some((day) => day.state === 'open') ? (
              <BookingForm store={store} days={days} />
            ) : (
              <>
                <Notice tone="blue">{t('notOnline')}</Notice>
                <CallButton phone={store.phone} />
              </>
            )
          }
        </Loaded>
      )}
    </FormCard>
  );
}
