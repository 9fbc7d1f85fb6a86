import { nextJstMidnight } from '@loyalty/rules/jst';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button/Button';
import { Text } from '@/components/ui/Text/Text';
import { countdown } from '@/lib/format';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useNow } from '@/src/hooks/useNow';

/** It has a line before the spin too, so that the button stays where it was pressed. */
function NextSpin({ isUsed }: { isUsed: boolean }): ReactNode {
  const { t } = useTranslation();
  const now = useNow(isUsed ? 1000 : undefined);
  return (
    <Text variant="meta" className="text-center" style={{ fontVariant: ['tabular-nums'] }}>
      {isUsed ? t('roulette.nextIn', { time: countdown(nextJstMidnight(now) - now) }) : t('roulette.renews')}
    </Text>
  );
}

interface Props {
  label: string;
  isUsed: boolean;
  busy?: boolean;
  onPress: () => void;
}

/** The day's one button, on Home and under the wheel. */
export function SpinButton({ label, isUsed, busy, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      <Button
        large
        icon={isUsed ? 'moon' : 'rotate-cw'}
        label={isUsed ? t('roulette.comeBack') : label}
        disabled={isUsed || !isOnline}
        busy={busy}
        onPress={onPress}
      />
      <NextSpin key={String(isUsed)} isUsed={isUsed} />
    </>
  );
}
