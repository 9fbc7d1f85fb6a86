import {
  closeDownStore,
  getOfficeStore,
  type OfficeStore,
  reopenStore,
} from '@loyalty/contract/office/stores';
import { CalendarPlus, Clock, Pencil, Store } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useAction, useCall } from '@/api/hooks';
import { useCommonText } from '@/locales/common';
import { useStoresText } from '@/locales/stores';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Details } from '@/ui/Details';
import { Loaded } from '@/ui/Loaded';
import { Notice } from '@/ui/Notice';
import { ConfirmCall } from '../components/ConfirmCall';
import { Page } from '../components/Page';
import { StrandedBookings } from '../reservations/StrandedBookings';
import { HoursLines } from './HoursLines';
import { SpecialDialog } from './SpecialDialog';
import { SpecialTable } from './SpecialTable';
import { StoreDialog } from './StoreDialog';

const DETAILS = [
  'code',
  'kana',
  'prefecture',
  'address',
  'lat',
  'lng',
  'phone',
  'reservationUrl',
  'bookingSeats',
] as const;

function CloseDownDialog({ store, onClose }: { store: OfficeStore; onClose: () => void }): ReactNode {
  const t = useStoresText();
  return (
    <ConfirmCall
      call={closeDownStore}
      input={{ params: { id: store.id } }}
      title={t('closeDown')}
      confirmLabel={t('closeDown')}
      onClose={onClose}
    >
      {t('closeDownEffect', { name: store.name })}
    </ConfirmCall>
  );
}

function StoreCards({ store }: { store: OfficeStore }): ReactNode {
  const t = useStoresText();
  const bookingUrl = `${location.origin}/book/${store.code}`;
  const bookingLink = store.bookingSeats && !store.closedDown && (
    <a href={bookingUrl} target="_blank" className="py-3 text-accent underline active:opacity-70">
      {bookingUrl}
    </a>
  );
  return (
    <div className="grid grid-cols-fit-wide gap-4">
      <Card title={t('details')} icon={Store}>
        <Details
          rows={[...DETAILS.map((name) => [t(name), store[name]] as const), [t('bookingPage'), bookingLink]]}
        />
      </Card>
      <Card title={t('hours')} icon={Clock}>
        <HoursLines regular={store} note={store.note} />
      </Card>
    </div>
  );
}

export function StoreDetail({ id }: { id: string }): ReactNode {
  const t = useStoresText();
  const common = useCommonText();
  const query = useCall(getOfficeStore, { params: { id } });
  const reopening = useAction(reopenStore, { done: common('saved') });
  const [dialog, setDialog] = useState<'edit' | 'closeDown' | 'special' | null>(null);
  const close = (): void => setDialog(null);

  const actions = query.data && (
    <>
      {query.data.closedDown ? (
        <Button
          variant="outline"
          busy={reopening.isPending}
          onClick={() => reopening.mutate({ params: { id } })}
        >
          {t('reopen')}
        </Button>
      ) : (
        <Button variant="outline" onClick={() => setDialog('closeDown')}>
          {t('closeDown')}
        </Button>
      )}
      <Button icon={Pencil} onClick={() => setDialog('edit')}>
        {common('edit')}
      </Button>
    </>
  );

  return (
    <Page title={query.data?.name ?? t('title')} back="/stores" actions={actions}>
      <Loaded query={query}>
        {(store) => (
          <>
            {store.closedDown && <Notice tone="amber">{t('closedDownNow')}</Notice>}
            <StrandedBookings storeId={id} />
            <StoreCards store={store} />
            <div className="flex flex-wrap items-center justify-between gap-2">
              <h2 className="font-bold">{t('special')}</h2>
              <Button variant="outline" icon={CalendarPlus} onClick={() => setDialog('special')}>
                {t('setSpecial')}
              </Button>
            </div>
            <SpecialTable stores={[store]} />
            {dialog === 'edit' && <StoreDialog store={store} onClose={close} onSaved={close} />}
            {dialog === 'closeDown' && <CloseDownDialog store={store} onClose={close} />}
            {dialog === 'special' && <SpecialDialog stores={[store]} onClose={close} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
