import { listOfficeStores } from '@loyalty/contract/office/stores';
import { CalendarClock, CalendarPlus } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useCall } from '@/api/hooks';
import { useStoresText } from '@/locales/stores';
import { Button } from '@/ui/Button';
import { Loaded } from '@/ui/Loaded';
import { Page } from '../components/Page';
import type { ConsolePage } from '../consolePage';
import { StrandedBookings } from '../reservations/StrandedBookings';
import { SpecialDialog } from './SpecialDialog';
import { SpecialTable } from './SpecialTable';

function SpecialDates(): ReactNode {
  const t = useStoresText();
  const [isSetting, setIsSetting] = useState(false);
  const query = useCall(listOfficeStores, {});
  const stores = query.data?.items.filter(({ closedDown }) => !closedDown) ?? [];
  return (
    <Page
      title={t('special')}
      lead={t('specialLead')}
      actions={
        <Button icon={CalendarPlus} disabled={stores.length === 0} onClick={() => setIsSetting(true)}>
          {t('setSpecial')}
        </Button>
      }
    >
      <StrandedBookings />
      <Loaded query={query}>{() => <SpecialTable stores={stores} />}</Loaded>
      {isSetting && <SpecialDialog stores={stores} onClose={() => setIsSetting(false)} />}
    </Page>
  );
}

export const specialDatesPage: ConsolePage = {
  path: '/special-dates',
  title: { ja: '特別営業日', en: 'Special dates' },
  icon: CalendarClock,
  group: 'groupBranches',
  component: SpecialDates,
};
