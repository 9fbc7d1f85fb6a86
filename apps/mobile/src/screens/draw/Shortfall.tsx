import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/atoms/Notice/Notice';
import { Text } from '@/components/ui/Text/Text';
import { useSpinWeek } from '@/src/hooks/useRoulette';

/** How far off a play is. While today's spin is still to be had, it leads there. */
export function Shortfall({ missing }: { missing: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shortfall = t('points.untilDraw', { count: missing });
  return useSpinWeek().todaysSpin ? (
    <Text variant="label" className="text-center">
      {shortfall}
    </Text>
  ) : (
    <Notice
      tone="purple"
      icon="sun"
      message={`${shortfall}\n${t('roulette.open')}`}
      onPress={() => navigation.navigate('Roulette')}
    />
  );
}
