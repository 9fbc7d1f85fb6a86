import type { NewPin } from '@loyalty/contract/office/pins';
import { useQuery } from '@tanstack/react-query';
import { Printer } from 'lucide-react';
import { type ReactNode, useEffect } from 'react';
import { queryClient } from '@/api/hooks';
import { usePinsText } from '@/locales/pins';
import { useVoucherText } from '@/locales/vouchers';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Page } from '../components/Page';
import { type Column, Table } from '../components/Table';

const CACHE_KEY = ['new pins'];

/** Held in the cache, so the list outlasts a visit to another page, and ends at sign-out. */
export function useNewPins(): [NewPin[], (pins: NewPin[]) => void] {
  const { data = [] } = useQuery({
    queryKey: CACHE_KEY,
    queryFn: (): NewPin[] => [],
    staleTime: 'static',
    gcTime: Infinity,
  });
  return [data, (pins) => queryClient.setQueryData(CACHE_KEY, pins)];
}

/** The only copy there is, so the browser asks before a reload throws it away. */
export function NewPins({ pins, onDone }: { pins: NewPin[]; onDone: () => void }): ReactNode {
  const t = usePinsText();
  const shared = useVoucherText();
  useEffect(() => {
    const ask = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, []);

  const columns: Column<NewPin>[] = [
    { heading: shared('code'), cell: ({ code }) => code },
    { heading: shared('branch'), cell: ({ name }) => name },
    {
      heading: t('pin'),
      kind: 'number',
      cell: ({ pin }) => <span className="text-lg font-bold tracking-widest">{pin}</span>,
    },
  ];
  return (
    <Page
      title={t('newPins')}
      actions={
        <>
          <Button icon={Printer} onClick={() => print()}>
            {t('print')}
          </Button>
          <Button variant="outline" onClick={onDone}>
            {t('finish')}
          </Button>
        </>
      }
    >
      <Notice tone="amber">{t('shownOnce')}</Notice>
      <Table label={t('newPins')} columns={columns} rows={pins} rowKey={({ storeId }) => storeId} empty="" />
    </Page>
  );
}
