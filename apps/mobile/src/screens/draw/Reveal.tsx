import type { DrawOutcome } from '@loyalty/contract/draw';
import { art } from '@loyalty/theme/tokens';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Confetti } from '@/components/atoms/Confetti/Confetti';
import { Mascot } from '@/components/atoms/Mascot/Mascot';
import { Pop } from '@/components/atoms/Pop/Pop';
import { Waves } from '@/components/atoms/Waves/Waves';
import { Ticket } from '@/components/organisms/Ticket/Ticket';
import { Button } from '@/components/ui/Button/Button';
import { BarText, Text } from '@/components/ui/Text/Text';
import { announce } from '@/lib/announce';
import { useFormat } from '@/lib/format';
import { haptics } from '@/lib/haptics';
import { useMe } from '@/src/hooks/useMe';
import { useNow } from '@/src/hooks/useNow';
import { Ball } from './Ball';
import { Drum, drumShowMs } from './Drum';
import { Rays } from './Rays';
import { lookOf } from './tiers';

interface Props {
  outcome: DrawOutcome;
  withShow: boolean;
  /** What to do next. */
  children: ReactNode;
}

function Prize({ outcome: { tier, voucher }, withShow, children }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { top, bottom } = useSafeAreaInsets();
  const ballSize = Math.min(116, useWindowDimensions().height / 7.5);
  const stage = useMe().data?.member?.rankStage ?? 1;
  const look = lookOf(tier);
  const ink = { color: look.ink };

  const result = t('draw.result', { tier: t(look.name), value: format.yen(voucher.faceValueYen) });
  useEffect(() => {
    haptics.success();
    announce(result);
  }, [result]);

  return (
    <View className="flex-1" style={{ backgroundColor: look.ground, paddingTop: top }}>
      <StatusBar style={look.ground === art.night ? 'light' : 'dark'} />
      <ScrollView contentContainerClassName="w-full max-w-[440px] grow justify-center gap-3 self-center p-4">
        <View className="items-center py-2">
          {look.rays && <Rays color={look.rays} moving={withShow} />}
          <Pop>
            <View className="flex-row items-end">
              <Mascot stage={stage} size={ballSize * 1.5} mood="joy" />
              <View
                style={{
                  marginLeft: -ballSize * 0.2,
                  marginRight: ballSize * 0.25,
                  marginBottom: ballSize * 0.05,
                }}
              >
                <Ball tier={tier} size={ballSize} />
              </View>
            </View>
          </Pop>
        </View>
        <View className="items-center pb-2">
          <Text variant="subheading" style={ink}>
            {t(look.cheer)}
          </Text>
          <Text role="heading" variant="display" className="text-center text-4xl font-extrabold" style={ink}>
            {t(look.name)}
          </Text>
        </View>
        <Pop delayMs={150}>
          <Ticket voucher={voucher} now={now} ground={look.ground} />
        </Pop>
      </ScrollView>
      {withShow && <Confetti pieces={look.confetti} />}
      <View
        className="items-center rounded-t-sheet bg-surface px-4 pt-4"
        style={{ paddingBottom: bottom + 12 }}
      >
        <View className="w-full max-w-[408px] gap-2">
          <BarText>{children}</BarText>
        </View>
      </View>
    </View>
  );
}

/** The drum turns and drops its ball, and then the prize shows. */
export function Reveal(props: Props): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { tier } = props.outcome;
  const [isDrawing, setIsDrawing] = useState(props.withShow);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawing(false), drumShowMs(tier));
    return () => clearTimeout(timer);
  }, [tier]);

  if (!isDrawing) return <Prize {...props} />;
  return (
    <View className="flex-1 items-center justify-center gap-6">
      <StatusBar style="light" />
      <Waves />
      <Drum size={260} tier={tier} />
      <Text variant="heading" className="text-surface">
        {t('draw.drawing')}
      </Text>
      {/* Far from where "Play again" will be, so that a late tap spends nothing. */}
      <View className="absolute right-4" style={{ top: top + 16 }}>
        <Button
          variant="outline"
          icon="fast-forward"
          label={t('draw.skip')}
          onPress={() => setIsDrawing(false)}
        />
      </View>
    </View>
  );
}
