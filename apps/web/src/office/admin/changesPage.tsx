import { listChanges, type RecordedChange } from '@loyalty/contract/office/users';
import { History } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { usePagedCall } from '@/api/hooks';
import { useFormat } from '@/lib/useFormat';
import { DETAIL_LABELS, useActionText, useChangesText, useDetailText } from '@/locales/changes';
import { useQuestsText } from '@/locales/quests';
import { Page } from '../components/Page';
import { type Column, PagedTable } from '../components/Table';
import type { ConsolePage } from '../consolePage';

// The database keeps no order among a change's details.
const ORDER = Object.keys(DETAIL_LABELS);

function ChangeDetails({ details, note, memberId }: RecordedChange): ReactNode {
  const t = useChangesText();
  const label = useDetailText();
  const format = useFormat();
  const questText = useQuestsText();
  function worded(key: string, value: string): string {
    if (key === 'conditionType') return questText(value as Parameters<typeof questText>[0]);
    return key.endsWith('At') ? format.dateTime(value) : value;
  }
  const facts = Object.entries(details)
    .filter(([, value]) => value !== null && value !== '')
    .sort(([a], [b]) => ORDER.indexOf(a) - ORDER.indexOf(b))
    .map(([key, value]) => [label(key), worded(key, String(value))]);
  return (
    <div className="flex flex-wrap items-center gap-x-4 gap-y-0.5">
      {[...facts, ...(note ? [[t('note'), note]] : [])].map(([name, value]) => (
        <span key={name}>
          <span className="text-quiet">{name}</span> {value}
        </span>
      ))}
      {memberId && (
        <Link
          href={`/members/${memberId}`}
          className="flex min-h-touch items-center font-medium text-accent underline"
        >
          {t('member')}
        </Link>
      )}
    </div>
  );
}

function Changes(): ReactNode {
  const t = useChangesText();
  const actionText = useActionText();
  const format = useFormat();
  const query = usePagedCall(listChanges, { query: {} });
  const columns: Column<RecordedChange>[] = [
    { heading: t('when'), cell: ({ madeAt }) => format.dateTime(madeAt) },
    {
      heading: t('who'),
      cell: ({ actor }) => <span className="block w-max max-w-[min(14rem,70vw)]">{actor}</span>,
    },
    { heading: t('what'), cell: ({ action }) => <span className="font-medium">{actionText(action)}</span> },
    { heading: t('details'), cell: (change) => <ChangeDetails {...change} /> },
  ];
  return (
    <Page title={t('title')} lead={t('lead')}>
      <PagedTable
        query={query}
        label={t('title')}
        columns={columns}
        rowKey={({ id }) => id}
        empty={t('none')}
      />
    </Page>
  );
}

export const changesPage: ConsolePage = {
  path: '/changes',
  title: { ja: '変更履歴', en: 'Record of changes' },
  icon: History,
  group: 'groupAdmin',
  component: Changes,
};
