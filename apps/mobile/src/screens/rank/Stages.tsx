import { formatNumber } from '@loyalty/rules/format';
import { STAGE_THRESHOLDS } from '@loyalty/rules/rank';
import { colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/atoms/Card/Card';
import { Mascot, stageName } from '@/components/atoms/Mascot/Mascot';
import { Icon } from '@/components/ui/Icon/Icon';
import { Text } from '@/components/ui/Text/Text';
import { skewersText } from './skewersText';

export function Stages({ total }: { total: number }): ReactNode {
  const { t } = useTranslation();
  const size = useWindowDimensions().width < 380 ? 48 : 60;
  return (
    <Card icon="award" title={t('rank.stages')}>
      <View className="flex-row flex-wrap justify-between gap-y-3">
        {STAGE_THRESHOLDS.map((from, index) => {
          const isReached = total >= from;
          const words = { name: t(stageName(index + 1)), skewers: skewersText(t, from) };
          return (
            <View
              key={from}
              accessible
              role="img"
              aria-label={t(isReached ? 'rank.reached' : 'rank.ahead', words)}
            >
              <View aria-hidden className="items-center gap-1">
                <View className={isReached ? undefined : 'opacity-40'}>
                  <Mascot stage={index + 1} size={size} mood={isReached ? 'smile' : 'sleep'} />
                </View>
                <View className="flex-row items-center gap-0.5">
                  <Icon
                    name={isReached ? 'check' : 'lock'}
                    size={11}
                    color={isReached ? undefined : colors.quiet}
                  />
                  <Text
                    variant="meta"
                    maxFontSizeMultiplier={1.2}
                    className={isReached ? 'font-bold text-accent' : undefined}
                  >
                    {formatNumber(from)}
                  </Text>
                </View>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
