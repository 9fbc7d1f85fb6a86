import { type DaySheet, getDaySheet, setBookingStop } from '@loyalty/contract/office/reservations';
import { addDays, type JstDate, jstDate } from '@loyalty/rules/jst';
import { ChevronLeft, ChevronRight, Pause, Play, Plus, Printer } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useLocation } from 'wouter';
import { useAction, useCall } from '@/api/hooks';
import { useFormat } from '@/lib/useFormat';
import { useDaySheetText } from '@/locales/daySheet';
import { useOfficeText } from '@/locales/office';
import { useReservationText } from '@/locales/reservations';
import { DateFilter, SelectFilter, Toolbar } from '@/office/components/filters';
import { Page } from '@/office/components/Page';
import { Tiles } from '@/office/components/Tiles';
import { Button } from '@/ui/Button';
import { Loaded } from '@/ui/Loaded';
import { Notice } from '@/ui/Notice';
import { sheetPath } from './cells';
import { PhoneBookingDialog } from './PhoneBookingDialog';
import { SheetLines } from './SheetLines';
import { StrandedBookings } from './StrandedBookings';

const REFRESH_MS = 15_000;

function Summary({ sheet }: { sheet: DaySheet }): ReactNode {
  const t = useDaySheetText();
  const expected = sheet.items.filter(({ state }) => state === 'booked' || state === 'arrived');
  const hours = sheet.hours?.map(({ open, close }) => `${open}–${close}`).join(' ') ?? '–';
  return (
    <Tiles
      tiles={[
        [t('parties'), expected.length],
        [t('guests'), expected.reduce((sum, { party }) => sum + party, 0)],
        [t('seats'), sheet.seats ?? '–'],
        [t('hours'), hours || t('dayOff')],
      ]}
    />
  );
}

function StopButton({ sheet: { storeId, date, stopped } }: { sheet: DaySheet }): ReactNode {
  const t = useDaySheetText();
  const action = useAction(setBookingStop);
  return (
    <Button
      variant="outline"
      icon={stopped ? Play : Pause}
      className="sm:ml-auto"
      busy={action.isPending}
      onClick={() => action.mutate({ params: { id: storeId, date }, body: { stopped: !stopped } })}
    >
      {t(stopped ? 'resume' : 'stop')}
    </Button>
  );
}

interface Props {
  storeId: string;
  /** Without one, the sheet follows the branch from each night into the next day. */
  date: JstDate | undefined;
  /** The branches that head office may turn to. */
  branches?: { value: string; label: string }[];
}

export function BranchSheet({ storeId, date, branches }: Props): ReactNode {
  const t = useDaySheetText();
  const words = useReservationText();
  const office = useOfficeText();
  const format = useFormat();
  const [, navigate] = useLocation();
  const [isAdding, setAdding] = useState(false);
  const [openedOn] = useState(() => jstDate(Date.now()));
  const query = useCall(
    getDaySheet,
    { params: { id: storeId }, query: { date } },
    { refetchInterval: REFRESH_MS, keepPrevious: true },
  );
  const sheet = query.data;
  const isCurrent = sheet && !query.isPlaceholderData;
  const shownDate = date ?? sheet?.date ?? openedOn;
  const turnTo = (next: JstDate | undefined, store = storeId): void =>
    navigate(sheetPath(store, next === sheet?.today ? undefined : next), { replace: true });
  const unlisted =
    isCurrent && !branches?.some(({ value }) => value === storeId)
      ? [{ value: storeId, label: sheet.storeName }]
      : [];

  return (
    <Page
      title={t('title')}
      lead={
        <span className="text-base font-semibold text-strong">
          {sheet ? `${sheet.storeName} · ${format.date(sheet.date)}` : '\u00a0'}
        </span>
      }
      actions={
        <>
          <Button variant="outline" icon={Printer} disabled={!isCurrent} onClick={() => print()}>
            {t('print')}
          </Button>
          <Button
            icon={Plus}
            disabled={!isCurrent || sheet.slots.length === 0}
            onClick={() => setAdding(true)}
          >
            {t('addPhoneBooking')}
          </Button>
        </>
      }
    >
      <Toolbar>
        {branches && (
          <SelectFilter
            label={office('branch')}
            options={[...unlisted, ...branches]}
            value={storeId}
            onChange={(store) => turnTo(date, store)}
          />
        )}
        <DateFilter label={words('date')} value={shownDate} onChange={turnTo} />
        <div className="flex gap-1">
          <Button
            variant="outline"
            icon={ChevronLeft}
            aria-label={t('previousDay')}
            onClick={() => turnTo(addDays(shownDate, -1))}
          />
          <Button
            variant="outline"
            icon={ChevronRight}
            aria-label={t('nextDay')}
            onClick={() => turnTo(addDays(shownDate, 1))}
          />
        </div>
        <Button variant="outline" disabled={!date} onClick={() => turnTo(undefined)}>
          {words('today')}
        </Button>
        {isCurrent && sheet.slots.length > 0 && <StopButton sheet={sheet} />}
      </Toolbar>
      <StrandedBookings storeId={storeId} refetchInterval={REFRESH_MS} />
      <Loaded query={query}>
        {(shown) => (
          <div inert={!isCurrent} className="flex flex-col gap-4 [&[inert]]:opacity-50">
            {shown.seats === null && <Notice tone="blue">{t('bookingIsOff')}</Notice>}
            {shown.stopped && <Notice tone="amber">{t('stopped')}</Notice>}
            {/* On a phone the bookings come first. */}
            <div className="max-sm:order-last">
              <Summary sheet={shown} />
            </div>
            <SheetLines key={shown.storeId + shown.date} lines={shown.items} />
            <p className="text-right text-xs text-quiet">
              {isCurrent && t('updated', { time: format.time(query.dataUpdatedAt) })}
            </p>
          </div>
        )}
      </Loaded>
      {isAdding && sheet && <PhoneBookingDialog sheet={sheet} onClose={() => setAdding(false)} />}
    </Page>
  );
}
