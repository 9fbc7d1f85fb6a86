import { date as dateField } from '@loyalty/contract/fields';
import { listStores } from '@loyalty/contract/stores';
import { CalendarDays } from 'lucide-react';
import type { ReactNode } from 'react';
import { useSearchParams } from 'wouter';
import { useCall } from '@/api/hooks';
import { useDaySheetText } from '@/locales/daySheet';
import { Page } from '@/office/components/Page';
import type { ConsolePage } from '@/office/consolePage';
import { useOfficeUser } from '@/office/session';
import { Empty, Loaded } from '@/ui/Loaded';
import { BranchSheet } from './BranchSheet';
import { StrandedBookings } from './StrandedBookings';

function DaySheetPage(): ReactNode {
  const t = useDaySheetText();
  const ownStoreId = useOfficeUser().storeId;
  const [search] = useSearchParams();
  const date = dateField.safeParse(search.get('date')).data;
  const stores = useCall(listStores, {}, { enabled: !ownStoreId });
  if (ownStoreId) return <BranchSheet storeId={ownStoreId} date={date} />;

  const branches = (stores.data?.items ?? [])
    .filter((store) => store.bookingSeats !== null)
    .map((store) => ({ value: store.id, label: `${store.code} ${store.name}` }));
  const storeId = search.get('store') ?? branches[0]?.value;
  if (storeId) return <BranchSheet storeId={storeId} date={date} branches={branches} />;
  return (
    <Page title={t('title')}>
      {stores.data && <StrandedBookings />}
      <Loaded query={stores}>{() => <Empty>{t('noBranches')}</Empty>}</Loaded>
    </Page>
  );
}

export const daySheetPage: ConsolePage = {
  path: '/reservations',
  title: { ja: '予約台帳', en: 'Day sheet' },
  icon: CalendarDays,
  group: 'groupBranches',
  forBranches: true,
  component: DaySheetPage,
};
