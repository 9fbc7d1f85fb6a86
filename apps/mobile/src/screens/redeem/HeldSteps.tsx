import { PIN_LOCK_MS, PIN_TRIES } from '@loyalty/rules/redemption';
import { colors } from '@loyalty/theme/tokens';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { Icon } from '@/components/ui/Icon/Icon';
import { Text } from '@/components/ui/Text/Text';
import { announce } from '@/lib/announce';
import { countdown } from '@/lib/format';
import { isWeb } from '@/lib/env';
import { SheetHeader } from './Sheet';

interface Props {
  title: string;
  advice: string;
  children: ReactNode;
}

/** Takes the keypad's place while no PIN may be entered. */
function Held({ title, advice, children }: Props): ReactNode {
  const { t } = useTranslation();
  useEffect(() => announce(`${title}. ${advice}`), [title, advice]);
  return (
    <>
      <SheetHeader title={t('vouchers.use')} />
      <ScrollView
        tabIndex={isWeb ? 0 : undefined}
        contentContainerClassName="grow items-center justify-center gap-3 px-6 pb-16"
      >
        {children}
        <Text variant="subheading" className="text-center">
          {title}
        </Text>
        <Text className="text-center text-label">{advice}</Text>
      </ScrollView>
    </>
  );
}

export function LockedStep({ leftMs, afterWrongPin }: { leftMs: number; afterWrongPin: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Held title={t('redeem.locked', { tries: PIN_TRIES })} advice={t('redeem.lockLifts')}>
      <View className="size-[88px] items-center justify-center rounded-full bg-red-fill">
        <Icon name="lock" size={40} color={colors.red.ink} />
      </View>
      {afterWrongPin && (
        <Text variant="value" className="text-center text-red-ink">
          {t('redeem.wrongPin')}
        </Text>
      )}
      <Text
        role="timer"
        maxFontSizeMultiplier={1.2}
        className="text-6xl font-bold leading-tight"
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {countdown(Math.min(leftMs, PIN_LOCK_MS))}
      </Text>
    </Held>
  );
}

export function UnsureStep(): ReactNode {
  const { t } = useTranslation();
  return (
    <Held title={t('redeem.unsure')} advice={t('redeem.unsureAdvice')}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent.DEFAULT} />
    </Held>
  );
}
