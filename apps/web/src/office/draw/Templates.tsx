import { addTemplate, editTemplate, type Template } from '@loyalty/contract/office/draw';
import { Plus, Ticket } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useCallForm } from '@/lib/useCallForm';
import { useFormat } from '@/lib/useFormat';
import { useCommonText } from '@/locales/common';
import { useDrawText } from '@/locales/draw';
import { useVoucherText } from '@/locales/vouchers';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { TextField } from '@/ui/TextField';
import { NumberField } from '../components/fields';
import { FormDialog } from '../components/FormDialog';
import { type Column, Table } from '../components/Table';

function TemplateDialog({ template, onClose }: { template?: Template; onClose: () => void }): ReactNode {
  const t = useDrawText();
  const form = useCallForm(template ? editTemplate : addTemplate, {
    ...(template && { params: template }),
    defaults: template ?? { title: '', validDays: 30, minSpendYen: null },
    done: useCommonText()('saved'),
    onDone: onClose,
  });
  return (
    <FormDialog title={t(template ? 'editTemplate' : 'addTemplate')} form={form} onClose={onClose}>
      <TextField form={form} name="title" label={t('name')} hint={t('nameHint')} />
      <NumberField form={form} name="faceValueYen" label={t('faceValueYen')} />
      <NumberField form={form} name="minSpendYen" label={t('minSpendYen')} optional />
      {template?.gift !== 'birthday' && <NumberField form={form} name="validDays" label={t('validDays')} />}
    </FormDialog>
  );
}

export function Templates({ templates }: { templates: Template[] }): ReactNode {
  const t = useDrawText();
  const shared = useVoucherText();
  const format = useFormat();
  const [editing, setEditing] = useState<{ template?: Template } | null>(null);
  const columns: Column<Template>[] = [
    { heading: t('name'), cell: ({ title }) => title },
    { heading: shared('source'), cell: ({ gift }) => shared(gift ?? 'draw') },
    {
      heading: t('validFor'),
      cell: ({ gift, validDays }) => (gift === 'birthday' ? t('monthEnd') : t('days', { count: validDays })),
    },
    {
      heading: t('minSpend'),
      kind: 'number',
      cell: ({ minSpendYen }) => (minSpendYen ? format.yen(minSpendYen) : t('noMinimum')),
    },
    { heading: shared('faceValue'), kind: 'number', cell: ({ faceValueYen }) => format.yen(faceValueYen) },
  ];
  return (
    <Card
      title={t('templates')}
      icon={Ticket}
      actions={
        <Button variant="outline" icon={Plus} onClick={() => setEditing({})}>
          {t('addTemplate')}
        </Button>
      }
    >
      <Table
        label={t('templates')}
        columns={columns}
        rows={templates}
        rowKey={({ id }) => id}
        empty={t('nothing')}
        onOpen={(template) => setEditing({ template })}
      />
      {editing && <TemplateDialog {...editing} onClose={() => setEditing(null)} />}
    </Card>
  );
}
