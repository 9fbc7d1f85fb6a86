import { isQuestListed } from '@loyalty/rules/quest';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/atoms/Card/Card';
import { EmptyState } from '@/components/atoms/EmptyState/EmptyState';
import { Mascot } from '@/components/atoms/Mascot/Mascot';
import { PointFigure } from '@/components/atoms/PointFigure/PointFigure';
import { Waves } from '@/components/atoms/Waves/Waves';
import { OfflineBanner } from '@/components/molecules/OfflineBanner/OfflineBanner';
import { Loaded } from '@/components/organisms/Loaded/Loaded';
import { ScreenFrame } from '@/components/templates/ScreenFrame/ScreenFrame';
import { Skeleton } from '@/components/ui/Skeleton/Skeleton';
import { Text } from '@/components/ui/Text/Text';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useMe } from '@/src/hooks/useMe';
import { useNow } from '@/src/hooks/useNow';
import { useQuests } from '@/src/hooks/useQuests';
import { useRefresh } from '@/src/hooks/useRefresh';
import { useIsMember } from '@/src/state/session';
import { RegisterPrompt } from '../account/RegisterPrompt';
import { QuestCard } from './QuestCard';

const skeleton = [0, 1, 2].map((index) => (
  <Card key={index}>
    <Skeleton className="h-5 w-2/3" />
    <Skeleton className="h-4 w-1/2" />
    <Skeleton className="mt-6 h-2 w-full" />
    <Skeleton className="h-3 w-1/3" />
  </Card>
));

export function QuestsScreen(): ReactNode {
  const { t } = useTranslation();
  const refresh = useRefresh();
  const isOnline = useIsOnline();
  const isMember = useIsMember();
  const now = useNow();
  const me = useMe().data;
  const query = useQuests();

  return (
    <ScreenFrame
      {...refresh}
      banner={!isOnline && <OfflineBanner message={t('quests.connect')} />}
      footer={!isMember && <RegisterPrompt reason="quests" />}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-3 overflow-hidden rounded-dialog p-4">
        <Waves />
        <Text className="min-w-[55%] flex-1 font-bold text-surface">{t('quests.lead')}</Text>
        <View>
          <Text variant="meta" className="font-semibold text-accent-tint">
            {t('points.balance')}
          </Text>
          <PointFigure points={me?.pointBalance} size="text-3xl" color="text-surface" />
        </View>
      </View>
      <Loaded query={query} skeleton={skeleton}>
        {(quests) => {
          // A saved list may be days old.
          const listed = quests.filter((quest) => isQuestListed(quest, now));
          return listed.length > 0 ? (
            listed.map((quest) => <QuestCard key={quest.id} quest={quest} now={now} />)
          ) : (
            <EmptyState art={<Mascot stage={2} size={128} mood="sleep" />} message={t('quests.none')} />
          );
        }}
      </Loaded>
    </ScreenFrame>
  );
}
