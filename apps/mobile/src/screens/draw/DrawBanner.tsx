import type { DrawTable } from '@loyalty/contract/draw';
import { art } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SummaryTile } from '@/components/atoms/SummaryTile/SummaryTile';
import { Waves } from '@/components/atoms/Waves/Waves';
import { Text } from '@/components/ui/Text/Text';
import { useIsCramped } from '@/lib/cramped';
import { useFormat } from '@/lib/format';
import { Drum } from './Drum';

export function DrawBanner({ table, balance }: { table: DrawTable; balance: number | undefined }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isCramped = useIsCramped();
  const drumSize = useWindowDimensions().width < 360 ? 104 : 136;
  const best = Math.max(...table.tiers.flatMap(({ prizes }) => prizes.map((prize) => prize.faceValueYen)));
  const inPoints = (points: number): string => `${format.number(points)} ${t('common.pointUnit')}`;
  return (
    <View className="overflow-hidden rounded-dialog">
      <View className="flex-row items-center gap-2 px-4 py-3">
        <Waves />
        <View className="flex-1 gap-1.5">
          <Text role="heading" variant="heading" style={{ color: art.gold }}>
            {t('draw.headline')}
          </Text>
          <Text variant="label" className="text-surface">
            {t('draw.lead', { value: format.yen(best) })}
          </Text>
        </View>
        {!isCramped && <Drum size={drumSize} />}
      </View>
      <View className="flex-row flex-wrap gap-2 rounded-b-dialog border-x border-b border-border bg-surface p-3">
        <SummaryTile label={t('points.balance')} value={balance === undefined ? '–' : inPoints(balance)} />
        <SummaryTile label={t('draw.cost')} value={inPoints(table.cost)} />
      </View>
    </View>
  );
}
