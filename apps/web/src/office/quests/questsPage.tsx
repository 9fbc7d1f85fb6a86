import { addQuest, endQuest, type ListedQuest, listOfficeQuests } from '@loyalty/contract/office/quests';
import { DAY_MS, nextJstMidnight, toIso } from '@loyalty/rules/jst';
import { QUEST_CONDITIONS } from '@loyalty/rules/quest';
import { Flag, Plus } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { usePagedCall } from '@/api/hooks';
import { useCallForm } from '@/lib/useCallForm';
import { useFormat } from '@/lib/useFormat';
import { useCommonText } from '@/locales/common';
import { useQuestsText } from '@/locales/quests';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/TextField';
import { ConfirmCall } from '../components/ConfirmCall';
import { DateTimeField, NumberField, SelectField } from '../components/fields';
import { FormDialog } from '../components/FormDialog';
import { Page } from '../components/Page';
import { type Column, PagedTable } from '../components/Table';
import type { ConsolePage } from '../consolePage';

const TONES = { running: 'green', scheduled: 'amber', ended: 'grey' } as const;

function QuestDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useQuestsText();
  const [midnight] = useState(() => nextJstMidnight(Date.now()));
  const form = useCallForm(addQuest, {
    defaults: {
      title: '',
      conditionType: 'spinDays',
      startsAt: toIso(midnight - DAY_MS),
      endsAt: toIso(midnight + 13 * DAY_MS),
    },
    done: useCommonText()('saved'),
    onDone: onClose,
  });
  const conditions = QUEST_CONDITIONS.map((value) => ({ value, label: t(value) }));
  return (
    <FormDialog title={t('create')} form={form} onClose={onClose}>
      <p className="mb-3 text-sm text-quiet">{t('fixed')}</p>
      <TextField form={form} name="title" label={t('name')} />
      <SelectField form={form} name="conditionType" label={t('condition')} options={conditions} />
      <div className="grid grid-cols-fit-narrow gap-x-4">
        <NumberField form={form} name="target" label={t('target')} />
        <NumberField form={form} name="rewardPoints" label={t('reward')} />
      </div>
      <DateTimeField form={form} name="startsAt" label={t('startsAt')} hint={t('startsAtHint')} />
      <DateTimeField form={form} name="endsAt" label={t('endsAt')} invalid={t('endsTooSoon')} />
    </FormDialog>
  );
}

function EndDialog({ quest, onClose }: { quest: ListedQuest; onClose: () => void }): ReactNode {
  const t = useQuestsText();
  return (
    <ConfirmCall
      call={endQuest}
      input={{ params: quest }}
      title={t('endTitle', { title: quest.title })}
      confirmLabel={t('endNow')}
      onClose={onClose}
    >
      {t('endLead')}
    </ConfirmCall>
  );
}

function Quests(): ReactNode {
  const t = useQuestsText();
  const format = useFormat();
  const query = usePagedCall(listOfficeQuests, { query: {} });
  const [isCreating, setCreating] = useState(false);
  const [ending, setEnding] = useState<ListedQuest | null>(null);
  const columns: Column<ListedQuest>[] = [
    { heading: t('name'), cell: ({ title }) => <span className="font-medium">{title}</span> },
    { heading: t('condition'), cell: ({ conditionType }) => t(conditionType) },
    { heading: t('target'), kind: 'number', cell: ({ target }) => format.number(target) },
    { heading: t('reward'), kind: 'number', cell: ({ rewardPoints }) => format.number(rewardPoints) },
    {
      heading: t('period'),
      cell: ({ startsAt, endsAt }) => (
        <p>
          {format.dateTime(startsAt)} –<br />
          {format.dateTime(endsAt)}
        </p>
      ),
    },
    { heading: t('state'), cell: (quest) => <Badge tone={TONES[quest.phase]}>{t(quest.phase)}</Badge> },
    {
      heading: t('actions'),
      kind: 'actions',
      cell: (quest) =>
        quest.phase !== 'ended' && (
          <Button variant="plain" onClick={() => setEnding(quest)}>
            {t('end')}
          </Button>
        ),
    },
  ];
  return (
    <Page
      title={t('title')}
      lead={t('lead')}
      actions={
        <Button icon={Plus} onClick={() => setCreating(true)}>
          {t('create')}
        </Button>
      }
    >
      <PagedTable
        query={query}
        label={t('title')}
        columns={columns}
        rowKey={({ id }) => id}
        empty={t('none')}
      />
      {isCreating && <QuestDialog onClose={() => setCreating(false)} />}
      {ending && <EndDialog quest={ending} onClose={() => setEnding(null)} />}
    </Page>
  );
}

export const questsPage: ConsolePage = {
  path: '/quests',
  title: { ja: 'クエスト', en: 'Quests' },
  icon: Flag,
  group: 'groupContent',
  component: Quests,
};
