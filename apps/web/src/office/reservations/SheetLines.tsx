import type { SheetLine } from '@loyalty/contract/office/reservations';
import type { ReactNode } from 'react';
import { useDaySheetText } from '@/locales/daySheet';
import { useReservationText } from '@/locales/reservations';
import { Badge } from '@/ui/Badge';
import { Empty } from '@/ui/Loaded';
import { PhoneLink, useSheetTime } from './cells';
import { MarkButtons } from './MarkButtons';

const TONES = { booked: 'blue', arrived: 'green', noShow: 'amber', cancelled: 'grey' } as const;

/** A row that wraps, since staff mark arrivals on a phone and a table would scroll its buttons out of sight. */
function Line({ line }: { line: SheetLine }): ReactNode {
  const t = useDaySheetText();
  const words = useReservationText();
  const sheetTime = useSheetTime();
  const isOff = line.state === 'cancelled' || line.state === 'noShow';

  return (
    <li className="flex min-h-16 break-inside-avoid flex-wrap items-center gap-x-4 gap-y-1 px-4 py-2.5 print:min-h-0 print:py-1.5">
      <div className={`flex min-w-0 grow-[99] basis-72 items-start gap-4 ${isOff ? 'text-quiet' : ''}`}>
        <p className="w-[4.5rem] shrink-0 leading-snug">
          <span className={`block text-lg font-bold leading-6 tabular-nums ${isOff ? 'line-through' : ''}`}>
            {sheetTime(line.date, line.startsAt)}
          </span>
          <span className="text-sm font-semibold">{words('people', { count: line.party })}</span>
        </p>
        <div className="min-w-0 flex-1">
          <p className="font-medium">{line.name ?? t('erased')}</p>
          <p className="text-xs leading-5 text-quiet">
            No. {line.number} · {t(line.channel)}
          </p>
          {line.request && <p className="mt-0.5 whitespace-pre-line text-sm">{line.request}</p>}
        </div>
      </div>
      <div className="flex grow flex-wrap items-center justify-between gap-x-4 text-sm">
        <PhoneLink phone={line.phone} />
        <span className="min-w-20 text-right">
          {line.stranded ? (
            <Badge tone="red">{t(`strandedBy_${line.stranded}`)}</Badge>
          ) : (
            <Badge tone={TONES[line.state]}>{t(line.state)}</Badge>
          )}
        </span>
      </div>
      <div className="grow basis-64 sm:ml-auto sm:grow-0 print:hidden max-sm:empty:hidden">
        <MarkButtons line={line} />
      </div>
      <span aria-hidden className="hidden size-5 rounded-sm border border-label print:block" />
    </li>
  );
}

export function SheetLines({ lines }: { lines: SheetLine[] }): ReactNode {
  const t = useDaySheetText();
  return (
    <div className="rounded-list border bg-surface print:rounded-none">
      {lines.length === 0 ? (
        <Empty>{t('none')}</Empty>
      ) : (
        <ul aria-label={t('title')} className="divide-y">
          {lines.map((line) => (
            <Line key={line.id} line={line} />
          ))}
        </ul>
      )}
    </div>
  );
}
