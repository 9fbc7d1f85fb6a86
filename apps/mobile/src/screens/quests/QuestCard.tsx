import type { OwnQuest } from '@loyalty/contract/quests';
import { toMs } from '@loyalty/rules/jst';
import { CLAIM_GRACE_MS, questPhase } from '@loyalty/rules/quest';
import { colors } from '@loyalty/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/atoms/Badge/Badge';
import { Card } from '@/components/atoms/Card/Card';
import { ProgressBar } from '@/components/atoms/ProgressBar/ProgressBar';
import { Button } from '@/components/ui/Button/Button';
import { Icon } from '@/components/ui/Icon/Icon';
import { Text } from '@/components/ui/Text/Text';
import { useIsCramped } from '@/lib/cramped';
import { useFormat } from '@/lib/format';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useClaim } from '@/src/hooks/useQuests';
import { useIsMember } from '@/src/state/session';

const LOOKS = {
  spinDays: { icon: 'sun', tone: 'amber' },
  draws: { icon: 'gift', tone: 'pink' },
  skewers: { icon: 'award', tone: 'green' },
  visits: { icon: 'map-pin', tone: 'blue' },
} as const;

function ClaimButton({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isMember = useIsMember();
  const { claim, isPending } = useClaim(id);
  return isMember ? (
    <Button label={t('quests.claim')} busy={isPending} disabled={!isOnline} onPress={() => void claim()} />
  ) : (
    <Button
      variant="outline"
      label={t('quests.registerToClaim')}
      onPress={() => navigation.navigate('SignIn', { reason: 'quests' })}
    />
  );
}

export function QuestCard({ quest, now }: { quest: OwnQuest; now: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isCramped = useIsCramped();
  const { conditionType, progress, target, state } = quest;
  const { icon, tone } = LOOKS[conditionType];
  const hasEnded = questPhase(quest, now) === 'ended';
  // The last minute that counts: a quest that ends at midnight runs until 23:59.
  const when = format.dateTime(toMs(quest.endsAt) + (hasEnded ? CLAIM_GRACE_MS : 0) - 1);

  return (
    <Card className={state === 'completed' ? 'border-accent-mid' : undefined}>
      <View className={`gap-3 ${isCramped ? '' : 'flex-row'}`}>
        <View
          className="h-11 w-11 items-center justify-center rounded-full"
          style={{ backgroundColor: colors[tone].fill }}
        >
          <Icon name={icon} color={colors[tone].ink} />
        </View>
        <View className="shrink gap-0.5">
          <Text role="heading" className="font-bold">
            {quest.title}
          </Text>
          <Text variant="quiet">
            {t(`quests.${conditionType}`, { count: target, target: format.number(target) })}
          </Text>
        </View>
      </View>
      <View className="gap-2">
        <View className="flex-row flex-wrap items-center gap-2">
          <Badge tone="purple" label={`+${format.number(quest.rewardPoints)} ${t('common.pointUnit')}`} />
          {state === 'completed' && <Badge tone="teal" icon="star" label={t('quests.cleared')} />}
          {state === 'claimed' && <Badge icon="check" label={t('quests.claimed')} />}
          <Text variant="value" className="grow text-right">
            {`${format.number(progress)} / ${format.number(target)}`}
          </Text>
        </View>
        <ProgressBar
          value={progress}
          max={target}
          label={quest.title}
          color={state === 'active' ? undefined : colors.dot.on}
        />
        <Text variant="meta" className={hasEnded ? 'font-semibold text-amber-ink' : undefined}>
          {t(hasEnded ? 'quests.claimBy' : 'quests.until', { when })}
        </Text>
      </View>
      {state === 'completed' && <ClaimButton id={quest.id} />}
    </Card>
  );
}
