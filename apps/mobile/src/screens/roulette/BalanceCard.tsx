import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/atoms/Card/Card';
import { PointFigure } from '@/components/atoms/PointFigure/PointFigure';
import { DrawProgress } from '@/components/molecules/DrawProgress/DrawProgress';
import { Text } from '@/components/ui/Text/Text';

const STEP_MS = 90;

interface Props {
  balance: number | undefined;
  /** The points just won, which are counted in one by one. */
  gained: number;
}

export function BalanceCard({ balance, gained }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [toCount, setToCount] = useState(gained);
  useEffect(() => {
    if (toCount === 0) return;
    const timer = setTimeout(() => setToCount(toCount - 1), STEP_MS);
    return () => clearTimeout(timer);
  }, [toCount]);

  const shown = balance === undefined ? undefined : Math.max(0, balance - toCount);
  return (
    <Card>
      <View
        accessible
        testID="roulette-balance"
        className="flex-row flex-wrap items-center justify-between gap-x-3"
      >
        <Text className="font-bold">{t('points.balance')}</Text>
        <PointFigure points={shown} size="text-3xl" />
      </View>
      <DrawProgress
        balance={shown}
        onPress={() => navigation.navigate('Tabs', { screen: 'Draw' }, { pop: true })}
      />
    </Card>
  );
}
