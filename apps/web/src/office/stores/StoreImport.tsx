import { importStores, type PreviewRow, type StoreImportReply } from '@loyalty/contract/office/stores';
import { type ReactNode, useState } from 'react';
import { useCommonText } from '@/locales/common';
import { useSheetsText } from '@/locales/sheets';
import { useStoresText } from '@/locales/stores';
import { Badge } from '@/ui/Badge';
import { Chips } from '@/ui/Chips';
import { LongTable } from '../components/LongTable';
import { Page } from '../components/Page';
import { SheetImport } from '../components/SheetImport';
import { StrandedBookings } from '../reservations/StrandedBookings';
import { HoursLines } from './HoursLines';

type Outcome = PreviewRow['outcome'];

const OUTCOME_TONES = { created: 'green', updated: 'amber', unchanged: 'grey' } as const;

function Changes({ changes }: Pick<PreviewRow, 'changes'>): ReactNode {
  const t = useStoresText();
  if (changes.length === 0) return null;
  return (
    <div>
      {changes.map(({ column, from, to }) => (
        <p key={column}>
          <span className="text-quiet">{t(column)} </span>
          <del className="text-quiet">{from ?? t('blank')}</del> →{' '}
          <ins className="no-underline">{to ?? t('blank')}</ins>
        </p>
      ))}
    </div>
  );
}

function Preview({ rows, readings }: NonNullable<StoreImportReply['preview']>): ReactNode {
  const t = useStoresText();
  const sheets = useSheetsText();
  const common = useCommonText();
  const [shown, setShown] = useState<Outcome | null>(null);
  const outcomes = (Object.keys(OUTCOME_TONES) as Outcome[]).map((value) => ({
    value,
    label: sheets(value),
  }));

  function hoursOf(row: PreviewRow): ReactNode {
    const reading = readings[row.reading];
    return reading && <HoursLines regular={reading} note={reading.note} />;
  }

  return (
    <>
      <h2 className="font-bold">{t('preview')}</h2>
      <Chips
        label={t('filter')}
        options={[{ value: null, label: common('all') }, ...outcomes]}
        value={shown}
        onChange={setShown}
      />
      <LongTable
        label={t('preview')}
        rows={rows.filter(({ outcome }) => !shown || outcome === shown)}
        rowKey={({ row }) => row}
        empty={t('noMatch')}
        columns={[
          { heading: sheets('row'), kind: 'number', cell: ({ row }) => row },
          {
            heading: t('name'),
            cell: ({ code, name, closedDown }) => (
              <div>
                <p className="font-medium">{name}</p>
                <p className="text-xs text-quiet">{closedDown ? `${code} · ${t('closedDown')}` : code}</p>
              </div>
            ),
          },
          {
            heading: t('result'),
            cell: ({ outcome }) => <Badge tone={OUTCOME_TONES[outcome]}>{sheets(outcome)}</Badge>,
          },
          {
            heading: t('asWritten'),
            cell: (row) => <p className="whitespace-pre-line text-quiet">{readings[row.reading]?.written}</p>,
          },
          { heading: t('understood'), cell: hoursOf },
          ...(rows.some(({ changes }) => changes.length > 0)
            ? [{ heading: t('changes'), cell: ({ changes }: PreviewRow) => <Changes changes={changes} /> }]
            : []),
        ]}
      />
    </>
  );
}

export function StoreImport(): ReactNode {
  const t = useStoresText();
  return (
    <Page title={t('import')} back="/stores">
      <StrandedBookings />
      <SheetImport
        call={importStores}
        help={
          <>
            <p>{t('importColumns')}</p>
            <p>{t('importEffect')}</p>
          </>
        }
        preview={({ preview }) => preview && preview.rows.length > 0 && <Preview {...preview} />}
      />
    </Page>
  );
}
