import {
  addPrize,
  editPrize,
  type OfficePrize,
  removePrize,
  type Template,
} from '@loyalty/contract/office/draw';
import { TIER_ODDS } from '@loyalty/rules/draw';
import { Gift, Plus } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useCallForm } from '@/lib/useCallForm';
import { useFormat } from '@/lib/useFormat';
import { useCommonText } from '@/locales/common';
import { useDrawText } from '@/locales/draw';
import { useVoucherText } from '@/locales/vouchers';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ConfirmCall } from '../components/ConfirmCall';
import { NumberField, SelectField } from '../components/fields';
import { FormDialog } from '../components/FormDialog';
import { type Column, Table } from '../components/Table';

interface DialogProps {
  prize?: OfficePrize;
  templates: Template[];
  onClose: () => void;
}

function PrizeDialog({ prize, templates, onClose }: DialogProps): ReactNode {
  const t = useDrawText();
  const shared = useVoucherText();
  const format = useFormat();
  const form = useCallForm(prize ? editPrize : addPrize, {
    ...(prize && { params: prize }),
    defaults: { tier: prize?.tier, voucherTemplateId: prize?.templateId, weight: prize?.weight ?? 1 },
    refusalFields: { TIER_EMPTY: 'tier' },
    done: useCommonText()('saved'),
    onDone: onClose,
  });
  const tiers = TIER_ODDS.map(({ tier, percent }) => ({
    value: tier,
    label: `${shared('tier', { tier })} · ${percent}%`,
  }));
  const vouchers = templates
    .filter(({ gift }) => !gift)
    .map(({ id, title, faceValueYen }) => ({ value: id, label: `${title} · ${format.yen(faceValueYen)}` }));
  return (
    <FormDialog title={t(prize ? 'editPrize' : 'addPrize')} form={form} onClose={onClose}>
      <SelectField form={form} name="tier" label={t('tierLabel')} options={tiers} />
      <SelectField form={form} name="voucherTemplateId" label={shared('voucher')} options={vouchers} />
      <NumberField form={form} name="weight" label={t('weight')} hint={t('weightHint')} />
    </FormDialog>
  );
}

function RemoveDialog({ prize, onClose }: { prize: OfficePrize; onClose: () => void }): ReactNode {
  const t = useDrawText();
  return (
    <ConfirmCall
      call={removePrize}
      input={{ params: prize }}
      title={t('removeTitle')}
      confirmLabel={t('remove')}
      onClose={onClose}
    >
      {t('removeLead', { title: prize.title })}
    </ConfirmCall>
  );
}

export function Prizes({ prizes, templates }: { prizes: OfficePrize[]; templates: Template[] }): ReactNode {
  const t = useDrawText();
  const shared = useVoucherText();
  const format = useFormat();
  const [editing, setEditing] = useState<{ prize?: OfficePrize } | null>(null);
  const [removing, setRemoving] = useState<OfficePrize | null>(null);
  const columns: Column<OfficePrize>[] = [
    { heading: shared('voucher'), cell: ({ title }) => title },
    { heading: t('tierLabel'), cell: ({ tier }) => <Badge tone="purple">{shared('tier', { tier })}</Badge> },
    { heading: shared('faceValue'), kind: 'number', cell: ({ faceValueYen }) => format.yen(faceValueYen) },
    { heading: t('weight'), kind: 'number', cell: ({ weight }) => format.number(weight) },
    { heading: t('chance'), kind: 'number', cell: ({ percent }) => `${Number(percent.toPrecision(3))}%` },
    {
      heading: shared('actions'),
      kind: 'actions',
      cell: (prize) =>
        prizes.some((other) => other !== prize && other.tier === prize.tier) && (
          <Button variant="plain" onClick={() => setRemoving(prize)}>
            {t('remove')}
          </Button>
        ),
    },
  ];
  return (
    <Card
      title={t('prizes')}
      icon={Gift}
      actions={
        <Button variant="outline" icon={Plus} onClick={() => setEditing({})}>
          {t('addPrize')}
        </Button>
      }
    >
      <Table
        label={t('prizes')}
        columns={columns}
        rows={prizes}
        rowKey={({ id }) => id}
        empty={t('nothing')}
        onOpen={(prize) => setEditing({ prize })}
      />
      {editing && <PrizeDialog {...editing} templates={templates} onClose={() => setEditing(null)} />}
      {removing && <RemoveDialog prize={removing} onClose={() => setRemoving(null)} />}
    </Card>
  );
}
