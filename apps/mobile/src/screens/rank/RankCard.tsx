import { formatNumber } from '@loyalty/rules/format';
import { nextStage, rankStageOf } from '@loyalty/rules/rank';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/atoms/Badge/Badge';
import { stageName } from '@/components/atoms/Mascot/Mascot';
import { ProgressBar } from '@/components/atoms/ProgressBar/ProgressBar';
import { Waves } from '@/components/atoms/Waves/Waves';
import { MascotMoon } from '@/components/molecules/MascotMoon/MascotMoon';
import { Text } from '@/components/ui/Text/Text';
import { skewersText } from './skewersText';

export function RankCard({ total, mood }: { total: number; mood?: 'joy' }): ReactNode {
  const { t } = useTranslation();
  const stage = rankStageOf(total);
  const next = nextStage(total);
  const toGo = next
    ? t('rank.toNext', { number: formatNumber(next.at - total), name: t(stageName(next.stage)) })
    : t('rank.top');

  return (
    <View className="overflow-hidden rounded-dialog">
      <View className="items-center px-4 pb-3 pt-6">
        <Waves />
        <MascotMoon stage={stage} size={148} mood={mood} />
        <Badge tone="purple" label={t('rank.stage', { stage })} className="-mt-2 self-center" />
        <Text role="heading" variant="title" className="mt-1 text-center text-surface">
          {t(stageName(stage))}
        </Text>
      </View>
      <View className="gap-2 rounded-b-dialog border-x border-b border-border bg-surface p-4">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="label">{t('rank.total')}</Text>
          <Text variant="title" className="shrink text-accent">
            {skewersText(t, total)}
          </Text>
        </View>
        <ProgressBar value={next ? total - next.from : 1} max={next ? next.at - next.from : 1} label={toGo} />
        <Text variant="label">{toGo}</Text>
      </View>
    </View>
  );
}
