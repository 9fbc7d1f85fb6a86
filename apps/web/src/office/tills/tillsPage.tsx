import { importReceipts, listTillKeys, type TillKey } from '@loyalty/contract/office/tills';
import { Ban, Plus, ScanBarcode, Upload } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Link, Route, Switch } from 'wouter';
import { useCall } from '@/api/hooks';
import { useFormat } from '@/lib/useFormat';
import { useTillsText } from '@/locales/tills';
import { Badge } from '@/ui/Badge';
import { Button, buttonClass } from '@/ui/Button';
import { Loaded } from '@/ui/Loaded';
import { LongTable } from '../components/LongTable';
import { Page } from '../components/Page';
import { SheetImport } from '../components/SheetImport';
import type { Column } from '../components/Table';
import type { ConsolePage } from '../consolePage';
import { IssueDialog, RevokeDialog } from './KeyDialogs';
import { VoidDialog } from './VoidDialog';

function TillKeys(): ReactNode {
  const t = useTillsText();
  const format = useFormat();
  const query = useCall(listTillKeys, {});
  const [dialog, setDialog] = useState<ReactNode>(null);
  const close = (): void => setDialog(null);
  const columns: Column<TillKey>[] = [
    { heading: t('name'), cell: ({ name }) => <span className="font-medium">{name}</span> },
    {
      heading: t('branch'),
      cell: ({ storeName }) => storeName ?? <Badge tone="purple">{t('allBranches')}</Badge>,
    },
    { heading: t('issuedAt'), cell: ({ createdAt }) => format.dateTime(createdAt) },
    {
      heading: t('state'),
      cell: ({ revokedAt }) => (
        <Badge tone={revokedAt ? 'grey' : 'green'}>{t(revokedAt ? 'revoked' : 'active')}</Badge>
      ),
    },
    {
      heading: t('actions'),
      kind: 'actions',
      cell: (till) =>
        !till.revokedAt && (
          <Button variant="plain" onClick={() => setDialog(<RevokeDialog till={till} onClose={close} />)}>
            {t('revoke')}
          </Button>
        ),
    },
  ];
  return (
    <Page
      title={t('title')}
      lead={t('lead')}
      actions={
        <>
          <Button variant="outline" icon={Ban} onClick={() => setDialog(<VoidDialog onClose={close} />)}>
            {t('void')}
          </Button>
          <Link href="/tills/import" className={buttonClass('outline')}>
            <Upload size={18} />
            {t('import')}
          </Link>
          <Button icon={Plus} onClick={() => setDialog(<IssueDialog onClose={close} />)}>
            {t('issue')}
          </Button>
        </>
      }
    >
      <Loaded query={query}>
        {({ items }) => (
          <LongTable
            label={t('title')}
            columns={columns}
            rows={items}
            rowKey={({ id }) => id}
            empty={t('none')}
          />
        )}
      </Loaded>
      {dialog}
    </Page>
  );
}

function ReceiptImport(): ReactNode {
  const t = useTillsText();
  return (
    <Page title={t('import')} back="/tills">
      <SheetImport
        call={importReceipts}
        help={
          <>
            <p>{t('importColumns')}</p>
            <p>{t('importWarning')}</p>
          </>
        }
      />
    </Page>
  );
}

function Tills(): ReactNode {
  return (
    <Switch>
      <Route path="/tills/import" component={ReceiptImport} />
      <Route component={TillKeys} />
    </Switch>
  );
}

export const tillsPage: ConsolePage = {
  path: '/tills',
  title: { ja: 'レジ連携', en: 'Tills' },
  icon: ScanBarcode,
  group: 'groupBranches',
  component: Tills,
};
