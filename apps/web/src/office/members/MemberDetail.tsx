import {
  adjustPoints,
  getMemberRecord,
  listMemberLedger,
  type NotedEntry,
} from '@loyalty/contract/office/members';
import { formatMonth } from '@loyalty/rules/format';
import { Coins } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useCall, usePagedCall } from '@/api/hooks';
import { useAttemptKey } from '@/lib/useAttemptKey';
import { useCallForm } from '@/lib/useCallForm';
import { useFormat } from '@/lib/useFormat';
import { useMembersText } from '@/locales/members';
import { Button } from '@/ui/Button';
import { Chips } from '@/ui/Chips';
import { Loaded } from '@/ui/Loaded';
import { Notice } from '@/ui/Notice';
import { TextField } from '@/ui/TextField';
import { NumberField } from '../components/fields';
import { FormDialog } from '../components/FormDialog';
import { Page } from '../components/Page';
import { type Column, PagedTable } from '../components/Table';
import { Tiles } from '../components/Tiles';
import { MemberVouchers } from './MemberVouchers';

const LISTS = ['vouchers', 'ledger'] as const;

function AdjustDialog({
  id,
  onDone,
  onClose,
}: {
  id: string;
  onDone: () => void;
  onClose: () => void;
}): ReactNode {
  const t = useMembersText();
  const key = useAttemptKey();
  const form = useCallForm(adjustPoints, {
    params: { id },
    defaults: { note: '' },
    extras: () => ({ key }),
    refusalFields: { INSUFFICIENT_POINTS: 'delta' },
    done: t('adjusted'),
    onDone,
  });
  return (
    <FormDialog title={t('adjustPoints')} form={form} onClose={onClose}>
      <NumberField
        form={form}
        name="delta"
        label={t('delta')}
        hint={t('deltaHint')}
        invalid={t('notZero')}
        keypad="text"
      />
      <TextField form={form} name="note" label={t('note')} hint={t('noteHint')} />
    </FormDialog>
  );
}

function Ledger({ id }: { id: string }): ReactNode {
  const t = useMembersText();
  const format = useFormat();
  const query = usePagedCall(listMemberLedger, { params: { id }, query: {} });
  const columns: Column<NotedEntry>[] = [
    { heading: t('when'), cell: (entry) => format.dateTime(entry.createdAt) },
    { heading: t('reason'), cell: (entry) => t(entry.reason) },
    { heading: t('note'), cell: (entry) => entry.note },
    {
      heading: t('points'),
      kind: 'number',
      cell: ({ delta }) => `${delta < 0 ? '−' : '+'}${format.number(Math.abs(delta))}`,
    },
  ];
  return (
    <PagedTable
      query={query}
      label={t('ledger')}
      columns={columns}
      rowKey={(entry) => entry.id}
      empty={t('noLedger')}
    />
  );
}

export function MemberDetail({ id }: { id: string }): ReactNode {
  const t = useMembersText();
  const format = useFormat();
  const query = useCall(getMemberRecord, { params: { id } });
  const [list, setList] = useState<(typeof LISTS)[number]>('vouchers');
  const [isAdjusting, setAdjusting] = useState(false);

  function showAdjustment(): void {
    setAdjusting(false);
    setList('ledger');
  }

  return (
    <Page
      title={query.data?.nickname ?? t('title')}
      lead={query.data && `${query.data.email} · ${id}`}
      back="/members"
      actions={
        query.data && (
          <Button icon={Coins} onClick={() => setAdjusting(true)}>
            {t('adjustPoints')}
          </Button>
        )
      }
    >
      <Loaded query={query}>
        {(member) => (
          <>
            {member.pinLockedUntil && (
              <Notice tone="amber">{t('locked', { time: format.time(member.pinLockedUntil) })}</Notice>
            )}
            <Tiles
              tiles={[
                [t('points'), format.number(member.pointBalance)],
                [t('skewers'), format.number(member.skewerTotal)],
                [t('birthMonth'), formatMonth(member.birthMonth, format.language)],
                [t('joined'), format.date(member.createdAt)],
              ]}
            />
            <Chips
              label={t('show')}
              options={LISTS.map((value) => ({ value, label: t(value) }))}
              value={list}
              onChange={setList}
            />
            {list === 'vouchers' ? <MemberVouchers id={id} /> : <Ledger id={id} />}
          </>
        )}
      </Loaded>
      {isAdjusting && <AdjustDialog id={id} onDone={showAdjustment} onClose={() => setAdjusting(false)} />}
    </Page>
  );
}
