import { DRAW_COST, pointsUntilDraw } from '@loyalty/rules/draw';
import { formatNumber } from '@loyalty/rules/format';
import { art, colors } from '@loyalty/theme/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon/Icon';
import { Text } from '@/components/ui/Text/Text';
import { Touchable } from '@/components/ui/Touchable/Touchable';

/** One bite on the skewer for each point towards a play. */
export function DrawProgress({
  balance,
  onPress,
}: {
  balance: number | undefined;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const missing = pointsUntilDraw(balance ?? 0);
  const plays = Math.floor((balance ?? 0) / DRAW_COST);
  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-3">
      <View className="shrink grow gap-2">
        <Text variant="label" className={missing ? undefined : 'font-bold text-accent'}>
          {balance === undefined
            ? t('common.tabDraw')
            : missing
              ? t('points.untilDraw', { count: missing })
              : t('points.plays', { count: plays, number: formatNumber(plays) })}
        </Text>
        <View aria-hidden className="flex-row items-center gap-[3px] pl-5 pr-2">
          <View className="absolute inset-x-0 h-[3px] rounded-pill" style={{ backgroundColor: art.bamboo }} />
          {Array.from({ length: DRAW_COST }, (_, index) => (
            <View
              key={index}
              className="h-3.5 flex-1 rounded-[6px] border border-accent-disabled bg-accent-tint"
              style={index < DRAW_COST - missing && { backgroundColor: art.meat, borderColor: art.glaze }}
            />
          ))}
        </View>
      </View>
      <Icon name="chevron-right" size={18} color={colors.quiet} />
    </Touchable>
  );
}
