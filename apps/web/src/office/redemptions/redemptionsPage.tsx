import {
  type DayTotal,
  exportRedemptions,
  getRedeemedTotal,
  listDayTotals,
  listRedemptions,
  type Redemption,
} from '@loyalty/contract/office/redemptions';
import { listOfficeStores } from '@loyalty/contract/office/stores';
import { ReceiptText } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useCall, usePagedCall } from '@/api/hooks';
import { useFormat } from '@/lib/useFormat';
import { useRedemptionsText } from '@/locales/redemptions';
import { useVoucherText } from '@/locales/vouchers';
import { Dialog } from '@/ui/Dialog';
import { Loaded } from '@/ui/Loaded';
import { DownloadButton } from '../components/FileButtons';
import { SelectFilter, Toolbar } from '../components/filters';
import { Page } from '../components/Page';
import { type Column, PagedTable } from '../components/Table';
import { Tiles } from '../components/Tiles';
import type { ConsolePage } from '../consolePage';
import { useOfficeUser } from '../session';
import { lastDays, PeriodFilter } from './PeriodFilter';

function DayLines({ day, onClose }: { day: DayTotal; onClose: () => void }): ReactNode {
  const t = useRedemptionsText();
  const shared = useVoucherText();
  const format = useFormat();
  const { businessDay, storeId, storeName } = day;
  const query = usePagedCall(listRedemptions, { query: { from: businessDay, to: businessDay, storeId } });
  const columns: Column<Redemption>[] = [
    { heading: shared('usedAt'), cell: ({ usedAt }) => `${format.day(usedAt)} ${format.time(usedAt)}` },
    { heading: shared('confirmation'), cell: (line) => line.confirmationNumber },
    { heading: shared('voucher'), cell: (line) => line.title },
    { heading: shared('source'), cell: (line) => shared(line.source) },
    { heading: shared('faceValue'), kind: 'number', cell: (line) => format.yen(line.faceValueYen) },
  ];
  return (
    <Dialog wide title={`${storeName} · ${format.date(businessDay)}`} onClose={onClose}>
      <PagedTable
        query={query}
        label={storeName}
        columns={columns}
        rowKey={(line) => line.confirmationNumber}
        empty={t('none')}
      />
    </Dialog>
  );
}

function Redemptions(): ReactNode {
  const t = useRedemptionsText();
  const shared = useVoucherText();
  const format = useFormat();
  const isHeadOffice = !useOfficeUser().storeId;
  const stores = useCall(listOfficeStores, {}, { enabled: isHeadOffice }).data?.items ?? [];
  const [period, setPeriod] = useState(() => lastDays(7));
  const [storeId, setStoreId] = useState('');
  const [opened, setOpened] = useState<DayTotal | null>(null);
  const input = { query: { ...period, storeId: storeId || undefined } };
  const total = useCall(getRedeemedTotal, input);
  const days = usePagedCall(listDayTotals, input);

  const branches = stores.map(({ id, code, name }) => ({ value: id, label: `${code} ${name}` }));
  const columns: Column<DayTotal>[] = [
    { heading: t('day'), cell: (day) => format.date(day.businessDay) },
    { heading: shared('branch'), cell: (day) => `${day.storeCode} ${day.storeName}` },
    { heading: t('count'), kind: 'number', cell: (day) => format.number(day.count) },
    { heading: t('yen'), kind: 'number', cell: (day) => format.yen(day.yen) },
  ];
  return (
    <Page
      title={t('title')}
      lead={t('businessDays')}
      actions={
        <DownloadButton
          call={exportRedemptions}
          input={{ query: { ...input.query, language: format.language } }}
          fileName={`redemptions-${period.from}-${period.to}.csv`}
        >
          {t('csv')}
        </DownloadButton>
      }
    >
      <Toolbar>
        <PeriodFilter period={period} onChange={setPeriod} />
        {isHeadOffice && (
          <SelectFilter
            label={shared('branch')}
            value={storeId}
            onChange={setStoreId}
            options={[{ value: '', label: t('allBranches') }, ...branches]}
          />
        )}
      </Toolbar>
      <Loaded query={total} skeletonRows={1}>
        {({ count, yen }) => (
          <Tiles
            tiles={[
              [t('count'), format.number(count)],
              [t('yen'), format.yen(yen)],
            ]}
          />
        )}
      </Loaded>
      <PagedTable
        query={days}
        label={t('title')}
        columns={columns}
        rowKey={(day) => day.businessDay + day.storeId}
        empty={t('none')}
        onOpen={setOpened}
      />
      {opened && <DayLines day={opened} onClose={() => setOpened(null)} />}
    </Page>
  );
}

export const redemptionsPage: ConsolePage = {
  path: '/redemptions',
  title: { ja: '使用実績', en: 'Redemptions' },
  icon: ReceiptText,
  group: 'groupLoyalty',
  forBranches: true,
  component: Redemptions,
};
