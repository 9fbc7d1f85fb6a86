import { exportStores, listOfficeStores, type OfficeStore } from '@loyalty/contract/office/stores';
import { hasRegularHours } from '@loyalty/rules/hours/schedule';
import { prefectureNamed } from '@loyalty/rules/prefectures';
import { Plus, Upload } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Link, useLocation } from 'wouter';
import { useCall } from '@/api/hooks';
import { useLanguage } from '@/lib/i18n';
import { useCommonText } from '@/locales/common';
import { useStoresText } from '@/locales/stores';
import { Badge } from '@/ui/Badge';
import { Button, buttonClass } from '@/ui/Button';
import { Chips } from '@/ui/Chips';
import { Loaded } from '@/ui/Loaded';
import { DownloadButton } from '../components/FileButtons';
import { SearchBox, Toolbar } from '../components/filters';
import { LongTable } from '../components/LongTable';
import { Page } from '../components/Page';
import { StrandedBookings } from '../reservations/StrandedBookings';
import { HoursLines } from './HoursLines';
import { matching } from './matching';
import { StoreDialog } from './StoreDialog';

const FILTERS = {
  all: (store) => !store.closedDown,
  noHours: (store) => !store.closedDown && !hasRegularHours(store),
  noPin: (store) => !store.closedDown && !store.acceptsVouchers,
  closedDown: (store) => store.closedDown,
} satisfies Record<string, (store: OfficeStore) => boolean>;
type Filter = keyof typeof FILTERS;

function ReservationBadge({ store }: { store: OfficeStore }): ReactNode {
  const t = useStoresText();
  if (store.closedDown) return <Badge tone="red">{t('closedDown')}</Badge>;
  if (store.reservationUrl) return <Badge tone="blue">{t('ownPage')}</Badge>;
  if (store.bookingSeats) return <Badge tone="teal">{t('ourPage', { seats: store.bookingSeats })}</Badge>;
  return store.phone && <Badge tone="grey">{t('byPhone')}</Badge>;
}

function StoreTable({ stores }: { stores: OfficeStore[] }): ReactNode {
  const t = useStoresText();
  const common = useCommonText();
  const language = useLanguage();
  const [, navigate] = useLocation();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const found = matching(stores, search);
  const options = (Object.keys(FILTERS) as Filter[]).map((value) => ({
    value,
    label: `${value === 'all' ? common('all') : t(value)} · ${found.filter(FILTERS[value]).length}`,
  }));

  return (
    <>
      <Toolbar>
        <SearchBox label={t('search')} onSearch={setSearch} />
      </Toolbar>
      <Chips label={t('filter')} options={options} value={filter} onChange={setFilter} />
      <LongTable
        label={t('title')}
        rows={found.filter(FILTERS[filter])}
        rowKey={({ id }) => id}
        empty={t(stores.length > 0 ? 'noMatch' : 'noneYet')}
        onOpen={({ id }) => navigate(`/stores/${id}`)}
        columns={[
          { heading: t('name'), cell: ({ name }) => name },
          { heading: t('code'), cell: ({ code }) => code },
          {
            heading: t('prefecture'),
            cell: ({ prefecture }) => (language === 'ja' ? prefecture : prefectureNamed(prefecture)?.english),
          },
          { heading: t('hours'), cell: (store) => <HoursLines regular={store} /> },
          { heading: t('reservations'), cell: (store) => <ReservationBadge store={store} /> },
        ]}
      />
    </>
  );
}

export function StoreList(): ReactNode {
  const t = useStoresText();
  const [, navigate] = useLocation();
  const [isAdding, setIsAdding] = useState(false);
  const query = useCall(listOfficeStores, {});
  return (
    <Page
      title={t('title')}
      actions={
        <>
          <DownloadButton call={exportStores} input={{}} fileName="branches.csv">
            {t('export')}
          </DownloadButton>
          <Link href="/stores/import" className={buttonClass('outline')}>
            <Upload size={18} />
            {t('import')}
          </Link>
          <Button icon={Plus} onClick={() => setIsAdding(true)}>
            {t('add')}
          </Button>
        </>
      }
    >
      <StrandedBookings />
      <Loaded query={query}>{({ items }) => <StoreTable stores={items} />}</Loaded>
      {isAdding && (
        <StoreDialog onClose={() => setIsAdding(false)} onSaved={({ id }) => navigate(`/stores/${id}`)} />
      )}
    </Page>
  );
}
