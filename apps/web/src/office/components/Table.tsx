import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useCommonText } from '@/locales/common';
import { Button } from '@/ui/Button';
import { Empty, Loaded } from '@/ui/Loaded';

export interface Column<Row> {
  heading: string;
  cell: (row: Row) => ReactNode;
  /** `number` is set to the right. `actions` hides its heading, and is not printed. */
  kind?: keyof typeof KIND_CLASSES;
}

interface Props<Row> {
  label: string;
  columns: readonly Column<Row>[];
  rows: readonly Row[];
  rowKey: (row: Row) => string | number;
  empty: string;
  /** Makes each row's first cell a button, and the whole row a target for the pointer. */
  onOpen?: (row: Row) => void;
}

const KIND_CLASSES = {
  text: 'text-left',
  number: 'whitespace-nowrap text-right tabular-nums',
  actions: 'w-px whitespace-nowrap text-right print:hidden',
};

const LEAST_REM = { text: 8.5, number: 6, actions: 6 };

export function Table<Row>({ label, columns, rows, rowKey, empty, onOpen }: Props<Row>): ReactNode {
  const frame =
    'relative overflow-x-auto rounded-list border bg-surface print:overflow-visible print:rounded-none';
  if (rows.length === 0) {
    return (
      <div className={frame}>
        <Empty>{empty}</Empty>
      </div>
    );
  }
  // A container query cannot read a variable, so the width that the columns need is passed as its `em`.
  const leastWidth = columns.reduce((sum, { kind = 'text' }) => sum + LEAST_REM[kind], 0);
  return (
    <div
      role="group"
      aria-label={label}
      tabIndex={0}
      className={`${frame} [container:table/inline-size]`}
      style={{ fontSize: `${leastWidth}rem` }}
    >
      <table aria-label={label} className="w-full text-sm">
        <thead>
          <tr>
            {columns.map(({ heading, kind = 'text' }) => (
              <th
                key={heading}
                scope="col"
                className={`whitespace-nowrap px-3 py-3 text-xs font-semibold text-quiet first:pl-4 last:pr-4 ${KIND_CLASSES[kind]}`}
              >
                <span className={kind === 'actions' ? 'sr-only' : ''}>{heading}</span>
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr
              key={rowKey(row)}
              className={`h-16 break-inside-avoid border-t print:h-10 ${onOpen ? 'cursor-pointer hover:bg-field active:bg-tile' : ''}`}
              onClick={({ target }) =>
                (target as Element).closest('a, button, label, dialog') ?? onOpen?.(row)
              }
            >
              {columns.map(({ heading, cell, kind = 'text' }, index) => (
                <td
                  key={heading}
                  data-heading={kind === 'actions' || (index === 0 && kind === 'text') ? undefined : heading}
                  className={`px-3 py-2 first:pl-4 last:pr-4 print:py-1 ${KIND_CLASSES[kind]} ${kind === 'text' ? 'min-w-28 print:min-w-0' : ''}`}
                >
                  {onOpen && index === 0 ? (
                    <button
                      type="button"
                      className="min-h-touch min-w-touch text-left font-medium text-accent"
                      onClick={() => onOpen(row)}
                    >
                      {cell(row)}
                    </button>
                  ) : (
                    cell(row)
                  )}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

/** A table over `usePagedCall`, with its loading, failed and empty states and "Load more". */
export function PagedTable<Row>({
  query,
  ...table
}: Omit<Props<Row>, 'rows'> & { query: UseInfiniteQueryResult<Row[]> }): ReactNode {
  const t = useCommonText();
  return (
    <Loaded query={query}>
      {(rows) => (
        <>
          <Table {...table} rows={rows} />
          {query.hasNextPage && (
            <Button
              variant="outline"
              className="self-center print:hidden"
              busy={query.isFetchingNextPage}
              onClick={() => query.fetchNextPage()}
            >
              {t('loadMore')}
            </Button>
          )}
        </>
      )}
    </Loaded>
  );
}
