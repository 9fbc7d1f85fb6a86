import { type ComponentProps, type ReactNode, useState } from 'react';
import { useFormat } from '@/lib/useFormat';
import { useCommonText } from '@/locales/common';
import { useSheetsText } from '@/locales/sheets';
import { Button } from '@/ui/Button';
import { Table } from './Table';

const ROWS_PER_STEP = 100;

/** A table of rows that are all at hand, drawn a hundred at a time so that 20,000 cost no more than 100. */
export function LongTable<Row>({ rows, ...table }: ComponentProps<typeof Table<Row>>): ReactNode {
  const t = useSheetsText();
  const common = useCommonText();
  const format = useFormat();
  const [shown, setShown] = useState(ROWS_PER_STEP);
  return (
    <>
      <Table {...table} rows={rows.slice(0, shown)} />
      {rows.length > shown && (
        <div className="flex flex-wrap items-center justify-center gap-3 text-sm text-quiet">
          {t('shown', { shown: format.number(shown), total: format.number(rows.length) })}
          <Button variant="outline" onClick={() => setShown(shown + ROWS_PER_STEP)}>
            {common('loadMore')}
          </Button>
        </div>
      )}
    </>
  );
}
