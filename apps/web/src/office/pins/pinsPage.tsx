import { generatePins, type NewPin, setPin } from '@loyalty/contract/office/pins';
import { listOfficeStores, type OfficeStore } from '@loyalty/contract/office/stores';
import { KeyRound } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useAction, useCall } from '@/api/hooks';
import { useCallForm } from '@/lib/useCallForm';
import { useCommonText } from '@/locales/common';
import { usePinsText } from '@/locales/pins';
import { useVoucherText } from '@/locales/vouchers';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { ConfirmDialog } from '@/ui/Dialog';
import { Loaded } from '@/ui/Loaded';
import { Notice } from '@/ui/Notice';
import { TextField } from '@/ui/TextField';
import { SearchBox, Toolbar } from '../components/filters';
import { FormDialog } from '../components/FormDialog';
import { LongTable } from '../components/LongTable';
import { Page } from '../components/Page';
import type { Column } from '../components/Table';
import type { ConsolePage } from '../consolePage';
import { matching } from '../stores/matching';
import { NewPins, useNewPins } from './NewPins';

function PinDialog({ store, onClose }: { store: OfficeStore; onClose: () => void }): ReactNode {
  const t = usePinsText();
  const done = useCommonText()('saved');
  const form = useCallForm(setPin, { params: store, defaults: { pin: '' }, done, onDone: onClose });
  return (
    <FormDialog title={t('setFor', { name: store.name })} form={form} onClose={onClose}>
      <TextField
        form={form}
        name="pin"
        label={t('newPin')}
        hint={store.acceptsVouchers ? t('hint') : undefined}
        inputMode="numeric"
        invalid={t('fourDigits')}
      />
    </FormDialog>
  );
}

interface GenerateProps {
  storeIds: string[];
  onDone: (pins: NewPin[]) => void;
  onClose: () => void;
}

function GenerateDialog({ storeIds, onDone, onClose }: GenerateProps): ReactNode {
  const t = usePinsText();
  const action = useAction(generatePins, { showsError: true, onDone: ({ items }) => onDone(items) });
  // After a lost reply the branches may hold PINs that nobody saw, so a second try names them.
  const generate = (): void => action.mutate({ body: action.isError ? { storeIds } : {} });
  return (
    <ConfirmDialog
      title={t('generate')}
      confirmLabel={t('generateNow')}
      action={action}
      onConfirm={generate}
      onClose={onClose}
    >
      {t('generateLead')}
    </ConfirmDialog>
  );
}

function Pins(): ReactNode {
  const t = usePinsText();
  const shared = useVoucherText();
  const query = useCall(listOfficeStores, {});
  const [typed, setTyped] = useState('');
  const [editing, setEditing] = useState<OfficeStore | null>(null);
  const [generatingFor, setGeneratingFor] = useState<string[] | null>(null);
  const [newPins, setNewPins] = useNewPins();
  if (newPins.length > 0) return <NewPins pins={newPins} onDone={() => setNewPins([])} />;

  const stores = query.data?.items.filter((store) => !store.closedDown) ?? [];
  const missing = stores.filter((store) => !store.acceptsVouchers).map(({ id }) => id);
  const columns: Column<OfficeStore>[] = [
    { heading: shared('branch'), cell: ({ code, name }) => `${code} ${name}` },
    {
      heading: t('pin'),
      cell: ({ acceptsVouchers }) => (
        <Badge tone={acceptsVouchers ? 'green' : 'amber'}>{t(acceptsVouchers ? 'isSet' : 'missing')}</Badge>
      ),
    },
    {
      heading: shared('actions'),
      kind: 'actions',
      cell: (store) => (
        <Button variant="plain" onClick={() => setEditing(store)}>
          {t(store.acceptsVouchers ? 'change' : 'set')}
        </Button>
      ),
    },
  ];

  function showOnce(pins: NewPin[]): void {
    setGeneratingFor(null);
    setNewPins(pins);
  }

  return (
    <Page
      title={t('title')}
      lead={t('lead')}
      actions={
        missing.length > 0 && (
          <Button icon={KeyRound} onClick={() => setGeneratingFor(missing)}>
            {t('generate')}
          </Button>
        )
      }
    >
      {missing.length > 0 && <Notice tone="amber">{t('missingCount', { count: missing.length })}</Notice>}
      <Toolbar>
        <SearchBox label={t('search')} onSearch={setTyped} />
      </Toolbar>
      <Loaded query={query}>
        {() => (
          <LongTable
            label={t('title')}
            columns={columns}
            rows={matching(stores, typed)}
            rowKey={({ id }) => id}
            empty={t(stores.length > 0 ? 'none' : 'noBranches')}
          />
        )}
      </Loaded>
      {editing && <PinDialog store={editing} onClose={() => setEditing(null)} />}
      {generatingFor && (
        <GenerateDialog storeIds={generatingFor} onDone={showOnce} onClose={() => setGeneratingFor(null)} />
      )}
    </Page>
  );
}

export const pinsPage: ConsolePage = {
  path: '/pins',
  title: { ja: '暗証番号', en: 'Branch PINs' },
  icon: KeyRound,
  group: 'groupBranches',
  component: Pins,
};
