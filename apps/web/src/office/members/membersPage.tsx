import { type Findings, type MemberRecord, searchMembers } from '@loyalty/contract/office/members';
import { ReceiptText, Users } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Route, Switch, useLocation } from 'wouter';
import { useCall } from '@/api/hooks';
import { useFormat } from '@/lib/useFormat';
import { useMembersText } from '@/locales/members';
import { useVoucherText } from '@/locales/vouchers';
import { Card } from '@/ui/Card';
import { Details } from '@/ui/Details';
import { Empty, Loaded } from '@/ui/Loaded';
import { Notice } from '@/ui/Notice';
import { SearchBox, Toolbar } from '../components/filters';
import { Page } from '../components/Page';
import { type Column, Table } from '../components/Table';
import type { ConsolePage } from '../consolePage';
import { MemberDetail } from './MemberDetail';

function Results({ members, hasMore, redemption }: Findings): ReactNode {
  const t = useMembersText();
  const shared = useVoucherText();
  const format = useFormat();
  const [, navigate] = useLocation();
  const columns: Column<MemberRecord>[] = [
    { heading: t('nickname'), cell: (member) => member.nickname },
    { heading: t('email'), cell: (member) => member.email },
    { heading: t('joined'), cell: (member) => format.date(member.createdAt) },
    { heading: t('points'), kind: 'number', cell: (member) => format.number(member.pointBalance) },
  ];
  return (
    <>
      {redemption && (
        <Card title={t('redemption')} icon={ReceiptText}>
          <Details
            rows={[
              [shared('confirmation'), redemption.confirmationNumber],
              [shared('usedAt'), format.dateTime(redemption.usedAt)],
              [shared('branch'), redemption.storeName],
              [shared('voucher'), redemption.title],
              [shared('faceValue'), format.yen(redemption.faceValueYen)],
            ]}
          />
        </Card>
      )}
      {hasMore && <Notice tone="blue">{t('more')}</Notice>}
      <Table
        label={t('title')}
        columns={columns}
        rows={members}
        rowKey={({ id }) => id}
        empty={t(redemption ? 'gone' : 'none')}
        onOpen={({ id }) => navigate(`/members/${id}`)}
      />
    </>
  );
}

function MemberSearch(): ReactNode {
  const t = useMembersText();
  const [q, setQ] = useState('');
  const query = useCall(searchMembers, { query: { q } }, { enabled: q !== '', keepPrevious: true });
  return (
    <Page title={t('title')}>
      <Toolbar>
        <SearchBox label={t('search')} onSearch={setQ} />
      </Toolbar>
      {q ? (
        <Loaded query={query}>{(findings) => <Results {...findings} />}</Loaded>
      ) : (
        <Empty>{t('howTo')}</Empty>
      )}
    </Page>
  );
}

function Members(): ReactNode {
  return (
    <Switch>
      <Route path="/members/:id">{({ id }) => <MemberDetail id={id} />}</Route>
      <Route component={MemberSearch} />
    </Switch>
  );
}

export const membersPage: ConsolePage = {
  path: '/members',
  title: { ja: '会員', en: 'Members' },
  icon: Users,
  group: 'groupLoyalty',
  component: Members,
};
