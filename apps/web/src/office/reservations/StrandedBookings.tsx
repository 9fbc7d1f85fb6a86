import { listStranded, type StrandedLine } from '@loyalty/contract/office/reservations';
import { formatVisit } from '@loyalty/rules/reservations/wording';
import { ChevronRight, PhoneCall } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useLocation } from 'wouter';
import { useCall } from '@/api/hooks';
import { useLanguage } from '@/lib/i18n';
import { useDaySheetText } from '@/locales/daySheet';
import { useOfficeText } from '@/locales/office';
import { useReservationText } from '@/locales/reservations';
import { type Column, Table } from '@/office/components/Table';
import { Badge } from '@/ui/Badge';
import { Dialog } from '@/ui/Dialog';
import { Notice } from '@/ui/Notice';
import { PhoneLink, sheetPath } from './cells';

/** Warns of coming bookings that a change of hours or seats has left behind. Shows nothing when there are none. */
export function StrandedBookings({
  storeId,
  refetchInterval,
}: {
  storeId?: string;
  refetchInterval?: number;
}): ReactNode {
  const t = useDaySheetText();
  const words = useReservationText();
  const office = useOfficeText();
  const language = useLanguage();
  const [, navigate] = useLocation();
  const [isOpen, setOpen] = useState(false);
  const { data, error } = useCall(listStranded, { query: { storeId } }, { refetchInterval });
  if (!data) return error && <Notice tone="amber">{t('strandedUnknown')}</Notice>;
  if (data.total === 0) return null;

  const title = t('stranded', { count: data.total });
  const columns: Column<StrandedLine>[] = [
    { heading: words('when'), cell: (line) => formatVisit(line, language) },
    ...(storeId ? [] : [{ heading: office('branch'), cell: (line: StrandedLine) => line.storeName }]),
    { heading: words('party'), cell: (line) => line.party, kind: 'number' },
    { heading: words('name'), cell: (line) => line.name },
    { heading: words('phone'), cell: (line) => <PhoneLink phone={line.phone} /> },
    { heading: t('reason'), cell: (line) => <Badge tone="red">{t(`strandedBy_${line.stranded}`)}</Badge> },
  ];

  return (
    <div className="print:hidden">
      <div role="status">
        <button
          type="button"
          className="flex min-h-touch w-full items-center gap-2 rounded-button bg-amber-fill p-3 text-left text-sm font-semibold text-amber-ink active:opacity-70"
          onClick={() => setOpen(true)}
        >
          <PhoneCall size={18} className="shrink-0" />
          <span className="flex-1">{title}</span>
          <ChevronRight size={18} className="shrink-0" />
        </button>
      </div>
      {isOpen && (
        <Dialog wide title={title} onClose={() => setOpen(false)}>
          <p className="text-sm text-label">
            {t('strandedLead')} {data.total > data.items.length && t('soonest', { count: data.items.length })}
          </p>
          <Table
            label={title}
            columns={columns}
            rows={data.items}
            rowKey={(line) => line.id}
            empty=""
            onOpen={(line) => {
              setOpen(false);
              navigate(sheetPath(line.storeId, line.date));
            }}
          />
        </Dialog>
      )}
    </div>
  );
}
