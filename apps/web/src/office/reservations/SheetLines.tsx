import type { SheetLine } from '@loyalty/contract/office/reservations';
import { type ReactNode, useState } from 'react';
import { useCommonText } from '@/locales/common';
import { useDaySheetText } from '@/locales/daySheet';
import { useReservationText } from '@/locales/reservations';
import { Badge } from '@/ui/Badge';
import { Chips } from '@/ui/Chips';
import { Empty } from '@/ui/Loaded';
import { PhoneLink, useSheetTime } from './cells';
import { MarkButtons } from './MarkButtons';

const TONES = { arrived: 'green', noShow: 'amber', cancelled: 'grey' } as const;

/** A row that wraps, since staff mark arrivals on a phone and a table would scroll its buttons out of sight. */
function Line({ line }: { line: SheetLine }): ReactNode {
  const t = useDaySheetText();
  const words = useReservationText();
  const sheetTime = useSheetTime();
  const isOff = line.state === 'cancelled' || line.state === 'noShow';

  return (
    <li className="flex min-h-16 break-inside-avoid flex-wrap items-center gap-x-4 gap-y-2 px-4 py-3 print:min-h-0 print:py-1.5">
      <div
        className={`flex min-w-0 grow-[99] basis-56 flex-wrap items-start gap-x-3 ${isOff ? 'text-quiet' : ''}`}
      >
        <p className="w-20 shrink-0 whitespace-nowrap font-bold tabular-nums">
          <span className={`block ${isOff ? 'line-through' : ''}`}>
            {sheetTime(line.date, line.startsAt)}
          </span>
          <span className="text-sm font-semibold">{words('people', { count: line.party })}</span>
        </p>
        <div className="min-w-0 grow basis-32">
          <p className="flex flex-wrap items-center gap-x-2 font-medium">
            <span className="min-w-0">{line.name ?? t('erased')}</span>
            {line.stranded && <Badge tone="red">{t(`strandedBy_${line.stranded}`)}</Badge>}
            {line.state !== 'booked' && <Badge tone={TONES[line.state]}>{t(line.state)}</Badge>}
          </p>
          <p className="flex flex-wrap items-center gap-x-3 text-sm leading-6">
            <PhoneLink phone={line.phone} />
            <span className="text-xs text-quiet">
              No. {line.number} · {t(line.channel)}
            </span>
          </p>
          {line.request && <p className="whitespace-pre-line text-sm">{line.request}</p>}
        </div>
      </div>
      <div className="grow empty:hidden print:hidden">
        <MarkButtons line={line} />
      </div>
      {!isOff && <span aria-hidden className="hidden size-5 rounded-sm border border-label print:block" />}
    </li>
  );
}

export function SheetLines({ lines }: { lines: SheetLine[] }): ReactNode {
  const t = useDaySheetText();
  const common = useCommonText();
  const [onlyWaiting, setOnlyWaiting] = useState(false);
  const waiting = lines.filter(({ state }) => state === 'booked');
  const shown = onlyWaiting ? waiting : lines;
  const filters = [
    { value: false, label: `${common('all')} · ${lines.length}` },
    { value: true, label: `${t('waiting')} · ${waiting.length}` },
  ];
  return (
    <>
      {lines.length > 0 && (
        <div className="print:hidden">
          <Chips label={t('show')} options={filters} value={onlyWaiting} onChange={setOnlyWaiting} />
        </div>
      )}
      <div className="rounded-list border bg-surface print:rounded-none">
        {shown.length === 0 ? (
          <Empty>{t(lines.length > 0 ? 'noneWaiting' : 'none')}</Empty>
        ) : (
          <ul aria-label={t('title')} className="divide-y">
            {shown.map((line) => (
              <Line key={line.id} line={line} />
            ))}
          </ul>
        )}
      </div>
    </>
  );
}
