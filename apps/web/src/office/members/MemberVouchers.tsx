import { listMemberVouchers, type MemberVoucher, replaceVoucher } from '@loyalty/contract/office/members';
import { REPLACEMENT_VALID_DAYS } from '@loyalty/rules/redemption';
import { lastValidInstant } from '@loyalty/rules/wallet';
import { type ReactNode, useState } from 'react';
import { usePagedCall } from '@/api/hooks';
import { useCallForm } from '@/lib/useCallForm';
import { useFormat } from '@/lib/useFormat';
import { useMembersText } from '@/locales/members';
import { useVoucherText } from '@/locales/vouchers';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/TextField';
import { FormDialog } from '../components/FormDialog';
import { type Column, PagedTable } from '../components/Table';

const STATE_TONES = { usable: 'green', used: 'red', expired: 'grey' } as const;

function ReplaceDialog({
  id,
  voucher,
  onClose,
}: {
  id: string;
  voucher: MemberVoucher;
  onClose: () => void;
}): ReactNode {
  const t = useMembersText();
  const yen = useFormat().yen(voucher.faceValueYen);
  const form = useCallForm(replaceVoucher, {
    params: { id, voucherId: voucher.id },
    defaults: { note: '' },
    done: t('replacementIssued'),
    onDone: onClose,
  });
  return (
    <FormDialog title={t('replaceTitle')} submitLabel={t('replace')} form={form} onClose={onClose}>
      <p className="mb-3 text-sm text-label">
        {t('replaceLead', { title: voucher.title, yen, days: REPLACEMENT_VALID_DAYS })}
      </p>
      <TextField form={form} name="note" label={t('note')} hint={t('noteHint')} />
    </FormDialog>
  );
}

export function MemberVouchers({ id }: { id: string }): ReactNode {
  const t = useMembersText();
  const shared = useVoucherText();
  const format = useFormat();
  const query = usePagedCall(listMemberVouchers, { params: { id }, query: {} });
  const [replacing, setReplacing] = useState<MemberVoucher | null>(null);

  const twoLines = (first: string, second: string): ReactNode => (
    <div>
      <p className="font-medium">{first}</p>
      <p className="text-xs text-quiet">{second}</p>
    </div>
  );

  function action(voucher: MemberVoucher): ReactNode {
    if (voucher.replacedAt) return <Badge tone="blue">{t('replaced')}</Badge>;
    if (voucher.state === 'usable') return null;
    return (
      <Button variant="plain" onClick={() => setReplacing(voucher)}>
        {t('replace')}
      </Button>
    );
  }

  const columns: Column<MemberVoucher>[] = [
    { heading: shared('voucher'), cell: ({ title, source }) => twoLines(title, shared(source)) },
    { heading: shared('faceValue'), kind: 'number', cell: (voucher) => format.yen(voucher.faceValueYen) },
    {
      heading: shared('state'),
      cell: ({ state }) => <Badge tone={STATE_TONES[state]}>{shared(state)}</Badge>,
    },
    { heading: t('validUntil'), cell: (voucher) => format.dateTime(lastValidInstant(voucher)) },
    {
      heading: t('redemption'),
      cell: ({ usedAt, usedStoreName, confirmationNumber }) =>
        usedAt && twoLines(format.dateTime(usedAt), `${usedStoreName} · ${confirmationNumber}`),
    },
    { heading: shared('actions'), kind: 'actions', cell: action },
  ];
  return (
    <>
      <PagedTable
        query={query}
        label={t('vouchers')}
        columns={columns}
        rowKey={(voucher) => voucher.id}
        empty={t('noVouchers')}
      />
      {replacing && <ReplaceDialog id={id} voucher={replacing} onClose={() => setReplacing(null)} />}
    </>
  );
}
