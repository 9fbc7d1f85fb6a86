import { MAX_SPAN_DAYS, type OfficeStore, removeSpecialSpan } from '@loyalty/contract/office/stores';
import { writeDayHours } from '@loyalty/rules/hours/write';
import { type ReactNode, useState } from 'react';
import { useAction } from '@/api/hooks';
import { useLanguage } from '@/lib/i18n';
import { useFormat } from '@/lib/useFormat';
import { useCommonText } from '@/locales/common';
import { useStoresText } from '@/locales/stores';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { ConfirmDialog } from '@/ui/Dialog';
import { LongTable } from '../components/LongTable';
import type { Column } from '../components/Table';
import { type SpecialRun, specialRuns } from './specialRuns';

type Run = SpecialRun<OfficeStore>;

const NAMES_SHOWN = 3;

export function SpecialTable({ stores }: { stores: OfficeStore[] }): ReactNode {
  const t = useStoresText();
  const format = useFormat();
  const language = useLanguage();
  const [removing, setRemoving] = useState<Run | null>(null);
  const close = (): void => setRemoving(null);
  const action = useAction(removeSpecialSpan, {
    done: useCommonText()('saved'),
    onDone: close,
    showsError: true,
  });

  const datesOf = ({ from, to }: Run): string =>
    from === to ? format.date(from) : t('span', { from: format.date(from), to: format.date(to) });

  function branchesOf(run: Run): string {
    const count = run.stores.length;
    if (count > 1 && count === stores.length) return t('allBranches', { count });
    const names = run.stores
      .slice(0, NAMES_SHOWN)
      .map(({ name }) => name)
      .join(language === 'ja' ? '、' : ', ');
    return count > NAMES_SHOWN ? t('andOthers', { names, count: count - NAMES_SHOWN }) : names;
  }

  function askToRemove(run: Run): void {
    action.reset();
    setRemoving(run);
  }

  const columns: Column<Run>[] = [
    { heading: t('dates'), cell: datesOf },
    {
      heading: t('hours'),
      cell: ({ hours }) => (
        <Badge tone={hours.length > 0 ? 'amber' : 'red'}>{writeDayHours(hours, language)}</Badge>
      ),
    },
    ...(stores.length > 1 ? [{ heading: t('title'), cell: branchesOf }] : []),
    {
      heading: t('remove'),
      kind: 'actions',
      cell: (run) => (
        <Button
          variant="plain"
          aria-label={`${t('remove')}: ${datesOf(run)}`}
          onClick={() => askToRemove(run)}
        >
          {t('remove')}
        </Button>
      ),
    },
  ];

  return (
    <>
      <LongTable
        label={t('special')}
        columns={columns}
        rows={specialRuns(stores, MAX_SPAN_DAYS)}
        rowKey={({ key }) => key}
        empty={t('noSpecial')}
      />
      {removing && (
        <ConfirmDialog
          title={t('removeSpecial')}
          confirmLabel={t('remove')}
          action={action}
          onClose={close}
          onConfirm={() =>
            action.mutate({
              body: { from: removing.from, to: removing.to, storeIds: removing.stores.map(({ id }) => id) },
            })
          }
        >
          {t('removeEffect', { dates: datesOf(removing), branches: branchesOf(removing) })}
        </ConfirmDialog>
      )}
    </>
  );
}
