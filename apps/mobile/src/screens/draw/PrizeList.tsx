import type { DrawTable } from '@loyalty/contract/draw';
import { ownTitle } from '@loyalty/rules/voucher';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/atoms/Badge/Badge';
import { ListFrame } from '@/components/molecules/ListFrame/ListFrame';
import { Text } from '@/components/ui/Text/Text';
import { useIsCramped } from '@/lib/cramped';
import { useFormat } from '@/lib/format';
import { Ball } from './Ball';
import { lookOf } from './tiers';

export const percent = (value: number): string => `${Number(value.toPrecision(3))}%`;

export function PrizeList({ tiers }: Pick<DrawTable, 'tiers'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isCramped = useIsCramped();
  return (
    <View className="gap-2">
      <Text role="heading" variant="subheading">
        {t('draw.prizes')}
      </Text>
      <ListFrame>
        {tiers.map(({ tier, percent: tierPercent, prizes }) => (
          <View key={tier} accessible className="flex-row items-center gap-3 px-4 py-3">
            {!isCramped && <Ball tier={tier} size={40} />}
            <View className="flex-1 gap-1">
              {prizes.map((prize, index) => (
                <View key={prize.id}>
                  <View className="flex-row flex-wrap items-center justify-between gap-x-2">
                    <Text variant="subheading">{format.yen(prize.faceValueYen)}</Text>
                    {index === 0 && (
                      <Badge
                        tone={lookOf(tier).tone}
                        label={`${t(lookOf(tier).name)} · ${percent(tierPercent)}`}
                      />
                    )}
                  </View>
                  <Text variant="meta">
                    {[
                      ownTitle(prize) ?? t('vouchers.kind'),
                      t('draw.validDays', { count: prize.validDays }),
                      prize.minSpendYen && t('vouchers.minSpend', { amount: format.yen(prize.minSpendYen) }),
                      prizes.length > 1 && percent(prize.percent),
                    ]
                      .filter(Boolean)
                      .join(' · ')}
                  </Text>
                </View>
              ))}
            </View>
          </View>
        ))}
      </ListFrame>
    </View>
  );
}
