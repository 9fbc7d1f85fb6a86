import type { ScanOutcome } from '@loyalty/contract/receipts';
import { rankStageOf } from '@loyalty/rules/rank';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Confetti } from '@/components/atoms/Confetti/Confetti';
import { Pop } from '@/components/atoms/Pop/Pop';
import { ScreenFrame } from '@/components/templates/ScreenFrame/ScreenFrame';
import { Button } from '@/components/ui/Button/Button';
import { Text } from '@/components/ui/Text/Text';
import { announce } from '@/lib/announce';
import { haptics } from '@/lib/haptics';
import { wantsShow } from '@/lib/motion';
import { useIsMember } from '@/src/state/session';
import { RegisterPrompt } from '../account/RegisterPrompt';
import { RankCard } from './RankCard';
import { ReceiptForm } from './ReceiptForm';
import { skewersText } from './skewersText';

interface Result {
  headline: string;
  detail: string;
  total: number;
  hasConfetti: boolean;
}

export function ScanReceiptScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMember = useIsMember();
  const [result, setResult] = useState<Result>();

  async function show({ skewers, skewerTotal, rankStage }: ScanOutcome): Promise<void> {
    const hasGrown = rankStage > rankStageOf(skewerTotal - skewers);
    const headline = t(hasGrown ? 'rank.grew' : 'rank.thanks');
    const detail = t('rank.added', { skewers: skewersText(t, skewers) });
    setResult({ headline, detail, total: skewerTotal, hasConfetti: hasGrown && (await wantsShow()) });
    announce(`${headline} ${detail}`);
    haptics.success();
  }

  if (!isMember) {
    return (
      <ScreenFrame footer={<RegisterPrompt reason="rank" />}>
        <RankCard total={0} />
      </ScreenFrame>
    );
  }
  if (!result) return <ReceiptForm onAdded={(outcome) => void show(outcome)} />;
  return (
    <View className="flex-1">
      <ScreenFrame
        footer={
          <Button
            large
            label={t('rank.done')}
            onPress={() => navigation.dispatch(StackActions.popTo('Rank'))}
          />
        }
      >
        <View className="gap-1">
          <Text role="heading" variant="heading" className="text-center text-accent">
            {result.headline}
          </Text>
          <Text variant="value" className="text-center">
            {result.detail}
          </Text>
        </View>
        <Pop>
          <RankCard total={result.total} mood="joy" />
        </Pop>
        <Button
          variant="outline"
          icon="plus"
          label={t('rank.another')}
          onPress={() => setResult(undefined)}
        />
      </ScreenFrame>
      {result.hasConfetti && <Confetti pieces={48} />}
    </View>
  );
}
