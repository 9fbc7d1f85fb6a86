import { formatNumber } from '@loyalty/rules/format';
import { isQuestListed } from '@loyalty/rules/quest';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/atoms/Badge/Badge';
import { useSavedQuests } from '@/src/hooks/useQuests';

/** An unclaimed reward lapses, so Home points it out. */
export function QuestBadges({ activeCount, now }: { activeCount: number; now: number }): ReactNode {
  const { t } = useTranslation();
  const quests = useSavedQuests();
  const waiting = quests
    .filter((quest) => quest.state === 'completed' && isQuestListed(quest, now))
    .reduce((sum, quest) => sum + quest.rewardPoints, 0);
  return (
    <View className="-my-1 items-end gap-1">
      <Badge
        className="self-auto"
        tone={activeCount ? 'teal' : undefined}
        label={t('home.questsActive', { count: activeCount })}
      />
      {waiting > 0 && (
        <Badge
          className="self-auto"
          tone="amber"
          icon="gift"
          label={t('home.toClaim', { points: formatNumber(waiting) })}
        />
      )}
    </View>
  );
}
