import { editNews, listOfficeNews, type ListedNewsItem } from '@loyalty/contract/office/news';
import { Newspaper, Plus } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useAction, usePagedCall } from '@/api/hooks';
import { useFormat } from '@/lib/useFormat';
import { useCommonText } from '@/locales/common';
import { useNewsText } from '@/locales/news';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Page } from '../components/Page';
import { type Column, PagedTable } from '../components/Table';
import type { ConsolePage } from '../consolePage';
import { NewsDialog } from './NewsDialog';

const TONES = { published: 'green', scheduled: 'amber', withdrawn: 'grey' } as const;

function WithdrawButton({ item }: { item: ListedNewsItem }): ReactNode {
  const t = useNewsText();
  const action = useAction(editNews, { done: useCommonText()('saved') });
  return (
    <Button
      variant="plain"
      busy={action.isPending}
      onClick={() => action.mutate({ params: item, body: { withdrawn: !item.withdrawn } })}
    >
      {t(item.withdrawn ? 'restore' : 'withdraw')}
    </Button>
  );
}

function News(): ReactNode {
  const t = useNewsText();
  const format = useFormat();
  const query = usePagedCall(listOfficeNews, { query: {} });
  const [editing, setEditing] = useState<{ item?: ListedNewsItem } | null>(null);
  const columns: Column<ListedNewsItem>[] = [
    { heading: t('headline'), cell: ({ title }) => title },
    { heading: t('category'), cell: ({ category }) => t(category) },
    { heading: t('publishedAt'), cell: ({ publishedAt }) => format.dateTime(publishedAt) },
    { heading: t('state'), cell: ({ state }) => <Badge tone={TONES[state]}>{t(state)}</Badge> },
    { heading: t('actions'), kind: 'actions', cell: (item) => <WithdrawButton item={item} /> },
  ];
  return (
    <Page
      title={t('title')}
      lead={t('lead')}
      actions={
        <Button icon={Plus} onClick={() => setEditing({})}>
          {t('write')}
        </Button>
      }
    >
      <PagedTable
        query={query}
        label={t('title')}
        columns={columns}
        rowKey={({ id }) => id}
        empty={t('none')}
        onOpen={(item) => setEditing({ item })}
      />
      {editing && <NewsDialog {...editing} onClose={() => setEditing(null)} />}
    </Page>
  );
}

export const newsPage: ConsolePage = {
  path: '/news',
  title: { ja: 'お知らせ', en: 'News' },
  icon: Newspaper,
  group: 'groupContent',
  component: News,
};
