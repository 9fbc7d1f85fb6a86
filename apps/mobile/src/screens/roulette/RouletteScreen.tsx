import { art } from '@loyalty/theme/tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/atoms/Card/Card';
import { Confetti } from '@/components/atoms/Confetti/Confetti';
import { Pop } from '@/components/atoms/Pop/Pop';
import { Waves } from '@/components/atoms/Waves/Waves';
import { OfflineBanner } from '@/components/molecules/OfflineBanner/OfflineBanner';
import { WeekStamps } from '@/components/organisms/WeekStamps/WeekStamps';
import { Wheel } from '@/components/organisms/Wheel/Wheel';
import { ScreenFrame } from '@/components/templates/ScreenFrame/ScreenFrame';
import { Button } from '@/components/ui/Button/Button';
import { Text } from '@/components/ui/Text/Text';
import { useTextScale } from '@/lib/textScale';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { BalanceCard } from './BalanceCard';
import { SpinButton } from './SpinButton';
import { useWheelShow } from './useWheelShow';

export function RouletteScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const { week, balance, won, motion, isTurning, celebrates, start } = useWheelShow();
  const textScale = useTextScale();
  const isOnline = useIsOnline();
  const isUsed = week.todaysSpin !== undefined;
  const gained = celebrates && won ? won.points : 0;
  const size = Math.max(200, Math.min(width - 64, height - 390, 340));

  return (
    <ScreenFrame
      banner={!isOnline && !isUsed && <OfflineBanner message={t('roulette.connect')} />}
      footer={<SpinButton label={t('roulette.spin')} isUsed={isUsed} busy={isTurning} onPress={start} />}
    >
      <View className="items-center gap-2 overflow-hidden rounded-dialog px-2 pb-4 pt-3">
        <Waves />
        {/* Room for the longest of its lines, so that the wheel stays put. */}
        <View className="w-full justify-center" style={{ minHeight: textScale > 1 ? 68 : 36 }}>
          {won ? (
            <Pop>
              <Text
                role="heading"
                variant="title"
                maxFontSizeMultiplier={1.1}
                className="text-center"
                style={{ color: art.gold }}
              >
                {t('roulette.won', { count: won.points })}
              </Text>
            </Pop>
          ) : (
            <Text maxFontSizeMultiplier={1.4} className="text-center font-bold text-surface">
              {t(isTurning ? 'roulette.spinning' : 'roulette.lead')}
            </Text>
          )}
        </View>
        <Wheel size={size} motion={motion} winner={won?.segment} />
        {gained > 0 && <Confetti pieces={8 + gained * 2} />}
      </View>
      <BalanceCard key={gained} balance={balance} gained={gained} />
      <Card>
        <WeekStamps week={week} />
      </Card>
      <Button variant="link" label={t('draw.rules')} onPress={() => navigation.navigate('DrawRules')} />
    </ScreenFrame>
  );
}
