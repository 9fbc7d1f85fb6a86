import type { OfficeUser } from '@loyalty/contract/office/session';
import { listOfficeUsers } from '@loyalty/contract/office/users';
import { Plus, UserCog } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useCall } from '@/api/hooks';
import { useFormat } from '@/lib/useFormat';
import { useUsersText } from '@/locales/users';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Loaded } from '@/ui/Loaded';
import { LongTable } from '../components/LongTable';
import { Page } from '../components/Page';
import type { Column } from '../components/Table';
import type { ConsolePage } from '../consolePage';
import { useOfficeUser } from '../session';
import { AddUserDialog, PasswordDialog, RemoveUserDialog } from './userDialogs';

function Users(): ReactNode {
  const t = useUsersText();
  const format = useFormat();
  const me = useOfficeUser();
  const query = useCall(listOfficeUsers, {});
  const [dialog, setDialog] = useState<ReactNode>(null);
  const close = (): void => setDialog(null);

  const columns: Column<OfficeUser>[] = [
    {
      heading: t('email'),
      cell: ({ id, email }) => (
        <span className="flex flex-wrap items-center gap-x-2">
          {email}
          {id === me.id && <Badge tone="green">{t('you')}</Badge>}
        </span>
      ),
    },
    {
      heading: t('access'),
      cell: ({ storeName }) => storeName ?? <Badge tone="purple">{t('headOffice')}</Badge>,
    },
    { heading: t('addedOn'), cell: ({ createdAt }) => format.date(createdAt) },
    {
      heading: t('actions'),
      kind: 'actions',
      cell: (user) => (
        <div className="flex flex-wrap justify-end md:flex-nowrap">
          <Button variant="plain" onClick={() => setDialog(<PasswordDialog user={user} onClose={close} />)}>
            {t('reset')}
          </Button>
          <Button variant="plain" onClick={() => setDialog(<RemoveUserDialog user={user} onClose={close} />)}>
            {t('remove')}
          </Button>
        </div>
      ),
    },
  ];

  return (
    <Page
      title={t('title')}
      lead={t('lead')}
      actions={
        <Button icon={Plus} onClick={() => setDialog(<AddUserDialog onClose={close} />)}>
          {t('add')}
        </Button>
      }
    >
      <Loaded query={query}>
        {({ items }) => (
          <LongTable label={t('title')} columns={columns} rows={items} rowKey={({ id }) => id} empty="" />
        )}
      </Loaded>
      {dialog}
    </Page>
  );
}

export const usersPage: ConsolePage = {
  path: '/users',
  title: { ja: 'ユーザー', en: 'Users' },
  icon: UserCog,
  group: 'groupAdmin',
  component: Users,
};
